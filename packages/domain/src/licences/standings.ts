import { maxBy } from 'es-toolkit/array/maxBy';
import { sumBy } from 'es-toolkit/math';
import {
  dateOfDayNumber,
  dayNumber,
  type PlainDate
} from '../dates/plain-date';
import type { Purchase } from '../gear/gear-records';
import { countRoundsHeld, getStock } from '../gear/stock';
import { isInForce, type PurchaseScope, type Rule } from './limits';
import type { Account, QuotaLedger } from './quota-ledger';
import { dated, trailingWindows } from './trailing-window';

type LimitOf<Basis> = Extract<Rule, { basis: Basis }>;

export interface AllowanceReturn {
  date: PlainDate;
  /** What may be bought from that date. */
  remaining: number;
}

export interface LimitStanding {
  limit: Rule;
  /** The limit as the user entered it. */
  source: Rule;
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

const getQuantity = (purchase: Purchase) => purchase.quantity;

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

/** A permit's own cap replaces the ordinary ones; of two permits, the higher holds. */
export function listCapsInForce(
  { caps }: QuotaLedger,
  lot: PurchaseScope,
  date: PlainDate
): Account[] {
  const covering = caps.filter(
    ({ limit, covers }) => isInForce(limit, date) && covers(lot)
  );
  const highest = maxBy(
    covering.filter(({ limit }) => limit.permit),
    ({ limit }) => limit.quantity
  );

  return highest ? [highest] : covering;
}

function tally(
  ledger: QuotaLedger,
  account: Account,
  purchases: Purchase[],
  date: PlainDate
): Tally {
  const { limit } = account;

  switch (limit.basis) {
    case 'trailing':
      return trailingTally(limit, purchases, date);

    case 'calendar-year': {
      const year = Number(date.slice(0, 4));
      const counted = inYear(purchases, year);
      const used = sumBy(counted, getQuantity);
      const remaining =
        limit.quantity - sumBy(inYear(purchases, year + 1), getQuantity);
      const isGain = remaining > Math.max(0, limit.quantity - used);

      return {
        used,
        counted,
        returns: isGain ? [{ date: `${year + 1}-01-01`, remaining }] : []
      };
    }

    case 'term':
    case 'permit': {
      const counted = between(purchases, limit.from, limit.to);

      return { used: sumBy(counted, getQuantity), counted, returns: [] };
    }

    case 'stock': {
      const counted = purchases.filter(
        lot =>
          getStock(ledger.index, lot, date) > 0 &&
          listCapsInForce(ledger, lot, date).includes(account)
      );

      return {
        used: countRoundsHeld(ledger.index, counted, date),
        counted,
        returns: []
      };
    }
  }
}

/** A trailing limit is held to its fullest window that contains the day. */
export function getStanding(
  ledger: QuotaLedger,
  account: Account,
  date: PlainDate,
  withoutId?: string
): LimitStanding {
  const { limit, source, purchases } = account;
  const figures = tally(
    ledger,
    account,
    withoutId ? purchases.filter(({ id }) => id !== withoutId) : purchases,
    date
  );

  return Object.assign(figures, {
    limit,
    source,
    applies: isInForce(limit, date),
    remaining: limit.quantity - figures.used
  });
}

/** Each of a licence's limits on a day, but for those of an archived firearm that count nothing. */
export function listLimitStandings(
  ledger: QuotaLedger,
  date: PlainDate
): LimitStanding[] {
  return [...ledger.quotas, ...ledger.permits, ...ledger.caps]
    .map(account => getStanding(ledger, account, date))
    .filter(
      ({ limit, source, used }) =>
        used > 0 ||
        limit === source ||
        !ledger.index.firearms.get(limit.firearmId ?? '')?.isArchived
    );
}
