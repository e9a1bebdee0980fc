import { minBy } from 'es-toolkit/array';
import type { Position } from '../scoring/score-position';
import type { CountedShot } from '../sessions/counted-shots';

/** One scored shot, for going through a session shot by shot. */
export interface ShotStep {
  shot: CountedShot;
  /** From 1, across the series. */
  number: number;
  seriesAt: number;
  /** Null for the first shot, and without firing times. */
  secondsSinceLast: number | null;
}

export function listShotSteps(
  series: readonly CountedShot[][],
  isTimedBySeries = false
): ShotStep[] {
  return series
    .flatMap((shots, seriesAt) => shots.map(shot => ({ shot, seriesAt })))
    .map((step, at, steps) => {
      const sinceMs =
        (step.shot.firedAt ?? NaN) - (steps[at - 1]?.shot.firedAt ?? NaN);
      const isKnown =
        !isTimedBySeries || steps[at - 1]?.seriesAt === step.seriesAt;

      return {
        ...step,
        number: at + 1,
        secondsSinceLast: isKnown && sinceMs >= 0 ? sinceMs / 1000 : null
      };
    });
}

export function findNearestHit<Hit extends Position>(
  hits: readonly Hit[],
  { xMm, yMm }: Position,
  withinMm: number
): Hit | undefined {
  const distanceTo = (hit: Hit) => Math.hypot(hit.xMm - xMm, hit.yMm - yMm);

  return minBy(
    hits.filter(hit => distanceTo(hit) <= withinMm),
    distanceTo
  );
}
