import type { Entry } from '@shooting/sync/store/key-value-store';
import { isBulkKey } from '@shooting/sync/store/store-format';

export type Part = 'start' | 'bulk';

export type RowKey = [part: Part, version: number, place: number];

type Pair = readonly [key: string, value: string];

/** Many keys share a row, since IndexedDB is slow with many small rows. */
export interface Row {
  key: RowKey;
  pairs: Pair[];
  characters: number;
}

interface RowChange {
  added: Row[];
  removed: Row[];
}

/** Chromium keeps a value of over 64 KB in a file of its own. */
const ROW_CHARACTERS = 60_000;
const SMALL_ROW_CHARACTERS = ROW_CHARACTERS / 4;
/** More of them are joined by the next write. */
const MAX_SMALL_ROWS = 50;

export const countCharacters = ([key, value]: Pair) =>
  key.length + value.length;

/** A copy in memory of the stored rows. Each key is in one row, so no earlier value is left behind. */
export class Rows {
  readonly values = new Map<string, string>();
  private readonly rowByKey = new Map<string, Row>();
  private readonly smallRows = new Set<Row>();
  private place = 0;

  /** Each opening has a new version, so its rows' keys are new too. */
  constructor(private readonly version: number) {}

  /** Written keys get rows of their own, so one that changes often is cheap to write. */
  plan(entries: readonly Entry[]): RowChange {
    const written = new Map(entries);
    const removed = [
      ...new Set([
        ...[...written.keys()].flatMap(key => this.rowByKey.get(key) ?? []),
        ...(this.smallRows.size > MAX_SMALL_ROWS ? this.smallRows : [])
      ])
    ];
    const moved = removed.flatMap(({ pairs }) =>
      pairs.filter(([key]) => !written.has(key))
    );
    const set = [...written].filter(
      (entry): entry is [string, string] => entry[1] !== null
    );

    return { removed, added: [...this.fill(moved), ...this.fill(set)] };
  }

  apply({ added, removed }: RowChange): void {
    for (const row of removed) {
      this.smallRows.delete(row);

      for (const [key] of row.pairs) {
        this.values.delete(key);
        this.rowByKey.delete(key);
      }
    }

    for (const row of added) {
      if (row.characters < SMALL_ROW_CHARACTERS) {
        this.smallRows.add(row);
      }

      for (const [key, value] of row.pairs) {
        this.values.set(key, value);
        this.rowByKey.set(key, row);
      }
    }
  }

  private fill(pairs: readonly Pair[]): Row[] {
    const rows: Row[] = [];
    const latest: Partial<Record<Part, Row>> = {};

    for (const pair of pairs) {
      const part = isBulkKey(pair[0]) ? 'bulk' : 'start';
      const characters = countCharacters(pair);
      let row = latest[part];

      if (!row || row.characters + characters > ROW_CHARACTERS) {
        const key: RowKey = [part, this.version, this.place++];

        row = latest[part] = { key, pairs: [], characters: 0 };
        rows.push(row);
      }

      row.pairs.push(pair);
      row.characters += characters;
    }

    return rows;
  }
}
