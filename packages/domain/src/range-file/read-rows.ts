import Papa from 'papaparse';
import { LIMITS } from '../limits';
import { RangeFileError } from './range-file-error';
import { COLUMNS, numberIn, shotRowOf, type ShotRow } from './shot-row';

/** The comma comes last, because it is also a decimal mark. */
const SEPARATORS = [';', '\t', '|', ','];
const SAMPLE_CHARACTERS = 20_000;
/** More numbers than a title, a heading or a start list's row holds. */
const FEWEST_NUMBERS = 10;
const SHOT_TIME = /\d:\d\d[.,]\d/;

function isNumber(cell: string | undefined): boolean {
  return !Number.isNaN(numberIn(cell ?? ''));
}

function isMostlyNumbers(cells: readonly string[]): boolean {
  return cells.filter(isNumber).length >= FEWEST_NUMBERS;
}

function tableOf(text: string, delimiter: string): string[][] {
  return Papa.parse<string[]>(text, { delimiter, newline: '\n' }).data;
}

/** A title or decimal commas mislead the library's own guess, so look for a shot's width. */
function separatorOf(text: string): string {
  const sample = text.slice(0, SAMPLE_CHARACTERS);
  const separator = SEPARATORS.find(each =>
    tableOf(sample, each).some(
      cells => cells.length >= COLUMNS && isMostlyNumbers(cells)
    )
  );

  if (!separator) {
    throw new RangeFileError({ code: 'not-a-range-file' });
  }

  return separator;
}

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

/** In firing order, whatever the order of the lines, and each shot once. */
function inFiringOrder(rows: ShotRow[]): ShotRow[] {
  const byShot = new Map<string, ShotRow>();

  for (const row of rows) {
    const key = `${row.startNumber} ${row.lane} ${row.msIntoYear} ${row.eventNumber}`;

    if (row.isCorrection || !byShot.has(key)) {
      byShot.set(key, row);
    }
  }

  return [...byShot.values()].sort(
    (a, b) =>
      a.msIntoYear - b.msIntoYear ||
      a.lane - b.lane ||
      a.eventNumber - b.eventNumber
  );
}

export function readRows(fileText: string): ShotRow[] {
  const text = fileText.replace(/\r\n?/g, '\n');

  if (!text.trim()) {
    throw new RangeFileError({ code: 'empty' });
  }

  const table = tableOf(text, separatorOf(text));
  const rows: ShotRow[] = [];

  table.forEach((cells, at) => {
    const line = at + 1;
    // A stray quote makes one cell of many lines, and would hide their shots.
    const hidesShots = cells.some(
      cell => cell.includes('\n') && SHOT_TIME.test(cell)
    );
    const isShot =
      hidesShots ||
      (rows.length > 0 && isNumber(cells[0])) ||
      isMostlyNumbers(cells);

    if (!isShot) {
      return;
    }

    if (hidesShots || cells.length < COLUMNS) {
      const isLast = !hidesShots && !table.slice(line).some(isMostlyNumbers);

      throw new RangeFileError({
        code: isLast ? 'cut-off' : 'short-row',
        line
      });
    }

    rows.push(shotRowOf(cells, line));
  });

  if (rows.every(row => row.isCorrection)) {
    throw new RangeFileError({ code: 'corrections-file' });
  }

  return inFiringOrder(rows);
}
