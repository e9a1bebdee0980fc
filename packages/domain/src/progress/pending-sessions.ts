import { DAY_MS, type PlainDate } from '../dates/plain-date';
import { findLiveEnd, MAX_CLOCK_LEAD_MS } from '../scoreboard/live';
import type { SessionSummary } from '../sessions/session-summary';
import { leadingCount } from '../sorted';
import type { SessionChange } from './progress';

export interface DeviceClock {
  now: () => number;
  today: () => PlainDate;
}

/** Today's session may have been given a later hour, and one shot further east a later day. */
export function isFutureDated(
  { shotAt, day }: Pick<SessionSummary, 'shotAt' | 'day'>,
  { now, today }: DeviceClock
): boolean {
  return shotAt - now() > MAX_CLOCK_LEAD_MS && day > today();
}

/** The sessions that are no result yet: those still being shot, and those dated in the future. */
export class PendingSessions {
  private readonly byId = new Map<string, SessionSummary>();
  private readonly liveEnds = new Map<string, number>();

  constructor(private readonly clock: DeviceClock) {}

  /** When the live ones will have been quiet for long enough. */
  listEnds(): number[] {
    return [...this.liveEnds.values()];
  }

  /** Takes all sessions, newest first, and gives those that count. */
  sift(sessions: readonly SessionSummary[]): readonly SessionSummary[] {
    const from = this.clock.now() - DAY_MS;
    const recent = leadingCount(sessions, ({ shotAt }) => shotAt > from);

    sessions.slice(0, recent).forEach(session => this.hold(session));

    return this.byId.size > 0
      ? sessions.filter(({ id }) => !this.byId.has(id))
      : sessions;
  }

  /** What a batch, and the time that has passed, change among the sessions that count. */
  follow(changes: readonly SessionChange[]): SessionChange[] {
    const held = new Map(this.byId);

    this.byId.clear();
    this.liveEnds.clear();

    const counted = changes.map(({ before, after }) => ({
      before: before && !held.delete(before.id) ? before : undefined,
      after: after && !this.hold(after) ? after : undefined
    }));

    return [...held.values()]
      .filter(session => !this.hold(session))
      .map((after): SessionChange => ({ before: undefined, after }))
      .concat(counted.filter(({ before, after }) => before ?? after));
  }

  private hold(session: SessionSummary): boolean {
    const liveEnd = findLiveEnd(session, this.clock.now());
    const isPending =
      liveEnd !== undefined || isFutureDated(session, this.clock);

    if (liveEnd !== undefined) {
      this.liveEnds.set(session.id, liveEnd);
    }

    if (isPending) {
      this.byId.set(session.id, session);
    }

    return isPending;
  }
}
