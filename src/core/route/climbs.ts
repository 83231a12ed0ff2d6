import type { ElevationProfile } from './elevationProfile';
import type { DistanceRange } from './types';

/** Keeps rounding errors from excluding a climb that lies exactly on a limit. */
const TOLERANCE = 1e-6;

const MIN_GAIN_M = 50 - TOLERANCE;
const MIN_GRADE = 0.03 - TOLERANCE;

/** No path is steeper than 45°. In a file, such a rise is a jump of the GPS altitude. */
const MAX_WALKABLE_GRADE = 1;

/** A drop of this size below the highest elevation so far ends a climb. */
const ENDING_DROP_M = 30 - TOLERANCE;

export interface Climb {
  startDistanceM: number;
  lengthM: number;
  /** Elevation of the top minus elevation of the start. */
  gainM: number;
}

/** Inclusive range of profile samples. */
type SampleRange = [startIndex: number, endIndex: number];

/** Returns the climbs in walking order. They overlap neither each other nor any of `gaps`. */
export function findClimbs(profile: ElevationProfile, gaps: DistanceRange[] = []): Climb[] {
  const { elevationsM, stepM } = profile;
  return splitAtGaps(profile, gaps)
    .flatMap((range) => splitAtDrops(elevationsM, range))
    .flatMap((range) => findSteepRanges(profile, range))
    .filter((range) => computeWalkableGainM(profile, range) >= MIN_GAIN_M)
    .map(([startIndex, endIndex]) => ({
      startDistanceM: startIndex * stepM,
      lengthM: (endIndex - startIndex) * stepM,
      gainM: elevationsM[endIndex] - elevationsM[startIndex],
    }));
}

export function getClimbEndM({ startDistanceM, lengthM }: Climb): number {
  return startDistanceM + lengthM;
}

/** Returns the ranges between `gaps`, which are in walking order. */
function splitAtGaps(
  { elevationsM, stepM }: ElevationProfile,
  gaps: DistanceRange[],
): SampleRange[] {
  const startIndices = [0, ...gaps.map(({ endM }) => Math.ceil(endM / stepM))];
  const endIndices = [
    ...gaps.map(({ startM }) => Math.floor(startM / stepM)),
    elevationsM.length - 1,
  ];
  return startIndices
    .map((startIndex, rangeIndex): SampleRange => [startIndex, endIndices[rangeIndex]])
    .filter(([startIndex, endIndex]) => startIndex < endIndex);
}

/** Returns each range from a minimum to the highest sample before the next ending drop. */
function splitAtDrops(
  elevationsM: Float64Array,
  [startIndex, endIndex]: SampleRange,
): SampleRange[] {
  const ranges: SampleRange[] = [];
  let lowIndex = startIndex;
  let highIndex = startIndex;
  for (let index = startIndex + 1; index <= endIndex; index += 1) {
    const hasEnded = elevationsM[highIndex] - elevationsM[index] >= ENDING_DROP_M;
    if (hasEnded) ranges.push([lowIndex, highIndex]);
    if (hasEnded || elevationsM[index] <= elevationsM[lowIndex]) {
      lowIndex = index;
      highIndex = index;
    } else if (elevationsM[index] > elevationsM[highIndex]) {
      highIndex = index;
    }
  }
  return [...ranges, [lowIndex, highIndex]];
}

/** Takes the steep part of `range`, then searches both remainders: a plateau can separate two. */
function findSteepRanges(profile: ElevationProfile, range: SampleRange): SampleRange[] {
  const [startIndex, endIndex] = range;
  const rangeElevationsM = profile.elevationsM.subarray(startIndex, endIndex + 1);
  if (Math.max(...rangeElevationsM) - Math.min(...rangeElevationsM) < MIN_GAIN_M) return [];

  const steepRange = trimFlatEnds(profile, range);
  if (steepRange === null) return [];
  return [
    ...findSteepRanges(profile, [startIndex, steepRange[0]]),
    steepRange,
    ...findSteepRanges(profile, [steepRange[1], endIndex]),
  ];
}

/**
 * Returns the subrange that gains most in excess of `MIN_GRADE` (a maximum subarray), or null if
 * none does. Its every prefix and suffix is at least that steep, so neither end is flat.
 */
function trimFlatEnds(
  { elevationsM, stepM }: ElevationProfile,
  [startIndex, endIndex]: SampleRange,
): SampleRange | null {
  let bestRange: SampleRange | null = null;
  let bestExcessM = 0;
  let candidateIndex = startIndex;
  for (let index = startIndex + 1; index <= endIndex; index += 1) {
    const gainM = elevationsM[index] - elevationsM[candidateIndex];
    const excessM = gainM - MIN_GRADE * (index - candidateIndex) * stepM;
    if (excessM <= 0) {
      candidateIndex = index;
    } else if (excessM > bestExcessM) {
      bestRange = [candidateIndex, index];
      bestExcessM = excessM;
    }
  }
  return bestRange;
}

/** Returns the net gain of the range without its rises above `MAX_WALKABLE_GRADE`. */
function computeWalkableGainM(
  { elevationsM, stepM }: ElevationProfile,
  [startIndex, endIndex]: SampleRange,
): number {
  let gainM = 0;
  for (let index = startIndex; index < endIndex; index += 1) {
    const riseM = elevationsM[index + 1] - elevationsM[index];
    if (riseM <= MAX_WALKABLE_GRADE * stepM) gainM += riseM;
  }
  return gainM;
}
