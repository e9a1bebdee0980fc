import type { PlainDate } from '@shooting/domain/dates/plain-date';
import { isPellet, isSameCalibre } from '@shooting/domain/gear/calibres';
import type { GearIndex } from '@shooting/domain/gear/gear-index';
import type { Ammo, Licence } from '@shooting/domain/gear/gear-records';
import { getLotPrice } from '@shooting/domain/gear/lots';
import type { PlannedPurchase } from '@shooting/domain/licences/allowance';
import { ORDINARY_QUOTA } from '@shooting/domain/licences/quota-ledger';
import { filterPickable, reversed, findSole } from '@/lib/lists';

const CARTRIDGE_BOXES = [50, 100, 500];
const PELLET_TINS = [500, 1000, 5000];
const MAX_SHOPS = 4;

export function findLastLot(index: GearIndex, ammoId: string | undefined) {
  return index.purchasesByAmmo.get(ammoId ?? '')?.at(-1);
}

/** Pellets take none, unless their last purchase names one. */
export function takesLicence(
  index: GearIndex,
  ammoId: string | undefined
): boolean {
  return (
    !isPellet(index.ammo.get(ammoId ?? '')?.calibre) ||
    Boolean(findLastLot(index, ammoId)?.licenceId)
  );
}

/** The profile that was bought last, or the only one. Under a licence, one that takes it. */
export function suggestAmmoId(
  index: GearIndex,
  among: readonly Ammo[],
  licenceId?: string
): string | undefined {
  const profiles = filterPickable(among).filter(
    ({ id }) => !licenceId || takesLicence(index, id)
  );
  const lots = reversed([...index.purchases.values()]).filter(
    ({ ammoProfileId }) => profiles.some(({ id }) => id === ammoProfileId)
  );
  const last =
    lots.find(lot => licenceId && lot.licenceId === licenceId) ?? lots[0];

  return last?.ammoProfileId ?? findSole(profiles)?.id;
}

function listFirearmsTaking(
  index: GearIndex,
  ammoId: string | undefined,
  licenceId?: string
) {
  const calibre = index.ammo.get(ammoId ?? '')?.calibre;
  const lastId = findLastLot(index, ammoId)?.firearmId;

  return filterPickable([...index.firearms.values()]).filter(
    firearm =>
      (firearm.id === lastId || isSameCalibre(firearm.calibre, calibre)) &&
      (!licenceId || (firearm.licenceId ?? licenceId) === licenceId)
  );
}

/** The firearm that this ammunition was last bought for, or the only one that takes it. */
export function suggestFirearmId(
  index: GearIndex,
  ammoId: string | undefined,
  licenceId?: string
): string | undefined {
  const firearms = listFirearmsTaking(index, ammoId, licenceId);
  const lastId = findLastLot(index, ammoId)?.firearmId;

  return (firearms.find(({ id }) => id === lastId) ?? findSole(firearms))?.id;
}

function hasFirearmLimits(licence: Licence | undefined): boolean {
  return (licence?.extraLimits ?? []).some(
    limit => limit.firearmId ?? limit.firearmKind ?? limit.isPerFirearm
  );
}

/** True where several firearms take the ammunition, and the licence's limits tell them apart. */
export function dependsOnFirearm(
  index: GearIndex,
  { ammoProfileId, licenceId }: PlannedPurchase
): boolean {
  return (
    hasFirearmLimits(index.licences.get(licenceId ?? '')) &&
    listFirearmsTaking(index, ammoProfileId, licenceId).length > 1
  );
}

/** True where a purchase that named no firearm would count toward the quotas of several. */
export function needsFirearm(
  index: GearIndex,
  purchase: PlannedPurchase,
  charge: string | undefined
): boolean {
  return charge === ORDINARY_QUOTA && dependsOnFirearm(index, purchase);
}

/**
 * The licence of the chosen firearm, or the one that this ammunition was last
 * bought under, or the only one. Undefined means that the user must choose, so
 * that cartridges never escape a limit by default.
 */
export function suggestLicenceId(
  index: GearIndex,
  ammoId: string | undefined,
  { date, firearmId }: { date: PlainDate; firearmId?: string | null }
): string | null | undefined {
  const licences = filterPickable([...index.licences.values()]);
  const last = findLastLot(index, ammoId);
  const known = [
    index.firearms.get(firearmId ?? ''),
    last,
    index.firearms.get(suggestFirearmId(index, ammoId) ?? '')
  ].find(each => licences.some(({ id }) => id === each?.licenceId));

  if (licences.length === 0) {
    return null;
  }

  // Cartridges may have had no licence only because it was not yet in the app.
  if (known ?? last) {
    return known?.licenceId;
  }

  return (
    findSole(licences) ??
    findSole(licences.filter(({ expiryDate }) => expiryDate >= date))
  )?.id;
}

/** What was bought of this ammunition lately and the usual boxes, less those over the allowance, which is offered in their place. */
export function suggestQuantities(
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
export function suggestTotalCents(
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

/** The latest first. */
export function suggestShops(index: GearIndex): string[] {
  const shops = reversed([...index.purchases.values()]).flatMap(
    lot => lot.shop ?? []
  );

  return [...new Set(shops)].slice(0, MAX_SHOPS);
}
