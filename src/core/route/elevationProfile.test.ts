import { array, assert, integer, option, property, tuple } from 'fast-check';

import { createPoints } from '@dev/testing/builders/points';
import { createProfile, type ProfileCorner } from '@dev/testing/builders/routes';

import { computeGrade, createElevationProfile, getElevationM } from './elevationProfile';

describe('createElevationProfile', () => {
  test('interpolates between points', () => {
    const profile = createProfile([0, 100], [1000, 300]);

    expect(getElevationM(profile, 255)).toBeCloseTo(151);
  });

  test('bridges a point without elevation', () => {
    const profile = createProfile([0, 100], [500], [1000, 300]);

    expect(getElevationM(profile, 500)).toBeCloseTo(200);
  });

  test('extends the first and last known elevations to the ends', () => {
    const profile = createProfile([0], [200, 100], [800, 300], [1000]);

    expect([getElevationM(profile, 0), getElevationM(profile, 1000)]).toEqual([100, 300]);
  });

  test('has 4,001 samples on a 450 km route', () => {
    expect(createProfile([0, 100], [450_000, 300]).elevationsM).toHaveLength(4001);
  });

  test('returns null without elevation', () => {
    expect(
      createElevationProfile(
        createPoints([
          [0, 0],
          [0, 1000],
        ]),
      ),
    ).toBeNull();
  });

  test('returns null for a route of zero length', () => {
    expect(
      createElevationProfile(
        createPoints([
          [0, 0, 100],
          [0, 0, 120],
        ]),
      ),
    ).toBeNull();
  });

  test('stays within the input range with repeated points and missing elevations', () => {
    const corner = tuple(
      integer({ min: 1, max: 20 }).map((count) => count * 37),
      option(integer({ min: 100, max: 900 }), { nil: undefined }),
    );

    assert(
      property(array(corner, { minLength: 1 }), (corners: ProfileCorner[]) => {
        const sortedCorners = corners.toSorted(([firstM], [secondM]) => firstM - secondM);

        const { elevationsM } = createProfile([0, 500], ...sortedCorners);

        expect(Math.min(...elevationsM)).toBeGreaterThanOrEqual(100);
        expect(Math.max(...elevationsM)).toBeLessThanOrEqual(900);
      }),
    );
  });
});

describe('computeGrade', () => {
  test('is negative downhill', () => {
    expect(computeGrade(createProfile([0, 300], [1000, 100]), 500, 100)).toBeCloseTo(-0.2);
  });

  test('shortens its window at the start of the route', () => {
    expect(computeGrade(createProfile([0, 100], [1000, 300]), 0, 100)).toBeCloseTo(0.2);
  });

  test('widens a window under 100 m', () => {
    const profile = createProfile([0, 100], [500, 100], [510, 105], [1000, 105]);

    expect(computeGrade(profile, 505, 10)).toBeCloseTo(0.05);
  });
});
