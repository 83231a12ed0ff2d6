import type { Offset } from '@dev/testing/builders/points';
import { createModel } from '@dev/testing/builders/routes';
import { parseFeatures } from '@dev/testing/geoJson';

import { createEndpointOverlay } from './markerOverlays';

function listImages(offsets: Offset[]) {
  const { geoJson } = createEndpointOverlay(createModel(offsets));
  return parseFeatures(geoJson).map(({ properties }) => properties.image);
}

test('marks the start and the finish of a one-way route differently', () => {
  expect(
    listImages([
      [0, 0],
      [0, 3000],
    ]),
  ).toEqual(['start', 'finish']);
});

test('marks both ends of a loop with one marker', () => {
  expect(
    listImages([
      [0, 0],
      [0, 3000],
      [10, 0],
    ]),
  ).toEqual(['finish']);
});
