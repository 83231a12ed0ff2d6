import Constants from 'expo-constants';

import { createHttpTileSource } from '@device/httpTileSource';
import type { LocationSource } from '@services/locationSource';
import type { Services } from '@services/services';

import { addSampleDocuments } from '../samples/sampleDocuments';
import { createWalkCompass, watchWalkFixes } from '../walk/walkSensors';
import type { WalkStore } from '../walk/walkStore';

/** The fake tile server runs on the computer that serves the bundle. */
export function getTileServerOrigin(): string {
  const hostUri = Constants.expoConfig?.hostUri;
  const port = process.env.EXPO_PUBLIC_TILE_SERVER_PORT;
  if (!hostUri || !port) {
    throw new Error('hostUri or EXPO_PUBLIC_TILE_SERVER_PORT is not set; use `npm run dev:device`');
  }
  return `http://${new URL(`http://${hostUri}`).hostname}:${port}`;
}

/** Keeps the phone's permissions and background task, and replaces the fixes. */
function addSimulatedFixes(source: LocationSource, walkStore: WalkStore): LocationSource {
  return {
    ...source,
    watchFixes: (_intervalMs, listener) => Promise.resolve(watchWalkFixes(walkStore, listener)),
    // Android stops timers in the background, so each real fix advances the walk there.
    startBackgroundUpdates: (options, listener) =>
      source.startBackgroundUpdates(options, () => {
        const unsubscribe = watchWalkFixes(walkStore, listener);
        walkStore.getState().advanceWalk();
        unsubscribe();
      }),
  };
}

/** Replaces GPS, the compass and the tile server. Every other service stays the phone's own. */
export function addSimulatedServices(
  services: Services,
  walkStore: WalkStore,
  tileServerOrigin: string,
): Services {
  return {
    ...services,
    compass: createWalkCompass(walkStore),
    documentSource: addSampleDocuments(services.documentSource),
    locationSource: addSimulatedFixes(services.locationSource, walkStore),
    tileSource: createHttpTileSource({ urlTemplate: `${tileServerOrigin}/{z}/{x}/{y}.png` }),
  };
}
