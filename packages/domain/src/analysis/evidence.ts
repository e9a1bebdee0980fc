import { mean, sampleVariance } from 'simple-statistics';

/** One session's measure of a fault, with the variance that chance alone would give it. */
export interface Measure {
  value: number;
  variance: number;
}

/** Several rules look at every history, so each must be this sure before it speaks. */
const STANDARD_ERRORS = 2.9;

export function toTenths(value: number): number {
  // Adding zero turns −0 into 0, as storing it would.
  return Math.round(value * 10) / 10 + 0;
}

/**
 * The sessions' mean, and whether it is clearly not zero. The error is the larger of
 * chance's and that of the sessions' own disagreement, so one bad day proves nothing.
 */
export function weigh(measures: readonly Measure[]) {
  if (measures.length === 0) {
    return { value: 0, isClear: false };
  }

  const values = measures.map(({ value }) => value);
  const byChance = mean(measures.map(({ variance }) => variance));
  const betweenSessions = values.length > 1 ? sampleVariance(values) : 0;
  const error = Math.sqrt(Math.max(byChance, betweenSessions) / values.length);
  const value = mean(values);

  return { value, isClear: Math.abs(value) > STANDARD_ERRORS * error };
}
