import { DEFAULT_DISCIPLINE } from '@shooting/domain/disciplines/built-in';
import {
  listDraftProblems,
  type DraftProblem
} from '@shooting/domain/entry/draft-problems';
import { createScores } from '@shooting/domain/entry/entry-course';
import { openSession } from '@shooting/domain/entry/open-session';
import type { Entity } from '@shooting/domain/schemas/kinds';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmDiscard } from '@/components/ui/confirm.store';
import { hideSnack } from '@/components/ui/snackbar.store';
import { confirmSave } from '@/features/entry/confirm-save';
import { useSaveEntry } from '@/features/entry/hooks/use-save-entry';
import { useSuggestedGear } from '@/features/gear';
import { useDraftKeeping } from '@/features/entry/hooks/use-draft-keeping';
import {
  readHabit,
  isUnsaved,
  readKeptEntry
} from '@/features/entry/session-entry.repository';
import {
  createEntryStore,
  freshEntry,
  type EntryStore
} from '@/features/entry/session-entry.store';
import { useAttempt } from '@/lib/actions';
import { useAppNavigation } from '@/lib/use-app-navigation';
import { deviceToday } from '@/lib/use-today';
import { haptic } from '@/platform/haptics';
import { useCatalogue } from '@/store/catalogue';
import { newId } from '@/store/new-id';
import { useUserSettings } from '@/store/settings';
import { useUserStore } from '@/store/use-account';

function pointAt({ store }: EntryStore, problem: DraftProblem) {
  const { saveAttempts, draft } = store.getState();
  const isDetail =
    problem.field === 'notes' ||
    problem.field === 'match' ||
    (problem.code === 'not-a-count' && draft.scores.method !== 'unscored');

  store.setState({
    saveAttempts: saveAttempts + 1,
    firstProblem: problem,
    part: isDetail ? 'details' : 'scores',
    ...(problem.field === 'shot' && {
      cursor: problem.cell,
      followedSeries: problem.cell.series
    })
  });
  haptic('warning');
}

/** Opens, keeps and saves the form. Going back keeps the draft; only Cancel drops it. */
export function useSessionForm(
  original: Entity<'sessions'> | undefined,
  opensOnGear: boolean
) {
  const { t } = useTranslation('sessions');
  const catalogue = useCatalogue();
  const records = useUserStore();
  const { mainDiscipline } = useUserSettings();
  const navigation = useAppNavigation();
  const gearFor = useSuggestedGear();
  const saveEntry = useSaveEntry(original);
  const { run, busy } = useAttempt();

  function startingEntry() {
    if (original) {
      return freshEntry(openSession(original.id, original), true);
    }

    const discipline = catalogue.find(mainDiscipline) ?? DEFAULT_DISCIPLINE;
    const day = deviceToday();
    const gear = gearFor({ disciplineCode: discipline.code, day });
    const scores = {
      ...createScores(discipline),
      ...readHabit(records, discipline.code)
    };

    return freshEntry(
      {
        id: newId(),
        startedAt: Date.now(),
        day,
        scores,
        gear,
        isMatch: false,
        notes: ''
      },
      false
    );
  }

  const [entry] = useState(() => {
    const kept = readKeptEntry(records, original?.id);

    return createEntryStore(
      kept ?? startingEntry(),
      kept !== undefined,
      opensOnGear ? 'details' : 'scores'
    );
  });
  const { store } = entry;

  const finish = useDraftKeeping(store, original?.id);

  // A message left by another screen would lie over the keys, and take their taps.
  useEffect(() => hideSnack(), []);

  const mayDrop = async () =>
    !isUnsaved(store.getState()) || (await confirmDiscard());

  async function save() {
    const state = store.getState();
    const { id } = state.draft;
    const [problem] = listDraftProblems(state.draft, state.opened);

    if (problem) {
      return pointAt(entry, problem);
    }

    if (!(await confirmSave(entry))) {
      return;
    }

    await run(async () => {
      await saveEntry(state);
      finish();

      if (original) {
        navigation.popTo('SessionDetail', { id });
      } else {
        navigation.replace('SessionDetail', { id });
      }
    }, t('failure.save'));
  }

  async function cancel() {
    if (await mayDrop()) {
      finish();
      navigation.goBack();
    }
  }

  async function startOver() {
    if (await mayDrop()) {
      store.setState({
        ...startingEntry(),
        isRestored: false,
        followedSeries: null,
        saveAttempts: 0,
        firstProblem: undefined
      });
    }
  }

  return { entry, save, cancel, startOver, busy };
}
