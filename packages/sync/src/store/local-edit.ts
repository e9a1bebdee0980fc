import { KIND_RULES } from '@shooting/domain/kind-rules';
import type { RecordAddress, RecordState } from '../protocol/messages';
import { isSameState, pickState } from '../protocol/record-state';
import type { Batch } from './local-database';

/** Queues a new state for upload, without disturbing an operation that is already on its way. */
export function editRecord(
  batch: Batch,
  address: RecordAddress,
  state: RecordState
): void {
  const record = batch.read(address);

  if (record && isSameState(record, state)) {
    return;
  }

  const base = record?.dirty
    ? record.base
    : pickState(record ?? { data: null });
  const isForGood = !state.data && KIND_RULES[address.kind]?.deletion;

  batch.put(address, {
    ...state,
    rev: record?.rev ?? 0,
    editRev: record?.editRev,
    editIds: record?.editIds,
    dirty: true,
    // A deletion for good has nothing to merge, and its base would keep the content.
    base: isForGood ? undefined : base,
    sent: record?.sent && {
      ...record.sent,
      state: record.sent.state ?? pickState(record)
    }
  });
}
