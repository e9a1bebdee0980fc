import type { Receipt, Row } from '@shooting/sync/protocol/apply-operations';
import { recordKey } from '@shooting/sync/protocol/messages';
import {
  rowOf,
  storedRowOf,
  type Page,
  type PageQuery,
  type RecordAddress
} from '@shooting/sync/service/record-table';
import { and, eq, getTableColumns, gt, lt, lte, sql } from 'drizzle-orm';
import type { Database } from '../database/database';
import { receipts, records } from './records.table';

const PAGE_BYTES = 2_000_000;

/** No stored id has other characters, and PostgreSQL refuses some of them. */
const STORABLE_ID = /^[\w-]+$/;

const { userId: _owner, ...rowColumns } = getTableColumns(records);

/** One array parameter a column keeps a statement the same size for any number of rows. */
function arrayOf<T>(
  items: readonly T[],
  type: 'text' | 'bigint',
  pick: (item: T) => string | number | null
) {
  return sql`${sql.param(items.map(pick))}::${sql.raw(type)}[]`;
}

export async function selectRows(
  db: Database,
  userId: string,
  addresses: readonly RecordAddress[]
): Promise<Row[]> {
  const wanted = new Set(addresses.map(recordKey));
  const storable = addresses.filter(({ id }) => STORABLE_ID.test(id));
  const rows = await db
    .select(rowColumns)
    .from(records)
    .where(
      and(
        eq(records.userId, userId),
        sql`${records.id} = any(${arrayOf(storable, 'text', ({ id }) => id)})`
      )
    );

  return rows.filter(row => wanted.has(recordKey(row))).map(rowOf);
}

export async function selectPage(
  db: Database,
  userId: string,
  { after, upTo, limit, kind }: PageQuery
): Promise<Page> {
  const above = (rev: number) =>
    and(
      eq(records.userId, userId),
      gt(records.rev, rev),
      lte(records.rev, upTo),
      kind && eq(records.kind, kind)
    );
  const size = sql`coalesce(octet_length(${records.data}), 0)`;
  const candidates = db
    .select({
      ...rowColumns,
      bytesBefore:
        sql`sum(${size}) over (order by ${records.rev} rows unbounded preceding) - ${size}`.as(
          'bytes_before'
        )
    })
    .from(records)
    .where(above(after))
    .orderBy(records.rev)
    .limit(limit)
    .as('candidates');
  const rows = await db
    .select({
      kind: candidates.kind,
      id: candidates.id,
      rev: candidates.rev,
      editRev: candidates.editRev,
      forkRev: candidates.forkRev,
      data: candidates.data,
      deletedAt: candidates.deletedAt
    })
    .from(candidates)
    .where(lt(candidates.bytesBefore, PAGE_BYTES))
    .orderBy(candidates.rev);
  const last = rows.at(-1)?.rev ?? upTo;

  return {
    rows,
    remaining: last < upTo ? await db.$count(records, above(last)) : 0
  };
}

export async function upsertRows(
  db: Database,
  userId: string,
  changed: readonly Row[]
): Promise<void> {
  const rows = changed.map(storedRowOf);

  await db.execute(sql`
    insert into ${records} (user_id, kind, id, rev, edit_rev, fork_rev, data, deleted_at)
    select ${userId}::uuid, * from unnest(
      ${arrayOf(rows, 'text', row => row.kind)},
      ${arrayOf(rows, 'text', row => row.id)},
      ${arrayOf(rows, 'bigint', row => row.rev)},
      ${arrayOf(rows, 'bigint', row => row.editRev)},
      ${arrayOf(rows, 'bigint', row => row.forkRev)},
      ${arrayOf(rows, 'text', row => row.data)},
      ${arrayOf(rows, 'text', row => row.deletedAt)})
    on conflict (user_id, id, kind) do update set
      rev = excluded.rev, edit_rev = excluded.edit_rev, fork_rev = excluded.fork_rev,
      data = excluded.data, deleted_at = excluded.deleted_at`);
}

export async function selectReceipts(
  db: Database,
  userId: string,
  opIds: readonly string[]
): Promise<Receipt[]> {
  const wanted = arrayOf(opIds, 'text', opId => JSON.stringify(opId));
  const found = await db
    .select()
    .from(receipts)
    .where(
      and(eq(receipts.userId, userId), sql`${receipts.opId} = any(${wanted})`)
    );

  return found.map(({ opId, rev, editRev }) => ({
    opId: JSON.parse(opId) as string,
    rev,
    editRev
  }));
}

export async function insertReceipts(
  db: Database,
  userId: string,
  added: readonly Receipt[],
  nowMs: number
): Promise<void> {
  await db.execute(sql`
    insert into ${receipts} (user_id, created_at, op_id, rev, edit_rev)
    select ${userId}::uuid, ${new Date(nowMs).toISOString()}::timestamptz, * from unnest(
      ${arrayOf(added, 'text', receipt => JSON.stringify(receipt.opId))},
      ${arrayOf(added, 'bigint', receipt => receipt.rev)},
      ${arrayOf(added, 'bigint', receipt => receipt.editRev)})`);
}
