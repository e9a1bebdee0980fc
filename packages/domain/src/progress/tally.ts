import { MIN_GROUP_SHOTS } from '../analysis/face-figures';
import type { Course } from './course';
import { getMeanRadius, type Result } from './results';
import type { Measure } from './timeline';

export type Metric = 'total' | 'perTen' | 'meanRadius';

export interface Reading {
  result: Result;
  value: number;
}

/** One metric over consecutive sessions, reduced to what a chart needs. */
export interface Tally {
  sessions: number;
  /** The sessions that have a value. */
  count: number;
  sum: number;
  lowest: Reading | undefined;
  highest: Reading | undefined;
  /** The newest session with a value, or else the newest. */
  last: Result | undefined;
}

export function getValue(result: Result, metric: Metric): number | null {
  if (metric === 'meanRadius') {
    return getMeanRadius(result, MIN_GROUP_SHOTS);
  }

  return metric === 'total'
    ? result.total
    : (10 * result.total) / result.course.shots;
}

function tallyResult(result: Result, metric: Metric): Tally {
  const value = getValue(result, metric);
  const reading = value === null ? undefined : { result, value };

  return {
    sessions: 1,
    count: reading ? 1 : 0,
    sum: value ?? 0,
    lowest: reading,
    highest: reading,
    last: result
  };
}

export function joinTallies(parts: readonly Tally[]): Tally {
  const joined: Tally = {
    sessions: 0,
    count: 0,
    sum: 0,
    lowest: undefined,
    highest: undefined,
    last: undefined
  };

  for (const { sessions, count, sum, lowest, highest, last } of parts) {
    if (count > 0 || (last && joined.count === 0)) {
      joined.last = last;
    }

    if (lowest && (!joined.lowest || lowest.value < joined.lowest.value)) {
      joined.lowest = lowest;
    }

    if (highest && (!joined.highest || highest.value > joined.highest.value)) {
      joined.highest = highest;
    }

    joined.sessions += sessions;
    joined.count += count;
    joined.sum += sum;
  }

  return joined;
}

export function getAverage({ sum, count }: Tally): number | null {
  return count > 0 ? sum / count : null;
}

/** Takes the results that are scored like the course, of any length. */
export function createTallyMeasure(
  metric: Metric,
  { scale }: Course
): Measure<Result, Tally> {
  return {
    key: `tally/${metric}/${scale}`,
    fromItems: results =>
      joinTallies(
        results
          .filter(({ course }) => course.scale === scale)
          .map(result => tallyResult(result, metric))
      ),
    join: joinTallies
  };
}
