import type { Firing } from '@shooting/domain/gear/gear-usage';
import {
  publicViewOf,
  type PublicKind
} from '@shooting/domain/public-api/public-records';
import type { Fields } from '@shooting/domain/public-api/public-shape';
import type { Row } from '../protocol/apply-operations';
import { refusal } from './api-error';
import { rowOf, type RecordReader } from './record-table';
import { readFirings, type FiringsCache } from './session-firings';

/** A session with its shots as objects is about 10 KB. */
const PAGE_ITEMS = 200;

export interface Collection<Records extends RecordReader = RecordReader> {
  records: Records;
  userId: string;
  kind: PublicKind;
  firingsCache: FiringsCache;
}

async function firingsOf({
  records,
  userId,
  firingsCache
}: Collection): Promise<readonly Firing[]> {
  const firings = await readFirings(records, firingsCache.get(userId));

  firingsCache.set(userId, firings);

  return firings.newestFirst;
}

async function publicItems(
  collection: Collection,
  rows: readonly Row[]
): Promise<Fields[]> {
  const { userId, kind } = collection;
  const hasFirearm = kind === 'firearms' && rows.some(row => row.data);
  const view = publicViewOf(hasFirearm ? await firingsOf(collection) : []);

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
