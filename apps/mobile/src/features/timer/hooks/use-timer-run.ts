import type { TimerRun } from '@shooting/domain/timer/run';
import { useLocalValue } from '@/store/use-records';

export function useTimerRun() {
  return useLocalValue<TimerRun>('timer-run');
}
