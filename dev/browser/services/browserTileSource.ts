import { createHttpTileSource } from '@device/httpTileSource';
import type { TileSource } from '@services/tileSource';

import type { Simulator } from '../simulator';

/** The phone's own HTTP tile source, pointed at the fake server and cut off in airplane mode. */
export function createBrowserTileSource({ phoneStore, tileServerOrigin }: Simulator): TileSource {
  const httpSource = createHttpTileSource({ urlTemplate: `${tileServerOrigin}/{z}/{x}/{y}.png` });
  return {
    ...httpSource,
    fetchTile: (tile, signal) =>
      phoneStore.getState().isAirplaneMode
        ? Promise.reject(new TypeError('Network request failed: isAirplaneMode is true'))
        : httpSource.fetchTile(tile, signal),
  };
}
