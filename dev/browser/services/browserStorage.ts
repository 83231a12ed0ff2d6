import { clear, createStore, del, delMany, get, promisifyRequest, set } from 'idb-keyval';

import type { FileStore } from '@services/fileStore';
import type { KeyValueStore } from '@services/keyValueStore';

import { getPathPrefix, listDirectoryEntries } from '../../fakes/directoryEntries';
import type { FakeFile } from '../../fakes/fakeDisk';
import { toAsync } from '../../fakes/toAsync';
import type { PhoneStore } from '../phoneStore';

/** The scheme of the URIs that `getUri` returns. */
export const FILE_SCHEME = 'stored';

const files = createStore('handrail', 'files');

function assertFreeSpace(phoneStore: PhoneStore, sizeBytes: number): void {
  const { freeSpaceBytes } = phoneStore.getState();
  if (sizeBytes > freeSpaceBytes) {
    throw new Error(`Write of ${sizeBytes} bytes exceeds freeSpaceBytes ${freeSpaceBytes}`);
  }
}

async function getFile(path: string): Promise<FakeFile> {
  const file = await get<FakeFile>(path, files);
  if (!file) throw new Error(`File ${path} does not exist`);
  return file;
}

async function listFilePaths(directoryPath: string): Promise<string[]> {
  const prefix = getPathPrefix(directoryPath);
  const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
  const keys = await files('readonly', (store) => promisifyRequest(store.getAllKeys(range)));
  return keys.filter((key) => typeof key === 'string');
}

/** Keeps each file in IndexedDB under its path. */
export function createBrowserFileStore(phoneStore: PhoneStore): FileStore {
  return {
    readBytes: async (path) => (await getFile(path)).bytes,
    async writeBytes(path, bytes) {
      assertFreeSpace(phoneStore, bytes.length);
      await set(path, { bytes, modifiedAtMs: Date.now() } satisfies FakeFile, files);
    },
    async moveFile(sourcePath, destinationPath) {
      await set(destinationPath, await getFile(sourcePath), files);
      await del(sourcePath, files);
    },
    deleteFile: (path) => del(path, files),
    deleteDirectory: async (path) => delMany(await listFilePaths(path), files),
    async getFileInfo(path) {
      const file = await get<FakeFile>(path, files);
      return file ? { sizeBytes: file.bytes.length, modifiedAtMs: file.modifiedAtMs } : null;
    },
    listDirectory: async (path) => listDirectoryEntries(await listFilePaths(path), path),
    getFreeSpaceBytes: () => phoneStore.getState().freeSpaceBytes,
    getUri: (path) => `${FILE_SCHEME}://${path}`,
  };
}

export function createBrowserKeyValueStore(phoneStore: PhoneStore): KeyValueStore {
  return {
    listEntries: toAsync((keyPrefix) =>
      Object.entries<string>(localStorage).filter(([key]) => key.startsWith(keyPrefix)),
    ),
    setItem: toAsync((key, value) => {
      assertFreeSpace(phoneStore, value.length);
      localStorage.setItem(key, value);
    }),
    removeItem: toAsync((key) => localStorage.removeItem(key)),
  };
}

/** Deletes the app's data and the phone's settings. */
export async function clearBrowserStorage(): Promise<void> {
  await clear(files);
  localStorage.clear();
}
