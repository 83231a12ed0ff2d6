import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import type { MapViewport } from '@services/mapView';
import { useFollowStore, useOfflineMapStore, useServices } from '@state/storeHooks';

import { computeViewportBounds, convertToTileZoom, type MapSize } from './geometry/viewport';

/** Skips the viewports that a layout pass or a series of gestures shows only briefly. */
const REQUEST_DEBOUNCE_MS = 150;

/** Asks the tile queue for the missing tiles in view, while online and outside Follow. */
export function useViewTiles(viewport: MapViewport, { width, height }: MapSize): void {
  const { maxZoom } = useServices().tileSource;
  const requestViewTiles = useOfflineMapStore((state) => state.requestViewTiles);
  const isOnline = useOfflineMapStore((state) => state.isOnline);
  const isFollowing = useFollowStore((state) => state.routeId !== null);
  const isEnabled = useIsFocused() && isOnline && !isFollowing;

  useEffect(() => {
    if (!isEnabled) return;
    const timer = setTimeout(() => {
      const tileZoom = Math.min(convertToTileZoom(viewport.zoom), maxZoom);
      requestViewTiles(computeViewportBounds(viewport, { width, height }), tileZoom);
    }, REQUEST_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [isEnabled, viewport, width, height, maxZoom, requestViewTiles]);
}
