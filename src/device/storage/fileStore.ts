import { Directory, File, Paths } from 'expo-file-system';

import type { DirectoryEntry, FileInfo, FileStore } from '@services/fileStore';

import { runAsPromise } from '../runAsPromise';

export function createFileStore(): FileStore {
  // Read at every launch and never stored: the iOS container moves when the app is updated.
  const rootUri = Paths.document.uri;
  const getFile = (path: string): File => new File(rootUri, path);
  const getDirectory = (path: string): Directory => new Directory(rootUri, path);

  return {
    readBytes: async (path) => getFile(path).bytes(),
    writeBytes: (path, bytes) => runAsPromise(() => writeFile(getFile(path), bytes)),
    async moveFile(sourcePath, destinationPath) {
      const destination = getFile(destinationPath);
      createParentDirectories(destination);
      await getFile(sourcePath).move(destination, { overwrite: true });
    },
    deleteFile: (path) => runAsPromise(() => deleteIfPresent(getFile(path))),
    deleteDirectory: (path) => runAsPromise(() => deleteIfPresent(getDirectory(path))),
    getFileInfo: (path) => runAsPromise(() => readFileInfo(getFile(path))),
    listDirectory: (path) => runAsPromise(() => listEntries(getDirectory(path))),
    getFreeSpaceBytes() {
      // Typed as a number, but null on iOS when the volume's attributes cannot be read.
      const freeSpaceBytes = Paths.availableDiskSpace;
      return Number.isFinite(freeSpaceBytes) ? freeSpaceBytes : null;
    },
    getUri: (path) => Paths.join(rootUri, path).replace(/\/$/, ''),
  };
}

export function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

function createParentDirectories(file: File): void {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

function writeFile(file: File, bytes: Uint8Array): void {
  createParentDirectories(file);
  file.write(bytes);
  // Android makes a single write call, which on a full disk can be partial without an error.
  if (file.size !== bytes.length) {
    throw new Error(`Wrote ${file.size} of ${bytes.length} bytes to ${file.uri}`);
  }
}

function readFileInfo(file: File): FileInfo | null {
  const { exists, size, modificationTime } = file.info();
  return exists ? { sizeBytes: size ?? 0, modifiedAtMs: modificationTime ?? 0 } : null;
}

function listEntries(directory: Directory): DirectoryEntry[] {
  if (!directory.exists) return [];
  return directory
    .list()
    .map((entry) => ({ name: entry.name, isDirectory: entry instanceof Directory }));
}
