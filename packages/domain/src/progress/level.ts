import type { Course } from './course';
import type { Results } from './results';
import { latestItems } from './timeline';

export const LEVELS = [
  { name: 'beginner', fromPercent: 0 },
  { name: 'development', fromPercent: 80 },
  { name: 'competition', fromPercent: 88 },
  { name: 'elite', fromPercent: 94 }
] as const;

export type LevelBand = (typeof LEVELS)[number];

export const LEVEL_MIN_SESSIONS = 3;
const LEVEL_SESSIONS = 10;

export interface Level {
  band: LevelBand;
  next: LevelBand | undefined;
  /** Rounded down to a tenth, so it never reads as a level that is not reached. */
  percent: number;
  sessions: number;
}

/** The mean of the last ten sessions' shares of their own maximum, in exact fractions. */
export function levelOf(results: Results): Level | undefined {
  const latest = latestItems(results, LEVEL_SESSIONS);

  if (latest.length < LEVEL_MIN_SESSIONS) {
    return undefined;
  }

  let numerator = BigInt(0);
  let denominator = BigInt(1);

  for (const { total, course } of latest) {
    const maxTenths = BigInt(Math.round(course.maxTotal * 10));

    numerator =
      numerator * maxTenths + BigInt(Math.round(total * 10)) * denominator;
    denominator *= maxTenths;
  }

  const percent =
    Number((BigInt(1000) * numerator) / (denominator * BigInt(latest.length))) /
    10;
  const reached = LEVELS.filter(({ fromPercent }) => percent >= fromPercent);

  return {
    band: reached.at(-1) ?? LEVELS[0],
    next: LEVELS[reached.length],
    percent,
    sessions: latest.length
  };
}

/** The lowest average over a course that reaches a level, rounded up to a tenth. */
export function averageNeeded(band: LevelBand, course: Course): number {
  return (
    Math.ceil((band.fromPercent * Math.round(course.maxTotal * 10)) / 100) / 10
  );
}
