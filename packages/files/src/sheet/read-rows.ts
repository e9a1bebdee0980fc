import {
  dateOfDayNumber,
  DAY_MS,
  type PlainDate
} from '@shooting/domain/dates/plain-date';
import { parseTextCell } from '@shooting/domain/export/csv';
import { groupByKey } from '@shooting/domain/group-by';
import { LIMITS } from '@shooting/domain/limits';
import type { Steps } from '@shooting/domain/steps';
import { range } from 'es-toolkit/math';
import { parseDate } from '@shooting/domain/dates/typed-date';
import type { Row } from '../open/open-file.types';
import { refuseRow, RowError } from './row-error';
import type { ColumnRole, SheetLayout, SheetReading } from './sheet.types';

/** One row, by what its columns hold. */
export interface RowCells {
  row: number;
  day: PlainDate;
  get(role: ColumnRole): string;
  list(role: ColumnRole): string[];
  /** For text that is stored. Several columns are joined. */
  getText(role: ColumnRole, separator?: string): string | undefined;
}

const PLACEHOLDER = /^(?:[-–—]+|n\/a)$/i;

function checkText(text: string): string | undefined {
  if (text.length > LIMITS.textCharacters) {
    refuseRow('long-text');
  }

  return text || undefined;
}

/** Series whose headings count from one stand in that order, wherever their columns are. */
function orderSeries(columns: number[], headings: readonly string[]): number[] {
  const getNumber = (at: number) => Number(/\d+/.exec(headings[at] ?? '')?.[0]);
  const sorted = [...columns].sort((a, b) => getNumber(a) - getNumber(b));

  return sorted.every((at, place) => getNumber(at) === place + 1)
    ? sorted
    : columns;
}

/** A step for each row. One that cannot be read is listed with its reason, and the rest go on. */
export function* readEachRow<Item>(
  rows: readonly Row[],
  { roles, headings, firstRow, dateOrder }: SheetLayout,
  today: PlainDate,
  readRow: (cells: RowCells) => Item[]
): Steps<SheetReading<Item>> {
  const reading: SheetReading<Item> = { items: [], problems: [] };
  const columns = groupByKey(range(roles.length), at => roles[at]);
  const isOwnTable = columns.has('sessionId');
  const series = orderSeries(columns.get('series') ?? [], headings);

  for (let at = firstRow; at < rows.length; at++) {
    const cells = rows[at] ?? [];
    const getCell = (column = -1) => {
      const cell = cells[column] ?? '';

      return cell.length < 4 && PLACEHOLDER.test(cell) ? '' : cell;
    };
    const get = (role: ColumnRole) => getCell(columns.get(role)?.[0]);
    const list = (role: ColumnRole) =>
      (role === 'series' ? series : columns.get(role))?.map(getCell) ?? [];
    const getText = (role: ColumnRole, separator = ' ') =>
      checkText(list(role).filter(Boolean).map(parseTextCell).join(separator));

    if (cells.every((cell, column) => !cell || cell === headings[column])) {
      continue;
    }

    try {
      const date = get('date') || refuseRow('no-date');
      const midnight =
        parseDate(date, dateOrder) ?? refuseRow('bad-date', date);
      const day = dateOfDayNumber(midnight / DAY_MS);

      if (day > today && !isOwnTable) {
        refuseRow('future-date', date);
      }

      reading.items.push(...readRow({ row: at + 1, day, get, list, getText }));
    } catch (error) {
      if (!(error instanceof RowError)) {
        throw error;
      }

      reading.problems.push({ row: at + 1, ...error.problem });
    }

    yield at / rows.length;
  }

  return reading;
}
