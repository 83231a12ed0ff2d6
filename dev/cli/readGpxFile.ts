import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';

import { type ImportResult, readGpxDocument } from '@data/gpxImport';

/** Runs the app's import on the file at `path`. */
export async function readGpxFile(path: string): Promise<ImportResult> {
  try {
    const { size: sizeBytes } = await stat(path);
    const document = { fileName: basename(path), sizeBytes, readBytes: () => readFile(path) };
    const result = await readGpxDocument(document);
    if (result) return result;
  } catch (error) {
    console.error(String(error));
  }
  return { ok: false, code: 'unreadable' };
}
