import { DAY_MS } from '@shooting/domain/dates/plain-date';
import { hasPosition } from '@shooting/domain/sessions/shot';
import { mapInSteps, type Steps } from '@shooting/domain/steps';
import { parseNumber } from '../../cards/printed-values';
import { FileError } from '../../file-error';
import type { OpenFile, Row } from '../../open/open-file.types';
import {
  ALL_COLUMNS,
  MIN_COLUMNS,
  NO_POSITION_MM,
  parseShotRow,
  type ShotRow
} from './shot-row';

const SHOT_TIME = /\d:\d\d[.,]\d/;
const SHARE_WHEN_READ = 0.7;
export const SHARE_WHEN_ORDERED = 0.75;
export const OVERNIGHT_MS = 5 * 3_600_000;
/** More numbers than a title, a heading or a start list's row holds. */
const MIN_NUMBERS = 10;
const ROWS_TO_FIND_UNIT = 9;

function isNumber(cell: string | undefined): boolean {
  return !Number.isNaN(parseNumber(cell));
}

function isMostlyNumbers(cells: Row): boolean {
  return cells.filter(isNumber).length >= MIN_NUMBERS;
}

/** A shooter's sheet with a column for each shot is as wide, but has no clock in this place. */
export function isShotRow(cells: Row): boolean {
  return (
    cells.length >= MIN_COLUMNS &&
    isMostlyNumbers(cells) &&
    /:|^0[.,]\d{3}/.test(cells[6] ?? '')
  );
}

/** SIUS's network feed gives positions in metres, and some programs save them so. */
function convertFromMetres(rows: ShotRow[]): void {
  const sample = rows
    .filter(hasPosition)
    .slice(0, ROWS_TO_FIND_UNIT)
    .map(({ xMm, yMm, distanceText }) => ({
      xMm,
      yMm,
      distanceMm: parseNumber(distanceText, true) / 100
    }))
    .filter(row => row.distanceMm > 0);
  const inMetres = sample.filter(
    ({ xMm, yMm, distanceMm }) =>
      Math.abs(1000 * Math.hypot(xMm, yMm) - distanceMm) < 1 + distanceMm / 10
  );

  for (const row of 2 * inMetres.length > sample.length ? rows : []) {
    const [xMm, yMm] = [row.xMm, row.yMm].map(
      metres => metres && Math.round(metres * 1e8) / 1e5
    );
    const isUnplaced = Math.hypot(xMm ?? 0, yMm ?? 0) >= -NO_POSITION_MM;

    row.xMm = isUnplaced ? undefined : xMm;
    row.yMm = isUnplaced ? undefined : yMm;
  }
}

/** The clock starts again at New Year's midnight. A card that runs across it counts on. */
function carryOverNewYear(rows: ShotRow[]): ShotRow[] {
  const firstMs = rows[0]?.msIntoYear ?? 0;
  const lastMs = rows.at(-1)?.msIntoYear ?? 0;
  const yearMs = (Math.floor(lastMs / DAY_MS) + 1) * DAY_MS;

  if (yearMs < 365 * DAY_MS || yearMs + firstMs - lastMs > OVERNIGHT_MS) {
    return rows;
  }

  rows
    .filter(row => row.msIntoYear < DAY_MS)
    .forEach(row => (row.msIntoYear += yearMs));

  return rows.sort(byFiringOrder);
}

/** A stray quote makes one cell of many lines, and would hide their shots. */
function hidesShots(cell: string): boolean {
  return cell.includes('\n') && SHOT_TIME.test(cell);
}

function byFiringOrder(a: ShotRow, b: ShotRow): number {
  return a.msIntoYear - b.msIntoYear || a.eventNumber - b.eventNumber;
}

/** In firing order, whatever the order of the lines, and each shot once. */
function inFiringOrder(rows: ShotRow[]): ShotRow[] {
  const shots: ShotRow[] = [];

  for (const row of rows.sort(byFiringOrder)) {
    const last = shots[shots.length - 1];

    if (!last || byFiringOrder(last, row) !== 0) {
      shots.push(row);
    } else if (row.isCorrection) {
      shots[shots.length - 1] = row;
    }
  }

  convertFromMetres(shots);

  return carryOverNewYear(shots);
}

/** The rows of each start number on each lane, by start number and lane. */
export function* readRows(file: OpenFile): Steps<ShotRow[][]> {
  const columns = Math.min(
    ALL_COLUMNS,
    file.firstRows.find(isShotRow)?.filter(Boolean).length ?? 0
  );
  const lanes = new Map<string, [ShotRow, ...ShotRow[]]>();
  let line = 0;
  let shortLine = 0;
  let hasOwnShots = false;

  function take(cells: Row, hasQuotes: boolean) {
    line += 1;

    if (
      (hasQuotes && cells.some(hidesShots)) ||
      (shortLine > 0 && isMostlyNumbers(cells))
    ) {
      throw new FileError({ code: 'short-row', line: shortLine || line });
    }

    const isShot =
      (lanes.size > 0 && isNumber(cells[0])) || isMostlyNumbers(cells);

    if (!isShot || shortLine > 0) {
      return;
    }

    if (cells.length < Math.max(MIN_COLUMNS, columns)) {
      shortLine = line;

      return;
    }

    const row = parseShotRow(cells, line);
    const key = `${row.startNumber} ${row.lane}`;
    const lane = lanes.get(key);

    hasOwnShots ||= !row.isCorrection;

    if (lane) {
      lane.push(row);
    } else {
      lanes.set(key, [row]);
    }
  }

  for (const { rows, share, hasQuotes } of file.readRows()) {
    rows.forEach(cells => take(cells, hasQuotes));
    yield SHARE_WHEN_READ * share;
  }

  if (shortLine > 0) {
    throw new FileError({ code: 'cut-off', line: shortLine });
  }

  if (!hasOwnShots) {
    throw new FileError({ code: 'corrections-file' });
  }

  return yield* mapInSteps(
    [...lanes.values()].sort(
      (a, b) => a[0].startNumber - b[0].startNumber || a[0].lane - b[0].lane
    ),
    [SHARE_WHEN_READ, SHARE_WHEN_ORDERED],
    inFiringOrder
  );
}
