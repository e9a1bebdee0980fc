import { uniqBy } from 'es-toolkit/array';
import { DAY_MS } from '../dates/plain-date';
import { newestFirst, type SessionSummary } from '../sessions/session-summary';
import { leadingCount } from '../sorted';
import { findPair } from './duplicates';
import { isSightersOnly } from './review';

interface Change {
  before: SessionSummary | undefined;
  after: SessionSummary | undefined;
}

/** Looks among the sessions of its day that stand just before it. */
function hasNewerTwin(
  session: SessionSummary,
  at: number,
  sessions: readonly SessionSummary[]
): boolean {
  for (let before = at - 1; before >= 0; before--) {
    const other = sessions[before];

    if (other?.day !== session.day) {
      break;
    }

    if (findPair(session, other)) {
      return true;
    }
  }

  return false;
}

function mayRaiseQuestion(
  session: SessionSummary,
  at: number,
  sessions: readonly SessionSummary[]
): boolean {
  return (
    session.disciplineCode === null ||
    isSightersOnly(session) ||
    session.isRemovedAtProvider ||
    hasNewerTwin(session, at, sessions)
  );
}

function listDay(
  sessions: readonly SessionSummary[],
  { day, shotAt }: SessionSummary
): SessionSummary[] {
  const countAfter = (instant: number) =>
    leadingCount(sessions, each => each.shotAt > instant);

  return sessions
    .slice(countAfter(shotAt + 2 * DAY_MS), countAfter(shotAt - 2 * DAY_MS - 1))
    .filter(each => each.day === day);
}

/** The days that may hold something to review, so that a save looks at its own day and not at ten years. */
export class ReviewDays {
  private readonly open = new Map<string, SessionSummary[]>();
  private snapshot: readonly SessionSummary[] | undefined;

  /** `listAll` gives every session as it is now, newest first. */
  constructor(private readonly listAll: () => readonly SessionSummary[]) {
    const sessions = listAll();
    let earliestDay = '9999-12-31';
    let lastDay = '';

    sessions.forEach((session, at) => {
      const { day } = session;
      let isDaySplit = false;

      // Another time zone's session can come between two of one day.
      if (day !== lastDay) {
        isDaySplit = day >= earliestDay;
        earliestDay = isDaySplit ? earliestDay : day;
        lastDay = day;
      }

      if (isDaySplit || mayRaiseQuestion(session, at, sessions)) {
        this.judgeDay(session);
      }
    });
  }

  /** The sessions of those days, newest first. The same array until one of them changes. */
  readonly sessions = (): readonly SessionSummary[] =>
    (this.snapshot ??= [...this.open.values()].flat().sort(newestFirst));

  follow(changes: readonly Change[]): void {
    const touched = changes.flatMap(({ before, after }) =>
      [before ?? [], after ?? []].flat()
    );

    for (const session of uniqBy(touched, ({ day }) => day)) {
      this.judgeDay(session);
    }
  }

  private judgeDay(session: SessionSummary): void {
    const { day } = session;
    const sameDay = listDay(this.listAll(), session);

    if (sameDay.some(mayRaiseQuestion)) {
      this.open.set(day, sameDay);
      this.snapshot = undefined;
    } else if (this.open.delete(day)) {
      this.snapshot = undefined;
    }
  }
}
