import { findRememberedDiscipline } from '@shooting/domain/scoreboard/exercise-names';
import { disciplineQuestions } from '@shooting/domain/scoreboard/review';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useSessionsToReview } from '@/features/scoreboard/hooks/use-review';
import { useScoreboardLink } from '@/features/scoreboard/hooks/use-scoreboard-link';
import { useScoreboardSync } from '@/features/scoreboard/hooks/use-scoreboard-sync';
import { answerDiscipline } from '@/features/scoreboard/review.repository';
import { isActive } from '@/features/scoreboard/scoreboard.utils';
import { readCatalogue } from '@/store/catalogue';
import { useUserSettings } from '@/store/settings';
import { useUserStore } from '@/store/use-account';
import { useSync } from '@/store/use-sync';

/** Switching between apps asks the scoreboard no more often than this. */
const REOPEN_PAUSE_MS = 60_000;

/** Asks the scoreboard on linking, on opening the app, from the Sync button and on pull to refresh. */
export function useAutomaticSync(): void {
  const { link } = useScoreboardLink();
  const { askAndReport, syncQuietly } = useScoreboardSync();
  const { addStep, syncRecords } = useSync();
  const askedAt = useRef(0);
  const isLinked = isActive(link);
  const imported = link?.progress?.done ?? link?.history[0]?.at;

  const step = useEffectEvent(askAndReport);
  const onOpen = useEffectEvent((pauseMs: number) => {
    if (Date.now() - askedAt.current >= pauseMs) {
      askedAt.current = Date.now();
      syncQuietly();
    }
  });

  useEffect(() => addStep(() => step()), [addStep]);

  useEffect(() => {
    if (isLinked) {
      onOpen(0);

      return focusManager.subscribe(
        isFocused => isFocused && onOpen(REOPEN_PAUSE_MS)
      );
    }
  }, [isLinked]);

  // Sessions come down while a long import is still running.
  useEffect(() => {
    if (imported) {
      void syncRecords();
    }
  }, [imported, syncRecords]);
}

/** Covers sessions that the server imported before the user's answer had reached it. */
export function useRememberedDisciplines(): void {
  const store = useUserStore();
  const sessions = useSessionsToReview();
  const { exerciseDisciplines } = useUserSettings();

  useEffect(() => {
    for (const question of disciplineQuestions(
      sessions.filter(({ via }) => via === 'provider')
    )) {
      const discipline = readCatalogue(store).find(
        findRememberedDiscipline(exerciseDisciplines, question.exerciseName)
      );

      if (discipline) {
        answerDiscipline(
          store,
          { sessions: question.sessions },
          discipline
        ).catch(console.warn);
      }
    }
  }, [store, sessions, exerciseDisciplines]);
}
