import type { Route } from '@core/route/types';
import { isCompletePng } from '@core/tiles/tileImage';
import type { FakeDisk } from '@dev/fakes/fakeDisk';
import { relaunchFakeServices } from '@dev/fakes/fakeServices';
import { createDiagonalGpx } from '@dev/testing/builders/gpx';
import {
  delayTileResponses,
  downloadRoute,
  launchOfflineMaps,
  type OfflineMapDriver,
} from '@dev/testing/drivers/offlineMapDriver';

/** Few enough tiles to try a fault at every write. */
const SMALL_SELECTION = { minZoom: 13, maxZoom: 14 };

interface Scenario {
  name: string;
  hasArea: boolean;
  runCommand: (driver: OfflineMapDriver, route: Route) => Promise<unknown>;
}

const SCENARIOS: Scenario[] = [
  {
    name: 'download',
    hasArea: false,
    runCommand: (driver, route) => driver.startDownload(route, SMALL_SELECTION),
  },
  {
    name: 'change of area',
    hasArea: true,
    runCommand: (driver, route) => driver.startDownload(route, { minZoom: 11, maxZoom: 13 }),
  },
  {
    name: 're-download',
    hasArea: true,
    runCommand: (driver, route) => driver.getState().startRefresh(driver.getArea(route).id),
  },
  {
    name: 'deletion',
    hasArea: true,
    runCommand: (driver, route) => driver.getState().deleteArea(driver.getArea(route).id),
  },
];

async function relaunchApp(driver: OfflineMapDriver) {
  const nextDriver = await launchOfflineMaps(relaunchFakeServices(driver.fakes));
  await jest.runAllTimersAsync();
  return nextDriver;
}

async function runScenario(
  { hasArea, runCommand }: Scenario,
  injectFault?: (disk: FakeDisk) => void,
) {
  const driver = await launchOfflineMaps();
  const { disk } = driver.fakes;
  const route = await (hasArea
    ? downloadRoute(driver, undefined, SMALL_SELECTION)
    : driver.addRoute());
  const previousWriteCount = disk.writeCount;
  injectFault?.(disk);
  await runCommand(driver, route);
  await jest.runAllTimersAsync();
  return { driver, route, writeCount: disk.writeCount - previousWriteCount };
}

function expectNoFalseReady(driver: OfflineMapDriver, route: Route) {
  const requiredKeys = driver.getAvailability(route) === 'ready' ? driver.listAreaKeys(route) : [];
  expect(driver.listStoredKeys()).toEqual(expect.arrayContaining(requiredKeys));
}

function expectNoPartialFile({ fakes, getState }: OfflineMapDriver) {
  const tileFiles = [...fakes.disk.files].filter(([path]) => path.startsWith('tiles/'));
  expect(tileFiles.filter(([, { bytes }]) => !isCompletePng(bytes))).toEqual([]);
  expect(fakes.fileStore.listFilePaths('tmp')).toEqual([]);
  expect(fakes.fileStore.listFilePaths('areas')).toHaveLength(getState().areas.length);
  expect(getState().unreadableAreaIds).toEqual([]);
}

async function expectRecovery(driver: OfflineMapDriver, route: Route) {
  const nextDriver = await launchOfflineMaps(relaunchFakeServices(driver.fakes));
  const wasReadyBeforeScan = nextDriver.getAvailability(route) === 'ready';
  await jest.runAllTimersAsync();

  if (wasReadyBeforeScan) expect(nextDriver.getAvailability(route)).toBe('ready');
  expectNoFalseReady(nextDriver, route);
  expectNoPartialFile(nextDriver);

  for (const { id } of nextDriver.getState().areas) await nextDriver.getState().resumeDownload(id);
  await jest.runAllTimersAsync();
  expect(nextDriver.getState().areas.filter(({ status }) => status !== 'complete')).toEqual([]);
  expectNoFalseReady(nextDriver, route);
}

beforeEach(() => jest.useFakeTimers());

describe.each(SCENARIOS)('$name', (scenario) => {
  test.each(['killAtWrite', 'failAtWrite'] as const)(
    'recovers from %s at every write',
    async (fault) => {
      const { writeCount } = await runScenario(scenario);
      expect(writeCount).toBeGreaterThan(5);

      for (let writeNumber = 1; writeNumber <= writeCount; writeNumber += 1) {
        const { driver, route } = await runScenario(scenario, (disk) => disk[fault](writeNumber));

        expectNoFalseReady(driver, route);
        await expectRecovery(driver, route);
      }
    },
  );
});

describe('a running download', () => {
  async function startSlowDownload() {
    const driver = await launchOfflineMaps();
    delayTileResponses(driver.fakes, 100);
    const route = await driver.addRoute();
    await driver.startDownload(route);
    await jest.advanceTimersByTimeAsync(1250);
    return { driver, route };
  }

  test('is paused with its true tile count at the next launch', async () => {
    const { driver, route } = await startSlowDownload();

    const nextDriver = await relaunchApp(driver);

    expect(nextDriver.getArea(route)).toMatchObject({
      status: 'paused',
      stopReason: 'interrupted',
      tileDone: nextDriver.listStoredKeys().length,
    });
  });

  test('pauses with no partial file when the disk fills up', async () => {
    const { driver, route } = await startSlowDownload();

    driver.fakes.disk.freeSpaceBytes = 20_000;
    await jest.runAllTimersAsync();

    expect(driver.getArea(route)).toMatchObject({ status: 'paused', stopReason: 'storageFailed' });
    expectNoPartialFile(driver);
  });
});

test('a complete area that has lost a tile is partial after the next launch', async () => {
  const driver = await launchOfflineMaps();
  const route = await downloadRoute(driver);
  driver.fakes.disk.files.delete(`tiles/${driver.listStoredKeys()[0]}.png`);

  const nextDriver = await relaunchApp(driver);

  expect(nextDriver.getArea(route)).toMatchObject({ status: 'paused', stopReason: 'tilesLost' });
});

describe.each([
  {
    part: 'record',
    corruptArea: (disk: FakeDisk, id: string) => disk.items.set(`areas/${id}`, '{'),
  },
  {
    part: 'coverage file',
    corruptArea: (disk: FakeDisk, id: string) => disk.files.delete(`areas/${id}.json`),
  },
])('an area with an unreadable $part', ({ corruptArea }) => {
  async function launchWithCorruptArea() {
    const previousDriver = await launchOfflineMaps();
    const { id } = previousDriver.getArea(await downloadRoute(previousDriver));
    const otherRoute = await downloadRoute(previousDriver, createDiagonalGpx({ eastM: 9000 }));
    corruptArea(previousDriver.fakes.disk, id);
    return { driver: await relaunchApp(previousDriver), corruptId: id, otherRoute };
  }

  test('is reported and affects no other', async () => {
    const { driver, corruptId, otherRoute } = await launchWithCorruptArea();

    expect(driver.getState().unreadableAreaIds).toEqual([corruptId]);
    expect(driver.getAvailability(otherRoute)).toBe('ready');
  });

  test('keeps its tiles when the view cache is cleared', async () => {
    const { driver } = await launchWithCorruptArea();
    const expectedKeys = driver.listStoredKeys();

    await driver.getState().clearViewCache();

    expect(driver.listStoredKeys()).toEqual(expectedKeys);
  });

  test('releases its tiles once it is deleted', async () => {
    const { driver, corruptId, otherRoute } = await launchWithCorruptArea();

    await driver.getState().deleteArea(corruptId);
    await driver.getState().clearViewCache();

    expect(driver.listStoredKeys()).toEqual(driver.listAreaKeys(otherRoute));
  });
});
