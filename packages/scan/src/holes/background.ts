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
}

/** In cells. Wide enough that a few holes together stay a minority. */
const WINDOW_REACH = 4;

function emptyBackground(zone: number, cell: number, side: number): Background {
  const plane = () => new Float32Array(side * side).fill(NaN);

  return {
    zone,
    cell,
    side,
    luma: plane(),
    red: plane(),
    blue: plane(),
    grain: plane()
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

/**
 * A large group tears out more than a window's worth of the black. Cells that
 * are nearer to paper than to ink, however they are lit, take the usual ink's place.
 */
function fillTornInk(ink: Background, paper: Background): void {
  const usual = (plane: Float32Array, share: number) =>
    quantile(
      plane.filter(value => !Number.isNaN(value)),
      share
    );
  const planes = [ink.luma, ink.red, ink.blue, ink.grain];
  const colour = planes.map(plane => usual(plane, 0.5));
  const halfway = (usual(ink.luma, 0.5) + usual(paper.luma, 0.95)) / 2;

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
  const { zone, cell, side } = means;
  const background = emptyBackground(zone, cell, side);
  const window = new Int32Array((2 * WINDOW_REACH + 1) ** 2);
  const values = new Float32Array(window.length);

  function findMedian(plane: Float32Array, count: number): number {
    for (let i = 0; i < count; i++) {
      values[i] = plane[window[i]!]!;
    }

    return quantile(values, 0.5, count);
  }

  for (let index = 0; index < side * side; index++) {
    if (Number.isNaN(means.luma[index])) {
      continue;
    }

    const column = index % side;
    const row = (index - column) / side;
    let count = 0;

    // Every other cell, as on a chessboard.
    for (
      let y = Math.max(0, row - WINDOW_REACH);
      y <= row + WINDOW_REACH && y < side;
      y++
    ) {
      for (
        let x = column - WINDOW_REACH + ((y - row) & 1);
        x <= column + WINDOW_REACH && x < side;
        x += 2
      ) {
        if (x >= 0 && means.luma[y * side + x]! > 0) {
          window[count++] = y * side + x;
        }
      }
    }

    background.luma[index] = findMedian(means.luma, count);
    background.red[index] = findMedian(means.red, count);
    background.blue[index] = findMedian(means.blue, count);
    background.grain[index] = findMedian(means.grain, count);
  }

  return background;
}
