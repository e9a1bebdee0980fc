import {
  readRun,
  type TimerReading,
  type TimerRun
} from '@shooting/domain/timer/run';
import { useEffect, useState } from 'react';
import { watchForeground } from '@/platform/network';

const SECOND_MS = 1000;

/** Renders again on each of the step's whole seconds, which is also where steps end. */
export function useTimerReading(run: TimerRun): TimerReading {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout> | undefined;

    function tick() {
      const instant = Date.now();
      const { status, stepElapsedMs } = readRun(run, instant);

      clearTimeout(timeout);
      setNow(instant);

      if (status === 'running') {
        timeout = setTimeout(tick, SECOND_MS - (stepElapsedMs % SECOND_MS));
      }
    }

    const stopWatching = watchForeground(tick);

    timeout = setTimeout(tick, 0);

    return () => {
      stopWatching();
      clearTimeout(timeout);
    };
  }, [run]);

  return readRun(run, now);
}
