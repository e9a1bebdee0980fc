import type { Sight } from '@shooting/domain/gear/gear-records';
import { sightSchema } from '@shooting/domain/schemas/sight.schema';
import { stampEntry } from '@/features/gear/gear.repository';
import { useGearText } from '@/features/gear/hooks/use-gear-text';
import { checkAgainst } from '@/lib/forms/form-check';
import { readFields } from '@/lib/forms/read-fields';
import { useForm } from '@/lib/forms/use-form';
import { useRecordWrites } from '@/lib/records/use-record-writes';
import { useAppNavigation } from '@/lib/use-app-navigation';
import { useToday } from '@/lib/use-today';

const getSign = (clicks = 0): number => (clicks < 0 ? -1 : 1);
const getSize = (clicks = 0) => (clicks === 0 ? '' : String(Math.abs(clicks)));

/** A direction and a size for each axis, since a phone's number pad has no minus. */
export function useSightForm(
  entry: Sight | undefined,
  firearmId: string | undefined
) {
  const { t, index } = useGearText();
  const today = useToday();
  const navigation = useAppNavigation();
  const writes = useRecordWrites('sights');

  return useForm({
    initial: {
      firearmId: entry?.firearmId ?? firearmId ?? null,
      signH: getSign(entry?.clicksH),
      clicksH: getSize(entry?.clicksH),
      signV: getSign(entry?.clicksV),
      clicksV: getSize(entry?.clicksV),
      date: entry?.date ?? today,
      isZero: entry?.isZero ?? false,
      note: entry?.note ?? ''
    },
    check: draft => {
      const fields = readFields(draft);
      const across = fields.whole('clicksH') ?? 0;
      const upward = fields.whole('clicksV') ?? 0;
      const negative = (size: number) =>
        size < 0 ? t('invalid.atLeast', { limit: 0 }) : undefined;
      const candidate = {
        firearmId: draft.firearmId,
        date: draft.date,
        clicksH: across && across * draft.signH,
        clicksV: upward && upward * draft.signV,
        isZero: draft.isZero || undefined,
        note: fields.text('note')
      };
      const isEmpty =
        !across && !upward && !draft.isZero && !fields.errors.clicksV;

      return checkAgainst(sightSchema, candidate, {
        clicksH: isEmpty ? t('sight.needsClicks') : negative(across),
        clicksV: negative(upward),
        ...fields.errors
      });
    },
    async onSubmit(value) {
      await writes.save(entry, {
        ...value,
        enteredAt: entry
          ? entry.enteredAt
          : stampEntry(index.sightsByFirearm.get(value.firearmId))
      });
      navigation.goBack();
    }
  });
}
