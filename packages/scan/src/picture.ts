/** RGBA bytes, row by row from the top left. */
export interface Picture {
  width: number;
  height: number;
  data: Uint8Array;
}

export interface Point {
  x: number;
  y: number;
}

/** Longest side worth decoding: more pixels add time and no accuracy. */
const WORKING_SIDE_PX = 2000;

/** The size to decode a photo at. Small photos keep theirs. */
export function getWorkingSize(width: number, height: number) {
  const scale = Math.min(1, WORKING_SIDE_PX / Math.max(width, height));

  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale))
  };
}

/** Keeps ratios of brightness steady in the darkest parts, where noise rules. */
export const DARK_OFFSET = 20;

const LOG_OF_SUM = Float32Array.from({ length: 1021 }, (_, sum) =>
  Math.log(sum / 4 + DARK_OFFSET)
);

/**
 * Log brightness, in which a shadow is a constant offset and leaves contrast
 * as it was. NaN outside the picture.
 */
export function logBrightness(picture: Picture, x: number, y: number): number {
  const { width, height, data } = picture;

  if (!(x >= 0 && y >= 0 && x < width && y < height)) {
    return NaN;
  }

  const at = ((y | 0) * width + (x | 0)) * 4;

  return LOG_OF_SUM[data[at]! + 2 * data[at + 1]! + data[at + 2]!]!;
}

/** Log brightness at even steps along a line, averaged over a strip three samples wide. */
export function profileAlong(
  picture: Picture,
  from: Point,
  to: Point,
  count: number,
  halfWidthPx: number
): Float32Array {
  const profile = new Float32Array(count);
  const stepX = (to.x - from.x) / (count - 1);
  const stepY = (to.y - from.y) / (count - 1);
  const across = halfWidthPx / Math.hypot(stepX, stepY);
  const sideX = -stepY * across;
  const sideY = stepX * across;

  for (let i = 0, { x, y } = from; i < count; i++, x += stepX, y += stepY) {
    profile[i] =
      (logBrightness(picture, x, y) +
        logBrightness(picture, x + sideX, y + sideY) +
        logBrightness(picture, x - sideX, y - sideY)) /
      3;
  }

  return profile;
}

export function pointBetween(from: Point, to: Point, share: number): Point {
  return {
    x: from.x + (to.x - from.x) * share,
    y: from.y + (to.y - from.y) * share
  };
}

export function distance(a: Point, b: Point): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}
