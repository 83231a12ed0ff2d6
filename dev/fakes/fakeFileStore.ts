import type { FileStore } from '@services/fileStore';

import { getPathPrefix, listDirectoryEntries } from './directoryEntries';
import type { FakeDisk, FakeFile } from './fakeDisk';
import { toAsync } from './toAsync';

export interface FakeFileStore extends FileStore {
  /** The path of every `readBytes` call, oldest first. */
  readPaths: string[];
  /** Returns the sorted paths of all files under `directoryPath`, at any depth. */
  listFilePaths: (directoryPath?: string) => string[];
}

export function createFakeFileStore(disk: FakeDisk): FakeFileStore {
  const { files, runWrite } = disk;
  const readPaths: string[] = [];

  function getFile(path: string): FakeFile {
    const file = files.get(path);
    if (!file) throw new Error(`File ${path} does not exist`);
    return file;
  }

  function setFile(path: string, bytes: Uint8Array): void {
    files.set(path, { bytes: new Uint8Array(bytes), modifiedAtMs: Date.now() });
  }

  function getSizeBytes(path: string): number {
    return files.get(path)?.bytes.length ?? 0;
  }

  function listFilePaths(directoryPath = ''): string[] {
    const prefix = getPathPrefix(directoryPath);
    return [...files.keys()].filter((path) => path.startsWith(prefix)).sort();
  }

  function deleteFiles(description: string, paths: string[]): void {
    runWrite({
      description,
      addedBytes: -paths.reduce((totalBytes, path) => totalBytes + getSizeBytes(path), 0),
      apply: () => paths.forEach((path) => files.delete(path)),
    });
  }

  return {
    readPaths,
    listFilePaths,
    readBytes: toAsync((path) => {
      readPaths.push(path);
      return new Uint8Array(getFile(path).bytes);
    }),
    writeBytes: toAsync((path, bytes) =>
      runWrite({
        description: `writeBytes(${path})`,
        addedBytes: bytes.length - getSizeBytes(path),
        apply: () => setFile(path, bytes),
        applyPartially: () => setFile(path, new Uint8Array()),
      }),
    ),
    moveFile: toAsync((sourcePath, destinationPath) => {
      const file = getFile(sourcePath);
      runWrite({
        description: `moveFile(${sourcePath}, ${destinationPath})`,
        addedBytes: -getSizeBytes(destinationPath),
        apply() {
          files.delete(sourcePath);
          files.set(destinationPath, file);
        },
        applyPartially: () => files.delete(destinationPath),
      });
    }),
    deleteFile: toAsync((path) => deleteFiles(`deleteFile(${path})`, [path])),
    deleteDirectory: toAsync((path) =>
      deleteFiles(`deleteDirectory(${path})`, listFilePaths(path)),
    ),
    getFileInfo: toAsync((path) => {
      const file = files.get(path);
      return file ? { sizeBytes: file.bytes.length, modifiedAtMs: file.modifiedAtMs } : null;
    }),
    listDirectory: toAsync((path) => listDirectoryEntries(files.keys(), path)),
    getFreeSpaceBytes: () => disk.freeSpaceBytes,
    getUri: (path) => `file:///documents/${path}`,
  };
}
