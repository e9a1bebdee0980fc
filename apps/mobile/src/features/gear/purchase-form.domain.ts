import type { PlainDate } from '@shooting/domain/dates/plain-date';
import type { GearBook } from '@shooting/domain/gear/gear-book';
import { isSameCalibre } from '@shooting/domain/gear/names';
import { reversed, pickable } from '@/features/gear/gear.utils';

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
 * the only one. Null is no licence; undefined means that the user must choose,
 * so that a purchase never escapes a limit by default.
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

  // Bought with no licence before: pellets, or a licence that was added since.
  if (known || last) {
    return known;
  }

  return (
    sole(licences) ??
    sole(licences.filter(({ expiryDate }) => expiryDate >= date))
  )?.id;
}
