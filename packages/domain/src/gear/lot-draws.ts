import { addDays } from '../dates/calendar';
import type { PlainDate } from '../dates/plain-date';
import { compareText } from '../sorted';
import type { Purchase } from './gear-book';
import { placeAtStartOf, type RoundLine } from './gear-usage';

/** Rounds of a lot that can be drawn from a day on. */
interface Supply {
  lotId: string;
  from: PlainDate;
  rounds: number;
}

/**
 * What the sessions that name a lot leave of it. Rounds that a count finds
 * missing were never there to draw, and extra ones serve from the next day, so
 * a count never changes what was drawn before it.
 */
function suppliesOf(lot: Purchase, named: number): Supply[] {
  let balance = lot.quantity - named;
  const balances = [
    { from: lot.date, balance },
    ...(lot.corrections ?? []).map(({ date, rounds }) => ({
      from: addDays(date, 1),
      balance: (balance += rounds)
    }))
  ];
  let supplied = 0;

  return balances.map(({ from }, at) => {
    const lowest = Math.min(...balances.slice(at).map(each => each.balance));
    const rounds = Math.max(0, lowest) - supplied;

    supplied += rounds;

    return { lotId: lot.id, from, rounds };
  });
}

/** A correction that kept no count was made when such sessions drew on nothing, so it already holds their rounds. */
function firstDrawingDay(lots: readonly Purchase[]): PlainDate {
  const last = lots
    .flatMap(lot => lot.corrections ?? [])
    .filter(({ counted }) => counted === undefined)
    .map(({ date }) => date)
    .sort()
    .pop();

  return last ? addDays(last, 1) : '';
}

/**
 * What each of a profile's lots gave to the sessions that name only the profile:
 * the oldest lot first, never before it was bought and never more than it holds.
 */
export function drawsOnLots(
  lots: readonly Purchase[],
  line: RoundLine,
  firedByLot: ReadonlyMap<string, number>
): Map<string, number> {
  const supplies = lots
    .flatMap(lot => suppliesOf(lot, firedByLot.get(lot.id) ?? 0))
    .sort((a, b) => compareText(a.from, b.from));
  const drawn = new Map<string, number>();
  let place = placeAtStartOf(line, firstDrawingDay(lots));

  for (const { lotId, from, rounds } of supplies) {
    const start = Math.max(place, placeAtStartOf(line, from));

    place = Math.min(start + rounds, line.rounds);
    drawn.set(lotId, (drawn.get(lotId) ?? 0) + place - start);
  }

  return drawn;
}
