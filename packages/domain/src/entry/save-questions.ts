import { sumBy } from 'es-toolkit/math';
import { isSameJson } from '../json';
import { hasPosition } from '../sessions/shot';
import { countUnscored } from './draft-rounds';
import {
  countInUse,
  getStageFace,
  isTyped,
  keepsPosition,
  listEntered,
  type DraftScores
} from './session-draft';
import type { Cell } from './shot-entry';

/** What the user must agree to before a draft is saved. */
export type SaveQuestion =
  | { code: 'other-scores' }
  | { code: 'positions' | 'set-aside' | 'warmup-values'; count: number }
  | { code: 'gap'; count: number; cell: Cell };

/** A sheet that lacks no more than this share was meant to be full. */
const SKIPPED_SHARE = 0.1;

function dropsScores(scores: DraftScores): boolean {
  const { method, series, totals } = scores;

  return (
    (method !== 'shots' && series.some(({ shots }) => shots.some(Boolean))) ||
    (method === 'dry-fire' && countUnscored(scores) > 0) ||
    Object.entries(totals).some(
      ([each, rows]) => each !== method && rows.some(isTyped)
    )
  );
}

function listGaps({ series }: DraftScores): Cell[] {
  const cells = series.flatMap(({ shots }, at) =>
    shots.map((entered, shot) => (entered ? null : { series: at, shot }))
  );
  const used = countInUse(cells, cell => !cell);
  const isNearlyFull =
    cells.length - used <= Math.min(2, cells.length * SKIPPED_SHARE);

  return cells
    .slice(0, isNearlyFull ? undefined : used)
    .filter(cell => cell !== null);
}

export function listSaveQuestions(
  scores: DraftScores,
  opened?: DraftScores
): SaveQuestion[] {
  if (isSameJson(scores, opened)) {
    return [];
  }

  const { discipline, method, storedWarmups } = scores;
  const questions: SaveQuestion[] = dropsScores(scores)
    ? [{ code: 'other-scores' }]
    : [];
  const warmups = storedWarmups.filter(
    ({ value }) => value >= discipline.maxRing + 1
  ).length;

  if (scores.setAsideShots) {
    questions.push({ code: 'set-aside', count: scores.setAsideShots });
  }

  if (warmups > 0) {
    questions.push({ code: 'warmup-values', count: warmups });
  }

  if (method !== 'shots') {
    return questions;
  }

  const gaps = listGaps(scores);
  const positions = sumBy(
    scores.series,
    series =>
      listEntered(series).filter(
        shot =>
          hasPosition(shot) &&
          !keepsPosition(shot, getStageFace(discipline, series.stage))
      ).length
  );

  if (positions > 0) {
    questions.push({ code: 'positions', count: positions });
  }

  if (gaps[0] && !(opened && isSameJson(gaps, listGaps(opened)))) {
    questions.push({ code: 'gap', count: gaps.length, cell: gaps[0] });
  }

  return questions;
}
