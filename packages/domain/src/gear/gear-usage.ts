import type { PlainDate } from '../dates/plain-date';
import type { AmmoChoice } from '../schemas/session-ammo.schema';
import type { SessionGear } from '../schemas/session.schema';
import { newestFirst, type SessionSummary } from '../sessions/session-summary';
import { compareText, leadingCount } from '../sorted';

export type Firing = SessionGear &
  Pick<
    SessionSummary,
    'id' | 'day' | 'shotAt' | 'shotCount' | 'warmupShots' | 'lotShares'
  >;

/** The logged rounds of one firearm, laid end to end. An offset is a number of rounds from the start. */
export interface FiringHistory {
  /** Oldest first. */
  sessions: Firing[];
  /** The offset at which each session starts. */
  starts: number[];
  rounds: number;
}

/** All that the gear logs need from the sessions. */
export interface GearUsage {
  /** Oldest first. */
  sessions: readonly Firing[];
  /** By firearm. */
  histories: ReadonlyMap<string, FiringHistory>;
  sessionsNeedingGear: number;
}

/** Stands for the firearm of the sessions that name none. */
export const NO_FIREARM = '';

const EMPTY_HISTORY: FiringHistory = { sessions: [], starts: [], rounds: 0 };

export function roundsFired(session: Firing): number {
  return session.shotCount + session.warmupShots;
}

/** Each ammunition that a session names, with its rounds. */
export function listAmmoUses(
  session: Firing
): readonly (AmmoChoice & { rounds: number })[] {
  const { ammoLotId, ammoProfileId, pricePerRound } = session;

  return (
    session.lotShares ?? [
      { ammoLotId, ammoProfileId, pricePerRound, rounds: roundsFired(session) }
    ]
  );
}

/** Dry fire needs none. */
export function needsGear(session: Firing): boolean {
  return (
    roundsFired(session) > 0 &&
    (!session.firearmId || !(session.ammoLotId ?? session.ammoProfileId))
  );
}

export function firingOrder(a: Firing, b: Firing): number {
  return compareText(a.day, b.day) || newestFirst(b, a);
}

/** Takes sessions that come newest first. */
export function buildGearUsage(newest: readonly Firing[]): GearUsage {
  const sessions = newest.slice().reverse();
  const histories = new Map<string, FiringHistory>();
  let sessionsNeedingGear = 0;
  let lastDay = '';

  for (let at = 0; at < sessions.length; at++) {
    const session = sessions[at] as Firing;
    const firearmId = session.firearmId ?? NO_FIREARM;
    let history = histories.get(firearmId);

    // After a change of time zone, a later session can carry an earlier day.
    if (session.day < lastDay) {
      return buildGearUsage(sessions.sort((a, b) => firingOrder(b, a)));
    }

    if (!history) {
      history = { sessions: [], starts: [], rounds: 0 };
      histories.set(firearmId, history);
    }

    lastDay = session.day;
    history.sessions.push(session);
    history.starts.push(history.rounds);
    history.rounds += roundsFired(session);

    if (needsGear(session)) {
      sessionsNeedingGear++;
    }
  }

  return { sessions, histories, sessionsNeedingGear };
}

export function getFiringHistory(
  { histories }: GearUsage,
  firearmId: string
): FiringHistory {
  return histories.get(firearmId) ?? EMPTY_HISTORY;
}

/** Both days are included. The sessions run oldest first. */
export function listSessionsBetween(
  sessions: readonly Firing[],
  from: PlainDate,
  to: PlainDate
): Firing[] {
  return sessions.slice(
    leadingCount(sessions, ({ day }) => day < from),
    leadingCount(sessions, ({ day }) => day <= to)
  );
}

/** The offset of the first session that fails the test, or the end of the history. */
export function findOffsetAfter(
  history: FiringHistory,
  isEarlier: (session: Firing) => boolean
): number {
  return (
    history.starts[leadingCount(history.sessions, isEarlier)] ?? history.rounds
  );
}
