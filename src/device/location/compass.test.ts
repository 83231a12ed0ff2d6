import { watchHeadingAsync } from 'expo-location';

import { createFakeLogger } from '@dev/fakes/fakeSystem';

import { createCompass } from './compass';

jest.mock('expo-location');

async function startCompass() {
  const logger = createFakeLogger();
  const listener = jest.fn();
  const remove = jest.fn();
  jest.mocked(watchHeadingAsync).mockClear().mockResolvedValue({ remove });
  const unsubscribe = await createCompass({ logger }).watchHeading(listener);
  const [emitHeading, emitError] = jest.mocked(watchHeadingAsync).mock.calls[0];
  return { logger, listener, remove, unsubscribe, emitHeading, emitError };
}

test('emits the true heading instead of the magnetic one', async () => {
  const { listener, emitHeading } = await startCompass();

  emitHeading({ trueHeading: 113, magHeading: 90, accuracy: 3 });

  expect(listener.mock.calls).toEqual([[113]]);
});

test('normalizes the negative heading that a westerly declination produces', async () => {
  const { listener, emitHeading } = await startCompass();

  emitHeading({ trueHeading: -12, magHeading: 2, accuracy: 3 });

  expect(listener.mock.calls).toEqual([[348]]);
});

test('emits nothing while the true heading is unknown', async () => {
  const { listener, emitHeading } = await startCompass();

  emitHeading({ trueHeading: -1, magHeading: 90, accuracy: 0 });

  expect(listener).not.toHaveBeenCalled();
});

test('logs the error that iOS reports without a magnetometer', async () => {
  const { logger, emitError } = await startCompass();

  emitError?.('Heading updates not available');

  expect(logger.errors).toMatchObject([{ cause: 'Heading updates not available' }]);
});

test('removes the native watcher on unsubscribe', async () => {
  const { remove, unsubscribe } = await startCompass();

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
