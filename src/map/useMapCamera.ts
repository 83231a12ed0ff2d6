import { useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { BoundingBox } from '@core/geo/types';
import type { MapCamera } from '@services/mapView';

import { applyPadding, fitViewport, type MapPadding, type MapSize } from './geometry/viewport';

/** `fit` shows the bounds, `free` leaves the map where it is, and a camera is centered on. */
export type CameraMode = 'fit' | 'free' | MapCamera;

interface CameraOptions {
  mode: CameraMode;
  bounds: BoundingBox;
  fitDurationMs: number;
  size: MapSize;
  padding: MapPadding;
}

/** Returns a camera that keeps its identity until the map has to move. */
export function useMapCamera(options: CameraOptions): MapCamera | null {
  const { mode, fitDurationMs } = options;
  const [minLon, minLat, maxLon, maxLat] = options.bounds;
  const { width, height } = options.size;
  const { top, bottom } = options.padding;
  const isMotionReduced = useReducedMotion();

  return useMemo(() => {
    if (mode === 'free') return null;
    const viewport =
      mode === 'fit'
        ? fitViewport([minLon, minLat, maxLon, maxLat], { width, height }, { top, bottom })
        : applyPadding(mode, { top, bottom });
    const durationMs = mode === 'fit' ? fitDurationMs : mode.durationMs;
    return { ...viewport, durationMs: isMotionReduced ? 0 : durationMs };
  }, [
    mode,
    minLon,
    minLat,
    maxLon,
    maxLat,
    width,
    height,
    top,
    bottom,
    fitDurationMs,
    isMotionReduced,
  ]);
}
