import { toJson } from '@shooting/domain/json';
import { mapInSteps } from '@shooting/domain/steps';
import type { SheetPurchase } from '../../sheet/sheet.types';
import { getPurchaseFacts, toPurchase } from '../add-purchases';
import type { ImportDraft } from '../import-draft';
import { createGearFinder } from '../named-gear';
import { findNamedLicence, findNamedPermitId } from '../named-licence';
import type { Corrector } from './find-corrections';

export function createPurchaseCorrector(
  draft: ImportDraft
): Corrector<'purchases', SheetPurchase> {
  const { store } = draft.target;
  const findGear = createGearFinder(draft);

  function getFacts(id: string) {
    const purchase = store.get('purchases', id);

    return purchase && getPurchaseFacts(purchase, store);
  }

  return {
    kind: 'purchases',
    draft,
    listKeyFields: () => ['date', 'ammoProfileId', 'quantity'],
    getFacts,
    *listImported() {
      const parts = yield* mapInSteps(
        store.list('imports'),
        [1, 1],
        ({ importedAt, added }) =>
          (added?.purchases ?? []).flatMap(id => {
            const facts = getFacts(id);

            return facts ? { id, facts, importedAt } : [];
          })
      );

      return parts.flat();
    },
    correct(stored, { item }) {
      const licence =
        (item.licence &&
          findNamedLicence(item.licence, store.list('licences'))) ||
        store.get('licences', stored.licenceId ?? '');
      const stated = toJson(
        toPurchase(
          item,
          {
            licenceId: licence?.id,
            chargedTo: findNamedPermitId(item, licence)
          },
          findGear
        )
      );
      const isRecharged =
        stated.chargedTo ??
        stated.isUsedAtRange ??
        (licence && licence.id !== stored.licenceId);

      return {
        ...stored,
        ...(isRecharged && { chargedTo: undefined, isUsedAtRange: undefined }),
        ...stated
      };
    }
  };
}
