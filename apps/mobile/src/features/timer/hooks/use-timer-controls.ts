import {
  finishRun,
  pauseRun,
  repeatSeries,
  resumeRun,
  skipStep,
  type TimerRun
} from '@shooting/domain/timer/run';
import { useTranslation } from 'react-i18next';
import { confirmDiscard } from '@/components/ui/confirm.store';
import { useTimerSheet } from '@/features/entry';
import { useTimerRun } from '@/features/timer/hooks/use-timer-run';
import { attempt, offerUndo, useAttempt } from '@/lib/actions';
import { useAppNavigation } from '@/lib/use-app-navigation';

export type TimerControls = ReturnType<typeof useTimerControls>;

export function useTimerControls(run: TimerRun) {
  const { t } = useTranslation('timer');
  const [, saveRun] = useTimerRun();
  const navigation = useAppNavigation();
  const { run: attemptOnce } = useAttempt();
  const sheet = useTimerSheet(
    run.discipline,
    typeof run.part === 'number' ? run.part : null,
    run.startedAt
  );
  const control = (change: typeof pauseRun) => () =>
    attempt(() => saveRun(change(run, Date.now())));

  return {
    pause: control(pauseRun),
    resume: control(resumeRun),
    repeat: control(repeatSeries),
    skip: control(skipStep),
    sheet,
    close: () =>
      attemptOnce(async () => {
        if (!(await sheet.confirmSave())) {
          return;
        }

        const id = sheet.hasScores && (await sheet.save());

        await saveRun(undefined);

        if (id) {
          navigation.replace('SessionDetail', { id });
        }
      }),
    discard: () =>
      attemptOnce(async () => {
        if (await confirmDiscard()) {
          await sheet.discard();
          await saveRun(undefined);
        }
      }),
    // With scores entered, the run ends where they can be saved.
    stop: () =>
      attempt(async () => {
        await saveRun(sheet.hasScores ? finishRun(run, Date.now()) : undefined);
        offerUndo(t('stopped'), () => saveRun(run));
      })
  };
}
