import { DEFAULT_DISCIPLINE } from '@shooting/domain/disciplines/built-in';
import { isSameJson } from '@shooting/domain/json';
import { createSetup, type TimerSetup } from '@shooting/domain/timer/presets';
import { startRun } from '@shooting/domain/timer/run';
import { useState } from 'react';
import { useTimerRun } from '@/features/timer/hooks/use-timer-run';
import { askForTimerAlerts } from '@/features/timer/timer-alerts.service';
import { useAttempt } from '@/lib/actions';
import { useCatalogue } from '@/store/catalogue';
import { useUserSettings } from '@/store/settings';
import { useLocalValue } from '@/store/use-records';

export function useTimerSetup() {
  const { mainDiscipline } = useUserSettings();
  const catalogue = useCatalogue();
  const [, saveRun] = useTimerRun();
  const [lastSetup, saveLastSetup] = useLocalValue<TimerSetup>('timer-setup');
  const [setup, choose] = useState(() => {
    const discipline =
      catalogue.find(lastSetup?.discipline.code) ??
      catalogue.find(mainDiscipline) ??
      DEFAULT_DISCIPLINE;

    return lastSetup && isSameJson(lastSetup.discipline, discipline)
      ? lastSetup
      : createSetup(discipline);
  });
  const { run: attemptOnce } = useAttempt();

  return {
    setup,
    choose,
    chooseDiscipline: (code: string) =>
      choose(createSetup(catalogue.find(code) ?? setup.discipline)),
    start: () =>
      attemptOnce(async () => {
        await askForTimerAlerts();
        await saveLastSetup(setup);
        await saveRun(startRun(setup, Date.now()));
      })
  };
}
