import { defaultSetup, type TimerSetup } from '@shooting/domain/timer/presets';
import { startRun } from '@shooting/domain/timer/run';
import { useState } from 'react';
import { useTimerRun } from '@/features/timer/hooks/use-timer-run';
import { askForTimerAlerts } from '@/features/timer/timer-alerts.service';
import { useAttempt } from '@/lib/actions';
import { useUserSettings } from '@/store/settings';
import { useLocalValue } from '@/store/use-records';

export function useTimerSetup() {
  const { mainDiscipline } = useUserSettings();
  const [, saveRun] = useTimerRun();
  const [lastSetup, saveLastSetup] = useLocalValue<TimerSetup>('timer-setup');
  const [setup, choose] = useState(lastSetup ?? defaultSetup(mainDiscipline));
  const { run: attemptOnce } = useAttempt();

  return {
    setup,
    choose,
    start: () =>
      attemptOnce(async () => {
        await askForTimerAlerts();
        await saveLastSetup(setup);
        await saveRun(startRun(setup, Date.now()));
      })
  };
}
