import { changeOwner } from '@shooting/domain/changes/change-owner';
import { pickState } from '../protocol/record-state';
import { editRecord } from './local-edit';
import type { RecordStore } from './record-store';

/**
 * Copies a store into another account of the same person, for when a server lost the first one.
 * What the new account already has is left alone, so running it again after a kill is harmless.
 */
export function carryOver(
  from: RecordStore,
  to: RecordStore,
  toUserId: string
): Promise<void> {
  const records = from.database.listAddresses().flatMap(address => {
    const record = from.database.read(address);

    return record?.data ? { ...address, ...pickState(record) } : [];
  });

  return to.database.write('undo', batch => {
    for (const record of changeOwner(records, toUserId)) {
      if (!batch.read(record)) {
        editRecord(batch, record, pickState(record));
      }
    }
  });
}
