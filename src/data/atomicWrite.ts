import type { FileStore } from '@services/fileStore';

const TEMPORARY_DIRECTORY = 'tmp';

let temporaryFileCount = 0;

/** Writes through a temporary file, so that `path` never holds partial content. */
export async function writeFileAtomically(
  fileStore: FileStore,
  path: string,
  bytes: Uint8Array,
): Promise<void> {
  temporaryFileCount += 1;
  const temporaryPath = `${TEMPORARY_DIRECTORY}/${temporaryFileCount}`;
  try {
    await fileStore.writeBytes(temporaryPath, bytes);
    await fileStore.moveFile(temporaryPath, path);
  } catch (error) {
    await fileStore.deleteFile(temporaryPath);
    throw error;
  }
}

/** Deletes the files of interrupted writes. Must finish before the first write of a launch. */
export function deleteTemporaryFiles(fileStore: FileStore): Promise<void> {
  return fileStore.deleteDirectory(TEMPORARY_DIRECTORY);
}
