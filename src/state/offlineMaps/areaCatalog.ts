import { createSerialQueue } from '@core/serialQueue';
import { isAreaReady } from '@core/tiles/offlineArea';
import { createTileLookup, type TilePredicate } from '@core/tiles/tileRanges';
import type { OfflineArea, TileCoverage } from '@core/tiles/types';
import type { OfflineAreaRepository } from '@data/offlineAreaRepository';
import type { Logger } from '@services/system';

import type { OfflineMapStore } from './offlineMapState';

/** Synchronizes the areas in the store with their records, and looks up the tiles they need. */
export interface AreaCatalog {
  findArea: (areaId: string) => OfflineArea | undefined;
  findCoverage: (areaId: string) => TileCoverage | undefined;
  /** Must be called once, with every readable coverage, before an area is added or removed. */
  setCoverages: (coverageByAreaId: ReadonlyMap<string, TileCoverage>) => void;
  /** Rejects, and leaves the store unchanged, if a write fails. */
  addArea: (area: OfflineArea, coverage: TileCoverage) => Promise<void>;
  /** Changes the store synchronously. A failed write is only logged: the disk is rescanned. */
  updateArea: (areaId: string, patch: Partial<OfflineArea>) => Promise<void>;
  /** Deletes the record only. Rejects, and leaves the store unchanged, if that fails. */
  removeArea: (areaId: string) => Promise<void>;
  isTileUnused: TilePredicate;
  /** Like `isTileUnused`, but false for every tile while any area's coverage is unreadable. */
  isTileEvictable: TilePredicate;
  /** Returns a predicate for the tiles of the areas that are ready now. */
  createReadyTileLookup: () => TilePredicate;
}

export function createAreaCatalog(
  store: OfflineMapStore,
  repository: OfflineAreaRepository,
  logger: Logger,
): AreaCatalog {
  const enqueueWrite = createSerialQueue();
  /** Every tile counts as needed until the coverages have been loaded. */
  let isTileNeeded: TilePredicate = () => true;

  function findArea(areaId: string): OfflineArea | undefined {
    return store.getState().areas.find(({ id }) => id === areaId);
  }

  function findCoverage(areaId: string): TileCoverage | undefined {
    return store.getState().coverageByAreaId.get(areaId);
  }

  function setCoverages(coverageByAreaId: ReadonlyMap<string, TileCoverage>): void {
    isTileNeeded = createTileLookup([...coverageByAreaId.values()].flatMap(({ ranges }) => ranges));
    store.setState({ coverageByAreaId });
  }

  /** Reads the area when the write starts, so that a late one cannot restore a deleted record. */
  async function saveCurrentRecord(areaId: string): Promise<void> {
    const area = findArea(areaId);
    if (area) await repository.saveRecord(areaId, area);
  }

  return {
    findArea,
    findCoverage,
    setCoverages,
    async addArea(area, coverage) {
      await repository.saveCoverage(area.id, coverage);
      await repository.saveRecord(area.id, area);
      setCoverages(new Map(store.getState().coverageByAreaId).set(area.id, coverage));
      store.setState(({ areas }) => ({ areas: [area, ...areas] }));
    },
    updateArea(areaId, patch) {
      const fullPatch = patch.status ? { updatedAt: new Date().toISOString(), ...patch } : patch;
      store.setState(({ areas }) => ({
        areas: areas.map((area) => (area.id === areaId ? { ...area, ...fullPatch } : area)),
      }));
      return enqueueWrite(() => saveCurrentRecord(areaId)).catch((error: unknown) =>
        logger.logError(`Failed to save the record of area ${areaId}`, error),
      );
    },
    removeArea: (areaId) =>
      enqueueWrite(async () => {
        await repository.deleteRecord(areaId);
        const { areas, unreadableAreaIds, coverageByAreaId } = store.getState();
        store.setState({
          areas: areas.filter(({ id }) => id !== areaId),
          unreadableAreaIds: unreadableAreaIds.filter((id) => id !== areaId),
        });
        setCoverages(new Map([...coverageByAreaId].filter(([id]) => id !== areaId)));
      }),
    isTileUnused: (tile) => !isTileNeeded(tile),
    isTileEvictable: (tile) =>
      !isTileNeeded(tile) && store.getState().unreadableAreaIds.every(findCoverage),
    createReadyTileLookup() {
      const readyAreas = store.getState().areas.filter(isAreaReady);
      return createTileLookup(readyAreas.flatMap(({ id }) => findCoverage(id)?.ranges ?? []));
    },
  };
}
