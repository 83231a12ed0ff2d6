import { computeDistanceM } from '@core/geo/sphere';
import type { MapViewport } from '@services/mapView';

import { computeMetersPerDp } from './viewport';

/** A move up to this many dp looks the same without an animation, and draws a single frame. */
const MAX_JUMP_DISTANCE = 4;

const PAN_DURATION_MS = 300;
const ZOOM_DURATION_MS = 600;

export function chooseTransitionMs(previous: MapViewport, next: MapViewport): number {
  if (Math.abs(next.zoom - previous.zoom) > 1) return ZOOM_DURATION_MS;
  const distance =
    computeDistanceM(previous.center, next.center) / computeMetersPerDp(next.center.lat, next.zoom);
  const isShortPan =
    distance <= MAX_JUMP_DISTANCE &&
    next.zoom === previous.zoom &&
    next.bearingDeg === previous.bearingDeg;
  return isShortPan ? 0 : PAN_DURATION_MS;
}
