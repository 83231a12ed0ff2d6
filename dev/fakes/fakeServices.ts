import type { Services } from '@services/services';

import { createFakeAlertPlayer, type FakeAlertPlayer } from './fakeAlertPlayer';
import { createFakeCompass, type FakeCompass } from './fakeCompass';
import { createFakeDisk, type FakeDisk } from './fakeDisk';
import { createFakeDocumentSource, type FakeDocumentSource } from './fakeDocumentSource';
import { createFakeFileStore, type FakeFileStore } from './fakeFileStore';
import { createFakeKeyValueStore } from './fakeKeyValueStore';
import { createFakeLocationSource, type FakeLocationSource } from './fakeLocationSource';
import { createFakeMapView, type FakeMapView } from './fakeMapView';
import { createFakeNotifier, type FakeNotifier } from './fakeNotifier';
import {
  createFakeAppLifecycle,
  createFakeLogger,
  createFakeNetworkMonitor,
  createFakeSystemActions,
  type FakeAppLifecycle,
  type FakeLogger,
  type FakeNetworkMonitor,
  type FakeSystemActions,
} from './fakeSystem';
import { createFakeTileSource, type FakeTileSource } from './fakeTileSource';

/** In-memory services, each with the controls and records that a test needs. */
export interface FakeServices extends Services {
  alertPlayer: FakeAlertPlayer;
  appLifecycle: FakeAppLifecycle;
  compass: FakeCompass;
  disk: FakeDisk;
  documentSource: FakeDocumentSource;
  fileStore: FakeFileStore;
  locationSource: FakeLocationSource;
  logger: FakeLogger;
  MapView: FakeMapView;
  networkMonitor: FakeNetworkMonitor;
  notifier: FakeNotifier;
  systemActions: FakeSystemActions;
  tileSource: FakeTileSource;
}

function createServicesOnDisk(disk: FakeDisk, createId: () => string): FakeServices {
  const appLifecycle = createFakeAppLifecycle();
  const networkMonitor = createFakeNetworkMonitor();
  return {
    alertPlayer: createFakeAlertPlayer(),
    appLifecycle,
    appVersion: '1.2.3',
    compass: createFakeCompass(),
    createId,
    disk,
    documentSource: createFakeDocumentSource(),
    fileStore: createFakeFileStore(disk),
    keyValueStore: createFakeKeyValueStore(disk),
    locationSource: createFakeLocationSource(appLifecycle),
    logger: createFakeLogger(),
    MapView: createFakeMapView(),
    networkMonitor,
    notifier: createFakeNotifier(),
    systemActions: createFakeSystemActions(),
    tileSource: createFakeTileSource(networkMonitor),
  };
}

/** Simulates a fresh install: online, in the foreground, and with every permission granted. */
export function createFakeServices(): FakeServices {
  let idCount = 0;
  return createServicesOnDisk(createFakeDisk(), () => `id-${++idCount}`);
}

/** Simulates the next launch, on a copy of the disk that `previous` can no longer write to. */
export function relaunchFakeServices(previous: FakeServices): FakeServices {
  return createServicesOnDisk(createFakeDisk(previous.disk), previous.createId);
}
