/** A null value removes the key. */
export type Entry = readonly [key: string, value: string | null];

export interface KeyValueStore {
  read(key: string): string | undefined;
  keys(): string[];
  /** Writes in order, one call at a time. A kill or a failure may stop it after any entry. */
  write(entries: readonly Entry[]): Promise<void>;
  /** Until this resolves, `read` and `keys` may lack those for which `isBulkKey` holds. */
  loadBulk?: () => Promise<void>;
}

/** The device refused a write, most often because it is full. */
export class StorageError extends Error {
  override name = 'StorageError';
}

export function createMemoryStore(
  values = new Map<string, string>()
): KeyValueStore {
  return {
    read: key => values.get(key),
    keys: () => [...values.keys()],
    async write(entries) {
      for (const [key, value] of entries) {
        if (value === null) {
          values.delete(key);
        } else {
          values.set(key, value);
        }
      }
    }
  };
}
