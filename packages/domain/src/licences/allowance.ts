import type { PlainDate } from '../dates/plain-date';
import type { GearBook, Licence } from '../gear/gear-book';
import { stockOf } from '../gear/lots';
import type { Limit } from '../schemas/licence.schema';
import {
  coverageOf,
  coveredPurchases,
  limitsOf,
  type PurchaseScope
} from './limits';
import {
  standingOf,
  type AllowanceReturn,
  type LimitStanding
} from './standings';

export interface Allowance {
  /** The largest quantity that breaks no limit. */
  allowed: number;
  /** The limit that decides. */
  tightest: Limit;
  /** The first later day on which all the limits together allow more. */
  nextRise: AllowanceReturn | undefined;
}

interface Room {
  standing: LimitStanding;
  allowed: number;
}

/** Waits for each limit that stands in the way, then looks again, since another may bind by then. */
function firstRise(
  roomsOn: (date: PlainDate) => Room[],
  rooms: Room[],
  floor: number
): AllowanceReturn | undefined {
  const waits = rooms
    .filter(({ allowed }) => allowed <= floor)
    .map(
      ({ standing }) =>
        standing.returns.find(each => each.remaining > floor)?.date
    );
  const date = waits.includes(undefined) ? undefined : waits.sort().pop();

  if (!date) {
    return undefined;
  }

  const later = roomsOn(date);
  const remaining = later[0]?.allowed ?? 0;

  return remaining > floor
    ? { date, remaining }
    : firstRise(roomsOn, later, floor);
}

/** How much a purchase may be for, or null where no limit covers it. One that is being edited does not count against itself. */
export function allowanceFor(
  book: GearBook,
  licence: Licence,
  purchase: PurchaseScope & { id?: string; date: PlainDate }
): Allowance | null {
  const saved = book.purchases.get(purchase.id ?? '');
  const alreadyGone = saved ? saved.quantity - stockOf(book, saved) : 0;
  const limits = limitsOf(licence)
    .filter(limit => coverageOf(book, limit)(purchase))
    .map(limit => ({
      limit,
      others: coveredPurchases(book, licence, limit).filter(
        each => each !== saved
      )
    }));
  const roomsOn = (date: PlainDate): Room[] =>
    limits
      .map(({ limit, others }) => standingOf(book, limit, others, date))
      .filter(({ applies }) => applies)
      .map(standing => ({
        standing,
        allowed:
          standing.limit.basis === 'stock'
            ? Math.max(0, standing.remaining) + alreadyGone
            : standing.remaining
      }))
      .sort((a, b) => a.allowed - b.allowed);
  const rooms = roomsOn(purchase.date);
  const [tightest] = rooms;

  if (!tightest) {
    return null;
  }

  const allowed = Math.max(0, tightest.allowed);

  return {
    allowed,
    tightest: tightest.standing.limit,
    nextRise: firstRise(roomsOn, rooms, allowed)
  };
}
