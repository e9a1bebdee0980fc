import {
  createMemoryStore,
  type Entry
} from '@shooting/sync/store/key-value-store';
import { deleteDB, openDB, type IDBPDatabase } from 'idb';
import type { OpenDeviceStore } from '@/platform/storage.types';

/**
 * A log with one row for each write, since IndexedDB is slow with many small rows.
 * Release 0.1 stored a row for each key. Those are read first: text sorts before arrays.
 */
type Database = IDBPDatabase<{
  values: {
    key: string | [version: number, place: number];
    value: string | readonly Entry[];
  };
}>;

/** A longer log is replaced by a single row when the store opens. */
const MAX_ROWS = 500;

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

async function replay(database: Database) {
  const { store } = database.transaction('values');
  const [keys, rows] = await Promise.all([store.getAllKeys(), store.getAll()]);
  const values = new Map<string, string>();
  const copy = createMemoryStore(values);

  await copy.write(
    rows.flatMap((row, at) =>
      typeof row === 'string' ? [[String(keys[at]), row] as const] : row
    )
  );

  return { copy, values, rowCount: rows.length };
}

/** IndexedDB behind a copy in memory, since MMKV's own web store is full at 5 MB. */
export const openDeviceStore: OpenDeviceStore = async (name, onDisplaced) => {
  const database = await takeOver(name, onDisplaced);
  const { copy, values, rowCount } = await replay(database);
  let place = 0;

  // Each opening raises the version, so these keys follow all earlier ones.
  const nextKey = (): [number, number] => [database.version, place++];

  if (rowCount > MAX_ROWS) {
    const { store, done } = database.transaction('values', 'readwrite');
    const key = nextKey();

    // If this fails, the log stays as it was.
    Promise.all([
      store.add([...values], key),
      store.delete(IDBKeyRange.upperBound(key, true)),
      done
    ]).catch(() => undefined);
  }

  // Asks the browser not to evict results that are not uploaded yet.
  void navigator.storage?.persist();

  return {
    ...copy,
    async write(entries) {
      await database.add('values', entries, nextKey());
      await copy.write(entries);
    },
    close: () => database.close(),
    async destroy() {
      database.close();
      await deleteDB(name);
    }
  };
};

/** Clearing a site's data takes its sign-in too. */
export const wasRemovedWithApp = (_name: string): boolean => false;
