import { DEFAULT_DISCIPLINE } from '@shooting/domain/disciplines/built-in';
import type { DisciplineCode } from '@shooting/domain/disciplines/disciplines';
import { indexDismissals } from '@shooting/domain/schemas/dismissal.schema';
import type { Duplicate } from '@shooting/domain/scoreboard/duplicates';
import {
  listReviewItems,
  listSessionQuestions,
  type ReviewItem
} from '@shooting/domain/scoreboard/review';
import type { Undo } from '@shooting/sync/store/record-store';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '@/features/scoreboard/hooks/use-now';
import {
  answerDiscipline,
  keepBoth,
  keepRemoved,
  keepSighters,
  mergeDuplicate,
  readReviewDays,
  scoreSighters,
  undoMerge
} from '@/features/scoreboard/review.repository';
import { offerUndo, useAttempt } from '@/lib/actions';
import { useDisciplineNames } from '@/lib/discipline-names';
import { useCatalogue } from '@/store/catalogue';
import { useUserStore } from '@/store/use-account';
import { useRecords, useSessionSummary } from '@/store/use-records';

const CLOCK_TICK_MS = 5 * 60_000;

/** The sessions of the days that may hold a question. */
export function useSessionsToReview() {
  const store = useUserStore();

  return useSyncExternalStore(
    store.summaries.subscribe,
    readReviewDays(store).sessions
  );
}

export function useReviewItems(): ReviewItem[] {
  const isDismissed = indexDismissals(useRecords('dismissals'));
  const sessions = useSessionsToReview();
  const now = useNow(CLOCK_TICK_MS);

  return listReviewItems(sessions, isDismissed, now);
}

export function useSessionReview(sessionId: string) {
  const isDismissed = indexDismissals(useRecords('dismissals'));
  const sessions = useSessionsToReview();
  const summary = useSessionSummary(sessionId);

  return {
    summary,
    items: summary ? listSessionQuestions(summary, sessions, isDismissed) : []
  };
}

/** Each answer can be undone, and resolves to whether it was saved. */
export function useReviewAnswers() {
  const { t } = useTranslation('scoreboard');
  const catalogue = useCatalogue();
  const names = useDisciplineNames();
  const store = useUserStore();
  const { run } = useAttempt();
  const answer = (message: string, write: () => Promise<Undo>) =>
    run(async () => {
      // Home can ask before a browser has read the sessions.
      await store.database.bulk.load();
      offerUndo(message, await write());
    });

  return {
    chooseDiscipline: (
      question: Extract<ReviewItem, { kind: 'discipline' }>,
      code: DisciplineCode
    ) =>
      answer(
        t('review.disciplineSet', { discipline: names.discipline(code) }),
        () =>
          answerDiscipline(
            store,
            question,
            catalogue.find(code) ?? DEFAULT_DISCIPLINE
          )
      ),
    scoreSighters: (id: string) =>
      answer(t('review.scored'), () => scoreSighters(store, id)),
    keepSighters: (id: string) =>
      answer(t('review.keptSighters'), () => keepSighters(store, id)),
    merge: (pair: Duplicate) =>
      answer(t('review.merged'), () => mergeDuplicate(store, pair)),
    undoMerge: (keptId: string, extraId: string) =>
      answer(t('session.unmerged'), () => undoMerge(store, keptId, extraId)),
    keepRemoved: (id: string) =>
      answer(t('review.keptRemoved'), () => keepRemoved(store, id)),
    deleteRemoved: (id: string) =>
      answer(t('review.deletedRemoved'), () => store.remove('sessions', id)),
    keepBoth: (pair: Duplicate) =>
      answer(t('review.keptBoth'), () => keepBoth(store, pair))
  };
}
