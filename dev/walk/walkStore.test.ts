import { computeDistanceM } from '@core/geo/sphere';

import { createWalkStore, type WalkStore } from './walkStore';
import { createPosition, type Offset } from '../testing/builders/points';
import { createModel } from '../testing/builders/routes';

/** Runs 1 km east and returns 40 m farther north. */
const SWITCHBACK_OFFSETS: Offset[] = [
  [0, 0],
  [1000, 0],
  [1000, 40],
  [0, 40],
];

/** The walker moves at 10 m/s. */
function startWalk() {
  const walkStore = createWalkStore();
  walkStore.setState({ speedFactor: 8 });
  walkStore.getState().startWalk(createModel(SWITCHBACK_OFFSETS));
  return walkStore;
}

function advanceSeconds(walkStore: WalkStore, durationS: number) {
  jest.advanceTimersByTime(durationS * 1000);
  walkStore.getState().advanceWalk();
  const { lastFix } = walkStore.getState();
  if (!lastFix) throw new Error('lastFix is null after advanceWalk');
  return lastFix;
}

beforeEach(() => jest.useFakeTimers());

test('walks along the route for the elapsed time', () => {
  const fix = advanceSeconds(startWalk(), 30);

  expect(computeDistanceM(fix, createPosition([300, 0]))).toBeLessThan(0.1);
});

test('stands still at the end of the route', () => {
  const walkStore = startWalk();
  advanceSeconds(walkStore, 1000);

  expect(advanceSeconds(walkStore, 1)).toMatchObject({ speedMps: 0, headingDeg: null });
});

test('strays away from the neighboring leg of a switchback', () => {
  const walkStore = startWalk();
  advanceSeconds(walkStore, 30);

  walkStore.getState().leaveRoute(85);
  const fix = advanceSeconds(walkStore, 60);

  expect(computeDistanceM(fix, createPosition([300, -85]))).toBeLessThan(0.1);
});

test('rejoins the route where it left', () => {
  const walkStore = startWalk();
  const departureFix = advanceSeconds(walkStore, 30);
  walkStore.getState().leaveRoute(85);
  advanceSeconds(walkStore, 60);

  walkStore.getState().rejoinRoute();
  const fix = advanceSeconds(walkStore, 9);

  expect(computeDistanceM(fix, departureFix)).toBeLessThan(0.1);
});

test('walks back from its position when the route is reversed', () => {
  const walkStore = startWalk();
  advanceSeconds(walkStore, 30);

  walkStore.getState().reverseRoute(createModel(SWITCHBACK_OFFSETS, { isReversed: true }));
  const fix = advanceSeconds(walkStore, 10);

  expect(computeDistanceM(fix, createPosition([200, 0]))).toBeLessThan(0.1);
});

test('measures no fix without a GPS signal', () => {
  const walkStore = startWalk();
  const lastFix = advanceSeconds(walkStore, 1);

  walkStore.setState({ hasGpsSignal: false });

  expect(advanceSeconds(walkStore, 30)).toBe(lastFix);
});
