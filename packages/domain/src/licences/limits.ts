import type { GearIndex } from '../gear/gear-index';
import type { Licence, Purchase } from '../gear/gear-records';
import { isSameCalibre } from '../gear/calibres';
import type { Limit } from '../schemas/licence.schema';

export type PurchaseScope = Partial<
  Pick<Purchase, 'ammoProfileId' | 'firearmId' | 'isUsedAtRange'>
>;

/** The main limit first. Without a period, it spans the licence's own dates. */
export function listLimits(licence: Licence): Limit[] {
  const { purchaseLimit: quantity, limitPeriodDays: days } = licence;
  const extra = licence.extraLimits ?? [];

  if (quantity === undefined) {
    return extra;
  }

  return [
    days
      ? { basis: 'trailing', quantity, days }
      : {
          basis: 'permit',
          quantity,
          from: licence.issueDate,
          to: licence.expiryDate
        },
    ...extra
  ];
}

/**
 * Tells whether a purchase falls under a limit. What is unknown counts: an
 * unknown calibre, or no firearm named where the calibre fits the limit's one.
 */
export function coverageOf(
  index: GearIndex,
  limit: Limit
): (purchase: PurchaseScope) => boolean {
  const firearm = index.firearms.get(limit.firearmId ?? '');
  const fits = new Map<string, { limit: boolean; firearm: boolean }>();

  function fitOf(profileId: string) {
    const calibre = index.ammo.get(profileId)?.calibre;
    const fit = fits.get(profileId) ?? {
      limit:
        isSameCalibre(limit.calibre, calibre) !== Boolean(limit.exceptsCalibre),
      firearm: isSameCalibre(firearm?.calibre, calibre) !== false
    };

    fits.set(profileId, fit);

    return fit;
  }

  return ({ ammoProfileId = '', firearmId, isUsedAtRange }) => {
    const fit = fitOf(ammoProfileId);
    const isForFirearm =
      !limit.firearmId ||
      (firearmId ? firearmId === limit.firearmId : fit.firearm);

    return !isUsedAtRange && fit.limit && isForFirearm;
  };
}

/** Oldest first. */
export function coveredPurchases(
  index: GearIndex,
  licence: Licence,
  limit: Limit
): Purchase[] {
  return (index.purchasesByLicence.get(licence.id) ?? []).filter(
    coverageOf(index, limit)
  );
}
