import type { Licence } from '@shooting/domain/gear/gear-records';
import { licenceSchema } from '@shooting/domain/schemas/licence.schema';
import { useTranslation } from 'react-i18next';
import { refreshReminderPermission } from '@/features/licences/reminders.service';
import { checkAgainst } from '@/lib/forms/form-check';
import { readFields, fieldText } from '@/lib/forms/read-fields';
import { useForm } from '@/lib/forms/use-form';
import { useAfterSave } from '@/lib/records/use-after-save';
import { useRecordWrites } from '@/lib/records/use-record-writes';
import { useToday } from '@/lib/use-today';

export function useLicenceForm(
  licence: Licence | undefined,
  isRenewal: boolean
) {
  const { t } = useTranslation('licences');
  const today = useToday();
  const writes = useRecordWrites('licences');
  const afterSave = useAfterSave('LicenceDetail', licence);

  return useForm({
    initial: {
      class: licence?.class ?? 'F',
      number: licence?.number ?? '',
      issueDate: isRenewal ? today : (licence?.issueDate ?? ''),
      expiryDate: isRenewal ? '' : (licence?.expiryDate ?? ''),
      purchaseLimit: fieldText(licence?.purchaseLimit),
      limitPeriodDays: fieldText(licence?.limitPeriodDays),
      extraLimits: licence?.extraLimits ?? []
    },
    check: draft => {
      const fields = readFields(draft);
      const candidate = {
        ...draft,
        number: draft.number.trim(),
        purchaseLimit: fields.whole('purchaseLimit'),
        limitPeriodDays: fields.whole('limitPeriodDays'),
        extraLimits:
          draft.extraLimits.length > 0 ? draft.extraLimits : undefined,
        ...(isRenewal && { isArchived: undefined })
      };
      const hasLimit = Boolean(fields.text('purchaseLimit'));
      const hasPeriod = Boolean(fields.text('limitPeriodDays'));
      const isReversed =
        draft.expiryDate !== '' && draft.expiryDate < draft.issueDate;

      return checkAgainst(licenceSchema, candidate, {
        expiryDate: isReversed ? t('expiryBeforeIssue') : undefined,
        // A renewal does not show the limits, so it leaves them as they are.
        ...(!isRenewal &&
          hasLimit !== hasPeriod && {
            [hasLimit ? 'limitPeriodDays' : 'purchaseLimit']:
              t('limit.needsBoth')
          }),
        ...fields.errors
      });
    },
    async onSubmit(value) {
      afterSave(
        await writes.save(licence, value, isRenewal ? t('renewed') : undefined)
      );
      refreshReminderPermission({ ask: true }).catch(console.warn);
    }
  });
}
