import { sumBy } from 'es-toolkit/math';
import {
  dateOfDayNumber,
  dayNumber,
  type PlainDate
} from '../dates/plain-date';
import type { GearBook, Licence, Purchase } from '../gear/gear-book';
import { roundsHeld, stockOf } from '../gear/lots';
import type { Limit } from '../schemas/licence.schema';
import { coverageOf, limitsOf, type PurchaseScope } from './limits';
import { trailingWindows } from './trailing-window';

type LimitOf<Basis> = Extract<Limit, { basis: Basis }>;

export interface AllowanceReturn {
  date: PlainDate;
  /** What may be bought from that date. */
  remaining: number;
}

export interface LimitStanding {
  limit: Limit;
  /** False on a day outside a permit's dates. */
  applies: boolean;
  used: number;
  /** Negative when the limit is exceeded. */
  remaining: number;
  /** The purchases behind `used`, oldest first. */
  counted: Purchase[];
  returns: AllowanceReturn[];
}

type Tally = Pick<LimitStanding, 'used' | 'counted' | 'returns'>;

const quantityOf = (purchase: Purchase) => purchase.quantity;

function between(purchases: Purchase[], from: PlainDate, to: PlainDate) {
  return purchases.filter(({ date }) => date >= from && date <= to);
}

function inYear(purchases: Purchase[], year: number | string) {
  return between(purchases, `${year}-01-01`, `${year}-12-31`);
}

function dated(purchases: Purchase[]) {
  return purchases.map(purchase => ({
    purchase,
    day: dayNumber(purchase.date),
    quantity: purchase.quantity
  }));
}

function trailingTally(
  { days, quantity }: LimitOf<'trailing'>,
  purchases: Purchase[],
  date: PlainDate
): Tally {
  const today = dayNumber(date);
  const freed = dateOfDayNumber(today - days);
  const bought = dated(purchases.filter(each => each.date > freed));
  const windows = trailingWindows(bought, days);
  const { end, total } = windows.fullestContaining(today);

  return {
    used: total,
    counted: bought
      .filter(({ day }) => day > end - days && day <= end)
      .map(({ purchase }) => purchase),
    // Worked out only when read: a form that checks each keystroke has no use for it.
    get returns() {
      const returns: AllowanceReturn[] = [];
      let best = Math.max(0, quantity - total);

      for (const { day } of bought) {
        const remaining =
          quantity - windows.fullestContaining(day + days).total;

        if (remaining > best) {
          best = remaining;
          returns.push({ date: dateOfDayNumber(day + days), remaining });
        }
      }

      return returns;
    }
  };
}

function tallyOf(
  book: GearBook,
  limit: Limit,
  purchases: Purchase[],
  date: PlainDate
): Tally {
  switch (limit.basis) {
    case 'trailing':
      return trailingTally(limit, purchases, date);

    case 'calendar-year': {
      const year = Number(date.slice(0, 4));
      const counted = inYear(purchases, year);
      const used = sumBy(counted, quantityOf);
      const remaining =
        limit.quantity - sumBy(inYear(purchases, year + 1), quantityOf);
      const isGain = remaining > Math.max(0, limit.quantity - used);

      return {
        used,
        counted,
        returns: isGain ? [{ date: `${year + 1}-01-01`, remaining }] : []
      };
    }

    case 'permit': {
      const counted = between(purchases, limit.from, limit.to);

      return { used: sumBy(counted, quantityOf), counted, returns: [] };
    }

    case 'stock': {
      const counted = purchases.filter(lot => stockOf(book, lot) > 0);

      return { used: roundsHeld(book, counted), counted, returns: [] };
    }
  }
}

function coveredPurchases(book: GearBook, licence: Licence, limit: Limit) {
  return (book.purchasesByLicence.get(licence.id) ?? []).filter(
    coverageOf(book, limit)
  );
}

function standingOf(
  book: GearBook,
  limit: Limit,
  purchases: Purchase[],
  date: PlainDate
): LimitStanding {
  const tally = tallyOf(book, limit, purchases, date);

  return Object.assign(tally, {
    limit,
    applies:
      limit.basis !== 'permit' || (date >= limit.from && date <= limit.to),
    remaining: limit.quantity - tally.used
  });
}

/** Each of a licence's limits on a day. A trailing one is held to its fullest window that contains the day. */
export function limitStandings(
  book: GearBook,
  licence: Licence,
  date: PlainDate
): LimitStanding[] {
  return limitsOf(licence).map(limit =>
    standingOf(book, limit, coveredPurchases(book, licence, limit), date)
  );
}

export interface Allowance {
  /** The largest quantity that breaks no limit. */
  allowed: number;
  /** The limit that decides. */
  tightest: LimitStanding;
}

/** How much a purchase may be for, or null where no limit covers it. One that is being edited does not count against itself. */
export function allowanceFor(
  book: GearBook,
  licence: Licence,
  purchase: PurchaseScope & { id?: string; date: PlainDate }
): Allowance | null {
  const saved = book.purchases.get(purchase.id ?? '');
  const alreadyGone = saved ? saved.quantity - stockOf(book, saved) : 0;
  const [tightest] = limitsOf(licence)
    .filter(limit => coverageOf(book, limit)(purchase))
    .map(limit =>
      standingOf(
        book,
        limit,
        coveredPurchases(book, licence, limit).filter(each => each !== saved),
        purchase.date
      )
    )
    .filter(({ applies }) => applies)
    .map(standing => ({
      tightest: standing,
      allowed:
        standing.limit.basis === 'stock'
          ? Math.max(0, standing.remaining) + alreadyGone
          : standing.remaining
    }))
    .sort((a, b) => a.allowed - b.allowed);

  return tightest
    ? { ...tightest, allowed: Math.max(0, tightest.allowed) }
    : null;
}

/** For each purchase, the total that its limit had reached by the end of its day. */
function runningTotals(limit: Limit, purchases: Purchase[]): number[] {
  if (limit.basis === 'trailing') {
    const bought = dated(purchases);
    const windows = trailingWindows(bought, limit.days);

    return bought.map(({ day }) => windows.endingOn(day).total);
  }

  const byPeriod = new Map<string, number>();
  const byDate = new Map<PlainDate, number>();

  for (const { date, quantity } of purchases) {
    const period = limit.basis === 'calendar-year' ? date.slice(0, 4) : '';

    if (limit.basis !== 'permit' || (date >= limit.from && date <= limit.to)) {
      const total = (byPeriod.get(period) ?? 0) + quantity;

      byPeriod.set(period, total);
      byDate.set(date, total);
    }
  }

  return purchases.map(({ date }) => byDate.get(date) ?? 0);
}

/**
 * The purchases that took a quota past its limit, and how many of their rounds
 * lie beyond it. Being derived, it finds an excess that two devices made together.
 */
export function excessByPurchase(book: GearBook): Map<string, number> {
  const excesses = new Map<string, number>();

  for (const licence of book.licences.values()) {
    for (const limit of limitsOf(licence)) {
      const purchases =
        limit.basis === 'stock' ? [] : coveredPurchases(book, licence, limit);
      const totals = runningTotals(limit, purchases);

      purchases.forEach(({ id, quantity }, at) => {
        const excess = Math.min(quantity, (totals[at] ?? 0) - limit.quantity);

        if (excess > (excesses.get(id) ?? 0)) {
          excesses.set(id, excess);
        }
      });
    }
  }

  return excesses;
}
