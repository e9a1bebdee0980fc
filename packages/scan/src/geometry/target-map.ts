import type { Position } from '@shooting/domain/scoring/score-position';
import type { Point } from '../picture';
import { toPixel, type Perspective } from './perspective';

export const RAY_COUNT = 64;

/** Where the target lies in a picture: a perspective, plus the bends of paper that is not flat. */
export interface TargetMap {
  view: Perspective;
  rimRadiusMm: number;
  /** From the centre outward: how far a printed circle lies from its flat place on each ray, in rim radii. */
  bends: { radius: number; offsets: number[] }[];
}

function bendAt({ bends }: TargetMap, radius: number, angle: number): number {
  const turn = (angle / (2 * Math.PI) + 1) * RAY_COUNT;
  const ray = turn | 0;
  let innerRadius = 0;
  let innerOffset = 0;

  for (let i = 0; i < bends.length; i++) {
    const bend = bends[i]!;

    if ((bends[i + 1]?.radius ?? Infinity) < radius) {
      continue;
    }

    const first = bend.offsets[ray % RAY_COUNT]!;
    const second = bend.offsets[(ray + 1) % RAY_COUNT]!;
    const offset = first + (second - first) * (turn - ray);

    if (radius <= bend.radius) {
      const share = (radius - innerRadius) / (bend.radius - innerRadius);

      return innerOffset + (offset - innerOffset) * share;
    }

    innerRadius = bend.radius;
    innerOffset = offset;
  }

  return innerOffset;
}

export function positionToPixel(map: TargetMap, position: Position): Point {
  const x = position.xMm / map.rimRadiusMm;
  const y = -position.yMm / map.rimRadiusMm;
  const radius = Math.sqrt(x * x + y * y);
  const stretch = 1 + (bendAt(map, radius, Math.atan2(y, x)) / radius || 0);

  return toPixel(map.view, x * stretch, y * stretch);
}
