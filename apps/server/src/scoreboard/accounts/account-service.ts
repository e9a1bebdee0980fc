import { parseInput } from '@shooting/api/parse-input';
import {
  credentialsSchema,
  type ScoreboardLink
} from '@shooting/api/scoreboard';
import type { Database } from '../../database/database';
import type { LinkService } from '../link-service';
import type { Link } from '../scoreboard.table';
import { countExercises, selectSkipped } from './exercises.repository';
import { BATCH_SIZE } from './import-queue';
import { linkAccount } from './link-account';
import { startPoller } from './poller';
import type { AccountContext } from './sync-run';

async function describeImport(
  db: Database,
  link: Link
): Promise<Partial<ScoreboardLink>> {
  const { total, queued, skipped, failing, imported } = await countExercises(
    db,
    link
  );
  const isImporting =
    link.sealedTokens &&
    (!(link.checkedAt ?? link.lastSyncAt) || queued > BATCH_SIZE);

  return {
    progress: isImporting
      ? { done: total - queued, total: link.fullListAt ? total : null }
      : null,
    skipped: (skipped > 0 ? await selectSkipped(db, link) : []).map(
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
    skippedCount: skipped,
    waiting: failing + (link.problem ? queued : 0),
    importedCount: imported
  };
}

export function startAccountService(context: AccountContext): LinkService {
  return {
    ...startPoller(context),
    link: (caller, request) =>
      linkAccount(context, caller, parseInput(credentialsSchema, request)),
    describe: link => describeImport(context.db, link)
  };
}
