import { quantile } from '../maths/order';
import { distance, type Point } from '../picture';
import {
  compareAcross,
  createInkProbe,
  getContrastLeft,
  type InkProbe
} from './ink-probe';
import type { Scene } from './look-alikes';
import { INK } from './zones';

/** A spot in the black where the backing or torn fibres show. */
export interface Opening extends Point {
  /** From 1 up, it is clear of the picture's noise. */
  strength: number;
}

/** In hole radii. Compression leaves false colour this near the edge of the black. */
const RIM_GAP = 1.1;
const CLEAR_HUE = { least: 8, perNoise: 2.4 };
/** With a hole's radius under this many of the photo's pixels, compression makes blotches of its size. */
const BLOTCH_RADIUS = 7;
const MIN_STRENGTH = 0.6;
const MIN_DIRECTIONS = 4;
const MIN_SHADE_STEP = 6;
const SAMPLES = 200;

function listPlacesInInk({ front, layout, holeRadius }: Scene) {
  const { size, reach, pxPerMm } = front;
  const stride = Math.max(2, Math.round(holeRadius * 0.3));
  const gap = holeRadius * RIM_GAP;
  const outer = Math.floor(layout.blackRadius * pxPerMm - gap);
  const inner = layout.inkInnerRadius && layout.inkInnerRadius * pxPerMm + gap;
  const places: number[] = [];

  for (let y = -outer; y <= outer; y += stride) {
    for (let x = -outer; x <= outer; x += stride) {
      const square = x * x + y * y;

      if (square <= outer * outer && square >= inner * inner) {
        places.push((reach + y) * size + reach + x);
      }
    }
  }

  return places;
}

/** A first look at single pixels, which rules out nearly every place. */
function mayStandOut(probe: InkProbe, at: number, clearHue: number): boolean {
  const { luma, red, blue, size } = probe.front;
  const step = probe.directions[0]![0]!;
  const leastHue = (clearHue * getContrastLeft(probe, luma[at]!)) / 2;
  const differsFrom = (other: number) =>
    Math.abs(luma[at]! - luma[other]!) > MIN_SHADE_STEP ||
    Math.abs(red[at]! - red[other]!) + Math.abs(blue[at]! - blue[other]!) >
      leastHue;

  return (
    differsFrom(at + step) &&
    differsFrom(at - step) &&
    differsFrom(at + step * size) &&
    differsFrom(at - step * size)
  );
}

/** The least over all directions, so that a crease, a stroke or a shadow's edge has none. */
function measureStrength(
  probe: InkProbe,
  at: number,
  clearHue: number,
  mayBePale: boolean
): number {
  let dark = Infinity;
  let pale = mayBePale ? Infinity : 0;
  let hue = Infinity;
  let strength = 0;
  let compared = 0;

  for (const steps of probe.directions) {
    const gap = compareAcross(probe, at, steps);

    if (gap) {
      dark = Math.min(dark, gap.dark);
      pale = Math.min(pale, gap.pale);
      hue = Math.min(hue, gap.hue / clearHue);
      strength = Math.hypot(Math.max(0, dark, pale), Math.max(0, hue));
      compared++;

      if (strength < MIN_STRENGTH) {
        return 0;
      }
    }
  }

  return compared < MIN_DIRECTIONS ? 0 : strength;
}

/** Keeps the strongest spot of each opening. A vivid one has echoes further out. */
function keepPeaks(spots: Opening[], holeRadius: number): Opening[] {
  const peaks: Opening[] = [];

  for (const spot of spots.sort((a, b) => b.strength - a.strength)) {
    const belongsTo = (peak: Opening) =>
      distance(spot, peak) <
      holeRadius * (spot.strength < Math.min(1.5, peak.strength / 3) ? 4 : 2);

    if (!peaks.some(belongsTo)) {
      peaks.push(spot);
    }
  }

  return peaks;
}

/**
 * Small spots that differ from the black all round them. They show a torn
 * hole that has closed up, or whose outline is lost in glare.
 */
export function findOpenings(view: Scene, isTorn: boolean): Opening[] {
  const { front, zones, layout, numerals, holeRadius, photoPxPerMm } = view;
  const { size, pxPerMm } = front;

  // Rings narrower than a hole leave no plain ink to compare with.
  if (layout.ringWidth * pxPerMm < 2 * holeRadius) {
    return [];
  }

  const places = listPlacesInInk(view);
  const stride = Math.ceil(places.length / SAMPLES);
  const samples = places.filter(
    (at, i) => i % stride === 0 && zones.kinds[at] === INK
  );
  const probe = createInkProbe(
    view,
    quantile(
      samples.map(at => front.luma[at]!),
      0.1
    )
  );
  const hueNoise = quantile(
    samples.map(at => compareAcross(probe, at, probe.directions[0]!)?.hue ?? 0),
    0.8
  );
  const clearHue =
    (CLEAR_HUE.least + CLEAR_HUE.perNoise * Math.max(0, hueNoise)) *
    Math.max(1, BLOTCH_RADIUS / ((holeRadius / pxPerMm) * photoPxPerMm));
  const spots = places
    .filter(at => mayStandOut(probe, at, clearHue))
    .map(at => {
      const point = { x: (at % size) + 0.5, y: Math.floor(at / size) + 0.5 };
      // A pale spot is otherwise a crumb or print.
      const mayBePale =
        isTorn &&
        numerals.every(
          numeral => distance(numeral, point) > numeral.reach * 1.6
        );

      return {
        ...point,
        strength: measureStrength(probe, at, clearHue, mayBePale)
      };
    })
    .filter(spot => spot.strength > 0);

  return keepPeaks(spots, holeRadius);
}
