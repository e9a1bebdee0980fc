import {
  createMemoryStore,
  type KeyValueStore
} from '../../src/store/key-value-store';
import { isBulkKey } from '../../src/store/store-format';

/** As a browser's, it lacks the bulk until that is asked for. */
export function createLateDevice(values: Map<string, string>): KeyValueStore {
  let isLoaded = false;
  const isRead = (key: string) => isLoaded || !isBulkKey(key);

  return {
    ...createMemoryStore(values),
    read: key => (isRead(key) ? values.get(key) : undefined),
    keys: () => [...values.keys()].filter(isRead),
    loadBulk: async () => void (isLoaded = true)
  };
}
