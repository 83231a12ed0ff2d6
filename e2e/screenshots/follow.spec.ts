import { expect, type FrameLocator } from '@playwright/test';

import { SAMPLE_ROUTES } from '@dev/samples/sampleRoutes';

import { test } from './capture';
import type { SimulatorDriver } from '../support/simulatorDriver';

const [LOOP_SAMPLE, , NO_ELEVATION_SAMPLE] = SAMPLE_ROUTES;
const WALKED_DISTANCE_M = 3400;
const GPS_TIMEOUT_MS = 31_000;

function pressButton(app: FrameLocator, name: string | RegExp) {
  return app.getByRole('button', { name, exact: true }).click();
}

/** Imports `sample`, downloads its map and opens Follow. */
async function startFollow(simulator: SimulatorDriver, sample = LOOP_SAMPLE) {
  await simulator.importSample(sample);
  await simulator.downloadMap();
  await simulator.startFollowing();
}

// Most of these tests download a map first.
test.describe.configure({ timeout: 600_000 });

test.beforeEach(({ simulator }) => simulator.updateSettings({ backgroundAlerts: true }));

test('Follow', { tag: '@main' }, async ({ app, simulator, captureScreen }) => {
  await simulator.updateSettings({ backgroundAlerts: false });
  await startFollow(simulator);
  await captureScreen('follow-background-offer');

  await pressButton(app, 'Turn on');
  await simulator.placeWalker(WALKED_DISTANCE_M);
  await captureScreen('follow-on-route');

  await pressButton(app, 'Show what lies ahead');
  await captureScreen('follow-expanded');

  await pressButton(app, 'Hide what lies ahead');
  await simulator.leaveRoute(85);
  await captureScreen('follow-off-route');
});

test('Follow camera and mutes', async ({ page, app, simulator, captureScreen }) => {
  await startFollow(simulator);
  await simulator.placeWalker(WALKED_DISTANCE_M);
  await page.mouse.move(150, 480);
  await page.mouse.down();
  await page.mouse.move(230, 380, { steps: 4 });
  await page.mouse.up();
  await expect(app.getByRole('button', { name: 'Back to me' })).toBeVisible();
  await captureScreen('follow-panned-away');

  await pressButton(app, /^Compass/);
  await captureScreen('follow-heading-up');

  await simulator.leaveRoute(85);
  await pressButton(app, 'Mute for 5 min');
  await captureScreen('follow-muted');

  await pressButton(app, 'My position');
  await captureScreen('follow-position-sheet');
});

test('Follow sensors', async ({ app, simulator, captureScreen }) => {
  await simulator.setWalk({ hasGpsSignal: false, hasCompass: false });
  await startFollow(simulator);
  await captureScreen('follow-acquiring');

  await simulator.setWalk({ hasGpsSignal: true });
  await simulator.placeWalker(WALKED_DISTANCE_M);
  await captureScreen('follow-no-compass');

  await simulator.setWalk({ accuracyM: 60 });
  await captureScreen('follow-weak-gps');

  await simulator.setWalk({ hasGpsSignal: false });
  await simulator.advanceClock(GPS_TIMEOUT_MS);
  await captureScreen('follow-gps-lost');
});

test('Follow direction and arrival', async ({ app, simulator, captureScreen }) => {
  await simulator.setClock('2027-06-12T19:30:00+02:00');
  await startFollow(simulator);
  await simulator.walkBetween(WALKED_DISTANCE_M, WALKED_DISTANCE_M - 240);
  await captureScreen('follow-wrong-direction');

  await pressButton(app, 'Keep direction');
  await pressButton(app, 'Show what lies ahead');
  await captureScreen('follow-after-sunset');

  await pressButton(app, 'Hide what lies ahead');
  await simulator.placeWalker(Infinity);
  await captureScreen('follow-arrived');
});

test('Follow without elevation or notifications', async ({ app, simulator, captureScreen }) => {
  await simulator.setPhone({ notificationAccess: 'denied' });
  await startFollow(simulator, NO_ELEVATION_SAMPLE);
  await simulator.placeWalker(WALKED_DISTANCE_M);
  await captureScreen('follow-no-elevation');

  await pressButton(app, 'No alerts with screen off');
  await captureScreen('follow-notifications-denied');
});

test('Follow without a map', async ({ page, app, simulator, captureScreen }) => {
  await simulator.setPhone({ isAirplaneMode: true });
  await simulator.importSample();
  await simulator.startFollowing();
  await simulator.placeWalker(WALKED_DISTANCE_M);
  await captureScreen('follow-no-map');

  await page.mouse.move(195, 420);
  await page.mouse.wheel(0, 1200);
  await expect(app.getByLabel('Map scale: 200 m')).toBeVisible();
  await captureScreen('follow-zoomed-out');
});

for (const [locationAccess, name] of [
  ['undetermined', 'follow-location-explanation'],
  ['denied', 'follow-location-denied'],
  ['approximate', 'follow-location-approximate'],
  ['servicesDisabled', 'follow-location-services-off'],
] as const) {
  test(`Follow with ${locationAccess} location`, async ({ simulator, captureScreen }) => {
    await simulator.setPhone({ locationAccess, isAirplaneMode: true });
    await simulator.importSample();
    await simulator.startFollowing();
    await captureScreen(name);
  });
}
