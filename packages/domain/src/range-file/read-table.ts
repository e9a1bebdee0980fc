import Papa from 'papaparse';
import { RangeFileError } from './range-file-error';
import { COLUMNS, numberIn } from './shot-row';

/** The comma comes last, because it is also a decimal mark. */
const SEPARATORS = [';', '\t', '|', ','];
const BATCH_CHARACTERS = 20_000;
/** More numbers than a title, a heading or a start list's row holds. */
const FEWEST_NUMBERS = 10;

export function isNumber(cell: string | undefined): boolean {
  return !Number.isNaN(numberIn(cell ?? ''));
}

export function isMostlyNumbers(cells: readonly string[]): boolean {
  return cells.filter(isNumber).length >= FEWEST_NUMBERS;
}

/** Whole lines, the same however the text was cut into pieces. */
function* batchesOf(pieces: Iterable<string>): Generator<string> {
  let text = '';

  for (const piece of pieces) {
    text += piece;

    while (text.length > BATCH_CHARACTERS) {
      const head = text.slice(0, BATCH_CHARACTERS);
      const end =
        head.lastIndexOf('\n') + 1 || head.lastIndexOf('\r') + 1 || head.length;

      yield head.slice(0, end);
      text = text.slice(end);
    }
  }

  yield `${text}\n`;
}

function tableOf(batch: string, delimiter: string): string[][] {
  const text = batch.includes('\r') ? batch.replace(/\r\n?/g, '\n') : batch;
  const table = Papa.parse<string[]>(text, { delimiter, newline: '\n' }).data;

  // What follows the last line end is no line.
  return table.at(-1)?.join() === '' ? table.slice(0, -1) : table;
}

/** A title or decimal commas mislead the library's own guess, so look for a shot's width. */
function separatorOf(sample: string): string {
  const separator = SEPARATORS.find(each =>
    tableOf(sample, each).some(
      cells => cells.length >= COLUMNS && isMostlyNumbers(cells)
    )
  );

  if (!separator) {
    throw new RangeFileError({
      code: sample.trim() ? 'not-a-range-file' : 'empty'
    });
  }

  return separator;
}

/** The file's cells, a few hundred lines at a time. */
export function* readTable(pieces: Iterable<string>) {
  let separator: string | undefined;

  for (const batch of batchesOf(pieces)) {
    separator ??= separatorOf(batch);

    yield {
      lines: tableOf(batch, separator),
      characters: batch.length,
      hasQuotes: batch.includes('"')
    };
  }
}
