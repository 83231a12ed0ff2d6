import type { OfflineArea } from './types';

/** A re-download keeps every old tile until it is replaced, so the map stays usable throughout. */
export function isAreaReady(area: OfflineArea): boolean {
  if (area.status === 'complete') return true;
  return area.refreshStartedAt !== null && area.tileDone === area.tileTotal;
}

export function isAreaActive({ status }: OfflineArea): boolean {
  return status === 'queued' || status === 'downloading';
}

/** Counts the tiles that the current download or re-download no longer has to fetch. */
export function countFinishedTiles({ tileDone, staleTileCount }: OfflineArea): number {
  return Math.max(0, tileDone - staleTileCount);
}
