import {
  getSeriesLength,
  type Discipline
} from '@shooting/domain/disciplines/disciplines';
import { getFace, type Face } from '@shooting/domain/disciplines/faces';
import { scorePosition } from '@shooting/domain/scoring/score-position';
import type { Shot } from '@shooting/domain/sessions/shot';
import { getFaceLayout } from './geometry/face-layout';
import { clamp } from './maths/order';
import type { ScanHit } from './scan-picture';

/** One scanned card of a session. */
export interface Card {
  stage: number;
  holeDiameterMm: number;
  hits: readonly ScanHit[];
  /** How many shots the user said that it holds. */
  shotCount?: number;
  /** How many of those the user said went wide of it. */
  misses?: number;
  /** Hits were guessed or dropped to match the count, and the user has yet to check them. */
  isUnsure?: boolean;
}

const MISS = { value: 0, isX: false };

/** Null where the ring sizes are unknown, so that nothing can be scanned. */
export function getStageFace(
  discipline: Discipline,
  stage: number
): Face | null {
  const code = discipline.stages[stage]?.face;

  return code ? getFace(code) : null;
}

/** A series, unless a hole is about as wide as a ring: then each shot has its own bull. */
export function getUsualShotCount(
  discipline: Discipline,
  stage: number
): number {
  const face = getStageFace(discipline, stage);
  const isSmall =
    face && discipline.gaugeMm > getFaceLayout(face).ringWidth * 0.8;

  return discipline.isByCard || isSmall
    ? 1
    : getSeriesLength(discipline, stage);
}

/** A quarter turn clockwise. */
export function turnCard(card: Card): Card {
  return {
    ...card,
    hits: card.hits.map(hit => ({ ...hit, xMm: hit.yMm, yMm: 0 - hit.xMm }))
  };
}

/** A hit that is added later takes the place of a miss. */
export function countMisses({ hits, shotCount = 0, misses = 0 }: Card): number {
  return clamp(shotCount - hits.length, 0, misses);
}

/**
 * A card does not show the order of its shots, so it is never split between
 * two series: that would invent series totals. Small cards share a series.
 */
export function scoreCards(
  discipline: Discipline,
  cards: readonly Card[]
): Shot[] {
  const shots: Shot[] = [];

  for (const card of cards) {
    const { stage, hits } = card;
    const face = getStageFace(discipline, stage);

    if (!face) {
      throw new RangeError('This stage has no known face.');
    }

    const scored = [
      ...hits.map(({ xMm, yMm }) => ({
        ...scorePosition(face, discipline.gaugeMm, { xMm, yMm }),
        xMm,
        yMm
      })),
      ...Array.from({ length: countMisses(card) }, () => MISS)
    ];
    const last = shots.at(-1);
    const joins =
      last?.stage === stage &&
      last.index + scored.length <= getSeriesLength(discipline, stage);
    const seriesNo = (last?.seriesNo ?? 0) + (joins ? 0 : 1);
    const firstIndex = joins ? last.index + 1 : 1;

    shots.push(
      ...scored.map((score, place) => ({
        ...score,
        seriesNo,
        index: firstIndex + place,
        stage,
        hasDecimal: true,
        isWarmup: false
      }))
    );
  }

  return shots;
}
