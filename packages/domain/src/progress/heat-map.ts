import { sum } from 'es-toolkit/math';
import type { Discipline } from '../disciplines/disciplines';
import { getFace, type FaceCode } from '../disciplines/faces';
import { zonesOf, type Zone } from '../scoring/totals';
import { HEAT_REACH, HEAT_SIDE, heatCellMm, HeatCounter } from './heat-cells';
import type { Result, Results } from './results';
import { ALL_TIME, measureRange, type Measure } from './timeline';

interface HeatTally {
  /** The cells that were hit, and how often. */
  cells: number[];
  hits: number[];
  ringCounts: number[];
}

export interface HeatMap {
  face: FaceCode | null;
  cellMm: number;
  /** Cells along an edge of `density`, a square around the centre that is a little wider than the view. */
  side: number;
  /** Row by row from the top left: 0 where nothing landed, 1 in the densest cell. */
  density: number[];
  /** Half the side of the square that holds nearly every shot. */
  reachMm: number;
  /** The shots in the picture. The zones also count those with no position. */
  drawnShots: number;
  shots: number;
  zones: Zone[];
}

const SHARE_IN_VIEW = 0.99;
const MIN_REACH_CELLS = 10;
/** Keeps the blur's ragged border out of view. */
const MARGIN_CELLS = 4;
/** With fewer shots, single hits would show as specks, so each is spread wider. */
const DENSE_FROM_SHOTS = 1000;
const BLUR = { dense: [1, 2, 1], sparse: [1, 4, 6, 4, 1] };

function tallyOf(
  counter: HeatCounter,
  parts: readonly { ringCounts: number[] }[]
): HeatTally {
  const ringCounts: number[] = [];

  for (const part of parts) {
    part.ringCounts.forEach((shots, zone) => {
      ringCounts[zone] = (ringCounts[zone] ?? 0) + shots;
    });
  }

  return { cells: counter.cells, hits: counter.hits(), ringCounts };
}

export function heatMeasure(face: FaceCode | null): Measure<Result, HeatTally> {
  return {
    key: `heat/${face}`,
    grain: 64,
    of: results => {
      const counter = new HeatCounter();
      const faces = results
        .flatMap(({ session }) => session.faces)
        .filter(figures => figures.face === face);

      faces.forEach(({ heatCells }) => counter.addPacked(heatCells));

      return tallyOf(counter, faces);
    },
    join: parts => {
      const counter = new HeatCounter();

      for (const { cells, hits } of parts) {
        for (let at = 0; at < cells.length; at++) {
          counter.add(cells[at] ?? 0, hits[at] ?? 0);
        }
      }

      return tallyOf(counter, parts);
    }
  };
}

/** Spreads each cell over its neighbours along one axis, on which they are `stride` apart. */
function blurred(grid: number[], weights: number[], stride: number): number[] {
  const back = (stride * (weights.length - 1)) / 2;

  return grid.map((_, cell) => {
    let spread = 0;

    for (let at = 0; at < weights.length; at++) {
      spread += (weights[at] ?? 0) * (grid[cell - back + at * stride] ?? 0);
    }

    return spread;
  });
}

/** How far a cell lies right of the centre, and below it. */
const columnOf = (cell: number) => (cell % HEAT_SIDE) - HEAT_REACH;
const rowOf = (cell: number) => Math.floor(cell / HEAT_SIDE) - HEAT_REACH;

function densityOf(
  { cells, hits }: HeatTally,
  distances: readonly number[],
  side: number,
  weights: number[]
): number[] {
  const half = (side - 1) / 2;
  const grid = new Array<number>(side ** 2).fill(0);

  cells.forEach((cell, at) => {
    if ((distances[at] ?? 0) <= half) {
      grid[(rowOf(cell) + half) * side + columnOf(cell) + half] = hits[at] ?? 0;
    }
  });

  const smooth = blurred(blurred(grid, weights, 1), weights, side);
  const peak = smooth.reduce((most, value) => Math.max(most, value), 1);

  return smooth.map(value => value / peak);
}

function reachCells(
  { hits }: HeatTally,
  distances: readonly number[],
  shots: number
): number {
  const byDistance = new Array<number>(HEAT_REACH + 1).fill(0);
  let left = shots * SHARE_IN_VIEW;

  distances.forEach((distance, at) => {
    byDistance[distance] = (byDistance[distance] ?? 0) + (hits[at] ?? 0);
  });

  return Math.max(
    MIN_REACH_CELLS,
    byDistance.findIndex(ring => (left -= ring) <= 0) + 2
  );
}

/** The faces of a discipline. The heat map shows one at a time. */
export function facesOf(discipline: Discipline): (FaceCode | null)[] {
  return [...new Set(discipline.stages.map(({ face }) => face))];
}

export function heatMapOf(
  results: Results,
  face: FaceCode | null,
  range = ALL_TIME
): HeatMap {
  const tally = measureRange(results, heatMeasure(face), range);
  const drawnShots = sum(tally.hits);
  const cellMm = heatCellMm(face);
  const distances = tally.cells.map(cell =>
    Math.max(Math.abs(columnOf(cell)), Math.abs(rowOf(cell)))
  );
  const reach = reachCells(tally, distances, drawnShots);
  const side = 2 * (reach + MARGIN_CELLS) + 1;
  const weights = drawnShots >= DENSE_FROM_SHOTS ? BLUR.dense : BLUR.sparse;

  return {
    face,
    cellMm,
    side,
    density: densityOf(tally, distances, side, weights),
    reachMm: reach * cellMm,
    drawnShots,
    shots: sum(tally.ringCounts),
    zones: zonesOf(tally.ringCounts, face ? getFace(face).lowestRing : 1)
  };
}
