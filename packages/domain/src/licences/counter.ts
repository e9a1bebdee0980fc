import { memoize } from 'es-toolkit/function/memoize';
import { sumBy } from 'es-toolkit/math';
import type { PlainDate } from '../dates/plain-date';
import { isPellet, isSameCalibre } from '../gear/calibres';
import type { GearIndex } from '../gear/gear-index';
import type { Licence } from '../gear/gear-records';
import { listSupplies, type Supply } from '../gear/supplies';
import {
  buildQuotaLedger,
  filterCovering,
  type Account,
  type QuotaLedger
} from './quota-ledger';
import { getStanding, listCapsInForce } from './standings';

export interface CounterLine extends Supply {
  /** Null for pellets, and where no licence is known for the calibre. */
  allowed: number | 'no-limit' | 'expired' | null;
}

/** Buys all that it can for each firearm in turn, so that a shared limit counts once. */
function countAllowed(
  ledger: QuotaLedger,
  calibre: string,
  date: PlainDate
): number | undefined {
  const getRoom = memoize((account: Account) => ({
    left: Math.max(0, getStanding(ledger, account, date).remaining)
  }));
  const firearmIds = ledger.firearms
    .filter(each => !each.isArchived && isSameCalibre(each.calibre, calibre))
    .map(({ id }) => id);
  let allowed: number | undefined;

  for (const firearmId of firearmIds.length > 0 ? firearmIds : [undefined]) {
    const purchase = { calibre, firearmId, date };
    const caps = listCapsInForce(ledger, purchase, date);
    const quotas = filterCovering(ledger.quotas, purchase);
    const charges: Account[][] = filterCovering(ledger.permits, purchase).map(
      permit => [permit]
    );

    if (quotas.length > 0 || (charges.length === 0 && caps.length > 0)) {
      charges.push(quotas);
    }

    for (const accounts of charges) {
      const rooms = accounts.concat(caps).map(account => getRoom(account));
      const rounds = Math.min(...rooms.map(({ left }) => left));

      rooms.forEach(room => (room.left -= rounds));
      allowed = (allowed ?? 0) + rounds;
    }
  }

  return allowed;
}

/** Those that a firearm or a purchase of the calibre names, or else the only one. */
function listLicences(
  index: GearIndex,
  { calibre, profiles }: Supply
): Licence[] {
  const licences = [...index.licences.values()].filter(
    each => !each.isArchived
  );
  const firearms = [...index.firearms.values()].filter(
    each => !each.isArchived && isSameCalibre(each.calibre, calibre)
  );
  const lastLots = profiles.map(({ id }) =>
    index.purchasesByAmmo.get(id)?.at(-1)
  );

  return licences.filter(
    ({ id }) =>
      licences.length === 1 ||
      [...firearms, ...lastLots].some(each => each?.licenceId === id)
  );
}

/** Adds the calibres of firearms that have no ammunition logged yet. */
function addFirearmCalibres(index: GearIndex, logged: Supply[]): Supply[] {
  const supplies = [...logged];

  for (const { calibre, isArchived } of index.firearms.values()) {
    const isListed = supplies.some(
      each => each.calibre === calibre || isSameCalibre(each.calibre, calibre)
    );

    if (calibre && !isArchived && !isListed) {
      supplies.push({
        calibre,
        profiles: [],
        lots: [],
        stock: null,
        daysLeft: null
      });
    }
  }

  return supplies;
}

/** For each calibre: what may be bought today, what is in stock and how long that lasts. */
export function listCounterLines(
  index: GearIndex,
  today: PlainDate
): CounterLine[] {
  const getLedger = memoize((licence: Licence) =>
    buildQuotaLedger(index, licence)
  );

  function getAllowed(supply: Supply): CounterLine['allowed'] {
    const licences = isPellet(supply.calibre)
      ? []
      : listLicences(index, supply);
    const valid = licences.filter(({ expiryDate }) => expiryDate >= today);
    const amounts = valid.flatMap(
      licence => countAllowed(getLedger(licence), supply.calibre, today) ?? []
    );

    if (valid.length === 0) {
      return licences.length > 0 ? 'expired' : null;
    }

    return amounts.length > 0 ? sumBy(amounts, each => each) : 'no-limit';
  }

  return addFirearmCalibres(index, listSupplies(index, today)).map(supply => ({
    ...supply,
    allowed: getAllowed(supply)
  }));
}
