import type { Fix } from '@core/follow/fix';
import { formatDegreesMinutesSeconds, formatSignedDegrees } from '@core/format/coordinates';
import { formatLength, joinMeasurement, type Measurement } from '@core/format/measurements';
import { formatClockTime } from '@core/format/time';
import type { Units } from '@core/settings/settings';

export function formatAltitude({ altM }: Fix, units: Units): Measurement | null {
  return altM === null ? null : formatLength(altM, units);
}

export function formatAccuracy({ accuracyM }: Fix, units: Units): Measurement | null {
  if (!Number.isFinite(accuracyM)) return null;
  const { value, unit } = formatLength(accuracyM, units);
  return { value: `±${value}`, unit };
}

/** A negative `ageMs`, from a GPS clock ahead of the phone's, reads as zero. */
export function formatAge(ageMs: number): Measurement {
  const seconds = Math.max(0, Math.floor(ageMs / 1000));
  return seconds < 60
    ? { value: String(seconds), unit: 's ago' }
    : { value: String(Math.floor(seconds / 60)), unit: 'min ago' };
}

/** The text for Copy and Share. It gives a clock time, since the message may be read much later. */
export function formatPositionMessage(fix: Fix, units: Units): string {
  const { lat, lon } = formatDegreesMinutesSeconds(fix);
  const altitude = formatAltitude(fix, units);
  const accuracy = formatAccuracy(fix, units);
  return [
    `My position at ${formatClockTime(fix.time)}`,
    formatSignedDegrees(fix),
    `${lat}, ${lon}`,
    altitude && `Altitude ${joinMeasurement(altitude)}`,
    accuracy && `Accuracy ${joinMeasurement(accuracy)}`,
  ]
    .filter((line) => line !== null)
    .join('\n');
}
