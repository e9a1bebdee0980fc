import { dayNumber, type PlainDate } from '../dates/plain-date';
import type { GearIndex } from '../gear/gear-index';
import {
  compareEntryTimes,
  type Firearm,
  type Licence,
  type Purchase
} from '../gear/gear-records';
import { compareText } from '../sorted';
import {
  createCoverage,
  isInForce,
  listLicensedFirearms,
  listLimits,
  splitByFirearm,
  type Permit,
  type PurchaseScope,
  type Rule
} from './limits';

/** The charge of a purchase that counts toward the ordinary limits. Any other is a permit's id. */
export const ORDINARY_QUOTA = 'quota';

export interface Account<Counted extends Rule = Rule> {
  limit: Counted;
  /** The limit as the user entered it, before it was split by firearm. */
  source: Rule;
  covers: (purchase: PurchaseScope) => boolean;
  /** Those charged to it or, for a holding cap, those that it covers. Oldest first. */
  purchases: Purchase[];
}

export interface Excess {
  /** How many of the purchase's rounds lie beyond the limit. */
  rounds: number;
  limit: Rule;
}

/** A licence's limits, with each purchase charged where it belongs. */
export interface QuotaLedger {
  index: GearIndex;
  firearms: Firearm[];
  quotas: Account[];
  /** The first to end comes first. */
  permits: Account<Permit>[];
  caps: Account<Extract<Rule, { basis: 'stock' }>>[];
  /** By purchase. A reload and what stays at the range have none. */
  charges: Map<string, string>;
  excesses: Map<string, Excess>;
}

/** Where the order of entry is unknown, the smaller purchase is the one that crosses a limit. */
function chargeOrder(a: Purchase, b: Purchase): number {
  return (
    compareText(a.date, b.date) ||
    compareEntryTimes(a, b) ||
    b.quantity - a.quantity ||
    compareText(a.id, b.id)
  );
}

/** Gives what an account has left, for days that never go back. */
function trackRoom({ limit, purchases }: Account) {
  let used = 0;
  let added = 0;
  let freed = 0;

  function isFreed({ date }: Purchase, today: PlainDate): boolean {
    return limit.basis === 'trailing'
      ? dayNumber(date) <= dayNumber(today) - limit.days
      : limit.basis === 'calendar-year' && date < today.slice(0, 4);
  }

  return (today: PlainDate): number => {
    for (let next = purchases[added]; next; next = purchases[++added]) {
      used += next.quantity;
    }

    for (
      let old = purchases[freed];
      old && isFreed(old, today);
      old = purchases[++freed]
    ) {
      used -= old.quantity;
    }

    return limit.quantity - used;
  };
}

export function filterCovering<Each extends Account>(
  accounts: readonly Each[],
  purchase: PurchaseScope & { date: PlainDate }
): Each[] {
  return accounts.filter(
    ({ limit, covers }) => isInForce(limit, purchase.date) && covers(purchase)
  );
}

/**
 * The permit that a purchase is charged to, or none for the ordinary quota.
 * With no choice made: a permit with room for all of it, else ordinary limits
 * with room, else a permit that covers it.
 */
export function choosePermit(
  chargedTo: string | undefined,
  permits: readonly Account<Permit>[],
  quotas: readonly Account[],
  hasRoom: (account: Account) => boolean
): Account<Permit> | undefined {
  if (chargedTo === ORDINARY_QUOTA || permits.length === 0) {
    return undefined;
  }

  return (
    permits.find(({ limit }) => limit.id === chargedTo) ??
    permits.find(hasRoom) ??
    (quotas.length > 0 && quotas.every(hasRoom) ? undefined : permits[0])
  );
}

function chargePurchases(ledger: QuotaLedger, purchases: Purchase[]): void {
  const rooms = new Map(
    [...ledger.quotas, ...ledger.permits].map(each => [each, trackRoom(each)])
  );

  purchases.forEach(purchase => {
    const { id, date, quantity, chargedTo } = purchase;
    const getRoom = (account: Account) => rooms.get(account)?.(date) ?? 0;
    const quotas = filterCovering(ledger.quotas, purchase);
    const permit = choosePermit(
      chargedTo,
      filterCovering(ledger.permits, purchase),
      quotas,
      account => getRoom(account) >= quantity
    );

    ledger.charges.set(id, permit?.limit.id ?? ORDINARY_QUOTA);

    for (const account of permit ? [permit] : quotas) {
      const rounds = quantity - Math.max(0, getRoom(account));

      if (rounds > (ledger.excesses.get(id)?.rounds ?? 0)) {
        ledger.excesses.set(id, { rounds, limit: account.limit });
      }

      account.purchases.push(purchase);
    }
  });
}

export function buildQuotaLedger(
  index: GearIndex,
  licence: Licence
): QuotaLedger {
  const firearms = listLicensedFirearms(index, licence);
  const takenHome = (index.purchasesByLicence.get(licence.id) ?? []).filter(
    each => !each.isUsedAtRange
  );
  const bought = takenHome.filter(each => !each.isReload);
  const ledger: QuotaLedger = {
    index,
    firearms,
    quotas: [],
    permits: [],
    caps: [],
    charges: new Map(),
    excesses: new Map()
  };

  for (const source of listLimits(licence)) {
    for (const limit of splitByFirearm(source, firearms)) {
      const covers = createCoverage(index, limit, firearms);
      const addCap = (cap: QuotaLedger['caps'][number]['limit']) =>
        ledger.caps.push({
          source,
          limit: cap,
          covers,
          purchases: takenHome.filter(covers)
        });

      if (limit.basis === 'stock') {
        addCap(limit);
      } else if (limit.basis === 'permit') {
        ledger.permits.push({ source, limit, covers, purchases: [] });

        if (limit.holdingCap !== undefined) {
          addCap({
            ...limit,
            basis: 'stock',
            quantity: limit.holdingCap,
            permit: limit
          });
        }
      } else {
        ledger.quotas.push({ source, limit, covers, purchases: [] });
      }
    }
  }

  // They are in date order already, and sorting is slow on Hermes.
  if (bought.some(({ date }, at) => date === bought[at + 1]?.date)) {
    bought.sort(chargeOrder);
  }

  ledger.permits.sort((a, b) => compareText(a.limit.to, b.limit.to));
  chargePurchases(ledger, bought);

  return ledger;
}

/**
 * The purchases that took a quota past its limit, each with its largest excess.
 * Being derived, it finds one that two devices made together.
 */
export function findExcesses(index: GearIndex): Map<string, Excess> {
  return new Map(
    [...index.licences.values()].flatMap(licence => [
      ...buildQuotaLedger(index, licence).excesses
    ])
  );
}

/** Each of an account's purchases, with how much of the limit was used once it was made. */
export function listRunningTotals(account: Account) {
  const purchases: Purchase[] = [];
  const getRoom = trackRoom({ ...account, purchases });

  return account.purchases.map(purchase => {
    purchases.push(purchase);

    return { purchase, used: account.limit.quantity - getRoom(purchase.date) };
  });
}
