import { useMemo } from 'react';

import { type ChartScale, createChartScale, type PlotSize } from '@core/chart/chartScale';
import { createProfileDrawing, type ProfileDrawing } from '@core/chart/profileDrawing';
import type { ElevationProfile } from '@core/route/elevationProfile';

/** Recomputes only when the profile or the plot size changes: never for a fix or a touch. */
export function useProfileDrawing(
  profile: ElevationProfile,
  { width, height }: PlotSize,
): { scale: ChartScale; drawing: ProfileDrawing } {
  return useMemo(() => {
    const scale = createChartScale(profile, { width, height });
    return { scale, drawing: createProfileDrawing(profile, scale) };
  }, [profile, width, height]);
}
