import { SOURCE_RULES } from '@shooting/domain/source-rules';
import {
  recordKey,
  revisionOf,
  type Operation,
  type OperationResult,
  type RecordAddress
} from '../protocol/messages';
import {
  isSameState,
  isSourceHeld,
  stateOf,
  withSourcePart
} from '../protocol/record-state';
import type { Batch, LocalDatabase } from '../store/local-database';
import { PREFIX, type Conflict, type LocalRecord } from '../store/store-format';
import { takeChange } from './pull';

/** Three bytes a character, at worst, stay under the server's limit on a request. */
const BATCH_CHARACTERS = 1_200_000;

function operationOf(
  { kind, id }: RecordAddress,
  record: LocalRecord,
  sent: NonNullable<LocalRecord['sent']>
): Operation {
  const state = sent.state ?? stateOf(record);
  const userPart =
    record.rev > 0 &&
    state.data &&
    isSourceHeld(kind, state) &&
    SOURCE_RULES[kind]?.withoutSourcePart(state.data);

  return {
    opId: sent.opId,
    kind,
    id,
    baseRev: record.editRev ?? record.rev,
    isRecovery: sent.isRecovery,
    ...state,
    ...(userPart && { data: userPart })
  };
}

/** The queue without the records that were refused or are already on their way. */
export function* sendable(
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
    const operation = operationOf(address, record, sent);

    if (!record.sent) {
      batch.mark(address, { ...record, sent });
    }

    operations.push(operation);
    characters += JSON.stringify(operation).length;

    if (operations.length === most || characters > BATCH_CHARACTERS) {
      break;
    }
  }

  return operations;
}

export function settleOperation(
  batch: Batch,
  operation: Operation,
  result: OperationResult
): void {
  const { kind, id, opId } = operation;
  const record = batch.read(operation);

  if (record?.sent?.opId !== opId) {
    return;
  }

  const isEditedSince =
    record.sent.state !== undefined && !isSameState(record.sent.state, record);
  const unsent = { ...record, sent: undefined };

  if (result.outcome === 'rejected') {
    batch.mark(
      operation,
      isEditedSince ? unsent : { ...unsent, problem: result.code }
    );
  } else if (result.outcome === 'conflict') {
    if (!isSameState(record, result.current)) {
      batch.setValue(PREFIX.conflict + opId, {
        conflictId: opId,
        kind,
        id,
        mine: stateOf(record)
      } satisfies Conflict);
    }

    takeChange(batch, result.current, record);
  } else if (!isEditedSince && result.current) {
    takeChange(batch, result.current, record);
  } else if (result.outcome !== 'applied') {
    batch.mark(operation, unsent);
  } else {
    const revision = revisionOf(result.rev, result.editRev ?? result.rev);
    const settled = {
      ...stateOf(record),
      ...revision,
      dirty: isEditedSince || undefined
    };

    if (isSourceHeld(kind, result.current)) {
      batch.put(operation, {
        ...settled,
        data: withSourcePart(kind, record.data, result.current)
      });
    } else {
      batch.mark(operation, settled);
    }
  }
}
