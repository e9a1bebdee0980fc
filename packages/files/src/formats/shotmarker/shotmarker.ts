import { DAY_MS } from '@shooting/domain/dates/plain-date';
import { groupBy } from '@shooting/domain/group-by';
import { mapInSteps } from '@shooting/domain/steps';
import { sumBy } from 'es-toolkit/math';
import {
  readEachCard,
  type CardLabel,
  type FileCard,
  type FileShot
} from '../../cards/file-card';
import { parseClock, parseTime } from '@shooting/domain/dates/typed-date';
import {
  assertTotal,
  parseLabelNumber,
  parsePosition,
  parseShotValue,
  parseTotal,
  shareDecimals,
  type PrintedTotal
} from '../../cards/printed-values';
import { refuseValue } from '../../file-error';
import type { Format } from '../../format';
import { findColumns, readAllRows } from '../../open/csv';
import type { Row } from '../../open/open-file.types';

const COLUMNS = ['time', 'id', 'tags', 'score', 'xmm', 'ymm'] as const;
const CENTRE = /^[xv]$/i;
/** What a face's top ring can be worth. */
const TOP_RINGS = [10, 5, 6];

type ShotRow = Record<(typeof COLUMNS)[number], string> & { line: number };

interface ShotString {
  header: Row;
  rows: ShotRow[];
}

/** One shooter's part of a string, with the total that is theirs. */
interface Turn extends ShotString {
  prefix: string;
  printed?: PrintedTotal;
  topRing: number;
}

function hasTag({ tags }: ShotRow, tag: string): boolean {
  return tags.toLowerCase().split('/').includes(tag);
}

function getPrefix({ id }: ShotRow): string {
  return /^[lmr]/i.exec(id)?.[0].toUpperCase() ?? '';
}

/** The totals are the header's last cells, after the distance. */
function splitHeader(header: Row) {
  const cells = header.slice(3).filter(Boolean);
  let start = cells.length;

  while (start > 1 && parseTotal(cells[start - 1])) {
    start -= 1;
  }

  return {
    course: cells[start - 1],
    totals: cells.slice(start).flatMap(cell => parseTotal(cell) ?? [])
  };
}

function readScore(row: ShotRow, topRing: number) {
  // A shot outside the rings has no score.
  if (hasTag(row, 'off') || /^m?$/i.test(row.score)) {
    return { value: 0, isX: false };
  }

  return CENTRE.test(row.score)
    ? { value: topRing, isX: true }
    : parseShotValue(row.score);
}

/** The header does not say whose total is whose, nor what an X is worth: the sums do. */
function splitByShooter({ header, rows }: ShotString): Turn[] {
  const { totals } = splitHeader(header);
  const turns = groupBy(rows, getPrefix).map((own): Turn => {
    const scored = own.filter(row => !hasTag(row, 'sighter'));
    const [match] = TOP_RINGS.flatMap(topRing => {
      const values = scored.map(row => readScore(row, topRing)?.value ?? NaN);
      const sum = sumBy(values, value => Math.round(value * 10)) / 10;
      const at = totals.findIndex(({ total }) => total === sum);

      return at >= 0 && values.every(value => value < topRing + 1)
        ? { topRing, at }
        : [];
    });

    return {
      header,
      rows: own,
      prefix: getPrefix(own[0] as ShotRow),
      topRing: match?.topRing ?? 10,
      printed: match && totals.splice(match.at, 1)[0]
    };
  });

  return turns.map(turn => ({
    ...turn,
    printed: turn.printed ?? totals.shift()
  }));
}

function readLabel({ header, prefix }: Turn): CardLabel {
  return {
    shooter:
      [header[1], prefix && `(${prefix})`].filter(Boolean).join(' ') ||
      undefined,
    lane: parseLabelNumber(/\d+/.exec(header[2] ?? '')?.[0]),
    exerciseName: splitHeader(header).course
  };
}

function readCard(turn: Turn, { lane }: CardLabel): FileCard {
  const { header, rows, prefix, printed, topRing } = turn;
  const dated =
    parseClock(header[0], 'month-first') ?? refuseValue('date', header[0]);
  const midnight = dated - (dated % DAY_MS);
  const startMs =
    parseTime(rows[0]?.time) ??
    refuseValue('time', rows[0]?.time, rows[0]?.line);
  const shots = rows.map((row): FileShot => {
    const { line } = row;
    const timeMs = parseTime(row.time);

    return {
      hasDecimal: false,
      ...(readScore(row, topRing) ?? refuseValue('score', row.score, line)),
      isWarmup: hasTag(row, 'sighter'),
      ...parsePosition(row.xmm, row.ymm, { line }),
      clockMs:
        timeMs === undefined
          ? undefined
          : midnight + timeMs + (timeMs < startMs - DAY_MS / 2 ? DAY_MS : 0)
    };
  });

  assertTotal(
    shots,
    printed?.total ?? (shots.every(shot => shot.isWarmup) ? 0 : undefined)
  );

  return {
    id: `${lane}${prefix}-${midnight + startMs}`,
    clockMs: midnight + startMs,
    shots: shareDecimals(shots),
    disciplineCode: null,
    faces: []
  };
}

export const shotMarker: Format = {
  name: 'shotmarker-csv',
  recognises: ({ head, firstRows }) =>
    /ShotMarker Archived Data/i.test(head) ||
    firstRows.some(row => findColumns(row, COLUMNS)),
  *read(file) {
    const strings: ShotString[] = [];
    let columns: Record<(typeof COLUMNS)[number], number> | undefined;
    let previous: Row = [];
    let line = 0;

    yield* mapInSteps(yield* readAllRows(file), [1, 1], cells => {
      const named =
        cells.some(cell => /^tags$/i.test(cell)) && findColumns(cells, COLUMNS);
      const row = { line: ++line } as ShotRow;

      COLUMNS.forEach(key => (row[key] = cells[columns?.[key] ?? -1] ?? ''));

      if (named) {
        columns = named;
        strings.push({ header: previous, rows: [] });
      } else if (
        !cells[0] &&
        row.time &&
        (row.id || row.tags) &&
        !hasTag(row, 'hidden')
      ) {
        strings.at(-1)?.rows.push(row);
      }

      previous =
        cells[0] && cells[3] && parseClock(cells[0])
          ? cells
          : named
            ? []
            : previous;
    });

    const turns = yield* mapInSteps(strings, [1, 1], splitByShooter);

    return yield* readEachCard(turns.flat(), readLabel, readCard);
  }
};
