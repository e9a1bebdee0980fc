import type { Firing } from '@shooting/domain/gear/gear-usage';
import {
  isPublicWhenDeleted,
  createPublicView,
  type PublicKind
} from '@shooting/domain/public-api/public-records';
import type { Fields } from '@shooting/domain/public-api/public-shape';
import type { Row } from '@shooting/sync/protocol/apply-operations';
import { refusal } from '@shooting/sync/service/api-error';
import {
  PAGE_BYTES,
  parseRow,
  type RecordReader
} from '@shooting/sync/service/record-table';
import { readFirings, type FiringsCache } from './session-firings';

/** A session with its shots as objects is about 10 KB. */
const PAGE_ITEMS = 200;

export interface Collection<Records extends RecordReader = RecordReader> {
  records: Records;
  userId: string;
  kind: PublicKind;
  firingsCache: FiringsCache;
}

export async function loadFirings({
  records,
  userId,
  firingsCache
}: Collection): Promise<readonly Firing[]> {
  const firings = await readFirings(records, firingsCache.get(userId));

  firingsCache.set(userId, firings);

  return firings.newestFirst;
}

async function createItemView(
  collection: Collection,
  rows: readonly { data: unknown }[]
): Promise<(row: Row) => Fields> {
  const { userId, kind } = collection;
  const hasFirearm = kind === 'firearms' && rows.some(row => row.data);
  const view = createPublicView(
    hasFirearm ? await loadFirings(collection) : []
  );

  return ({ id, rev, data, deletedAt }) => ({
    id,
    rev,
    userId,
    deletedAt,
    ...(data &&
      (!deletedAt || isPublicWhenDeleted(kind, data)) &&
      view(kind, id, data))
  });
}

/** A page is measured as it is sent, since unpacked shots take ten times the room. */
export async function listRecords(collection: Collection, since = 0) {
  const { records, kind } = collection;
  const { lastRev } = records.counter;
  const { rows, remaining } = await records.page({
    kind,
    after: since,
    upTo: lastRev,
    limit: PAGE_ITEMS
  });
  const toItem = await createItemView(collection, rows);
  const encoder = new TextEncoder();
  const items: Fields[] = [];
  let bytes = 0;

  for (const row of rows) {
    const item = toItem(parseRow(row));

    items.push(item);
    bytes += encoder.encode(JSON.stringify(item)).length;

    if (bytes >= PAGE_BYTES) {
      break;
    }

    await records.pause?.();
  }

  const more = remaining > 0 || items.length < rows.length;
  const cursor = more ? (rows[items.length - 1]?.rev ?? since) : lastRev;

  return { items, cursor, more };
}

export async function readRecord(collection: Collection, id: string) {
  const { records, kind } = collection;
  const [row] = await records.rows([{ kind, id }]);

  if (!row) {
    throw refusal('not_found');
  }

  return (await createItemView(collection, [row]))(row);
}
