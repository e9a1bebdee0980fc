import { createMemoryStore } from '@shooting/sync/store/key-value-store';
import { debounce } from 'es-toolkit/function/debounce';
import { deleteDB, openDB, unwrap, type IDBPDatabase } from 'idb';
import type { OpenDeviceStore } from '@/platform/storage.types';

type Values = Map<string, string>;

/** The row at FOLDED holds every value at one moment. The others are writes since, with null for a removal. */
type Database = IDBPDatabase<{
  values: { key: string; value: Values | string | null };
}>;

/** The empty key is read first. */
const FOLDED = '';
/** IndexedDB reads one large row many times faster than thousands of small ones. */
const FOLD_FROM_ROWS = 500;
const FOLD_AFTER_QUIET_MS = 500;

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

async function readAll(database: Database) {
  const { store } = database.transaction('values');
  const [keys, rows] = await Promise.all([store.getAllKeys(), store.getAll()]);
  let values: Values = new Map();

  keys.forEach((key, at) => {
    const row = rows[at];

    if (typeof row === 'string') {
      values.set(key, row);
    } else if (row) {
      values = row;
    } else {
      values.delete(key);
    }
  });

  return { values, rowCount: keys.length };
}

/** All of the change or none of it. */
async function transact(
  database: Database,
  change: (store: IDBObjectStore) => void
): Promise<void> {
  const transaction = database.transaction('values', 'readwrite');

  // The bare store, because a promise for each of thousands of entries is slow.
  change(unwrap(transaction).objectStore('values'));
  await transaction.done;
}

/** IndexedDB behind a copy in memory, since MMKV's own web store is full at 5 MB. */
export const openDeviceStore: OpenDeviceStore = async (name, onDisplaced) => {
  const database = await takeOver(name, onDisplaced);
  const { values, rowCount } = await readAll(database);
  const copy = createMemoryStore(values);
  let looseRows = rowCount;
  let openWrites = 0;

  const foldSoon = debounce(() => {
    // The copy lacks a write that is under way, so folding now would drop it.
    if (openWrites === 0 && looseRows >= FOLD_FROM_ROWS) {
      looseRows = 0;
      transact(database, store => {
        store.put(values, FOLDED);
        store.delete(IDBKeyRange.lowerBound(FOLDED, true));
      })
        // A failed fold leaves the rows as they were.
        .catch(() => undefined);
    }
  }, FOLD_AFTER_QUIET_MS);

  foldSoon();
  // Asks the browser not to evict results that are not uploaded yet.
  void navigator.storage?.persist();

  return {
    ...copy,
    async write(entries) {
      openWrites += 1;

      try {
        await transact(database, store =>
          entries.forEach(([key, value]) => store.put(value, key))
        );
        await copy.write(entries);
        looseRows += entries.length;
      } finally {
        openWrites -= 1;
        foldSoon();
      }
    },
    close: () => database.close(),
    async destroy() {
      database.close();
      await deleteDB(name);
    }
  };
};
