import type { Maintenance } from '@shooting/domain/gear/gear-records';
import { getFiringHistory } from '@shooting/domain/gear/gear-usage';
import { getRoundCount } from '@shooting/domain/gear/round-count';
import { maintenanceSchema } from '@shooting/domain/schemas/maintenance.schema';
import { useGearIndex } from '@/features/gear/hooks/use-gear-index';
import { checkAgainst } from '@/lib/forms/form-check';
import { readFields, fieldText } from '@/lib/forms/read-fields';
import { useForm } from '@/lib/forms/use-form';
import { filterPickable, listByName, findSole } from '@/lib/lists';
import { useRecordWrites } from '@/lib/records/use-record-writes';
import { useAppNavigation } from '@/lib/use-app-navigation';
import { useToday } from '@/lib/use-today';

export function useMaintenanceForm(
  entry: Maintenance | undefined,
  start: { firearmId?: string; kind?: string }
) {
  const index = useGearIndex();
  const today = useToday();
  const navigation = useAppNavigation();
  const writes = useRecordWrites('maintenance');
  const firearms = filterPickable(listByName(index.firearms));
  const initial = {
    firearmId:
      entry?.firearmId ?? start.firearmId ?? findSole(firearms)?.id ?? null,
    kind: entry?.kind ?? start.kind ?? '',
    date: entry?.date ?? today,
    // Until it is typed, it follows the firearm and the date.
    atRoundCount: entry && fieldText(entry.atRoundCount),
    costCents: fieldText(entry?.costCents, 100),
    note: entry?.note ?? ''
  };

  function roundsText({
    firearmId,
    date,
    atRoundCount
  }: typeof initial): string {
    const firearm = index.firearms.get(firearmId ?? '');

    return (
      atRoundCount ??
      fieldText(
        firearm &&
          getRoundCount(
            firearm,
            getFiringHistory(index.usage, firearm.id),
            date
          )
      )
    );
  }

  const form = useForm({
    initial,
    check: draft => {
      const fields = readFields({ ...draft, atRoundCount: roundsText(draft) });
      const candidate = {
        firearmId: draft.firearmId,
        kind: fields.text('kind'),
        date: draft.date,
        atRoundCount: fields.whole('atRoundCount'),
        costCents: fields.cents('costCents'),
        note: fields.text('note')
      };

      return checkAgainst(maintenanceSchema, candidate, fields.errors);
    },
    async onSubmit(value) {
      await writes.save(entry, value);
      navigation.goBack();
    }
  });

  return { form, roundsText: roundsText(form.draft) };
}
