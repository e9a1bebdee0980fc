import type { Purchase } from '@shooting/domain/gear/gear-records';
import { getAllowance } from '@shooting/domain/licences/allowance';
import { getExpiry } from '@shooting/domain/licences/expiry';
import { purchaseSchema } from '@shooting/domain/schemas/purchase.schema';
import { askToConfirm } from '@/components/ui/confirm.store';
import { useGearText } from '@/features/gear/hooks/use-gear-text';
import { useLicenceText } from '@/features/gear/hooks/use-licence-text';
import {
  suggestedAmmoId,
  suggestedFirearmId,
  suggestedLicenceId,
  suggestedQuantities,
  suggestedTotalCents
} from '@/features/gear/purchase-form.domain';
import { checkAgainst } from '@/lib/forms/form-check';
import { readFields, fieldText } from '@/lib/forms/read-fields';
import { useForm } from '@/lib/forms/use-form';
import { useAfterSave } from '@/lib/records/use-after-save';
import { useRecordWrites } from '@/lib/records/use-record-writes';
import { useToday } from '@/lib/use-today';

export interface PurchaseStart {
  ammoId?: string;
  licenceId?: string;
}

/** In the three pickers undefined follows the suggestion, and null is a chosen "none". */
function toDraft(
  purchase: Purchase | undefined,
  start: PurchaseStart,
  today: string
) {
  return {
    ammoProfileId: (purchase?.ammoProfileId ?? start.ammoId) as
      string | null | undefined,
    licenceId: purchase ? (purchase.licenceId ?? null) : start.licenceId,
    quantity: fieldText(purchase?.quantity),
    totalPriceCents: fieldText(purchase?.totalPriceCents, 100),
    date: purchase?.date ?? today,
    firearmId: purchase && (purchase.firearmId ?? null),
    lotNumber: purchase?.lotNumber ?? '',
    isUsedAtRange: purchase?.isUsedAtRange ?? false
  };
}

export function usePurchaseForm(
  purchase: Purchase | undefined,
  start: PurchaseStart
) {
  const { t, index, format } = useGearText();
  const text = useLicenceText();
  const today = useToday();
  const writes = useRecordWrites('purchases');
  const afterSave = useAfterSave('PurchaseDetail', purchase);
  const initial = toDraft(purchase, start, today);

  function read(draft: typeof initial) {
    const fields = readFields(draft);
    const ammoProfileId = draft.ammoProfileId ?? suggestedAmmoId(index);
    const licenceId =
      draft.licenceId === undefined
        ? suggestedLicenceId(index, ammoProfileId, draft.date)
        : draft.licenceId;
    const firearmId =
      draft.firearmId === undefined
        ? suggestedFirearmId(index, ammoProfileId)
        : draft.firearmId;
    const candidate = {
      ammoProfileId,
      licenceId: licenceId ?? undefined,
      quantity: fields.whole('quantity'),
      date: draft.date,
      totalPriceCents: fields.cents('totalPriceCents'),
      firearmId: firearmId ?? undefined,
      lotNumber: fields.text('lotNumber'),
      isUsedAtRange: draft.isUsedAtRange || undefined
    };

    return {
      candidate,
      licenceId,
      errors: {
        ...fields.errors,
        licenceId:
          licenceId === undefined ? t('purchase.chooseLicence') : undefined
      }
    };
  }

  function allowanceOf(candidate: Partial<Purchase> & { date: string }) {
    const licence = index.licences.get(candidate.licenceId ?? '');

    return (
      licence &&
      getAllowance(index, licence, { ...candidate, id: purchase?.id })
    );
  }

  const form = useForm({
    initial,
    check: draft => {
      const { candidate, errors } = read(draft);

      return checkAgainst(purchaseSchema, candidate, errors);
    },
    async onSubmit(value) {
      const allowance = allowanceOf(value);
      const mayGoOn =
        !allowance ||
        value.quantity <= allowance.allowed ||
        (await askToConfirm({
          ...text.excessWarning(allowance, value.quantity),
          confirmLabel: t('purchase.saveAnyway')
        }));

      if (mayGoOn) {
        afterSave(await writes.save(purchase, value));
      }
    }
  });
  const { candidate, licenceId } = read(form.draft);
  const licence = index.licences.get(licenceId ?? '');
  const allowance = allowanceOf(candidate) ?? null;
  const { ammoProfileId, quantity = 0 } = candidate;
  const usualCents = suggestedTotalCents(index, ammoProfileId, quantity);

  return {
    form,
    candidate,
    licenceId,
    licence,
    allowance,
    quantities: suggestedQuantities(
      index,
      ammoProfileId,
      allowance?.allowed
    ).map(each => format.number(each)),
    totals: usualCents ? [format.number(usualCents / 100, 2)] : [],
    isExpired:
      licence !== undefined &&
      getExpiry(licence, candidate.date).state === 'expired'
  };
}
