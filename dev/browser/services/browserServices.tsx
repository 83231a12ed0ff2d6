import { nanoid } from 'nanoid';
import { useStore } from 'zustand';

import type { MapView } from '@services/mapView';
import type { Services } from '@services/services';

import { createBrowserAlertPlayer } from './browserAlertPlayer';
import { createBrowserDocumentSource } from './browserDocumentSource';
import { createBrowserLocationSource } from './browserLocationSource';
import { createBrowserNotifier } from './browserNotifier';
import { createBrowserFileStore, createBrowserKeyValueStore } from './browserStorage';
import {
  createBrowserAppLifecycle,
  createBrowserNetworkMonitor,
  createBrowserSystemActions,
} from './browserSystem';
import { createBrowserTileSource } from './browserTileSource';
import { version } from '../../../package.json';
import { addSampleDocuments } from '../../samples/sampleDocuments';
import { createWalkCompass } from '../../walk/walkSensors';
import { createBrowserMapView } from '../map/BrowserMapView';
import type { PhoneStore } from '../phoneStore';
import type { Simulator } from '../simulator';

function addRenderFault(BaseMapView: MapView, phoneStore: PhoneStore): MapView {
  return function MapViewWithFault(props) {
    const shouldThrow = useStore(phoneStore, (phone) => phone.shouldMapThrow);
    if (shouldThrow) throw new Error('Simulated render error: shouldMapThrow is true');
    return <BaseMapView {...props} />;
  };
}

export function createBrowserServices(simulator: Simulator): Services {
  const { phoneStore, walkStore } = simulator;
  const alertPlayer = createBrowserAlertPlayer(phoneStore);
  const appLifecycle = createBrowserAppLifecycle(phoneStore);
  const fileStore = createBrowserFileStore(phoneStore);
  return {
    alertPlayer,
    appLifecycle,
    appVersion: version,
    compass: createWalkCompass(walkStore),
    createId: () => nanoid(),
    documentSource: addSampleDocuments(createBrowserDocumentSource()),
    fileStore,
    keyValueStore: createBrowserKeyValueStore(phoneStore),
    locationSource: createBrowserLocationSource(simulator, appLifecycle),
    logger: { logError: (message, cause) => console.warn(message, cause) },
    MapView: addRenderFault(createBrowserMapView(fileStore), phoneStore),
    networkMonitor: createBrowserNetworkMonitor(phoneStore),
    notifier: createBrowserNotifier(simulator, alertPlayer),
    systemActions: createBrowserSystemActions(phoneStore),
    tileSource: createBrowserTileSource(simulator),
  };
}
