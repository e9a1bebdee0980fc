import { DAY_MS } from '@shooting/domain/dates/plain-date';
import { chunk } from 'es-toolkit/array';
import { addToHistory } from '../history';
import { updateLink, withLinkLock } from '../links.repository';
import { markSessionsRemoved } from '../write-sessions';
import {
  markExercisesRemoved,
  ROWS_PER_STATEMENT,
  selectListedIds
} from './exercises.repository';
import type { SyncRun } from './sync-run';

/** The start of each exercise that a reading of the list named, in the list's order. */
export type Listed = Map<string, number | null>;

/** A list that is suddenly empty of more than this is a fault of the provider's. */
const MAX_REMOVED_BY_EMPTY_LIST = 5;

/** Marks what the provider no longer lists, within the period that this reading covered. */
export async function pointOutRemoved(
  { context, link, isListCutOff }: SyncRun,
  listed: Listed,
  { isFromStart, isToEnd }: { isFromStart: boolean; isToEnd: boolean }
): Promise<void> {
  const starts = [...listed.values()].filter(start => start !== null);
  // A list may be sorted by day alone, so the day at a cut may go on beyond it.
  const from = isToEnd ? 0 : (starts.at(-1) ?? NaN) + DAY_MS;
  const to = isFromStart
    ? Number.MAX_SAFE_INTEGER
    : (starts[0] ?? NaN) - DAY_MS;
  const known =
    from <= to && !isListCutOff
      ? await selectListedIds(context.db, link, from, to)
      : [];

  if (listed.size === 0 && known.length > MAX_REMOVED_BY_EMPTY_LIST) {
    return;
  }

  for (const ids of chunk(
    known.filter(id => !listed.has(id)),
    ROWS_PER_STATEMENT
  )) {
    await withLinkLock(context, link, async (db, current, writer) => {
      const removed = await markSessionsRemoved(writer, link, ids);
      const at = new Date(context.now()).toISOString();

      await markExercisesRemoved(db, link, ids);

      if (removed > 0) {
        await updateLink(db, link, {
          history: addToHistory(current, {
            at,
            added: 0,
            updated: 0,
            toReview: 0,
            removed
          })
        });
      }
    });
  }
}
