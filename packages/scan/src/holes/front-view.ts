import type { FaceLayout } from '../geometry/face-layout';
import { positionToPixel, type TargetMap } from '../geometry/target-map';
import { clamp } from '../maths/order';
import type { Picture } from '../picture';

/** The target seen square on, centred, with its rings as true circles. */
export interface FrontView {
  size: number;
  pxPerMm: number;
  /** Pixels from the centre beyond which nothing is sampled. */
  reach: number;
  /** At least 1 where the picture has a pixel, and 0 elsewhere. */
  luma: Uint8Array;
  /** Red minus green, and blue minus green. */
  red: Int16Array;
  blue: Int16Array;
}

/** The exact mapping is worked out at the corners of tiles this wide, and interpolated inside. */
export const TILE = 8;
const PX_PER_HOLE = 15;

export function emptyFrontView(layout: FaceLayout, gaugeMm: number): FrontView {
  const reachMm =
    layout.outerRadius + Math.max(gaugeMm * 1.3, layout.outerRadius * 0.07);
  const wanted = clamp(((2 * reachMm) / gaugeMm) * PX_PER_HOLE, 320, 880);
  const size = Math.round(wanted / TILE) * TILE;

  return {
    size,
    pxPerMm: size / 2 / reachMm,
    reach: size / 2,
    luma: new Uint8Array(size * size),
    red: new Int16Array(size * size),
    blue: new Int16Array(size * size)
  };
}

export function frontToPosition(front: FrontView, x: number, y: number) {
  return {
    xMm: (x - front.size / 2) / front.pxPerMm,
    yMm: (front.size / 2 - y) / front.pxPerMm
  };
}

/** One read for each pixel; every platform of the app is little-endian. */
export function packedPixels({ data }: Picture): Int32Array {
  const aligned = data.byteOffset % 4 === 0 ? data : new Uint8Array(data);

  return new Int32Array(
    aligned.buffer,
    aligned.byteOffset,
    aligned.length >> 2
  );
}

/** Fills the row of tiles that starts at `top`, averaging four samples for each pixel. */
export function fillTileRow(
  front: FrontView,
  { width, height }: Picture,
  pixels: Int32Array,
  map: TargetMap,
  top: number
): void {
  const { size, reach, luma, red, blue } = front;
  const nearestY = Math.max(0, Math.abs(top + TILE / 2 - reach) - TILE / 2);
  const halfChord = Math.sqrt(reach * reach - nearestY * nearestY);
  const first = Math.floor((reach - halfChord) / TILE) * TILE;
  const corner = (x: number, y: number) =>
    positionToPixel(map, frontToPosition(front, x, y));
  let upper = corner(first, top);
  let lower = corner(first, top + TILE);

  for (let left = first; left < size - first; left += TILE) {
    const nextUpper = corner(left + TILE, top);
    const nextLower = corner(left + TILE, top + TILE);
    const spread = Math.round(
      Math.hypot(nextUpper.x - upper.x, nextUpper.y - upper.y) / TILE / 2
    );
    const below = spread * width;
    const lastX = width - spread;
    const lastY = height - spread;

    for (let row = 0; row < TILE; row++) {
      const down = (row + 0.5) / TILE;
      let x = upper.x + (lower.x - upper.x) * down;
      let y = upper.y + (lower.y - upper.y) * down;
      const stepX =
        (nextUpper.x + (nextLower.x - nextUpper.x) * down - x) / TILE;
      const stepY =
        (nextUpper.y + (nextLower.y - nextUpper.y) * down - y) / TILE;
      x += (stepX - spread) / 2;
      y += (stepY - spread) / 2;

      for (
        let to = (top + row) * size + left, end = to + TILE;
        to < end;
        to++
      ) {
        if (x >= 0 && y >= 0 && x < lastX && y < lastY) {
          const from = (y | 0) * width + (x | 0);
          const a = pixels[from]!;
          const b = pixels[from + spread]!;
          const c = pixels[from + below]!;
          const d = pixels[from + below + spread]!;
          const redAndBlue =
            (a & 0xff00ff) + (b & 0xff00ff) + (c & 0xff00ff) + (d & 0xff00ff);
          const r = (redAndBlue & 0xffff) >> 2;
          const g =
            ((a & 0xff00) + (b & 0xff00) + (c & 0xff00) + (d & 0xff00)) >> 10;
          const bl = redAndBlue >> 18;
          luma[to] = (r + g + g + bl) >> 2 || 1;
          red[to] = r - g;
          blue[to] = bl - g;
        }

        x += stepX;
        y += stepY;
      }
    }

    upper = nextUpper;
    lower = nextLower;
  }
}

/** The front view in colour again, clear where the picture had nothing. */
export function frontPicture({ size, luma, red, blue }: FrontView): Picture {
  const data = new Uint8ClampedArray(size * size * 4);

  for (let at = 0, to = 0; at < luma.length; at++, to += 4) {
    if (luma[at] !== 0) {
      const green = luma[at]! - ((red[at]! + blue[at]!) >> 2);
      data[to] = green + red[at]!;
      data[to + 1] = green;
      data[to + 2] = green + blue[at]!;
      data[to + 3] = 255;
    }
  }

  return { width: size, height: size, data: new Uint8Array(data.buffer) };
}
