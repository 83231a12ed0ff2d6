import { createGpx } from '@dev/testing/builders/gpx';
import { TWO_HILL_GPX } from '@dev/testing/builders/twoHillRoute';
import { importModel } from '@dev/testing/drivers/importDriver';

import { summarizeAhead } from './summaryTexts';

const model = importModel(TWO_HILL_GPX);

test('announces the next climb', () => {
  expect(summarizeAhead(model, 4000, 'metric')).toEqual({
    title: 'Climb in 2.0 km',
    caption: '↑ 500 m at 25% · 2 of 2',
  });
});

test('switches to meters when very near', () => {
  expect(summarizeAhead(model, 960, 'metric').title).toBe('Climb in 40 m');
});

test('describes the finish after the last climb', () => {
  expect(summarizeAhead(model, 9000, 'metric')).toEqual({
    title: '1.0 km · 30 min',
    caption: 'To the finish',
  });
});

test('describes the whole route at its end', () => {
  expect(summarizeAhead(model, model.distanceM, 'metric')).toEqual({
    title: 'At the finish',
    caption: '10.0 km from the start',
  });
});

test('describes the next waypoint on a route without elevation', () => {
  const gpxText = createGpx(
    [
      [0, 0],
      [0, 5000],
    ],
    { waypoints: [{ name: 'Ford', offset: [0, 3000] }] },
  );

  expect(summarizeAhead(importModel(gpxText), 1000, 'metric')).toEqual({
    title: '2.0 km · 30 min',
    caption: 'To Ford',
  });
});

test('skips a waypoint that needs a detour', () => {
  const gpxText = createGpx(
    [
      [0, 0],
      [0, 5000],
    ],
    {
      waypoints: [
        { name: 'Hut', offset: [250, 2000] },
        { name: 'Spring', offset: [150, 3000] },
      ],
    },
  );

  expect(summarizeAhead(importModel(gpxText), 1000, 'metric').caption).toBe('To Spring');
});
