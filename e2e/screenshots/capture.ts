import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { expect, type FrameLocator, type Page } from '@playwright/test';

import { TERRAIN_SERVER_OPTIONS } from '@dev/tileServer/terrainTiles';
import type { TileServer } from '@dev/tileServer/tileServer';

import { test as appTest } from '../support/fixtures';
import { PROJECT_DIRECTORY } from '../support/sharedConfig';

export const LONG_ROUTE_NAME =
  'The Great Western Watershed Traverse by way of Whitewater Gorge and Windmill Tor';

/** Longer than the app's transitions. */
const ANIMATION_MS = 500;
/** Longer than the debounce with which the map shows new tiles. */
const TILE_IDLE_PERIOD_MS = 1500;

interface CaptureOptions {
  /** Set it while a download runs, when requests never stop. */
  skipTileWait?: boolean;
}

/**
 * Writes screenshots/<viewport>/<name>-light.png and -dark.png. In a test tagged `@main` it also
 * writes -imperial.png and -long-name.png.
 */
type CaptureScreen = (name: string, options?: CaptureOptions) => Promise<void>;

/** Returns a function that resolves once no tile has been in flight for `TILE_IDLE_PERIOD_MS`. */
function createTileWaiter(page: Page, { origin }: TileServer) {
  const responses: Promise<unknown>[] = [];
  page.on('request', (request) => {
    // A request that is still open when the page closes rejects.
    if (request.url().startsWith(origin)) responses.push(request.response().catch(() => null));
  });
  return async () => {
    do {
      await Promise.all(responses.splice(0));
      await sleep(TILE_IDLE_PERIOD_MS);
    } while (responses.length > 0);
  };
}

async function waitForAnimations(app: FrameLocator) {
  await sleep(ANIMATION_MS);
  await expect(app.locator('[data-testid=map]:not([data-idle=true]):visible')).toHaveCount(0);
}

/** A phone has no hover state. A pointer that is held down stays where it is. */
async function clearHover(page: Page, app: FrameLocator) {
  if ((await app.locator(':active').count()) === 0) await page.mouse.move(0, 0);
}

/** Renames the newest route, if there is one, and resolves to its previous name. */
function renameNewestRoute(page: Page, name: string) {
  return page.evaluate(async (nextName) => {
    const { routes, updateRoute } = window.simulator.appStores.routeStore.getState();
    const route = routes.at(0);
    if (route) await updateRoute(route.id, { name: nextName });
    return route?.name;
  }, name);
}

export const test = appTest.extend<{ captureScreen: CaptureScreen }>({
  tileServerOptions: TERRAIN_SERVER_OPTIONS,

  async captureScreen({ page, app, simulator, tileServer }, provide, { project, tags }) {
    const waitForTiles = createTileWaiter(page, tileServer);

    async function writeScreenshot(fileName: string) {
      await waitForAnimations(app);
      await page.screenshot({
        path: path.join(PROJECT_DIRECTORY, 'screenshots', project.name, `${fileName}.png`),
        style: '#panel { display: none }',
      });
    }

    async function writeMainVariants(name: string) {
      await simulator.updateSettings({ units: 'imperial' });
      await writeScreenshot(`${name}-imperial`);
      await simulator.updateSettings({ units: 'metric' });

      const previousName = await renameNewestRoute(page, LONG_ROUTE_NAME);
      if (previousName === undefined) return;
      await writeScreenshot(`${name}-long-name`);
      await renameNewestRoute(page, previousName);
    }

    await provide(async (name, { skipTileWait = false } = {}) => {
      await clearHover(page, app);
      const hasMap = (await app.locator('[data-testid=map]:visible').count()) > 0;
      if (hasMap && !skipTileWait) await waitForTiles();
      await writeScreenshot(`${name}-light`);
      await page.emulateMedia({ colorScheme: 'dark' });
      await writeScreenshot(`${name}-dark`);
      await page.emulateMedia({ colorScheme: 'light' });
      // react-native-web can miss the change if the app renders before the event arrives.
      await sleep(ANIMATION_MS);
      if (tags.includes('@main')) await writeMainVariants(name);
    });
  },
});
