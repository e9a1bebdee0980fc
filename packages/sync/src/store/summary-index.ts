import type { Session } from '@shooting/domain/schemas/session.schema';
import {
  newestFirst,
  summariseSession,
  type SessionSummary
} from '@shooting/domain/sessions/session-summary';
import { leadingCount } from '@shooting/domain/sorted';
import { Listeners } from './listeners';
import type { ChangeCause, Commit, LocalDatabase } from './local-database';
import { PREFIX, type LocalRecord } from './store-format';

export interface SummaryChange {
  id: string;
  before: SessionSummary | undefined;
  after: SessionSummary | undefined;
}

export interface SummaryBatch {
  cause: ChangeCause;
  changes: SummaryChange[];
}

/** Past this many changes, sorting everything is quicker than moving each one. */
const RESORT_FROM = 32;

function summaryOf(
  id: string,
  record: LocalRecord | undefined
): SessionSummary | undefined {
  return record?.data && !record.deletedAt
    ? summariseSession(id, record.data as Session)
    : undefined;
}

function placeIn(
  sorted: readonly SessionSummary[],
  summary: SessionSummary
): number {
  return leadingCount(sorted, each => newestFirst(each, summary) < 0);
}

/** The summaries of the live sessions: a cache on the device that can always be rebuilt. */
export class SummaryIndex {
  private readonly batches = new Listeners<SummaryBatch>();
  private byId: Map<string, SessionSummary> | undefined;
  private sorted: SessionSummary[] = [];
  private snapshot: readonly SessionSummary[] | undefined;

  constructor(private readonly database: LocalDatabase) {
    database.commits.subscribe(commit => this.follow(commit));
  }

  /** Newest first. The same array until a session changes. */
  readonly all = (): readonly SessionSummary[] => {
    this.load();

    return (this.snapshot ??= this.sorted.slice());
  };

  get(id: string): SessionSummary | undefined {
    return this.load().get(id);
  }

  /** Called once for each write that changed sessions, after `all` and `get` show it. */
  readonly subscribe = (
    listener: (batch: SummaryBatch) => void
  ): (() => void) => {
    this.load();

    return this.batches.subscribe(listener);
  };

  private load(): Map<string, SessionSummary> {
    if (this.byId) {
      return this.byId;
    }

    const byId = new Map<string, SessionSummary>();
    const rebuilt: string[] = [];

    for (const id of this.database.ids('sessions')) {
      // Null stands for a deleted session.
      let summary = this.database.value<SessionSummary | null>(
        PREFIX.summary + id
      );

      if (summary === undefined) {
        summary = summaryOf(id, this.database.read({ kind: 'sessions', id }));
        rebuilt.push(id);
      }

      if (summary) {
        byId.set(id, summary);
      }
    }

    this.byId = byId;
    this.sorted = [...byId.values()].sort(newestFirst);
    this.keep(rebuilt);

    return byId;
  }

  private follow({ cause, changed }: Commit): void {
    const { byId, sorted } = this;
    const sessions = changed.filter(({ kind }) => kind === 'sessions');

    if (!byId || sessions.length === 0) {
      return;
    }

    const changes = sessions.map(({ id, record }) => ({
      id,
      before: byId.get(id),
      after: summaryOf(id, record)
    }));
    const isSmall = changes.length < RESORT_FROM;

    for (const { id, before, after } of changes) {
      if (after) {
        byId.set(id, after);
      } else {
        byId.delete(id);
      }

      if (isSmall && before) {
        sorted.splice(placeIn(sorted, before), 1);
      }

      if (isSmall && after) {
        sorted.splice(placeIn(sorted, after), 0, after);
      }
    }

    if (!isSmall) {
      this.sorted = [...byId.values()].sort(newestFirst);
    }

    this.snapshot = undefined;
    this.keep(changes.map(({ id }) => id));
    this.batches.emit({
      cause,
      changes: changes.filter(({ before, after }) => before ?? after)
    });
  }

  private keep(ids: string[]): void {
    this.database
      .write('save', batch => {
        for (const id of ids.filter(each =>
          this.database.ids('sessions').has(each)
        )) {
          batch.setValue(PREFIX.summary + id, this.byId?.get(id) ?? null);
        }
      })
      // A summary that could not be kept is rebuilt at the next start.
      .catch(() => undefined);
  }
}
