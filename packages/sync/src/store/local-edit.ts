import { KIND_RULES } from '@shooting/domain/kind-rules';
import {
  listEditIds,
  type RecordAddress,
  type RecordState
} from '../protocol/messages';
import { isSameState, pickState } from '../protocol/record-state';
import type { Batch } from './local-database';
import type { LocalRecord } from './store-format';

/** The base is for a merge, and an operation on its way is sent again as it was. */
function keepEarlierStates(record: LocalRecord | undefined) {
  return {
    editIds: record?.editIds,
    base: record?.dirty ? record.base : pickState(record ?? { data: null }),
    sent: record?.sent && {
      ...record.sent,
      state: record.sent.state ?? pickState(record)
    }
  };
}

/**
 * A deletion for good keeps no content, so an unanswered operation cannot be sent again.
 * Naming it puts the deletion after it, whether or not the server got it.
 */
function nameEarlierStates(record: LocalRecord | undefined) {
  const { editIds, sent } = record ?? {};

  return { editIds: sent ? listEditIds({ ...sent, editIds }) : editIds };
}

/** Queues a new state for upload. */
export function editRecord(
  batch: Batch,
  address: RecordAddress,
  state: RecordState
): void {
  const record = batch.read(address);

  if (record && isSameState(record, state)) {
    return;
  }

  const isForGood = !state.data && KIND_RULES[address.kind]?.deletion;

  batch.put(address, {
    ...state,
    rev: record?.rev ?? 0,
    editRev: record?.editRev,
    dirty: true,
    ...(isForGood ? nameEarlierStates(record) : keepEarlierStates(record))
  });
}
