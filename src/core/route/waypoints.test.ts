import {
  createPoints,
  createPosition,
  densifyOffsets,
  type Offset,
} from '@dev/testing/builders/points';
import { createProfile } from '@dev/testing/builders/routes';

import { computeWaypointBounds, getWaypointElevationM, locateWaypoints } from './waypoints';
import { createSegmentIndex } from '../geo/segmentIndex';

const STRAIGHT: Offset[] = [
  [0, 0],
  [0, 3000],
];
const OUT_AND_BACK: Offset[] = [...STRAIGHT, [8, 0]];

function locateOffsets(corners: Offset[], ...offsets: Offset[]) {
  const waypoints = offsets.map((offset, index) => ({
    ...createPosition(offset),
    name: `File index ${index}`,
    ele: offset[2] ?? null,
  }));
  return locateWaypoints(waypoints, createSegmentIndex(createPoints(densifyOffsets(corners, 20))));
}

function findRoundedPassesM(corners: Offset[], offset: Offset) {
  return locateOffsets(corners, offset)[0].passDistancesM.map(Math.round);
}

describe('locateWaypoints', () => {
  test('numbers waypoints along the route, not in file order', () => {
    const waypoints = locateOffsets(STRAIGHT, [0, 2000], [0, 500]);

    expect(waypoints).toMatchObject([
      { number: 1, name: 'File index 1' },
      { number: 2, name: 'File index 0' },
    ]);
  });

  test('measures how far a waypoint is off the route', () => {
    expect(locateOffsets(STRAIGHT, [350, 1000])[0].offRouteM).toBeCloseTo(350, 0);
  });

  test('finds both passes of an out-and-back whose directions differ by a few meters', () => {
    expect(findRoundedPassesM(OUT_AND_BACK, [0, 1000])).toEqual([1000, 5000]);
  });

  test('finds both passes of a waypoint beside an out-and-back', () => {
    expect(findRoundedPassesM(OUT_AND_BACK, [200, 1000])).toHaveLength(2);
  });

  test('finds one pass at the turning point', () => {
    expect(findRoundedPassesM(OUT_AND_BACK, [0, 3000])).toEqual([3000]);
  });

  test('ignores a parallel leg 60 m away', () => {
    expect(findRoundedPassesM([...STRAIGHT, [60, 3000], [60, 0]], [0, 1000])).toEqual([1000]);
  });

  test('gives a waypoint on the other side of a pole one pass', () => {
    const segmentIndex = createSegmentIndex(createPoints(STRAIGHT, { lat: -89.999, lon: 0 }));
    const waypoint = { lat: -89.998, lon: 170, name: 'Station', ele: null };

    expect(locateWaypoints([waypoint], segmentIndex)[0].passDistancesM).toHaveLength(1);
  });

  test('gives a distant landmark one pass', () => {
    expect(findRoundedPassesM(OUT_AND_BACK, [-5000, 1000])).toHaveLength(1);
  });
});

describe('getWaypointElevationM', () => {
  const profile = createProfile([0, 100], [3000, 400]);

  test('prefers the elevation in the file', () => {
    expect(getWaypointElevationM(locateOffsets(STRAIGHT, [0, 1000, 215])[0], profile)).toBe(215);
  });

  test('falls back to the profile on the route', () => {
    expect(getWaypointElevationM(locateOffsets(STRAIGHT, [0, 1000])[0], profile)).toBeCloseTo(200);
  });

  test('does not use the profile off the route', () => {
    expect(getWaypointElevationM(locateOffsets(STRAIGHT, [300, 1000])[0], profile)).toBeNull();
  });
});

test('computeWaypointBounds reaches the route from a waypoint 2 km away', () => {
  const [waypoint] = locateOffsets(STRAIGHT, [2000, 1000]);

  const [minLon] = computeWaypointBounds(waypoint);

  expect(minLon).toBeCloseTo(createPosition([0, 1000]).lon, 4);
});
