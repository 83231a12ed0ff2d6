import AsyncStorage from '@react-native-async-storage/async-storage';

import { createKeyValueStore } from './keyValueStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual<object>('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const store = createKeyValueStore();

beforeEach(() => AsyncStorage.clear());

test('lists only the entries whose key has the prefix', async () => {
  await store.setItem('route/1', 'first');
  await store.setItem('area/1', 'second');

  expect(await store.listEntries('route/')).toEqual([['route/1', 'first']]);
});

test('does not list a removed entry', async () => {
  await store.setItem('route/1', 'first');

  await store.removeItem('route/1');

  expect(await store.listEntries('route/')).toEqual([]);
});

test('omits an entry removed between the key listing and the read', async () => {
  await store.setItem('route/1', 'first');
  jest.mocked(AsyncStorage.getAllKeys).mockResolvedValueOnce(['route/1', 'route/2']);

  expect(await store.listEntries('route/')).toEqual([['route/1', 'first']]);
});
