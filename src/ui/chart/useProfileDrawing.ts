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
    // The width is not positive while the window has no size.
    const scale = createChartScale(profile, { width: Math.max(width, 1), height });
    return { scale, drawing: createProfileDrawing(profile, scale) };
  }, [profile, width, height]);
}
