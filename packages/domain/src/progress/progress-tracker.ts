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
  private progress: Progress;
  private memory: CelebrationMemory;

  constructor(
    private readonly source: ProgressSource,
    private readonly now: () => number
  ) {
    let disciplines = source.list('disciplines');
    const build = () =>
      buildProgress(source.summaries.all(), createCatalogue(disciplines));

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
  readonly nextCheckAt = (): number | undefined =>
    this.memory.waiting.length > 0
      ? Math.min(...this.memory.waiting.map(({ dueAt }) => dueAt))
      : undefined;

  checkWaiting(): void {
    this.follow([], false);
  }

  private follow(changes: readonly SessionChange[], isNews: boolean): void {
    const before = this.progress;

    this.progress = changes.length > 0 ? applyChanges(before, changes) : before;

    const { memory, celebration } = checkRecords(this.memory, {
      before,
      after: this.progress,
      changes,
      isNews,
      getSummary: id => this.source.summaries.get(id),
      goals: this.source.list('goals'),
      now: this.now()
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
