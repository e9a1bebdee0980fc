import type { DisciplineCode } from '@shooting/domain/disciplines/disciplines';
import { usualCourse } from '@shooting/domain/entry/session-draft';
import { lastUsedGear } from '@shooting/domain/gear/last-used-gear';
import { useEntry, useEntryActions } from '@/features/sessions/hooks/use-entry';
import { useUserStore } from '@/store/use-account';

/** The discipline and the day. The gear follows them until the user picks some. */
export function useEntrySetup() {
  const records = useUserStore();
  const { store, change, setCourse } = useEntryActions();
  const disciplineCode = useEntry(state => state.draft.scores.disciplineCode);
  const day = useEntry(state => state.draft.day);

  function suggestGear() {
    const { draft, isGearChosen } = store.getState();

    if (!isGearChosen) {
      change({
        gear: lastUsedGear(records.summaries.all(), {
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
