import { SUMMARY_RULES, type Summary } from '@shooting/domain/kind-rules';
import type { Data } from '@shooting/domain/schemas/kinds';
import { leadingCount } from '@shooting/domain/sorted';
import { Listeners } from './listeners';
import type { ChangeCause, Commit, LocalDatabase } from './local-database';
import { PREFIX, type LocalRecord } from './store-format';
import { SummaryPages } from './summary-pages';

export interface SummaryChange {
  id: string;
  before: Summary | undefined;
  after: Summary | undefined;
}

export interface SummaryBatch {
  cause: ChangeCause;
  changes: SummaryChange[];
}

const { kind, summarise, compare } = SUMMARY_RULES;

/** From this many changes, one pass over the list is quicker than moving each. */
const RESORT_FROM = 4;
const MAX_LOOSE = 100;

function summariseRecord(
  id: string,
  record: LocalRecord | undefined
): Summary | undefined {
  return record?.data && !record.deletedAt
    ? summarise(id, record.data as Data<typeof kind>)
    : undefined;
}

function findPlace(sorted: readonly Summary[], summary: Summary): number {
  return leadingCount(sorted, each => compare(each, summary) < 0);
}

function mergeSorted(kept: Summary[], added: Summary[]): Summary[] {
  // History arrives newest first, so most of the list is copied in one call.
  let from = added[0] ? findPlace(kept, added[0]) : 0;
  const merged = kept.slice(0, from);

  for (const summary of added) {
    const to = findPlace(kept, summary);

    kept.slice(from, to).forEach(each => merged.push(each));
    merged.push(summary);
    from = to;
  }

  return merged.concat(kept.slice(from));
}

/** The summaries of the live records: a cache on the device that can always be rebuilt. */
export class SummaryIndex {
  private readonly batches = new Listeners<SummaryBatch>();
  private readonly pages: SummaryPages;
  private byId: Map<string, Summary> | undefined;
  private sorted: Summary[] = [];
  private snapshot: readonly Summary[] | undefined;

  constructor(private readonly database: LocalDatabase) {
    this.pages = new SummaryPages(database);
    database.commits.subscribe(commit => this.follow(commit));
  }

  /** Newest first. The same array until a record changes. */
  readonly all = (): readonly Summary[] => {
    this.load();

    return (this.snapshot ??= this.sorted.slice());
  };

  get(id: string): Summary | undefined {
    return this.load().get(id);
  }

  /** Called once for each write that changed such records, after `all` and `get` show it. */
  readonly subscribe = (
    listener: (batch: SummaryBatch) => void
  ): (() => void) => {
    this.load();

    return this.batches.subscribe(listener);
  };

  /** Rewrites the summaries as pages, once enough have changed. */
  async pack(maxLoose = MAX_LOOSE): Promise<void> {
    if (this.database.looseSummaryIds.size > maxLoose) {
      await this.pages.replace(this.all);
    }
  }

  private load(): Map<string, Summary> {
    if (this.byId) {
      return this.byId;
    }

    const { database } = this;
    const paged = this.pages.read();
    const byId = new Map<string, Summary>();
    const rebuilt: string[] = [];

    this.sorted = ([] as Summary[]).concat(...(paged ?? []));
    this.sorted.forEach(summary => byId.set(summary.id, summary));
    this.apply(
      byId,
      [...(paged ? database.looseSummaryIds : database.ids(kind))].map(id => {
        // Null stands for a deleted record.
        const kept = database.value<Summary | null | false>(
          PREFIX.summary + id
        );

        if (kept || kept === null) {
          return { id, before: byId.get(id), after: kept ?? undefined };
        }

        rebuilt.push(id);
        database.looseSummaryIds.add(id);

        return {
          id,
          before: byId.get(id),
          after: summariseRecord(id, database.read({ kind, id }))
        };
      })
    );
    this.byId = byId;
    this.keepLoose(rebuilt);

    return byId;
  }

  private follow({ cause, changed }: Commit): void {
    const { byId } = this;
    const records = changed.filter(each => each.kind === kind);

    if (!byId || records.length === 0) {
      return;
    }

    const changes = records.map(({ id, record }) => ({
      id,
      before: byId.get(id),
      after: summariseRecord(id, record)
    }));

    this.apply(byId, changes);
    this.keepLoose(changes.map(({ id }) => id));
    this.batches.emit({
      cause,
      changes: changes.filter(({ before, after }) => before ?? after)
    });
  }

  private apply(byId: Map<string, Summary>, changes: SummaryChange[]): void {
    const { sorted } = this;
    const isSmall = changes.length < RESORT_FROM;

    for (const { id, before, after } of changes) {
      if (after) {
        byId.set(id, after);
      } else {
        byId.delete(id);
      }

      if (isSmall && before) {
        sorted.splice(findPlace(sorted, before), 1);
      }

      if (isSmall && after) {
        sorted.splice(findPlace(sorted, after), 0, after);
      }
    }

    if (!isSmall) {
      this.sorted = mergeSorted(
        changes.some(({ before }) => before)
          ? sorted.filter(summary => byId.get(summary.id) === summary)
          : sorted,
        changes.flatMap(({ after }) => after ?? []).sort(compare)
      );
    }

    this.snapshot = undefined;
  }

  /** More than a few are left for `pack`, which would only remove them again. */
  private keepLoose(ids: string[]): void {
    const { database } = this;

    if (ids.length === 0 || ids.length > MAX_LOOSE) {
      return;
    }

    database
      .write('save', batch => {
        const loose = ids.filter(id => database.looseSummaryIds.has(id));

        // The stale marks go last, so what could not be kept is done again at the next start.
        this.pages.remove(batch, new Set(loose));
        loose.forEach(id =>
          batch.setValue(PREFIX.summary + id, this.get(id) ?? null)
        );
      })
      .catch(() => undefined);
  }
}
