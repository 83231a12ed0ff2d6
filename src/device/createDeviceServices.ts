import Constants from 'expo-constants';
import { getRandomBytes } from 'expo-crypto';
import { customRandom, urlAlphabet } from 'nanoid';

import type { Services } from '@services/services';
import type { Logger } from '@services/system';

import { createAlertPlayer } from './alerts/alertPlayer';
import { createNotifier } from './alerts/notifier';
import { createCompass } from './location/compass';
import { createLocationSource } from './location/locationSource';
import { NativeMapView } from './map/NativeMapView';
import { createOpenTopoMapSource } from './openTopoMap';
import { createDocumentSource } from './storage/documentSource';
import { createFileStore } from './storage/fileStore';
import { createKeyValueStore } from './storage/keyValueStore';
import { createAppLifecycle } from './system/appLifecycle';
import { createNetworkMonitor } from './system/networkMonitor';
import { createSystemActions } from './system/systemActions';

/** The default of nanoid: 126 random bits. */
const ID_LENGTH = 21;

/**
 * Call once, at module scope of the entry file. It defines the background location task, which
 * the system can run without mounting any component.
 */
export function createDeviceServices(): Services {
  const appVersion = Constants.expoConfig?.version ?? 'unknown';
  const logger: Logger = { logError: (message, cause) => console.error(message, cause) };
  const alertPlayer = createAlertPlayer();
  const appLifecycle = createAppLifecycle();
  return {
    alertPlayer,
    appLifecycle,
    appVersion,
    compass: createCompass({ logger }),
    // Hermes has no global `crypto`, which the default generator of nanoid requires.
    createId: customRandom(urlAlphabet, ID_LENGTH, getRandomBytes),
    documentSource: createDocumentSource(),
    fileStore: createFileStore(),
    keyValueStore: createKeyValueStore(),
    locationSource: createLocationSource({ appLifecycle, logger }),
    logger,
    MapView: NativeMapView,
    networkMonitor: createNetworkMonitor({ appLifecycle, logger }),
    notifier: createNotifier({ alertPlayer, logger }),
    systemActions: createSystemActions({ appLifecycle, logger }),
    tileSource: createOpenTopoMapSource(appVersion),
  };
}
