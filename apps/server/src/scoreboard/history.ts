import type { HistoryEntry } from '@shooting/api/scoreboard';
import type { Link } from './scoreboard.table';

const MAX_ENTRIES = 8;
const SAME_TRAINING_MS = 3_600_000;

/** One entry for a whole import, however many batches it takes, and one for a training as it grows. */
export function addToHistory(
  { history, lastSyncAt, checkedAt, follow }: Link,
  entry: HistoryEntry
): HistoryEntry[] {
  const [last, ...earlier] = history;

  const finishedAt = (checkedAt ?? lastSyncAt)?.getTime() ?? 0;

  if (last && !follow && Date.parse(last.at) > finishedAt) {
    return [
      {
        at: entry.at,
        added: last.added + entry.added,
        updated: last.updated + entry.updated,
        toReview: last.toReview + entry.toReview,
        removed: (last.removed ?? 0) + (entry.removed ?? 0) || undefined
      },
      ...earlier
    ];
  }

  const isSameTraining =
    last?.added === 0 &&
    entry.added === 0 &&
    !last.removed &&
    last.updated === entry.updated &&
    Date.parse(entry.at) - Date.parse(last.at) < SAME_TRAINING_MS;

  return [entry, ...(isSameTraining ? earlier : history)].slice(0, MAX_ENTRIES);
}
