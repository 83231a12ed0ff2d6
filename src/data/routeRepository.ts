import { z } from 'zod';

import { decodePointsFile, encodePointsFile } from '@core/route/pointsFile';
import type { Route, RouteGeometry } from '@core/route/types';
import type { Services } from '@services/services';

import { writeFileAtomically } from './atomicWrite';
import { boundingBoxSchema, thumbnailSchema } from './fieldSchemas';
import { createRecordCollection, type RecordListing } from './recordCollection';

const POINTS_DIRECTORY = 'routes';

const routeSchema: z.ZodType<Route> = z.object({
  id: z.string(),
  name: z.string().min(1),
  sourceFileName: z.string(),
  importedAt: z.iso.datetime(),
  pointCount: z.int().min(2),
  distanceM: z.number().nonnegative(),
  ascentM: z.number().nullable(),
  descentM: z.number().nullable(),
  minEleM: z.number().nullable(),
  maxEleM: z.number().nullable(),
  bbox: boundingBoxSchema,
  hasElevation: z.boolean(),
  offlineAreaId: z.string().nullable(),
  thumbnailPoints: thumbnailSchema,
  gapIndices: z.array(z.int().nonnegative()),
  isReversed: z.boolean(),
});

interface RouteRepository {
  /** Opens no points file. */
  listRoutes: () => Promise<RecordListing<Route>>;
  insertRoute: (route: Route, geometry: RouteGeometry) => Promise<void>;
  updateRoute: (route: Route) => Promise<void>;
  deleteRoute: (routeId: string) => Promise<void>;
  /** Rejects when the points file is missing or corrupt. */
  readGeometry: (routeId: string) => Promise<RouteGeometry>;
  /** Deletes every points file but those of `routeIds`. Must not overlap `insertRoute`. */
  deleteOrphanedFiles: (routeIds: string[]) => Promise<void>;
}

/**
 * The record is written last and deleted first. An interruption can therefore leave an orphaned
 * points file, but never a route without its points.
 */
export function createRouteRepository(
  services: Pick<Services, 'fileStore' | 'keyValueStore' | 'logger'>,
): RouteRepository {
  const { fileStore, logger } = services;
  const records = createRecordCollection(services, {
    name: 'routes',
    formatVersion: 1,
    schema: routeSchema,
  });

  /** A failure is only logged, because the next launch tries again. */
  async function deleteOrphanedFile(path: string): Promise<void> {
    try {
      await fileStore.deleteFile(path);
    } catch (error) {
      logger.logError(`Failed to delete orphaned points file ${path}`, error);
    }
  }

  return {
    listRoutes: records.listRecords,

    async insertRoute(route, geometry) {
      const path = getPointsPath(route.id);
      await writeFileAtomically(fileStore, path, encodePointsFile(geometry));
      try {
        await records.saveRecord(route.id, route);
      } catch (error) {
        await deleteOrphanedFile(path);
        throw error;
      }
    },

    updateRoute: (route) => records.saveRecord(route.id, route),

    async deleteRoute(routeId) {
      await records.deleteRecord(routeId);
      await deleteOrphanedFile(getPointsPath(routeId));
    },

    async readGeometry(routeId) {
      return decodePointsFile(await fileStore.readBytes(getPointsPath(routeId)));
    },

    async deleteOrphanedFiles(routeIds) {
      const referencedPaths = new Set(routeIds.map(getPointsPath));
      for (const { name } of await fileStore.listDirectory(POINTS_DIRECTORY)) {
        const path = `${POINTS_DIRECTORY}/${name}`;
        if (!referencedPaths.has(path)) await deleteOrphanedFile(path);
      }
    },
  };
}

function getPointsPath(routeId: string): string {
  return `${POINTS_DIRECTORY}/${routeId}.bin`;
}
