import {
  createMemoryStore,
  type Entry
} from '@shooting/sync/store/key-value-store';
import { once } from 'es-toolkit/function';
import { sumBy } from 'es-toolkit/math';
import { deleteDB, openDB, type IDBPDatabase } from 'idb';
import {
  countCharacters,
  Rows,
  type Part,
  type Row,
  type RowKey
} from '@/platform/storage-rows.web';
import type { OpenDeviceStore } from '@/platform/storage.types';

/** Release 0.1 stored a row for each key, and 0.2 one for each write. They sort in that order, before today's. */
type Database = IDBPDatabase<{
  values: {
    key: string | [version: number, place: number] | RowKey;
    value: string | readonly Entry[];
  };
}>;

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

function readRange(database: Database, range: IDBKeyRange) {
  const { store } = database.transaction('values');

  return Promise.all([store.getAllKeys(range), store.getAll(range)]);
}

/** IndexedDB behind a copy in memory, since MMKV's own web store is full at 5 MB. */
export const openDeviceStore: OpenDeviceStore = async (name, onDisplaced) => {
  const database = await takeOver(name, onDisplaced);
  const rows = new Rows(database.version);

  async function load(part: Part): Promise<void> {
    const range = IDBKeyRange.bound([part], [part, Infinity]);
    const [keys, values] = await readRange(database, range);
    const added = (values as Row['pairs'][]).map((pairs, at) => ({
      key: keys[at] as RowKey,
      pairs,
      characters: sumBy(pairs, countCharacters)
    }));

    rows.apply({ added, removed: [] });
  }

  const loadBulk = once(() => load('bulk'));

  async function write(entries: readonly Entry[], replaced?: IDBKeyRange) {
    await loadBulk();

    const change = rows.plan(entries);
    const { store, done } = database.transaction('values', 'readwrite');

    await Promise.all([
      ...change.added.map(({ key, pairs }) => store.add(pairs, key)),
      ...change.removed.map(({ key }) => store.delete(key)),
      replaced && store.delete(replaced),
      done
    ]);
    rows.apply(change);
  }

  const earlier = IDBKeyRange.upperBound(['']);
  const [[oldKeys, oldRows]] = await Promise.all([
    readRange(database, earlier),
    load('start')
  ]);

  if (oldRows.length > 0) {
    await write(
      oldRows.flatMap((row, at) =>
        typeof row === 'string' ? [[String(oldKeys[at]), row] as const] : row
      ),
      earlier
    );
  }

  // Asks the browser not to evict results that are not uploaded yet.
  void navigator.storage?.persist();

  return {
    ...createMemoryStore(rows.values),
    loadBulk,
    write,
    close: () => database.close(),
    async destroy() {
      database.close();
      await deleteDB(name);
    }
  };
};

/** Clearing a site's data takes its sign-in too. */
export const wasRemovedWithApp = (_name: string): boolean => false;
