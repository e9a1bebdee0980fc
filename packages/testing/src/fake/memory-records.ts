import type { Receipt } from '@shooting/sync/protocol/apply-operations';
import {
  recordKey,
  type RecordAddress
} from '@shooting/sync/protocol/messages';
import type { Counter } from '@shooting/sync/service/epochs';
import {
  parseRow,
  toStoredRow,
  type PageQuery,
  type RecordWriter,
  type StoredRow,
  type UserRecords
} from '@shooting/sync/service/record-table';

/** Never changed in place, so keeping one is a backup. */
interface MemoryState {
  counter: Counter;
  rows: ReadonlyMap<string, StoredRow>;
  receipts: ReadonlyMap<string, Receipt>;
}

export class MemoryRecords implements UserRecords, RecordWriter {
  private lastWrite: Promise<unknown> = Promise.resolve();

  constructor(
    public state: MemoryState = {
      counter: { epoch: 0, lastRev: 0, restores: [] },
      rows: new Map(),
      receipts: new Map()
    }
  ) {}

  get counter(): Counter {
    return this.state.counter;
  }

  async rows(addresses: readonly RecordAddress[]) {
    return addresses
      .flatMap(address => this.state.rows.get(recordKey(address)) ?? [])
      .map(parseRow);
  }

  targets(operations: readonly RecordAddress[]) {
    return this.rows(operations);
  }

  async page({ after, upTo, limit, kind }: PageQuery) {
    const rows = [...this.state.rows.values()]
      .filter(row => row.rev > after && row.rev <= upTo)
      .filter(row => row.kind === (kind ?? row.kind))
      .sort((a, b) => a.rev - b.rev);

    return {
      rows: rows.slice(0, limit),
      remaining: Math.max(0, rows.length - limit),
      nextEnd: rows.slice(0, -1)[2 * limit - 1]?.rev
    };
  }

  async receipts(opIds: readonly string[]) {
    return opIds.flatMap(opId => this.state.receipts.get(opId) ?? []);
  }

  async save(...[counter, rows, receipts]: Parameters<RecordWriter['save']>) {
    this.state = {
      counter,
      rows: new Map([
        ...this.state.rows,
        ...rows.map(row => [recordKey(row), toStoredRow(row)] as const)
      ]),
      receipts: new Map([
        ...this.state.receipts,
        ...receipts.map(receipt => [receipt.opId, receipt] as const)
      ])
    };
  }

  /** Writers take turns, each on a copy that counts only if it finishes. */
  write<T>(work: (writer: RecordWriter) => Promise<T>): Promise<T> {
    const done = this.lastWrite.then(async () => {
      const draft = new MemoryRecords(this.state);
      const result = await work(draft);

      this.state = draft.state;

      return result;
    });

    this.lastWrite = done.catch(() => undefined);

    return done;
  }
}
