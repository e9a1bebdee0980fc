import { addDays } from '../dates/calendar';
import type { PlainDate } from '../dates/plain-date';
import type { Purchase } from '../gear/gear-records';
import { roundsFired, type Firing } from '../gear/gear-usage';
import { compareText } from '../sorted';

/** A lot with the rounds that release 0.2 charged to it. */
export interface OldLot {
  lot: Purchase;
  takes: { session: Firing; rounds: number }[];
  /** What sessions could still take. */
  left: number;
}

/** In release 0.1 no session drew on a lot that it did not name, and a correction kept no count. */
export function findLastUncountedDay(
  lots: readonly Purchase[]
): PlainDate | undefined {
  return lots
    .flatMap(lot => lot.corrections ?? [])
    .filter(({ counted }) => counted === undefined)
    .map(({ date }) => date)
    .sort()
    .pop();
}

/** Rounds that a count found missing were never there to draw, and extra ones served from the next day. */
function listSupplies(old: OldLot) {
  let balance = old.lot.quantity;
  const balances = [
    { from: old.lot.date, balance },
    ...(old.lot.corrections ?? []).map(({ date, rounds }) => ({
      from: addDays(date, 1),
      balance: (balance += rounds)
    }))
  ];
  const findLowest = (at: number) =>
    Math.min(...balances.slice(at).map(each => each.balance));

  old.left = findLowest(0);

  return balances.map(({ from }, at) => ({
    old,
    from,
    rounds: at && findLowest(at) - findLowest(at - 1)
  }));
}

/** How release 0.2 charged sessions to the lots of their profile. Both run oldest first. */
export function drawAsFormat1(
  lots: readonly Purchase[],
  sessions: readonly Firing[]
): OldLot[] {
  const olds = new Map(
    lots.map((lot): [string, OldLot] => [lot.id, { lot, takes: [], left: 0 }])
  );
  const awaited = [...olds.values()]
    .flatMap(listSupplies)
    .sort((a, b) => compareText(a.from, b.from));
  const lastUncountedDay = findLastUncountedDay(lots) ?? '';
  const open: OldLot[] = [];

  for (const session of sessions) {
    const named = olds.get(session.ammoLotId ?? '');
    let wanted = roundsFired(session);

    const take = (old: OldLot, rounds = Math.min(old.left, wanted)) => {
      if (rounds > 0) {
        old.takes.push({ session, rounds });
        old.left -= rounds;
        wanted -= rounds;
      }
    };

    for (
      let next = awaited[0];
      next && next.from <= session.day;
      next = awaited[0]
    ) {
      next.old.left += next.rounds;
      open.push(next.old);
      awaited.shift();
    }

    if (named) {
      take(named);
    }

    for (
      let old = open[0];
      old && wanted > 0 && session.day > lastUncountedDay;
      old = open[0]
    ) {
      take(old);

      if (old.left <= 0) {
        open.shift();
      }
    }

    if (named) {
      take(named, wanted);
    }
  }

  return [...olds.values()];
}
