import { quantile } from '../maths/order';
import { HUE_WEIGHT, type MarkedView } from './evidence';
import { INK, LINE, PAPER } from './zones';

/** A pixel just inside a mark's outline, and one just outside. */
export type Crossing = readonly [inside: number, outside: number];

const MIN_CROSSINGS = 4;
const MIN_LINE_PIXELS = 12;
const MIN_LINE_CONTRAST = 10;

/**
 * The share of a mark's contrast that is reached right at its outline. Cut
 * paper gives nearly all of it; glare fades in. Measured on the picture,
 * because erased print leaves sharp edges in the evidence.
 */
export function measureSharpness(
  { front: { luma, red, blue }, zones: { kinds } }: MarkedView,
  pixels: number[],
  crossings: Crossing[]
): number {
  const compare = (a: number, b: number) =>
    Math.abs(luma[a]! - luma[b]!) +
    HUE_WEIGHT * (Math.abs(red[a]! - red[b]!) + Math.abs(blue[a]! - blue[b]!));
  let sum = 0;
  let count = 0;

  for (const zone of [PAPER, INK]) {
    const inZone = crossings.filter(
      crossing => kinds[crossing[0]] === zone && kinds[crossing[1]] === zone
    );

    if (inZone.length < MIN_CROSSINGS) {
      continue;
    }

    const steps = inZone.map(crossing => compare(crossing[0], crossing[1]));
    const contrasts = pixels
      .filter(at => kinds[at] === zone)
      .map((at, i) => compare(at, inZone[i % inZone.length]![1]));

    sum +=
      (inZone.length * quantile(steps, 0.5)) / (quantile(contrasts, 0.7) || 1);
    count += inZone.length;
  }

  return count > 0 ? sum / count : 1;
}

/** The share of the ring lines under a mark that still show, or NaN if it covers too little of them. */
export function measureIntactLines(
  { front: { luma, size, reach }, zones }: MarkedView,
  pixels: number[]
): number {
  let compared = 0;
  let intact = 0;

  for (const at of pixels.filter(
    pixel => zones.kinds[pixel] === (INK | LINE)
  )) {
    const x = (at % size) + 0.5 - reach;
    const y = Math.floor(at / size) + 0.5 - reach;
    const radius = Math.sqrt(x * x + y * y);
    const band = zones.bands.find(
      ({ inner, outer }) => Math.abs((inner + outer) / 2 - radius) < 0.5
    );

    if (band) {
      const readAt = (distance: number) =>
        luma[
          ((reach + (y * distance) / radius) | 0) * size +
            ((reach + (x * distance) / radius) | 0)
        ]!;
      const line = Math.max(luma[at]!, readAt(radius - 1), readAt(radius + 1));
      const beside = Math.max(readAt(band.inner - 1), readAt(band.outer + 1));

      compared++;
      intact += line > beside + MIN_LINE_CONTRAST ? 1 : 0;
    }
  }

  return compared < MIN_LINE_PIXELS ? NaN : intact / compared;
}
