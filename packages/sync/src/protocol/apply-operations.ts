import {
  assertRecordId,
  InvalidRecordError,
  parseRecordCopy
} from '@shooting/domain/schemas/kinds';
import {
  recordKey,
  revisionOf,
  type Change,
  type Operation,
  type OperationResult,
  type RecordAddress,
  type RecordState
} from './messages';
import {
  isSourceHeld,
  isSameState,
  stateOf,
  tombstoneOf,
  withSourcePart
} from './record-state';

export interface Row extends RecordAddress, RecordState {
  rev: number;
  /** 0 for a scoreboard's session that the user has not touched. */
  editRev: number;
  /** The version from before the last restore that this row descends from; else 0. */
  forkRev: number;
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
  /** By operation id. */
  receipts: ReadonlyMap<string, Receipt>;
}

/** The caller commits the rows, the receipts and the counter together. */
export interface BatchOutcome {
  results: OperationResult[];
  rows: Row[];
  receipts: Receipt[];
  lastRev: number;
}

function changeOf(row: Row): Change {
  return {
    kind: row.kind,
    id: row.id,
    ...revisionOf(row.rev, row.editRev),
    ...stateOf(row)
  };
}

function wantedState(operation: Operation, row: Row | undefined): RecordState {
  const { kind, id, deletedAt } = operation;
  const data = operation.data ?? (deletedAt ? row?.data : null) ?? null;
  const merged = withSourcePart(kind, data, row);

  if (deletedAt && !tombstoneOf(kind, merged, deletedAt).data) {
    assertRecordId(kind, id);

    return { data: null, deletedAt };
  }

  return stateOf({ data: parseRecordCopy(kind, id, merged), deletedAt });
}

/** Why an operation may not replace the row, if it may not. */
function refusal(
  operation: Operation,
  row: Row,
  epoch: number
): 'conflict' | 'superseded' | undefined {
  // The last choice of a setting wins, and nobody is told.
  const isSetting = operation.kind === 'settings';

  if (!operation.isRecovery) {
    return row.editRev > operation.baseRev && !isSetting
      ? 'conflict'
      : undefined;
  }

  if (row.editRev < operation.baseRev) {
    return undefined;
  }

  const rowFollowsIt = row.editRev < epoch || row.forkRev >= operation.baseRev;

  return rowFollowsIt || isSetting ? 'superseded' : 'conflict';
}

function nextRow(
  operation: Operation,
  state: RecordState,
  row: Row | undefined,
  rev: number,
  epoch: number
): Row {
  const { kind, id, baseRev, isRecovery } = operation;

  return {
    kind,
    id,
    ...state,
    rev,
    // A recovered version keeps its number, so other devices' copies still compare with it.
    editRev: isRecovery ? baseRev : rev,
    forkRev: baseRev < epoch ? baseRev : (row?.forkRev ?? 0)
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
      ...revisionOf(rev, editRev),
      ...(current && { current: changeOf(current) })
    };
  }

  function apply(operation: Operation): OperationResult {
    const { opId, kind } = operation;
    const key = recordKey(operation);
    const known = receipts.get(opId) ?? ledger.receipts.get(opId);
    let row = rows.get(key) ?? ledger.rows.get(key);

    if (known) {
      return applied(known, row);
    }

    const state = wantedState(operation, row);
    const isRepeat = row !== undefined && isSameState(row, state);
    const outcome = row && refusal(operation, row, ledger.epoch);

    if (row && outcome && (!isRepeat || operation.isRecovery)) {
      return {
        outcome: isRepeat ? 'superseded' : outcome,
        current: changeOf(row)
      };
    }

    if (!row || !isRepeat || row.editRev < operation.baseRev) {
      row = nextRow(operation, state, row, ++lastRev, ledger.epoch);
      rows.set(key, row);
    }

    const receipt = { opId, rev: row.rev, editRev: row.editRev };

    receipts.set(opId, receipt);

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
