import { getFace, type FaceCode } from '@shooting/domain/disciplines/faces';
import { seededRandom } from '@shooting/testing/sample/seeded-random';
import type { Position } from '@shooting/domain/scoring/score-position';
import {
  drawCard,
  type CardScene
} from '@shooting/testing/target-photo/draw-card';
import { pairNearest } from '@shooting/testing/target-photo/pair-nearest';
import { scanPicture } from '../src/scan-picture';

export function drawAndScan(
  code: FaceCode,
  scene: Omit<CardScene, 'face'>,
  gaugeMm = scene.holeDiameterMm,
  shotCount?: number
) {
  const face = getFace(code);
  const picture = drawCard(
    { face, width: 800, height: 900, ...scene },
    seededRandom(7).next
  );

  return { picture, ...scanPicture(picture, face, gaugeMm, shotCount) };
}

/** How far each hole that was found lies from its hit. */
export function pairedGaps(
  hits: readonly Position[],
  holes: readonly Position[],
  reachMm: number
): number[] {
  return pairNearest(hits, holes, reachMm, (hit, hole) =>
    Math.hypot(hit.xMm - hole.xMm, hit.yMm - hole.yMm)
  ).map(({ gap }) => gap);
}
