import { getSessionDiscipline } from '../disciplines/catalogue';
import { fullMatchShots } from '../disciplines/disciplines';
import { getFirstCard } from '../sessions/session-source';
import type { SessionSummary } from '../sessions/session-summary';
import { QUIET_MS } from './review';

/** A session that is being shot is among the newest. */
const MAX_LIVE_CANDIDATES = 10;

export const MAX_CLOCK_LEAD_MS = 3 * 3_600_000;

/** A provider's session may grow until it has its full course, or the provider says that it has ended. */
export function mayGrow(session: SessionSummary): boolean {
  const discipline = getSessionDiscipline(session);
  const isFull =
    discipline !== null && session.scoredShots >= fullMatchShots(discipline);

  return (
    session.via === 'provider' &&
    !(getFirstCard(session)?.status?.isEnded ?? isFull)
  );
}

export function isLive(session: SessionSummary, now: number): boolean {
  const quietMs = now - (session.lastShotAt ?? 0);

  // A range's clock may run ahead of the phone's.
  return quietMs < QUIET_MS && quietMs > -MAX_CLOCK_LEAD_MS && mayGrow(session);
}

/** When a live session ends, unless another shot comes. */
export function findLiveEnd(
  session: SessionSummary,
  now: number
): number | undefined {
  return isLive(session, now)
    ? (session.lastShotAt ?? now) + QUIET_MS
    : undefined;
}

/** Takes the sessions newest first. */
export function findLiveSession(
  sessions: readonly SessionSummary[],
  now: number
): SessionSummary | undefined {
  return sessions
    .slice(0, MAX_LIVE_CANDIDATES)
    .find(session => isLive(session, now));
}
