import { Layer, RasterSource } from '@maplibre/maplibre-react-native';
import { memo, type ReactElement, useEffect, useState } from 'react';

import type { MapTiles } from '@services/mapView';

/** Time allowed for a new source to read its files before the previous one is removed. */
const SOURCE_OVERLAP_MS = 600;

interface NativeTilesProps {
  tiles: MapTiles;
  /** Without it, a source that mounts later would cover the overlays. */
  beforeLayerId: string | undefined;
}

/**
 * MapLibre Native never retries a missing file, so each revision is a new source. The previous
 * source stays below it briefly, which keeps the map from flashing.
 */
export const NativeTiles = memo(function NativeTiles({
  tiles,
  beforeLayerId,
}: NativeTilesProps): ReactElement[] {
  const [loadedRevision, setLoadedRevision] = useState(tiles.revision);

  useEffect(() => {
    if (tiles.revision === loadedRevision) return;
    const timer = setTimeout(() => setLoadedRevision(tiles.revision), SOURCE_OVERLAP_MS);
    return () => clearTimeout(timer);
  }, [tiles.revision, loadedRevision]);

  return [...new Set([loadedRevision, tiles.revision])].map((revision) => (
    <RasterSource key={revision} id={`tiles${revision}`} {...tiles.source}>
      <Layer id={`tiles${revision}`} type="raster" paint={tiles.paint} beforeId={beforeLayerId} />
    </RasterSource>
  ));
});
