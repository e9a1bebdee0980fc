import { addDays } from '@shooting/domain/dates/calendar';
import type { Permit } from '@shooting/domain/licences/limits';
import {
  limitSchema,
  type Limit
} from '@shooting/domain/schemas/licence.schema';
import { useLicenceText } from '@/features/gear';
import { checkAgainst } from '@/lib/forms/form-check';
import { readFields, fieldText } from '@/lib/forms/read-fields';
import { useForm } from '@/lib/forms/use-form';
import { newId } from '@/store/new-id';

/** A renewal is a new permit with the old one's figures, so each keeps its own purchases. */
export function usePermitForm(
  permit: Permit | undefined,
  isRenewal: boolean,
  onDone: (permit: Limit) => Promise<void>
) {
  const { t, format, today } = useLicenceText();
  const edited = isRenewal ? undefined : permit;
  const renewed = isRenewal ? permit : undefined;

  return useForm({
    initial: {
      quantity: fieldText(permit?.quantity),
      calibre: permit?.calibre ?? '',
      exceptsCalibre: permit?.exceptsCalibre ?? false,
      from:
        edited?.from ??
        (renewed && renewed.to >= today ? addDays(renewed.to, 1) : today),
      to: edited?.to ?? '',
      holdingCap: fieldText(permit?.holdingCap),
      number: edited?.number ?? ''
    },
    check: draft => {
      const fields = readFields(draft);
      const calibre = fields.text('calibre');
      const candidate = {
        ...permit,
        ...draft,
        basis: 'permit',
        quantity: fields.whole('quantity'),
        calibre,
        exceptsCalibre: (calibre && draft.exceptsCalibre) || undefined,
        holdingCap: fields.whole('holdingCap'),
        number: fields.text('number'),
        isArchived: edited?.to === draft.to ? edited.isArchived : undefined
      };
      const tooEarly =
        (draft.to < draft.from && t('limit.endsBeforeStart')) ||
        (renewed &&
          draft.to <= renewed.to &&
          t('renewalNotLater', { date: format.day(renewed.to) }));

      return checkAgainst(limitSchema, candidate, {
        to: (draft.to && tooEarly) || undefined,
        ...fields.errors
      });
    },
    onSubmit: value =>
      onDone(
        value.basis === 'permit'
          ? { ...value, id: edited?.id ?? newId() }
          : value
      )
  });
}
