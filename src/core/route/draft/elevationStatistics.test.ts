import { createPoints } from '@dev/testing/builders/points';

import { computeElevationStatistics } from './elevationStatistics';
import { runTaskSync } from '../../task';

function computeStatistics(elevationsM: (number | undefined)[], spacingM = 20) {
  const points = createPoints(elevationsM.map((eleM, index) => [0, index * spacingM, eleM]));
  return runTaskSync(computeElevationStatistics(points));
}

test('keeps the whole gain of an even slope, ends included', () => {
  const statistics = computeStatistics([100, 110, 120, 130, 140, 150]);

  expect(statistics).toMatchObject({ ascentM: 50, descentM: 0 });
});

test('averages a spike over five points', () => {
  const statistics = computeStatistics([100, 100, 100, 100, 150, 100, 100, 100, 100]);

  expect(statistics).toMatchObject({ ascentM: 10, descentM: 10 });
});

test('takes the extremes from the raw elevations', () => {
  expect(computeStatistics([100, 90, 150, 100, 100])).toMatchObject({ minEleM: 90, maxEleM: 150 });
});

test('does not smooth across steps over 500 m', () => {
  const statistics = computeStatistics([0, 500, 1000, 500, 0], 2000);

  expect(statistics).toMatchObject({ ascentM: 1000, descentM: 1000 });
});

test('ignores changes of exactly 3 m', () => {
  expect(computeStatistics([100, 103, 100, 103], 600)).toMatchObject({ ascentM: 0, descentM: 0 });
});

test('counts small steps once their running change exceeds 3 m', () => {
  expect(computeStatistics([100, 102, 104, 106, 108]).ascentM).toBe(8);
});

test('leaves points without elevation out', () => {
  const statistics = computeStatistics([100, undefined, 120, undefined, 140]);

  expect(statistics).toMatchObject({ ascentM: 40, descentM: 0, minEleM: 100 });
});

test.each([undefined, 0])('reports no elevation when every elevation is %s', (eleM) => {
  expect(computeStatistics([eleM, eleM, eleM])).toEqual({
    hasElevation: false,
    ascentM: null,
    descentM: null,
    minEleM: null,
    maxEleM: null,
  });
});
