import {
  publicViewOf,
  type PublicKind
} from '@shooting/domain/public-api/public-records';
import type { Fields } from '@shooting/domain/public-api/public-shape';
import type { Session } from '@shooting/domain/schemas/session.schema';
import {
  newestFirst,
  summariseSession,
  type SessionSummary
} from '@shooting/domain/sessions/session-summary';
import type { Row } from '../protocol/apply-operations';
import { refusal } from './api-error';
import { rowOf, type RecordReader } from './record-table';

/** A session with its shots as objects is about 10 KB. */
const PAGE_ITEMS = 200;

export interface Collection<Records extends RecordReader = RecordReader> {
  records: Records;
  userId: string;
  kind: PublicKind;
}

async function sessionsFiredWith(
  reader: RecordReader,
  firearms: readonly Row[]
): Promise<SessionSummary[]> {
  const summaries: SessionSummary[] = [];
  let after = firearms.length > 0 ? 0 : undefined;

  while (after !== undefined) {
    const { rows, remaining } = await reader.page({
      kind: 'sessions',
      after,
      upTo: reader.counter.lastRev,
      limit: PAGE_ITEMS
    });

    for (const { id, data, deletedAt } of rows) {
      if (!deletedAt && firearms.some(firearm => data?.includes(firearm.id))) {
        summaries.push(summariseSession(id, JSON.parse(data ?? '') as Session));
      }
    }

    after = remaining > 0 ? rows.at(-1)?.rev : undefined;
  }

  return summaries.sort(newestFirst);
}

export async function publicItems(
  { records, userId, kind }: Collection,
  rows: readonly Row[]
): Promise<Fields[]> {
  const firearms = rows.filter(row => row.kind === 'firearms' && row.data);
  const view = publicViewOf(await sessionsFiredWith(records, firearms));

  return rows.map(({ id, rev, data, deletedAt }) => ({
    id,
    rev,
    userId,
    deletedAt,
    ...(data && view(kind, id, data))
  }));
}

export async function listRecords(collection: Collection, since = 0) {
  const { records, kind } = collection;
  const { lastRev } = records.counter;
  const { rows, remaining } = await records.page({
    kind,
    after: since,
    upTo: lastRev,
    limit: PAGE_ITEMS
  });
  const more = remaining > 0;

  return {
    items: await publicItems(collection, rows.map(rowOf)),
    cursor: more ? (rows.at(-1)?.rev ?? since) : lastRev,
    more
  };
}

export async function readRecord(collection: Collection, id: string) {
  const { records, kind } = collection;
  const [item] = await publicItems(
    collection,
    await records.rows([{ kind, id }])
  );

  if (!item) {
    throw refusal('not_found');
  }

  return item;
}
