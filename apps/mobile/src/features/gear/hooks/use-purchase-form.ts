import { isPellet, isSameCalibre } from '@shooting/domain/gear/calibres';
import type { Purchase } from '@shooting/domain/gear/gear-records';
import {
  affectsLimits,
  planCharge,
  type PlannedPurchase
} from '@shooting/domain/licences/allowance';
import { buildQuotaLedger } from '@shooting/domain/licences/quota-ledger';
import { purchaseSchema } from '@shooting/domain/schemas/purchase.schema';
import { askToConfirm } from '@/components/ui/confirm.store';
import { AT_RANGE } from '@/features/gear/gear.constants';
import { stampEntry } from '@/features/gear/gear.repository';
import { useGearText } from '@/features/gear/hooks/use-gear-text';
import { useLicenceText } from '@/features/gear/hooks/use-licence-text';
import {
  findLastLot,
  needsFirearm,
  suggestAmmoId,
  suggestFirearmId,
  suggestLicenceId,
  takesLicence
} from '@/features/gear/purchase-form.domain';
import { checkAgainst } from '@/lib/forms/form-check';
import { readFields, fieldText } from '@/lib/forms/read-fields';
import { useForm } from '@/lib/forms/use-form';
import { useAfterSave } from '@/lib/records/use-after-save';
import { useRecordWrites } from '@/lib/records/use-record-writes';

export interface PurchaseStart {
  ammoId?: string;
  /** In place of `ammoId`, for a calibre that has no profile yet. */
  calibre?: string;
  licenceId?: string;
}

/** Undefined follows the suggestion, and null is a chosen "none". */
function toDraft(
  purchase: Purchase | undefined,
  start: PurchaseStart,
  today: string
) {
  return {
    ammoProfileId: (purchase?.ammoProfileId ?? start.ammoId) as
      string | null | undefined,
    isReload: purchase && Boolean(purchase.isReload),
    licenceId: purchase && (purchase.licenceId ?? null),
    firearmId: purchase && (purchase.firearmId ?? null),
    chargedTo: purchase?.isUsedAtRange ? AT_RANGE : purchase?.chargedTo,
    quantity: fieldText(purchase?.quantity),
    totalPriceCents: fieldText(purchase?.totalPriceCents, 100),
    date: purchase?.date ?? today,
    lotNumber: purchase?.lotNumber ?? '',
    shop: purchase?.shop ?? '',
    recipe: purchase && (purchase.recipe ?? '')
  };
}

export function usePurchaseForm(
  purchase: Purchase | undefined,
  start: PurchaseStart
) {
  const { t, index, today } = useGearText();
  const text = useLicenceText();
  const writes = useRecordWrites('purchases');
  const afterSave = useAfterSave('PurchaseDetail', purchase);
  const initial = toDraft(purchase, start, today);
  const usualAmmoId = suggestAmmoId(
    index,
    [...index.ammo.values()].filter(
      ({ calibre }) => !start.calibre || isSameCalibre(calibre, start.calibre)
    ),
    start.licenceId
  );

  function read(draft: typeof initial) {
    const ammoProfileId = draft.ammoProfileId ?? usualAmmoId;
    const last = findLastLot(index, ammoProfileId);
    const isPellets = isPellet(index.ammo.get(ammoProfileId ?? '')?.calibre);
    const isReload = !isPellets && (draft.isReload ?? last?.isReload);
    const recipe = draft.recipe ?? last?.recipe ?? '';
    const fields = readFields({ ...draft, recipe });
    const {
      firearmId = suggestFirearmId(
        index,
        ammoProfileId,
        draft.licenceId ?? start.licenceId
      )
    } = draft;
    const {
      licenceId: chosenId = start.licenceId ??
        suggestLicenceId(index, ammoProfileId, draft)
    } = draft;
    const keepsLicence =
      takesLicence(index, ammoProfileId) ||
      purchase?.ammoProfileId === ammoProfileId;
    const licenceId = keepsLicence ? chosenId : null;
    const charge = isReload ? undefined : draft.chargedTo;
    const candidate = {
      ammoProfileId,
      licenceId: licenceId ?? undefined,
      quantity: fields.whole('quantity'),
      date: draft.date,
      totalPriceCents: fields.cents('totalPriceCents'),
      firearmId: firearmId ?? undefined,
      lotNumber: fields.text('lotNumber'),
      chargedTo: charge === AT_RANGE ? undefined : charge,
      isUsedAtRange: charge === AT_RANGE || undefined,
      isReload: isReload || undefined,
      shop: isReload ? undefined : fields.text('shop'),
      recipe: isReload ? fields.text('recipe') : undefined
    };

    return {
      candidate,
      licenceId,
      isPellets,
      recipe,
      errors: {
        ...fields.errors,
        licenceId:
          licenceId === undefined ? t('purchase.chooseLicence') : undefined,
        firearmId:
          firearmId === undefined &&
          needsFirearm(index, candidate, plan(candidate)?.charge)
            ? t('purchase.chooseFirearm')
            : undefined
      }
    };
  }

  function plan(candidate: PlannedPurchase) {
    const licence = index.licences.get(candidate.licenceId ?? '');

    return (
      licence &&
      planCharge(buildQuotaLedger(index, licence), {
        ...candidate,
        date: candidate.date || today,
        id: purchase?.id
      })
    );
  }

  const form = useForm({
    initial,
    check: draft => {
      const { candidate, errors } = read(draft);

      return checkAgainst(purchaseSchema, candidate, errors);
    },
    async onSubmit(value) {
      const {
        allowance,
        charge,
        permits = []
      } = (affectsLimits(purchase, value) && plan(value)) || {};
      const isOver = allowance && value.quantity > allowance.allowed;

      if (
        isOver &&
        !(await askToConfirm({
          ...text.excessWarning(allowance, value.quantity),
          confirmLabel: t('purchase.saveAnyway')
        }))
      ) {
        return;
      }

      afterSave(
        await writes.save(purchase, {
          ...value,
          // The charge that was shown is kept. One over its limit stays free for a permit added later.
          chargedTo: permits.length > 0 && !isOver ? charge : value.chargedTo,
          enteredAt:
            purchase?.date === value.date
              ? purchase.enteredAt
              : stampEntry([...index.purchases.values()])
        })
      );
    }
  });
  const current = read(form.draft);

  return {
    ...current,
    form,
    licence: index.licences.get(current.licenceId ?? ''),
    plan: plan(current.candidate)
  };
}
