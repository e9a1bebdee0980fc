import { ProgressTracker } from '@shooting/domain/progress/progress-tracker';
import type { RecordStore } from '@shooting/sync/store/record-store';
import { DEVICE_CLOCK } from '@/lib/use-today';

const trackers = new WeakMap<RecordStore, ProgressTracker>();

/** The one tracker of a user's store. */
export function getProgressTracker(store: RecordStore): ProgressTracker {
  const tracker =
    trackers.get(store) ??
    new ProgressTracker(store, DEVICE_CLOCK.now, DEVICE_CLOCK.today);

  trackers.set(store, tracker);

  return tracker;
}
