import { parseGpx } from '@core/gpx/parseGpx';
import type { GpxErrorCode, GpxFile } from '@core/gpx/types';
import type { Result } from '@core/result';
import { createRouteDraft, type RouteDraft } from '@core/route/draft/routeDraft';
import type { Task } from '@core/task';
import type { ExternalDocument } from '@services/documentSource';

import { runTask, type TaskOptions } from './runTask';

/** Binary megabytes, so that no file that a file manager shows as 20 MB is refused. */
export const MAX_FILE_SIZE_BYTES = 20 * 1024 * 1024;

export type ImportErrorCode = GpxErrorCode | 'tooLarge' | 'unreadable';

export interface ImportedGpx {
  gpxFile: GpxFile;
  /** The route that all tracks of the file make. */
  draft: RouteDraft;
}

export type ImportResult = Result<ImportedGpx, ImportErrorCode>;

/** Resolves to null when `options.signal` aborts. Rejects when `document` cannot be read. */
export async function readGpxDocument(
  document: Omit<ExternalDocument, 'release'>,
  options?: TaskOptions,
): Promise<ImportResult | null> {
  if (document.sizeBytes > MAX_FILE_SIZE_BYTES) return { ok: false, code: 'tooLarge' };
  const bytes = await document.readBytes();
  // An Android content provider can report a size of 0 for a file that it streams.
  if (bytes.length > MAX_FILE_SIZE_BYTES) return { ok: false, code: 'tooLarge' };
  return runTask(importGpx(bytes, document.fileName), options);
}

function* importGpx(bytes: Uint8Array, fileName: string): Task<ImportResult> {
  const result = yield* parseGpx(bytes);
  if (!result.ok) return result;
  const draft = yield* createRouteDraft(result.value, fileName);
  return { ok: true, value: { gpxFile: result.value, draft } };
}
