import type { GearBook } from '../gear/gear-book';
import {
  firingOrder,
  lineOf,
  NO_FIREARM,
  placeAfter,
  roundsFired,
  type Firing
} from '../gear/gear-usage';
import { pricePerRoundOf } from '../gear/lots';
import { upkeepOf } from './upkeep';

export interface SessionCost {
  /** Warm-up included. */
  rounds: number;
  /** Not rounded, so that sums stay right. Null when the price is unknown. */
  ammoCents: number | null;
  upkeepCents: number;
}

export function sessionCostOf(book: GearBook, session: Firing): SessionCost {
  const firearmId = session.firearmId ?? NO_FIREARM;
  const rounds = roundsFired(session);
  const price = pricePerRoundOf(book, session);
  const { centsThrough } = upkeepOf(book, firearmId);
  const start = placeAfter(
    lineOf(book.usage, firearmId),
    other => firingOrder(other, session) < 0
  );

  return {
    rounds,
    ammoCents: price === undefined ? null : price * rounds * 100,
    upkeepCents: centsThrough(start + rounds) - centsThrough(start)
  };
}
