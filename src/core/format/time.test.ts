import { formatClockTime, formatDate, formatDuration } from './time';

const NOW_MS = new Date(2027, 0, 8, 7, 5).getTime();

test.each([
  [25, '25 min'],
  [59.7, '1 h'],
  [65, '1 h 05'],
  [315, '5 h 15'],
])('formats a duration of %d minutes', (durationMinutes, expected) => {
  expect(formatDuration(durationMinutes)).toBe(expected);
});

test('omits the current year from a date', () => {
  expect(formatDate(new Date(2027, 0, 2).toISOString(), NOW_MS)).toBe('2 Jan');
});

test('includes an earlier year in a date', () => {
  expect(formatDate(new Date(2026, 11, 28).toISOString(), NOW_MS)).toBe('28 Dec 2026');
});

test('pads both parts of a clock time', () => {
  expect(formatClockTime(NOW_MS)).toBe('07:05');
});
