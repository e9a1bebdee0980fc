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
  /** The same share before rounding, from 0 to 1. */
  share: number;
  sessions: number;
}

/** The mean of some sessions' shares of their own maximum, in exact fractions. */
export function meanShareOf(
  scores: readonly { total: number; maxTotal: number }[]
): Pick<Level, 'percent' | 'share'> {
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
export function levelOf(results: Results): Level | undefined {
  const latest = latestItems(results, LEVEL_SESSIONS);

  if (latest.length < LEVEL_MIN_SESSIONS) {
    return undefined;
  }

  const { percent, share } = meanShareOf(
    latest.map(({ total, course }) => ({ total, maxTotal: course.maxTotal }))
  );
  const reached = LEVELS.filter(({ fromPercent }) => percent >= fromPercent);

  return {
    band: reached.at(-1) ?? LEVELS[0],
    next: LEVELS[reached.length],
    percent,
    share,
    sessions: latest.length
  };
}

/** The lowest average over a course that reaches a level, rounded up to a tenth. */
export function averageNeeded(band: LevelBand, course: Course): number {
  return (
    Math.ceil((band.fromPercent * Math.round(course.maxTotal * 10)) / 100) / 10
  );
}

/** The level's share as an average over a course, rounded down to a tenth. */
export function averageAt({ share }: Level, course: Course): number {
  // The share was cut at nine digits, which must not cost an exact average its last tenth.
  return Math.floor(share * course.maxTotal * 10 + 1e-4) / 10;
}
