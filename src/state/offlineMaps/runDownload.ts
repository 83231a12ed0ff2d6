import { countFinishedTiles } from '@core/tiles/offlineArea';
import type { AreaProgress, OfflineArea, StopReason } from '@core/tiles/types';
import { computeProgress, readAreaInventory, type AreaInventory } from '@data/tiles/areaInventory';
import { downloadArea } from '@data/tiles/downloadArea';

import type { OfflineMapContext } from './offlineMapContext';

/** Minimum time between two saves, and so between two renders, of a download's progress. */
const PROGRESS_INTERVAL_MS = 500;

/** The download rate is too noisy to extrapolate before this much time has passed. */
const MIN_RATE_SAMPLE_MS = 2000;

/** With these the server has answered and the tiles are not there; any other reason is a pause. */
const FAILURE_REASONS: StopReason[] = ['tilesNotFound', 'blankTiles'];

interface DownloadRun {
  area: OfflineArea;
  signal: AbortSignal;
  failedTileKeys: Set<string>;
}

/** Downloads an area and resolves to the patch with its next status. Never rejects. */
export async function runDownload(
  context: OfflineMapContext,
  run: DownloadRun,
): Promise<Partial<OfflineArea>> {
  const { services, store, catalog, publishTileChange } = context;
  const areaId = run.area.id;

  await catalog.updateArea(areaId, { status: 'downloading' });
  const stopReason = await downloadAndVerify(context, run).catch((error: unknown): StopReason => {
    services.logger.logError(`Failed to access the tiles of area ${areaId}`, error);
    return 'storageFailed';
  });

  store.setState({ timeLeftMs: null });
  publishTileChange();
  return createOutcomePatch(stopReason);
}

async function downloadAndVerify(
  context: OfflineMapContext,
  { area, signal, failedTileKeys }: DownloadRun,
): Promise<StopReason | null> {
  const { services, catalog, tileRepository, requestQueue } = context;
  const coverage = catalog.findCoverage(area.id);
  if (!coverage) return 'storageFailed';

  const inventory = await readAreaInventory(tileRepository, coverage, area.refreshStartedAt);
  await catalog.updateArea(area.id, computeProgress(inventory));

  const stopReason = await downloadArea({
    fileStore: services.fileStore,
    logger: services.logger,
    tileRepository,
    requestQueue,
    inventory,
    failedTileKeys,
    signal,
    isTileProtected: catalog.createReadyTileLookup(),
    onTileStored: createProgressReporter(context, area, inventory),
  });

  // `tileDone` comes from a directory listing, because a tile in `inventory` can have been lost.
  const tileDone = (await tileRepository.listStoredTiles(coverage.ranges)).length;
  await catalog.updateArea(area.id, { ...computeProgress(inventory), tileDone });
  return stopReason ?? (tileDone === area.tileTotal ? null : 'tilesLost');
}

/** Returns a callback for each stored tile, which publishes progress at a limited rate. */
function createProgressReporter(
  { store, catalog, publishStorageUsage }: OfflineMapContext,
  area: OfflineArea,
  inventory: AreaInventory,
): () => void {
  const startedAtMs = Date.now();
  let reportedAtMs = startedAtMs;
  let storedCount = 0;

  function estimateTimeLeftMs(progress: AreaProgress): number | null {
    const elapsedMs = Date.now() - startedAtMs;
    const pendingCount = area.tileTotal - countFinishedTiles(progress);
    return elapsedMs < MIN_RATE_SAMPLE_MS ? null : (elapsedMs / storedCount) * pendingCount;
  }

  return () => {
    storedCount += 1;
    if (Date.now() - reportedAtMs < PROGRESS_INTERVAL_MS) return;
    reportedAtMs = Date.now();

    const progress = computeProgress(inventory);
    void catalog.updateArea(area.id, progress);
    store.setState({ timeLeftMs: estimateTimeLeftMs(progress) });
    publishStorageUsage();
  };
}

function createOutcomePatch(stopReason: StopReason | null): Partial<OfflineArea> {
  if (stopReason === null) return { status: 'complete', refreshStartedAt: null };
  return { status: FAILURE_REASONS.includes(stopReason) ? 'failed' : 'paused', stopReason };
}
