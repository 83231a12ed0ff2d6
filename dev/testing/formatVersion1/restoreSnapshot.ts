import type { Services } from '@services/services';

/** Stored data as a released version wrote it. Never regenerate a snapshot: add a new one. */
interface StorageSnapshot {
  items: Record<string, unknown>;
  base64Files: Record<string, string>;
}

export async function restoreSnapshot(
  { fileStore, keyValueStore }: Pick<Services, 'fileStore' | 'keyValueStore'>,
  { items, base64Files }: StorageSnapshot,
): Promise<void> {
  for (const [key, value] of Object.entries(items)) {
    await keyValueStore.setItem(key, JSON.stringify(value));
  }
  for (const [path, base64] of Object.entries(base64Files)) {
    await fileStore.writeBytes(path, Buffer.from(base64, 'base64'));
  }
}
