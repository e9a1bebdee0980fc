import type { PlainDate } from '../dates/plain-date';
import type { SessionGear } from '../schemas/session.schema';
import { newestFirst, type SessionSummary } from '../sessions/session-summary';
import { compareText, leadingCount } from '../sorted';

export type Firing = SessionGear &
  Pick<SessionSummary, 'id' | 'day' | 'shotAt' | 'shotCount' | 'warmupShots'>;

/** The logged rounds of one firearm, laid end to end. A place on it is a number of rounds from its start. */
export interface RoundLine {
  /** Oldest first. */
  sessions: Firing[];
  /** The place at which each session starts. */
  starts: number[];
  rounds: number;
}

/** All that the gear logs need from the sessions. */
export interface GearUsage {
  /** Newest first. */
  sessions: readonly Firing[];
  /** By firearm. */
  lines: ReadonlyMap<string, RoundLine>;
  /** The profiles that a session names with no lot. */
  lotlessProfiles: ReadonlySet<string>;
  /** Only the sessions that name the lot. */
  firedByLot: ReadonlyMap<string, number>;
  sessionsNeedingGear: number;
}

/** The line of the sessions that name no firearm. */
export const NO_FIREARM = '';

const EMPTY_LINE: RoundLine = { sessions: [], starts: [], rounds: 0 };

export function roundsFired(session: Firing): number {
  return session.shotCount + session.warmupShots;
}

export function needsGear(gear: SessionGear): boolean {
  return !gear.firearmId || !(gear.ammoLotId ?? gear.ammoProfileId);
}

export function firingOrder(a: Firing, b: Firing): number {
  return compareText(a.day, b.day) || newestFirst(b, a);
}

function extend(line: RoundLine, session: Firing, rounds: number): void {
  line.sessions.push(session);
  line.starts.push(line.rounds);
  line.rounds += rounds;
}

function putInDayOrder(line: RoundLine): void {
  const sessions = line.sessions.sort(firingOrder);

  Object.assign(line, { sessions: [], starts: [], rounds: 0 });
  sessions.forEach(session => extend(line, session, roundsFired(session)));
}

/** A single pass over sessions that come newest first. */
export function gearUsageOf(sessions: readonly Firing[]): GearUsage {
  const lines = new Map<string, RoundLine>();
  const lotlessProfiles = new Set<string>();
  const firedByLot = new Map<string, number>();
  // After a change of time zone, a later session can carry an earlier day.
  const disordered = new Set<RoundLine>();
  let sessionsNeedingGear = 0;

  function add(id: string, session: Firing, rounds: number) {
    const line = lines.get(id);

    if (!line) {
      lines.set(id, { sessions: [session], starts: [0], rounds });

      return;
    }

    if (session.day < (line.sessions[line.sessions.length - 1] as Firing).day) {
      disordered.add(line);
    }

    extend(line, session, rounds);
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

  return { sessions, lines, lotlessProfiles, firedByLot, sessionsNeedingGear };
}

export function lineOf({ lines }: GearUsage, firearmId: string): RoundLine {
  return lines.get(firearmId) ?? EMPTY_LINE;
}

/** The place of the first session that fails the test, or the end of the line. */
export function placeAfter(
  line: RoundLine,
  isEarlier: (session: Firing) => boolean
): number {
  return line.starts[leadingCount(line.sessions, isEarlier)] ?? line.rounds;
}

export function placeAtStartOf(line: RoundLine, day: PlainDate): number {
  return placeAfter(line, session => session.day < day);
}
