import { isPellet } from '@shooting/domain/gear/calibres';
import { nameKey } from '@shooting/domain/gear/names';
import type { Charge } from '@shooting/files/import/add-purchases';
import {
  findNamedLicence,
  findNamedPermitId
} from '@shooting/files/import/named-licence';
import type { SheetPurchase } from '@shooting/files/sheet/sheet.types';
import { uniqBy } from 'es-toolkit/array';
import { useState } from 'react';
import { suggestLicenceId, useGearIndex } from '@/features/gear';

export type PurchaseLicences = ReturnType<typeof usePurchaseLicences>;

/** The rows that go to one licence: by what they say of it, or else by what was bought. */
function getGroupName({ licence, calibre, ammunition }: SheetPurchase): string {
  return licence ?? calibre ?? ammunition;
}

/** Which licence and permit each of a sheet's purchases counts against, so that quotas are right from the first day. */
export function usePurchaseLicences(purchases: readonly SheetPurchase[]) {
  const index = useGearIndex();
  const [answers, setAnswers] = useState(new Map<string, string | null>());
  const [charges, setCharges] = useState(new Map<string, string | null>());
  const licences = [...index.licences.values()];

  function guess({
    licence,
    calibre,
    ammunition,
    firearm = '',
    day
  }: SheetPurchase) {
    const findNamed = <Gear extends { name: string }>(
      all: ReadonlyMap<string, Gear>,
      name: string
    ) => [...all.values()].find(each => nameKey(each.name) === nameKey(name));
    const ammo = findNamed(index.ammo, ammunition);

    if (licence) {
      return findNamedLicence(licence, licences)?.id;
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

  const findLicence = (purchase: SheetPurchase) =>
    index.licences.get(
      questions.find(({ name }) => name === getGroupName(purchase))
        ?.licenceId ?? ''
    );
  const getPermitKey = (purchase: SheetPurchase) =>
    `${findLicence(purchase)?.id} ${purchase.permit}`;
  const permitQuestions = uniqBy(
    purchases.flatMap(purchase => {
      const { permit: name } = purchase;
      const licence = name && findLicence(purchase);

      return licence && !findNamedPermitId(purchase, licence)
        ? { key: getPermitKey(purchase), name, licence }
        : [];
    }),
    ({ key }) => key
  ).map(question => ({ ...question, chargedTo: charges.get(question.key) }));

  return {
    licences,
    questions,
    lacksLicence:
      licences.length === 0 &&
      purchases.some(({ calibre }) => !isPellet(calibre)),
    answer: (name: string, licenceId: string | null) =>
      setAnswers(new Map(answers).set(name, licenceId)),
    permitQuestions,
    answerPermit: (key: string, chargedTo: string | null) =>
      setCharges(new Map(charges).set(key, chargedTo)),
    findCharge: (purchase: SheetPurchase): Charge => {
      const licence = findLicence(purchase);

      return {
        licenceId: licence?.id,
        chargedTo:
          findNamedPermitId(purchase, licence) ??
          charges.get(getPermitKey(purchase)) ??
          undefined
      };
    }
  };
}
