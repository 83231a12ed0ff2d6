import {
  createPoints,
  createPosition,
  densifyOffsets,
  parsePath,
} from '@dev/testing/builders/points';
import { createModel } from '@dev/testing/builders/routes';
import { createSessionDriver } from '@dev/testing/drivers/followSessionDriver';

import { matchProgress } from './progressMatcher';

const PATHS = {
  loop: '0,0 0,800 800,800 800,0 0,0',
  outAndBack: '0,0 0,1500 0,0',
  lollipop: '0,0 0,600 400,600 400,1000 0,1000 0,0',
  figureEight: '0,0 600,600 600,0 0,600 0,0',
  switchbacks: '0,0 200,15 0,30 200,45 0,60 200,75 0,90',
  twoLaps: '0,0 0,400 400,400 400,0 0,0 0,400 400,400 400,0 0,0',
};

test.each(Object.entries(PATHS))(
  '%s: progress is within 100 m for 99 of 100 fixes that drift by 8 m',
  (_name, path) => {
    const driver = createSessionDriver({ path });
    const offsets = densifyOffsets(parsePath(path), 5);

    offsets.forEach(([eastM, northM], index) => {
      driver.sendBatch([[eastM + 8 * Math.sin(index / 7), northM + 8 * Math.cos(index / 11)]]);
    });

    const errorsM = createPoints(offsets).cumDistM.map((expectedM, index) =>
      Math.abs(driver.history[index].distanceAlongM - expectedM),
    );
    const matchedCount = errorsM.filter((errorM) => errorM <= 100).length;
    expect(matchedCount / errorsM.length).toBeGreaterThanOrEqual(0.99);
  },
);

test('starts a loop at 0 although the first fix is on its last leg', () => {
  const driver = createSessionDriver({ path: PATHS.loop });

  driver.walkPath('30,0');

  expect(driver.session.distanceAlongM).toBe(0);
});

test('finds the return leg when started halfway along it', () => {
  const driver = createSessionDriver({ path: PATHS.outAndBack });

  driver.walkPath('0,900 0,800');

  expect(driver.session.distanceAlongM).toBeCloseTo(2200, 0);
});

test('finds the return leg when GPS was lost over the turnaround', () => {
  const driver = createSessionDriver({ path: PATHS.outAndBack });
  driver.walkPath('0,0 0,1000');
  driver.advanceClock(900_000);

  driver.walkPath('0,1100 0,900');

  expect(driver.session.distanceAlongM).toBeCloseTo(2100, 0);
});

test('keeps the outbound leg when the hiker steps back 50 m', () => {
  const driver = createSessionDriver({ path: PATHS.outAndBack });

  driver.walkPath('0,0 0,600 0,550');

  expect(driver.session.distanceAlongM).toBeCloseTo(550, 0);
});

test('takes the return leg when the hiker turns back early', () => {
  const driver = createSessionDriver({ path: PATHS.outAndBack });

  driver.walkPath('0,0 0,600 0,400');

  expect(driver.session.distanceAlongM).toBeCloseTo(2600, 0);
});

test('moves past a skipped spur', () => {
  const driver = createSessionDriver({ path: '0,0 0,500 1500,500 0,500 0,1000' });

  driver.walkPath('0,0 0,650');

  expect(driver.session.distanceAlongM).toBeCloseTo(3650, 0);
});

test('holds progress while the hiker is off route and nearer to another leg', () => {
  const driver = createSessionDriver({ path: '0,0 0,2000 300,2000 300,0' });

  driver.walkPath('0,0 0,500 240,500');

  expect(driver.session.distanceAlongM).toBeCloseTo(500, -2);
});

test.each([
  ['outbound', '0,0 0,500 150,500 150,800 0,800', 800],
  ['return', '0,0 0,1500 0,800 150,800 150,500 0,500', 2500],
])('rejoins the %s leg that the hiker left', (_name, walkedPath, expectedM) => {
  const driver = createSessionDriver({ path: PATHS.outAndBack });

  driver.walkPath(walkedPath);

  expect(driver.session.distanceAlongM).toBeCloseTo(expectedM, -2);
});

test('reports 0 on a route of zero length', () => {
  const route = createModel(parsePath('0,0 0,0'));

  const { projection } = matchProgress(route, null, createPosition([10, 0]), 10);

  expect(projection.distanceAlongM).toBe(0);
});

test('has a hypothesis for a position on the other side of a pole', () => {
  const route = createModel(parsePath('0,0 0,1000'), { origin: { lat: -89.9993, lon: 0 } });

  const { matcher } = matchProgress(route, null, { lat: -89.999, lon: 170 }, 189);

  expect(matcher.hypotheses).toHaveLength(1);
});
