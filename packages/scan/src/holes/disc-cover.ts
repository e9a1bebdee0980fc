import { bestBy } from '../maths/order';
import { distance, type Point } from '../picture';

/**
 * A further disc must explain this much of a hole that the others leave uncovered.
 * One hole often has a tail; in a group of three or more, shots hide each other.
 */
const NEW_AREA = { second: 0.38, later: 0.27 };
/** Torn paper reaches a little past the hole itself. */
const FRINGE = 1.08;
const MAX_DISCS = 30;

export interface Spot extends Point {
  weight: number;
}

export interface Cover {
  centres: Point[];
  /** In hole areas: what the discs explain, and what the last one added. */
  covered: number;
  gain: number;
}

function weightWithin(spots: Spot[], centres: Point[], radius: number): number {
  let sum = 0;

  for (let i = 0; i < spots.length; i++) {
    sum += nearestWithin(centres, spots[i]!, radius) < 0 ? 0 : spots[i]!.weight;
  }

  return sum;
}

function nearestWithin(
  centres: Point[],
  { x, y }: Point,
  radius: number
): number {
  let nearest = -1;
  let least = radius * radius;

  for (let i = 0; i < centres.length; i++) {
    const dx = centres[i]!.x - x;
    const dy = centres[i]!.y - y;

    if (dx * dx + dy * dy < least) {
      least = dx * dx + dy * dy;
      nearest = i;
    }
  }

  return nearest;
}

/** Moves each disc to the middle of the spots that it is nearest to (k-means with a limited reach). */
function settle(spots: Spot[], start: Point[], radius: number): Point[] {
  let centres = start;

  for (let round = 0; round < 6; round++) {
    const sums = centres.map(({ x, y }) => ({
      x: x / 100,
      y: y / 100,
      weight: 0.01
    }));

    for (let i = 0; i < spots.length; i++) {
      const spot = spots[i]!;
      const sum = sums[nearestWithin(centres, spot, radius * 1.2)];

      if (sum) {
        sum.x += spot.x * spot.weight;
        sum.y += spot.y * spot.weight;
        sum.weight += spot.weight;
      }
    }

    centres = sums.map(({ x, y, weight }) => ({
      x: x / weight,
      y: y / weight
    }));
  }

  return centres;
}

function densestPlace(spots: Spot[], radius: number): Point | null {
  const stride = Math.ceil(spots.length / 24);
  let best: Point | null = null;
  let most = 0;

  for (let i = 0; i < spots.length; i += stride) {
    const weight = weightWithin(spots, [spots[i]!], radius);

    if (weight > most) {
      best = spots[i]!;
      most = weight;
    }
  }

  return best;
}

/** Where a shot that left no outline most likely went: the covered place that is farthest from the others. */
function findHiddenPlace(
  spots: Spot[],
  centres: Point[],
  radius: number
): Point {
  const stride = Math.ceil(spots.length / 60);

  return bestBy(
    spots.filter((_, i) => i % stride === 0),
    spot =>
      weightWithin(spots, [spot], radius) / (Math.PI * radius * radius) +
      (0.3 * Math.min(...centres.map(centre => distance(centre, spot)))) /
        radius
  )!;
}

/** The cover that has one more disc. */
export function addDisc(
  spots: Spot[],
  cover: Cover | undefined,
  radius: number
): Cover {
  const before = cover?.centres ?? [];
  const reach = radius * FRINGE;
  const open = spots.filter(spot => nearestWithin(before, spot, reach) < 0);
  const place =
    densestPlace(open, radius) ?? findHiddenPlace(spots, before, radius);
  const centres = settle(spots, [...before, place], radius);
  const covered =
    weightWithin(spots, centres, reach) / (Math.PI * radius * radius);

  return { centres, covered, gain: covered - (cover?.covered ?? 0) };
}

/**
 * Covers a mark with one disc, then two, until a further one explains too
 * little. `filled` is the share of a disc that the first one holds.
 */
export function coverWithDiscs(spots: Spot[], radius: number) {
  const first = addDisc(spots, undefined, radius);
  const covers = [first];

  while (covers.length < MAX_DISCS) {
    const next = addDisc(spots, covers.at(-1), radius);

    if (next.gain < NEW_AREA[covers.length === 1 ? 'second' : 'later']) {
      break;
    }

    covers.push(next);
  }

  return {
    covers,
    filled:
      weightWithin(spots, first.centres, radius) / (Math.PI * radius * radius)
  };
}
