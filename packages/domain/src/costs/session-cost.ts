import type { PlainDate } from '../dates/plain-date';
import type { GearBook } from '../gear/gear-book';
import {
  firingOrder,
  lineOf,
  placeAfter,
  roundsFired,
  type Firing
} from '../gear/gear-usage';
import { pricePerRoundOf } from '../gear/lots';
import { upkeepOf } from './upkeep';

export interface SessionCost {
  day: PlainDate;
  /** Warm-up included. */
  rounds: number;
  /** Not rounded, so that sums stay right. Null when the price is unknown. */
  ammoCents: number | null;
  upkeepCents: number;
}

function costOf(
  book: GearBook,
  session: Firing,
  upkeepCents: number
): SessionCost {
  const rounds = roundsFired(session);
  const price = pricePerRoundOf(book, session);

  return {
    day: session.day,
    rounds,
    ammoCents: price === undefined ? null : price * rounds * 100,
    upkeepCents
  };
}

export function sessionCostOf(book: GearBook, session: Firing): SessionCost {
  const firearmId = session.firearmId ?? '';
  const { centsThrough } = upkeepOf(book, firearmId);
  const start = placeAfter(
    lineOf(book.usage, firearmId),
    other => firingOrder(other, session) < 0
  );

  return costOf(
    book,
    session,
    centsThrough(start + roundsFired(session)) - centsThrough(start)
  );
}

export function firearmCosts(book: GearBook, firearmId: string): SessionCost[] {
  const { sessions, starts, rounds } = lineOf(book.usage, firearmId);
  const { centsThrough } = upkeepOf(book, firearmId);
  let spread = 0;

  return sessions.map((session, at) => {
    const before = spread;

    spread = centsThrough(starts[at + 1] ?? rounds);

    return costOf(book, session, spread - before);
  });
}

/** The cost of each of the book's sessions, in no set order. */
export function allCosts(
  book: GearBook,
  sessions: readonly Firing[]
): SessionCost[] {
  return sessions
    .filter(session => !session.firearmId)
    .map(session => costOf(book, session, 0))
    .concat(...[...book.usage.lines.keys()].map(id => firearmCosts(book, id)));
}
