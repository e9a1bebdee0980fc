import type { PlainDate } from '../dates/plain-date';
import type { Purchase } from '../gear/gear-records';
import type { Permit, Rule } from './limits';
import {
  choosePermit,
  filterCovering,
  ORDINARY_QUOTA,
  type Account,
  type QuotaLedger
} from './quota-ledger';
import {
  getStanding,
  listCapsInForce,
  type AllowanceReturn,
  type LimitStanding
} from './standings';

/** As much of a purchase as its form knows so far. */
export type PlannedPurchase = Partial<Purchase> & { date: PlainDate };

export interface Allowance {
  /** The largest quantity that breaks no limit. */
  allowed: number;
  /** The limit that decides. */
  tightest: Rule;
  /** The first later day on which all the limits together allow more. */
  nextRise: AllowanceReturn | undefined;
}

export interface ChargePlan {
  /** `ORDINARY_QUOTA` or a permit's id. A reload and what stays at the range have none. */
  charge: string | undefined;
  /** Those that it could be charged to. */
  permits: Permit[];
  /** Null where no limit covers it. */
  allowance: Allowance | null;
}

const JUDGED_FIELDS = [
  'ammoProfileId',
  'licenceId',
  'firearmId',
  'quantity',
  'date',
  'chargedTo',
  'isUsedAtRange',
  'isReload'
] as const;

/** False for an edit that no limit can tell from the saved purchase. */
export function affectsLimits(
  saved: Purchase | undefined,
  planned: PlannedPurchase
): boolean {
  return JUDGED_FIELDS.some(
    name => (saved?.[name] || '') !== (planned[name] || '')
  );
}

/** Waits for each limit that stands in the way, then looks again, since another may bind by then. */
function findNextRise(
  listStandings: (date: PlainDate) => LimitStanding[],
  standings: LimitStanding[],
  floor: number
): AllowanceReturn | undefined {
  const waits = standings
    .filter(({ remaining }) => remaining <= floor)
    .map(({ returns }) => returns.find(each => each.remaining > floor)?.date);
  const date = waits.includes(undefined) ? undefined : waits.sort().pop();

  if (!date) {
    return undefined;
  }

  const later = listStandings(date);
  const remaining = later[0]?.remaining ?? 0;

  return remaining > floor
    ? { date, remaining }
    : findNextRise(listStandings, later, floor);
}

/** What a purchase is charged to, and how much it may be for. One that is being edited does not count against itself. */
export function planCharge(
  ledger: QuotaLedger,
  purchase: PlannedPurchase
): ChargePlan {
  const { id = '', date, quantity, isReload, isUsedAtRange } = purchase;
  const permits = filterCovering(ledger.permits, purchase);
  const quotas = filterCovering(ledger.quotas, purchase);
  const permit = choosePermit(
    affectsLimits(ledger.index.purchases.get(id), purchase)
      ? purchase.chargedTo
      : ledger.charges.get(id),
    permits,
    quotas,
    account =>
      getStanding(ledger, account, date, id).remaining >= (quantity || 1)
  );
  const charged: Account[] = permit ? [permit] : quotas;
  const listStandings = (day: PlainDate) =>
    (isReload ? [] : charged)
      .concat(listCapsInForce(ledger, purchase, day))
      .map(account => getStanding(ledger, account, day, id))
      .filter(({ applies }) => applies)
      .sort((a, b) => a.remaining - b.remaining);
  const standings = isUsedAtRange ? [] : listStandings(date);
  const [tightest] = standings;
  const allowed = Math.max(0, tightest?.remaining ?? 0);

  return {
    charge:
      isReload || isUsedAtRange
        ? undefined
        : (permit?.limit.id ?? ORDINARY_QUOTA),
    permits: permits.map(({ limit }) => limit),
    allowance: tightest
      ? {
          allowed,
          tightest: tightest.limit,
          nextRise: findNextRise(listStandings, standings, allowed)
        }
      : null
  };
}
