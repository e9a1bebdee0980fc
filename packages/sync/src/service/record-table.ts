import type { Kind } from '@shooting/domain/schemas/kinds';
import {
  applyOperations,
  type Receipt,
  type Row
} from '../protocol/apply-operations';
import {
  recordKey,
  type Operation,
  type OperationResult,
  type RecordAddress,
  type RecordState
} from '../protocol/messages';
import { findExpiry } from '../protocol/record-state';
import type { Counter } from './epochs';

const SLICE = 125;

/** A page ends with the row that takes it past this. */
export const PAGE_BYTES = 2_000_000;

/** A row as its table holds it, with JSON as text. */
export interface StoredRow extends Omit<
  Row,
  keyof RecordState | 'editIds' | 'firstReceipt'
> {
  data: string | null;
  deletedAt: string | null;
  editIds: string | null;
  /** A page may leave it out, since it never changes. */
  firstReceipt?: string | null;
  /** When a tombstone's content goes, in milliseconds since 1970. */
  expiresAt: number | null;
}

export interface PageQuery {
  after: number;
  upTo: number;
  limit: number;
  kind?: Kind;
}

export interface Page {
  /** In rev order. Fewer than the limit when they are large. */
  rows: StoredRow[];
  remaining: number;
  /** The last rev of as many rows again, if more follow those. */
  nextEnd?: number;
}

/** One user's records, as the server and its fake both keep them. */
export interface RecordReader {
  readonly counter: Counter;
  rows(addresses: readonly RecordAddress[]): Promise<Row[]>;
  page(query: PageQuery): Promise<Page>;
  /** Called often during long work, to let other users' requests run. */
  pause?(): Promise<void>;
}

/** The same while no one else can write. All that is saved through it commits together. */
export interface RecordWriter extends RecordReader {
  /** The rows that these name. It may refuse a batch that would load too much. */
  targets(operations: readonly Operation[]): Promise<Row[]>;
  receipts(opIds: readonly string[]): Promise<Receipt[]>;
  /** May be called before the last save has ended. They are stored in order. */
  save(
    counter: Counter,
    rows: readonly Row[],
    receipts: readonly Receipt[]
  ): Promise<void>;
}

export interface UserRecords extends RecordReader {
  write<T>(work: (writer: RecordWriter) => Promise<T>): Promise<T>;
}

export function toStoredRow(row: Row): StoredRow {
  const expiresAt = findExpiry(row.kind, row);

  return {
    ...row,
    data: row.data && JSON.stringify(row.data),
    deletedAt: row.deletedAt ?? null,
    editIds: row.editIds ? JSON.stringify(row.editIds) : null,
    firstReceipt: row.firstReceipt ? JSON.stringify(row.firstReceipt) : null,
    expiresAt: Number.isFinite(expiresAt) ? expiresAt : null
  };
}

export function parseRow(stored: StoredRow): Row {
  const { kind, id, rev, editRev, forkRev, data, deletedAt, editIds } = stored;

  return {
    kind,
    id,
    rev,
    editRev,
    forkRev,
    data: data === null ? null : (JSON.parse(data) as RecordState['data']),
    ...(deletedAt && { deletedAt }),
    ...(editIds && { editIds: JSON.parse(editIds) as string[] }),
    ...(stored.firstReceipt && {
      firstReceipt: JSON.parse(stored.firstReceipt) as Receipt
    })
  };
}

/** The one path of every write that a user makes. */
export async function writeOperations(
  writer: RecordWriter,
  operations: readonly Operation[]
): Promise<OperationResult[]> {
  const targets = await writer.targets(operations);
  const rows = new Map(targets.map(row => [recordKey(row), row]));
  const receipts = new Map<string, Receipt>();
  const results: OperationResult[] = [];
  let { counter } = writer;
  let saving: Promise<void> | undefined;

  function note(found: { rows: Row[]; receipts: Receipt[] }): void {
    found.rows.forEach(row => rows.set(recordKey(row), row));
    found.receipts.forEach(receipt => receipts.set(receipt.opId, receipt));
  }

  // A receipt is never stored without its record.
  if (targets.length > 0) {
    note({
      rows: [],
      receipts: await writer.receipts(operations.map(({ opId }) => opId))
    });
  }

  try {
    // The database stores one slice while the next is being checked.
    for (let start = 0; start < operations.length; start += SLICE) {
      const outcome = applyOperations(
        { ...counter, rows, receipts },
        operations.slice(start, start + SLICE)
      );

      note(outcome);
      results.push(...outcome.results);
      counter = { ...counter, lastRev: outcome.lastRev };

      const earlier = saving;

      saving = writer.save(counter, outcome.rows, outcome.receipts);
      await earlier;
    }
  } finally {
    await saving;
  }

  return results;
}
