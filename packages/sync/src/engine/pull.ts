import type { Change, RecordAddress } from '../protocol/messages';
import { isSameState, pickState } from '../protocol/record-state';
import type { Batch, LocalDatabase } from '../store/local-database';
import type { LocalRecord } from '../store/store-format';

/** A kind that only a later release knows is kept too, ready for the upgrade. */
function toAddress({ kind, id }: Change): RecordAddress {
  return { kind, id } as RecordAddress;
}

export function takeChange(
  batch: Batch,
  change: Change,
  local: LocalRecord | undefined
): void {
  const record = {
    ...pickState(change),
    rev: change.rev,
    editRev: change.editRev,
    editIds: change.editIds
  };

  batch[local && isSameState(local, change) ? 'mark' : 'put'](
    toAddress(change),
    record
  );
}

/** A dirty record is left alone: the answer to its own operation brings the server's copy. */
export function takeChanges(batch: Batch, changes: readonly Change[]): void {
  for (const change of changes) {
    const local = batch.read(toAddress(change));

    if (!local?.dirty && local?.rev !== change.rev) {
      takeChange(batch, change, local);
    }
  }
}

/** After the server was restored from a backup: queues again every version that it lost. */
export function queueLostVersions(
  batch: Batch,
  database: LocalDatabase,
  floor: number
): void {
  for (const address of database.listAddresses()) {
    const record = batch.read(address);

    // It has no base any more: the server may have lost that version too.
    if (record && record.rev > floor) {
      batch.mark(address, {
        ...pickState(record),
        rev: 0,
        editRev: record.editRev ?? record.rev,
        editIds: record.editIds,
        dirty: true,
        needsRecovery: !record.dirty,
        // Another device may bring back what it carried, and later edits build on that.
        sent: record.sent
      });
    }
  }
}
