import type { BoundingBox } from '@core/geo/types';

import {
  applyPadding,
  computeMetersPerDp,
  computeViewportBounds,
  fitViewport,
  projectPosition,
} from './viewport';

const SIZE = { width: 390, height: 844 };
const NO_PADDING = { top: 0, bottom: 0 };
const CENTER = { lat: 46.5, lon: 8 };

test('resolves 78,184 m per dp at zoom 0 on the equator of the mean sphere', () => {
  expect(computeMetersPerDp(0, 0)).toBeCloseTo(78_184, 0);
});

test('fits a tall box between the covered edges, with a margin for markers', () => {
  const { center, zoom } = fitViewport([8, 46, 8.01, 47], SIZE, { top: 100, bottom: 300 });

  const [northY, southY] = [47, 46].map(
    (lat) =>
      projectPosition({ lat, lon: 8 }, zoom)[1] -
      projectPosition(center, zoom)[1] +
      SIZE.height / 2,
  );
  expect(northY).toBeCloseTo(100 + 32);
  expect(southY).toBeCloseTo(SIZE.height - 300 - 44);
});

test('fits a box across the antimeridian the short way', () => {
  const viewport = fitViewport([179.9, -17, 180.3, -16.9], SIZE, NO_PADDING);

  expect(viewport.center.lon).toBeCloseTo(-179.9);
  expect(viewport.zoom).toBeGreaterThan(9);
});

test('fits a box without extent at a finite zoom', () => {
  expect(fitViewport([8, 46, 8, 46], SIZE, NO_PADDING).zoom).toBe(15);
});

test('fits a box when the padding exceeds the height', () => {
  expect(fitViewport([8, 46, 9, 47], SIZE, { top: 500, bottom: 500 }).zoom).toBeGreaterThan(1);
});

test('offsets the center along the bearing for a covered top edge', () => {
  const { center } = applyPadding(
    { center: CENTER, zoom: 15, bearingDeg: 90 },
    { top: 200, bottom: 0 },
  );

  expect(projectPosition(center, 15)[0] - projectPosition(CENTER, 15)[0]).toBeCloseTo(100);
  expect(center.lat).toBeCloseTo(CENTER.lat, 8);
});

test('reports viewport bounds that contain a fitted box across the antimeridian', () => {
  const bbox: BoundingBox = [179.9, -17, 180.3, -16.9];

  const [minLon, , maxLon] = computeViewportBounds(fitViewport(bbox, SIZE, NO_PADDING), SIZE);

  expect(minLon).toBeCloseTo(179.86);
  expect(maxLon).toBeCloseTo(180.34);
});
