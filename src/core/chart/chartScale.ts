import { clamp } from '../math';
import type { ElevationProfile } from '../route/elevationProfile';

/** Limits the vertical exaggeration of a nearly level route. */
const MIN_ELEVATION_SPAN_M = 120;

/** Leaves some fill below the lowest point, so that its grade color shows. */
const BASE_MARGIN_RATIO = 0.08;

export interface PlotSize {
  width: number;
  height: number;
}

/** Maps a profile to a plot whose origin is its top left corner. */
export interface ChartScale extends PlotSize {
  distanceM: number;
  bottomElevationM: number;
  topElevationM: number;
  /** Clamps to the plot. */
  getX: (distanceAlongM: number) => number;
  getY: (elevationM: number) => number;
  /** Inverse of `getX`. Clamps to the route. */
  getDistanceM: (x: number) => number;
}

export function createChartScale(
  { distanceM, elevationsM }: ElevationProfile,
  { width, height }: PlotSize,
): ChartScale {
  const minElevationM = Math.min(...elevationsM);
  const spanM = Math.max(Math.max(...elevationsM) - minElevationM, MIN_ELEVATION_SPAN_M);
  const bottomElevationM = minElevationM - spanM * BASE_MARGIN_RATIO;
  const topElevationM = minElevationM + spanM;
  return {
    width,
    height,
    distanceM,
    bottomElevationM,
    topElevationM,
    getX: (distanceAlongM) => clamp(distanceAlongM / distanceM, 0, 1) * width,
    getY: (elevationM) =>
      ((topElevationM - elevationM) / (topElevationM - bottomElevationM)) * height,
    getDistanceM: (x) => clamp(x / width, 0, 1) * distanceM,
  };
}
