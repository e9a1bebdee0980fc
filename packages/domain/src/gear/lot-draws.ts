import type { PlainDate } from '../dates/plain-date';
import type { AmmoChoice } from '../schemas/session-ammo.schema';
import type { Purchase, StockCorrection } from './gear-records';
import { listAmmoUses, roundsFired, type Firing } from './gear-usage';
import { compareMoments, isShotBefore, type Moment } from './moments';

export interface Draw {
  /** Undefined for rounds that no lot held. */
  lot: Purchase | undefined;
  rounds: number;
  /** Which of the session's ammunition uses took them. */
  use: number;
}

/** One lot through time. */
export interface LotLedger {
  lot: Purchase;
  /** After everything that is logged. Negative when overdrawn. */
  stock: number;
  /** The day of each change, and the stock after it. */
  days: PlainDate[];
  stocks: number[];
  /** What each correction added to the stock of its moment. */
  differences: Map<StockCorrection, number>;
}

export interface LotDraws {
  ledgers: ReadonlyMap<string, LotLedger>;
  /** Only the sessions that did not take all their rounds from the one lot that they name. */
  drawsBySession: ReadonlyMap<string, readonly Draw[]>;
}

/** The lots of one profile, oldest first. */
interface LotQueue {
  ledgers: LotLedger[];
  /** Those before this one are empty. */
  first: number;
}

type QueuedLedger = LotLedger & { queue: LotQueue };

interface PendingCorrection extends Moment {
  ledger: QueuedLedger;
  correction: StockCorrection;
}

function changeStock(ledger: LotLedger, day: PlainDate, rounds: number): void {
  ledger.stock += rounds;
  ledger.days.push(day);
  ledger.stocks.push(ledger.stock);
}

function applyCorrection({ ledger, correction }: PendingCorrection): void {
  const { date, counted, rounds } = correction;
  const difference = counted === undefined ? rounds : counted - ledger.stock;

  changeStock(ledger, date, difference);
  ledger.differences.set(correction, difference);

  if (difference > 0) {
    ledger.queue.first = 0;
  }
}

function findOldestInStock(queue: LotQueue, day: PlainDate) {
  let ledger = queue.ledgers[queue.first];

  while (ledger && ledger.stock <= 0) {
    ledger = queue.ledgers[++queue.first];
  }

  return ledger && ledger.lot.date <= day ? ledger : undefined;
}

/**
 * Replays sessions and corrections in the order in which they happened. A
 * session that names only a profile, or a lot that has run out, draws on the
 * profile's oldest lots: never before one was bought, nor more than it holds.
 */
export function drawOnLots(
  purchasesByAmmo: ReadonlyMap<string, Purchase[]>,
  sessions: readonly Firing[]
): LotDraws {
  const drawsBySession = new Map<string, Draw[]>();
  const queues = new Map<string | undefined, LotQueue>();
  const ledgers = new Map<string, QueuedLedger>();
  const pending: PendingCorrection[] = [];
  let applied = 0;

  for (const [profileId, lots] of purchasesByAmmo) {
    const queue: LotQueue = { ledgers: [], first: 0 };

    queues.set(profileId, queue);

    for (const lot of lots) {
      const ledger: QueuedLedger = {
        lot,
        queue,
        stock: lot.quantity,
        days: [],
        stocks: [],
        differences: new Map()
      };

      queue.ledgers.push(ledger);
      ledgers.set(lot.id, ledger);

      for (const correction of lot.corrections ?? []) {
        const { date, time = 'end' } = correction;

        pending.push({ date, time, ledger, correction });
      }
    }
  }

  pending.sort(compareMoments);

  function draw(
    { ammoLotId, ammoProfileId, rounds }: AmmoChoice & { rounds: number },
    use: number,
    day: PlainDate,
    draws: Draw[]
  ): void {
    const named = ledgers.get(ammoLotId ?? '');
    const queue = ammoLotId ? named?.queue : queues.get(ammoProfileId);

    for (let wanted = rounds; wanted > 0;) {
      const stocked =
        named && named.stock > 0
          ? named
          : queue && findOldestInStock(queue, day);
      // What no lot can give overdraws the one that is named.
      const source = stocked ?? named;
      const taken = stocked ? Math.min(wanted, stocked.stock) : wanted;

      if (source) {
        changeStock(source, day, -taken);
      }

      draws.push({ lot: source?.lot, rounds: taken, use });
      wanted -= taken;
    }
  }

  function drawForSession(session: Firing): void {
    const draws: Draw[] = [];

    listAmmoUses(session).forEach((use, at) =>
      draw(use, at, session.day, draws)
    );
    drawsBySession.set(session.id, draws);
  }

  // Most sessions take every round from one lot, which is worth a path of its own on Hermes.
  for (let place = 0; place < sessions.length; place++) {
    const session = sessions[place] as Firing;

    for (
      let next = pending[applied];
      next && !isShotBefore(session, next);
      next = pending[++applied]
    ) {
      applyCorrection(next);
    }

    const { day, ammoLotId = '', ammoProfileId, lotShares } = session;
    const named = ledgers.get(ammoLotId);
    const rounds = roundsFired(session);
    const queue = ammoLotId ? named?.queue : queues.get(ammoProfileId);
    const stocked =
      named && named.stock > 0 ? named : queue && findOldestInStock(queue, day);
    const source = stocked ?? named;

    if (lotShares || (stocked && stocked.stock < rounds)) {
      drawForSession(session);
    } else if (source) {
      changeStock(source, day, -rounds);

      if (source !== named) {
        drawsBySession.set(session.id, [{ lot: source.lot, rounds, use: 0 }]);
      }
    }
  }

  pending.slice(applied).forEach(applyCorrection);

  return { ledgers, drawsBySession };
}
