import { median } from '../maths/order';
import type { Blob } from './blobs';
import { CLEAR, type MarkedView } from './evidence';
import { PAPER } from './zones';

/** As multiples of the gauge. Reduced cards and larger calibres both enlarge a hole against the rings. */
const MIN_SIZE = 0.85;
const MAX_SIZE = 3.4;
const SAME_SIZE = 1.25;
/** A hole keeps nearly all of itself within a circle of its own area; a cloverleaf does not. */
const MAX_SPILL = { clean: 0.05, wiped: 0.14 };

function getRadius(blob: Blob): number {
  return Math.sqrt(blob.pixels.length / Math.PI);
}

/** One even colour, as a flat-nosed pellet or a wadcutter leaves. */
function isPunched(blob: Blob): boolean {
  return blob.strength > CLEAR * 2.5 && blob.strength > blob.peak * 0.8;
}

/** Petals and fibres, as a round-nosed bullet leaves in the black. */
function isTorn(blob: Blob): boolean {
  return (
    blob.strength < blob.peak * 0.7 &&
    blob.peak > CLEAR * 2.5 &&
    blob.solidity < 0.9
  );
}

function measureShare(blob: Blob, isCounted: (at: number) => boolean): number {
  return blob.pixels.filter(isCounted).length / blob.pixels.length;
}

function measureSpill(blob: Blob, size: number): number {
  const radius = getRadius(blob);

  return measureShare(
    blob,
    at =>
      Math.hypot(
        (at % size) + 0.5 - blob.x,
        Math.floor(at / size) + 0.5 - blob.y
      ) > radius
  );
}

/** The radius that half of all the marked area has at most, so that crumbs count for little. */
function typicalRadius(radii: number[]): number {
  let area = radii.reduce((sum, radius) => sum + radius ** 2, 0) / 2;

  return (
    radii.sort((a, b) => a - b).find(radius => (area -= radius ** 2) <= 0) ?? 0
  );
}

/**
 * The radius of one hole, from the best marks that the card has: punched holes
 * of the gauge's size, then other round holes, then the width of tears.
 */
export function learnHoleRadius(
  blobs: Blob[],
  { front, zones }: MarkedView,
  gaugeRadius: number
): number {
  const { size } = front;
  const sized = blobs.filter(
    blob =>
      getRadius(blob) > gaugeRadius * MIN_SIZE &&
      getRadius(blob) < gaugeRadius * MAX_SIZE
  );
  const isOnPaper = (blob: Blob) =>
    measureShare(blob, at => zones.kinds[at] === PAPER) > 0.4;
  const clean = sized.filter(
    blob =>
      blob.strength > CLEAR * 1.5 && measureSpill(blob, size) < MAX_SPILL.clean
  );
  const ofGaugeSize = clean.filter(
    blob => isPunched(blob) && getRadius(blob) < gaugeRadius * SAME_SIZE
  );
  const wiped = sized.filter(
    blob =>
      isOnPaper(blob) &&
      blob.strength > CLEAR * 1.5 &&
      blob.solidity > 0.75 &&
      measureSpill(blob, size) < MAX_SPILL.wiped
  );
  const largeOnPaper = wiped.filter(
    blob => getRadius(blob) >= gaugeRadius * SAME_SIZE
  );
  const round = [...new Set([...clean, ...wiped])];
  const tears = sized.filter(blob => isTorn(blob) && blob.elongation < 2);
  const radius =
    (ofGaugeSize.length > largeOnPaper.length &&
      median(ofGaugeSize.map(getRadius))) ||
    median(round.map(getRadius)) ||
    typicalRadius(
      tears.map(blob => getRadius(blob) / Math.sqrt(blob.elongation))
    );

  return Math.max(gaugeRadius, radius);
}

/** The radius of the round, clear holes, whatever the gauge. NaN if few of the marks are such holes. */
export function measureRoundHoles(
  blobs: Blob[],
  { front }: MarkedView
): number {
  const clear = blobs.filter(
    blob => blob.strength > CLEAR * 1.5 && blob.elongation < 2
  );
  const radii = clear
    .filter(blob => measureSpill(blob, front.size) < MAX_SPILL.wiped)
    .map(getRadius);
  const radius = typicalRadius(radii);
  const sumAreas = (all: number[]) =>
    all.reduce((sum, each) => sum + each ** 2, 0);
  const alike = radii.filter(
    each => each < radius * SAME_SIZE && each > radius / SAME_SIZE
  );

  return sumAreas(alike) > sumAreas(clear.map(getRadius)) * 0.3 ? radius : NaN;
}
