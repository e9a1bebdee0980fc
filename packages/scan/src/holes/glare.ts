import { quantile } from '../maths/order';
import { HUE_WEIGHT, type MarkedView } from './evidence';
import { INK, LINE, PAPER } from './zones';

/** A pixel just inside a mark's outline, one just outside and one further out. */
export type Crossing = readonly [inside: number, outside: number, far: number];

export interface Edge {
  /** The share of the mark's contrast that is reached right at its outline. */
  sharpness: number;
  /** For a pale mark in the black: the light lost beyond its outline, over that lost across it. */
  fade: number;
  isDark: boolean;
}

const MIN_CROSSINGS = 4;
const MIN_LINE_PIXELS = 12;
const MIN_LINE_CONTRAST = 10;
const MAX_FADE = 0.55;
/** Below these a mark is taken for glare. */
const SHARPNESS = { any: 0.35, wide: 0.47, overLines: 0.8 };

/**
 * The share of a mark's contrast that is reached right at its outline. Cut
 * paper gives nearly all of it; glare fades in. Measured on the picture,
 * because erased print leaves sharp edges in the evidence.
 */
function measureSharpness(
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
function measureIntactLines(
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

export function describeEdge(
  view: MarkedView,
  pixels: number[],
  crossings: Crossing[]
): Edge {
  const { luma } = view.front;
  const measureDrop = (among: Crossing[], from: 0 | 1) =>
    quantile(
      among.map(each => luma[each[from]]! - luma[each[from + 1]!]!),
      0.5
    );
  const inInk = crossings.filter(crossing =>
    crossing.every(at => view.zones.kinds[at] === INK)
  );
  const across = inInk.length < MIN_CROSSINGS ? 0 : measureDrop(inInk, 0);

  return {
    sharpness: measureSharpness(view, pixels, crossings),
    fade: across > 0 ? measureDrop(inInk, 1) / across : 0,
    isDark: measureDrop(crossings, 0) < 0
  };
}

/**
 * Glare fades in, and the ring lines run on under it. A single torn hole has
 * a soft outline too, but its fibres leave gaps.
 */
export function isGlare(
  view: MarkedView,
  mark: Edge & { pixels: number[]; solidity: number; halo: number },
  holeAreas: number
): boolean {
  const { sharpness, solidity } = mark;
  const isSmooth = solidity > 0.9;
  const isOversize = holeAreas > 1.2;
  const isWide = isSmooth && holeAreas > 1.8 && mark.halo > 0.15;

  if (mark.fade > MAX_FADE && (solidity > 0.88 || isOversize)) {
    return true;
  }

  if (
    sharpness < SHARPNESS[isWide ? 'wide' : 'any'] &&
    (isSmooth || holeAreas > 2.2)
  ) {
    return true;
  }

  return (
    (isSmooth || isOversize) &&
    sharpness < SHARPNESS.overLines &&
    measureIntactLines(view, mark.pixels) > (isSmooth ? 0.65 : 0.85)
  );
}
