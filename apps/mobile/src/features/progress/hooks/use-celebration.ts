import {
  withLaterRecords,
  type BeatenRecord
} from '@shooting/domain/progress/celebration';
import { useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { announceRecord } from '@/features/progress/celebration.service';
import { progressTrackerOf } from '@/features/progress/progress-tracker.repository';
import { useAccount } from '@/store/use-account';

const SHOWN_MS = 7000;

/** The records being celebrated now, the weightiest first. */
export function useCelebration() {
  const { store, user } = useAccount();
  const tracker = progressTrackerOf(store);
  const checkAt = useSyncExternalStore(tracker.subscribe, tracker.nextCheckAt);
  const [records, setRecords] = useState<readonly BeatenRecord[]>([]);
  const isAnnounced = useRef(false);

  useEffect(
    () =>
      tracker.subscribe(beaten => {
        if (beaten.length > 0) {
          setRecords(shown => withLaterRecords(shown, beaten));
        }
      }),
    [tracker]
  );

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
    const [headline] = records;

    // A long download comes in several batches, which share one celebration.
    if (headline && !isAnnounced.current) {
      announceRecord(user.id, headline).catch(console.warn);
    }

    isAnnounced.current = headline !== undefined;

    if (headline) {
      const timer = setTimeout(() => setRecords([]), SHOWN_MS);

      return () => clearTimeout(timer);
    }
  }, [records, user.id]);

  return { records, dismiss: () => setRecords([]) };
}
