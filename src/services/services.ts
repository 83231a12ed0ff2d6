import type { AlertPlayer } from './alertPlayer';
import type { Compass } from './compass';
import type { DocumentSource } from './documentSource';
import type { FileStore } from './fileStore';
import type { KeyValueStore } from './keyValueStore';
import type { LocationSource } from './locationSource';
import type { MapView } from './mapView';
import type { Notifier } from './notifier';
import type { AppLifecycle, Logger, NetworkMonitor, SystemActions } from './system';
import type { TileSource } from './tileSource';

/** Everything that the app needs from its platform. An entry point supplies it. */
export interface Services {
  alertPlayer: AlertPlayer;
  appLifecycle: AppLifecycle;
  appVersion: string;
  compass: Compass;
  /** Returns a unique id that is safe in a URL and in a file name. */
  createId: () => string;
  documentSource: DocumentSource;
  fileStore: FileStore;
  keyValueStore: KeyValueStore;
  locationSource: LocationSource;
  logger: Logger;
  MapView: MapView;
  networkMonitor: NetworkMonitor;
  notifier: Notifier;
  systemActions: SystemActions;
  tileSource: TileSource;
}
