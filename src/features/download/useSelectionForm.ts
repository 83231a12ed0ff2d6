import { useEffect, useMemo, useState } from 'react';

import type { RouteModel } from '@core/route/routeModel';
import type { Route } from '@core/route/types';
import { type AreaPlanner, createAreaPlanner, DEFAULT_SELECTION } from '@core/tiles/areaPlanner';
import { type AreaEstimate, estimateArea, findExceededLimit } from '@core/tiles/downloadLimits';
import type { AreaSelection, OfflineArea } from '@core/tiles/types';
import type { DownloadRefusal } from '@state/offlineMaps/offlineMapState';
import { useOfflineMapStore, useServices } from '@state/storeHooks';

export interface SelectionForm {
  planner: AreaPlanner;
  selection: AreaSelection;
  estimate: AreaEstimate;
  freeBytes: number | null;
  /** Only `writeFailed` allows another attempt with nothing changed. */
  refusal: DownloadRefusal | null;
  /** True while `selection` is a draft, which replaces the saved area once it is started. */
  isEditing: boolean;
  isStarting: boolean;
  startEditing: () => void;
  changeSelection: (patch: Partial<AreaSelection>) => void;
  submitSelection: () => Promise<void>;
}

export function useSelectionForm(
  route: Route,
  model: RouteModel,
  savedArea: OfflineArea | undefined,
): SelectionForm {
  const { appLifecycle, fileStore } = useServices();
  const isOnline = useOfflineMapStore((state) => state.isOnline);
  const startDownload = useOfflineMapStore((state) => state.startDownload);
  const planner = useMemo(() => createAreaPlanner(model.points, model.bbox), [model]);
  const [draft, setDraft] = useState<AreaSelection | null>(null);
  const [submission, setSubmission] = useState<'idle' | 'pending' | 'failed'>('idle');
  const [freeBytes, setFreeBytes] = useState(fileStore.getFreeSpaceBytes);

  // The hiker may have left the app to free up space.
  useEffect(
    () => appLifecycle.watchForeground(() => setFreeBytes(fileStore.getFreeSpaceBytes())),
    [appLifecycle, fileStore],
  );

  const { shape, minZoom, maxZoom } = draft ?? savedArea ?? DEFAULT_SELECTION;
  const selection = { shape, minZoom, maxZoom };
  const estimate = estimateArea(planner.computeRanges(selection));

  function findRefusal(): DownloadRefusal | null {
    if (!isOnline) return 'offline';
    const exceededLimit = findExceededLimit(estimate, freeBytes);
    return exceededLimit ?? (submission === 'failed' ? 'writeFailed' : null);
  }

  return {
    planner,
    selection,
    estimate,
    freeBytes,
    refusal: findRefusal(),
    isEditing: draft !== null,
    isStarting: submission === 'pending',
    startEditing: () => setDraft(selection),
    changeSelection: (patch) => setDraft({ ...selection, ...patch }),
    async submitSelection() {
      setSubmission('pending');
      const result = await startDownload(route, planner, selection);
      setFreeBytes(fileStore.getFreeSpaceBytes());
      setSubmission(!result.ok && result.code === 'writeFailed' ? 'failed' : 'idle');
      if (result.ok) setDraft(null);
    },
  };
}
