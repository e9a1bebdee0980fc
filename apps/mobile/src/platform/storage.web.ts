import { createMemoryStore } from '@shooting/sync/store/key-value-store';
import { deleteDB, openDB, unwrap, type IDBPDatabase } from 'idb';
import type { OpenDeviceStore } from '@/platform/storage.types';

type Database = IDBPDatabase<{ values: { key: string; value: string } }>;

/** Opening the next version closes every other tab's connection, so only one tab writes. */
async function takeOver(
  name: string,
  onDisplaced: () => void
): Promise<Database> {
  const latest = await openDB(name, undefined, {
    blocking: () => latest.close()
  });

  latest.close();

  const database: Database = await openDB(name, latest.version + 1, {
    upgrade(upgrading) {
      if (!upgrading.objectStoreNames.contains('values')) {
        upgrading.createObjectStore('values');
      }
    },
    blocking() {
      database.close();
      onDisplaced();
    }
  });

  return database;
}

/** IndexedDB behind a copy in memory, since MMKV's own web store is full at 5 MB. */
export const openDeviceStore: OpenDeviceStore = async (name, onDisplaced) => {
  const database = await takeOver(name, onDisplaced);
  const { store: values } = database.transaction('values');
  const [keys, texts] = await Promise.all([
    values.getAllKeys(),
    values.getAll()
  ]);
  const copy = createMemoryStore(
    new Map(keys.map((key, at) => [key, texts[at] ?? '']))
  );

  // Asks the browser not to evict results that are not uploaded yet.
  void navigator.storage?.persist();

  return {
    ...copy,
    async write(entries) {
      const transaction = database.transaction('values', 'readwrite');
      // The bare store, because a promise for each of thousands of entries is slow.
      const target = unwrap(transaction).objectStore('values');

      for (const [key, value] of entries) {
        if (value === null) {
          target.delete(key);
        } else {
          target.put(value, key);
        }
      }

      await transaction.done;
      await copy.write(entries);
    },
    close: () => database.close(),
    async destroy() {
      database.close();
      await deleteDB(name);
    }
  };
};
