import { FACES, type FaceCode } from '@shooting/domain/disciplines/faces';
import { seededRandom } from '@shooting/domain/sample/seeded-random';
import type { Position } from '@shooting/domain/scoring/score-position';
import { drawCard, type CardScene } from '../src/generated/draw-card';
import { scanPicture } from '../src/scan-picture';

export function drawAndScan(
  code: FaceCode,
  scene: Omit<CardScene, 'face'>,
  gaugeMm = scene.holeDiameterMm
) {
  const face = FACES[code];
  const picture = drawCard(
    { face, width: 800, height: 900, ...scene },
    seededRandom(7).next
  );

  return { picture, ...scanPicture(picture, face, gaugeMm) };
}

/** Pairs hits with holes one to one, nearest first, and gives each pair's gap. */
export function pairedGaps(
  hits: readonly Position[],
  holes: readonly Position[],
  reachMm: number
): number[] {
  const taken = new Set<Position>();

  return hits
    .flatMap(hit =>
      holes.map(hole => ({
        hit,
        hole,
        gap: Math.hypot(hit.xMm - hole.xMm, hit.yMm - hole.yMm)
      }))
    )
    .sort((a, b) => a.gap - b.gap)
    .filter(({ hit, hole, gap }) => {
      const isPair = gap <= reachMm && !taken.has(hit) && !taken.has(hole);

      if (isPair) {
        taken.add(hit).add(hole);
      }

      return isPair;
    })
    .map(({ gap }) => gap);
}
