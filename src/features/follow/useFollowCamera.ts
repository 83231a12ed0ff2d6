import { useMemo, useState } from 'react';

import type { LatLon } from '@core/geo/types';
import type { CameraMode } from '@map/useMapCamera';
import type { MapViewport } from '@services/mapView';
import { useFollowStore } from '@state/storeHooks';

/** Shows the zoom 16 tiles, the deepest of a default download. */
const DEFAULT_ZOOM = 14.75;

/** A gesture that changes the zoom by more than this is a zoom rather than a pan. */
const MIN_ZOOM_CHANGE = 0.1;

interface Gesture {
  /** The bearing that the map keeps until it is centered again. */
  bearingDeg: number;
  isFinished: boolean;
}

export interface FollowCamera {
  mode: CameraMode;
  /** The direction that points up on the map. */
  bearingDeg: number;
  isPannedAway: boolean;
  recenterMap: () => void;
  handleGestureStart: (viewport: MapViewport) => void;
  handleGestureEnd: (viewport: MapViewport) => void;
}

/** Keeps `position` centered until the hiker pans. Zooming a centered map keeps it centered. */
export function useFollowCamera(position: LatLon | null): FollowCamera {
  const upwardDeg = useFollowStore(({ orientation, headingDeg }) =>
    orientation === 'heading' ? (headingDeg ?? 0) : 0,
  );
  const [zoom, setZoom] = useState(DEFAULT_ZOOM);
  const [gesture, setGesture] = useState<Gesture | null>(null);
  const lat = position?.lat;
  const lon = position?.lon;

  const mode = useMemo((): CameraMode => {
    if (lat === undefined || lon === undefined) return 'fit';
    return gesture ? 'free' : { center: { lat, lon }, zoom, bearingDeg: upwardDeg };
  }, [gesture, lat, lon, zoom, upwardDeg]);

  return {
    mode,
    bearingDeg: position ? (gesture?.bearingDeg ?? upwardDeg) : 0,
    isPannedAway: gesture?.isFinished ?? false,
    recenterMap: () => setGesture(null),
    handleGestureStart({ bearingDeg }) {
      // Looking around before the first fix must not keep the map from going to it.
      if (position) setGesture((current) => current ?? { bearingDeg, isFinished: false });
    },
    handleGestureEnd(viewport) {
      if (!position) return;
      const isZoom = !gesture?.isFinished && Math.abs(viewport.zoom - zoom) > MIN_ZOOM_CHANGE;
      if (isZoom) setZoom(viewport.zoom);
      setGesture(isZoom ? null : { bearingDeg: viewport.bearingDeg, isFinished: true });
    },
  };
}
