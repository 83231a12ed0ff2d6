import { createStore, type StoreApi } from 'zustand/vanilla';

import { DEFAULT_SETTINGS, type Settings } from '@core/settings/settings';
import { createSettingsRepository } from '@data/settingsRepository';
import type { Services } from '@services/services';

interface SettingsState {
  settings: Settings;
  /** Why `settings` differs from the stored record, or null when it does not. */
  storageError: 'unreadable' | 'writeFailed' | null;
  loadSettings: () => Promise<void>;
  /** Applies `patch` at once. If the write fails, the change holds until the app closes. */
  updateSettings: (patch: Partial<Settings>) => Promise<void>;
}

export type SettingsStore = StoreApi<SettingsState>;

export function createSettingsStore(
  services: Pick<Services, 'keyValueStore' | 'logger'>,
): SettingsStore {
  const repository = createSettingsRepository(services);

  return createStore<SettingsState>((set, get) => ({
    settings: DEFAULT_SETTINGS,
    storageError: null,

    async loadSettings() {
      try {
        const result = await repository.loadSettings();
        set(result.ok ? { settings: result.value } : { storageError: result.code });
      } catch (error) {
        services.logger.logError('Failed to read the settings record', error);
        set({ storageError: 'unreadable' });
      }
    },

    async updateSettings(patch) {
      const settings = { ...get().settings, ...patch };
      set({ settings });
      try {
        await repository.saveSettings(settings);
        set({ storageError: null });
      } catch (error) {
        services.logger.logError('Failed to write the settings record', error);
        set({ storageError: 'writeFailed' });
      }
    },
  }));
}
