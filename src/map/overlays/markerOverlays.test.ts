import { createMapModel, parseFeatures } from '@dev/testing/mapBuilders';
import type { Offset } from '@dev/testing/routeBuilders';

import { createEndpointOverlay } from './markerOverlays';

function listImages(offsets: Offset[]) {
  const { geoJson } = createEndpointOverlay(createMapModel(offsets));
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
