import { formatNumber } from './numbers';
import type { Units } from '../settings/settings';

/** A formatted quantity in two parts, so that the value can be drawn larger than its unit. */
export interface Measurement {
  value: string;
  unit: string;
}

export interface LengthUnit {
  symbol: string;
  lengthM: number;
}

/** The unit of distances along a route. */
export const DISTANCE_UNITS: Record<Units, LengthUnit> = {
  metric: { symbol: 'km', lengthM: 1000 },
  imperial: { symbol: 'mi', lengthM: 1609.344 },
};

/** The unit of elevations and short distances. */
export const LENGTH_UNITS: Record<Units, LengthUnit> = {
  metric: { symbol: 'm', lengthM: 1 },
  imperial: { symbol: 'ft', lengthM: 0.3048 },
};

/** Keeps one decimal while the rounded value is below 100. */
function formatMagnitude(value: number): string {
  return formatNumber(value, value < 99.95 ? 1 : 0);
}

/** Formats in kilometers or miles. */
export function formatDistance(distanceM: number, units: Units): Measurement {
  const unit = DISTANCE_UNITS[units];
  return { value: formatMagnitude(distanceM / unit.lengthM), unit: unit.symbol };
}

/** Formats in whole meters or feet. */
export function formatLength(lengthM: number, units: Units): Measurement {
  const unit = LENGTH_UNITS[units];
  return { value: formatNumber(lengthM / unit.lengthM), unit: unit.symbol };
}

/** Formats in meters or feet up to three digits, and in kilometers or miles beyond. */
export function formatProximity(distanceM: number, units: Units): Measurement {
  const isNear = Math.round(distanceM / LENGTH_UNITS[units].lengthM) < 1000;
  return isNear ? formatLength(distanceM, units) : formatDistance(distanceM, units);
}

/** Uses decimal prefixes, as the storage settings of Android and iOS do. */
export function formatByteSize(sizeBytes: number): Measurement {
  if (sizeBytes < 999_500) return { value: formatNumber(sizeBytes / 1e3), unit: 'kB' };
  if (sizeBytes < 999_500_000) return { value: formatMagnitude(sizeBytes / 1e6), unit: 'MB' };
  return { value: formatMagnitude(sizeBytes / 1e9), unit: 'GB' };
}

export function joinMeasurement({ value, unit }: Measurement): string {
  return `${value} ${unit}`;
}
