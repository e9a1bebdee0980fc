import { LIMITS } from '../limits';
import { mapInSteps, type Steps } from '../steps';
import { RangeFileError } from './range-file-error';
import { isMostlyNumbers, isNumber, readTable } from './read-table';
import { COLUMNS, shotRowOf, type ShotRow } from './shot-row';

export interface RangeFile {
  name: string;
  /** In bytes. */
  size: number;
  /** The text in pieces of any length, so that it can be decoded as it is read. */
  pieces: Iterable<string>;
}

const SHOT_TIME = /\d:\d\d[.,]\d/;
const SHARE_WHEN_READ = 0.7;
export const SHARE_WHEN_ORDERED = 0.75;

/** Lets a caller refuse a file before reading it. */
export function assertReadable(fileName: string, bytes: number): void {
  const suffix = /_(mod|stl)(?:\s*\(\d+\))?\.\w+$/i
    .exec(fileName)?.[1]
    ?.toLowerCase();

  if (suffix) {
    throw new RangeFileError({
      code: suffix === 'mod' ? 'corrections-file' : 'start-list'
    });
  }

  if (bytes > LIMITS.rangeFileBytes) {
    throw new RangeFileError({ code: 'too-large' });
  }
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

  return shots;
}

/** The rows of each start number on each lane, by start number and lane. */
export function* readRows({
  name,
  size,
  pieces
}: RangeFile): Steps<ShotRow[][]> {
  assertReadable(name, size);

  const lanes = new Map<string, [ShotRow, ...ShotRow[]]>();
  let line = 0;
  let read = 0;
  let shortLine = 0;
  let hasOwnShots = false;

  function take(cells: string[], hasQuotes: boolean) {
    line += 1;

    if (
      (hasQuotes && cells.some(hidesShots)) ||
      (shortLine > 0 && isMostlyNumbers(cells))
    ) {
      throw new RangeFileError({ code: 'short-row', line: shortLine || line });
    }

    const isShot =
      (lanes.size > 0 && isNumber(cells[0])) || isMostlyNumbers(cells);

    if (!isShot || shortLine > 0) {
      return;
    }

    if (cells.length < COLUMNS) {
      shortLine = line;

      return;
    }

    const row = shotRowOf(cells, line);
    const key = `${row.startNumber} ${row.lane}`;
    const lane = lanes.get(key);

    hasOwnShots ||= !row.isCorrection;

    if (lane) {
      lane.push(row);
    } else {
      lanes.set(key, [row]);
    }
  }

  for (const { lines, characters, hasQuotes } of readTable(pieces)) {
    lines.forEach(cells => take(cells, hasQuotes));
    read += characters;
    yield SHARE_WHEN_READ * Math.min(1, read / size);
  }

  if (shortLine > 0) {
    throw new RangeFileError({ code: 'cut-off', line: shortLine });
  }

  if (!hasOwnShots) {
    throw new RangeFileError({ code: 'corrections-file' });
  }

  return yield* mapInSteps(
    [...lanes.values()].sort(
      (a, b) => a[0].startNumber - b[0].startNumber || a[0].lane - b[0].lane
    ),
    [SHARE_WHEN_READ, SHARE_WHEN_ORDERED],
    inFiringOrder
  );
}
