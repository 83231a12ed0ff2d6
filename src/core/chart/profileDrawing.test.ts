import { createProfile, type ProfileCorner } from '@dev/testing/builders/routes';

import { createChartScale } from './chartScale';
import { createProfileDrawing } from './profileDrawing';

function drawProfile(...corners: ProfileCorner[]) {
  const profile = createProfile(...corners);
  return createProfileDrawing(profile, createChartScale(profile, { width: 300, height: 100 }));
}

/** Returns the first and last x of each closed subpath. */
function listXRanges(areaPath: string) {
  return [...areaPath.matchAll(/M(\S+) [^V]*L(\S+) [^LV]+V/g)].map((match) =>
    match.slice(1).map(Number),
  );
}

test('colors each slope by its grade', () => {
  const { areaPaths } = drawProfile([0, 0], [2000, 150], [4000, 350], [6000, 790]);

  expect(listXRanges(areaPaths.medium)).toEqual([[100, 200]]);
  expect(listXRanges(areaPaths.high)).toEqual([[200, 300]]);
});

test('leaves a steep descent in the low color', () => {
  expect(drawProfile([0, 900], [2000, 100]).areaPaths).toMatchObject({ medium: '', high: '' });
});

test('draws a 450 km route with one vertex for each unit of width', () => {
  expect(drawProfile([0, 100], [450_000, 900]).linePath.split('L')).toHaveLength(301);
});
