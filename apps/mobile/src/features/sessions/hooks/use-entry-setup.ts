import type { DisciplineCode } from '@shooting/domain/disciplines/disciplines';
import { usualCourse } from '@shooting/domain/entry/session-draft';
import { useSuggestedGear } from '@/features/gear/hooks/use-suggested-gear';
import { useEntry, useEntryActions } from '@/features/sessions/hooks/use-entry';

/** The discipline and the day. The gear follows them until the user picks some. */
export function useEntrySetup() {
  const gearFor = useSuggestedGear();
  const { store, change, setCourse } = useEntryActions();
  const disciplineCode = useEntry(state => state.draft.scores.disciplineCode);
  const day = useEntry(state => state.draft.day);

  function suggestGear() {
    const { draft, isGearChosen } = store.getState();

    if (!isGearChosen) {
      change({
        gear: gearFor({
          disciplineCode: draft.scores.disciplineCode,
          day: draft.day
        })
      });
    }
  }

  return {
    discipline: {
      value: disciplineCode,
      onChange(code: DisciplineCode) {
        if (code !== disciplineCode) {
          setCourse(usualCourse(code));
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
