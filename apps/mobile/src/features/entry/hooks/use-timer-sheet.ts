import type { Discipline } from '@shooting/domain/disciplines/disciplines';
import {
  createScores,
  getUsualCourse,
  withCourse
} from '@shooting/domain/entry/entry-course';
import {
  hasContent,
  type SessionDraft
} from '@shooting/domain/entry/session-draft';
import { localDayAt } from '@shooting/domain/dates/time-zone';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { confirmSave } from '@/features/entry/confirm-save';
import { useSaveEntry } from '@/features/entry/hooks/use-save-entry';
import { readHabit } from '@/features/entry/session-entry.repository';
import {
  createEntryStore,
  freshEntry
} from '@/features/entry/session-entry.store';
import { useSuggestedGear } from '@/features/gear';
import { attempt } from '@/lib/actions';
import { newId } from '@/store/new-id';
import { useUserSettings } from '@/store/settings';
import { useUserStore } from '@/store/use-account';
import { useLocalValue } from '@/store/use-records';

export type TimerSheet = ReturnType<typeof useTimerSheet>;

const DRAFT = 'timer-draft';

export function useHasTimerDraft(): boolean {
  return useLocalValue(DRAFT)[0] !== undefined;
}

/** The scores of a timed run, kept on the device apart from the form's own draft. */
export function useTimerSheet(
  discipline: Discipline,
  stage: number | null,
  startedAt: number
) {
  const records = useUserStore();
  const { timeZone } = useUserSettings();
  const suggestGear = useSuggestedGear();
  const saveEntry = useSaveEntry(undefined);
  const [entry] = useState(() => {
    const day = localDayAt(startedAt, timeZone);
    const { warmupShots } = readHabit(records, discipline.code);
    const draft = records.local.get<SessionDraft>(DRAFT) ?? {
      id: newId(),
      startedAt,
      day,
      scores: withCourse(
        { ...createScores(discipline), warmupShots },
        getUsualCourse(discipline, stage)
      ),
      gear: suggestGear({ disciplineCode: discipline.code, day }),
      isMatch: false,
      notes: ''
    };

    return createEntryStore(freshEntry(draft, false), false, 'scores');
  });
  const { store } = entry;
  const discard = () => records.local.set(DRAFT, undefined);

  useEffect(
    () =>
      store.subscribe(({ draft }, before) => {
        if (draft !== before.draft) {
          void attempt(() =>
            records.local.set(DRAFT, hasContent(draft) ? draft : undefined)
          );
        }
      }),
    [records, store]
  );

  return {
    entry,
    hasScores: useStore(store, state => hasContent(state.draft)),
    discard,
    confirmSave: () => confirmSave(entry),
    /** Gives the session's id. */
    async save() {
      await saveEntry(store.getState());
      await discard();

      return store.getState().draft.id;
    }
  };
}
