import { TimerRunSection } from '@/features/timer/components/timer-run-section';
import { TimerSetupSection } from '@/features/timer/components/timer-setup-section';
import { useTimerRun } from '@/features/timer/hooks/use-timer-run';

export function TimerScreen() {
  const [run] = useTimerRun();

  return run ? <TimerRunSection run={run} /> : <TimerSetupSection />;
}
