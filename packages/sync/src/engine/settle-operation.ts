import { KIND_RULES } from '@shooting/domain/kind-rules';
import {
  listEditIds,
  toRevision,
  type Change,
  type Operation,
  type OperationResult
} from '../protocol/messages';
import {
  isSameState,
  isSourceHeld,
  pickState,
  withSourcePart
} from '../protocol/record-state';
import type { Batch } from '../store/local-database';
import { planRestore } from '../store/merge-states';
import { PREFIX, type Conflict, type LocalRecord } from '../store/store-format';
import { takeChange } from './pull';

/** The server's copy wins. The losing one is kept first, unless the server's holds all its changes. */
function settleConflict(
  batch: Batch,
  { kind, id, opId }: Operation,
  record: LocalRecord,
  current: Change
): void {
  const mergesUnasked = KIND_RULES[kind]?.mergesUnasked;
  const conflict: Conflict = {
    conflictId: opId,
    kind,
    id,
    mine: pickState(record),
    // With no base the losing copy would replace the server's whole, and nobody would be told.
    base: record.base ?? (mergesUnasked ? { data: null } : undefined)
  };
  const restored = planRestore(conflict, pickState(current));

  if (isSameState(restored, current)) {
    takeChange(batch, current, record);
  } else if (mergesUnasked) {
    batch.put(conflict, {
      ...restored,
      rev: current.rev,
      editRev: current.editRev,
      editIds: current.editIds,
      dirty: true,
      base: pickState(current)
    });
  } else {
    batch.setValue(PREFIX.conflict + opId, conflict);
    takeChange(batch, current, record);
  }
}

export function settleOperation(
  batch: Batch,
  operation: Operation,
  result: OperationResult
): void {
  const { kind, opId } = operation;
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
    settleConflict(batch, operation, record, result.current);
  } else if (!isEditedSince && result.current) {
    takeChange(batch, result.current, record);
  } else if (result.outcome !== 'applied') {
    const editIds = listEditIds(operation);
    const isOnServer = result.current.editIds?.includes(editIds.at(-1) ?? '');

    batch.mark(operation, {
      ...unsent,
      editIds,
      base: isOnServer ? record.sent.state : record.base
    });
  } else {
    const settled = {
      ...pickState(record),
      ...toRevision(result.rev, result.editRev ?? result.rev),
      editIds: listEditIds(operation),
      ...(isEditedSince && { dirty: true, base: record.sent.state })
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
