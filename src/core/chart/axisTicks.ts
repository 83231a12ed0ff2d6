import type { LengthUnit } from '../format/measurements';
import { formatNumber } from '../format/numbers';

const STEP_MULTIPLIERS = [1, 2, 5];

interface AxisTick {
  valueM: number;
  /** The value in the axis unit, without its symbol. */
  label: string;
}

/** Returns the ticks in a range, at a round step of `unit` that gives at most `maxStepCount` steps. */
export function createAxisTicks(
  [minM, maxM]: [minM: number, maxM: number],
  unit: LengthUnit,
  maxStepCount: number,
): AxisTick[] {
  const step = roundUpStep((maxM - minM) / unit.lengthM / maxStepCount);
  const stepM = step * unit.lengthM;
  const decimalCount = Math.max(0, -Math.floor(Math.log10(step)));
  const firstIndex = Math.ceil(minM / stepM);
  return Array.from({ length: Math.floor(maxM / stepM) - firstIndex + 1 }, (_, offset) => ({
    valueM: (firstIndex + offset) * stepM,
    label:
      firstIndex + offset === 0 ? '0' : formatNumber((firstIndex + offset) * step, decimalCount),
  }));
}

/** Returns the smallest 1, 2 or 5 times a power of ten that is at least `minStep`. */
function roundUpStep(minStep: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  return (
    magnitude * (STEP_MULTIPLIERS.find((multiplier) => magnitude * multiplier >= minStep) ?? 10)
  );
}
