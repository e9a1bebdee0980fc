import type { HistoryEntry } from '@shooting/sync/protocol/scoreboard';
import type { Link } from './scoreboard.table';

const MOST_ENTRIES = 8;
const SAME_TRAINING_MS = 3_600_000;

/** One entry for a whole import, however many batches it takes, and one for a training as it grows. */
export function historyWith(
  { history, lastSyncAt }: Link,
  entry: HistoryEntry
): HistoryEntry[] {
  const [last, ...earlier] = history;

  if (last && Date.parse(last.at) > (lastSyncAt?.getTime() ?? 0)) {
    return [
      {
        at: entry.at,
        added: last.added + entry.added,
        updated: last.updated + entry.updated,
        toReview: last.toReview + entry.toReview
      },
      ...earlier
    ];
  }

  const isSameTraining =
    last?.added === 0 &&
    entry.added === 0 &&
    last.updated === entry.updated &&
    Date.parse(entry.at) - Date.parse(last.at) < SAME_TRAINING_MS;

  return [entry, ...(isSameTraining ? earlier : history)].slice(
    0,
    MOST_ENTRIES
  );
}
