import { getFace } from '../disciplines/faces';
import { scorePosition, type Position } from '../scoring/score-position';
import {
  getStageFace,
  type DraftScores,
  type DraftSeries,
  type EnteredShot
} from './session-draft';

/** A place on the score sheet, counted from 0. */
export interface Cell {
  series: number;
  shot: number;
}

export interface Key {
  ring: number;
  isX: boolean;
  /** Only in decimal scoring. */
  tenth?: number;
}

export function shotAt(
  series: readonly DraftSeries[],
  cell: Cell
): EnteredShot | null {
  return series[cell.series]?.shots[cell.shot] ?? null;
}

/** Every other series stays the same object, so only one is drawn again. */
export function withShot(
  scores: DraftScores,
  cell: Cell,
  shot: EnteredShot | null
): DraftScores {
  return {
    ...scores,
    series: scores.series.map((each, at) =>
      at === cell.series
        ? {
            ...each,
            shots: each.shots.map((old, place) =>
              place === cell.shot ? shot : old
            )
          }
        : each
    )
  };
}

export function nextEmptyCell(
  series: readonly DraftSeries[],
  from: Cell = { series: 0, shot: 0 }
): Cell | null {
  for (let at = from.series; at < series.length; at++) {
    const shot =
      series[at]?.shots.indexOf(null, at === from.series ? from.shot : 0) ?? -1;

    if (shot >= 0) {
      return { series: at, shot };
    }
  }

  return null;
}

function scorerAt({ discipline, series }: DraftScores, cell: Cell) {
  const code = getStageFace(discipline, series[cell.series]?.stage ?? 0);

  return code && { face: getFace(code), ...discipline };
}

/** Most tenths of a ten lie wholly inside or outside the inner ten; only the one on its edge needs the X key. */
function isInnerTen(scores: DraftScores, cell: Cell, key: Key): boolean {
  const scorer = scorerAt(scores, cell);

  if (!scorer || key.ring < 10 || key.tenth === undefined) {
    return key.isX;
  }

  const { face, gaugeMm } = scorer;
  const tenthMm = ((face.ringDiametersMm[0] ?? 0) + gaugeMm) / 20;
  const isXAt = (xMm: number) =>
    scorePosition(face, gaugeMm, { xMm, yMm: 0 }).isX;
  const outerMm = (10 - key.tenth) * tenthMm;

  return isXAt(outerMm) || (key.isX && isXAt(outerMm - tenthMm + 0.001));
}

/** A corrected shot keeps its time. It keeps its position only while that still gives its score. */
export function keyedShot(
  scores: DraftScores,
  cell: Cell,
  key: Key
): EnteredShot {
  const before = shotAt(scores.series, cell);
  const hasDecimal = key.tenth !== undefined;
  const value = (key.ring * 10 + (key.tenth ?? 0)) / 10;
  const isX = isInnerTen(scores, cell, key);

  if (
    before?.isX === isX &&
    (hasDecimal
      ? before.hasDecimal && before.value === value
      : Math.floor(before.value) === value)
  ) {
    return before;
  }

  return { value, isX, hasDecimal, firedAt: before?.firedAt };
}

/** Null where the face's rings are unknown. */
export function placedShot(
  scores: DraftScores,
  cell: Cell,
  { xMm, yMm }: Position
): EnteredShot | null {
  const scorer = scorerAt(scores, cell);
  // Scored as it will be stored, so that the value and the position always agree.
  const position = {
    xMm: Math.round(xMm * 100) / 100,
    yMm: Math.round(yMm * 100) / 100
  };

  return (
    scorer && {
      ...position,
      ...scorePosition(scorer.face, scorer.gaugeMm, position),
      hasDecimal: true,
      placedOn: scorer.face.code,
      firedAt: shotAt(scores.series, cell)?.firedAt
    }
  );
}
