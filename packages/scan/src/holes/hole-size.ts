import { median } from '../maths/order';
import type { Blob } from './blobs';
import { CLEAR } from './evidence';

/** As multiples of the gauge. Reduced cards and larger calibres both enlarge a hole against the rings. */
const SMALLEST = 0.85;
const LARGEST = 3.4;
const SAME_SIZE = 1.25;
/** A hole keeps nearly all of itself within a circle of its own area; a cloverleaf does not. */
const MOST_SPILL = { punched: 0.05, torn: 0.1 };

function radiusOf(blob: Blob): number {
  return Math.sqrt(blob.pixels.length / Math.PI);
}

/** One even colour, as a flat-nosed pellet or a wadcutter leaves. */
function isPunched(blob: Blob): boolean {
  return blob.strength > CLEAR * 2.5 && blob.strength > blob.peak * 0.8;
}

function spillOf(blob: Blob, size: number): number {
  const radius = radiusOf(blob);
  const outside = blob.pixels.filter(
    at =>
      Math.hypot(
        (at % size) + 0.5 - blob.x,
        Math.floor(at / size) + 0.5 - blob.y
      ) > radius
  );

  return outside.length / blob.pixels.length;
}

/** The radius of one hole, taken from the round marks. Without any it is the gauge's. */
export function learnHoleRadius(
  blobs: Blob[],
  size: number,
  gaugeRadius: number
): number {
  const round = blobs.filter(
    blob =>
      blob.elongation < 1.4 &&
      blob.strength > CLEAR * 1.5 &&
      blob.solidity > 0.75 &&
      radiusOf(blob) > gaugeRadius * SMALLEST &&
      radiusOf(blob) < gaugeRadius * LARGEST
  );
  const singles = round.filter(
    blob =>
      spillOf(blob, size) <
      (isPunched(blob) ? MOST_SPILL.punched : MOST_SPILL.torn)
  );
  const ofGaugeSize = singles.filter(
    blob => radiusOf(blob) < gaugeRadius * SAME_SIZE
  );
  // Holes of the gauge's size show that the larger marks are tight groups.
  const isFullSize =
    ofGaugeSize.some(isPunched) || ofGaugeSize.length * 2 >= singles.length;
  const samples = isFullSize ? ofGaugeSize : singles;

  return Math.max(gaugeRadius, median(samples.map(radiusOf)) || 0);
}
