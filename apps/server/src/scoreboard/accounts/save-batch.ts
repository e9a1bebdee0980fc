import type { GearUse } from '@shooting/domain/gear/last-used-gear';
import type { Card } from '@shooting/domain/import/card';
import {
  recordAttempt,
  selectVersions,
  type Attempt
} from './exercises.repository';
import { addToHistory } from '../history';
import { updateLink, withLinkLock } from '../links.repository';
import type { Exercise } from '../provider';
import type { SyncRun } from './sync-run';
import { writeSessions } from '../write-sessions';

export interface Fetched {
  listing: Exercise;
  attempt: Attempt;
  /** Missing when the attempt failed. */
  card?: Card;
}

/** The sessions, their place in the queue and the link's history commit together. */
export async function saveBatch(
  { context, link, counts: total }: SyncRun,
  batch: readonly Fetched[],
  gearUses: readonly GearUse[]
): Promise<void> {
  const { userId } = link;
  const counts = await withLinkLock(
    context,
    link,
    async (db, current, writer) => {
      // Another process may have seen a later version, which these shots must not replace.
      const versions = await selectVersions(
        db,
        link,
        batch.map(({ listing }) => listing)
      );
      const latest = batch.filter(
        ({ listing }) => versions.get(listing.externalId) === listing.version
      );
      const written = await writeSessions(
        writer,
        userId,
        latest.flatMap(({ card }) => card ?? []),
        async () => gearUses
      );

      for (const attempt of new Set(latest.map(each => each.attempt))) {
        const ids = latest.flatMap(each =>
          each.attempt === attempt ? each.listing.externalId : []
        );

        await recordAttempt(db, link, ids, attempt);
      }

      if (written.added + written.updated > 0) {
        const at = new Date(context.now()).toISOString();

        await updateLink(db, link, {
          history: addToHistory(current, { at, ...written })
        });
      }

      return written;
    }
  );

  total.added += counts.added;
  total.updated += counts.updated;
}
