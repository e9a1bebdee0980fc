import { KIND_RULES } from '@shooting/domain/kind-rules';
import {
  recordKey,
  type Operation,
  type RecordAddress
} from '../protocol/messages';
import { isSourceHeld, pickState } from '../protocol/record-state';
import type { Batch, LocalDatabase } from '../store/local-database';
import type { LocalRecord } from '../store/store-format';

/** Three bytes a character, at worst, stay under the server's limit on a request. */
const BATCH_CHARACTERS = 1_200_000;

function toOperation(
  { kind, id }: RecordAddress,
  record: LocalRecord,
  sent: NonNullable<LocalRecord['sent']>
): Operation {
  const state = sent.state ?? pickState(record);
  const userPart =
    record.rev > 0 &&
    state.data &&
    isSourceHeld(kind, record.base) &&
    KIND_RULES[kind]?.source?.withoutSourcePart(state.data);

  return {
    opId: sent.opId,
    kind,
    id,
    baseRev: record.editRev ?? record.rev,
    editIds: record.editIds,
    isRecovery: sent.isRecovery,
    isLeftOver: record.base ? undefined : true,
    ...state,
    ...(userPart && { data: userPart })
  };
}

/** The queue without the records that were refused or are already on their way. */
export function* listSendable(
  { queue }: LocalDatabase,
  onItsWay: readonly Operation[] = []
): Generator<RecordAddress> {
  const taken = new Set(onItsWay.map(recordKey));

  for (const [key, record] of queue) {
    if (!record.problem && !taken.has(key)) {
      yield record;
    }
  }
}

/** Notes each operation on its record. The batch must be on the device before they are sent. */
export function takeOperations(
  batch: Batch,
  queue: Iterable<RecordAddress>,
  most: number,
  batchId: string
): Operation[] {
  const operations: Operation[] = [];
  let characters = 0;

  for (const address of queue) {
    const record = batch.read(address);

    if (!record) {
      continue;
    }

    const sent = record.sent ?? {
      opId: `${batchId}.${operations.length}`,
      isRecovery: record.needsRecovery
    };
    const operation = toOperation(address, record, sent);

    if (!record.sent) {
      batch.mark(address, { ...record, sent });
    }

    operations.push(operation);
    characters += batch.measure(address);

    if (operations.length === most || characters > BATCH_CHARACTERS) {
      break;
    }
  }

  return operations;
}
