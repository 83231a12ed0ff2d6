import { createSerialQueue } from '@core/serialQueue';
import { estimateArea, findExceededLimit } from '@core/tiles/downloadLimits';
import { createOfflineArea, isAreaActive } from '@core/tiles/offlineArea';

import { deleteAreaFiles, loadAreaRecords, loadCoverages, verifyAreas } from './areaRecovery';
import type { DownloadScheduler } from './downloadScheduler';
import type { OfflineMapContext } from './offlineMapContext';
import type { AreaCommands } from './offlineMapState';
import { selectRouteArea } from './selectors';

/** Commands run one at a time, after the coverages have loaded, so a double tap sees the first. */
export function createAreaCommands(
  context: OfflineMapContext,
  scheduler: DownloadScheduler,
): AreaCommands {
  const { store, catalog } = context;
  const { createId, fileStore, logger } = context.services;
  const enqueueCommand = createSerialQueue();

  const deleteArea: AreaCommands['deleteArea'] = async (areaId) => {
    if (!catalog.findArea(areaId) && !store.getState().unreadableAreaIds.includes(areaId)) {
      return { ok: true, value: null };
    }
    try {
      await catalog.removeArea(areaId);
    } catch (error) {
      logger.logError(`Failed to delete the record of area ${areaId}`, error);
      return { ok: false, code: 'writeFailed' };
    }
    void scheduler.dequeueArea(areaId).then(() => deleteAreaFiles(context, areaId));
    return { ok: true, value: null };
  };

  const startDownload: AreaCommands['startDownload'] = async (route, planner, selection) => {
    const previousArea = selectRouteArea(store.getState(), route.id);
    if (previousArea && isAreaActive(previousArea)) return { ok: true, value: null };
    if (!store.getState().isOnline) return { ok: false, code: 'offline' };
    // Without the other areas' coverages, their tiles would count as unused.
    if (store.getState().loadStatus !== 'ready') return { ok: false, code: 'writeFailed' };

    const estimate = estimateArea(planner.computeRanges(selection));
    const exceededLimit = findExceededLimit(estimate, fileStore.getFreeSpaceBytes());
    if (exceededLimit) return { ok: false, code: exceededLimit };

    const area = createOfflineArea(route, {
      ...selection,
      id: createId(),
      bbox: planner.bbox,
      tileTotal: estimate.tileCount,
      createdAt: new Date().toISOString(),
    });
    try {
      await catalog.addArea(area, planner.computeCoverage(selection));
    } catch (error) {
      logger.logError(`Failed to save a new area for route ${route.id}`, error);
      return { ok: false, code: 'writeFailed' };
    }
    if (previousArea) await deleteArea(previousArea.id);
    scheduler.enqueueArea(area.id);
    return { ok: true, value: null };
  };

  function resumeDownload(areaId: string): Promise<void> {
    const status = catalog.findArea(areaId)?.status;
    if (status === 'paused' || status === 'failed') scheduler.enqueueArea(areaId);
    return Promise.resolve();
  }

  async function startRefresh(areaId: string): Promise<void> {
    const area = catalog.findArea(areaId);
    if (area?.status !== 'complete') return;
    await catalog.updateArea(areaId, {
      status: 'queued',
      refreshStartedAt: new Date().toISOString(),
      staleTileCount: area.tileDone,
    });
    scheduler.enqueueArea(areaId);
  }

  async function cancelRefresh(areaId: string): Promise<void> {
    await scheduler.dequeueArea(areaId);
    const area = catalog.findArea(areaId);
    if (!area?.refreshStartedAt) return;
    const isComplete = area.tileDone === area.tileTotal;
    await catalog.updateArea(areaId, {
      status: isComplete ? 'complete' : 'paused',
      stopReason: isComplete ? null : 'tilesLost',
      refreshStartedAt: null,
      staleTileCount: 0,
    });
  }

  return {
    async loadAreas() {
      if (store.getState().loadStatus === 'ready') return;
      try {
        await loadAreaRecords(context);
      } catch (error) {
        logger.logError('Failed to list the area records', error);
        store.setState({ loadStatus: 'failed' });
        return;
      }
      enqueueCommand(() => loadCoverages(context))
        .then(() => verifyAreas(context))
        .catch((error: unknown) => logger.logError('Failed to verify the stored areas', error));
    },
    startDownload: (...parameters) => enqueueCommand(() => startDownload(...parameters)),
    pauseDownload: (areaId) => enqueueCommand(() => scheduler.dequeueArea(areaId)),
    resumeDownload: (areaId) => enqueueCommand(() => resumeDownload(areaId)),
    startRefresh: (areaId) => enqueueCommand(() => startRefresh(areaId)),
    cancelRefresh: (areaId) => enqueueCommand(() => cancelRefresh(areaId)),
    deleteArea: (areaId) => enqueueCommand(() => deleteArea(areaId)),
  };
}
