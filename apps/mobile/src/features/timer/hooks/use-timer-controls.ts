import {
  pauseRun,
  repeatSeries,
  resumeRun,
  skipStep,
  type TimerRun
} from '@shooting/domain/timer/run';
import { useTranslation } from 'react-i18next';
import { useTimerRun } from '@/features/timer/hooks/use-timer-run';
import { attempt, offerUndo } from '@/lib/actions';

export function useTimerControls(run: TimerRun) {
  const { t } = useTranslation('timer');
  const [, saveRun] = useTimerRun();
  const control = (change: typeof pauseRun) => () =>
    attempt(() => saveRun(change(run, Date.now())));

  return {
    pause: control(pauseRun),
    resume: control(resumeRun),
    repeat: control(repeatSeries),
    skip: control(skipStep),
    close: () => attempt(() => saveRun(undefined)),
    stop: () =>
      attempt(async () => {
        await saveRun(undefined);
        offerUndo(t('stopped'), () => saveRun(run));
      })
  };
}
