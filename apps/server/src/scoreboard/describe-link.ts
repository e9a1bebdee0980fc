import type { ScoreboardLink } from '@shooting/sync/protocol/scoreboard';
import type { Database } from '../database/database';
import { countExercises, selectSkipped } from './exercises.repository';
import { BATCH_SIZE } from './import-queue';
import { selectLink } from './links.repository';

/** All that the user may see of their link. */
export async function describeLink(
  db: Database,
  userId: string,
  providerName: string | null
): Promise<ScoreboardLink> {
  const link = await selectLink(db, userId);
  const { total, queued, skipped } = await countExercises(db, userId);
  const isImporting =
    providerName &&
    link?.sealedTokens &&
    (link.lastSyncAt === null || queued > BATCH_SIZE);

  return {
    status: link?.status ?? 'unlinked',
    lastSyncAt: link?.lastSyncAt?.toISOString() ?? null,
    providerName,
    accountName: link?.accountName ?? null,
    problem: link?.problem ?? null,
    progress: isImporting
      ? { done: total - queued, total: link.fullListAt ? total : null }
      : null,
    history: link?.history ?? [],
    skipped: (skipped > 0 ? await selectSkipped(db, userId) : []).map(
      ({ listing, problem }) => ({
        externalId: listing.externalId,
        name: listing.name,
        date:
          listing.startedAt === null
            ? null
            : new Date(listing.startedAt).toISOString(),
        reason: problem ?? 'unreadable'
      })
    ),
    skippedCount: skipped
  };
}
