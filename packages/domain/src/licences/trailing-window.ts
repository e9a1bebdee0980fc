import { dayNumber } from '../dates/plain-date';
import type { Purchase } from '../gear/gear-records';
import { leadingCount } from '../sorted';

export interface Bought {
  /** Days since 1970. */
  day: number;
  quantity: number;
}

export interface Window {
  /** The last of its days. */
  end: number;
  total: number;
}

export function dated(purchases: readonly Purchase[]) {
  return purchases.map(purchase => ({
    purchase,
    day: dayNumber(purchase.date),
    quantity: purchase.quantity
  }));
}

/** Sums over windows of a fixed length, for purchases that run oldest first. */
export function trailingWindows(purchases: readonly Bought[], days: number) {
  const totals = [0];

  purchases.forEach(({ quantity }, at) =>
    totals.push((totals[at] ?? 0) + quantity)
  );

  const countThrough = (day: number) =>
    leadingCount(purchases, each => each.day <= day);

  const endingOn = (end: number): Window => ({
    end,
    total:
      (totals[countThrough(end)] ?? 0) - (totals[countThrough(end - days)] ?? 0)
  });

  // A total rises only on a purchase's day, so no other later end can be fuller.
  const fullestContaining = (day: number): Window =>
    purchases
      .slice(countThrough(day), countThrough(day + days - 1))
      .map(later => endingOn(later.day))
      .reduce((a, b) => (b.total > a.total ? b : a), endingOn(day));

  return { endingOn, fullestContaining };
}
