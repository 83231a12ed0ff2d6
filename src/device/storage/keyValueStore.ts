import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '@services/keyValueStore';

export function createKeyValueStore(): KeyValueStore {
  return {
    async listEntries(keyPrefix) {
      const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
      const entries = await AsyncStorage.multiGet(keys);
      return entries.filter((entry): entry is [string, string] => entry[1] !== null);
    },
    setItem: (key, value) => AsyncStorage.setItem(key, value),
    removeItem: (key) => AsyncStorage.removeItem(key),
  };
}
