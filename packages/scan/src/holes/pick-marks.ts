import { isInk } from '../geometry/face-layout';
import { distance, type Point } from '../picture';
import type { Blob } from './blobs';
import { addDisc, coverWithDiscs, type Cover, type Spot } from './disc-cover';
import {
  countHoleAreas,
  hasTornHoles,
  isLookAlike,
  isWrittenOn,
  standsAlone,
  type Scene
} from './look-alikes';
import { findOpenings } from './openings';

/** A mark that may be one hole or several. */
export interface Mark {
  spots: Spot[];
  /** For one disc, two and so on, up to the number that its outline shows. None if it is too weak to count by itself. */
  covers: Cover[];
  holeAreas: number;
  /** Against the clearest mark on the same colour, which has 1. */
  contrast: number;
  isFaint: boolean;
  isCleanCut: boolean;
}

/**
 * The share of a disc that a mark must fill; less will do for a round mark
 * that stands alone. In the black a hole may show only as a core with torn
 * fibres, and little else marks it. On white there is handwriting, and past
 * the last ring there is printing too.
 */
const MIN_FILL = {
  ink: { any: 0.3, alone: 0.15 },
  inkNumeral: { any: 0.35, alone: 0.3 },
  paper: { any: 0.76, alone: 0.36 },
  paperNumeral: { any: 0.45, alone: 0.33 },
  margin: { any: 0.85, alone: 0.55 }
};
const MIN_FILL_AMONG_WRITING = {
  ...MIN_FILL,
  paper: { any: 0.82, alone: 0.65 }
};
const MIN_FILL_AMONG_TEARS = {
  ...MIN_FILL,
  paper: { ...MIN_FILL.paper, alone: 0.24 }
};
const SURE_FILL = 0.6;
const SURE_CONTRAST = 0.35;
/** Fill times contrast. A mark that is both small and pale beside the card's holes is not one of them. */
const MIN_LIKENESS = { punched: 0.14, torn: 0.07 };
/** A mark with this share of the fill that it needs is kept in case a shot is missing. */
const SPARE_FILL_SHARE = 0.7;
/** A weaker opening counts only when a shot is missing. */
const MIN_OPENING = { punched: 1.15, torn: 0.9 };
/** Sharpening and compression make many weak openings, and a few of them pass that. */
const RISE_PER_WEAK_OPENING = 0.15;
/** The share of a torn hole that stays open. */
const OPENING_FILL = 0.3;

/** Thins the pixels to about the same count for any size of hole. */
function sampleSpots(
  blob: Blob,
  { front, holeRadius, numerals }: Scene
): Spot[] {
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

function getPlace(
  centre: Point,
  { front, layout, numerals, holeRadius }: Scene
): keyof typeof MIN_FILL {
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

/** Tears run out all round one hole. Two shots make a longer mark. */
function isStarred(blob: Blob, scene: Scene): boolean {
  return (
    blob.strength < blob.peak * 0.5 &&
    blob.elongation < 1.55 &&
    countHoleAreas(blob, scene) < 2.1
  );
}

/** Adds a mark for each opening that no hole explains, in place of any weak mark there. */
function addOpenings(
  marks: Mark[],
  scene: Scene,
  kind: 'punched' | 'torn'
): Mark[] {
  const { holeRadius } = scene;
  const taken = marks.flatMap(mark => mark.covers.at(-1)?.centres ?? []);
  const isNear = (point: Point, others: Point[], holeRadii: number) =>
    others.some(other => distance(point, other) < holeRadius * holeRadii);
  const openings = findOpenings(scene, kind === 'torn').filter(
    opening => !isNear(opening, taken, 2)
  );
  const weak = openings.filter(({ strength }) => strength < MIN_OPENING[kind]);
  const least =
    MIN_OPENING[kind] + RISE_PER_WEAK_OPENING * Math.max(0, weak.length - 1);

  return [
    ...marks.filter(
      ({ covers, spots }) =>
        covers.length > 0 ||
        !openings.some(opening => isNear(opening, spots, 1))
    ),
    ...openings.map(({ x, y, strength }) => {
      const spots = [
        { x, y, weight: OPENING_FILL * Math.PI * holeRadius ** 2 }
      ];

      return {
        spots,
        covers: strength < least ? [] : [addDisc(spots, undefined, holeRadius)],
        holeAreas: OPENING_FILL,
        contrast: Math.min(1, strength * SURE_CONTRAST),
        isFaint: true,
        isCleanCut: false
      };
    })
  ];
}

export function pickMarks(blobs: Blob[], scene: Scene): Mark[] {
  const likely = blobs.filter(blob => !isLookAlike(blob, scene));
  const kind = hasTornHoles(likely, scene) ? 'torn' : 'punched';
  const usual = kind === 'torn' ? MIN_FILL_AMONG_TEARS : MIN_FILL;
  const least = isWrittenOn(blobs, scene) ? MIN_FILL_AMONG_WRITING : usual;
  const candidates = likely
    .sort((a, b) => b.pixels.length - a.pixels.length)
    .map(blob => ({
      blob,
      spots: sampleSpots(blob, scene),
      isInInk: getPlace(blob, scene).startsWith('ink')
    }))
    .filter(({ spots }) => spots.length > 0);
  const taken: Point[] = [];

  const marks = candidates.flatMap(({ blob, spots, isInInk }) => {
    const { covers, filled } = coverWithDiscs(spots, scene.holeRadius);
    const shown = isStarred(blob, scene) ? covers.slice(0, 1) : covers;
    const { centres } = shown.at(-1)!;
    const company = standsAlone(blob, scene) ? 'alone' : 'any';
    const needed = Math.min(
      ...centres.map(centre => least[getPlace(centre, scene)][company])
    );
    // The petals of one torn hole may come apart as separate marks.
    const isPetal = centres.every(centre =>
      taken.some(other => distance(centre, other) <= scene.holeRadius * 1.5)
    );

    if (isPetal || filled < needed * SPARE_FILL_SHARE) {
      return [];
    }

    // One backing shows through every hole, so holes in one colour look alike.
    const contrast =
      blob.peak /
      Math.max(
        ...candidates
          .filter(other => other.isInInk === isInInk)
          .map(other => other.blob.peak)
      );
    const isHole = filled >= needed && filled * contrast >= MIN_LIKENESS[kind];

    taken.push(...(isHole ? centres : []));

    return {
      spots,
      covers: isHole ? shown : [],
      holeAreas: countHoleAreas(blob, scene),
      contrast,
      isFaint: !isHole || filled < SURE_FILL || contrast < SURE_CONTRAST,
      isCleanCut: isHole && blob.solidity > 0.9 && blob.sharpness > 0.55
    };
  });

  // Openings are too faint to show by themselves that a card was shot.
  return taken.length > 0 ? addOpenings(marks, scene, kind) : marks;
}
