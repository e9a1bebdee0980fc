import type { Maintenance } from '@shooting/domain/gear/gear-records';
import { getFiringHistory } from '@shooting/domain/gear/gear-usage';
import {
  countCarriedRounds,
  getRoundCount,
  pinService
} from '@shooting/domain/gear/round-count';
import { maintenanceSchema } from '@shooting/domain/schemas/maintenance.schema';
import { useEntryTime } from '@/features/gear/hooks/use-entry-time';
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
  const readTime = useEntryTime();
  const navigation = useAppNavigation();
  const writes = useRecordWrites('maintenance');
  const firearms = filterPickable(listByName(index.firearms));
  const initial = {
    firearmId:
      entry?.firearmId ?? start.firearmId ?? findSole(firearms)?.id ?? null,
    kind: entry?.kind ?? start.kind ?? '',
    date: entry?.date ?? today,
    // Until they are given here, these two follow the firearm and the date.
    time: undefined as string | undefined,
    atRoundCount: undefined as string | undefined,
    costCents: fieldText(entry?.costCents, 100),
    note: entry?.note ?? ''
  };

  function locate({ firearmId, date, ...given }: typeof initial) {
    const firearm = index.firearms.get(firearmId ?? '');
    const history = getFiringHistory(index.usage, firearmId ?? 'none');
    const unmoved =
      entry?.firearmId === firearmId && entry.date === date && !given.time
        ? entry
        : undefined;
    const { sessions, time, error } = readTime(
      {
        date,
        time: unmoved
          ? (unmoved.time ?? pinService(unmoved, firearm ?? {}, history).time)
          : given.time
      },
      history.sessions
    );
    const count = unmoved
      ? unmoved.atRoundCount
      : firearm &&
        getRoundCount(firearm, history, { date, time: time ?? 'end' });

    return {
      sessions,
      time,
      error,
      roundsText: given.atRoundCount ?? fieldText(count),
      getMoment: (atRoundCount: number | undefined) =>
        unmoved && atRoundCount === unmoved.atRoundCount
          ? { time: unmoved.time, carriedRounds: unmoved.carriedRounds }
          : {
              time,
              carriedRounds: countCarriedRounds(
                { date, time: time ?? 'end', atRoundCount },
                firearm ?? {},
                history
              )
            }
    };
  }

  const form = useForm({
    initial,
    check: draft => {
      const { roundsText, error, getMoment } = locate(draft);
      const fields = readFields({ ...draft, atRoundCount: roundsText });
      const atRoundCount = fields.whole('atRoundCount');
      const candidate = {
        firearmId: draft.firearmId,
        kind: fields.text('kind'),
        date: draft.date,
        ...getMoment(atRoundCount),
        atRoundCount,
        costCents: fields.cents('costCents'),
        note: fields.text('note')
      };

      return checkAgainst(maintenanceSchema, candidate, {
        time: error,
        ...fields.errors
      });
    },
    async onSubmit(value) {
      await writes.save(entry, value);
      navigation.goBack();
    }
  });

  return { form, ...locate(form.draft) };
}
