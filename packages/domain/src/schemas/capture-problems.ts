import { sumBy } from 'es-toolkit/math';
import {
  getSessionDiscipline,
  type DisciplineReference
} from '../disciplines/catalogue';
import { bestShotTenths } from '../disciplines/disciplines';
import { LIMITS } from '../limits';
import { unpackShots } from '../sessions/packed-shots';
import type { Shot } from '../sessions/shot';
import {
  TOO_MANY_SHOTS,
  type Capture,
  type StatedTotal
} from './capture.schema';

const FARTHEST_SHOT_MM = 100_000;
const LATEST_SHOT_MS = Date.UTC(3000, 0);

/** The widest scale, for a session whose discipline is unknown. */
const ANY_DISCIPLINE = { maxRing: 10, scoring: 'decimal' } as const;

export function countPossibleInnerTens(
  { shots, total }: StatedTotal,
  maxRing: number
): number {
  return Math.min(shots, Math.floor(total / maxRing));
}

/** True unless the count for all the totals together is more than they can hold. */
export function holdsInnerTens(
  { totals = [], innerTens = 0 }: Capture,
  maxRing: number = ANY_DISCIPLINE.maxRing
): boolean {
  const all = {
    shots: sumBy(totals, ({ shots }) => shots),
    total: sumBy(totals, ({ total }) => Math.round(total * 10)) / 10
  };

  return innerTens <= countPossibleInnerTens(all, maxRing);
}

/** Kept out of the loop: building this text for valid shots is slow. */
const describeValue = (shot: Shot) => `is worth ${shot.value}`;

function findShotProblem(shot: Shot, maxRing: number): string | undefined {
  if (shot.value < 0 || shot.value >= maxRing + 1) {
    return `${describeValue(shot)}, outside 0 to ${maxRing}.9`;
  }

  if (shot.isX && shot.value < maxRing) {
    return `is marked as an inner ten but ${describeValue(shot)}`;
  }

  if (
    !(Math.abs(shot.xMm ?? 0) + Math.abs(shot.yMm ?? 0) <= FARTHEST_SHOT_MM)
  ) {
    return 'lies more than 100 m from the centre';
  }

  return Math.abs(shot.firedAt ?? 0) <= LATEST_SHOT_MS
    ? undefined
    : 'has an impossible time';
}

export function findCaptureProblem(
  capture: Capture,
  reference: DisciplineReference
): string | undefined {
  const discipline = getSessionDiscipline(reference) ?? ANY_DISCIPLINE;
  const totals = capture.totals ?? [];
  let shots: Shot[];

  try {
    shots = unpackShots(capture.shots);
  } catch {
    return 'The packed shots are damaged.';
  }

  if (
    shots.length + sumBy(totals, series => series.shots) >
    LIMITS.shotsPerSession
  ) {
    return TOO_MANY_SHOTS;
  }

  if (totals.length > 0 && shots.some(shot => !shot.isWarmup)) {
    return 'A session has scored shots or series totals, not both.';
  }

  for (const shot of shots) {
    const problem = findShotProblem(shot, discipline.maxRing);

    if (problem) {
      return `Shot ${shot.index} of series ${shot.seriesNo} ${problem}.`;
    }
  }

  const scoring = capture.scoring ?? discipline.scoring;
  const impossible = totals.findIndex(
    series =>
      Math.round(series.total * 10) >
        series.shots * bestShotTenths(discipline, scoring) ||
      (scoring === 'whole' && !Number.isInteger(series.total))
  );

  if (impossible >= 0) {
    return `Series ${impossible + 1} has a total that its shots cannot make.`;
  }

  return holdsInnerTens(capture, discipline.maxRing) &&
    totals.every(
      each =>
        (each.innerTens ?? 0) <=
        countPossibleInnerTens(each, discipline.maxRing)
    )
    ? undefined
    : 'A total has more inner tens than it can hold.';
}
