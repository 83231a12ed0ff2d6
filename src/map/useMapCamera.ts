import { useMemo, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { BoundingBox } from '@core/geo/types';
import type { MapCamera, MapViewport } from '@services/mapView';

import { chooseTransitionMs } from './geometry/transition';
import { applyPadding, fitViewport, type MapPadding, type MapSize } from './geometry/viewport';

/** `fit` shows the bounds and `free` leaves the map where it is. A viewport is shown as given. */
export type CameraMode = 'fit' | 'free' | MapViewport;

interface CameraOptions {
  mode: CameraMode;
  bounds: BoundingBox;
  size: MapSize;
  padding: MapPadding;
}

interface CameraState {
  /** Keeps its identity until the map has to move. */
  camera: MapCamera | null;
  /** What the map shows: the result of the last camera or gesture. */
  viewport: MapViewport;
  setGestureViewport: (viewport: MapViewport) => void;
}

function useTargetViewport({ mode, bounds, size, padding }: CameraOptions): MapViewport | null {
  const [minLon, minLat, maxLon, maxLat] = bounds;
  const { width, height } = size;
  const { top, bottom, horizontal } = padding;
  return useMemo(() => {
    if (mode === 'free') return null;
    if (mode !== 'fit') return applyPadding(mode, { top, bottom });
    return fitViewport(
      [minLon, minLat, maxLon, maxLat],
      { width, height },
      { top, bottom, horizontal },
    );
  }, [mode, minLon, minLat, maxLon, maxLat, width, height, top, bottom, horizontal]);
}

export function useMapCamera(options: CameraOptions): CameraState {
  const { bounds, size, padding } = options;
  const isMotionReduced = useReducedMotion();
  const target = useTargetViewport(options);
  const [viewport, setViewport] = useState(target ?? fitViewport(bounds, size, padding));
  const [move, setMove] = useState({ target, size, durationMs: 0 });

  if (target !== move.target) {
    const isAnimated = target !== null && !isMotionReduced && size === move.size;
    setMove({ target, size, durationMs: isAnimated ? chooseTransitionMs(viewport, target) : 0 });
    if (target) setViewport(target);
  }

  const camera = useMemo(
    () => move.target && { ...move.target, durationMs: move.durationMs },
    [move],
  );
  return { camera, viewport, setGestureViewport: setViewport };
}
