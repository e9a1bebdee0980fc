import { isPellet } from '@shooting/domain/gear/calibres';
import { nameKey } from '@shooting/domain/gear/names';
import type { SheetPurchase } from '@shooting/files/sheet/sheet.types';
import { uniqBy } from 'es-toolkit/array';
import { useState } from 'react';
import { suggestLicenceId, useGearIndex } from '@/features/gear';

export type PurchaseLicences = ReturnType<typeof usePurchaseLicences>;

/** The rows that go to one licence: by what they say of it, or else by what was bought. */
function getGroupName({ licence, calibre, ammunition }: SheetPurchase): string {
  return licence ?? calibre ?? ammunition;
}

/** Which licence each of a sheet's purchases counts against, so that quotas are right from the first day. */
export function usePurchaseLicences(purchases: readonly SheetPurchase[]) {
  const index = useGearIndex();
  const [answers, setAnswers] = useState(new Map<string, string | null>());
  const licences = [...index.licences.values()];

  function guess({
    licence = '',
    calibre,
    ammunition,
    firearm = '',
    day
  }: SheetPurchase) {
    const key = nameKey(licence);
    const findNamed = <Gear extends { name: string }>(
      all: ReadonlyMap<string, Gear>,
      name: string
    ) => [...all.values()].find(each => nameKey(each.name) === nameKey(name));
    const ammo = findNamed(index.ammo, ammunition);

    if (key) {
      return licences.find(
        each =>
          nameKey(each.number) === key ||
          key.split(' ').at(-1) === each.class.toLowerCase()
      )?.id;
    }

    return isPellet(calibre ?? ammo?.calibre)
      ? null
      : suggestLicenceId(index, ammo?.id, {
          date: day,
          firearmId: findNamed(index.firearms, firearm)?.id
        });
  }

  const questions = (
    licences.length > 0 ? uniqBy(purchases, getGroupName) : []
  ).map(purchase => {
    const name = getGroupName(purchase);

    /** Undefined while it is open, and null for no licence. */
    return {
      name,
      licenceId: answers.has(name) ? answers.get(name) : guess(purchase)
    };
  });

  return {
    licences,
    questions,
    lacksLicence:
      licences.length === 0 &&
      purchases.some(({ calibre }) => !isPellet(calibre)),
    answer: (name: string, licenceId: string | null) =>
      setAnswers(new Map(answers).set(name, licenceId)),
    findLicenceId: (purchase: SheetPurchase) =>
      questions.find(({ name }) => name === getGroupName(purchase))
        ?.licenceId ?? undefined
  };
}
