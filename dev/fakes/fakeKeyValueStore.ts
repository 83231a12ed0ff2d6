import type { KeyValueStore } from '@services/keyValueStore';

import type { FakeDisk } from './fakeDisk';
import { toAsync } from './toAsync';

export function createFakeKeyValueStore({ items, runWrite }: FakeDisk): KeyValueStore {
  const getSizeBytes = (key: string): number => items.get(key)?.length ?? 0;

  return {
    listEntries: toAsync((keyPrefix) => [...items].filter(([key]) => key.startsWith(keyPrefix))),
    setItem: toAsync((key, value) =>
      runWrite({
        description: `setItem(${key})`,
        addedBytes: value.length - getSizeBytes(key),
        apply: () => items.set(key, value),
      }),
    ),
    removeItem: toAsync((key) =>
      runWrite({
        description: `removeItem(${key})`,
        addedBytes: -getSizeBytes(key),
        apply: () => items.delete(key),
      }),
    ),
  };
}
