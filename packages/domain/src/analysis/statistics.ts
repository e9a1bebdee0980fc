import { minBy } from 'es-toolkit/array';
import {
  combineMeans,
  combineVariances,
  linearRegression,
  max,
  mean,
  min,
  probit,
  sum,
  variance
} from 'simple-statistics';

/** A sample's figures, which join with another's without the values. */
export interface Moments {
  count: number;
  mean: number;
  /** Divided by the count, not by one less. */
  variance: number;
  max: number;
}

/** A difference, with its standard error and that error's degrees of freedom. */
export interface Estimate {
  value: number;
  error: number;
  degrees: number;
}

export interface Observation {
  /** Days since 1970. */
  day: number;
  value: number;
  /** The variance that the scatter of its own shots gives it, where that is known. */
  variance?: number;
}

export const MIN_SAMPLE = 3;

/** Chance alone passes it once in twenty times. */
const CRITICAL_Z = probit(0.975);
/** An error that the shots' own scatter backs is surer than a few sessions would make it. */
const MIN_BACKED_DEGREES = 10;
const ROUNDING = 1e-6;

export function getMoments(values: number[]): Moments {
  return {
    count: values.length,
    mean: mean(values),
    variance: variance(values),
    max: max(values)
  };
}

export function joinMoments(a: Moments, b: Moments): Moments {
  return {
    count: a.count + b.count,
    mean: combineMeans(a.mean, a.count, b.mean, b.count),
    variance: combineVariances(
      a.variance,
      a.mean,
      a.count,
      b.variance,
      b.mean,
      b.count
    ),
    max: Math.max(a.max, b.max)
  };
}

/** A two-sided t test at 5%. */
export function isBeyondChance({ value, error, degrees }: Estimate): boolean {
  // The library has no t distribution; this is Wallace's transformation to the normal one.
  const z =
    ((8 * degrees + 1) / (8 * degrees + 3)) *
    Math.sqrt(degrees * Math.log1p((value / error) ** 2 / degrees));

  return Math.abs(value) > ROUNDING && z > CRITICAL_Z;
}

/** The second mean less the first, by Welch's method. */
export function estimateDifference(
  a: Moments | undefined,
  b: Moments | undefined
): Estimate | undefined {
  if (!a || !b || Math.min(a.count, b.count) < MIN_SAMPLE) {
    return undefined;
  }

  const first = a.variance / (a.count - 1);
  const second = b.variance / (b.count - 1);

  return {
    value: b.mean - a.mean,
    error: Math.sqrt(first + second),
    degrees:
      (first + second) ** 2 /
        (first ** 2 / (a.count - 1) + second ** 2 / (b.count - 1)) || 1
  };
}

function removeTrend(times: number[], values: number[]): number[] {
  const { m, b } =
    min(times) === max(times)
      ? { m: 0, b: mean(values) }
      : linearRegression(values.map((value, at) => [times[at] ?? 0, value]));

  return values.map((value, at) => value - b - m * (times[at] ?? 0));
}

/** Least squares for one straight line with a shift between the two sides. */
function fitShift(
  observations: readonly Observation[],
  sides: number[],
  times: number[]
): Estimate | undefined {
  const side = removeTrend(times, sides);
  const rest = removeTrend(
    times,
    observations.map(({ value }) => value)
  );
  const leverage = sum(side.map(each => each ** 2));

  if (leverage < ROUNDING) {
    return undefined;
  }

  const value = sum(side.map((each, at) => each * (rest[at] ?? 0))) / leverage;
  const degrees = Math.max(1, observations.length - 3);
  const scatter =
    sum(side.map((each, at) => ((rest[at] ?? 0) - value * each) ** 2)) /
    degrees;
  const byChance = mean(observations.map(each => each.variance ?? 0));

  return {
    value,
    error: Math.sqrt(Math.max(scatter, byChance) / leverage),
    degrees: byChance > 0 ? Math.max(degrees, MIN_BACKED_DEGREES) : degrees
  };
}

/**
 * How far the second side lies above the first, beyond the shooter's own trend. A shooter may
 * improve with the calendar or with each day at the range, so the weaker of the two fits counts.
 */
export function estimateShift(
  a: readonly Observation[],
  b: readonly Observation[]
): Estimate | undefined {
  const all = [...a, ...b];
  const minSample = all.every(each => each.variance) ? 1 : MIN_SAMPLE;

  if (Math.min(a.length, b.length) < minSample) {
    return undefined;
  }

  const days = [...new Set(all.map(({ day }) => day))].sort((x, y) => x - y);
  const sides = all.map((_, at) => Number(at >= a.length));
  const fits = [
    all.map(({ day }) => day - (days[0] ?? 0)),
    all.map(({ day }) => days.indexOf(day))
  ].flatMap(times => fitShift(all, sides, times) ?? []);

  return minBy(
    fits,
    ({ value, error }) => Math.abs(value) / (error + ROUNDING)
  );
}

/** Both sides, from the later one's first day to the earlier one's last. */
export function keepSharedDays<T extends { day: number }>(
  a: readonly T[],
  b: readonly T[]
): [T[], T[]] {
  const days = [a, b].map(side => side.map(({ day }) => day));
  const from = max(days.map(own => min([Infinity, ...own])));
  const to = min(days.map(own => max([-Infinity, ...own])));
  const isShared = ({ day }: T) => day >= from && day <= to;

  return [a.filter(isShared), b.filter(isShared)];
}
