import type { PlainDate } from '@shooting/domain/dates/plain-date';
import type { GearIndex } from '@shooting/domain/gear/gear-index';
import { getLotPrice } from '@shooting/domain/gear/lots';
import { isPellet, isSameCalibre } from '@shooting/domain/gear/calibres';
import { filterPickable, reversed, findSole } from '@/lib/lists';

const CARTRIDGE_BOXES = [50, 100, 500];
const PELLET_TINS = [500, 1000, 5000];

/** What was bought last, or the only profile there is. */
export function suggestedAmmoId(index: GearIndex): string | undefined {
  const profiles = filterPickable([...index.ammo.values()]);

  return (
    reversed([...index.purchases.values()]).find(({ ammoProfileId }) =>
      profiles.some(({ id }) => id === ammoProfileId)
    )?.ammoProfileId ?? findSole(profiles)?.id
  );
}

/** The firearm that this ammunition was last bought for, or the only one that takes it. */
export function suggestedFirearmId(
  index: GearIndex,
  ammoId: string | undefined
): string | undefined {
  const calibre = index.ammo.get(ammoId ?? '')?.calibre;
  const firearms = filterPickable([...index.firearms.values()]);
  const lastId = index.purchasesByAmmo.get(ammoId ?? '')?.at(-1)?.firearmId;

  return (
    firearms.find(({ id }) => id === lastId) ??
    findSole(
      firearms.filter(firearm => isSameCalibre(firearm.calibre, calibre))
    )
  )?.id;
}

/**
 * The licence that this ammunition was last bought under, or its firearm's, or
 * the only one; pellets have none (null). Undefined means that the user must
 * choose, so that cartridges never escape a limit by default.
 */
export function suggestedLicenceId(
  index: GearIndex,
  ammoId: string | undefined,
  date: PlainDate
): string | null | undefined {
  const licences = filterPickable([...index.licences.values()]);
  const last = index.purchasesByAmmo.get(ammoId ?? '')?.at(-1);
  const firearm = index.firearms.get(suggestedFirearmId(index, ammoId) ?? '');

  if (licences.length === 0) {
    return null;
  }

  const known = [last?.licenceId, firearm?.licenceId].find(id =>
    licences.some(licence => licence.id === id)
  );

  if (known) {
    return known;
  }

  if (isPellet(index.ammo.get(ammoId ?? '')?.calibre)) {
    return null;
  }

  // These cartridges may have had no licence only because it was not yet in the app.
  if (last) {
    return undefined;
  }

  return (
    findSole(licences) ??
    findSole(licences.filter(({ expiryDate }) => expiryDate >= date))
  )?.id;
}

/** What was bought of this ammunition lately and the usual boxes, less those over the allowance, which is offered in their place. */
export function suggestedQuantities(
  index: GearIndex,
  ammoId: string | undefined,
  allowed = Infinity
): number[] {
  const lots = index.purchasesByAmmo.get(ammoId ?? '') ?? [];
  const boxes = isPellet(index.ammo.get(ammoId ?? '')?.calibre)
    ? PELLET_TINS
    : CARTRIDGE_BOXES;
  const quantities = [...lots.slice(-2).map(lot => lot.quantity), ...boxes].map(
    quantity => Math.min(quantity, allowed)
  );

  return [...new Set(quantities)]
    .filter(quantity => quantity > 0)
    .sort((a, b) => a - b);
}

/** The quantity at the price that was last paid for this ammunition, or else at its profile's. */
export function suggestedTotalCents(
  index: GearIndex,
  ammoId: string | undefined,
  quantity: number
): number | undefined {
  const paid = reversed(index.purchasesByAmmo.get(ammoId ?? '')).find(
    lot => lot.totalPriceCents
  );
  const price = paid
    ? getLotPrice(paid)
    : index.ammo.get(ammoId ?? '')?.pricePerRound;

  return price && quantity > 0 ? Math.round(price * quantity * 100) : undefined;
}
