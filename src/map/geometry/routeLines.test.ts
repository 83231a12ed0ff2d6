import fc from 'fast-check';

import { createPosition, type Offset } from '@dev/testing/builders/points';
import { createModel } from '@dev/testing/builders/routes';
import { measureLineM } from '@dev/testing/geoJson';

import { computeSliceBounds, listGapLines, sliceTrack } from './routeLines';

function createNorthwardOffsets(distancesM: number[]): Offset[] {
  return distancesM.map((northM) => [0, northM]);
}

function measureRoundedM(lines: GeoJSON.Position[][]) {
  return lines.map((line) => Math.round(measureLineM(line)));
}

test('cuts a slice between two points', () => {
  const model = createModel(createNorthwardOffsets([0, 1000]));

  expect(measureRoundedM(sliceTrack(model, 250, 600))).toEqual([350]);
});

test('splits the track at a gap', () => {
  const model = createModel(createNorthwardOffsets([0, 100, 900, 1200]), { gapIndices: [1] });

  expect(measureRoundedM(sliceTrack(model, 0, model.distanceM))).toEqual([100, 300]);
});

test('lists a gap as a line of its own', () => {
  const model = createModel(createNorthwardOffsets([0, 100, 900, 1200]), { gapIndices: [1] });

  expect(measureRoundedM(listGapLines(model))).toEqual([800]);
});

test('any slice is as long as the segments in it that are not gaps', () => {
  const segmentIndices = [0, 1, 2, 3, 4];
  const distanceM = fc.integer({ min: 0, max: 5000 });

  fc.assert(
    fc.property(
      fc.subarray(segmentIndices),
      distanceM,
      distanceM,
      (gapIndices, firstM, secondM) => {
        const offsets = createNorthwardOffsets([0, 1000, 2000, 3000, 4000, 5000]);
        const [startM, endM] = [Math.min(firstM, secondM), Math.max(firstM, secondM)];
        const expectedM = segmentIndices
          .filter((index) => !gapIndices.includes(index))
          .map((index) => Math.min(endM, (index + 1) * 1000) - Math.max(startM, index * 1000))
          .reduce((totalM, overlapM) => totalM + Math.max(0, overlapM), 0);

        const lines = sliceTrack(createModel(offsets, { gapIndices }), startM, endM);

        expect(lines.reduce((totalM, line) => totalM + measureLineM(line), 0)).toBeCloseTo(
          expectedM,
          0,
        );
      },
    ),
  );
});

test('keeps longitudes continuous across the antimeridian', () => {
  const model = createModel(
    [
      [-1000, 0],
      [1000, 0],
    ],
    { origin: { lat: -17, lon: 180 } },
  );

  const [[[westLon], [eastLon]]] = sliceTrack(model, 0, model.distanceM);

  expect(eastLon - westLon).toBeCloseTo(0.0188, 4);
});

test('bounds a slice that lies entirely on a gap', () => {
  const model = createModel(createNorthwardOffsets([0, 1000]), { gapIndices: [0] });

  const [, minLat, , maxLat] = computeSliceBounds(model, 200, 700);

  expect(minLat).toBeCloseTo(createPosition([0, 200]).lat, 5);
  expect(maxLat).toBeCloseTo(createPosition([0, 700]).lat, 5);
});
