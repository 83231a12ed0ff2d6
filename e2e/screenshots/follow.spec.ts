import { expect } from '@playwright/test';

import { LOOP_SAMPLE, NO_ELEVATION_SAMPLE } from '@dev/samples/sampleRoutes';

import { test } from './capture';
import { expectText, getButton, pressButton } from '../support/appControls';
import type { SimulatorDriver } from '../support/simulatorDriver';

const WALKED_DISTANCE_M = 3400;
const GPS_TIMEOUT_MS = 31_000;

/** Imports `sample`, downloads its map and opens Follow. */
async function startFollow(simulator: SimulatorDriver, sample = LOOP_SAMPLE) {
  await simulator.importSample(sample);
  await simulator.downloadMap();
  await simulator.startFollowing();
}

test.beforeEach(({ simulator }) => simulator.updateSettings({ backgroundAlerts: true }));

test('Follow', { tag: '@main' }, async ({ app, simulator, captureScreen }) => {
  await simulator.updateSettings({ backgroundAlerts: false });
  await startFollow(simulator);
  await expectText(app, 'No alerts with screen off');
  await captureScreen('follow-background-offer');

  await pressButton(app, 'Turn on');
  await simulator.placeWalker(WALKED_DISTANCE_M);
  await expectText(app, /^On route$/);
  await captureScreen('follow-on-route');

  await pressButton(app, 'Show what lies ahead');
  await expectText(app, 'Time left');
  await captureScreen('follow-expanded');

  await pressButton(app, 'Hide what lies ahead');
  await simulator.leaveRoute(85);
  await expectText(app, /^Off route ·/);
  await captureScreen('follow-off-route');
});

test('Follow camera and mutes', async ({ page, app, simulator, captureScreen }) => {
  await startFollow(simulator);
  await simulator.placeWalker(WALKED_DISTANCE_M);
  await page.mouse.move(150, 480);
  await page.mouse.down();
  await page.mouse.move(230, 380, { steps: 4 });
  await page.mouse.up();
  await expect(getButton(app, 'Back to me')).toBeVisible();
  await captureScreen('follow-panned-away');

  await pressButton(app, /^Compass/);
  await expect(getButton(app, 'Compass: switch to north up')).toBeVisible();
  await captureScreen('follow-heading-up');

  await simulator.leaveRoute(85);
  await pressButton(app, 'Mute for 5 min');
  await expectText(app, /^Muted ·/);
  await captureScreen('follow-muted');

  await pressButton(app, 'My position');
  await expectText(app, 'Accuracy');
  await captureScreen('follow-position-sheet');
});

test('Follow sensors', async ({ app, simulator, captureScreen }) => {
  await simulator.setWalk({ hasGpsSignal: false, hasCompass: false });
  await startFollow(simulator);
  await expectText(app, 'Finding your position…');
  await captureScreen('follow-acquiring');

  await simulator.setWalk({ hasGpsSignal: true });
  await simulator.placeWalker(WALKED_DISTANCE_M);
  await expect(getButton(app, /^Compass/)).toBeHidden();
  await captureScreen('follow-no-compass');

  await simulator.setWalk({ accuracyM: 60 });
  await expectText(app, 'Weak GPS');
  await captureScreen('follow-weak-gps');

  await simulator.setWalk({ hasGpsSignal: false });
  await simulator.advanceClock(GPS_TIMEOUT_MS);
  await expectText(app, 'Searching for GPS…');
  await captureScreen('follow-gps-lost');
});

test('Follow direction and arrival', async ({ app, simulator, captureScreen }) => {
  await simulator.setClock('2027-06-12T19:30:00+02:00');
  await startFollow(simulator);
  await simulator.walkBetween(WALKED_DISTANCE_M, WALKED_DISTANCE_M - 240);
  await expectText(app, 'Walking the other way?');
  await captureScreen('follow-wrong-direction');

  await pressButton(app, 'Keep direction');
  await pressButton(app, 'Show what lies ahead');
  await expectText(app, 'after sunset');
  await captureScreen('follow-after-sunset');

  await pressButton(app, 'Hide what lies ahead');
  await simulator.placeWalker(Infinity);
  await expectText(app, 'You have arrived');
  await captureScreen('follow-arrived');
});

test('Follow without elevation or notifications', async ({ app, simulator, captureScreen }) => {
  await simulator.setPhone({ notificationAccess: 'denied' });
  await startFollow(simulator, NO_ELEVATION_SAMPLE);
  await simulator.placeWalker(WALKED_DISTANCE_M);
  await expectText(app, /^On route$/);
  await captureScreen('follow-no-elevation');

  await pressButton(app, 'No alerts with screen off');
  await expectText(app, 'Notifications are not allowed');
  await captureScreen('follow-notifications-denied');
});

test('Follow without a map', async ({ page, app, simulator, captureScreen }) => {
  await simulator.setPhone({ isAirplaneMode: true });
  await simulator.importSample();
  await simulator.startFollowing();
  await simulator.placeWalker(WALKED_DISTANCE_M);
  await expectText(app, 'Map not downloaded');
  await captureScreen('follow-no-map');

  await page.mouse.move(195, 420);
  await page.mouse.wheel(0, 1200);
  await expect(app.getByLabel('Map scale: 200 m')).toBeVisible();
  await captureScreen('follow-zoomed-out');
});

for (const [locationAccess, name, title] of [
  ['undetermined', 'follow-location-explanation', 'See where you are'],
  ['denied', 'follow-location-denied', 'Location is not allowed'],
  ['approximate', 'follow-location-approximate', 'Precise location is off'],
  ['servicesDisabled', 'follow-location-services-off', 'Location is turned off'],
] as const) {
  test(`Follow with ${locationAccess} location`, async ({ app, simulator, captureScreen }) => {
    await simulator.setPhone({ locationAccess, isAirplaneMode: true });
    await simulator.importSample();
    await simulator.startFollowing();
    await expectText(app, title);
    await captureScreen(name);
  });
}
