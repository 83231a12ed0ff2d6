import { z } from 'zod';

import type { Services } from '@services/services';

interface RecordFormat<Value> {
  /** Records are stored under the key `<name>/<id>`. */
  name: string;
  formatVersion: number;
  schema: z.ZodType<Value>;
}

export interface RecordListing<Value> {
  records: Value[];
  /** Ids of the records that are corrupt or have another format version. They stay stored. */
  unreadableIds: string[];
}

export interface RecordCollection<Value> {
  listRecords: () => Promise<RecordListing<Value>>;
  saveRecord: (id: string, value: Value) => Promise<void>;
  deleteRecord: (id: string) => Promise<void>;
}

/** Stores each record under its own key, so that a corrupt record affects no other. */
export function createRecordCollection<Value>(
  { keyValueStore, logger }: Pick<Services, 'keyValueStore' | 'logger'>,
  { name, formatVersion, schema }: RecordFormat<Value>,
): RecordCollection<Value> {
  const keyPrefix = `${name}/`;
  const envelopeSchema = z.object({ formatVersion: z.literal(formatVersion), data: schema });

  return {
    async listRecords() {
      const listing: RecordListing<Value> = { records: [], unreadableIds: [] };
      for (const [key, json] of await keyValueStore.listEntries(keyPrefix)) {
        try {
          listing.records.push(envelopeSchema.parse(JSON.parse(json)).data);
        } catch (error) {
          logger.logError(`Record ${key} is not valid in format version ${formatVersion}`, error);
          listing.unreadableIds.push(key.slice(keyPrefix.length));
        }
      }
      return listing;
    },
    saveRecord: (id, value) =>
      keyValueStore.setItem(keyPrefix + id, JSON.stringify({ formatVersion, data: value })),
    deleteRecord: (id) => keyValueStore.removeItem(keyPrefix + id),
  };
}
