import { sum } from 'es-toolkit/math';
import { getFace, type FaceCode } from '../disciplines/faces';
import { groupByKey } from '../group-by';
import { listZones, type Zone } from '../scoring/totals';
import { findShownCourse, measureResults, NO_FILTER } from './filters';
import { HEAT_REACH, HEAT_SIDE, heatCellMm, HeatCounter } from './heat-cells';
import { listFaceFigures, type Result, type Results } from './results';
import type { Measure } from './timeline';

interface HeatTally {
  face: FaceCode | null;
  /** The cells that were hit, and how often. */
  cells: number[];
  hits: number[];
  ringCounts: number[];
}

export interface HeatMap {
  /** Every face that has shots. The map shows one at a time. */
  faces: (FaceCode | null)[];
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

/** A tally for each face, in the order that they were first shot. */
function tallyFaces<Part extends Pick<HeatTally, 'face' | 'ringCounts'>>(
  parts: readonly Part[],
  count: (counter: HeatCounter, part: Part) => void
): HeatTally[] {
  return Array.from(
    groupByKey(parts, ({ face }) => face),
    ([face, own]) => {
      const counter = new HeatCounter();
      const zones = Math.max(...own.map(part => part.ringCounts.length));
      const ringCounts = new Array<number>(zones).fill(0);

      for (const part of own) {
        count(counter, part);
        part.ringCounts.forEach((shots, at) => {
          // A session from before its discipline's top ring was raised has fewer zones.
          const zone = at === 0 ? 0 : at + zones - part.ringCounts.length;

          ringCounts[zone] = (ringCounts[zone] ?? 0) + shots;
        });
      }

      return { face, cells: counter.cells, hits: counter.hits(), ringCounts };
    }
  );
}

export const HEAT: Measure<Result, HeatTally[]> = {
  key: 'heat',
  grain: 64,
  fromItems: results =>
    tallyFaces(results.flatMap(listFaceFigures), (counter, { heatCells }) =>
      counter.addPacked(heatCells)
    ),
  join: parts =>
    tallyFaces(parts.flat(), (counter, { cells, hits }) => {
      for (let at = 0; at < cells.length; at++) {
        counter.add(cells[at] ?? 0, hits[at] ?? 0);
      }
    })
};

/** Spreads each cell over its neighbours along one axis, on which they are `stride` apart. */
function blur(grid: number[], weights: number[], stride: number): number[] {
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
const getColumn = (cell: number) => (cell % HEAT_SIDE) - HEAT_REACH;
const getRow = (cell: number) => Math.floor(cell / HEAT_SIDE) - HEAT_REACH;

function getDensity(
  { cells, hits }: HeatTally,
  distances: readonly number[],
  side: number,
  weights: number[]
): number[] {
  const half = (side - 1) / 2;
  const grid = new Array<number>(side ** 2).fill(0);

  cells.forEach((cell, at) => {
    if ((distances[at] ?? 0) <= half) {
      grid[(getRow(cell) + half) * side + getColumn(cell) + half] =
        hits[at] ?? 0;
    }
  });

  const smooth = blur(blur(grid, weights, 1), weights, side);
  const peak = smooth.reduce((most, value) => Math.max(most, value), 1);

  return smooth.map(value => value / peak);
}

function countReachCells(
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

/** Of the wanted face, or else of the first that has positions. Undefined without single shots. */
export function buildHeatMap(
  results: Results,
  filter = NO_FILTER,
  wanted?: FaceCode | null
): HeatMap | undefined {
  const tallies = measureResults(results, HEAT, filter);
  const stages = findShownCourse(results, filter)?.discipline.stages;
  const drawn = tallies.filter(({ cells }) => cells.length > 0);
  const tally =
    tallies.find(each => each.face === wanted) ??
    // After a user changes their discipline's rings, today's face leads.
    drawn.find(each => stages?.some(stage => stage.face === each.face)) ??
    drawn[0] ??
    tallies[0];

  if (!tally) {
    return undefined;
  }

  const { face } = tally;
  const drawnShots = sum(tally.hits);
  const cellMm = heatCellMm(face);
  const distances = tally.cells.map(cell =>
    Math.max(Math.abs(getColumn(cell)), Math.abs(getRow(cell)))
  );
  const reach = countReachCells(tally, distances, drawnShots);
  const side = 2 * (reach + MARGIN_CELLS) + 1;
  const weights = drawnShots >= DENSE_FROM_SHOTS ? BLUR.dense : BLUR.sparse;

  return {
    faces: tallies.map(each => each.face),
    face,
    cellMm,
    side,
    density: getDensity(tally, distances, side, weights),
    reachMm: reach * cellMm,
    drawnShots,
    shots: sum(tally.ringCounts),
    zones: listZones(tally.ringCounts, face ? getFace(face).lowestRing : 1)
  };
}
