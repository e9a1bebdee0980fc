import { isInk, isInkEdge, type FaceLayout } from '../geometry/face-layout';
import { median } from '../maths/order';
import type { FrontView } from './front-view';

/** What the face prints at a distance from the centre. */
export const PAPER = 0;
export const INK = 1;
/** Added to either of them on a ring line. */
export const LINE = 2;
/** The blurred edge of the black, which is neither paper nor ink. */
const EDGE = 4 | LINE;
const UNSEEN = 8;

/** A printed circle, blur included, in pixels of the front view. */
export interface Band {
  inner: number;
  outer: number;
}

export interface Zones {
  /** For each pixel of the front view. */
  kinds: Uint8Array;
  bands: Band[];
}

const PROBES = 40;
const STEP_PX = 0.5;

/** The usual brightness at a distance from the centre, less that at another, ray by ray. */
function contrast(front: FrontView, radius: number, reference: number): number {
  const { luma, size, reach } = front;
  const differences: number[] = [];

  for (let probe = 0; probe < PROBES; probe++) {
    const angle = (2 * Math.PI * (probe + 0.5)) / PROBES;
    const x = Math.cos(angle);
    const y = Math.sin(angle);
    const here =
      luma[((reach + y * radius) | 0) * size + ((reach + x * radius) | 0)];
    const there =
      luma[
        ((reach + y * reference) | 0) * size + ((reach + x * reference) | 0)
      ];

    if (here && there) {
      differences.push(here - there);
    }
  }

  return Math.abs(median(differences)) || 0;
}

/** Widens a circle until the picture no longer shows it, since focus and print both vary. */
function measureBand(front: FrontView, radius: number, limit: number) {
  const extent = (side: 1 | -1) => {
    const clear = radius + side * (limit + 1);
    const faded = Math.max(2, contrast(front, radius, clear) * 0.2);
    let width = STEP_PX;

    while (
      width < limit &&
      contrast(front, radius + side * width, clear) > faded
    ) {
      width += STEP_PX;
    }

    return radius + side * (width + 0.7);
  };

  return { inner: Math.max(0, extent(-1)), outer: extent(1) };
}

export function mapZones(front: FrontView, layout: FaceLayout): Zones {
  const { size, reach, pxPerMm, luma } = front;
  const { ringRadii, blackRadius, innerTenRadius, ringWidth } = layout;
  const widest = Math.min(
    Math.max(3.5, size / 200),
    ringWidth * pxPerMm * 0.16
  );
  const bands = [...new Set([...ringRadii, blackRadius, innerTenRadius])]
    .filter(radius => radius > 0)
    .map(radius => ({
      ...measureBand(front, radius * pxPerMm, widest),
      kind: isInkEdge(layout, radius)
        ? EDGE
        : (isInk(layout, radius) ? INK : PAPER) | LINE
    }));
  // Indexed by the squared radius, which spares a root for each pixel.
  const bySquare = new Uint8Array(2 * reach * reach + 1).fill(PAPER);
  bySquare.fill(
    INK,
    (layout.inkInnerRadius * pxPerMm) ** 2,
    (blackRadius * pxPerMm) ** 2
  );

  for (const { inner, outer, kind } of bands) {
    bySquare.fill(kind, inner * inner, outer * outer + 1);
  }

  bySquare.fill(UNSEEN, reach * reach);
  const kinds = new Uint8Array(size * size);

  for (let y = 0, at = 0; y < size; y++) {
    const down = (y + 0.5 - reach) ** 2;

    for (let x = 0.5 - reach; x < reach; x++, at++) {
      kinds[at] = luma[at] === 0 ? UNSEEN : bySquare[(down + x * x) | 0]!;
    }
  }

  return { kinds, bands };
}
