import { BUILT_IN } from '@shooting/domain/disciplines/built-in';
import { getFace, type FaceCode } from '@shooting/domain/disciplines/faces';
import { groupBy } from '@shooting/domain/group-by';
import { scorePosition } from '@shooting/domain/scoring/score-position';
import { hasPosition } from '@shooting/domain/sessions/shot';
import { mapInSteps, type Steps } from '@shooting/domain/steps';
import { GAUGED_FACES } from '../../cards/card-course';
import { NO_TARGET_CODE, type ShotRow } from './shot-row';

/** A row with its score on the ten-ring scale. */
export interface ScoredRow extends ShotRow {
  face: FaceCode | null;
  value: number;
  hasDecimal: boolean;
  isX: boolean;
  isWarmup: boolean;
  wasHundredRing: boolean;
}

const FACE_OF_TARGET: Record<number, FaceCode> = {
  60: '10m-air-pistol',
  61: '10m-air-rifle',
  62: '25m-rapid',
  63: '25m-precision',
  64: '50m-rifle'
};

const ROWS_TO_FIT = 60;
const MIN_ROWS_TO_FIT = 3;
const MIN_FIT = 0.8;

/** How many of the device's scores this face and gauge reproduce. */
export function countAgreeingRows(
  rows: readonly ScoredRow[],
  face: FaceCode,
  gaugeMm: number
): number {
  return rows.filter(row => {
    const { value, hasDecimal, isX } = row;
    const ours = hasPosition(row)
      ? scorePosition(getFace(face), gaugeMm, row)
      : undefined;

    return (
      ours?.isX === isX &&
      (hasDecimal ? ours.value : Math.floor(ours.value)) === value
    );
  }).length;
}

function getUsualGaugeMm(face: FaceCode): number {
  return (
    Object.values(BUILT_IN).find(({ stages }) =>
      stages.some(stage => stage.face === face)
    )?.gaugeMm ?? 0
  );
}

/** Target codes are undocumented, so an unlisted one is told by its scores. */
function fitFace(rows: readonly ScoredRow[]): FaceCode | null {
  const sample = rows
    .filter(row => hasPosition(row) && row.value > 0)
    .slice(0, ROWS_TO_FIT);
  const [best, ...others] = GAUGED_FACES.map(({ face: { code }, gaugeMm }) => ({
    code,
    fit: countAgreeingRows(sample, code, gaugeMm)
  })).sort((a, b) => b.fit - a.fit);

  // Air pistol and 50 m rifle differ only in a few inner tens.
  return best &&
    others.every(({ code, fit }) => code === best.code || fit < best.fit) &&
    best.fit >= Math.max(MIN_ROWS_TO_FIT, MIN_FIT * sample.length)
    ? best.code
    : null;
}

/** Rings 91 to 100 divide the ten, so each ring is a tenth: 92 is 10.1. */
function fromHundredRings(score: number): number {
  return score > 0 ? (score + 9) / 10 : 0;
}

/** A value up to ten fits either scale; then the position decides. */
function provesHundredRings(row: ShotRow): boolean {
  const { primaryScore, secondaryScore } = row;
  const face = FACE_OF_TARGET[row.targetCode];

  if (primaryScore >= 11) {
    return true;
  }

  return (
    primaryScore >= 3 &&
    secondaryScore === 0 &&
    Number.isInteger(primaryScore) &&
    face !== undefined &&
    hasPosition(row) &&
    scorePosition(getFace(face), getUsualGaugeMm(face), row).value ===
      fromHundredRings(primaryScore)
  );
}

/** What the rows of one programme's stage on one target share. */
interface Scale {
  isHundredRing: boolean;
  isDecimal: boolean;
}

/** Gives each row its scale. Neighbours nearly always share theirs. */
function createScaleFinder(): (row: ShotRow) => Scale {
  const scales = new Map<string, Scale>();
  let last: { row: ShotRow; scale: Scale } | undefined;

  return row => {
    if (
      last?.row.programme !== row.programme ||
      last.row.programmeStage !== row.programmeStage ||
      last.row.targetCode !== row.targetCode
    ) {
      const key = `${row.programme} ${row.programmeStage} ${row.targetCode}`;
      const scale = scales.get(key) ?? {
        isHundredRing: false,
        isDecimal: false
      };

      scales.set(key, scale);
      last = { row, scale };
    }

    return last.scale;
  };
}

/** Adds to the row itself: a copy of each would double a large file's memory. */
function withScore(
  row: ShotRow,
  { isHundredRing, isDecimal }: Scale
): ScoredRow {
  const { primaryScore, secondaryScore } = row;
  // A 25 m final scores a hit as 1, with the ring beside it.
  const isHitOrMiss = row.phase === 'final' && primaryScore <= 1;
  const hasSecondary =
    secondaryScore > 0 &&
    secondaryScore < 11 &&
    (isHitOrMiss || Math.floor(secondaryScore) === primaryScore);
  const wasHundredRing =
    isHundredRing && !hasSecondary && Number.isInteger(primaryScore);
  const stated = wasHundredRing
    ? fromHundredRings(primaryScore)
    : hasSecondary
      ? secondaryScore
      : primaryScore;
  const value = Math.min(109, Math.round(stated * 10)) / 10;
  const scored = row as ScoredRow;

  scored.face = FACE_OF_TARGET[row.targetCode] ?? null;
  scored.value = value;
  scored.hasDecimal = hasSecondary || wasHundredRing || isDecimal;
  scored.isX = row.isInnerTen && value >= 10;
  scored.isWarmup = row.phase === 'sighter';
  scored.wasHundredRing = wasHundredRing;

  return scored;
}

/** A file without target codes may mix faces, so each lane's stage is fitted apart. */
function splitByLikelyTarget(rows: ScoredRow[]): ScoredRow[][] {
  return rows[0]?.targetCode === NO_TARGET_CODE
    ? groupBy(
        rows,
        row =>
          `${row.startNumber} ${row.lane} ${row.programme} ${row.programmeStage}`
      )
    : [rows];
}

/** Keeps the device's scores. A scale and an unlisted target's face are judged from every lane. */
export function* scoreRows(
  lanes: readonly ShotRow[][],
  [from, to]: [number, number]
): Steps<ScoredRow[][]> {
  const getScale = createScaleFinder();
  const unlisted = new Map<number, ScoredRow[]>();
  const halfway = (from + to) / 2;

  yield* mapInSteps(lanes, [from, halfway], rows =>
    rows.forEach(row => {
      const scale = getScale(row);

      scale.isHundredRing ||= provesHundredRings(row);
      scale.isDecimal ||= !Number.isInteger(row.primaryScore);
    })
  );

  const scored = yield* mapInSteps(lanes, [halfway, to], rows =>
    rows.map(row => {
      const each = withScore(row, getScale(row));

      if (!each.face) {
        const others = unlisted.get(row.targetCode) ?? [];

        others.push(each);
        unlisted.set(row.targetCode, others);
      }

      return each;
    })
  );

  yield* mapInSteps(
    [...unlisted.values()].flatMap(splitByLikelyTarget),
    [to, to],
    rows => {
      const face = fitFace(rows);

      rows.forEach(row => (row.face = face));
    }
  );

  return scored;
}
