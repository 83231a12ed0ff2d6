import type { Page } from '@playwright/test';

import { interpolate } from '@core/math';
import type { Settings } from '@core/settings/settings';
import type { PhoneEvent, PhoneState } from '@dev/browser/phoneStore';
import { getSampleImportPath } from '@dev/samples/sampleDocuments';
import { LOOP_SAMPLE } from '@dev/samples/sampleRoutes';
import { FIX_INTERVAL_MS, type WalkOptions } from '@dev/walk/walkStore';

import { getButton, pressButton } from './appControls';
import type { PickedFile } from './pickedFile';

const DOWNLOAD_TIMEOUT_MS = 240_000;

const WALK_STEP_M = 30;
/** Enough for the app to distinguish the passes of an overlapping route, and for an arrival. */
const APPROACH_DISTANCE_M = 240;
/** The app needs three consecutive fixes to change its state. */
const STATE_CHANGE_FIX_COUNT = 3;

export type SimulatorDriver = ReturnType<typeof createSimulatorDriver>;

function createPhoneDriver(page: Page) {
  return {
    setPhone: (patch: Partial<PhoneState>) =>
      page.evaluate((value) => window.simulator.phoneStore.setState(value), patch),
    /** `isoTime` needs a UTC offset. The clock keeps running from there. */
    setClock: (isoTime: string) => page.clock.setSystemTime(isoTime),
    /** Jumps ahead, and runs each timer that became due once. */
    advanceClock: (durationMs: number) => page.clock.fastForward(durationMs),
    async countEvents(kind: PhoneEvent['kind']) {
      const events = await page.evaluate(() => window.simulator.phoneStore.getState().events);
      return events.filter((event) => event.kind === kind).length;
    },
  };
}

function createAppDriver(page: Page) {
  const app = page.frameLocator('iframe');
  const startButton = getButton(app, 'Start following');

  async function waitForLaunch() {
    await page.getByLabel('Simulator').locator('h1').waitFor({ state: 'attached' });
  }

  function openPath(path: string) {
    return page.evaluate((href) => window.simulator.router.navigate(href), path);
  }

  async function pickFile(file: string | PickedFile) {
    const fileChooser = page.waitForEvent('filechooser');
    await pressButton(app, 'Import a route');
    await (await fileChooser).setFiles(file);
  }

  async function saveRoute() {
    // The delay keeps two saves in a row from counting as a double tap.
    await getButton(app, 'Save route').click({ delay: 400 });
    await startButton.waitFor();
    return page.evaluate(() => window.simulator.appStores.routeStore.getState().routes[0].id);
  }

  async function startDownload() {
    await pressButton(app, 'Download map for offline');
    await pressButton(app, 'Start');
  }

  return {
    waitForLaunch,
    openPath,
    /** From Routes, picks a path or an in-memory file and stops at the import screen. */
    pickFile,
    /** Restarts the app. Stored data and the phone's settings are kept. */
    async relaunchApp() {
      await page.reload();
      await waitForLaunch();
    },
    returnToRoutes: () => page.evaluate(() => window.simulator.router.dismissTo('/')),
    updateSettings: (patch: Partial<Settings>) =>
      page.evaluate(
        (value) => window.simulator.appStores.settingsStore.getState().updateSettings(value),
        patch,
      ),
    /** Stops at the import screen. */
    openSample: (sample = LOOP_SAMPLE) => openPath(getSampleImportPath(sample.fileName)),
    /** Ends on Route Detail, and resolves to the route's id. */
    async importSample(sample = LOOP_SAMPLE) {
      await openPath(getSampleImportPath(sample.fileName));
      return saveRoute();
    },
    /** Starts on Routes, ends on Route Detail, and resolves to the route's id. */
    async importFile(file: string | PickedFile) {
      await pickFile(file);
      return saveRoute();
    },
    /** From Route Detail, starts the default download and stays on its sheet. */
    startDownload,
    /** Starts and ends on Route Detail. */
    async downloadMap() {
      await startDownload();
      await getButton(app, 'Done').click({ timeout: DOWNLOAD_TIMEOUT_MS });
    },
    /** From Route Detail, opens Follow. Declines the download if it is offered. */
    async startFollowing() {
      const declineButton = getButton(app, 'Follow anyway');
      const stopButton = getButton(app, 'Stop');
      await startButton.click();
      await declineButton.or(stopButton).waitFor();
      if (await declineButton.isVisible()) await declineButton.click();
      await stopButton.waitFor();
    },
  };
}

/** Each movement needs Follow to be open, and leaves the walker standing still. */
function createWalkDriver(page: Page) {
  function setWalk(patch: Partial<WalkOptions>) {
    return page.evaluate((value) => window.simulator.walkStore.setState(value), patch);
  }

  async function emitFix(patch: Partial<WalkOptions>) {
    await setWalk({ ...patch, isWalking: false });
    await page.clock.fastForward(FIX_INTERVAL_MS);
  }

  /** Waits for Follow to start, and resolves to the length of its route. */
  async function waitForRouteDistanceM() {
    const distanceHandle = await page.waitForFunction(
      () => window.simulator.walkStore.getState().route?.points.cumDistM.at(-1) ?? 0,
    );
    return distanceHandle.jsonValue();
  }

  async function walkBetween(startM: number, endM: number) {
    await waitForRouteDistanceM();
    const stepCount = Math.max(1, Math.ceil(Math.abs(endM - startM) / WALK_STEP_M));
    for (let step = 0; step <= stepCount; step += 1) {
      const distanceAlongM = interpolate(startM, endM, step / stepCount);
      await emitFix({ distanceAlongM, offsetM: 0, targetOffsetM: 0, isBackward: endM < startM });
    }
  }

  async function leaveRoute(offsetM: number) {
    await waitForRouteDistanceM();
    await page.evaluate(
      (value) => window.simulator.walkStore.getState().leaveRoute(value),
      offsetM,
    );
    for (let count = 0; count < STATE_CHANGE_FIX_COUNT; count += 1) await emitFix({ offsetM });
  }

  return {
    setWalk,
    walkBetween,
    leaveRoute,
    rejoinRoute: () => emitFix({ offsetM: 0, targetOffsetM: 0 }),
    /** Walks `APPROACH_DISTANCE_M` up to `distanceAlongM`. Infinity is the end of the route. */
    async placeWalker(distanceAlongM: number) {
      const endM = Math.min(distanceAlongM, await waitForRouteDistanceM());
      await walkBetween(Math.max(0, endM - APPROACH_DISTANCE_M), endM);
    },
  };
}

/** Drives dev/browser through `window.simulator`, without the panel. */
export function createSimulatorDriver(page: Page) {
  return { ...createPhoneDriver(page), ...createAppDriver(page), ...createWalkDriver(page) };
}
