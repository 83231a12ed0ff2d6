import type { Fix } from '@core/follow/fix';
import { createRouteModel } from '@core/route/routeModel';
import type { Settings } from '@core/settings/settings';
import type { Stores } from '@state/createStores';

import { seedRoute } from './importDriver';
import { launchStores } from './launchStores';
import { createFakeServices, type FakeServices } from '../../fakes/fakeServices';
import { createFix, createSideOffset, STRAIGHT_PATH } from '../builders/fixes';
import { createGpx } from '../builders/gpx';
import { parsePath } from '../builders/points';
import { flushPromises } from '../timers';

/** The app's stores on the fakes, with no screen mounted. Each action waits for pending promises. */
interface StoreDriver extends Stores {
  fakes: FakeServices;
  routeId: string;
  startFollowing: () => Promise<void>;
  stopFollowing: () => Promise<void>;
  setForeground: (isForeground: boolean) => Promise<void>;
  updateSettings: (patch: Partial<Settings>) => Promise<void>;
  /**
   * Emits one fix a second, each at its distance beside `STRAIGHT_PATH`. The clock moves but no
   * timer runs, as on Android in the background.
   */
  emitFixes: (crossTracksM: number[], overrides?: Partial<Fix>) => Promise<void>;
  holdPosition: (crossTrackM: number, durationS: number, overrides?: Partial<Fix>) => Promise<void>;
}

/** Starts following the first stored route, as the Follow screen does. */
export async function followFirstRoute({ routeStore, followStore }: Stores): Promise<void> {
  const { routes, loadGeometry } = routeStore.getState();
  const geometry = await loadGeometry(routes[0].id);
  if (!geometry.ok) throw new Error(`loadGeometry failed with code ${geometry.code}`);
  followStore.getState().startFollowing(routes[0], createRouteModel(routes[0], geometry.value));
  await flushPromises();
}

/** Turns Jest's fake timers on. */
export async function createStoreDriver(settings: Partial<Settings> = {}): Promise<StoreDriver> {
  jest.useFakeTimers();
  const fakes = createFakeServices();
  const route = await seedRoute(fakes, createGpx(parsePath(STRAIGHT_PATH)));
  const stores = await launchStores(fakes);

  const driver: StoreDriver = {
    ...stores,
    fakes,
    routeId: route.id,
    startFollowing: () => followFirstRoute(stores),
    stopFollowing() {
      stores.followStore.getState().stopFollowing();
      return flushPromises();
    },
    setForeground(isForeground) {
      fakes.appLifecycle.setForeground(isForeground);
      return flushPromises();
    },
    async updateSettings(patch) {
      await stores.settingsStore.getState().updateSettings(patch);
      await flushPromises();
    },
    emitFixes(crossTracksM, overrides) {
      for (const offset of crossTracksM.map(createSideOffset)) {
        jest.setSystemTime(Date.now() + 1000);
        fakes.locationSource.emitFixes([createFix(offset, overrides)]);
      }
      return flushPromises();
    },
    holdPosition: (crossTrackM, durationS, overrides) =>
      driver.emitFixes(Array<number>(durationS).fill(crossTrackM), overrides),
  };
  await driver.updateSettings(settings);
  return driver;
}

/** Returns a driver that is already following. */
export async function startStoreDriver(settings?: Partial<Settings>): Promise<StoreDriver> {
  const driver = await createStoreDriver(settings);
  await driver.startFollowing();
  return driver;
}

/** Returns the name of everything that Follow can leave running, and that runs on `fakes`. */
export function listRunningResources(fakes: FakeServices): string[] {
  const isRunningByName = {
    audio: fakes.alertPlayer.isAudioSessionActive,
    backgroundTask: fakes.locationSource.getBackgroundOptions() !== null,
    compassWatcher: fakes.compass.getWatcherCount() > 0,
    fixWatcher: fakes.locationSource.getWatchIntervalsMs().length > 0,
    keepAwake: fakes.systemActions.isKeepAwakeEnabled,
    notification: fakes.notifier.visibleNotifications.size > 0,
    watchdog: fakes.notifier.getPendingWatchdog() !== null,
  };
  return Object.entries(isRunningByName).flatMap(([name, isRunning]) => (isRunning ? name : []));
}
