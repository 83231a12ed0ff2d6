import { createGpx } from '@dev/testing/builders/gpx';
import { createPoints, createPosition } from '@dev/testing/builders/points';
import { createRouteRecord } from '@dev/testing/builders/routes';
import { TWO_HILL_GPX } from '@dev/testing/builders/twoHillRoute';
import { importModel } from '@dev/testing/drivers/importDriver';

import { createRouteModel } from './routeModel';

describe('a reversed model', () => {
  const model = importModel(TWO_HILL_GPX, { isReversed: true });

  test('measures distances from the former finish', () => {
    const projection = model.segmentIndex.findNearest(createPosition([0, 7500]));

    expect(projection.distanceAlongM).toBeCloseTo(2500, 0);
  });

  test('swaps ascent and descent', () => {
    expect(model).toMatchObject({ ascentM: 600, descentM: 800 });
  });

  test('climbs the former descents', () => {
    expect(model.climbs.map(({ gainM }) => Math.round(gainM))).toEqual([400, 200]);
  });

  test('renumbers the waypoints', () => {
    expect(model.waypoints).toMatchObject([
      { number: 1, name: 'Summit' },
      { number: 2, name: 'Hut' },
    ]);
  });
});

describe('reversing', () => {
  const createFourPoints = () =>
    createPoints([
      [0, 0],
      [0, 900],
      [0, 1000],
      [0, 1100],
    ]);

  test('keeps a gap on the same segment', () => {
    const points = createFourPoints();
    const route = createRouteRecord(points, { gapIndices: [0], isReversed: true });

    expect(createRouteModel(route, { points, waypoints: [] }).gapIndices).toEqual([2]);
  });

  test('does not modify the stored points', () => {
    const points = createFourPoints();

    createRouteModel(createRouteRecord(points, { isReversed: true }), { points, waypoints: [] });

    expect(points).toEqual(createFourPoints());
  });
});

test('a gap between two level tracks is not a climb', () => {
  const points = createPoints([
    [0, 0, 100],
    [0, 1000, 100],
    [0, 3000, 600],
    [0, 4000, 600],
  ]);
  const route = createRouteRecord(points, { gapIndices: [1] });

  expect(createRouteModel(route, { points, waypoints: [] }).climbs).toEqual([]);
});

describe('isLoop', () => {
  test.each([
    { openingM: 80, isLoop: true },
    { openingM: 120, isLoop: false },
  ])('is $isLoop when the finish is $openingM m from the start', ({ openingM, isLoop }) => {
    expect(
      importModel(
        createGpx([
          [0, 0],
          [0, 2000],
          [openingM, 0],
        ]),
      ).isLoop,
    ).toBe(isLoop);
  });

  test('is false for a straight route of 80 m', () => {
    expect(
      importModel(
        createGpx([
          [0, 0],
          [0, 80],
        ]),
      ).isLoop,
    ).toBe(false);
  });
});

test('a route of zero length has no profile, and keeps its waypoints', () => {
  const gpxText = createGpx(
    [
      [0, 0, 100],
      [0, 0, 100],
    ],
    { waypoints: [{ name: 'Hut', offset: [10, 0] }] },
  );

  expect(importModel(gpxText)).toMatchObject({
    profile: null,
    waypoints: [{ passDistancesM: [0] }],
  });
});
