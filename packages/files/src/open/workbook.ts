import { LIMITS } from '@shooting/domain/limits';
import { mapInSteps, type Steps } from '@shooting/domain/steps';
import { sumBy } from 'es-toolkit/math';
import {
  strFromU8,
  strToU8,
  Unzip,
  UnzipInflate,
  unzipSync,
  Zip,
  ZipPassThrough
} from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { FileError } from '../file-error';
import type { RunSteps, Table } from './open-file.types';

const PACKED_PIECE_BYTES = 4096;
const UNPACKED_PIECE_BYTES = 65_536;
const MAX_CELLS = 5_000_000;
/** A time without a date is stored as a moment of this year, or of 1904. */
const TIME_ONLY = /^(?:1899|1904-01-01)/;

type Bytes = Uint8Array<ArrayBuffer>;

function joinBytes(pieces: readonly Uint8Array[]): Bytes {
  const joined = new Uint8Array(sumBy(pieces, piece => piece.length));
  let at = 0;

  for (const piece of pieces) {
    joined.set(piece, at);
    at += piece.length;
  }

  return joined;
}

function* pushInSteps(
  bytes: Uint8Array,
  size: number,
  stream: { push(piece: Uint8Array, isLast: boolean): void }
): Steps<void> {
  for (let at = 0; at === 0 || at < bytes.length; at += size) {
    stream.push(bytes.subarray(at, at + size), at + size >= bytes.length);
    yield 0;
  }
}

function* unpackParts(bytes: Uint8Array): Steps<Map<string, Uint8Array[]>> {
  const parts = new Map<string, Uint8Array[]>();
  let unpacked = 0;
  const unzip = new Unzip(entry => {
    const pieces: Uint8Array[] = [];

    entry.ondata = (error, piece) => {
      if (error || (unpacked += piece.length) > LIMITS.rangeFileBytes) {
        throw error ?? new FileError({ code: 'too-large' });
      }

      pieces.push(piece);
    };

    if (/\.(?:xml|rels)$/.test(entry.name)) {
      parts.set(entry.name, pieces);
      entry.start();
    }
  });

  // Reads only the list at the end, which a cut-off file lacks.
  unzipSync(bytes, { filter: () => false });
  unzip.register(UnzipInflate);
  yield* pushInSteps(bytes, PACKED_PIECE_BYTES, unzip);

  return parts;
}

/** The library fills the whole rectangle up to the farthest cell. */
function* countCells(sheetXml: string): Steps<number> {
  const address =
    /<(?:[^\s<>:]*:)?(?:c|row)\s(?:[^<>]*?\W)??r=(["'])(?:([A-Z]{0,3})(\d{1,7})\1)?/g;
  let lastColumn = 'A';
  let lastRow = 1;

  for (let found; (found = address.exec(sheetXml));) {
    const [, , column = '', row] = found;

    // The library would take any letters for a column, however far off.
    if (!row) {
      throw new FileError({ code: 'damaged' });
    }

    if (
      column.length > lastColumn.length ||
      (column.length === lastColumn.length && column > lastColumn)
    ) {
      lastColumn = column;
    }

    lastRow = Math.max(lastRow, Number(row));

    if (!column) {
      yield 0;
    }
  }

  return (
    lastRow *
    [...lastColumn].reduce((sum, each) => sum * 26 + each.charCodeAt(0) - 64, 0)
  );
}

/** Formatting a whole column leaves empty cells down to the last row of the sheet. */
function* trimSheet(part: Bytes): Steps<Bytes> {
  const xml = strFromU8(part, true);

  if ((yield* countCells(xml)) <= part.length) {
    return part;
  }

  const trimmed = xml
    .replace(/<c [^<>]*\/>/g, '')
    .replace(/<row [^<>]*(?:\/>|><\/row>)/g, '');

  if ((yield* countCells(trimmed)) > MAX_CELLS) {
    throw new FileError({ code: 'too-large' });
  }

  return strToU8(trimmed, true);
}

function toText(cell: unknown): string {
  if (cell instanceof Date) {
    const second = new Date(Math.round(cell.getTime() / 1000) * 1000);
    const text = (second.toJSON() ?? '').slice(0, 19);

    return TIME_ONLY.test(text)
      ? text.slice(11)
      : text.replace('T00:00:00', '');
  }

  // A formula's result carries the drift of floating point.
  return typeof cell === 'number'
    ? String(Number(cell.toPrecision(12)))
    : String(cell ?? '').trim();
}

function explain(error: unknown): never {
  throw error instanceof FileError ? error : new FileError({ code: 'damaged' });
}

/** The library gets the parts unpacked: it has no limit, and would inflate a large one in a Worker, which a phone lacks. */
function* repack(bytes: Uint8Array): Steps<Bytes> {
  const pieces: Uint8Array[] = [];
  const zip = new Zip((error, piece) =>
    error ? explain(error) : pieces.push(piece)
  );

  try {
    const parts = yield* unpackParts(bytes);

    if (!parts.has('xl/workbook.xml')) {
      throw new FileError({ code: 'unknown-format' });
    }

    for (const [path, part] of parts) {
      const entry = new ZipPassThrough(path);

      zip.add(entry);
      yield* pushInSteps(
        yield* trimSheet(joinBytes(part)),
        UNPACKED_PIECE_BYTES,
        entry
      );
    }

    zip.end();
  } catch (error) {
    explain(error);
  }

  return joinBytes(pieces);
}

export async function openWorkbook(
  bytes: Uint8Array,
  run: RunSteps
): Promise<Table[]> {
  const tabs = await readXlsxFile(await run(repack(bytes))).catch(explain);
  const tables: Table[] = [];

  for (const { sheet, data } of tabs) {
    tables.push({
      name: sheet,
      rows: await run(mapInSteps(data, [0.9, 1], cells => cells.map(toText)))
    });
  }

  return tables;
}
