import { groupByKey } from '../group-by';
import { newestFirst, type SessionSummary } from '../sessions/session-summary';
import { pairOf } from './duplicates';
import { isSightersOnly } from './review';

interface Change {
  before: SessionSummary | undefined;
  after: SessionSummary | undefined;
}

function mayRaiseQuestion(
  session: SessionSummary,
  at: number,
  sameDay: readonly SessionSummary[]
): boolean {
  for (let earlier = 0; earlier < at; earlier++) {
    if (pairOf(session, sameDay[earlier] ?? session)) {
      return true;
    }
  }

  return session.disciplineCode === null || isSightersOnly(session);
}

/** The days that may hold something to review, so that a save looks at its own day and not at ten years. */
export class ReviewDays {
  private readonly byDay: Map<string, SessionSummary[]>;
  private readonly open = new Map<string, SessionSummary[]>();
  private snapshot: readonly SessionSummary[] | undefined;

  constructor(sessions: readonly SessionSummary[]) {
    this.byDay = groupByKey(sessions, ({ day }) => day);
    this.byDay.forEach((sameDay, day) => this.judge(day, sameDay));
  }

  /** The sessions of those days, newest first. The same array until one of them changes. */
  readonly sessions = (): readonly SessionSummary[] =>
    (this.snapshot ??= [...this.open.values()].flat().sort(newestFirst));

  follow(changes: readonly Change[]): void {
    const touched = new Set<string>();
    const on = (day: string) => this.byDay.get(day) ?? [];

    for (const { before, after } of changes) {
      if (before) {
        touched.add(before.day);
        this.byDay.set(
          before.day,
          on(before.day).filter(({ id }) => id !== before.id)
        );
      }

      if (after) {
        touched.add(after.day);
        this.byDay.set(after.day, [...on(after.day), after]);
      }
    }

    touched.forEach(day => this.judge(day, on(day)));
  }

  private judge(day: string, sameDay: SessionSummary[]): void {
    if (sameDay.some(mayRaiseQuestion)) {
      this.open.set(day, sameDay);
      this.snapshot = undefined;
    } else if (this.open.delete(day)) {
      this.snapshot = undefined;
    }
  }
}
