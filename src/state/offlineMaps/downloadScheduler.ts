import type { OfflineMapContext } from './offlineMapContext';
import { runDownload } from './runDownload';

/** Why no download can run. Each ends by itself, and the downloads then go on. */
export type BlockReason = 'offline' | 'following';

interface ActiveRun {
  areaId: string;
  controller: AbortController;
  completion: Promise<void>;
}

/** Runs one download at a time, in order of arrival. Every status change is synchronous. */
export interface DownloadScheduler {
  /** Has no effect when the area is already waiting or running. */
  enqueueArea: (areaId: string) => void;
  /** Pauses the area if it is waiting or running. Resolves once it writes no more tiles. */
  dequeueArea: (areaId: string) => Promise<void>;
  setBlockReason: (blockReason: BlockReason | null) => void;
}

export function createDownloadScheduler(context: OfflineMapContext): DownloadScheduler {
  const { catalog } = context;
  /** In order of arrival. An area stays in it while it runs. */
  const queuedIds = new Set<string>();
  const failedTileKeys = new Set<string>();
  let activeRun: ActiveRun | null = null;
  let blockReason: BlockReason | null = null;

  function markWaiting(areaId: string): void {
    const status = blockReason ? 'paused' : 'queued';
    void catalog.updateArea(areaId, { status, stopReason: blockReason });
  }

  function startNextRun(): void {
    if (activeRun || blockReason) return;
    const area = [...queuedIds].map(catalog.findArea).find((candidate) => candidate !== undefined);
    if (!area) return;

    const controller = new AbortController();
    const { signal } = controller;
    const completion = runDownload(context, { area, signal, failedTileKeys }).then((outcome) => {
      activeRun = null;
      // The caller that aborted the run has already set the status and the queue.
      if (!signal.aborted) {
        queuedIds.delete(area.id);
        void catalog.updateArea(area.id, outcome);
      }
      startNextRun();
    });
    activeRun = { areaId: area.id, controller, completion };
  }

  return {
    enqueueArea(areaId) {
      if (queuedIds.has(areaId)) return;
      queuedIds.add(areaId);
      markWaiting(areaId);
      startNextRun();
    },
    async dequeueArea(areaId) {
      if (queuedIds.delete(areaId)) {
        void catalog.updateArea(areaId, { status: 'paused', stopReason: 'user' });
      }
      if (activeRun?.areaId !== areaId) return;
      activeRun.controller.abort();
      await activeRun.completion;
    },
    setBlockReason(nextReason) {
      if (nextReason === blockReason) return;
      blockReason = nextReason;
      activeRun?.controller.abort();
      queuedIds.forEach(markWaiting);
      startNextRun();
    },
  };
}
