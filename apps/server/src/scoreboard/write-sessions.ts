import type { GearUse } from '@shooting/domain/gear/last-used-gear';
import type { Session } from '@shooting/domain/schemas/session.schema';
import { isSightersOnly } from '@shooting/domain/scoreboard/review';
import { summariseSession } from '@shooting/domain/sessions/session-summary';
import type { Row } from '@shooting/sync/protocol/apply-operations';
import type { RecordWriter } from '@shooting/sync/service/record-table';
import { defaultGear } from './default-gear';
import { updatedSession } from './imported-session';

function needsReview(session: Session): boolean {
  return (
    session.disciplineCode === null ||
    isSightersOnly(summariseSession('', session))
  );
}

/** Raises each row's `rev` but never its `editRev`, so no edit of the user's can conflict with it. */
export async function writeSessions(
  writer: RecordWriter,
  sessions: readonly { id: string; session: Session }[],
  gearUses: readonly GearUse[] = []
) {
  const kind = 'sessions';
  const stored = new Map(
    (await writer.rows(sessions.map(({ id }) => ({ kind, id })))).map(row => [
      row.id,
      row
    ])
  );
  const counts = { added: 0, updated: 0, toReview: 0 };
  const rows: Row[] = [];
  let { lastRev } = writer.counter;

  for (const { id, session } of sessions) {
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
