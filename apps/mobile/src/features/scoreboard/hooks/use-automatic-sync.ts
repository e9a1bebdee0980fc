import type { ScoreboardLink } from '@shooting/api/scoreboard';
import { findRememberedDiscipline } from '@shooting/domain/scoreboard/exercise-names';
import { listDisciplineQuestions } from '@shooting/domain/scoreboard/review';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useSessionsToReview } from '@/features/scoreboard/hooks/use-review';
import { useScoreboardLinks } from '@/features/scoreboard/hooks/use-scoreboard-links';
import { useScoreboardSync } from '@/features/scoreboard/hooks/use-scoreboard-sync';
import { answerDiscipline } from '@/features/scoreboard/review.repository';
import { isActive } from '@/features/scoreboard/scoreboard.utils';
import { readCatalogue } from '@/store/catalogue';
import { useUserSettings } from '@/store/settings';
import { useUserStore } from '@/store/use-account';
import { useSync } from '@/store/use-sync';

/** Switching between apps asks the scoreboard no more often than this. */
const REOPEN_PAUSE_MS = 60_000;

/** Differs once the link brings somebody else's results. */
function getLinkKey({ provider, accountName, follow }: ScoreboardLink): string {
  return [
    provider,
    accountName,
    follow?.club,
    follow?.range,
    follow?.until
  ].join(' ');
}

/** Asks each provider on linking, on opening the app, from the Sync button and on pull to refresh. */
export function useAutomaticSync(): void {
  const { links } = useScoreboardLinks();
  const { askAndReport, syncQuietly } = useScoreboardSync();
  const { addStep, syncRecords } = useSync();
  const askedAt = useRef(new Map<string, number>());
  const active = links?.filter(isActive) ?? [];
  const activeKeys = active.map(getLinkKey).join();
  const imported = links
    ?.map(link => link.progress?.done ?? link.history[0]?.at)
    .join('');

  const step = useEffectEvent(askAndReport);
  const askDue = useEffectEvent(() => {
    const earlier = askedAt.current;

    askedAt.current = new Map();

    for (const link of active) {
      const lastAt = earlier.get(getLinkKey(link)) ?? 0;
      const isDue = Date.now() - lastAt >= REOPEN_PAUSE_MS;

      askedAt.current.set(getLinkKey(link), isDue ? Date.now() : lastAt);

      if (isDue) {
        syncQuietly(link.provider);
      }
    }
  });

  useEffect(() => addStep(() => step()), [addStep]);

  useEffect(() => {
    askDue();

    return focusManager.subscribe(isFocused => isFocused && askDue());
  }, [activeKeys]);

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
    for (const question of listDisciplineQuestions(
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
