import { AppState, type AppStateStatus } from 'react-native';

import { createAppLifecycle } from './appLifecycle';

function startWatcher(initialState: AppStateStatus) {
  AppState.currentState = initialState;
  const listener = jest.fn();
  const remove = jest.fn();
  const addListener = jest.spyOn(AppState, 'addEventListener');
  addListener.mockClear().mockReturnValue({ remove });
  const unsubscribe = createAppLifecycle().watchForeground(listener);
  const [, emitState] = addListener.mock.calls[0];
  return { listener, remove, unsubscribe, emitState };
}

test.each<[AppStateStatus, boolean]>([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('in the %s state isForeground returns %s', (state, expected) => {
  AppState.currentState = state;

  expect(createAppLifecycle().isForeground()).toBe(expected);
});

test('emits once for locking and once for unlocking an iPhone', () => {
  const { listener, emitState } = startWatcher('active');

  for (const state of ['inactive', 'background', 'inactive', 'active'] as const) emitState(state);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('emits the first foreground of an app launched in the background', () => {
  const { listener, emitState } = startWatcher('background');

  emitState('active');

  expect(listener.mock.calls).toEqual([[true]]);
});

test('removes the native subscription on unsubscribe', () => {
  const { remove, unsubscribe } = startWatcher('active');

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
