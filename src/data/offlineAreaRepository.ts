import { z } from 'zod';

import {
  AREA_STATUSES,
  STOP_REASONS,
  type OfflineArea,
  type TileCoverage,
} from '@core/tiles/types';
import type { Services } from '@services/services';

import { writeFileAtomically } from './atomicWrite';
import { boundingBoxSchema, thumbnailSchema } from './fieldSchemas';
import { createRecordCollection, type RecordCollection } from './recordCollection';

const FORMAT_VERSION = 1;
const COVERAGE_DIRECTORY = 'areas';
const COVERAGE_EXTENSION = '.json';

const countSchema = z.int().nonnegative();

const areaSchema: z.ZodType<OfflineArea> = z.object({
  id: z.string(),
  routeId: z.string(),
  routeName: z.string(),
  thumbnailPoints: thumbnailSchema,
  bbox: boundingBoxSchema,
  shape: z.enum(['box', 'corridor']),
  minZoom: countSchema,
  maxZoom: countSchema,
  tileTotal: countSchema,
  tileDone: countSchema,
  staleTileCount: countSchema,
  bytes: countSchema,
  status: z.enum(AREA_STATUSES),
  stopReason: z.enum(STOP_REASONS).nullable(),
  refreshStartedAt: z.iso.datetime().nullable(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});

const rangesSchema = z.array(
  z.object({
    z: z.number(),
    minX: z.number(),
    maxX: z.number(),
    minY: z.number(),
    maxY: z.number(),
  }),
);

const coverageFileSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  data: z.object({ ranges: rangesSchema, priorityRanges: rangesSchema }),
});

/** An area is a small record, plus a coverage file that is too large for the key-value store. */
export interface OfflineAreaRepository extends RecordCollection<OfflineArea> {
  /** Returns the area id of every coverage file, whether or not its record exists. */
  listCoverageIds: () => Promise<string[]>;
  /** Resolves to null when the file is missing, corrupt or in another format version. */
  loadCoverage: (areaId: string) => Promise<TileCoverage | null>;
  saveCoverage: (areaId: string, coverage: TileCoverage) => Promise<void>;
  deleteCoverage: (areaId: string) => Promise<void>;
}

function getCoveragePath(areaId: string): string {
  return `${COVERAGE_DIRECTORY}/${areaId}${COVERAGE_EXTENSION}`;
}

export function createOfflineAreaRepository(
  services: Pick<Services, 'fileStore' | 'keyValueStore' | 'logger'>,
): OfflineAreaRepository {
  const { fileStore, logger } = services;
  return {
    ...createRecordCollection(services, {
      name: 'areas',
      formatVersion: FORMAT_VERSION,
      schema: areaSchema,
    }),
    async listCoverageIds() {
      const entries = await fileStore.listDirectory(COVERAGE_DIRECTORY);
      return entries
        .filter(({ name }) => name.endsWith(COVERAGE_EXTENSION))
        .map(({ name }) => name.slice(0, -COVERAGE_EXTENSION.length));
    },
    async loadCoverage(areaId) {
      const path = getCoveragePath(areaId);
      try {
        const json = new TextDecoder().decode(await fileStore.readBytes(path));
        return coverageFileSchema.parse(JSON.parse(json)).data;
      } catch (error) {
        logger.logError(`File ${path} is not valid in format version ${FORMAT_VERSION}`, error);
        return null;
      }
    },
    saveCoverage(areaId, coverage) {
      const json = JSON.stringify({ formatVersion: FORMAT_VERSION, data: coverage });
      return writeFileAtomically(
        fileStore,
        getCoveragePath(areaId),
        new TextEncoder().encode(json),
      );
    },
    deleteCoverage: (areaId) => fileStore.deleteFile(getCoveragePath(areaId)),
  };
}
