import { sumBy } from 'es-toolkit/math';
import {
  dateOfDayNumber,
  dayNumber,
  type PlainDate
} from '../dates/plain-date';
import type { GearIndex } from '../gear/gear-index';
import type { Licence, Purchase } from '../gear/gear-records';
import { countRoundsHeld, getStock } from '../gear/lots';
import type { Limit } from '../schemas/licence.schema';
import { coveredPurchases, listLimits } from './limits';
import { dated, trailingWindows } from './trailing-window';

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
    // Worked out only when read: most limits never decide.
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
  index: GearIndex,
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
      const counted = purchases.filter(lot => getStock(index, lot) > 0);

      return { used: countRoundsHeld(index, counted), counted, returns: [] };
    }
  }
}

export function getStanding(
  index: GearIndex,
  limit: Limit,
  purchases: Purchase[],
  date: PlainDate
): LimitStanding {
  const tally = tallyOf(index, limit, purchases, date);

  return Object.assign(tally, {
    limit,
    applies:
      limit.basis !== 'permit' || (date >= limit.from && date <= limit.to),
    remaining: limit.quantity - tally.used
  });
}

/** Each of a licence's limits on a day. A trailing one is held to its fullest window that contains the day. */
export function listLimitStandings(
  index: GearIndex,
  licence: Licence,
  date: PlainDate
): LimitStanding[] {
  return listLimits(licence).map(limit =>
    getStanding(index, limit, coveredPurchases(index, licence, limit), date)
  );
}
