import { clamp } from '../maths/order';
import { DARK_OFFSET } from '../picture';
import type { SizedView } from './look-alikes';
import { INK } from './zones';

/** Compares a small disc of the black with the ink on either side of it. */
export interface InkProbe extends SizedView {
  /** Offsets of the pixels that one reading averages. */
  disc: number[];
  /** For each direction, the offsets at which the sides may be read. */
  directions: number[][];
  /** The shade of the ink where no sheen lies on it. */
  plainInk: number;
}

const DEGREES = [0, 90, 30, 120, 60, 150];
/** In hole radii. Later distances stand in where the first falls on a ring line. */
const DISTANCES = [1.3, 1.7, 1];
const DISC_RADIUS = 0.28;
/** Paper and lamps are not white, so a change of shade brings up to this much hue with it. */
const HUE_PER_SHADE = 0.25;
/** A clear change of shade is this share of the ink's brightness, plus its grain. */
const CLEAR_SHARE = 0.13;
/** In clear changes. A spot that is paler still, yet too thin to outline, is print. */
const MAX_PALE = 5;

function listDisc(radius: number, size: number): number[] {
  const stride = Math.ceil(radius / 2.5);
  const last = Math.floor(radius / stride) * stride;
  const offsets: number[] = [];

  for (let y = -last; y <= last; y += stride) {
    for (let x = -last; x <= last; x += stride) {
      if (Math.hypot(x, y) <= radius) {
        offsets.push(y * size + x);
      }
    }
  }

  return offsets;
}

export function createInkProbe(view: SizedView, plainInk: number): InkProbe {
  const { front, holeRadius } = view;

  return {
    ...view,
    plainInk,
    disc: listDisc(Math.max(1, holeRadius * DISC_RADIUS), front.size),
    directions: DEGREES.map(degrees => (degrees * Math.PI) / 180).map(angle =>
      DISTANCES.map(
        share =>
          Math.round(Math.sin(angle) * share * holeRadius) * front.size +
          Math.round(Math.cos(angle) * share * holeRadius)
      )
    )
  };
}

/** The share of any contrast that is left where a sheen lifts the ink to this shade. */
export function getContrastLeft({ plainInk }: InkProbe, shade: number): number {
  return clamp((255 - shade) / (255 - plainInk), 0.5, 1);
}

function readDisc({ front, disc }: InkProbe, at: number) {
  const count = disc.length;
  let luma = 0;
  let red = 0;
  let blue = 0;
  let grain = 0;

  for (let i = 0; i < count; i++) {
    const pixel = at + disc[i]!;

    luma += front.luma[pixel]!;
    red += front.red[pixel]!;
    blue += front.blue[pixel]!;
    grain += Math.abs(front.luma[pixel]! - front.luma[pixel + 1]!);
  }

  return {
    luma: luma / count,
    red: red / count,
    blue: blue / count,
    grain: grain / count
  };
}

/** The plain ink on both sides of a place. Where one side has none, the other stands in. */
function readSides(probe: InkProbe, at: number, steps: number[], times = 1) {
  const readSide = (sign: number) => {
    const step = steps.find(
      each => probe.zones.kinds[at + sign * each] === INK
    );

    return step ? readDisc(probe, at + sign * step) : null;
  };

  const one = readSide(times);
  const other = readSide(-times) ?? one;

  return other && ([one ?? other, other] as const);
}

/** The shade of a disc without its lines and numerals. Zero if they take most of it. */
function readUnprinted({ front, zones, evidence, disc }: InkProbe, at: number) {
  let sum = 0;
  let count = 0;

  for (const offset of disc) {
    if (zones.kinds[at + offset] === INK && evidence[at + offset]! > 0) {
      sum += front.luma[at + offset]!;
      count++;
    }
  }

  return count > disc.length * 0.6 ? sum / count : 0;
}

/** How a place differs from its two sides: in hue, and in shade as multiples of a clear change. */
export function compareAcross(probe: InkProbe, at: number, steps: number[]) {
  const sides = readSides(probe, at, steps);

  if (!sides) {
    return null;
  }

  const [one, other] = sides;
  const core = readDisc(probe, at);
  const getGap = (plane: 'luma' | 'red' | 'blue') =>
    Math.abs(core[plane] - (one[plane] + other[plane]) / 2);
  const shade = (one.luma + other.luma) / 2;
  const darker = Math.min(one.luma, other.luma);
  const left = getContrastLeft(probe, darker);
  const clearShade =
    CLEAR_SHARE *
      (Math.min(darker, probe.plainInk * 1.5) + DARK_OFFSET) *
      left +
    Math.min(one.grain, other.grain);
  let dark = darker - core.luma;
  let pale = readUnprinted(probe, at) - shade;
  const isInPrint = probe.evidence[at] === 0;

  // Further out, a spot of glare goes on fading, and the loop of a large numeral ends.
  if (Math.max(pale, isInPrint ? dark : 0) > clearShade / 2) {
    const [first, second] = readSides(probe, at, steps, 2) ?? sides;
    const fall = Math.max(0, shade - (first.luma + second.luma) / 2);

    pale -= 2 * fall;
    dark = Math.min(dark, Math.min(first.luma, second.luma) - core.luma);
  }

  return {
    dark: dark / clearShade,
    pale: core.luma - darker > clearShade * MAX_PALE ? 0 : pale / clearShade,
    hue:
      (getGap('red') + getGap('blue') - HUE_PER_SHADE * getGap('luma')) / left
  };
}
