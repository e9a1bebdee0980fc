import { sumBy } from 'es-toolkit/math';
import { bestShotTenths } from '../disciplines/disciplines';
import { LIMITS } from '../limits';
import { parseDecimal, parseWholeNumber } from '../numbers/typed-number';
import {
  enteredIn,
  type DraftScores,
  type DraftSeries,
  type EnteredShot
} from './session-draft';
import type { Cell } from './shot-entry';

type ShotFault = 'above-top-ring' | 'needs-decimal';
type TotalFault = 'bad-total' | 'needs-whole-total' | 'needs-tenths';
type Rules = Pick<DraftScores, 'discipline' | 'scoring'>;

export type DraftProblem =
  | { field: 'session'; code: 'no-shots' | 'too-many-shots' }
  | { field: 'notes'; code: 'notes-too-long' }
  | { field: 'warmupShots' | 'unscoredRounds'; code: 'not-a-count' }
  | { field: 'shot'; code: ShotFault; cell: Cell; best: number }
  | { field: 'total'; code: TotalFault; series: number; best: number };

/** An empty field is none; NaN is no count. */
export function typedCount(text: string): number {
  const { value = NaN, problem } = parseWholeNumber(text);

  if (problem === 'empty') {
    return 0;
  }

  return value >= 0 && value <= LIMITS.shotsPerSession ? value : NaN;
}

export function shotFault(
  { value, hasDecimal }: EnteredShot,
  { discipline, scoring }: Rules
): ShotFault | null {
  if (Math.floor(value) > discipline.maxRing) {
    return 'above-top-ring';
  }

  return scoring === 'decimal' && !hasDecimal && value > 0
    ? 'needs-decimal'
    : null;
}

export function typedTotal(
  { total, shots }: DraftSeries,
  { discipline, scoring }: Rules
): { best: number; value?: number; fault?: TotalFault } {
  const best = (shots.length * bestShotTenths(discipline, scoring)) / 10;
  const { value, problem } = parseDecimal(total, best);

  if (problem === 'empty') {
    return { best };
  }

  if (value === undefined || value < 0 || value > best) {
    return { best, fault: 'bad-total' };
  }

  if (scoring === 'whole' && !Number.isInteger(value)) {
    return { best, fault: 'needs-whole-total' };
  }

  return Math.round(value * 10) / 10 === value
    ? { best, value }
    : { best, fault: 'needs-tenths' };
}

/** The shots that the chosen method would save. */
function scoredShotsIn({ method, series }: DraftScores): number {
  const shotsOf = (each: DraftSeries) =>
    method === 'shots'
      ? enteredIn(each).length
      : Number(method === 'totals' && each.total.trim() !== '') *
        each.shots.length;

  return sumBy(series, shotsOf);
}

/** True when scores entered by another method would not be saved. */
export function dropsScores({ method, series }: DraftScores): boolean {
  return series.some(
    ({ shots, total }) =>
      (method !== 'shots' && shots.some(Boolean)) ||
      (method !== 'totals' && total.trim() !== '')
  );
}

function seriesProblems(scores: DraftScores): DraftProblem[] {
  const best = scores.discipline.maxRing;

  return scores.series.flatMap((each, series): DraftProblem[] => {
    if (scores.method === 'totals') {
      const { fault: code, ...total } = typedTotal(each, scores);

      return code ? [{ field: 'total', code, series, best: total.best }] : [];
    }

    return each.shots.flatMap((entered, shot) => {
      const code =
        scores.method === 'shots' && entered && shotFault(entered, scores);

      return code ? { field: 'shot', code, cell: { series, shot }, best } : [];
    });
  });
}

export function scoreProblems(scores: DraftScores): DraftProblem[] {
  const problems = seriesProblems(scores);
  const scored = scoredShotsIn(scores);
  const warmups = typedCount(scores.warmupShots);

  for (const field of ['warmupShots', 'unscoredRounds'] as const) {
    if (Number.isNaN(typedCount(scores[field]))) {
      problems.push({ field, code: 'not-a-count' });
    }
  }

  if (scored + warmups + typedCount(scores.unscoredRounds) === 0) {
    problems.push({ field: 'session', code: 'no-shots' });
  }

  if (
    scored + Math.min(warmups, scores.storedWarmups.length) >
    LIMITS.shotsPerSession
  ) {
    problems.push({ field: 'session', code: 'too-many-shots' });
  }

  return problems;
}
