import { LIMITS } from '@shooting/domain/limits';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { FileError } from '../file-error';
import type { Table } from './open-file.types';

const MAX_CELLS = 5_000_000;
/** A time without a date is stored as a moment of this year, or of 1904. */
const TIME_ONLY = /^(?:1899|1904-01-01)/;

function unpackParts(bytes: Uint8Array) {
  let unpacked = 0;

  return unzipSync(bytes, {
    filter({ name, originalSize }) {
      const isNeeded = /\.(?:xml|rels)$/.test(name);

      // An entry is unpacked into a buffer of its stated size, so it cannot outgrow it.
      if (isNeeded && (unpacked += originalSize) > LIMITS.rangeFileBytes) {
        throw new FileError({ code: 'too-large' });
      }

      return isNeeded;
    }
  });
}

/** The library fills the whole rectangle up to the farthest cell. */
function countCells(sheetXml: string): number {
  const address = /<(?:\w+:)?(?:c|row) [^<>]*?\br=["']([A-Z]*)(\d+)/g;
  let lastColumn = 'A';
  let lastRow = 1;

  for (let found; (found = address.exec(sheetXml));) {
    const [, column = '', row] = found;

    if (
      column.length > lastColumn.length ||
      (column.length === lastColumn.length && column > lastColumn)
    ) {
      lastColumn = column;
    }

    lastRow = Math.max(lastRow, Number(row));
  }

  return (
    lastRow *
    [...lastColumn].reduce((sum, each) => sum * 26 + each.charCodeAt(0) - 64, 0)
  );
}

/** Formatting a whole column leaves empty cells down to the last row of the sheet. */
function trimSheet(part: Uint8Array<ArrayBuffer>): Uint8Array<ArrayBuffer> {
  const xml = strFromU8(part, true);

  if (countCells(xml) <= part.length) {
    return part;
  }

  const trimmed = xml
    .replace(/<c [^<>]*\/>/g, '')
    .replace(/<row [^<>]*(?:\/>|><\/row>)/g, '');

  if (countCells(trimmed) > MAX_CELLS) {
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

export async function openWorkbook(bytes: Uint8Array): Promise<Table[]> {
  try {
    const parts = unpackParts(bytes);

    if (!parts['xl/workbook.xml']) {
      throw new FileError({ code: 'unknown-format' });
    }

    for (const [path, part] of Object.entries(parts)) {
      parts[path] = trimSheet(part);
    }

    // Handed over unpacked: the library would inflate a large part in a Worker, which a phone lacks.
    const tabs = await readXlsxFile(zipSync(parts, { level: 0 }));

    return tabs.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.map(cells => cells.map(toText))
    }));
  } catch (error) {
    throw error instanceof FileError
      ? error
      : new FileError({ code: 'damaged' });
  }
}
