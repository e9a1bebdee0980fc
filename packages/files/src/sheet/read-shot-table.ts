import {
  DAY_MS,
  dayNumber,
  type PlainDate
} from '@shooting/domain/dates/plain-date';
import type { Discipline } from '@shooting/domain/disciplines/disciplines';
import { groupBy } from '@shooting/domain/group-by';
import { LIMITS } from '@shooting/domain/limits';
import { recordId } from '@shooting/domain/schemas/fields';
import { mapInSteps, type Steps } from '@shooting/domain/steps';
import { countCard } from '../cards/card-totals';
import { parseTime } from '@shooting/domain/dates/typed-date';
import {
  parseNumber,
  MAX_POSITION_MM,
  shareDecimals
} from '../cards/printed-values';
import type { Table } from '../open/open-file.types';
import { readEachRow, type RowCells } from './read-rows';
import { refuseRow } from './row-error';
import type {
  ColumnRole,
  SheetLayout,
  SheetReading,
  SheetSession
} from './sheet.types';

const MAX_PLACE = 1_000_000;
const WARMUP = /^(?:warm|ensayo)/i;
const SET_ASIDE = /^(?:set aside|apartado)/i;

function readShot(cells: RowCells, { maxRing }: Discipline) {
  function readNumber(role: ColumnRole, isValid: (number: number) => boolean) {
    const number = parseNumber(cells.get(role));

    return isValid(number) ? number : refuseRow('bad-number', cells.get(role));
  }

  const isPlace = (number: number) =>
    Number.isInteger(number) && number > 0 && number <= MAX_PLACE;
  const isPosition = (mm: number) => Math.abs(mm) <= MAX_POSITION_MM;
  const value = readNumber(
    'value',
    number =>
      number >= 0 &&
      number < maxRing + 1 &&
      Math.round(number * 10) / 10 === number
  );

  return {
    value,
    hasDecimal: false,
    seriesNo: readNumber('seriesNo', isPlace),
    index: readNumber('shotNo', isPlace),
    isX: value >= maxRing && parseNumber(cells.get('isX')) === 1,
    isWarmup: WARMUP.test(cells.get('shotRole')),
    ...(cells.get('x') && {
      xMm: readNumber('x', isPosition),
      yMm: readNumber('y', isPosition)
    }),
    clockMs: parseTime(cells.get('time'))
  };
}

/** The app's own table of shots, as sessions. A session with a bad row stays out whole. */
export function* readShotTable(
  { rows }: Table,
  layout: SheetLayout,
  today: PlainDate,
  readDiscipline: (cells: RowCells) => Discipline
): Steps<SheetReading<SheetSession>> {
  const idColumn = layout.roles.indexOf('sessionId');
  const getId = ({ row }: { row: number }) =>
    rows[row - 1]?.[idColumn]?.replace(/^'/, '');
  const { items, problems } = yield* readEachRow(rows, layout, today, cells =>
    SET_ASIDE.test(cells.get('shotRole'))
      ? []
      : [
          {
            row: cells.row,
            day: cells.day,
            discipline: readDiscipline(cells),
            shot: readShot(cells, readDiscipline(cells))
          }
        ]
  );
  const spoiled = new Set(problems.map(getId));
  const sessions = yield* mapInSteps(
    groupBy(items, getId),
    [1, 1],
    (own): SheetSession | [] => {
      const [first] = own;

      if (!first || spoiled.has(getId(first))) {
        return [];
      }

      if (own.length > LIMITS.shotsPerSession) {
        problems.push({
          row: first.row,
          code: 'bad-shots',
          value: String(own.length)
        });

        return [];
      }

      const { row, day, discipline } = first;
      const timeMs = own.find(({ shot }) => shot.clockMs !== undefined)?.shot
        .clockMs;
      const toClock = (ms: number) =>
        dayNumber(day) * DAY_MS +
        ms +
        (ms < (timeMs ?? 0) - DAY_MS / 2 ? DAY_MS : 0);
      const shots = shareDecimals(
        own.map(({ shot }) => ({
          ...shot,
          clockMs:
            shot.clockMs === undefined ? undefined : toClock(shot.clockMs)
        }))
      );
      const { shotCount, total, innerTens, scoring } = countCard(
        { shots },
        discipline
      );

      return {
        row,
        day,
        timeMs,
        discipline,
        shots,
        shotCount,
        total,
        innerTens,
        scoring,
        annotations: {},
        sessionId: recordId.safeParse(getId(first)).data
      };
    }
  );

  return { items: sessions.flat(), problems };
}
