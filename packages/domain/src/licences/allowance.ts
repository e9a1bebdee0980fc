import type { PlainDate } from '../dates/plain-date';
import type { GearIndex } from '../gear/gear-index';
import type { Licence } from '../gear/gear-records';
import { getStock } from '../gear/lots';
import type { Limit } from '../schemas/licence.schema';
import {
  coverageOf,
  coveredPurchases,
  listLimits,
  type PurchaseScope
} from './limits';
import {
  getStanding,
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
export function getAllowance(
  index: GearIndex,
  licence: Licence,
  purchase: PurchaseScope & { id?: string; date: PlainDate }
): Allowance | null {
  const saved = index.purchases.get(purchase.id ?? '');
  const alreadyGone = saved ? saved.quantity - getStock(index, saved) : 0;
  const limits = listLimits(licence)
    .filter(limit => coverageOf(index, limit)(purchase))
    .map(limit => ({
      limit,
      others: coveredPurchases(index, licence, limit).filter(
        each => each !== saved
      )
    }));
  const roomsOn = (date: PlainDate): Room[] =>
    limits
      .map(({ limit, others }) => getStanding(index, limit, others, date))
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
