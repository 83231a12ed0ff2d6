import { array, assert, integer, property } from 'fast-check';

import { createProfile, type ProfileCorner } from '@dev/testing/builders/routes';

import { findClimbs, getClimbEndM } from './climbs';

/** Returns `[startDistanceM, lengthM, gainM]` of each climb, in whole meters. */
function findRoundedClimbs(...corners: ProfileCorner[]) {
  return findClimbs(createProfile(...corners)).map(({ startDistanceM, lengthM, gainM }) =>
    [startDistanceM, lengthM, gainM].map(Math.round),
  );
}

test('accepts a gain of 50 m', () => {
  expect(findRoundedClimbs([0, 100], [500, 150])).toEqual([[0, 500, 50]]);
});

test('rejects a gain of 49 m', () => {
  expect(findRoundedClimbs([0, 100], [500, 149])).toEqual([]);
});

test('accepts a grade of 3%', () => {
  expect(findRoundedClimbs([0, 100], [10_000, 400])).toEqual([[0, 10_000, 300]]);
});

test('rejects a grade of 2.9%', () => {
  expect(findRoundedClimbs([0, 100], [10_000, 390])).toEqual([]);
});

test('continues through a drop of 29 m', () => {
  const climbs = findRoundedClimbs([0, 100], [1000, 300], [1200, 271], [2000, 500]);

  expect(climbs).toEqual([[0, 2000, 400]]);
});

test('ends at the top before a drop of 30 m', () => {
  const climbs = findRoundedClimbs([0, 100], [1000, 300], [1200, 270], [2000, 500]);

  expect(climbs).toEqual([
    [0, 1000, 200],
    [1200, 800, 230],
  ]);
});

test('excludes a gently rising lead-in', () => {
  expect(findRoundedClimbs([0, 100], [3000, 130], [4000, 330])).toEqual([[3000, 1000, 200]]);
});

test('excludes a gently rising summit plateau', () => {
  expect(findRoundedClimbs([0, 100], [1000, 300], [4000, 330])).toEqual([[0, 1000, 200]]);
});

test('finds both climbs around a long plateau', () => {
  const climbs = findRoundedClimbs([0, 100], [500, 180], [9500, 180], [10_000, 280]);

  expect(climbs).toEqual([
    [0, 500, 80],
    [9500, 500, 100],
  ]);
});

test('rejects a jump of the GPS altitude on a gentle slope', () => {
  expect(findRoundedClimbs([0, 100], [300, 120], [320, 200], [600, 220])).toEqual([]);
});

test('keeps the whole gain of a climb that contains a ladder', () => {
  expect(findRoundedClimbs([0, 100], [500, 200], [510, 230])).toEqual([[0, 510, 130]]);
});

test('splits a slope at a gap', () => {
  const climbs = findClimbs(createProfile([0, 0], [3000, 300]), [{ startM: 1005, endM: 1995 }]);

  const boundariesM = climbs.flatMap((climb) => [climb.startDistanceM, getClimbEndM(climb)]);
  expect(boundariesM.map(Math.round)).toEqual([0, 1000, 2000, 3000]);
});

test('finds none on a descent', () => {
  expect(findRoundedClimbs([0, 900], [4000, 100])).toEqual([]);
});

describe('on random terrain', () => {
  const profiles = array(integer({ min: 0, max: 200 }), {
    minLength: 2,
    maxLength: 60,
    size: 'max',
  }).map((elevationsM) =>
    createProfile(...elevationsM.map((eleM, index): ProfileCorner => [index * 800, eleM])),
  );

  test('climbs are in order and do not overlap', () => {
    assert(
      property(profiles, (profile) => {
        const boundariesM = findClimbs(profile)
          .flatMap((climb) => [climb.startDistanceM, getClimbEndM(climb)])
          .map(Math.round);

        expect(boundariesM).toEqual(boundariesM.toSorted((first, second) => first - second));
      }),
    );
  });

  test('no climb contains a drop of 30 m', () => {
    assert(
      property(profiles, (profile) => {
        const dropsM = findClimbs(profile).flatMap((climb) => {
          const startIndex = Math.round(climb.startDistanceM / profile.stepM);
          const endIndex = Math.round(getClimbEndM(climb) / profile.stepM);
          let highestM = -Infinity;
          return Array.from(profile.elevationsM.subarray(startIndex, endIndex), (elevationM) => {
            highestM = Math.max(highestM, elevationM);
            return highestM - elevationM;
          });
        });

        expect(Math.max(0, ...dropsM)).toBeLessThan(30);
      }),
    );
  });
});
