import type { Firearm } from '@shooting/domain/gear/gear-records';
import {
  serviceIntervalSchema,
  type ServiceInterval
} from '@shooting/domain/schemas/firearm.schema';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { attempt } from '@/lib/actions';
import { checkAgainst } from '@/lib/forms/form-check';
import { readFields, fieldText } from '@/lib/forms/read-fields';
import { useForm } from '@/lib/forms/use-form';
import { withItem } from '@/lib/lists';
import { useRecordWrites } from '@/lib/records/use-record-writes';
import { useToday } from '@/lib/use-today';

/** Edits the firearm's interval at a place, or with none adds one. */
export function useIntervalForm(
  firearm: Firearm,
  place: number | undefined,
  onClose: () => void
) {
  const { t } = useTranslation('gear');
  const today = useToday();
  const writes = useRecordWrites('firearms');
  const [opened] = useState(firearm);
  const edited = opened.serviceIntervals?.[place ?? -1];

  async function save(interval?: ServiceInterval) {
    await writes.edit(
      opened,
      { serviceIntervals: withItem(opened.serviceIntervals, place, interval) },
      t(interval ? 'record.saved' : 'record.deleted')
    );
    onClose();
  }

  const form = useForm({
    initial: {
      kind: edited?.kind ?? '',
      everyRounds: fieldText(edited?.everyRounds),
      everyDays: fieldText(edited?.everyDays)
    },
    check: draft => {
      const fields = readFields(draft);
      const candidate = {
        kind: fields.text('kind'),
        everyRounds: fields.whole('everyRounds'),
        everyDays: fields.whole('everyDays'),
        since: edited?.since ?? today
      };
      const isEmpty = !fields.text('everyRounds') && !fields.text('everyDays');

      return checkAgainst(serviceIntervalSchema, candidate, {
        everyRounds: isEmpty ? t('interval.needsOne') : undefined,
        ...fields.errors
      });
    },
    onSubmit: value => save(value)
  });

  return { form, remove: edited && (() => attempt(() => save())) };
}
