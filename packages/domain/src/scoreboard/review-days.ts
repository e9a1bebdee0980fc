import { DAY_MS } from '../dates/plain-date';
import { newestFirst, type SessionSummary } from '../sessions/session-summary';
import { leadingCount } from '../sorted';
import { findPair } from './duplicates';
import { isRemovedAtProvider, isSightersOnly } from './review';

interface Change {
  before: SessionSummary | undefined;
  after: SessionSummary | undefined;
}

/** Sessions of one day stand together, unless another time zone's comes between them. */
function hasOlderTwin(
  sessions: readonly SessionSummary[],
  at: number
): boolean {
  const session = sessions[at];
  const earliest = (session?.shotAt ?? 0) - 2 * DAY_MS;

  for (let next = at + 1; session && next < sessions.length; next++) {
    const other = sessions[next] ?? session;

    if (other.shotAt < earliest) {
      break;
    }

    if (other.day === session.day && findPair(session, other)) {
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
    isRemovedAtProvider(session) ||
    hasOlderTwin(sessions, at)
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

    for (const session of sessions.filter(mayRaiseQuestion)) {
      this.open.set(session.day, listDay(sessions, session));
    }
  }

  /** The sessions of those days, newest first. The same array until one of them changes. */
  readonly sessions = (): readonly SessionSummary[] =>
    (this.snapshot ??= [...this.open.values()].flat().sort(newestFirst));

  follow(changes: readonly Change[]): void {
    const touched = changes.flatMap(({ before, after }) =>
      [before ?? [], after ?? []].flat()
    );

    for (const [day, session] of new Map(
      touched.map(each => [each.day, each])
    )) {
      const sameDay = listDay(this.listAll(), session);

      if (sameDay.some(mayRaiseQuestion)) {
        this.open.set(day, sameDay);
        this.snapshot = undefined;
      } else if (this.open.delete(day)) {
        this.snapshot = undefined;
      }
    }
  }
}
