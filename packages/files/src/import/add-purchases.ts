import type { Purchase } from '@shooting/domain/gear/gear-records';
import { nameKey } from '@shooting/domain/gear/names';
import { groupByKey } from '@shooting/domain/group-by';
import { derivedId } from '@shooting/domain/schemas/derived-ids';
import type { Data } from '@shooting/domain/schemas/kinds';
import { mapInSteps, type Steps } from '@shooting/domain/steps';
import type { RecordStore } from '@shooting/sync/store/record-store';
import type { SheetPurchase } from '../sheet/sheet.types';
import type { ImportDraft, ImportTarget } from './import-draft';
import { createPresenceFinder } from './import-journal';
import {
  createTurnCounter,
  joinRowFacts,
  SHEET,
  type KnownRow,
  type RowFacts
} from './known-row';
import { createGearFinder, type GearFinder } from './named-gear';

export type Charge = Pick<Purchase, 'licenceId' | 'chargedTo'>;

export function getPurchaseFacts(
  { date, ammoProfileId, quantity }: Purchase,
  store: RecordStore
): RowFacts {
  return {
    day: date,
    name: nameKey(store.get('ammo', ammoProfileId)?.name ?? ''),
    amount: quantity
  };
}

export function* identifyPurchases(
  items: readonly SheetPurchase[],
  { store }: Pick<ImportTarget, 'store'>
): Steps<KnownRow<SheetPurchase>[]> {
  const findPresence = createPresenceFinder(store);
  const takeTurn = createTurnCounter();
  const takeId = (facts: RowFacts) =>
    derivedId('sheet-purchase', takeTurn(facts));
  // One that the user has typed in already would count twice against a quota.
  const stored = groupByKey(store.list('purchases'), each =>
    joinRowFacts(getPurchaseFacts(each, store))
  );
  const claimed = new Set<string>();
  const rows = yield* mapInSteps(items, [1, 1], item => {
    const facts = {
      day: item.day,
      name: nameKey(item.ammunition),
      amount: item.quantity
    };
    const id = takeId(facts);
    const alike = stored
      .get(joinRowFacts(facts))
      ?.filter(each => !claimed.has(each.id));
    const holderId = (alike?.find(each => each.id === id) ?? alike?.[0])?.id;

    if (holderId) {
      claimed.add(holderId);
    }

    return { source: SHEET, id, item, facts, holderId };
  });

  return yield* mapInSteps(rows, [1, 1], row => {
    if (row.holderId) {
      return { ...row, presence: 'known' };
    }

    let { id } = row;

    // A corrected purchase keeps the id that its old row gave it.
    while (claimed.has(id)) {
      id = takeId(row.facts);
    }

    const presence = findPresence('purchases', id);

    return {
      ...row,
      id,
      presence,
      holderId: presence === 'new' ? undefined : id
    };
  });
}

export function toPurchase(
  item: SheetPurchase,
  { licenceId, chargedTo = item.chargedTo }: Charge,
  findGear: GearFinder
): Data<'purchases'> {
  const { row, day, ammunition, calibre, firearm, licence, permit, ...stated } =
    item;

  return {
    ...stated,
    date: day,
    ammoProfileId: findGear('ammo', ammunition, calibre),
    firearmId: firearm && findGear('firearms', firearm, calibre),
    licenceId,
    chargedTo
  };
}

export function* addSheetPurchases(
  draft: ImportDraft,
  rows: readonly KnownRow<SheetPurchase>[],
  findCharge: (purchase: SheetPurchase) => Charge
): Steps<void> {
  const findGear = createGearFinder(draft);

  yield* mapInSteps(rows, [0, 1], ({ id, item, presence }) => {
    if (
      presence === 'known' ||
      draft.has('purchases', id) ||
      draft.target.store.get('purchases', id)
    ) {
      draft.skipped.known += 1;
    } else {
      draft.put('purchases', id, toPurchase(item, findCharge(item), findGear));
    }
  });
}
