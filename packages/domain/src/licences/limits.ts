import { memoize } from 'es-toolkit/function/memoize';
import type { PlainDate } from '../dates/plain-date';
import { isSameCalibre } from '../gear/calibres';
import { getFirearmKind } from '../gear/firearm-kinds';
import type { GearIndex } from '../gear/gear-index';
import type { Firearm, Licence, Purchase } from '../gear/gear-records';
import type { Limit } from '../schemas/licence.schema';

export interface PurchaseScope extends Partial<
  Pick<Purchase, 'ammoProfileId' | 'firearmId'>
> {
  /** For ammunition that has no profile yet. */
  calibre?: string;
}

export type LimitScope = Omit<Extract<Limit, { basis: 'stock' }>, 'basis'>;

export type Permit = Extract<Limit, { basis: 'permit' }> & { id: string };

/** A limit as it is counted. `term` is a main limit with no period, which spans the licence's dates. */
export type Rule =
  | Extract<Limit, { basis: 'trailing' | 'calendar-year' }>
  | Permit
  | (LimitScope & { basis: 'term'; from: PlainDate; to: PlainDate })
  | (LimitScope & { basis: 'stock'; permit?: Permit });

/** A licence's further limits, with an id made for each permit that a program sent without one. */
export function listExtraLimits({
  extraLimits = []
}: Pick<Licence, 'extraLimits'>) {
  const seen = new Map<string, number>();

  return extraLimits.map(
    (limit): Exclude<Limit, { basis: 'permit' }> | Permit => {
      if (limit.basis !== 'permit') {
        return limit;
      }

      const ordinal = (seen.get(limit.from) ?? 0) + 1;

      seen.set(limit.from, ordinal);

      return { ...limit, id: limit.id ?? `${limit.from}-${ordinal}` };
    }
  );
}

export function listPermits(licence: Licence): Permit[] {
  return listExtraLimits(licence).filter(limit => limit.basis === 'permit');
}

/** The main limit first. */
export function listLimits(licence: Licence): Rule[] {
  const { purchaseLimit: quantity, limitPeriodDays: days } = licence;
  const { issueDate: from, expiryDate: to } = licence;
  const extra = listExtraLimits(licence);

  if (quantity === undefined) {
    return extra;
  }

  return [
    days
      ? { basis: 'trailing', quantity, days }
      : { basis: 'term', quantity, from, to },
    ...extra
  ];
}

export function isInForce(rule: Rule, date: PlainDate): boolean {
  const dated = rule.basis === 'stock' ? (rule.permit ?? rule) : rule;

  return !('from' in dated) || (date >= dated.from && date <= dated.to);
}

/** Those held under the licence or bought for under it, and those that name no licence yet. */
export function listLicensedFirearms(
  index: GearIndex,
  licence: Licence
): Firearm[] {
  const bought = index.purchasesByLicence.get(licence.id) ?? [];

  return [...index.firearms.values()].filter(
    firearm =>
      getFirearmKind(firearm) !== 'air' &&
      ((firearm.licenceId ?? licence.id) === licence.id ||
        bought.some(({ firearmId }) => firearmId === firearm.id))
  );
}

/** A firearm of unknown kind is of every kind. */
function isOfKind(firearm: Firearm | undefined, { firearmKind }: LimitScope) {
  return (
    !firearmKind ||
    ((firearm && getFirearmKind(firearm)) ?? firearmKind) === firearmKind
  );
}

/** A limit for each firearm becomes one rule a firearm. Until there is one, it stands for the first. */
export function splitByFirearm(
  rule: Rule,
  firearms: readonly Firearm[]
): Rule[] {
  const own =
    rule.isPerFirearm && !rule.firearmId && rule.basis !== 'permit'
      ? firearms.filter(firearm => isOfKind(firearm, rule))
      : [];

  return own.length > 0
    ? own.map(({ id }) => ({ ...rule, firearmId: id }))
    : [rule];
}

/**
 * Tells whether a purchase falls under a limit. What is unknown counts: an
 * unknown calibre, or no firearm named where the calibre fits one of the limit's.
 */
export function createCoverage(
  index: GearIndex,
  scope: LimitScope,
  firearms: readonly Firearm[]
): (purchase: PurchaseScope) => boolean {
  const takes = (firearm: Firearm | undefined, calibre: string) =>
    isSameCalibre(firearm?.calibre, calibre) !== false;
  const coversCalibre = memoize(
    (calibre: string) =>
      !scope.calibre ||
      isSameCalibre(scope.calibre, calibre) !== Boolean(scope.exceptsCalibre)
  );
  const coversFirearm = memoize((id: string) =>
    scope.firearmId
      ? id === scope.firearmId
      : isOfKind(index.firearms.get(id), scope)
  );
  const coversUnnamed = memoize((calibre: string) => {
    if (scope.firearmId) {
      return takes(index.firearms.get(scope.firearmId), calibre);
    }

    const takers = scope.firearmKind
      ? firearms.filter(firearm => takes(firearm, calibre))
      : [];

    return takers.length === 0 || takers.some(each => isOfKind(each, scope));
  });

  return purchase => {
    const { ammoProfileId, firearmId } = purchase;
    const calibre =
      (ammoProfileId ? index.ammo.get(ammoProfileId) : purchase)?.calibre ?? '';

    return (
      coversCalibre(calibre) &&
      (firearmId ? coversFirearm(firearmId) : coversUnnamed(calibre))
    );
  };
}
