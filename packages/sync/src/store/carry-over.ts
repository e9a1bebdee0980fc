import { changeOwner, listNewIds } from '@shooting/domain/changes/change-owner';
import { replaceIds } from '@shooting/domain/changes/record-ids';
import { pickState } from '../protocol/record-state';
import { editRecord } from './local-edit';
import type { RecordStore } from './record-store';
import { PREFIX } from './store-format';

interface OwnedStore {
  store: RecordStore;
  userId: string;
}

/** Of a session deleted for good only the id is left, which cannot be derived anew. Imports look for it by this setting. */
function addFormerUser(from: OwnedStore, to: OwnedStore): Promise<void> {
  const earlier = [to, from].flatMap(
    ({ store }) =>
      (store.get('settings', 'formerUserIds')?.value ?? []) as string[]
  );

  return to.store.save('settings', 'formerUserIds', {
    value: [...new Set([...earlier, from.userId])]
  });
}

/**
 * Copies a store into another account of the same person, for when a server lost the first one.
 * What the new account already has is left alone, so running it again after a kill is harmless.
 */
export async function carryOver(
  from: OwnedStore,
  to: OwnedStore
): Promise<void> {
  const { database, local } = from.store;
  const records = database.listAddresses().flatMap(address => {
    const record = database.read(address);

    return record ? { ...address, ...pickState(record) } : [];
  });
  const newIds = listNewIds(records, to.userId);
  const unfinished = local
    .listDraftNames()
    .map(name => PREFIX.local + name)
    .concat([...database.conflictKeys])
    .map(key => replaceIds({ key, value: database.value(key) }, newIds));

  await addFormerUser(from, to);
  await to.store.database.write('undo', batch => {
    for (const record of changeOwner(records, newIds)) {
      if (!batch.read(record)) {
        editRecord(batch, record, pickState(record));
      }
    }

    for (const { key, value } of unfinished) {
      if (to.store.database.value(key) === undefined) {
        batch.setValue(key, value);
      }
    }
  });
}
