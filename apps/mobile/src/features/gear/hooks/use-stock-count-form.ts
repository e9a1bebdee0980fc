import type { Purchase } from '@shooting/domain/gear/gear-records';
import {
  listAmmoUses,
  listSessionsBetween,
  type Firing
} from '@shooting/domain/gear/gear-usage';
import { createStockCount, getStock } from '@shooting/domain/gear/stock';
import { count, plainDate } from '@shooting/domain/schemas/fields';
import { timeOfDay } from '@shooting/domain/schemas/moment.schema';
import { z } from 'zod';
import { useEntryTime } from '@/features/gear/hooks/use-entry-time';
import { useGearText } from '@/features/gear/hooks/use-gear-text';
import { checkAgainst } from '@/lib/forms/form-check';
import { fieldText, readFields } from '@/lib/forms/read-fields';
import { useForm } from '@/lib/forms/use-form';
import { useRecordWrites } from '@/lib/records/use-record-writes';

const countSchema = z.object({
  counted: count,
  date: plainDate,
  time: timeOfDay
});

export function useStockCountForm(lot: Purchase, onClose: () => void) {
  const { index, today } = useGearText();
  const readTime = useEntryTime();
  const writes = useRecordWrites('purchases');
  const initial = {
    counted: fieldText(Math.max(0, getStock(index, lot, today))),
    date: today,
    time: undefined as string | undefined
  };
  const usesProfile = (session: Firing) =>
    listAmmoUses(session).some(
      use =>
        (index.purchases.get(use.ammoLotId ?? '') ?? use).ammoProfileId ===
        lot.ammoProfileId
    );
  const locate = (draft: typeof initial) =>
    readTime(
      draft,
      listSessionsBetween(index.usage.sessions, draft.date, draft.date).filter(
        usesProfile
      )
    );
  const form = useForm({
    initial,
    check: draft => {
      const fields = readFields(draft);
      const { time, error } = locate(draft);

      return checkAgainst(
        countSchema,
        { counted: fields.whole('counted'), date: draft.date, time },
        { time: error, ...fields.errors }
      );
    },
    async onSubmit({ counted, ...moment }) {
      await writes.edit(lot, {
        corrections: [
          ...(lot.corrections ?? []),
          createStockCount(index, lot, counted, moment)
        ]
      });
      onClose();
    }
  });

  return { form, ...locate(form.draft) };
}
