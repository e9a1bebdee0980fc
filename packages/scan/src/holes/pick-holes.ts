import { isInk, type FaceLayout } from '../geometry/face-layout';
import { distance, type Point } from '../picture';
import type { Blob } from './blobs';
import { coverWithDiscs, type Spot } from './disc-cover';
import {
  holeAreasOf,
  isLookAlike,
  isWrittenOn,
  standsAlone,
  type SizedView
} from './look-alikes';
import type { DisturbedNumeral } from './print';

interface Hole extends Point {
  doubtful: boolean;
}

interface Scene extends SizedView {
  layout: FaceLayout;
  numerals: DisturbedNumeral[];
}

/**
 * The share of a disc that a mark must fill; less will do for a round mark
 * that stands alone. In the black a hole may show only as a core with torn
 * fibres, and little else marks it. On white there is handwriting, and past
 * the last ring there is printing too.
 */
const LEAST_FILL = {
  ink: { any: 0.3, alone: 0.15 },
  inkNumeral: { any: 0.35, alone: 0.3 },
  paper: { any: 0.76, alone: 0.36 },
  paperNumeral: { any: 0.45, alone: 0.33 },
  margin: { any: 0.85, alone: 0.55 }
};
const LEAST_FILL_AMONG_WRITING = {
  ...LEAST_FILL,
  paper: { any: 0.82, alone: 0.65 }
};
const SURE_FILL = 0.6;

/** Thins the pixels to about the same count for any size of hole. */
function spotsOf(blob: Blob, { front, holeRadius, numerals }: Scene): Spot[] {
  const stride = Math.max(1, Math.round(holeRadius / 5));
  const spots: Spot[] = [];

  for (const at of blob.pixels) {
    const x = at % front.size;
    const y = (at - x) / front.size;

    if (x % stride === 0 && y % stride === 0) {
      spots.push({ x: x + 0.5, y: y + 0.5, weight: stride * stride });
    }
  }

  // Where a numeral lies, only the area beyond its own speaks for a hole.
  for (const numeral of numerals) {
    const shared = spots.filter(
      spot => distance(spot, numeral) < numeral.reach * 1.15
    );
    const own = 1 - numeral.usualArea / (shared.length * stride * stride);

    for (const spot of shared) {
      spot.weight *= Math.max(0.35, own);
    }
  }

  return spots;
}

function placeOf(
  centre: Point,
  { front, layout, numerals, holeRadius }: Scene
): keyof typeof LEAST_FILL {
  const radius = Math.hypot(centre.x - front.reach, centre.y - front.reach);
  const isOnNumeral = numerals.some(
    numeral => distance(numeral, centre) < numeral.reach
  );

  if (
    [radius, radius - holeRadius / 2].some(px =>
      isInk(layout, px / front.pxPerMm)
    )
  ) {
    return isOnNumeral ? 'inkNumeral' : 'ink';
  }

  if (radius > layout.outerRadius * front.pxPerMm) {
    return 'margin';
  }

  return isOnNumeral ? 'paperNumeral' : 'paper';
}

function holesIn(blob: Blob, scene: Scene, least: typeof LEAST_FILL): Hole[] {
  if (isLookAlike(blob, scene)) {
    return [];
  }

  const { centres, filled } = coverWithDiscs(
    spotsOf(blob, scene),
    scene.holeRadius
  );
  const company = standsAlone(blob, scene) ? 'alone' : 'any';
  const doubtful =
    centres.length > 1 || filled < SURE_FILL || holeAreasOf(blob, scene) > 1.4;

  return centres
    .filter(centre => filled >= least[placeOf(centre, scene)][company])
    .map(centre => ({ ...centre, doubtful }));
}

export function pickHoles(blobs: Blob[], scene: Scene): Hole[] {
  const kept: Hole[] = [];
  const least = isWrittenOn(blobs, scene)
    ? LEAST_FILL_AMONG_WRITING
    : LEAST_FILL;
  const largestFirst = [...blobs].sort(
    (a, b) => b.pixels.length - a.pixels.length
  );

  for (const blob of largestFirst) {
    // The petals of one torn hole may come apart as separate marks.
    kept.push(
      ...holesIn(blob, scene, least).filter(hole =>
        kept.every(other => distance(hole, other) > scene.holeRadius * 1.5)
      )
    );
  }

  return kept;
}
