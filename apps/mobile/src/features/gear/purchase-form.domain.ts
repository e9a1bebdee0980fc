import type { PlainDate } from '@shooting/domain/dates/plain-date';
import type { GearBook } from '@shooting/domain/gear/gear-book';
import { isSameCalibre } from '@shooting/domain/gear/names';
import { reversed, pickable } from '@/features/gear/gear.utils';

const PELLET_CALIBRES = ['4.5 mm', '.177', '5.5 mm'];

function isPellet(calibre: string | undefined): boolean {
  return PELLET_CALIBRES.some(each => isSameCalibre(each, calibre));
}

function sole<T>(items: readonly T[]): T | undefined {
  return items.length === 1 ? items[0] : undefined;
}

/** What was bought last, or the only profile there is. */
export function suggestedAmmoId(book: GearBook): string | undefined {
  const profiles = pickable([...book.ammo.values()]);

  return (
    reversed([...book.purchases.values()]).find(({ ammoProfileId }) =>
      profiles.some(({ id }) => id === ammoProfileId)
    )?.ammoProfileId ?? sole(profiles)?.id
  );
}

/** The one firearm that takes this ammunition. */
export function suggestedFirearmId(
  book: GearBook,
  ammoId: string | undefined
): string | undefined {
  const calibre = book.ammo.get(ammoId ?? '')?.calibre;

  return sole(
    pickable([...book.firearms.values()]).filter(firearm =>
      isSameCalibre(firearm.calibre, calibre)
    )
  )?.id;
}

/**
 * The licence that this ammunition was last bought under, or its firearm's, or
 * the only one; pellets have none (null). Undefined means that the user must
 * choose, so that cartridges never escape a limit by default.
 */
export function suggestedLicenceId(
  book: GearBook,
  ammoId: string | undefined,
  date: PlainDate
): string | null | undefined {
  const licences = pickable([...book.licences.values()]);
  const last = book.purchasesByAmmo.get(ammoId ?? '')?.at(-1);
  const firearm = book.firearms.get(suggestedFirearmId(book, ammoId) ?? '');

  if (licences.length === 0) {
    return null;
  }

  const known = [last?.licenceId, firearm?.licenceId].find(id =>
    licences.some(licence => licence.id === id)
  );

  if (known) {
    return known;
  }

  if (isPellet(book.ammo.get(ammoId ?? '')?.calibre)) {
    return null;
  }

  // These cartridges may have had no licence only because it was not yet in the app.
  if (last) {
    return undefined;
  }

  return (
    sole(licences) ??
    sole(licences.filter(({ expiryDate }) => expiryDate >= date))
  )?.id;
}
