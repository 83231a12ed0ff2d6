import { useMemo } from 'react';

import type { MapViewProps } from '@services/mapView';
import { useOfflineMapStore, useServices } from '@state/storeHooks';
import { useAppTheme } from '@ui/theme';

import { createMapTiles, createMissingTileUnderlay } from './baseMap';

export function useBaseMap(): Pick<MapViewProps, 'tiles' | 'underlay'> {
  const { colors, dark: isDark } = useAppTheme();
  const { maxZoom } = useServices().tileSource;
  const urlTemplate = useOfflineMapStore((state) => state.tileUrlTemplate);
  const revision = useOfflineMapStore((state) => state.tileRevision);

  return {
    underlay: useMemo(() => createMissingTileUnderlay(colors), [colors]),
    tiles: useMemo(
      () => createMapTiles({ urlTemplate, maxZoom, revision, isDark }),
      [urlTemplate, maxZoom, revision, isDark],
    ),
  };
}
