import { quantile } from '../maths/order';
import type { Point } from '../picture';
import { distinctShare } from './distinct-share';
import { CLEAR, type MarkedView } from './evidence';
import { describeEdge, isGlare, type Crossing, type Edge } from './glare';
import { INK, PAPER } from './zones';

/** A thick mark with a sharp outline: one hole, several that touch, or a blot. */
export interface Blob extends Point, Edge {
  /** Indices into the front view. */
  pixels: number[];
  /** The share of it that is really marked, and not a gap between strokes. */
  solidity: number;
  /** Its median evidence. */
  strength: number;
  /** The evidence of its strongest part. */
  peak: number;
  /** Evidence just outside the outline, as a share of its strength. */
  halo: number;
  /** The share of it whose colour is found nowhere just outside. */
  distinct: number;
  /** Long axis over short axis. */
  elongation: number;
}

interface Search extends MarkedView {
  size: number;
  holeArea: number;
  /** Strokes thinner than this many pixels drop out, and gaps as thin close. */
  reach: number;
  /** The last pass that looked at each pixel, negated where it was left out. */
  stamps: Int32Array;
  pass: number;
}

const FIRST_THRESHOLD = CLEAR * 0.85;
/** A mark is outlined at this share of its strength, so that blur does not fatten a strong one. */
const OUTLINE_SHARE = 0.36;
/** Any higher would cut off the shaded half of a bright hole. */
const MAX_OUTLINE = CLEAR * 3.5;
/** A hole keeps its shape in a shadow, which then counts as its halo. */
const MAX_HALO = { any: 0.36, holeShaped: 0.5 };
const MIN_DISTINCT = 0.45;

function isDense(
  { evidence, size, reach }: Search,
  at: number,
  threshold: number
) {
  const side = 2 * reach + 1;
  let needed = (side * side + 1) >> 1;
  let spare = side * side - needed;

  for (
    let row = at - reach * size - reach, rows = 0;
    rows < side;
    rows++, row += size
  ) {
    for (let i = row, end = row + side; i < end; i++) {
      if (evidence[i]! >= threshold) {
        needed--;
      } else {
        spare--;
      }
    }

    if (needed <= 0 || spare < 0) {
      break;
    }
  }

  return needed <= 0;
}

function flood(search: Search, start: number, threshold: number): number[] {
  const { stamps, size, pass } = search;
  const pixels: number[] = [];
  const pending = [start];

  while (pending.length > 0) {
    const at = pending.pop()!;

    if (stamps[at] === pass || stamps[at] === -pass) {
      continue;
    }

    if (isDense(search, at, threshold)) {
      stamps[at] = pass;
      pixels.push(at);
      pending.push(at - 1, at + 1, at - size, at + size);
    } else {
      stamps[at] = -pass;
    }
  }

  return pixels;
}

function describe(search: Search, pixels: number[], threshold: number): Blob {
  const { evidence, size, stamps, pass, reach } = search;
  const directions = [-1, 1, -size, size];
  let sumX = 0;
  let sumY = 0;
  let sumXX = 0;
  let sumXY = 0;
  let sumYY = 0;
  const outside: number[] = [];
  const crossings: Crossing[] = [];
  const depth = Math.max(1, Math.round(reach * 0.4));

  for (let i = 0; i < pixels.length; i++) {
    const at = pixels[i]!;
    const x = at % size;
    const y = (at - x) / size;
    sumX += x;
    sumY += y;
    sumXX += x * x;
    sumXY += x * y;
    sumYY += y * y;

    for (let side = 0; side < 4; side++) {
      if (stamps[at + directions[side]!] !== pass) {
        outside.push(at + directions[side]! * (reach + 2));
        crossings.push([
          at - directions[side]! * depth,
          at + directions[side]! * (depth + 1),
          at + directions[side]! * (3 * depth + 2)
        ]);
      }
    }
  }

  const count = pixels.length;
  const x = sumX / count;
  const y = sumY / count;
  const varianceX = sumXX / count - x * x;
  const varianceY = sumYY / count - y * y;
  const mean = (varianceX + varianceY) / 2;
  const skew = Math.hypot((varianceX - varianceY) / 2, sumXY / count - x * y);
  const values = pixels.map(at => evidence[at]!);
  const strength = quantile(values, 0.5);

  return {
    x: x + 0.5,
    y: y + 0.5,
    pixels,
    solidity: values.filter(value => value >= threshold).length / count,
    strength,
    peak: quantile(values, 0.85),
    halo:
      quantile(
        outside.map(at => evidence[at] ?? 0),
        0.6
      ) / strength,
    distinct: distinctShare(search, pixels, outside),
    ...describeEdge(search, pixels, crossings),
    elongation: Math.sqrt((mean + skew + 0.1) / (mean - skew + 0.1))
  };
}

/** A hole across the edge of the black stands out far more on one side than on the other. */
function weakerSide(
  { evidence, zones }: Search,
  { pixels, strength }: Blob
): number {
  const sides = [PAPER, INK]
    .map(zone => pixels.filter(at => zones.kinds[at] === zone))
    .filter(side => side.length > pixels.length * 0.15);

  return Math.min(
    strength,
    ...sides.map(side =>
      quantile(
        side.map(at => evidence[at]!),
        0.5
      )
    )
  );
}

function isVague(blob: Blob, search: Search): boolean {
  const holeAreas = blob.pixels.length / search.holeArea;
  const isRound = blob.elongation < 1.4;
  // Glare never darkens, so this is a hole out of focus.
  const isDarkSpot = isRound && blob.isDark && blob.strength > CLEAR * 2;
  const isHoleShaped =
    isRound && holeAreas < 1.3 && blob.peak > CLEAR * 3 && blob.distinct > 0.6;
  // Its halo is only the glare that it lies in.
  const isPunchedOut =
    isRound && holeAreas > 0.6 && blob.sharpness > 0.7 && blob.distinct > 0.9;

  return (
    (blob.halo > MAX_HALO[isHoleShaped ? 'holeShaped' : 'any'] &&
      !isPunchedOut) ||
    blob.distinct < MIN_DISTINCT ||
    (!isDarkSpot && isGlare(search, blob, holeAreas))
  );
}

/** A bright hole in the black that has run together with the glare beside it. */
function hasSkirt(
  { pixels, peak, strength }: Blob,
  { holeArea, zones }: Search
): boolean {
  return (
    pixels.length > holeArea * 1.3 &&
    peak > Math.max(CLEAR * 5, strength * 2) &&
    pixels.every(at => zones.kinds[at] !== PAPER)
  );
}

/** Outlines marks, then looks again at a higher level inside each that is strong or soft-edged. */
function outline(
  search: Search,
  starts: number[],
  threshold: number,
  smallest: number
): Blob[] {
  const { evidence } = search;
  search.pass++;
  const blobs = starts
    .filter(at => evidence[at]! >= threshold)
    .map(at => flood(search, at, threshold))
    .filter(pixels => pixels.length >= smallest)
    .map(pixels => describe(search, pixels, threshold));

  return blobs.flatMap(blob => {
    const higher = isVague(blob, search)
      ? threshold * 1.5
      : Math.min(
          MAX_OUTLINE,
          OUTLINE_SHARE *
            (hasSkirt(blob, search) ? blob.peak : weakerSide(search, blob))
        );

    return higher > threshold * 1.2
      ? outline(
          search,
          blob.pixels.filter((_, i) => i % 3 === 0),
          higher,
          smallest
        )
      : [blob];
  });
}

export function findBlobs(view: MarkedView, holeRadiusPx: number) {
  const {
    evidence,
    front: { size }
  } = view;
  const reach = Math.max(1, Math.round(holeRadiusPx * 0.4));
  const search: Search = {
    ...view,
    size,
    reach,
    holeArea: Math.PI * holeRadiusPx ** 2,
    stamps: new Int32Array(size * size),
    pass: 0
  };
  const starts: number[] = [];

  for (let y = 0; y < size; y += 2) {
    for (let at = y * size, end = at + size; at < end; at += 2) {
      if (evidence[at]! >= FIRST_THRESHOLD) {
        starts.push(at);
      }
    }
  }

  return outline(search, starts, FIRST_THRESHOLD, holeRadiusPx ** 2 * 0.7);
}
