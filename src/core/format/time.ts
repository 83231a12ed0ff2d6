import { padToTwoDigits } from './numbers';

const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

/** Returns "25 min", "4 h" or "5 h 15". */
export function formatDuration(durationMinutes: number): string {
  const roundedMinutes = Math.round(durationMinutes);
  const hours = Math.floor(roundedMinutes / 60);
  const minutes = roundedMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${padToTwoDigits(minutes)}`;
}

/** Returns "8 Jan" in the local time zone, with the year when it differs from that of `nowMs`. */
export function formatDate(isoTimestamp: string, nowMs: number): string {
  const date = new Date(isoTimestamp);
  const dayAndMonth = `${date.getDate()} ${MONTH_NAMES[date.getMonth()]}`;
  const isCurrentYear = date.getFullYear() === new Date(nowMs).getFullYear();
  return isCurrentYear ? dayAndMonth : `${dayAndMonth} ${date.getFullYear()}`;
}

/** Returns the 24-hour time in the local time zone. */
export function formatClockTime(timeMs: number): string {
  const date = new Date(timeMs);
  return `${padToTwoDigits(date.getHours())}:${padToTwoDigits(date.getMinutes())}`;
}
