import type { MapProps, ViewStateChangeEvent } from '@maplibre/maplibre-react-native';
import { useRef } from 'react';

import { normalizeBearingDeg } from '@core/geo/angles';
import type { MapViewport, MapViewProps } from '@services/mapView';

/** Returns null for the empty payload that Android sends while the camera has no target. */
function readViewport({
  center,
  zoom,
  bearing,
}: Partial<ViewStateChangeEvent>): MapViewport | null {
  if (center === undefined || zoom === undefined || bearing === undefined) return null;
  const [lon, lat] = center;
  return { center: { lat, lon }, zoom, bearingDeg: normalizeBearingDeg(bearing) };
}

/**
 * Derives gestures from region events. A gesture starts with the first frame that it moves, since
 * iOS also marks the will-change event of a tap as `userInteraction`.
 */
export function useGestureEvents({
  onGestureStart,
  onGestureEnd,
}: Pick<MapViewProps, 'onGestureStart' | 'onGestureEnd'>): Pick<
  MapProps,
  'onRegionIsChanging' | 'onRegionDidChange'
> {
  const isGestureActive = useRef(false);

  return {
    onRegionIsChanging({ nativeEvent }) {
      const viewport = readViewport(nativeEvent);
      if (!viewport || !nativeEvent.userInteraction || isGestureActive.current) return;
      isGestureActive.current = true;
      onGestureStart(viewport);
    },
    onRegionDidChange({ nativeEvent }) {
      const viewport = readViewport(nativeEvent);
      if (!viewport || !isGestureActive.current) return;
      isGestureActive.current = false;
      onGestureEnd(viewport);
    },
  };
}
