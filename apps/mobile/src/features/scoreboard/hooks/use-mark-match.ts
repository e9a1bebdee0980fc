import type { SessionSummary } from '@shooting/domain/sessions/session-summary';
import { omit } from 'es-toolkit/object';
import { useTranslation } from 'react-i18next';
import { markMatches } from '@/features/scoreboard/review.repository';
import { offerUndo, useAttempt } from '@/lib/actions';
import { useForm } from '@/lib/forms/use-form';
import { useAppNavigation } from '@/lib/use-app-navigation';
import { haptic } from '@/platform/haptics';
import { useUserStore } from '@/store/use-account';
import { useSessionSummaries } from '@/store/use-records';

/** By session: only the marks that the user has changed. */
type Marks = Record<string, boolean>;

export function useMarkMatch() {
  const { t } = useTranslation('scoreboard');
  const store = useUserStore();
  const { run } = useAttempt();

  return (id: string, isMatch: boolean) =>
    run(async () =>
      offerUndo(
        t(isMatch ? 'matches.marked' : 'matches.unmarked'),
        await markMatches(store, { [id]: isMatch })
      )
    );
}

export function useMatchesForm() {
  const { t } = useTranslation('scoreboard');
  const store = useUserStore();
  const navigation = useAppNavigation();
  const sessions = useSessionSummaries();
  const form = useForm<{ marks: Marks }, Marks>({
    initial: { marks: {} },
    check: draft => ({ value: draft.marks }),
    async onSubmit(changed) {
      const undo = await markMatches(store, changed);

      navigation.goBack();
      offerUndo(
        t('changes.updated', { count: Object.keys(changed).length }),
        undo
      );
    }
  });
  const { marks } = form.draft;

  return {
    form,
    sessions: sessions.filter(({ total }) => total !== null),
    toggle({ id, isMatch }: SessionSummary) {
      haptic('selection');
      form.update({
        marks: id in marks ? omit(marks, [id]) : { ...marks, [id]: !isMatch }
      });
    },
    cancel: () => navigation.goBack()
  };
}
