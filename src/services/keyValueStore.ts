/** Storage for small records. Each write is atomic. Android allows 6 MB in total. */
export interface KeyValueStore {
  listEntries: (keyPrefix: string) => Promise<[key: string, value: string][]>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}
