import { sumBy } from 'es-toolkit/math';
import type { Result } from './results';

/** Consecutive sessions, reduced to what a chart needs. */
export interface Stretch {
  sessions: number;
  values: number;
  sum: number;
  lowest: number;
  highest: number;
  /** The newest session with a value, or else the newest. */
  last: Result | undefined;
}

export function emptyStretch(): Stretch {
  return {
    sessions: 0,
    values: 0,
    sum: 0,
    lowest: Infinity,
    highest: -Infinity,
    last: undefined
  };
}

export function addSession(
  stretch: Stretch,
  result: Result,
  value: number | null
) {
  if (value !== null || stretch.values === 0) {
    stretch.last = result;
  }

  stretch.sessions += 1;

  if (value !== null) {
    stretch.values += 1;
    stretch.sum += value;
    stretch.lowest = Math.min(stretch.lowest, value);
    stretch.highest = Math.max(stretch.highest, value);
  }
}

export function joinStretches(parts: readonly Stretch[]): Stretch {
  const joined = emptyStretch();

  for (const part of parts) {
    if (part.values > 0 || (part.last && joined.values === 0)) {
      joined.last = part.last;
    }

    joined.sessions += part.sessions;
    joined.values += part.values;
    joined.sum += part.sum;
    joined.lowest = Math.min(joined.lowest, part.lowest);
    joined.highest = Math.max(joined.highest, part.highest);
  }

  return joined;
}

export function meanOf(stretches: readonly Stretch[]): number {
  return (
    sumBy(stretches, ({ sum }) => sum) /
    sumBy(stretches, ({ values }) => values)
  );
}

/** Joins neighbours until each holds at least `size` sessions; the last may hold fewer. */
export function evenOut(
  stretches: readonly Stretch[],
  size: number
): Stretch[] {
  const evened: Stretch[] = [];
  let start = 0;
  let sessions = 0;

  stretches.forEach((stretch, at) => {
    sessions += stretch.sessions;

    if (sessions >= size || (sessions > 0 && at === stretches.length - 1)) {
      evened.push(
        start === at ? stretch : joinStretches(stretches.slice(start, at + 1))
      );
      start = at + 1;
      sessions = 0;
    }
  });

  return evened;
}
