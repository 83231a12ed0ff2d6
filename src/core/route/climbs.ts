import type { ElevationProfile } from './elevationProfile';

/** Keeps rounding errors from excluding a climb that lies exactly on a limit. */
const TOLERANCE = 1e-6;

const MIN_GAIN_M = 50 - TOLERANCE;
const MIN_GRADE = 0.03 - TOLERANCE;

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

/** Returns the climbs in walking order. They do not overlap. */
export function findClimbs(profile: ElevationProfile): Climb[] {
  const { elevationsM, stepM } = profile;
  return splitAtDrops(elevationsM)
    .flatMap((range) => findSteepRanges(profile, range))
    .map(([startIndex, endIndex]) => ({
      startDistanceM: startIndex * stepM,
      lengthM: (endIndex - startIndex) * stepM,
      gainM: elevationsM[endIndex] - elevationsM[startIndex],
    }))
    .filter(({ gainM }) => gainM >= MIN_GAIN_M);
}

export function getClimbEndM({ startDistanceM, lengthM }: Climb): number {
  return startDistanceM + lengthM;
}

/** Returns each range from a minimum to the highest sample before the next ending drop. */
function splitAtDrops(elevationsM: Float64Array): SampleRange[] {
  const ranges: SampleRange[] = [];
  let lowIndex = 0;
  let highIndex = 0;
  for (let index = 1; index < elevationsM.length; index += 1) {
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
