import {
  joinCelebrations,
  type Celebration
} from '@shooting/domain/progress/celebration';
import { useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import {
  announceCelebration,
  describeCelebration
} from '@/features/progress/celebration.service';
import { getProgressTracker } from '@/features/progress/progress-tracker.repository';
import { useToday } from '@/lib/use-today';
import { useAccount } from '@/store/use-account';

const SHOWN_MS = 7000;
const NOTHING: Celebration = { records: [], goals: [] };

/** What is being celebrated now. */
export function useCelebration() {
  const { store, user } = useAccount();
  const tracker = getProgressTracker(store);
  const checkAt = useSyncExternalStore(tracker.subscribe, tracker.nextCheckAt);
  const [shown, setShown] = useState(NOTHING);
  const isAnnounced = useRef(false);
  const today = useToday();

  useEffect(
    () =>
      tracker.subscribe(later => {
        if (later) {
          setShown(earlier => joinCelebrations(earlier, later));
        }
      }),
    [tracker]
  );

  useEffect(() => tracker.checkWaiting(), [tracker, today]);

  useEffect(() => {
    if (checkAt === undefined) {
      return;
    }

    const check = () => tracker.checkWaiting();
    // An interval, in case the first tick comes a moment early. It sleeps with the app.
    const timer = setInterval(check, Math.max(1000, checkAt - Date.now()));
    const foreground = AppState.addEventListener('change', check);

    return () => {
      clearInterval(timer);
      foreground.remove();
    };
  }, [tracker, checkAt]);

  useEffect(() => {
    const headline = describeCelebration(shown);

    // A long download comes in several batches, which share one celebration.
    if (headline && !isAnnounced.current) {
      announceCelebration(user.id, headline).catch(console.warn);
    }

    isAnnounced.current = headline !== undefined;

    if (headline) {
      const timer = setTimeout(() => setShown(NOTHING), SHOWN_MS);

      return () => clearTimeout(timer);
    }
  }, [shown, user.id]);

  return {
    headline: describeCelebration(shown),
    otherRecords: shown.records.length - 1,
    dismiss: () => setShown(NOTHING)
  };
}
