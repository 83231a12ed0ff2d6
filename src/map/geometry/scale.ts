import { DISTANCE_UNITS, LENGTH_UNITS } from '@core/format/measurements';
import { formatCount } from '@core/format/numbers';
import type { Units } from '@core/settings/settings';

export interface MapScale {
  label: string;
  /** Length of the bar in dp. */
  width: number;
}

/** Returns the longest bar up to `maxWidth` dp that measures 1, 2 or 5 times a power of ten. */
export function computeScale(metersPerDp: number, maxWidth: number, units: Units): MapScale {
  const maxLengthM = metersPerDp * maxWidth;
  const unit =
    maxLengthM >= DISTANCE_UNITS[units].lengthM ? DISTANCE_UNITS[units] : LENGTH_UNITS[units];
  const maxLength = maxLengthM / unit.lengthM;
  const magnitude = 10 ** Math.floor(Math.log10(maxLength));
  const length = magnitude * ([5, 2].find((factor) => factor * magnitude <= maxLength) ?? 1);
  return {
    label: `${formatCount(length)} ${unit.symbol}`,
    width: Math.round((length * unit.lengthM) / metersPerDp),
  };
}
