import { parseClock } from '@shooting/domain/dates/typed-date';
import { range, sum } from 'es-toolkit/math';
import { parseTotal } from '../cards/printed-values';
import type { Row } from '../open/open-file.types';
import { canRepeat } from './headings';
import type { ColumnRole } from './sheet.types';

/** The share of a column's cells that must fit a guess. */
const MIN_FIT = 0.6;
const PAID = /total|importe|paid|pagado/i;

/** Undefined is a column that its heading leaves open. */
export type Roles = (ColumnRole | null | undefined)[];

export function isMostly<Item>(
  items: readonly Item[],
  fits: (item: Item) => unknown
) {
  return (
    items.length > 0 && items.filter(fits).length >= MIN_FIT * items.length
  );
}

function addUp(cells: Row, columns: number[]): number {
  return sum(columns.map(at => parseTotal(cells[at])?.total ?? 0));
}

/** Where headings mislead, or several claim one role, the values under them decide. */
export function checkHeadings(roles: Roles, headings: Row, sample: Row[]) {
  const listColumns = (...wanted: ColumnRole[]) =>
    range(roles.length).filter(at => wanted.some(role => role === roles[at]));
  const listFilled = (...columns: number[]) =>
    sample.filter(cells => columns.some(at => cells[at]));
  const isSumOfOthers = (at: number, columns: number[]) =>
    columns.length > 2 &&
    isMostly(
      listFilled(...columns.filter(other => other !== at)),
      cells => Math.abs(addUp(cells, columns) - 2 * addUp(cells, [at])) < 0.01
    );

  function keepOne(role: ColumnRole, parse: (cell?: string) => unknown) {
    const rivals = listColumns(role).filter(
      at => !canRepeat(role, headings[at])
    );
    const readable = rivals.filter(at =>
      isMostly(listFilled(at), cells => parse(cells[at]))
    );
    const kept =
      readable.find(at => isSumOfOthers(at, readable)) ?? readable[0];

    if (kept !== undefined) {
      rivals.forEach(at => (roles[at] = at === kept ? role : null));
    }
  }

  const parts = listColumns('series', 'stage');
  const partInnerTens = listColumns('innerTens').filter(at =>
    parts.includes(at - 1)
  );

  if (partInnerTens.length > 1) {
    partInnerTens.forEach(at => (roles[at] = null));
  }

  const prices = listColumns('totalPrice');
  const paidAt = prices.find(at => PAID.test(headings[at] ?? ''));

  // Beside a total, a bare "Price" is that of a box or a round.
  if (paidAt !== undefined) {
    prices.forEach(at => (roles[at] = at === paidAt ? 'totalPrice' : null));
  }

  keepOne('date', parseClock);
  keepOne('total', parseTotal);
  keepOne('innerTens', parseTotal);
  keepOne('shots', parseTotal);

  // Far too little for series: they count the hits in each ring, or one heading spans several columns.
  if (
    parts.length > 1 &&
    isMostly(
      listFilled(...parts),
      cells => 2 * addUp(cells, parts) < addUp(cells, listColumns('total'))
    )
  ) {
    parts.forEach(at => (roles[at] = undefined));
  }
}
