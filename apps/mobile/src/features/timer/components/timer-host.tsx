import { useTimerSignals } from '@/features/timer/hooks/use-timer-signals';

/** A running timer goes on signalling whichever screen is open. */
export function TimerHost() {
  useTimerSignals();

  return null;
}
