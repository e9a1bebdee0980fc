import type { DisciplineCode } from '@shooting/domain/disciplines/disciplines';
import { readHabit } from '@/features/entry/session-entry.repository';
import { useSuggestedGear } from '@/features/gear';
import { useEntry, useEntryActions } from '@/features/entry/hooks/use-entry';
import { useCatalogue } from '@/store/catalogue';
import { useUserStore } from '@/store/use-account';

/** The discipline and the day. The gear follows them until the user picks some. */
export function useEntrySetup() {
  const records = useUserStore();
  const gearFor = useSuggestedGear();
  const catalogue = useCatalogue();
  const { store, change, setDiscipline } = useEntryActions();
  const disciplineCode = useEntry(state => state.draft.scores.discipline.code);
  const day = useEntry(state => state.draft.day);

  function suggestGear() {
    const { draft, isGearChosen } = store.getState();

    if (!isGearChosen) {
      change({
        gear: gearFor({
          disciplineCode: draft.scores.discipline.code,
          day: draft.day
        })
      });
    }
  }

  return {
    discipline: {
      value: disciplineCode,
      onChange(code: DisciplineCode) {
        const chosen = catalogue.find(code);

        if (chosen && code !== disciplineCode) {
          setDiscipline(chosen, readHabit(records, code));
          suggestGear();
        }
      }
    },
    day: {
      value: day,
      onChange(chosen: string) {
        change({ day: chosen });
        suggestGear();
      }
    }
  };
}
