import type { TimerRun } from '@shooting/domain/timer/run';
import { useTimerReading } from '@/features/timer/hooks/use-timer-reading';
import { useTimerRun } from '@/features/timer/hooks/use-timer-run';
import { useTimerSignals } from '@/features/timer/hooks/use-timer-signals';
import { useReloadHold } from '@/lib/reload-holds';

/** A reloaded page makes no sound until it is touched. */
function RunHold({ run }: { run: TimerRun }) {
  useReloadHold(useTimerReading(run).status !== 'finished');

  return null;
}

/** A running timer goes on signalling whichever screen is open. */
export function TimerHost() {
  const [run] = useTimerRun();

  useTimerSignals();

  return run && <RunHold run={run} />;
}
