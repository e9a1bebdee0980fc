import { maxBy } from 'es-toolkit/array';
import { median, range, sum } from 'es-toolkit/math';
import { guessDisciplineByName } from '../cards/discipline-names';
import { parseClock, type DateOrder } from '@shooting/domain/dates/typed-date';
import { parseTotal } from '../cards/printed-values';
import type { Row } from '../open/open-file.types';
import { checkHeadings, isMostly, type Roles } from './check-headings';
import { canRepeat, findRole } from './headings';
import type { ColumnRole, SheetKind, SheetLayout } from './sheet.types';

const SAMPLE_ROWS = 40;
const MAX_COLUMNS = 100;

/** A bare number is a date only under a heading that says so. */
function isWrittenDate(cell: string): boolean {
  return (
    !/^\s*\d{1,7}(?:[.,]\d+)?\s*$/.test(cell) && parseClock(cell) !== undefined
  );
}

function isEntry(cells: Row): boolean {
  return (
    cells.some(isWrittenDate) &&
    cells.some(cell => !isWrittenDate(cell) && parseTotal(cell))
  );
}

function countKnownHeadings(cells: Row): number {
  return cells.filter(
    cell =>
      /[a-z]/i.test(cell) &&
      (findRole('sessions', cell) || findRole('purchases', cell))
  ).length;
}

/** Titles may stand above the headings, and there may be no headings at all. */
function findHeadings(rows: readonly Row[]) {
  const top = rows
    .slice(0, SAMPLE_ROWS)
    .map(cells => cells.slice(0, MAX_COLUMNS));
  const entryAt = top.findIndex(isEntry);
  const candidates = top
    .slice(0, entryAt < 0 ? undefined : entryAt)
    .map((cells, at) => ({ cells, at, known: countKnownHeadings(cells) }))
    .filter(({ cells }) => cells.filter(Boolean).length > 1);
  const hasResult = (cells: Row) =>
    cells.some(cell => (parseTotal(cell)?.total ?? 0) > 150);
  const best = maxBy(
    candidates.filter(
      ({ cells, known }) =>
        !hasResult(cells) && (known > 1 || !cells.some(isWrittenDate))
    ),
    ({ known, at }) => known + (entryAt < 0 ? -at : at) / SAMPLE_ROWS
  );

  return {
    headings: best?.cells ?? [],
    firstRow: best ? best.at + 1 : (candidates[0]?.at ?? Math.max(0, entryAt)),
    hasEntries: entryAt >= 0
  };
}

export function looksLikeLog(rows: readonly Row[]): boolean {
  const { headings, hasEntries } = findHeadings(rows);

  return (
    hasEntries ||
    (countKnownHeadings(headings) > 1 &&
      headings.some(heading => findRole('sessions', heading) === 'date'))
  );
}

function guessKind(headings: Row): SheetKind {
  const has = (kind: SheetKind, ...roles: ColumnRole[]) =>
    headings.some(heading =>
      roles.some(role => role === findRole(kind, heading))
    );
  // "Total" and "Marca" head a price and a brand as well as a score.
  const hasScores =
    has('sessions', 'discipline', 'innerTens', 'series', 'stage') ||
    headings.some(
      each =>
        findRole('sessions', each) === 'total' && !findRole('purchases', each)
    );
  const isShopping = headings.some(
    each =>
      findRole('purchases', each) && findRole('sessions', each) === undefined
  );

  if (has('shots', 'sessionId') && has('shots', 'value')) {
    return 'shots';
  }

  return !hasScores &&
    has('purchases', 'quantity', 'totalPrice') &&
    (isShopping || !has('sessions', 'total'))
    ? 'purchases'
    : 'sessions';
}

function guessFromValues(
  kind: SheetKind,
  roles: Roles,
  sample: Row[],
  hasHeadings: boolean
) {
  const listCells = (at: number) => sample.flatMap(cells => cells[at] || []);
  const toNumber = (cell: string | undefined) => parseTotal(cell)?.total ?? NaN;
  const listOpen = (...also: ColumnRole[]) =>
    range(roles.length).filter(
      at => roles[at] === undefined || also.some(role => role === roles[at])
    );
  const listNumeric = () =>
    listOpen().filter(at => isMostly(listCells(at), parseTotal));
  const assign = (role: ColumnRole, at: number | undefined) => {
    if (at !== undefined && !roles.includes(role)) {
      roles[at] = role;
    }
  };
  const findLargest = () =>
    maxBy(listNumeric(), at =>
      median(listCells(at).map(cell => toNumber(cell) || 0))
    );
  const listWorded = () =>
    listOpen().filter(at =>
      isMostly(listCells(at), cell => /[a-z]{3}/i.test(cell))
    );

  assign(
    'date',
    listOpen().find(at => isMostly(listCells(at), isWrittenDate))
  );

  if (kind !== 'sessions') {
    if (!hasHeadings) {
      assign('quantity', findLargest());
    }

    return assign('ammunition', listWorded()[0]);
  }

  // "Event", "Prueba" and "Arma" often head the discipline.
  assign(
    'discipline',
    listOpen('match', 'firearm').find(at =>
      isMostly(listCells(at), guessDisciplineByName)
    )
  );

  roles.forEach((role, at) => {
    // After "150" and "20", a "10" is Standard Pistol's last stage and not a tenth series.
    if (
      role === 'series' &&
      roles[at - 1] === 'stage' &&
      roles.indexOf(role) === roles.lastIndexOf(role)
    ) {
      roles[at] = 'stage';
    }

    // "Place" is a rank as well as a venue.
    if (
      role === 'venue' &&
      isMostly(listCells(at), cell => /^\d+\D{0,3}(?:\/\d+)?$/.test(cell))
    ) {
      roles[at] = roles.includes('rank') ? null : 'rank';
    }
  });

  if (!roles.includes('series') && !roles.includes('stage')) {
    assign('total', findLargest());
  }

  const totalAt = roles.indexOf('total');
  const numeric = listNumeric();
  const holdsForMost = (holds: (cells: Row, total: number) => boolean) =>
    isMostly(sample, cells => holds(cells, toNumber(cells[totalAt])));
  const runs = [12, 6, 4, 3, 2].flatMap(length =>
    range(Math.max(0, numeric.length - length + 1)).map(from =>
      numeric.slice(from, from + length)
    )
  );

  runs
    .find(run =>
      holdsForMost(
        (cells, total) =>
          Math.abs(sum(run.map(at => toNumber(cells[at]))) - total) < 0.01
      )
    )
    ?.forEach(at => (roles[at] = 'series'));

  assign(
    'shots',
    listNumeric().find(at =>
      holdsForMost((cells, total) => {
        const shots = toNumber(cells[at]);

        return (
          !hasHeadings &&
          shots % 5 === 0 &&
          total <= 10.9 * shots &&
          total >= 5 * shots
        );
      })
    )
  );

  if (!hasHeadings) {
    assign(
      'innerTens',
      listNumeric().find(
        at =>
          at === totalAt + 1 &&
          holdsForMost((cells, total) => !(toNumber(cells[at]) > total / 10))
      )
    );
    assign(
      'discipline',
      listWorded().find(at => at < totalAt)
    );
    assign('notes', listWorded().at(-1));
  }
}

/** The order that reads more of the column's dates, or else the locale's. */
export function guessDateOrder(
  rows: readonly Row[],
  roles: SheetLayout['roles'],
  localeOrder: DateOrder
): Pick<SheetLayout, 'dateOrder' | 'dateOrderSource'> {
  const at = roles.indexOf('date');
  let lead = 0;
  let matters = false;

  for (const cells of rows) {
    const [, first, second] =
      /^\D*(\d\d?)[\s./-]+(\d\d?)[\s./-]+\d\d/.exec(cells[at] ?? '') ?? [];

    matters ||= first !== undefined;
    lead += Number(Number(first) > 12) - Number(Number(second) > 12);
  }

  return lead === 0
    ? { dateOrder: localeOrder, dateOrderSource: matters ? 'locale' : null }
    : {
        dateOrder: lead > 0 ? 'day-first' : 'month-first',
        dateOrderSource: 'dates'
      };
}

/** From the headings, in English or Spanish, and then from the values. */
export function guessLayout(
  rows: readonly Row[],
  localeOrder: DateOrder,
  chosenKind?: SheetKind
): SheetLayout {
  const { headings, firstRow } = findHeadings(rows);
  const kind = chosenKind ?? guessKind(headings);
  const sample = rows
    .slice(firstRow, firstRow + 10 * SAMPLE_ROWS)
    .filter(cells => cells.filter(Boolean).length > 1)
    .slice(0, SAMPLE_ROWS);
  const width = Math.max(headings.length, ...sample.map(cells => cells.length));
  const guessed: Roles = range(Math.min(MAX_COLUMNS, width)).map(at =>
    findRole(kind, headings[at] ?? '')
  );

  checkHeadings(guessed, headings, sample);
  guessFromValues(kind, guessed, sample, countKnownHeadings(headings) > 1);

  const roles = guessed.map((role, at) => {
    if (
      !role ||
      guessed.indexOf(role) === at ||
      canRepeat(role, headings[at])
    ) {
      return role ?? null;
    }

    return role === 'match' &&
      !guessed.includes('matchName') &&
      guessed.lastIndexOf(role) === at
      ? 'matchName'
      : null;
  });

  return {
    kind,
    headings,
    firstRow,
    roles,
    ...guessDateOrder(rows, roles, localeOrder)
  };
}

/** The layout with one column read as something else. Another column that had the role gives it up. */
export function withRole(
  layout: SheetLayout,
  column: number,
  role: ColumnRole | null
): SheetLayout {
  const isShared = role === null || canRepeat(role, layout.headings[column]);

  return {
    ...layout,
    roles: layout.roles.map((each, at) =>
      at === column ? role : each === role && !isShared ? null : each
    )
  };
}
