import type { Firing } from '@shooting/domain/gear/gear-usage';
import { getFiring } from '@shooting/domain/public-api/session-firing';
import type { Session } from '@shooting/domain/schemas/session.schema';
import { newestFirst } from '@shooting/domain/sessions/session-summary';
import type { RecordReader } from '@shooting/sync/service/record-table';

const SESSIONS_AT_ONCE = 2000;

/** What round counts need of one user's live sessions. Never changed in place. */
export interface SessionFirings {
  epoch: number;
  /** Of the last session read. The user's counter may belong to a write that is then undone. */
  rev: number;
  newestFirst: readonly Firing[];
}

/** By user. It may forget any entry. */
export interface FiringsCache {
  get(userId: string): SessionFirings | undefined;
  set(userId: string, firings: SessionFirings): unknown;
}

/** Reads only the sessions that changed since an earlier result, whichever process changed them. */
export async function readFirings(
  reader: RecordReader,
  earlier: SessionFirings | undefined
): Promise<SessionFirings> {
  const { epoch, lastRev } = reader.counter;
  const known =
    earlier?.epoch === epoch && earlier.rev <= lastRev
      ? earlier
      : { epoch, rev: 0, newestFirst: [] };
  const changedIds = new Set<string>();
  const changed: Firing[] = [];
  let { rev } = known;

  for (let hasMore = true; hasMore;) {
    const { rows, remaining } = await reader.page({
      kind: 'sessions',
      after: rev,
      upTo: lastRev,
      limit: SESSIONS_AT_ONCE
    });

    for (const { id, data, deletedAt } of rows) {
      changedIds.add(id);

      if (data && !deletedAt) {
        changed.push(getFiring(id, JSON.parse(data) as Session));
        await reader.pause?.();
      }
    }

    rev = rows.at(-1)?.rev ?? rev;
    hasMore = remaining > 0;
  }

  return changedIds.size === 0
    ? known
    : {
        epoch,
        rev,
        newestFirst: known.newestFirst
          .filter(({ id }) => !changedIds.has(id))
          .concat(changed)
          .sort(newestFirst)
      };
}
