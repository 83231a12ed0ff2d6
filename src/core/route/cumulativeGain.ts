import type { ElevationProfile } from './elevationProfile';

/** Profile samples are not smoothed, so a smaller change is treated as noise. */
const NOISE_THRESHOLD_M = 5;

/** Ascent and descent from the start to each profile sample. */
export interface CumulativeGain {
  cumAscentM: Float64Array;
  cumDescentM: Float64Array;
}

/**
 * Distributes the route's `ascentM` and `descentM` over the profile in proportion to its rises and
 * falls, so that the ascent left at the start equals the stored figure exactly.
 */
export function computeCumulativeGain(
  { elevationsM }: ElevationProfile,
  ascentM: number,
  descentM: number,
): CumulativeGain {
  const cumAscentM = new Float64Array(elevationsM.length);
  const cumDescentM = new Float64Array(elevationsM.length);
  let referenceM = elevationsM[0];
  for (let index = 1; index < elevationsM.length; index += 1) {
    const differenceM = elevationsM[index] - referenceM;
    const changeM = Math.abs(differenceM) > NOISE_THRESHOLD_M ? differenceM : 0;
    cumAscentM[index] = cumAscentM[index - 1] + Math.max(changeM, 0);
    cumDescentM[index] = cumDescentM[index - 1] + Math.max(-changeM, 0);
    referenceM += changeM;
  }
  return {
    cumAscentM: scaleToTotal(cumAscentM, ascentM),
    cumDescentM: scaleToTotal(cumDescentM, descentM),
  };
}

function scaleToTotal(cumulativeM: Float64Array, totalM: number): Float64Array {
  const lastIndex = cumulativeM.length - 1;
  const unscaledTotalM = cumulativeM[lastIndex];
  return cumulativeM.map(
    (valueM, index) => totalM * (unscaledTotalM > 0 ? valueM / unscaledTotalM : index / lastIndex),
  );
}
