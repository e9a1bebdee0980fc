import { quantile } from '../maths/order';
import type { FrontView } from './front-view';
import { INK, PAPER, type Zones } from './zones';

/** The colour of unshot paper or ink on a coarse grid. NaN where that zone is absent. */
export interface Background {
  zone: number;
  cell: number;
  side: number;
  luma: Float32Array;
  red: Float32Array;
  blue: Float32Array;
  /** The usual difference between neighbouring pixels: grain, sensor noise and glare. */
  grain: Float32Array;
  /** The zone is no brighter than this by itself. A sheen brightens ink and adds no contrast. */
  withoutSheen: number;
}

/** In cells. Wide enough that a few holes together stay a minority. */
const WINDOW_REACH = 4;
const SAME_SHADE = 2;
const UNEVEN_LIGHT = 1.3;

function emptyBackground(zone: number, cell: number, side: number): Background {
  const plane = () => new Float32Array(side * side).fill(NaN);

  return {
    zone,
    cell,
    side,
    luma: plane(),
    red: plane(),
    blue: plane(),
    grain: plane(),
    withoutSheen: Infinity
  };
}

function cellMeans(front: FrontView, zones: Zones, zone: number, cell: number) {
  const { size, luma, red, blue } = front;
  const { kinds } = zones;
  const side = Math.ceil(size / cell);
  const means = emptyBackground(zone, cell, side);
  const stride = Math.max(2, Math.floor(cell / 3));

  for (let index = 0; index < side * side; index++) {
    const left = (index % side) * cell;
    const top = Math.floor(index / side) * cell;
    const right = Math.min(size - 1, left + cell);
    const bottom = Math.min(size - 1, top + cell);
    let count = 0;
    let lumaSum = 0;
    let redSum = 0;
    let blueSum = 0;
    let grainSum = 0;

    for (let y = top + 1; y < bottom; y += stride) {
      for (
        let at = y * size + left + 1, end = y * size + right;
        at < end;
        at += stride
      ) {
        if (kinds[at] === zone) {
          const value = luma[at]!;
          const step = value - luma[at + size + 1]!;
          count++;
          lumaSum += value;
          redSum += red[at]!;
          blueSum += blue[at]!;
          grainSum += step < 0 ? -step : step;
        }
      }
    }

    if (count > 1) {
      means.luma[index] = lumaSum / count;
      means.red[index] = redSum / count;
      means.blue[index] = blueSum / count;
      means.grain[index] = grainSum / count;
    }
  }

  return means;
}

function getLevel(plane: Float32Array, share: number): number {
  return quantile(
    plane.filter(value => !Number.isNaN(value)),
    share
  );
}

/**
 * A large group tears out more than a window's worth of the black. Cells that
 * are nearer to paper than to ink, however they are lit, take the usual ink's place.
 */
function fillTornInk(ink: Background, paper: Background): void {
  const planes = [ink.luma, ink.red, ink.blue, ink.grain];
  const colour = planes.map(plane => getLevel(plane, 0.5));
  const halfway = (getLevel(ink.luma, 0.5) + getLevel(paper.luma, 0.95)) / 2;

  const pale: number[] = [];

  ink.luma.forEach((value, index) => value > halfway && pale.push(index));

  const beside = pale
    .flatMap(index =>
      [-2, 2, -2 * ink.side, 2 * ink.side].map(step => ink.luma[index + step]!)
    )
    .filter(value => value <= halfway);

  // A tear has plain ink beside it. A sheen fades out, and is background.
  if (quantile(beside, 0.5) < colour[0]! + (halfway - colour[0]!) * 0.25) {
    for (const index of pale) {
      planes.forEach((plane, i) => (plane[index] = colour[i]!));
    }
  }
}

/** The mean colour of each cell, for the paper and for the ink. */
export function sampleZones(front: FrontView, zones: Zones, cell: number) {
  const ink = cellMeans(front, zones, INK, cell);
  const paper = cellMeans(front, zones, PAPER, cell);
  fillTornInk(ink, paper);

  return [ink, paper];
}

/** A median keeps the edge of a shadow where it is, which a blur would smear. */
export function estimateBackground(means: Background): Background {
  const { zone, cell, side, luma: shades } = means;
  const background = emptyBackground(zone, cell, side);
  const { luma, red, blue, grain } = background;
  const window = new Int32Array((2 * WINDOW_REACH + 1) ** 2);
  const values = new Float32Array(window.length);

  function findMedian(plane: Float32Array, count: number): number {
    for (let i = 0; i < count; i++) {
      values[i] = plane[window[i]!]!;
    }

    return quantile(values, 0.5, count);
  }

  for (let index = 0; index < side * side; index++) {
    if (Number.isNaN(shades[index])) {
      continue;
    }

    const column = index % side;
    const row = (index - column) / side;
    const bottom = Math.min(side - 1, row + WINDOW_REACH);
    const left = Math.max(0, column - WINDOW_REACH);
    const right = Math.min(side - 1, column + WINDOW_REACH);
    let count = 0;

    // Every other cell, as on a chessboard.
    for (let y = Math.max(0, row - WINDOW_REACH); y <= bottom; y++) {
      const first = y * side + left + ((y - row + left - column) & 1);

      for (let at = first, last = y * side + right; at <= last; at += 2) {
        const shade = shades[at]!;

        if (shade > 0) {
          values[count] = shade;
          window[count++] = at;
        }
      }
    }

    luma[index] = quantile(values, 0.5, count);

    // Evenly lit paper keeps its hue and grain, which spares every other cell three medians.
    const isAsBefore =
      zone === PAPER &&
      column % 2 === 1 &&
      Math.abs(luma[index]! - luma[index - 1]!) < SAME_SHADE;

    red[index] = isAsBefore ? red[index - 1]! : findMedian(means.red, count);
    blue[index] = isAsBefore ? blue[index - 1]! : findMedian(means.blue, count);
    grain[index] = isAsBefore
      ? grain[index - 1]!
      : findMedian(means.grain, count);
  }

  if (zone === INK) {
    background.withoutSheen = getLevel(luma, 0.25) * UNEVEN_LIGHT;
  }

  return background;
}
