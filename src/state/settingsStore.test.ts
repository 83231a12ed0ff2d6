import { DEFAULT_SETTINGS } from '@core/settings/settings';
import { createFakeServices, type FakeServices } from '@dev/fakes/fakeServices';

import { createSettingsStore } from './settingsStore';

async function loadStore(fakes: FakeServices) {
  const store = createSettingsStore(fakes);
  await store.getState().loadSettings();
  return store;
}

test('uses the defaults on a fresh install', async () => {
  const store = await loadStore(createFakeServices());

  expect(store.getState()).toMatchObject({ settings: DEFAULT_SETTINGS, storageError: null });
});

test('restores a change at the next launch', async () => {
  const fakes = createFakeServices();
  await (await loadStore(fakes)).getState().updateSettings({ thresholdM: 200 });

  const nextStore = await loadStore(fakes);

  expect(nextStore.getState().settings.thresholdM).toBe(200);
});

test('keeps a change in memory and reports it when the write fails', async () => {
  const fakes = createFakeServices();
  const store = await loadStore(fakes);
  fakes.disk.failAtWrite(1);

  await store.getState().updateSettings({ sound: false });

  expect(store.getState()).toMatchObject({
    settings: { sound: false },
    storageError: 'writeFailed',
  });
});

test('reports an unreadable record without overwriting it', async () => {
  const fakes = createFakeServices();
  await fakes.keyValueStore.setItem('settings/current', '{');

  const store = await loadStore(fakes);

  expect(store.getState().storageError).toBe('unreadable');
  expect(await fakes.keyValueStore.listEntries('')).toEqual([['settings/current', '{']]);
});
