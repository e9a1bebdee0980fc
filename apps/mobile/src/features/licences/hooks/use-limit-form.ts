import {
  limitSchema,
  type Limit
} from '@shooting/domain/schemas/licence.schema';
import { useTranslation } from 'react-i18next';
import { checkAgainst } from '@/lib/forms/form-check';
import { readFields, fieldText } from '@/lib/forms/read-fields';
import { useForm } from '@/lib/forms/use-form';

export function useLimitForm(
  limit: Limit | undefined,
  onDone: (limit: Limit) => void
) {
  const { t } = useTranslation('licences');

  return useForm({
    initial: {
      basis: limit?.basis ?? 'calendar-year',
      quantity: fieldText(limit?.quantity),
      days: fieldText(limit?.basis === 'trailing' ? limit.days : undefined),
      from: limit?.basis === 'permit' ? limit.from : '',
      to: limit?.basis === 'permit' ? limit.to : '',
      firearmId: limit?.firearmId ?? null,
      calibre: limit?.calibre ?? '',
      exceptsCalibre: limit?.exceptsCalibre ?? false
    },
    check: draft => {
      const fields = readFields(draft);
      const calibre = fields.text('calibre');
      const candidate = {
        ...draft,
        quantity: fields.whole('quantity'),
        days: draft.basis === 'trailing' ? fields.whole('days') : undefined,
        firearmId: draft.firearmId ?? undefined,
        calibre,
        exceptsCalibre: (calibre && draft.exceptsCalibre) || undefined
      };
      const isReversed =
        draft.basis === 'permit' && draft.to !== '' && draft.to < draft.from;

      return checkAgainst(limitSchema, candidate, {
        to: isReversed ? t('limit.endsBeforeStart') : undefined,
        ...fields.errors
      });
    },
    onSubmit: value => onDone(value)
  });
}
