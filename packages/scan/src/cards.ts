import type { Discipline } from '@shooting/domain/disciplines/disciplines';
import { getFace, type Face } from '@shooting/domain/disciplines/faces';
import {
  scorePosition,
  type Position
} from '@shooting/domain/scoring/score-position';
import type { Shot } from '@shooting/domain/sessions/shot';
import type { ScanHit } from './scan-picture';

/** One scanned card of a session. */
export interface Card {
  stage: number;
  holeDiameterMm: number;
  hits: readonly ScanHit[];
}

/** Null where the ring sizes are unknown, so that nothing can be scanned. */
export function faceOfStage(
  discipline: Discipline,
  stage: number
): Face | null {
  const code = discipline.stages[stage]?.face;

  return code ? getFace(code) : null;
}

/**
 * A card does not show the order of its shots, so it is never split between
 * two series: that would invent series totals. Small cards share a series.
 */
export function shotsOfCards(
  discipline: Discipline,
  cards: readonly Card[]
): (Shot & Position)[] {
  const shots: (Shot & Position)[] = [];

  for (const { stage, hits } of cards) {
    const face = faceOfStage(discipline, stage);
    const last = shots.at(-1);
    const joins =
      last?.stage === stage &&
      last.index + hits.length <= discipline.shotsPerSeries;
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
