import { withUnknownFields } from '@shooting/domain/changes/unknown-fields';
import { KIND_RULES } from '@shooting/domain/kind-rules';
import {
  assertRecordId,
  InvalidRecordError,
  parseRecordCopy
} from '@shooting/domain/schemas/kinds';
import {
  listEditIds,
  MAX_EDIT_IDS,
  recordKey,
  toRevision,
  type Change,
  type Operation,
  type OperationResult,
  type RecordAddress,
  type RecordState
} from './messages';
import {
  isSourceHeld,
  isSameState,
  pickState,
  toTombstone,
  withSourcePart
} from './record-state';

export interface Row extends RecordAddress, RecordState {
  rev: number;
  /** 0 for a source's record that the user has not touched. */
  editRev: number;
  /** The version from before the last restore that this row descends from; else 0. */
  forkRev: number;
  editIds?: string[];
  /** Of the operation that made the record, which spares most records a second row. */
  firstReceipt?: Receipt;
}

export interface Receipt {
  opId: string;
  rev: number;
  editRev: number;
}

/** What a batch needs of one user's data, read while holding the lock on their counter. */
export interface Ledger {
  epoch: number;
  lastRev: number;
  /** By `recordKey`: the rows that the operations name. */
  rows: ReadonlyMap<string, Row>;
  /** By operation id, besides those that the rows hold. */
  receipts: ReadonlyMap<string, Receipt>;
}

/** The caller commits the rows, the receipts and the counter together. */
export interface BatchOutcome {
  results: OperationResult[];
  rows: Row[];
  receipts: Receipt[];
  lastRev: number;
}

export function toChange(row: Row): Change {
  return {
    kind: row.kind,
    id: row.id,
    ...toRevision(row.rev, row.editRev),
    ...pickState(row),
    ...(row.editIds && { editIds: row.editIds })
  };
}

function parseState(operation: Operation, row: Row | undefined): RecordState {
  const { kind, id, deletedAt } = operation;
  const data = withSourcePart(kind, operation.data, row);

  if (deletedAt && !toTombstone(kind, data, deletedAt).data) {
    assertRecordId(kind, id);

    return { data: null, deletedAt };
  }

  return pickState({
    data: withUnknownFields(
      kind,
      parseRecordCopy(kind, id, data, row?.data),
      data
    ),
    deletedAt
  });
}

/** Why an operation may not replace the row, if it may not. */
function findRefusal(
  operation: Operation,
  row: Row,
  epoch: number
): 'conflict' | 'superseded' | undefined {
  const { kind, baseRev, isRecovery } = operation;
  const mine = listEditIds(operation);
  const theirs = row.editIds ?? [];

  if (theirs.includes(mine.at(-1) ?? '')) {
    return 'superseded';
  }

  if (
    mine.includes(theirs.at(-1) ?? '') ||
    (isRecovery ? row.editRev < baseRev : row.editRev <= baseRev)
  ) {
    return undefined;
  }

  if (
    isRecovery &&
    (row.editRev < epoch ||
      row.forkRev >= baseRev ||
      KIND_RULES[kind]?.mergesUnasked)
  ) {
    return 'superseded';
  }

  // Two deletions never conflict, and one for good outranks the other.
  if (row.deletedAt && operation.deletedAt) {
    return operation.data ? 'superseded' : undefined;
  }

  return 'conflict';
}

function createRow(
  operation: Operation,
  state: RecordState,
  row: Row | undefined,
  rev: number,
  epoch: number
): Row {
  const { opId, kind, id, baseRev, isRecovery } = operation;
  const own = listEditIds(operation);
  const replaced = row?.editIds?.filter(each => !own.includes(each)) ?? [];
  // A recovered version keeps its number, so other devices' copies still compare with it.
  const editRev = isRecovery && baseRev >= (row?.editRev ?? 0) ? baseRev : rev;

  return {
    kind,
    id,
    ...state,
    rev,
    editRev,
    firstReceipt: row ? row.firstReceipt : { opId, rev, editRev },
    forkRev: baseRev < epoch ? baseRev : (row?.forkRev ?? 0),
    ...(own.length > 0 && {
      editIds: [...replaced, ...own].slice(-MAX_EDIT_IDS)
    })
  };
}

/** The rules of every write, for the server and for its fake. */
export function applyOperations(
  ledger: Ledger,
  operations: readonly Operation[]
): BatchOutcome {
  const rows = new Map<string, Row>();
  const receipts = new Map<string, Receipt>();
  let { lastRev } = ledger;

  function applied(
    { rev, editRev }: Receipt,
    current: Row | undefined
  ): OperationResult {
    return {
      outcome: 'applied',
      ...toRevision(rev, editRev),
      ...(current && { current: toChange(current) })
    };
  }

  function apply(operation: Operation): OperationResult {
    const { opId, kind } = operation;
    const key = recordKey(operation);
    let row = rows.get(key) ?? ledger.rows.get(key);
    const known =
      row?.firstReceipt?.opId === opId
        ? row.firstReceipt
        : (receipts.get(opId) ?? ledger.receipts.get(opId));

    if (known) {
      return applied(known, row);
    }

    const outcome = row && findRefusal(operation, row, ledger.epoch);

    // An edit leaves out the source's part, which a record deleted for good cannot give back.
    if (row && outcome && !row.data) {
      return { outcome, current: toChange(row) };
    }

    const state = parseState(operation, row);
    const isRepeat = row !== undefined && isSameState(row, state);

    if (row && outcome && (!isRepeat || operation.isRecovery)) {
      return {
        outcome: isRepeat ? 'superseded' : outcome,
        current: toChange(row)
      };
    }

    if (!row || !isRepeat || row.editRev < operation.baseRev) {
      row = createRow(operation, state, row, ++lastRev, ledger.epoch);
      rows.set(key, row);
    }

    const receipt = { opId, rev: row.rev, editRev: row.editRev };

    if (row.firstReceipt?.opId !== opId) {
      receipts.set(opId, receipt);
    }

    return applied(
      receipt,
      isRepeat || isSourceHeld(kind, row) ? row : undefined
    );
  }

  const results = operations.map((operation): OperationResult => {
    try {
      return apply(operation);
    } catch (error) {
      if (error instanceof InvalidRecordError) {
        return {
          outcome: 'rejected',
          code: 'invalid_record',
          message: error.message
        };
      }

      throw error;
    }
  });

  return {
    results,
    rows: [...rows.values()],
    receipts: [...receipts.values()],
    lastRev
  };
}
