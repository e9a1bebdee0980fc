import {
  makeSession,
  type SessionFields
} from '@shooting/testing/sample/session-fields';
import type { DisciplineCode } from '../../src/disciplines/disciplines';
import type { BeatenRecord } from '../../src/progress/celebration';
import { getResults, buildProgress } from '../../src/progress/progress';
import {
  ProgressTracker,
  type ProgressSource
} from '../../src/progress/progress-tracker';
import { NO_SHOTS, packShots } from '../../src/sessions/packed-shots';
import {
  newestFirst,
  summariseSession,
  type SessionSummary
} from '../../src/sessions/session-summary';
import { BUILT_IN } from '../../src/disciplines/built-in';
import { getFullMatch } from '../../src/progress/course';
import { NO_FILTER } from '../../src/progress/filters';
import type { Entity } from '../../src/schemas/kinds';

export const FULL_MATCH = {
  ...NO_FILTER,
  course: getFullMatch(BUILT_IN['10m-air-pistol'])
};

export interface Card extends Omit<SessionFields, 'shots'> {
  shots?: number;
  innerTens?: number;
  /** Every shot lies this far left or right of the centre. */
  radiusMm?: number;
  lastShotAt?: number;
}

export function dayAt(offset: number): string {
  return new Date(Date.UTC(2026, 5, 1 + offset)).toISOString().slice(0, 10);
}

/** A session with an exact whole-ring total, `offset` days after 1 June 2026. */
export function scored(
  id: string,
  offset: number,
  total: number,
  { shots = 60, innerTens = 0, radiusMm, lastShotAt, ...rest }: Card = {}
): SessionSummary {
  const perSeries = rest.disciplineCode?.startsWith('25m') ? 5 : 10;

  return summariseSession(
    id,
    makeSession({
      disciplineCode: '10m-air-pistol',
      date: `${dayAt(offset)}T10:00:00Z`,
      day: dayAt(offset),
      via: 'manual',
      shots: rest.totals
        ? NO_SHOTS
        : packShots(
            Array.from({ length: shots }, (_, at) => ({
              seriesNo: Math.floor(at / perSeries) + 1,
              index: (at % perSeries) + 1,
              value: Math.floor(total / shots) + Number(at < total % shots),
              hasDecimal: false,
              isX: at < innerTens,
              isWarmup: false,
              firedAt: lastShotAt,
              ...(radiusMm && { xMm: at % 2 ? radiusMm : -radiusMm, yMm: 0 })
            }))
          ),
      ...rest
    })
  );
}

export function buildResults(
  sessions: readonly SessionSummary[],
  discipline: DisciplineCode = '10m-air-pistol'
) {
  return getResults(buildProgress([...sessions].sort(newestFirst)), discipline);
}

type Listener = Parameters<ProgressSource['summaries']['subscribe']>[0];
type Cause = Parameters<Listener>[0]['cause'];

/** A tracker on a store in memory, with a clock to set. */
export class Phone {
  now = Date.UTC(2026, 7, 1);
  readonly sessions = new Map<string, SessionSummary>();
  readonly celebrations: (readonly BeatenRecord[])[] = [];
  /** The sessions that were celebrated for a goal. */
  readonly goalSessions: string[] = [];
  goals: Entity<'goals'>[] = [];
  disciplines: Entity<'disciplines'>[] = [];
  tracker: ProgressTracker;
  private onCommit: (() => void) | undefined;
  private readonly values = new Map<string, unknown>();
  private listener: Listener | undefined;

  constructor(...sessions: SessionSummary[]) {
    sessions.forEach(session => this.sessions.set(session.id, session));
    this.tracker = this.restart();
  }

  restart(): ProgressTracker {
    this.tracker = new ProgressTracker(
      {
        list: kind => this[kind] as never,
        subscribe: listener => {
          this.onCommit = listener;

          return () => undefined;
        },
        summaries: {
          all: () => [...this.sessions.values()].sort(newestFirst),
          get: id => this.sessions.get(id),
          subscribe: listener => {
            this.listener = listener;

            return () => undefined;
          }
        },
        local: {
          get: <T>(name: string) => this.values.get(name) as T | undefined,
          set: async (name, value) => {
            this.values.set(name, JSON.parse(JSON.stringify(value)));
          }
        }
      },
      () => this.now
    );
    this.tracker.subscribe(celebration => {
      if (celebration) {
        this.celebrations.push(celebration.records);
        this.goalSessions.push(
          ...celebration.goals.map(({ result }) => result.id)
        );
      }
    });

    return this.tracker;
  }

  setDisciplines(disciplines: Entity<'disciplines'>[]): void {
    this.disciplines = disciplines;
    this.onCommit?.();
  }

  /** One batch. An id stands for a deletion. */
  apply(cause: Cause, ...writes: (SessionSummary | string)[]): void {
    const changes = writes.map(write => {
      const [id, after] =
        typeof write === 'string' ? [write, undefined] : [write.id, write];
      const before = this.sessions.get(id);

      if (after) {
        this.sessions.set(id, after);
      } else {
        this.sessions.delete(id);
      }

      return { before, after };
    });

    this.listener?.({
      cause,
      changes: changes.filter(({ before, after }) => before ?? after)
    });
  }
}
