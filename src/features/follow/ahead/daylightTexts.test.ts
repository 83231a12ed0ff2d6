import type { FinishForecast } from '@core/route/daylight';

import { describeDaylight, formatFinishTime, formatSunset } from './daylightTexts';

const LEVEL_FORECAST: FinishForecast = {
  distanceM: 8000,
  ascentM: null,
  descentM: null,
  walkingTimeMinutes: 120,
  finishMs: new Date(2027, 5, 21, 14, 5).getTime(),
  daylight: { kind: 'polarDay' },
};

test('rounds a finish just after sunset up to a minute', () => {
  const notice = describeDaylight(
    { kind: 'finishAfterSunset', sunsetMs: 0, overrunMinutes: 0.2 },
    'metric',
  );

  expect(notice?.title).toBe('You would finish 1 min after sunset');
});

test('tells a trekker the reach by sunset without warning', () => {
  const notice = describeDaylight({ kind: 'multiDay', sunsetMs: 0, reachM: 8047 }, 'imperial');

  expect(notice).toMatchObject({ tone: 'neutral', title: 'You could walk 5.0 mi more by sunset' });
});

test.each(['polarDay', 'polarNight'] as const)('gives no sunset time in %s', (kind) => {
  expect(formatSunset({ kind })).toBe('None');
});

test('gives the finish of a trek in days', () => {
  const forecast = { ...LEVEL_FORECAST, walkingTimeMinutes: 21 * 60, finishMs: null };

  expect(formatFinishTime(forecast)).toBe('About 3 days at 7 h a day');
});

test('says that a finish time without elevation omits the climbs', () => {
  expect(formatFinishTime(LEVEL_FORECAST)).toBe('Around 14:05 without breaks or climbs');
});
