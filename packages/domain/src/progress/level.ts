import { bestShotTenths, type Discipline } from '../disciplines/disciplines';
import type { SessionSummary } from '../sessions/session-summary';
import { getFullMatch, type Course } from './course';
import { findResults, NO_FILTER } from './filters';
import type { Results } from './results';

export const LEVELS = [
  { name: 'beginner', fromPercent: 0 },
  { name: 'development', fromPercent: 80 },
  { name: 'competition', fromPercent: 88 },
  { name: 'elite', fromPercent: 94 }
] as const;

export type LevelBand = (typeof LEVELS)[number];

export const MIN_LEVEL_SESSIONS = 3;
const LEVEL_SESSIONS = 10;

export interface Level {
  band: LevelBand;
  next: LevelBand | undefined;
  /** Rounded down to a tenth, so it never reads as a level that is not reached. */
  percent: number;
  sessions: number;
  /** Over a full match, from the sessions that have a total in the discipline's own scoring. */
  average: { total: number; sessions: number } | undefined;
}

/** A session counts in its discipline's own scoring whenever its shots give that. */
export function getLevelScore(session: SessionSummary, discipline: Discipline) {
  const { scoring } = discipline;
  const { total, otherTotal, maxTotal, scoredShots, ownDiscipline } = session;

  return session.scoring === scoring || otherTotal === null
    ? { total: total ?? 0, maxTotal, scoring: session.scoring }
    : {
        total: otherTotal,
        maxTotal:
          (scoredShots * bestShotTenths(ownDiscipline ?? discipline, scoring)) /
          10,
        scoring
      };
}

/** The mean of some sessions' shares of their own maximum, in exact fractions. */
export function getMeanShare(
  scores: readonly { total: number; maxTotal: number }[]
) {
  let numerator = BigInt(0);
  let denominator = BigInt(1);

  for (const { total, maxTotal } of scores) {
    const maxTenths = BigInt(Math.round(maxTotal * 10));

    numerator =
      numerator * maxTenths + BigInt(Math.round(total * 10)) * denominator;
    denominator *= maxTenths;
  }

  const billionths = Number(
    (BigInt(1e9) * numerator) / (denominator * BigInt(scores.length))
  );

  return {
    percent: Math.floor(billionths / 1e6) / 10,
    share: billionths / 1e9
  };
}

/** From the last ten sessions. */
export function getLevel(
  results: Results,
  discipline: Discipline
): Level | undefined {
  const latest = findResults(results, NO_FILTER, LEVEL_SESSIONS).map(
    ({ session }) => getLevelScore(session, discipline)
  );

  if (latest.length < MIN_LEVEL_SESSIONS) {
    return undefined;
  }

  const { percent } = getMeanShare(latest);
  const usual = latest.filter(({ scoring }) => scoring === discipline.scoring);
  const reached = LEVELS.filter(({ fromPercent }) => percent >= fromPercent);

  return {
    band: reached.at(-1) ?? LEVELS[0],
    next: LEVELS[reached.length],
    percent,
    sessions: latest.length,
    average: usual[0] && {
      total: toAverage(getMeanShare(usual).share, getFullMatch(discipline)),
      sessions: usual.length
    }
  };
}

/** The lowest average over a course that reaches a level, rounded up to a tenth. */
export function getAverageNeeded(band: LevelBand, course: Course): number {
  return (
    Math.ceil((band.fromPercent * Math.round(course.maxTotal * 10)) / 100) / 10
  );
}

/** A share as an average over a course, rounded down to a tenth. */
function toAverage(share: number, course: Course): number {
  // The share was cut at nine digits, which must not cost an exact average its last tenth.
  return Math.floor(share * course.maxTotal * 10 + 1e-4) / 10;
}
