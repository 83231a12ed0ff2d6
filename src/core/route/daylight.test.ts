import { createGpx } from '@dev/testing/builders/gpx';
import { importModel } from '@dev/testing/drivers/importDriver';

import { forecastFinish } from './daylight';

const LONDON = { lat: 51.5074, lon: -0.1278 };
const AUCKLAND = { lat: -36.85, lon: 174.76 };
const TROMSO = { lat: 69.65, lon: 18.96 };

/** 21:21 British Summer Time. */
const LONDON_SOLSTICE_SUNSET_MS = Date.parse('2027-06-21T20:21:30Z');

function forecastLevelWalk(durationHours: number, isoTime: string, position = LONDON) {
  const model = importModel(
    createGpx([
      [0, 0],
      [0, durationHours * 4000],
    ]),
  );
  return forecastFinish(model, { distanceAlongM: 0, position, timeMs: Date.parse(isoTime) });
}

test('gives the sunset within a minute', () => {
  const { daylight } = forecastLevelWalk(1, '2027-06-21T10:00Z');

  expect(daylight).toHaveProperty('sunsetMs', expect.closeTo(LONDON_SOLSTICE_SUNSET_MS, -5));
});

test('adds the walking time to the current time', () => {
  const { finishMs } = forecastLevelWalk(2, '2027-06-21T10:00Z');

  expect(finishMs).toBeCloseTo(Date.parse('2027-06-21T12:00Z'), -3);
});

test('measures how long after sunset the finish is', () => {
  const { daylight } = forecastLevelWalk(2, '2027-06-21T19:00Z');

  expect(daylight).toHaveProperty('overrunMinutes', expect.closeTo(38.5, 0));
});

test('treats an evening walk that ends after midnight as a late finish', () => {
  expect(forecastLevelWalk(7, '2027-06-21T18:00Z').daylight.kind).toBe('finishAfterSunset');
});

test('treats 13 h from before dawn as one day', () => {
  expect(forecastLevelWalk(13, '2027-06-21T02:00Z').daylight.kind).toBe('finishBeforeSunset');
});

test('gives no finish time for a trek', () => {
  expect(forecastLevelWalk(40, '2027-06-21T10:00Z').finishMs).toBeNull();
});

test('gives the distance that a trek can cover by sunset', () => {
  const { daylight } = forecastLevelWalk(40, '2027-06-21T18:21:30Z');

  expect(daylight).toHaveProperty('reachM', expect.closeTo(8000, -2));
});

test('reports that the sun has set', () => {
  expect(forecastLevelWalk(1, '2027-06-21T21:00Z').daylight.kind).toBe('sunHasSet');
});

test('uses the coming sunset when the local morning is on the previous UTC date', () => {
  const { daylight } = forecastLevelWalk(2, '2027-06-21T08:00+12:00', AUCKLAND);

  expect(daylight.kind).toBe('finishBeforeSunset');
});

test('recognizes polar day', () => {
  expect(forecastLevelWalk(2, '2027-06-21T21:00Z', TROMSO).daylight.kind).toBe('polarDay');
});

test('recognizes polar night', () => {
  expect(forecastLevelWalk(2, '2027-12-21T11:00Z', TROMSO).daylight.kind).toBe('polarNight');
});
