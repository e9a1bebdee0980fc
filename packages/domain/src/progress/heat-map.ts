import { DISCIPLINES, type DisciplineCode } from '../disciplines/disciplines';
import { FACES, type FaceCode } from '../disciplines/faces';
import { zonesOf, type Zone } from '../scoring/totals';
import { addHeatCells, HEAT_REACH, HEAT_SIDE, heatCellMm } from './heat-cells';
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
  /** Row by row from the top left: 0 where nothing landed, 1 in the densest cell. */
  density: Float32Array;
  /** Half the side of the square that holds nearly every shot. */
  reachMm: number;
  /** The shots in the picture. The zones also count those with no position. */
  drawnShots: number;
  shots: number;
  zones: Zone[];
}

const SHARE_IN_VIEW = 0.99;
const MIN_REACH_CELLS = 10;
/** With fewer shots, single hits would show as specks, so each is spread wider. */
const DENSE_FROM_SHOTS = 1000;
const BLUR = { dense: [1, 2, 1], sparse: [1, 4, 6, 4, 1] };

function tallyOf(
  grid: Uint32Array,
  parts: readonly { ringCounts: number[] }[]
): HeatTally {
  const tally: HeatTally = { cells: [], hits: [], ringCounts: [] };

  for (let cell = 0; cell < grid.length; cell++) {
    const hits = grid[cell];

    if (hits) {
      tally.cells.push(cell);
      tally.hits.push(hits);
    }
  }

  for (const { ringCounts } of parts) {
    ringCounts.forEach((shots, zone) => {
      tally.ringCounts[zone] = (tally.ringCounts[zone] ?? 0) + shots;
    });
  }

  return tally;
}

export function heatMeasure(face: FaceCode | null): Measure<Result, HeatTally> {
  return {
    key: `heat/${face}`,
    grain: 64,
    of: results => {
      const grid = new Uint32Array(HEAT_SIDE ** 2);
      const faces = results
        .flatMap(({ session }) => session.faces)
        .filter(figures => figures.face === face);

      faces.forEach(({ heatCells }) => addHeatCells(grid, heatCells));

      return tallyOf(grid, faces);
    },
    join: parts => {
      const grid = new Uint32Array(HEAT_SIDE ** 2);

      for (const { cells, hits } of parts) {
        for (let at = 0; at < cells.length; at++) {
          const cell = cells[at] ?? 0;

          grid[cell] = (grid[cell] ?? 0) + (hits[at] ?? 0);
        }
      }

      return tallyOf(grid, parts);
    }
  };
}

/** Spreads each cell over its neighbours along one axis. */
function blurred(grid: Float32Array, weights: number[], isAcross: boolean) {
  const spread = new Float32Array(grid.length);
  const half = (weights.length - 1) / 2;

  for (let cell = 0; cell < grid.length; cell++) {
    const value = grid[cell];

    for (let step = -half; value && step <= half; step++) {
      const column = (cell % HEAT_SIDE) + (isAcross ? step : 0);
      const target = cell + step * (isAcross ? 1 : HEAT_SIDE);

      // A typed array ignores a write above the first row or below the last.
      if (column >= 0 && column < HEAT_SIDE) {
        spread[target] =
          (spread[target] ?? 0) + value * (weights[step + half] ?? 0);
      }
    }
  }

  return spread;
}

function densityOf({ cells, hits }: HeatTally, shots: number): Float32Array {
  const weights = shots >= DENSE_FROM_SHOTS ? BLUR.dense : BLUR.sparse;
  const grid = new Float32Array(HEAT_SIDE ** 2);

  cells.forEach((cell, at) => (grid[cell] = hits[at] ?? 0));

  const smooth = blurred(blurred(grid, weights, true), weights, false);
  const peak = smooth.reduce((most, value) => Math.max(most, value), 1);

  return smooth.map(value => value / peak);
}

function reachCells({ cells, hits }: HeatTally, shots: number): number {
  const byDistance = new Array<number>(HEAT_REACH + 1).fill(0);
  let left = shots * SHARE_IN_VIEW;

  cells.forEach((cell, at) => {
    const distance = Math.max(
      Math.abs((cell % HEAT_SIDE) - HEAT_REACH),
      Math.abs(Math.floor(cell / HEAT_SIDE) - HEAT_REACH)
    );

    byDistance[distance] = (byDistance[distance] ?? 0) + (hits[at] ?? 0);
  });

  return Math.max(
    MIN_REACH_CELLS,
    byDistance.findIndex(ring => (left -= ring) <= 0) + 2
  );
}

/** The faces of a discipline. The heat map shows one at a time. */
export function facesOf(disciplineCode: DisciplineCode): (FaceCode | null)[] {
  return [
    ...new Set(DISCIPLINES[disciplineCode].stages.map(({ face }) => face))
  ];
}

export function heatMapOf(
  results: Results,
  face: FaceCode | null,
  range = ALL_TIME
): HeatMap {
  const tally = measureRange(results, heatMeasure(face), range);
  const sum = (counts: number[]) => counts.reduce((a, b) => a + b, 0);
  const drawnShots = sum(tally.hits);
  const cellMm = heatCellMm(face);

  return {
    face,
    cellMm,
    density: densityOf(tally, drawnShots),
    reachMm: reachCells(tally, drawnShots) * cellMm,
    drawnShots,
    shots: sum(tally.ringCounts),
    zones: zonesOf(tally.ringCounts, face ? FACES[face].lowestRing : 1)
  };
}
