import { dateOfDayNumber, DAY_MS } from '../dates/plain-date';
import { createCatalogue } from '../disciplines/catalogue';
import { isSameJson } from '../json';
import type { Entity } from '../schemas/kinds';
import type { SessionSummary } from '../sessions/session-summary';
import {
  checkRecords,
  EMPTY_MEMORY,
  type Celebration,
  type CelebrationMemory
} from './celebration';
import {
  isFutureDated,
  PendingSessions,
  type DeviceClock
} from './pending-sessions';
import {
  applyChanges,
  buildProgress,
  type Progress,
  type SessionChange
} from './progress';

interface SessionBatch {
  cause: 'save' | 'remove' | 'undo' | 'pull' | 'restore';
  changes: readonly SessionChange[];
}

/** The parts of the device's store that the tracker uses. */
export interface ProgressSource {
  list: <K extends 'disciplines' | 'goals'>(kind: K) => readonly Entity<K>[];
  subscribe: (listener: () => void) => () => void;
  summaries: {
    all: () => readonly SessionSummary[];
    get: (id: string) => SessionSummary | undefined;
    subscribe: (listener: (batch: SessionBatch) => void) => () => void;
  };
  local: {
    get: <T>(name: string) => T | undefined;
    set: (name: string, value: unknown) => Promise<void>;
  };
}

/** Called after each change, with what there is to celebrate. */
type ProgressListener = (celebration?: Celebration) => void;

const MEMORY_KEY = 'records.celebrations';

/** Follows a store's sessions for as long as the store lives. */
export class ProgressTracker {
  private readonly listeners = new Set<ProgressListener>();
  private readonly clock: DeviceClock;
  private readonly pending: PendingSessions;
  private progress: Progress;
  private memory: CelebrationMemory;

  constructor(
    private readonly source: ProgressSource,
    now: DeviceClock['now'],
    today = () => dateOfDayNumber(Math.floor(now() / DAY_MS))
  ) {
    this.clock = { now, today };
    this.pending = new PendingSessions(this.clock);

    let disciplines = source.list('disciplines');
    const build = () =>
      buildProgress(
        this.pending.sift(source.summaries.all()),
        createCatalogue(disciplines)
      );

    this.progress = build();
    this.memory = source.local.get(MEMORY_KEY) ?? EMPTY_MEMORY;
    source.summaries.subscribe(({ cause, changes }) =>
      this.follow(changes, cause === 'save' || cause === 'pull')
    );
    source.subscribe(() => {
      if (source.list('disciplines') !== disciplines) {
        disciplines = source.list('disciplines');
        this.progress = build();
        this.notify();
      }
    });
  }

  readonly current = (): Progress => this.progress;

  readonly subscribe = (listener: ProgressListener): (() => void) => {
    this.listeners.add(listener);

    return () => {
      this.listeners.delete(listener);
    };
  };

  /** When `checkWaiting` is next due, if a scoreboard's session is still growing. */
  readonly nextCheckAt = (): number | undefined => {
    const times = this.memory.waiting
      .map(({ dueAt }) => dueAt)
      .concat(this.pending.listEnds());

    return times.length > 0 ? Math.min(...times) : undefined;
  };

  /** Also due on each new day. */
  checkWaiting(): void {
    this.follow([], false);
  }

  private follow(changes: readonly SessionChange[], isNews: boolean): void {
    const before = this.progress;
    const counted = this.pending.follow(changes);
    const unlessFuture = (session: SessionSummary | undefined) =>
      session && isFutureDated(session, this.clock) ? undefined : session;

    this.progress = counted.length > 0 ? applyChanges(before, counted) : before;

    const { memory, celebration } = checkRecords(this.memory, {
      before,
      after: this.progress,
      changes: changes.map(change => ({
        before: unlessFuture(change.before),
        after: unlessFuture(change.after)
      })),
      isNews,
      getSummary: id => unlessFuture(this.source.summaries.get(id)),
      goals: this.source.list('goals'),
      now: this.clock.now()
    });

    if (!isSameJson(memory, this.memory)) {
      this.memory = memory;
      // If this is not kept, a restart loses or repeats one celebration and no data.
      this.source.local.set(MEMORY_KEY, memory).catch(() => undefined);
    }

    this.notify(celebration);
  }

  private notify(celebration?: Celebration): void {
    [...this.listeners].forEach(listener => listener(celebration));
  }
}
