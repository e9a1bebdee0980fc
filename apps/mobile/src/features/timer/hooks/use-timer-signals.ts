import { playCues, type Clock } from '@shooting/domain/timer/cues';
import { readRun, type TimerRun } from '@shooting/domain/timer/run';
import { useEffect } from 'react';
import { useTimerRun } from '@/features/timer/hooks/use-timer-run';
import { setTimerAlerts } from '@/features/timer/timer-alerts.service';
import { haptic } from '@/platform/haptics';
import { keepScreenAwake } from '@/platform/keep-awake';
import { watchForeground } from '@/platform/network';
import { notifications } from '@/platform/notifications';
import { tones } from '@/platform/tones';
import { useAccount } from '@/store/use-account';

const DEVICE_CLOCK: Clock = {
  now: () => Date.now(),
  after(delayMs, call) {
    const timeout = setTimeout(call, delayMs);

    return () => clearTimeout(timeout);
  }
};

function startSignals(userId: string, run: TimerRun): () => void {
  tones.prepare();

  let isLeftToAlerts = false;
  const allowSleep = keepScreenAwake();
  const stopWatching = watchForeground(isInFront => {
    isLeftToAlerts = !isInFront && notifications.canSchedule;
    setTimerAlerts(userId, isInFront ? undefined : run);
  });
  const stopCues = playCues(run, DEVICE_CLOCK, {
    onCue(cue) {
      // The app runs on for a moment in the background, where a cue would sound twice.
      if (!isLeftToAlerts) {
        tones.play(cue);
        haptic('heavy');
      }
    },
    onEnd: allowSleep
  });

  return () => {
    stopCues();
    stopWatching();
    allowSleep();
  };
}

/** Sound, vibration, a lit screen and, in the background, notifications, for as long as a timer runs. */
export function useTimerSignals(): void {
  const userId = useAccount().user.id;
  const [run] = useTimerRun();

  useEffect(() => {
    if (!run) {
      return;
    }

    // Those left from before the app was killed.
    setTimerAlerts(userId);

    return readRun(run, Date.now()).status === 'running'
      ? startSignals(userId, run)
      : undefined;
  }, [userId, run]);
}
