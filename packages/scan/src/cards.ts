import {
  getSeriesLength,
  type Discipline
} from '@shooting/domain/disciplines/disciplines';
import { getFace, type Face } from '@shooting/domain/disciplines/faces';
import {
  scorePosition,
  type Position
} from '@shooting/domain/scoring/score-position';
import type { Shot } from '@shooting/domain/sessions/shot';
import { getFaceLayout } from './geometry/face-layout';
import type { ScanHit } from './scan-picture';

/** One scanned card of a session. */
export interface Card {
  stage: number;
  holeDiameterMm: number;
  hits: readonly ScanHit[];
  /** How many shots the user said that it holds. */
  shotCount?: number;
  /** Hits were guessed or dropped to match that, and the user has yet to check them. */
  isUnsure?: boolean;
}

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

/**
 * A card does not show the order of its shots, so it is never split between
 * two series: that would invent series totals. Small cards share a series.
 */
export function scoreCards(
  discipline: Discipline,
  cards: readonly Card[]
): (Shot & Position)[] {
  const shots: (Shot & Position)[] = [];

  for (const { stage, hits } of cards) {
    const face = getStageFace(discipline, stage);
    const last = shots.at(-1);
    const joins =
      last?.stage === stage &&
      last.index + hits.length <= getSeriesLength(discipline, stage);
    const seriesNo = (last?.seriesNo ?? 0) + (joins ? 0 : 1);
    const firstIndex = joins ? last.index + 1 : 1;

    if (!face) {
      throw new RangeError('This stage has no known face.');
    }

    shots.push(
      ...hits.map(({ xMm, yMm }, place) => ({
        ...scorePosition(face, discipline.gaugeMm, { xMm, yMm }),
        seriesNo,
        index: firstIndex + place,
        stage,
        xMm,
        yMm,
        hasDecimal: true,
        isWarmup: false
      }))
    );
  }

  return shots;
}
