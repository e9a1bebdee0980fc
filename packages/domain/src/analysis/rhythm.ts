import { mean } from 'es-toolkit/math';
import { sampleStandardDeviation } from 'simple-statistics';

export interface Rhythm {
  meanSec: number;
  /** Sample standard deviation of the intervals. */
  deviationSec: number;
}

/** From the intervals inside each series, so a rest between series never counts. */
export function measureRhythm(
  series: readonly (readonly { firedAt?: number }[])[]
): Rhythm | null {
  const intervals: number[] = [];

  for (const shots of series) {
    let previous: number | undefined;

    for (const { firedAt } of shots) {
      if (previous !== undefined && firedAt !== undefined) {
        intervals.push(Math.abs(firedAt - previous) / 1000);
      }

      previous = firedAt;
    }
  }

  if (intervals.length === 0) {
    return null;
  }

  return {
    meanSec: mean(intervals),
    deviationSec: intervals.length > 1 ? sampleStandardDeviation(intervals) : 0
  };
}
