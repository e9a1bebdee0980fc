import type { Receipt, Row } from '@shooting/sync/protocol/apply-operations';
import {
  recordKey,
  type RecordAddress
} from '@shooting/sync/protocol/messages';
import type { Counter } from '@shooting/sync/service/epochs';
import {
  PAGE_BYTES,
  parseRow,
  type Page,
  type PageQuery,
  type StoredRow
} from '@shooting/sync/service/record-table';
import { and, count, eq, gt, lte, sql } from 'drizzle-orm';
import { users } from '../account/users.table';
import { queryRows, type Database } from '../database/database';
import { receipts, records } from './records.table';

/** No stored id has other characters, and PostgreSQL refuses some of them. */
const STORABLE_ID = /^[\w-]+$/;

/** A row's columns, of the table or of a subquery on it. */
function pickRowFields<Source extends Record<keyof StoredRow, unknown>>(
  source: Source
): Pick<Source, keyof StoredRow> {
  return {
    kind: source.kind,
    id: source.id,
    rev: source.rev,
    editRev: source.editRev,
    forkRev: source.forkRev,
    data: source.data,
    deletedAt: source.deletedAt,
    editIds: source.editIds,
    firstReceipt: source.firstReceipt,
    expiresAt: source.expiresAt
  };
}

/**
 * One parameter a column keeps a statement the same size for any number of rows. The values are
 * names, numbers and JSON, which are never empty and hold no line break, so nothing needs escaping.
 */
function toSqlArray<T>(
  items: readonly T[],
  type: 'text' | 'bigint',
  pick: (item: T) => string | number | null
) {
  return sql`string_to_array(${items.map(pick).join('\n')}::text, chr(10), '')::${sql.raw(type)}[]`;
}

/**
 * Probes the key once an address, as `selectReceipts` does. Given a list instead, the planner
 * expects an average user and reads all of this one's rows.
 */
function probeRows(
  db: Database,
  userId: string,
  addresses: readonly RecordAddress[]
) {
  const wanted = addresses.filter(({ id }) => STORABLE_ID.test(id));
  const found = db
    .select(pickRowFields(records))
    .from(records)
    .where(
      and(
        eq(records.userId, userId),
        eq(records.id, sql`wanted.id`),
        eq(records.kind, sql`wanted.kind`)
      )
    )
    .limit(1)
    .as('found');

  return {
    wanted: sql`unnest(${toSqlArray(wanted, 'text', ({ id }) => id)}, ${toSqlArray(wanted, 'text', ({ kind }) => kind)}) as wanted (id, kind)`,
    found
  };
}

export async function selectRows(
  db: Database,
  userId: string,
  addresses: readonly RecordAddress[]
): Promise<Row[]> {
  const { wanted, found } = probeRows(db, userId, addresses);
  const rows = await db
    .select(pickRowFields(found))
    .from(wanted)
    .crossJoinLateral(found);

  return rows.map(parseRow);
}

/** In bytes, by `recordKey`. */
export async function selectSizes(
  db: Database,
  userId: string,
  addresses: readonly RecordAddress[]
): Promise<Map<string, number>> {
  const { wanted, found } = probeRows(db, userId, addresses);
  const rows = await db
    .select({
      kind: found.kind,
      id: found.id,
      bytes: sql<number>`coalesce(octet_length(${found.data}), 0)`
    })
    .from(wanted)
    .crossJoinLateral(found);

  return new Map(rows.map(row => [recordKey(row), row.bytes]));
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
  const size = sql`coalesce(octet_length(data), 0)`;
  // The query builder takes longer to map a page than the database does to find it.
  const rows = await queryRows<StoredRow>(
    db,
    sql`
    select kind, id, rev::float8, edit_rev::float8 as "editRev", fork_rev::float8 as "forkRev", data,
      deleted_at as "deletedAt", edit_ids as "editIds", expires_at::float8 as "expiresAt"
    from (
      select *, sum(${size}) over (order by rev rows unbounded preceding) - ${size} as bytes_before
      from (select * from ${records} where ${above(after)} order by rev limit ${limit}) first_rows
    ) candidates
    where bytes_before < ${PAGE_BYTES} order by candidates.rev`
  );
  const last = rows.at(-1)?.rev ?? upTo;

  if (last >= upTo) {
    return { rows, remaining: 0 };
  }

  const [{ remaining = 0, nextEnd = undefined } = {}] = await db
    .select({
      remaining: count(),
      nextEnd:
        sql`(array_agg(${records.rev} order by ${records.rev}))[${rows.length}::int]`.mapWith(
          Number
        )
    })
    .from(records)
    .where(above(last));

  return { rows, remaining, ...(remaining > rows.length && { nextEnd }) };
}

export async function selectReceipts(
  db: Database,
  userId: string,
  opIds: readonly string[]
): Promise<Receipt[]> {
  const wanted = toSqlArray(opIds, 'text', opId => JSON.stringify(opId));
  const found = db
    .select()
    .from(receipts)
    .where(
      and(eq(receipts.userId, userId), eq(receipts.opId, sql`wanted.op_id`))
    )
    .limit(1)
    .as('found');
  const rows = await db
    .select({ opId: found.opId, rev: found.rev, editRev: found.editRev })
    .from(sql`unnest(${wanted}) as wanted (op_id)`)
    .crossJoinLateral(found);

  return rows.map(({ opId, rev, editRev }) => ({
    opId: JSON.parse(opId) as string,
    rev,
    editRev
  }));
}

interface Changes {
  rows: readonly StoredRow[];
  receipts: readonly Receipt[];
}

/** One statement, which is on its way when this returns, so the caller can work meanwhile. */
export function saveChanges(
  db: Database,
  userId: string,
  { rows, receipts: added }: Changes,
  nowMs: number
): Promise<unknown> {
  return db
    .execute(
      sql`
    with stored as (
      insert into ${records} (user_id, kind, id, rev, edit_rev, fork_rev, data, deleted_at,
        edit_ids, first_receipt, expires_at)
      select ${userId}::uuid, * from unnest(
        ${toSqlArray(rows, 'text', row => row.kind)},
        ${toSqlArray(rows, 'text', row => row.id)},
        ${toSqlArray(rows, 'bigint', row => row.rev)},
        ${toSqlArray(rows, 'bigint', row => row.editRev)},
        ${toSqlArray(rows, 'bigint', row => row.forkRev)},
        ${toSqlArray(rows, 'text', row => row.data)},
        ${toSqlArray(rows, 'text', row => row.deletedAt)},
        ${toSqlArray(rows, 'text', row => row.editIds)},
        ${toSqlArray(rows, 'text', row => row.firstReceipt ?? null)},
        ${toSqlArray(rows, 'bigint', row => row.expiresAt)})
      on conflict (user_id, id, kind) do update set
        rev = excluded.rev, edit_rev = excluded.edit_rev, fork_rev = excluded.fork_rev,
        data = excluded.data, deleted_at = excluded.deleted_at,
        edit_ids = excluded.edit_ids, expires_at = excluded.expires_at
    )
    insert into ${receipts} (user_id, created_at, op_id, rev, edit_rev)
    select ${userId}::uuid, ${new Date(nowMs).toISOString()}::timestamptz, * from unnest(
      ${toSqlArray(added, 'text', receipt => JSON.stringify(receipt.opId))},
      ${toSqlArray(added, 'bigint', receipt => receipt.rev)},
      ${toSqlArray(added, 'bigint', receipt => receipt.editRev)})
    on conflict do nothing`
    )
    .execute();
}

/** Once a transaction, since each version of the user's row slows the key checks of later inserts. Gives the account's size. */
export async function saveCounter(
  db: Database,
  userId: string,
  { epoch, lastRev, restores }: Counter
): Promise<number> {
  const [user] = await db
    .update(users)
    .set({ epoch, lastRev, restores })
    .where(eq(users.id, userId))
    .returning({ storedBytes: users.storedBytes });

  return user?.storedBytes ?? 0;
}
