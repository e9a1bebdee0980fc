import type { Licence } from '@shooting/domain/gear/gear-records';
import { licenceSchema } from '@shooting/domain/schemas/licence.schema';
import { useState } from 'react';
import { useLicenceText } from '@/features/gear';
import { refreshReminderPermission } from '@/features/licences/reminders.service';
import { checkAgainst } from '@/lib/forms/form-check';
import { readFields, fieldText } from '@/lib/forms/read-fields';
import { useForm } from '@/lib/forms/use-form';
import { useAfterSave } from '@/lib/records/use-after-save';
import { useRecordWrites } from '@/lib/records/use-record-writes';

export function useLicenceForm(
  licence: Licence | undefined,
  isRenewal: boolean
) {
  const { t, format, today } = useLicenceText();
  const writes = useRecordWrites('licences');
  const afterSave = useAfterSave('LicenceDetail', licence);
  const [oldExpiry] = useState(licence?.expiryDate ?? '');
  const [firstIssueDate] = useState(
    licence?.firstIssueDate ?? licence?.issueDate
  );

  return useForm({
    initial: {
      class: licence?.class ?? 'F',
      grade: licence?.grade ?? null,
      number: licence?.number ?? '',
      issueDate: isRenewal ? today : (licence?.issueDate ?? ''),
      expiryDate: isRenewal ? '' : (licence?.expiryDate ?? ''),
      maxFirearms: fieldText(licence?.maxFirearms),
      activityMonths: fieldText(licence?.activityMonths),
      purchaseLimit: fieldText(licence?.purchaseLimit),
      limitPeriodDays: fieldText(licence?.limitPeriodDays)
    },
    check: draft => {
      const fields = readFields(draft);
      const isF = draft.class === 'F';
      const candidate = {
        ...draft,
        number: draft.number.trim(),
        purchaseLimit: fields.whole('purchaseLimit'),
        limitPeriodDays: fields.whole('limitPeriodDays'),
        maxFirearms: fields.whole('maxFirearms'),
        grade: (isF && draft.grade) || undefined,
        activityMonths: isF ? fields.whole('activityMonths') : undefined,
        ...(isRenewal && { isArchived: undefined, firstIssueDate })
      };
      const hasLimit = Boolean(fields.text('purchaseLimit'));
      const hasPeriod = Boolean(fields.text('limitPeriodDays'));
      const tooEarly =
        (draft.expiryDate < draft.issueDate && t('expiryBeforeIssue')) ||
        (isRenewal &&
          draft.expiryDate <= oldExpiry &&
          t('renewalNotLater', { date: format.day(oldExpiry) }));

      return checkAgainst(licenceSchema, candidate, {
        expiryDate: (draft.expiryDate && tooEarly) || undefined,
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
