import { measureLineM, parseFeatures } from '@dev/testing/geoJson';
import { LIGHT_COLORS } from '@ui/tokens';

import {
  createPositionOverlay,
  createWayBackOverlay,
  type HikerPosition,
} from './positionOverlays';

function createOverlay(overrides: Partial<HikerPosition>) {
  const position = { lat: 46.5, lon: 8, accuracyM: 5, headingDeg: 90, isStale: false };
  return createPositionOverlay({ ...position, ...overrides }, LIGHT_COLORS);
}

function listKinds(overrides: Partial<HikerPosition>) {
  return parseFeatures(createOverlay(overrides).geoJson).map(({ properties }) => properties.kind);
}

test('draws the accuracy circle with a radius of accuracyM', () => {
  const [ring] = parseFeatures(createOverlay({ accuracyM: 60 }).geoJson).flatMap(({ geometry }) =>
    geometry.type === 'Polygon' ? geometry.coordinates : [],
  );

  expect(measureLineM(ring) / (2 * Math.PI)).toBeCloseTo(60, 0);
});

test('draws no accuracy circle when accuracyM is unknown', () => {
  expect(listKinds({ accuracyM: Infinity })).toEqual(['dot', 'cone']);
});

test('draws no cone without a heading', () => {
  expect(listKinds({ headingDeg: null })).toEqual(['dot', 'accuracy']);
});

test('draws a stale position in gray', () => {
  expect(createOverlay({ isStale: true }).layers.at(-1)?.paint).toMatchObject({
    'circle-color': LIGHT_COLORS.routeCovered,
  });
});

test('draws the way back across the antimeridian the short way', () => {
  const { geoJson } = createWayBackOverlay(
    { lat: 0, lon: -179.999 },
    { lat: 0, lon: 179.999 },
    LIGHT_COLORS,
  );

  expect(parseFeatures(geoJson)[0].geometry).toMatchObject({
    coordinates: [
      [179.999, 0],
      [180.001, 0],
    ],
  });
});
