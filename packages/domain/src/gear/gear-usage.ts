import type { PlainDate } from '../dates/plain-date';
import type { SessionGear } from '../schemas/session.schema';
import { newestFirst, type SessionSummary } from '../sessions/session-summary';
import { compareText, leadingCount } from '../sorted';

export type Firing = SessionGear &
  Pick<SessionSummary, 'id' | 'day' | 'shotAt' | 'shotCount' | 'warmupShots'>;

/** One firearm's logged rounds, laid end to end. A place on it is a number of rounds from its start. */
export interface RoundLine {
  /** Oldest first. */
  sessions: Firing[];
  /** The place at which each session starts. */
  starts: number[];
  rounds: number;
}

/** All that the gear logs need from the sessions. */
export interface GearUsage {
  lines: ReadonlyMap<string, RoundLine>;
  firedByLot: ReadonlyMap<string, number>;
  /** Profiles that a session names. */
  usedProfiles: ReadonlySet<string>;
  sessionsNeedingGear: number;
}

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

function inDayOrder({ sessions }: RoundLine): RoundLine {
  const line: RoundLine = { sessions: [], starts: [], rounds: 0 };

  for (const session of sessions.sort(firingOrder)) {
    extend(line, session, roundsFired(session));
  }

  return line;
}

/** A single pass over sessions that come newest first. */
export function gearUsageOf(sessions: readonly Firing[]): GearUsage {
  const lines = new Map<string, RoundLine & { lastDay?: PlainDate }>();
  const firedByLot = new Map<string, number>();
  const usedProfiles = new Set<string>();
  // After a change of time zone, a later session can carry an earlier day.
  const disordered = new Set<string>();
  let sessionsNeedingGear = 0;

  for (let at = sessions.length - 1; at >= 0; at--) {
    const session = sessions[at] as Firing;
    const { firearmId, ammoLotId, ammoProfileId, day } = session;
    const rounds = roundsFired(session);

    if (firearmId) {
      let line = lines.get(firearmId);

      if (!line) {
        line = { sessions: [], starts: [], rounds: 0, lastDay: day };
        lines.set(firearmId, line);
      }

      if (day < (line.lastDay ?? day)) {
        disordered.add(firearmId);
      }

      line.lastDay = day;
      extend(line, session, rounds);
    }

    if (ammoLotId) {
      firedByLot.set(ammoLotId, (firedByLot.get(ammoLotId) ?? 0) + rounds);
    } else if (ammoProfileId) {
      usedProfiles.add(ammoProfileId);
    }

    if (needsGear(session)) {
      sessionsNeedingGear++;
    }
  }

  disordered.forEach(id => lines.set(id, inDayOrder(lineOf({ lines }, id))));

  return { lines, firedByLot, usedProfiles, sessionsNeedingGear };
}

export function lineOf(
  { lines }: Pick<GearUsage, 'lines'>,
  firearmId: string
): RoundLine {
  return lines.get(firearmId) ?? EMPTY_LINE;
}

/** The place of the first session that fails the test, or the end of the line. */
export function placeAfter(
  line: RoundLine,
  isEarlier: (session: Firing) => boolean
): number {
  return line.starts[leadingCount(line.sessions, isEarlier)] ?? line.rounds;
}
