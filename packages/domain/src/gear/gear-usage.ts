import type { PlainDate } from '../dates/plain-date';
import type { SessionGear } from '../schemas/session.schema';
import { newestFirst, type SessionSummary } from '../sessions/session-summary';
import { compareText, leadingCount } from '../sorted';

export type Firing = SessionGear &
  Pick<SessionSummary, 'id' | 'day' | 'shotAt' | 'shotCount' | 'warmupShots'>;

/** The logged rounds of one firearm, laid end to end. An offset on it is a number of rounds from its start. */
export interface FiringHistory {
  /** Oldest first. */
  sessions: Firing[];
  /** The offset at which each session starts. */
  starts: number[];
  rounds: number;
}

/** All that the gear logs need from the sessions. */
export interface GearUsage {
  /** Newest first. */
  sessions: readonly Firing[];
  /** By firearm. */
  histories: ReadonlyMap<string, FiringHistory>;
  /** The profiles that a session names with no lot. */
  lotlessProfiles: ReadonlySet<string>;
  /** Only the sessions that name the lot. */
  firedByLot: ReadonlyMap<string, number>;
  sessionsNeedingGear: number;
}

/** The history of the sessions that name no firearm. */
export const NO_FIREARM = '';

const EMPTY_HISTORY: FiringHistory = { sessions: [], starts: [], rounds: 0 };

export function roundsFired(session: Firing): number {
  return session.shotCount + session.warmupShots;
}

export function needsGear(gear: SessionGear): boolean {
  return !gear.firearmId || !(gear.ammoLotId ?? gear.ammoProfileId);
}

export function firingOrder(a: Firing, b: Firing): number {
  return compareText(a.day, b.day) || newestFirst(b, a);
}

function extend(history: FiringHistory, session: Firing, rounds: number): void {
  history.sessions.push(session);
  history.starts.push(history.rounds);
  history.rounds += rounds;
}

function putInDayOrder(history: FiringHistory): void {
  const sessions = history.sessions.sort(firingOrder);

  Object.assign(history, { sessions: [], starts: [], rounds: 0 });
  sessions.forEach(session => extend(history, session, roundsFired(session)));
}

/** A single pass over sessions that come newest first. */
export function buildGearUsage(sessions: readonly Firing[]): GearUsage {
  const histories = new Map<string, FiringHistory>();
  const lotlessProfiles = new Set<string>();
  const firedByLot = new Map<string, number>();
  // After a change of time zone, a later session can carry an earlier day.
  const disordered = new Set<FiringHistory>();
  let sessionsNeedingGear = 0;

  function add(id: string, session: Firing, rounds: number) {
    const history = histories.get(id);

    if (!history) {
      histories.set(id, { sessions: [session], starts: [0], rounds });

      return;
    }

    if (
      session.day <
      (history.sessions[history.sessions.length - 1] as Firing).day
    ) {
      disordered.add(history);
    }

    extend(history, session, rounds);
  }

  for (let at = sessions.length - 1; at >= 0; at--) {
    const session = sessions[at] as Firing;
    const { firearmId, ammoLotId, ammoProfileId } = session;
    const rounds = roundsFired(session);

    add(firearmId ?? NO_FIREARM, session, rounds);

    if (ammoLotId) {
      firedByLot.set(ammoLotId, (firedByLot.get(ammoLotId) ?? 0) + rounds);
    } else if (ammoProfileId) {
      lotlessProfiles.add(ammoProfileId);
    }

    if (needsGear(session)) {
      sessionsNeedingGear++;
    }
  }

  disordered.forEach(putInDayOrder);

  return {
    sessions,
    histories,
    lotlessProfiles,
    firedByLot,
    sessionsNeedingGear
  };
}

export function getFiringHistory(
  { histories }: GearUsage,
  firearmId: string
): FiringHistory {
  return histories.get(firearmId) ?? EMPTY_HISTORY;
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

export function getOffsetAtDayStart(
  history: FiringHistory,
  day: PlainDate
): number {
  return findOffsetAfter(history, session => session.day < day);
}
