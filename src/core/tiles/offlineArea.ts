import type { AreaProgress, AreaSelection, OfflineArea } from './types';
import type { Route } from '../route/types';

type NewAreaFields = AreaSelection & Pick<OfflineArea, 'id' | 'bbox' | 'tileTotal' | 'createdAt'>;

export function createOfflineArea(route: Route, fields: NewAreaFields): OfflineArea {
  return {
    ...fields,
    routeId: route.id,
    routeName: route.name,
    thumbnailPoints: route.thumbnailPoints,
    tileDone: 0,
    staleTileCount: 0,
    bytes: 0,
    status: 'queued',
    stopReason: null,
    refreshStartedAt: null,
    updatedAt: fields.createdAt,
  };
}

/** A re-download keeps every old tile until it is replaced, so the map stays usable throughout. */
export function isAreaReady(area: OfflineArea): boolean {
  if (area.status === 'complete') return true;
  return area.refreshStartedAt !== null && area.tileDone === area.tileTotal;
}

export function isAreaActive({ status }: OfflineArea): boolean {
  return status === 'queued' || status === 'downloading';
}

/** True for a pause that ends by itself, with the network's return or the end of Follow. */
export function isAreaBlocked({ stopReason }: OfflineArea): boolean {
  return stopReason === 'offline' || stopReason === 'following';
}

/** Counts the tiles that the current download or re-download no longer has to fetch. */
export function countFinishedTiles({ tileDone, staleTileCount }: AreaProgress): number {
  return Math.max(0, tileDone - staleTileCount);
}

/** Returns a stored area as it is at launch, when no download is running or waiting. */
export function recoverInterruptedArea(area: OfflineArea): OfflineArea {
  if (!isAreaActive(area) && !isAreaBlocked(area)) return area;
  // Replacing a tile deletes it first, so one may be gone. The scan at launch sets the true count.
  const tileDone = area.refreshStartedAt === null ? area.tileDone : Math.max(0, area.tileDone - 1);
  return { ...area, tileDone, status: 'paused', stopReason: 'interrupted' };
}
