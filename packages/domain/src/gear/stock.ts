import { sumBy } from 'es-toolkit/math';
import type { PlainDate } from '../dates/plain-date';
import { leadingCount } from '../sorted';
import type { GearIndex } from './gear-index';
import type { Purchase, StockCorrection } from './gear-records';
import { drawOnLots } from './lot-draws';
import type { Moment } from './moments';

/** At the end of a day; nothing before the lot was bought. It can be negative. */
export function getStock(
  index: GearIndex,
  lot: Purchase,
  day: PlainDate
): number {
  const ledger = index.ledgers.get(lot.id);

  if (!ledger || day < lot.date) {
    return 0;
  }

  const { days, stocks, stock } = ledger;

  return (days[days.length - 1] ?? day) <= day
    ? stock
    : (stocks[leadingCount(days, each => each <= day) - 1] ?? lot.quantity);
}

/** An overdrawn lot holds nothing, and takes nothing from the others. */
export function countRoundsHeld(
  index: GearIndex,
  lots: readonly Purchase[],
  day: PlainDate
): number {
  return sumBy(lots, lot => Math.max(0, getStock(index, lot, day)));
}

/** Each correction in the order of its moment, with the rounds that it added. */
export function listCorrections(index: GearIndex, lotId: string) {
  return Array.from(
    index.ledgers.get(lotId)?.differences ?? [],
    ([correction, difference]) => ({ correction, difference })
  );
}

export function countFiredFromLot(index: GearIndex, lotId: string): number {
  const ledger = index.ledgers.get(lotId);
  const corrected = sumBy(
    listCorrections(index, lotId),
    each => each.difference
  );

  return ledger ? ledger.lot.quantity + corrected - ledger.stock : 0;
}

/** The correction that makes a lot's stock at a moment what the user counted. */
export function createStockCount(
  index: GearIndex,
  lot: Purchase,
  counted: number,
  moment: Moment
): StockCorrection {
  const count = { ...moment, counted, rounds: 0 };
  const lots = (index.purchasesByAmmo.get(lot.ammoProfileId) ?? []).map(each =>
    each.id === lot.id
      ? { ...each, corrections: [...(each.corrections ?? []), count] }
      : each
  );
  const { ledgers } = drawOnLots(
    new Map([[lot.ammoProfileId, lots]]),
    index.usage.sessions
  );

  return { ...count, rounds: ledgers.get(lot.id)?.differences.get(count) ?? 0 };
}
