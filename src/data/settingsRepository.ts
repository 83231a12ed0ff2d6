import { z } from 'zod';

import type { Result } from '@core/result';
import { DEFAULT_SETTINGS, type Settings, THRESHOLD_OPTIONS_M } from '@core/settings/settings';
import type { Services } from '@services/services';

import { createRecordCollection } from './recordCollection';

const RECORD_ID = 'current';

const settingsSchema: z.ZodType<Settings> = z.object({
  thresholdM: z.literal(THRESHOLD_OPTIONS_M),
  sound: z.boolean(),
  vibration: z.boolean(),
  orientation: z.enum(['north', 'heading']),
  units: z.enum(['metric', 'imperial']),
  keepAwake: z.boolean(),
  gpsMode: z.enum(['precise', 'saver']),
  backgroundAlerts: z.boolean(),
  shouldOfferBackgroundAlerts: z.boolean(),
  theme: z.enum(['system', 'light', 'dark']),
});

interface SettingsRepository {
  /** Resolves to the defaults when nothing has been saved. */
  loadSettings: () => Promise<Result<Settings, 'unreadable'>>;
  saveSettings: (settings: Settings) => Promise<void>;
}

export function createSettingsRepository(
  services: Pick<Services, 'keyValueStore' | 'logger'>,
): SettingsRepository {
  const collection = createRecordCollection(services, {
    name: 'settings',
    formatVersion: 1,
    schema: settingsSchema,
  });

  return {
    async loadSettings() {
      const { records, unreadableIds } = await collection.listRecords();
      if (unreadableIds.length > 0) return { ok: false, code: 'unreadable' };
      return { ok: true, value: records.at(0) ?? DEFAULT_SETTINGS };
    },
    saveSettings: (settings) => collection.saveRecord(RECORD_ID, settings),
  };
}
