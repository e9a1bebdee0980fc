import { getFace, type FaceCode } from '../disciplines/faces';
import type { Position } from '../scoring/score-position';

/** Cells from the centre to each edge. A row or column then fits in one printable character. */
export const HEAT_REACH = 45;
export const HEAT_SIDE = 2 * HEAT_REACH + 1;

const FIRST_CHARACTER = 35;
const UNKNOWN_FACE_CELL_MM = 3;

/** The grid just covers the face. */
export function heatCellMm(face: FaceCode | null): number {
  return face
    ? Math.max(...getFace(face).ringDiametersMm) / 2 / HEAT_REACH
    : UNKNOWN_FACE_CELL_MM;
}

/** Two characters a shot: its column, and its row from the top. Shots off the grid are left out. */
export function packHeatCells(
  face: FaceCode | null,
  positions: readonly Position[]
): string {
  const cellMm = heatCellMm(face);
  const centre = FIRST_CHARACTER + HEAT_REACH;
  const codes: number[] = [];

  for (const { xMm, yMm } of positions) {
    const right = Math.round(xMm / cellMm);
    const up = Math.round(yMm / cellMm);

    if (Math.abs(right) <= HEAT_REACH && Math.abs(up) <= HEAT_REACH) {
      codes.push(centre + right, centre - up);
    }
  }

  return String.fromCharCode(...codes);
}

/** Hits on a grid that is numbered row by row. It lists the cells that were hit, since most never are. */
export class HeatCounter {
  readonly cells: number[] = [];
  private readonly grid = new Uint32Array(HEAT_SIDE ** 2);

  add(cell: number, hits: number): void {
    const known = this.grid[cell] ?? 0;

    this.grid[cell] = known + hits;

    if (known === 0) {
      this.cells.push(cell);
    }
  }

  addPacked(packed: string): void {
    for (let at = 0; at < packed.length; at += 2) {
      this.add(
        (packed.charCodeAt(at + 1) - FIRST_CHARACTER) * HEAT_SIDE +
          (packed.charCodeAt(at) - FIRST_CHARACTER),
        1
      );
    }
  }

  /** In the order of `cells`. */
  hits(): number[] {
    return this.cells.map(cell => this.grid[cell] ?? 0);
  }
}
