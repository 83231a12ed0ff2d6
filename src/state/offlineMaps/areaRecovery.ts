import { recoverInterruptedArea } from '@core/tiles/offlineArea';
import type { OfflineArea, TileCoverage } from '@core/tiles/types';
import { sumFileBytes } from '@data/tiles/tileRepository';
import { createTimeSlicer } from '@data/timeSlicer';

import type { OfflineMapContext } from './offlineMapContext';

export async function loadAreaRecords({ store, areaRepository }: OfflineMapContext): Promise<void> {
  const { records, unreadableIds } = await areaRepository.listRecords();
  const areas = records
    .map(recoverInterruptedArea)
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
  store.setState({ loadStatus: 'ready', areas, unreadableAreaIds: unreadableIds });
}

/** Also reports each area without a readable coverage, and finishes interrupted deletions. */
export async function loadCoverages(context: OfflineMapContext): Promise<void> {
  const { store, catalog, areaRepository } = context;
  const { areas, unreadableAreaIds } = store.getState();
  const recordIds = new Set([...areas.map(({ id }) => id), ...unreadableAreaIds]);

  const timeSlicer = createTimeSlicer();
  const coverageByAreaId = new Map<string, TileCoverage>();
  for (const areaId of recordIds) {
    const coverage = await areaRepository.loadCoverage(areaId);
    if (coverage) coverageByAreaId.set(areaId, coverage);
    await timeSlicer.yieldIfExpired();
  }

  const uncoveredIds = areas.map(({ id }) => id).filter((id) => !coverageByAreaId.has(id));
  store.setState((state) => ({
    areas: state.areas.filter(({ id }) => coverageByAreaId.has(id)),
    unreadableAreaIds: [...unreadableAreaIds, ...uncoveredIds],
  }));
  catalog.setCoverages(coverageByAreaId);

  for (const areaId of await areaRepository.listCoverageIds()) {
    if (!recordIds.has(areaId)) void deleteAreaFiles(context, areaId);
  }
}

/**
 * Deletes the unused tiles of an area whose record is gone. The coverage file is deleted last, so
 * that the next launch can complete an interrupted deletion. Never rejects.
 */
export async function deleteAreaFiles(context: OfflineMapContext, areaId: string): Promise<void> {
  const { services, catalog, areaRepository, tileRepository, viewCache } = context;
  try {
    const coverage = await areaRepository.loadCoverage(areaId);
    const tiles = await tileRepository.listStoredTiles(coverage?.ranges ?? []);
    await tileRepository.deleteTiles(tiles, catalog.isTileUnused);
    await areaRepository.deleteCoverage(areaId);
    // A measurement during the deletion has counted the area's tiles as cache.
    await viewCache.trimTiles();
  } catch (error) {
    services.logger.logError(`Failed to delete the files of area ${areaId}`, error);
  }
  context.publishTileChange();
}

/** Corrects each area whose record disagrees with the tiles on disk. */
export async function verifyAreas(context: OfflineMapContext): Promise<void> {
  for (const area of context.store.getState().areas) await verifyArea(context, area);
}

async function verifyArea(
  { catalog, tileRepository }: OfflineMapContext,
  area: OfflineArea,
): Promise<void> {
  const tiles = await tileRepository.listStoredTiles(catalog.findCoverage(area.id)?.ranges ?? []);
  if (tiles.length === area.tileDone) return;
  const bytes = sumFileBytes(await tileRepository.getTileFiles(tiles));

  // A download that started meanwhile has counted the tiles itself.
  const currentArea = catalog.findArea(area.id);
  if (currentArea?.status !== area.status || currentArea.updatedAt !== area.updatedAt) return;

  const progress = { tileDone: tiles.length, bytes };
  await catalog.updateArea(
    area.id,
    area.status === 'complete'
      ? { ...progress, status: 'paused', stopReason: 'tilesLost' }
      : progress,
  );
}
