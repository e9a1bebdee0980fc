import type { GearUse } from '@shooting/domain/gear/last-used-gear';
import { importedSessionId } from '@shooting/domain/schemas/derived-ids';
import type { Session } from '@shooting/domain/schemas/session.schema';
import { isSightersOnly } from '@shooting/domain/scoreboard/review';
import { summariseSession } from '@shooting/domain/sessions/session-summary';
import type { Row } from '@shooting/sync/protocol/apply-operations';
import type { RecordWriter } from '@shooting/sync/service/record-table';
import { defaultGear } from './default-gear';
import {
  recordAttempt,
  selectVersions,
  type Attempt
} from './exercises.repository';
import { historyWith } from './history';
import { updatedSession } from './imported-session';
import { updateLink, withLinkLock } from './links.repository';
import type { Exercise } from './provider';
import type { SyncRun } from './sync-run';

export interface Fetched {
  listing: Exercise;
  attempt: Attempt;
  /** Missing when the attempt failed. */
  session?: Session;
}

function needsReview(session: Session): boolean {
  return (
    session.disciplineCode === null ||
    isSightersOnly(summariseSession('', session))
  );
}

/** Raises each row's `rev` but never its `editRev`, so no edit of the user's can conflict with it. */
async function writeSessions(
  writer: RecordWriter,
  sessions: { kind: 'sessions'; id: string; session: Session }[],
  gearUses: readonly GearUse[]
) {
  const stored = new Map(
    (await writer.rows(sessions)).map(row => [row.id, row])
  );
  const counts = { added: 0, updated: 0, toReview: 0 };
  const rows: Row[] = [];
  let { lastRev } = writer.counter;

  for (const { kind, id, session } of sessions) {
    const row = stored.get(id);
    const update = row?.data && updatedSession(row.data as Session, session);

    if (!row) {
      const data = {
        ...(await defaultGear(writer, gearUses, session)),
        ...session
      };

      rows.push({ kind, id, rev: ++lastRev, editRev: 0, forkRev: 0, data });
      counts.added += 1;
      counts.toReview += Number(needsReview(session));
    } else if (update) {
      // A deleted session stays deleted, but is current if the user restores it.
      rows.push({ ...row, rev: ++lastRev, data: update });
      counts.updated += Number(!row.deletedAt);
    }
  }

  await writer.save({ ...writer.counter, lastRev }, rows, []);

  return counts;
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
        userId,
        batch.map(({ listing }) => listing)
      );
      const latest = batch.filter(
        ({ listing }) => versions.get(listing.externalId) === listing.version
      );
      const written = await writeSessions(
        writer,
        latest.flatMap(({ listing, session }) =>
          session
            ? {
                kind: 'sessions',
                id: importedSessionId(
                  userId,
                  link.provider,
                  listing.externalId
                ),
                session
              }
            : []
        ),
        gearUses
      );

      for (const attempt of new Set(latest.map(each => each.attempt))) {
        const ids = latest.flatMap(each =>
          each.attempt === attempt ? each.listing.externalId : []
        );

        await recordAttempt(db, userId, ids, attempt);
      }

      if (written.added + written.updated > 0) {
        const at = new Date(context.now()).toISOString();

        await updateLink(db, link, {
          history: historyWith(current, { at, ...written })
        });
      }

      return written;
    }
  );

  total.added += counts.added;
  total.updated += counts.updated;
}
