import { createGpx } from '@dev/testing/builders/gpx';
import type { Offset } from '@dev/testing/builders/points';
import { TWO_HILL_GPX } from '@dev/testing/builders/twoHillRoute';
import { importModel } from '@dev/testing/drivers/importDriver';

import { estimateReachM, estimateSection, findClimbAhead, listWaypointsAhead } from './ahead';

const model = importModel(TWO_HILL_GPX);

function roundValues(record: object | null) {
  return Object.fromEntries(
    Object.entries(record ?? {}).map(([key, value]) => [key, Math.round(Number(value))]),
  );
}

describe('estimateSection', () => {
  test('totals the rest of the route within 5 m', () => {
    const { ascentM, descentM } = estimateSection(model, 5500, model.distanceM);

    expect(ascentM).toBeCloseTo(500, -1);
    expect(descentM).toBeCloseTo(400, -1);
  });

  test('matches the stored ascent of a noisy recording over the whole route', () => {
    const offsets = Array.from({ length: 500 }, (_, index): Offset => [
      0,
      index * 7,
      1000 + index / 2 + 6 * Math.sin(index),
    ]);
    const noisyModel = importModel(createGpx(offsets));

    const { ascentM } = estimateSection(noisyModel, 0, noisyModel.distanceM);

    expect(ascentM).toBeCloseTo(noisyModel.ascentM ?? NaN);
  });

  test('spreads an ascent below the noise threshold evenly', () => {
    const levelModel = importModel(
      createGpx([
        [0, 0, 100],
        [0, 1000, 104],
      ]),
    );

    expect(estimateSection(levelModel, 500, levelModel.distanceM).ascentM).toBeCloseTo(2);
  });

  test('takes no time from beyond the finish', () => {
    expect(estimateSection(model, 10_050, model.distanceM).walkingTimeMinutes).toBe(0);
  });
});

test('estimateReachM finds the section that takes the given time', () => {
  const { walkingTimeMinutes } = estimateSection(model, 2000, 7000);

  expect(estimateReachM(model, 2000, walkingTimeMinutes)).toBeCloseTo(5000, -2);
});

describe('findClimbAhead', () => {
  test('gives the distance to the next climb', () => {
    expect(roundValues(findClimbAhead(model, 4000))).toEqual({
      number: 2,
      distanceToStartM: 2000,
      remainingLengthM: 2000,
      remainingGainM: 500,
    });
  });

  test('gives what is left of the current climb', () => {
    expect(roundValues(findClimbAhead(model, 2600))).toEqual({
      number: 1,
      distanceToStartM: 0,
      remainingLengthM: 400,
      remainingGainM: 60,
    });
  });

  test('returns null after the last top', () => {
    expect(findClimbAhead(model, 8010)).toBeNull();
  });
});

describe('listWaypointsAhead', () => {
  const outAndBackModel = importModel(
    createGpx(
      [
        [0, 0],
        [0, 3000],
        [0, 0],
      ],
      {
        waypoints: [
          { name: 'Spring', offset: [0, 1000] },
          { name: 'Summit', offset: [0, 3000] },
        ],
      },
    ),
  );

  function listNamesAhead(distanceAlongM: number, maxCount = 5) {
    return listWaypointsAhead(outAndBackModel, distanceAlongM, maxCount).map(
      ({ waypoint }) => waypoint.name,
    );
  }

  test('lists a waypoint once for each pass', () => {
    expect(listNamesAhead(0)).toEqual(['Spring', 'Summit', 'Spring']);
  });

  test('measures to the second pass on the way back', () => {
    const [{ distanceM, walkingTimeMinutes }] = listWaypointsAhead(outAndBackModel, 4000, 1);

    expect([distanceM, walkingTimeMinutes].map(Math.round)).toEqual([1000, 15]);
  });

  test('stops at maxCount', () => {
    expect(listNamesAhead(0, 2)).toEqual(['Spring', 'Summit']);
  });

  test('is empty after the last pass', () => {
    expect(listNamesAhead(5100)).toEqual([]);
  });
});
