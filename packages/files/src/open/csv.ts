import type { Steps } from '@shooting/domain/steps';
import { maxBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import Papa from 'papaparse';
import { FileError } from '../file-error';
import type { Decoding, OpenFile, Row, RowBatch } from './open-file.types';

/** The comma comes last, because it is also a decimal mark. */
const SEPARATORS = [';', '\t', '|', ','];
const HEAD_ROWS = 100;
const MAX_ROW_CHARACTERS = 100_000;
const NUMBER_OR_DATE = /^ *-?\d[\d./:-]*(?:,\d+)? *$/;

function unifyLineEnds(text: string): string {
  return text.includes('\r') ? text.replace(/\r*\n|\r/g, '\n') : text;
}

export function parseHead(head: string, delimiter: string): Row[] {
  return Papa.parse<string[]>(unifyLineEnds(head), {
    delimiter,
    newline: '\n',
    preview: HEAD_ROWS
  }).data;
}

/** A title or decimal commas mislead the library's own guess, so take what sets the most numbers apart. */
export function findSeparator(head: string): string {
  const countNumbers = (cells: Row) =>
    cells.length > 1
      ? sumBy(cells, cell => (NUMBER_OR_DATE.test(cell) ? 1 : 0.01))
      : 0;

  return (
    maxBy(
      SEPARATORS.filter(separator => head.includes(separator)),
      separator => sumBy(parseHead(head, separator), countNumbers)
    ) ?? ','
  );
}

/** A few hundred rows at a time, the same however the text was cut into pieces. */
export function* parseInBatches(
  pieces: Iterable<string>,
  delimiter: string,
  size: number
): Generator<RowBatch> {
  let pending = '';
  let read = 0;
  let line = 1;

  function takeRows(): RowBatch {
    // A last CR may be the first half of a CRLF.
    const held = pending.endsWith('\r') ? '\r' : '';
    const text = unifyLineEnds(held ? pending.slice(0, -1) : pending);
    const { data: rows, meta } = new Papa.Parser({
      delimiter,
      newline: '\n'
    }).parse(text, 0, true) as Papa.ParseResult<string[]>;

    pending = text.slice(meta.cursor) + held;
    line += rows.length;

    return {
      rows,
      share: Math.min(1, read / size),
      hasQuotes: text.includes('"')
    };
  }

  for (const piece of pieces) {
    pending += piece;
    read += piece.length;
    yield takeRows();

    if (pending.length > MAX_ROW_CHARACTERS) {
      throw new FileError(
        pending.includes('"')
          ? { code: 'open-quote', line }
          : { code: 'damaged' }
      );
    }
  }

  if (pending) {
    pending += '\n';
    yield takeRows();
  }

  if (pending) {
    throw new FileError({ code: 'open-quote', line });
  }
}

/** Every row, with its cells trimmed. */
export function* readAllRows(
  file: OpenFile,
  decoding?: Decoding
): Steps<Row[]> {
  const all: Row[] = [];

  for (const { rows, share } of file.readRows(decoding)) {
    rows.forEach(cells => all.push(cells.map(cell => cell.trim())));
    yield share;
  }

  return all;
}

/** A heading without its case, spaces and punctuation: `x (mm)` is `xmm`. */
export function toHeadingKey(cell: string): string {
  return cell.toLowerCase().replace(/[^a-z\d]/g, '');
}

/** Where each of these headings is, if the row has them all. */
export function findColumns<Key extends string>(
  row: Row,
  keys: readonly Key[]
): Record<Key, number> | undefined {
  const headings = row.map(toHeadingKey);
  const places = keys.map(key => [key, headings.indexOf(key)] as const);

  return places.every(([, at]) => at >= 0)
    ? (Object.fromEntries(places) as Record<Key, number>)
    : undefined;
}
