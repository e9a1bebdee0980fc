import type { RecordStore } from '@shooting/sync/store/record-store';
import {
  changeParts,
  markUndone,
  saveJournal,
  type Journal
} from './import-journal';

const LOCAL_INDEX = 'imports';
const LOCAL_UNDONE = 'imports/undone';

/** Journals were first kept as local values, and then held updates of sessions only. */
async function moveLocalJournals(store: RecordStore): Promise<void> {
  const { local } = store;
  const index = local.get<{ importedAt: number }[]>(LOCAL_INDEX);

  if (!index) {
    return;
  }

  for (const { importedAt } of index) {
    const name = `imports/${importedAt}`;
    const journal = local.get<Journal>(name);

    if (journal) {
      await saveJournal(store, importedAt, {
        ...journal,
        updated: journal.updated.map(each => ({ ...each, kind: 'sessions' }))
      });
      await local.set(name, undefined);
    }
  }

  await markUndone(store, 0, local.get<string[]>(LOCAL_UNDONE) ?? []);
  await local.set(LOCAL_UNDONE, undefined);
  await local.set(LOCAL_INDEX, undefined);
}

/** Of a record that is deleted for good, no journal keeps any content. */
export async function tidyJournals(store: RecordStore): Promise<void> {
  await moveLocalJournals(store);
  await changeParts(store, ({ importedAt, updated: all = [] }) => {
    const updated = all.filter(
      each => store.database.read(each)?.data !== null
    );

    if (updated.length === all.length) {
      return undefined;
    }

    return updated.length > 0 ? { importedAt, updated } : null;
  });
}
