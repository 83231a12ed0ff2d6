import fc from 'fast-check';

import { densifyOffsets } from '@dev/testing/builders/points';
import { createModel } from '@dev/testing/builders/routes';
import { measureFeaturesM, parseFeatures } from '@dev/testing/geoJson';
import { LIGHT_COLORS } from '@ui/tokens';

import { createCurrentChunkOverlay, findChunkIndex, serializeChunks } from './progressOverlays';

const OUT_AND_BACK = createModel(
  densifyOffsets(
    [
      [0, 0],
      [0, 2400],
      [0, 0],
    ],
    10,
  ),
);

test('the current chunk and the chunks after it add up to the distance left', () => {
  const chunks = parseFeatures(serializeChunks(OUT_AND_BACK));

  fc.assert(
    fc.property(fc.integer({ min: 0, max: 4800 }), (coveredDistanceM) => {
      const chunkIndex = findChunkIndex(OUT_AND_BACK, coveredDistanceM);

      const { geoJson } = createCurrentChunkOverlay(OUT_AND_BACK, coveredDistanceM, LIGHT_COLORS);

      const laterChunks = chunks.filter(
        ({ properties }) => Number(properties.chunkIndex) > chunkIndex,
      );
      const aheadM = measureFeaturesM([...parseFeatures(geoJson), ...laterChunks]);
      expect(aheadM).toBeCloseTo(4800 - coveredDistanceM, 0);
    }),
  );
});

test('has no current chunk without progress', () => {
  const { geoJson } = createCurrentChunkOverlay(OUT_AND_BACK, null, LIGHT_COLORS);

  expect(parseFeatures(geoJson)).toEqual([]);
});
