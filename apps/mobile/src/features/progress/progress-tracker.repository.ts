import { ProgressTracker } from '@shooting/domain/progress/progress-tracker';
import type { RecordStore } from '@shooting/sync/store/record-store';

const trackers = new WeakMap<RecordStore, ProgressTracker>();

/** The one tracker of a user's store. */
export function getProgressTracker(store: RecordStore): ProgressTracker {
  const tracker =
    trackers.get(store) ?? new ProgressTracker(store, () => Date.now());

  trackers.set(store, tracker);

  return tracker;
}
