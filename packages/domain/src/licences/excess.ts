import type { PlainDate } from '../dates/plain-date';
import type { GearIndex } from '../gear/gear-index';
import type { Purchase } from '../gear/gear-records';
import type { Limit } from '../schemas/licence.schema';
import { coveredPurchases, listLimits } from './limits';
import { dated, trailingWindows } from './trailing-window';

export interface Excess {
  /** How many of the purchase's rounds lie beyond the limit. */
  rounds: number;
  limit: Limit;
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
 * The purchases that took a quota past its limit, each with its largest excess.
 * Being derived, it finds one that two devices made together.
 */
export function findExcesses(index: GearIndex): Map<string, Excess> {
  const excesses = new Map<string, Excess>();

  for (const licence of index.licences.values()) {
    for (const limit of listLimits(licence)) {
      const purchases =
        limit.basis === 'stock' ? [] : coveredPurchases(index, licence, limit);
      const totals = runningTotals(limit, purchases);

      purchases.forEach(({ id, quantity }, at) => {
        const rounds = Math.min(quantity, (totals[at] ?? 0) - limit.quantity);

        if (rounds > (excesses.get(id)?.rounds ?? 0)) {
          excesses.set(id, { rounds, limit });
        }
      });
    }
  }

  return excesses;
}
