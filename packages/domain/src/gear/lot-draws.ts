import { addDays } from '../dates/calendar';
import type { PlainDate } from '../dates/plain-date';
import { compareText } from '../sorted';
import type { Purchase } from './gear-records';
import { roundsFired, type Firing, type GearUsage } from './gear-usage';

export interface Draw {
  lot: Purchase;
  rounds: number;
}

export interface LotDraws {
  /** What each lot gave to sessions that do not name it, less what other lots gave for it. */
  drawnByLot: ReadonlyMap<string, number>;
  /** What other lots gave to each session whose own lot had run out. */
  drawsBySession: ReadonlyMap<string, readonly Draw[]>;
}

interface Box {
  lot: Purchase;
  /** Rounds that sessions may still take. Negative when overdrawn. */
  left: number;
  /** Rounds given to sessions that do not name the lot, less those that other lots gave for it. */
  drawn: number;
}

/** From a day on, a box gains rounds and is open to any session of its profile. */
interface Supply {
  box: Box;
  from: PlainDate;
  rounds: number;
}

/** The lots of one profile, as the sessions are gone through. */
interface LotQueue {
  /** Earliest first, as are the open boxes. */
  awaited: Supply[];
  open: Box[];
  firstDrawingDay: PlainDate;
}

/**
 * Rounds that a count finds missing were never there to draw, and extra ones
 * serve from the next day, so a count never changes what was drawn before it.
 */
function suppliesOf(lot: Purchase): { box: Box; supplies: Supply[] } {
  let balance = lot.quantity;
  const balances = [
    { from: lot.date, balance },
    ...(lot.corrections ?? []).map(({ date, rounds }) => ({
      from: addDays(date, 1),
      balance: (balance += rounds)
    }))
  ];
  const lowestFrom = (at: number) =>
    Math.min(...balances.slice(at).map(each => each.balance));
  // Filled at once: a session that names the lot takes from it whatever their dates.
  const box = { lot, left: lowestFrom(0), drawn: 0 };

  return {
    box,
    supplies: balances.map(({ from }, at) => ({
      box,
      from,
      rounds: at === 0 ? 0 : lowestFrom(at) - lowestFrom(at - 1)
    }))
  };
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

function stockUp({ awaited, open }: LotQueue, day: PlainDate): void {
  for (let next = awaited[0]; next && next.from <= day; next = awaited[0]) {
    next.box.left += next.rounds;
    open.push(next.box);
    awaited.shift();
  }
}

/** Takes as many of the rounds as the open boxes can give. */
function drawOn({ open }: LotQueue, wanted: number, named?: Box): Draw[] {
  const draws: Draw[] = [];
  let given = 0;

  for (let box = open[0]; box && given < wanted; box = open[0]) {
    const rounds = Math.max(0, Math.min(box.left, wanted - given));

    if (rounds > 0) {
      box.left -= rounds;
      box.drawn += rounds;
      given += rounds;
      draws.push({ lot: box.lot, rounds });
    }

    if (box.left <= 0) {
      open.shift();
    }
  }

  if (named) {
    named.left += given;
    named.drawn -= given;
  }

  return draws;
}

function fire(
  queue: LotQueue,
  session: Firing,
  named?: Box
): Draw[] | undefined {
  const rounds = roundsFired(session);

  stockUp(queue, session.day);

  if (named) {
    named.left -= rounds;
  }

  const lacking = named ? Math.min(rounds, -named.left) : rounds;

  return lacking > 0 && session.day >= queue.firstDrawingDay
    ? drawOn(queue, lacking, named)
    : undefined;
}

/**
 * A session that names only a profile, or a lot that has run out, draws on the
 * profile's oldest lot: never before it was bought and never more than it holds.
 */
export function drawOnLots(
  purchasesByAmmo: ReadonlyMap<string, Purchase[]>,
  { sessions, firedByLot, lotlessProfiles }: GearUsage
): LotDraws {
  const drawsBySession = new Map<string, Draw[]>();
  const queues = new Map<string, LotQueue>();
  const places = new Map<string, { queue: LotQueue; box: Box }>();
  const mayRunOut = ({ id, quantity, corrections }: Purchase) =>
    (firedByLot.get(id) ?? 0) > quantity || Boolean(corrections?.length);

  for (const [profileId, lots] of purchasesByAmmo) {
    if (lotlessProfiles.has(profileId) || lots.some(mayRunOut)) {
      const queue: LotQueue = {
        awaited: [],
        open: [],
        firstDrawingDay: firstDrawingDay(lots)
      };

      for (const lot of lots) {
        const { box, supplies } = suppliesOf(lot);

        places.set(lot.id, { queue, box });
        queue.awaited.push(...supplies);
      }

      queue.awaited.sort((a, b) => compareText(a.from, b.from));
      queues.set(profileId, queue);
    }
  }

  for (let at = queues.size > 0 ? sessions.length - 1 : -1; at >= 0; at--) {
    const session = sessions[at] as Firing;
    const { ammoLotId, ammoProfileId = '' } = session;
    const place = ammoLotId ? places.get(ammoLotId) : undefined;
    const queue = ammoLotId ? place?.queue : queues.get(ammoProfileId);
    const draws = queue && fire(queue, session, place?.box);

    if (place && draws?.length) {
      drawsBySession.set(session.id, draws);
    }
  }

  return {
    drawnByLot: new Map(
      [...places].map(([lotId, { box }]) => [lotId, box.drawn])
    ),
    drawsBySession
  };
}
