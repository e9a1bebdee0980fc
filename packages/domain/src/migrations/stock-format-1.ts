import { sumBy } from 'es-toolkit/math';
import type { PlainDate } from '../dates/plain-date';
import {
  oldestFirst,
  type Purchase,
  type StockCorrection
} from '../gear/gear-records';
import {
  firingOrder,
  listSessionsBetween,
  type Firing
} from '../gear/gear-usage';
import { drawOnLots } from '../gear/lot-draws';
import { getTimeAfter } from '../gear/moments';
import { groupByKey } from '../group-by';
import type { AccountUpgrade } from './account-upgrades';
import {
  drawAsFormat1,
  findLastUncountedDay,
  type OldLot
} from './lot-draws-format-1';

/** Not the day's end: the day of the upgrade may have more sessions to come. */
function getTimeAfterSessions(sessions: readonly Firing[], date: PlainDate) {
  const last = listSessionsBetween(sessions, date, date).at(-1);

  return last ? getTimeAfter(last) : 'start';
}

function countTaken({ takes }: OldLot, through: PlainDate): number {
  return sumBy(takes, ({ session, rounds }) =>
    session.day <= through ? rounds : 0
  );
}

/** A count goes before those of its day's sessions that it did not hold. One from 0.1 gains its figure. */
function placeCounts(
  old: OldLot,
  sessions: readonly Firing[]
): StockCorrection[] {
  let balance = old.lot.quantity;

  return (old.lot.corrections ?? []).map(({ date, rounds, counted }) => {
    const takes = old.takes.filter(({ session }) => session.day === date);
    let stock = (balance += rounds) - countTaken(old, date);
    let time = getTimeAfterSessions(sessions, date);

    for (
      let take = takes.pop();
      take && stock < (counted ?? stock);
      take = takes.pop()
    ) {
      stock += take.rounds;
      time = getTimeAfter({ shotAt: take.session.shotAt - 1 });
    }

    return {
      date,
      time,
      rounds,
      counted: counted ?? (stock >= 0 ? stock : undefined)
    };
  });
}

function upgradeProfile(
  lots: readonly Purchase[],
  byTime: readonly Firing[]
): Purchase[] {
  const sessions = byTime.slice().sort(firingOrder);
  const pairs = drawAsFormat1(lots, byTime).map(old => ({
    old,
    lot: { ...old.lot, corrections: placeCounts(old, sessions) }
  }));

  /** Adds an adjustment to each lot whose stock after a day is no longer what was shown. */
  function reconcile(date: PlainDate) {
    const listThrough = ({ corrections = [] }: Purchase) =>
      corrections.filter(each => each.date <= date);
    const { ledgers } = drawOnLots(
      new Map([
        [
          lots[0]?.ammoProfileId ?? '',
          pairs.map(({ lot }) => ({ ...lot, corrections: listThrough(lot) }))
        ]
      ]),
      listSessionsBetween(sessions, '', date)
    );

    for (const { old, lot } of pairs) {
      const shown =
        lot.quantity +
        sumBy(listThrough(old.lot), each => each.rounds) -
        countTaken(old, date);
      const rounds = shown - (ledgers.get(lot.id)?.stock ?? shown);

      if (rounds !== 0) {
        lot.corrections.push({
          date,
          time: getTimeAfterSessions(sessions, date),
          rounds
        });
      }
    }
  }

  const lastDay = pairs
    .flatMap(({ lot }) => lot.corrections.map(({ date }) => date))
    .concat(sessions.at(-1)?.day ?? [])
    .sort()
    .pop();

  [findLastUncountedDay(lots), lastDay].forEach(
    date => date && reconcile(date)
  );

  // An unchanged lot is rewritten too: a device that knew other records may have adjusted it, and must pull the server's.
  return pairs.map(({ old, lot }) =>
    lot.corrections.length > 0 ? lot : old.lot
  );
}

/** Gives each stock count its moment, and keeps every lot's stock as release 0.2 showed it. */
export const upgradeStockCounts: AccountUpgrade = ({ summaries, list }) => {
  const purchases = list<Purchase>('purchases').sort(oldestFirst);
  const profileIds = new Map(purchases.map(lot => [lot.id, lot.ammoProfileId]));
  const sessions = groupByKey(
    summaries.slice().reverse(),
    ({ ammoLotId, ammoProfileId }) =>
      ammoLotId ? profileIds.get(ammoLotId) : ammoProfileId
  );

  return [...groupByKey(purchases, lot => lot.ammoProfileId)]
    .filter(
      ([, lots]) => !lots.some(lot => lot.corrections?.some(({ time }) => time))
    )
    .flatMap(([profileId, lots]) =>
      upgradeProfile(lots, sessions.get(profileId) ?? [])
    )
    .map(({ id, ...data }) => ({ kind: 'purchases', id, data }));
};
