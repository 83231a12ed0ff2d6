import type { RouteModel } from '@core/route/routeModel';
import type { Offset } from '@dev/testing/builders/points';
import { createModel } from '@dev/testing/builders/routes';
import { parseFeatures } from '@dev/testing/geoJson';

import { createChevronOverlay, planChevrons } from './chevronOverlay';

const ZOOM = 15;
const NORTHWARD: Offset[] = [
  [0, 0],
  [0, 3000],
];
const OUT_AND_BACK: Offset[] = [...NORTHWARD, [0, 0]];

function listBearingsDeg(model: RouteModel, coveredDistanceM: number | null = null) {
  const series = planChevrons(model, ZOOM, coveredDistanceM);
  const features = parseFeatures(createChevronOverlay(model, series, ZOOM, false).geoJson);
  return [...new Set(features.map(({ properties }) => properties.bearingDeg))];
}

test('points in the walking direction', () => {
  expect(listBearingsDeg(createModel(NORTHWARD))).toEqual([0]);
});

test('points the other way on a reversed route', () => {
  expect(listBearingsDeg(createModel(NORTHWARD, { isReversed: true }))).toEqual([180]);
});

test('points only outward on the overview of an out-and-back', () => {
  expect(listBearingsDeg(createModel(OUT_AND_BACK))).toEqual([0]);
});

test('points only homeward after the turn of an out-and-back', () => {
  expect(listBearingsDeg(createModel(OUT_AND_BACK), 3100)).toEqual([180]);
});

test('draws no chevron on a gap', () => {
  expect(listBearingsDeg(createModel(NORTHWARD, { gapIndices: [0] }))).toEqual([]);
});

test('draws no chevron past the finish', () => {
  expect(listBearingsDeg(createModel(NORTHWARD), 3000)).toEqual([]);
});
