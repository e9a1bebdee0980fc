import { sum, sumBy } from 'es-toolkit/math';
import type { ScoringMode } from '../disciplines/disciplines';
import type { ShotScore } from './score-position';

/** Whole rings drop each shot's decimal before adding. */
export function sumShots(
  shots: readonly { value: number }[],
  scoring: ScoringMode
): number {
  let tenths = 0;

  for (const { value } of shots) {
    tenths +=
      scoring === 'whole' ? Math.floor(value) * 10 : Math.round(value * 10);
  }

  return tenths / 10;
}

/** Adds totals without the drift of floating point. */
export function sumOfTotals(parts: readonly { total: number }[]): number {
  return sumBy(parts, ({ total }) => Math.round(total * 10)) / 10;
}

/** Shots in each zone: inner tens, the other tens, nines and so on down to misses. */
export function countRings(
  shots: readonly ShotScore[],
  maxRing: number
): number[] {
  const counts = new Array<number>(maxRing + 2).fill(0);

  for (const { value, isX } of shots) {
    const zone = isX ? 0 : 1 + Math.max(0, maxRing - Math.floor(value));

    counts[zone] = (counts[zone] ?? 0) + 1;
  }

  return counts;
}

export interface Zone {
  ring: 'X' | number;
  shots: number;
  percent: number;
  /** From the inner ten out to this ring. */
  cumulativePercent: number;
}

/** Leaves out empty rings below the face's lowest, which cannot be scored. */
export function listZones(
  ringCounts: readonly number[],
  lowestRing = 1
): Zone[] {
  const allShots = Math.max(1, sum(ringCounts));
  let inside = 0;

  return ringCounts
    .map((shots, zone): Zone => {
      inside += shots;

      return {
        ring: zone === 0 ? 'X' : ringCounts.length - 1 - zone,
        shots,
        percent: (100 * shots) / allShots,
        cumulativePercent: (100 * inside) / allShots
      };
    })
    .filter(
      ({ ring, shots }) =>
        ring === 'X' || ring === 0 || ring >= lowestRing || shots > 0
    );
}
