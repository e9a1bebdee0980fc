import type { FaceLayout } from '../geometry/face-layout';
import { bestBy, median, quantile } from '../maths/order';
import type { Point } from '../picture';
import { CLEAR } from './evidence';
import type { FrontView } from './front-view';
import { outsideDiscs, solidities } from './solid-discs';

/** A numeral that a shot may have hit. */
export interface DisturbedNumeral extends Point {
  reach: number;
  /** The area of its twins on the other spokes; zero where it was cut away from around a hole. */
  usualArea: number;
}

const DEGREE = Math.PI / 180;

function steps(from: number, to: number, step: number): number[] {
  return Array.from(
    { length: Math.floor((to - from) / step) + 1 },
    (_, i) => from + i * step
  );
}

function pointAt(front: FrontView, angle: number, radius: number): Point {
  return {
    x: front.reach + Math.cos(angle) * radius,
    y: front.reach + Math.sin(angle) * radius
  };
}

/** Indices of a rectangle that lies along a spoke. */
function patchOnSpoke(
  front: FrontView,
  angle: number,
  radius: number,
  halfLength: number,
  halfWidth: number
): number[] {
  const { size } = front;
  const centre = pointAt(front, angle, radius);
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  const spanX = Math.abs(cos) * halfLength + Math.abs(sin) * halfWidth;
  const spanY = Math.abs(sin) * halfLength + Math.abs(cos) * halfWidth;
  const indices: number[] = [];

  for (let y = (centre.y - spanY) | 0; y < centre.y + spanY; y++) {
    for (let x = (centre.x - spanX) | 0; x < centre.x + spanX; x++) {
      const along = (x + 0.5 - centre.x) * cos + (y + 0.5 - centre.y) * sin;
      const across = (y + 0.5 - centre.y) * cos - (x + 0.5 - centre.x) * sin;

      if (
        along * along <= halfLength * halfLength &&
        across * across <= halfWidth * halfWidth
      ) {
        indices.push(y * size + x);
      }
    }
  }

  return indices;
}

/** The angles of the rows of numerals. The card may be turned, and a bent one skews them. */
function findSpokes(
  evidence: Uint16Array,
  front: FrontView,
  layout: FaceLayout
): number[] {
  const ringPx = layout.ringWidth * front.pxPerMm;
  const radii = layout.numeralRadii.flatMap(radius =>
    [-0.15, 0, 0.15].map(shift => radius * front.pxPerMm + shift * ringPx)
  );
  const marked = steps(0, 359, 1).map(degrees => {
    const x = Math.cos(degrees * DEGREE);
    const y = Math.sin(degrees * DEGREE);
    let sum = 0;

    for (let i = 0; i < radii.length; i++) {
      const value =
        evidence[
          ((front.reach + y * radii[i]!) | 0) * front.size +
            ((front.reach + x * radii[i]!) | 0)
        ]!;
      sum += value < CLEAR ? 0 : 1;
    }

    return sum;
  });
  const around = (degrees: number) =>
    [1, 2, 3, 2, 1].reduce(
      (sum, weight, i) => sum + weight * marked[(degrees + i + 358) % 360]!,
      0
    );
  const apart = 360 / layout.spokeCount;
  const turns = steps(0, 359, apart);
  const first = bestBy(steps(0, apart - 1, 1), degrees =>
    turns.reduce((sum, turn) => sum + Math.sqrt(around(degrees + turn)), 0)
  )!;

  return turns.map(
    turn =>
      (first +
        turn +
        bestBy(
          steps(-5, 5, 1),
          skew => around(first + turn + skew) * (1 - Math.abs(skew) / 25)
        )!) *
      DEGREE
  );
}

/** Counted against the mark's own strength, so that shadow and blur change it little. */
function markedArea(evidence: Uint16Array, patch: number[]): number {
  const values = patch.map(at => evidence[at]!).filter(value => value > CLEAR);
  const threshold = Math.max(CLEAR, quantile(values, 0.9) * 0.25);

  return values.filter(value => value > threshold).length;
}

/** Half the side of a square that holds a numeral. Printers differ, so it is measured. */
function numeralReach(
  evidence: Uint16Array,
  front: FrontView,
  layout: FaceLayout,
  spokes: number[]
): number {
  const widest = layout.ringWidth * front.pxPerMm * 0.42;
  const extents = layout.numeralRadii.map((radiusMm, index) => {
    const angle = spokes[index % spokes.length]!;
    const radius = radiusMm * front.pxPerMm;
    const centre = pointAt(front, angle, radius);

    return patchOnSpoke(front, angle, radius, widest, widest)
      .filter(at => evidence[at]! > CLEAR * 1.5)
      .reduce((extent, at) => {
        const x = (at % front.size) + 0.5 - centre.x;
        const y = Math.floor(at / front.size) + 0.5 - centre.y;

        return Math.max(
          extent,
          Math.abs(x * Math.cos(angle) + y * Math.sin(angle)),
          Math.abs(y * Math.cos(angle) - x * Math.sin(angle))
        );
      }, 0);
  });

  return Math.min(widest, (median(extents) || 0) + 1);
}

/** How much ink, or bare paper, a patch holds. Neither blur nor shadow changes it. */
function inkMass({ luma }: FrontView, patch: number[]): number {
  const values = patch.map(at => luma[at]!);
  const ground = quantile(values, 0.5);

  return (
    values.reduce((sum, value) => sum + Math.abs(value - ground), 0) / ground
  );
}

/** What the other spokes show. Where the frame leaves fewer than three, the largest: one in shadow must not make the rest look hit. */
function usualOfTwins(values: number[], spoke: number): number {
  const twins = values.filter((value, other) => other !== spoke && value >= 0);

  return twins.length > 2
    ? median(twins)
    : twins.length > 0
      ? Math.max(...twins)
      : Infinity;
}

function erase(evidence: Uint16Array, patch: number[]): void {
  for (const at of patch) {
    evidence[at] = 0;
  }
}

/**
 * Erases each numeral that looks like its twins on the other spokes. One that
 * is much larger than they are has been hit, and stays.
 */
export function erasePrint(
  evidence: Uint16Array,
  front: FrontView,
  layout: FaceLayout,
  holeRadiusPx: number
): DisturbedNumeral[] {
  const { size, pxPerMm } = front;
  const holeArea = Math.PI * holeRadiusPx ** 2;
  const spokes = findSpokes(evidence, front, layout);
  const reach = numeralReach(evidence, front, layout, spokes);
  const disturbed: DisturbedNumeral[] = [];

  for (const radiusMm of layout.numeralRadii) {
    const radius = radiusMm * pxPerMm;
    const patches = spokes.map(angle =>
      patchOnSpoke(front, angle, radius, reach, reach * 1.2)
    );
    const areas = patches.map(patch =>
      patch.every(at => front.luma[at]) ? markedArea(evidence, patch) : NaN
    );

    const masses = patches.map((patch, spoke) =>
      areas[spoke]! >= 0 ? inkMass(front, patch) : NaN
    );

    const solids = patches.map(patch =>
      solidities(evidence, size, patch, holeRadiusPx)
    );
    const mostSolid = solids.map((values, spoke) =>
      areas[spoke]! >= 0 ? Math.max(...values) : NaN
    );

    patches.forEach((patch, spoke) => {
      const usualArea = usualOfTwins(areas, spoke);
      const massChange = Math.abs(
        Math.log(masses[spoke]! / usualOfTwins(masses, spoke))
      );
      const leastGrowth = massChange > 0.2 ? 0.2 : 0.7;
      const site = { ...pointAt(front, spokes[spoke]!, radius), reach };
      const excess = areas[spoke]! - usualArea;

      // A hole adds little area to a numeral of its own size, but it is thicker than any stroke.
      if (
        usualArea > holeArea * 0.5 &&
        excess < Math.max(holeArea * 1.8, usualArea * 1.2)
      ) {
        const least = CLEAR + usualOfTwins(mostSolid, spoke) * 1.6;
        const centres = patch.filter((_, i) => solids[spoke]![i]! > least);
        erase(evidence, outsideDiscs(patch, centres, size, holeRadiusPx));

        if (centres.length > 0) {
          disturbed.push({ ...site, usualArea: 0 });
        }
      } else if (
        excess >
        Math.max(
          usualArea * leastGrowth,
          Math.min(holeRadiusPx, reach) ** 2 * 0.4
        )
      ) {
        disturbed.push({ ...site, usualArea });
      } else {
        erase(evidence, patch);
      }
    });
  }

  if (layout.aimingBar) {
    const halfLength = (layout.aimingBar.length / 2) * pxPerMm;
    const halfWidth = layout.aimingBar.width * pxPerMm;
    const radius = layout.outerRadius * pxPerMm - halfLength;

    for (const angle of spokes) {
      erase(
        evidence,
        patchOnSpoke(
          front,
          angle + Math.PI / 2,
          radius,
          halfLength + 2,
          halfWidth
        )
      );
    }
  }

  return disturbed;
}
