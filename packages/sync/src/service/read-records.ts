import type { Firing } from '@shooting/domain/gear/gear-usage';
import {
  publicViewOf,
  type PublicKind
} from '@shooting/domain/public-api/public-records';
import type { Fields } from '@shooting/domain/public-api/public-shape';
import { firingOf } from '@shooting/domain/public-api/session-firing';
import type { Session } from '@shooting/domain/schemas/session.schema';
import { newestFirst } from '@shooting/domain/sessions/session-summary';
import type { Row } from '../protocol/apply-operations';
import { refusal } from './api-error';
import { rowOf, type RecordReader } from './record-table';

/** A session with its shots as objects is about 10 KB. */
const PAGE_ITEMS = 200;
const SESSIONS_AT_ONCE = 2000;

export interface Collection<Records extends RecordReader = RecordReader> {
  records: Records;
  userId: string;
  kind: PublicKind;
}

async function readFirings(reader: RecordReader): Promise<Firing[]> {
  const firings: Firing[] = [];
  let after: number | undefined = 0;

  while (after !== undefined) {
    const { rows, remaining } = await reader.page({
      kind: 'sessions',
      after,
      upTo: reader.counter.lastRev,
      limit: SESSIONS_AT_ONCE
    });

    for (const { id, data, deletedAt } of rows) {
      if (data && !deletedAt) {
        firings.push(firingOf(id, JSON.parse(data) as Session));
      }
    }

    after = remaining > 0 ? rows.at(-1)?.rev : undefined;
  }

  return firings.sort(newestFirst);
}

async function publicItems(
  { records, userId, kind }: Collection,
  rows: readonly Row[]
): Promise<Fields[]> {
  const hasFirearm = kind === 'firearms' && rows.some(row => row.data);
  const view = publicViewOf(hasFirearm ? await readFirings(records) : []);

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
