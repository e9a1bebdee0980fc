import { getTableName, sql } from 'drizzle-orm';
import { z } from 'zod';
import { attempts, grants } from '../auth/auth.table';
import { queryRows, type Database } from '../database/database';
import { secretKeys } from '../secret-key.table';

export const FORMAT = 'shooting-sport-training backup';

/** A backup is JSON lines: this header, then batches of rows, then the end mark. Either engine reads it. */
export const headerSchema = z.object({
  format: z.literal(FORMAT),
  migrations: z.int()
});

export const batchSchema = z.object({
  table: z.string(),
  rows: z.array(z.looseObject({})).min(1)
});

export const END_MARK = '{"end":true}';

const MAX_BATCH_BYTES = 1_000_000;

/** A larger row makes a batch of its own. */
export function* splitByBytes<Row>(
  rows: Iterable<Row>,
  countBytes: (row: Row) => number
): Generator<Row[]> {
  let batch: Row[] = [];
  let total = 0;

  for (const row of rows) {
    const bytes = countBytes(row);

    if (batch.length > 0 && total + bytes > MAX_BATCH_BYTES) {
      yield batch;
      batch = [];
      total = 0;
    }

    batch.push(row);
    total += bytes;
  }

  if (batch.length > 0) {
    yield batch;
  }
}

/** Old tokens would sign in again a device that has signed out since, and the key stays with its server. */
const LEFT_OUT: string[] = [grants, attempts, secretKeys].map(getTableName);

/** Asked of the database, so that a new table cannot be forgotten. Each comes after those that it refers to. */
export async function listBackupTables(db: Database): Promise<string[]> {
  const tables = await queryRows<{ name: string }>(
    db,
    sql`with recursive tables (id, depth) as (
        select oid, 0 from pg_class
        where relkind = 'r' and relnamespace = current_schema()::regnamespace
        union
        select conrelid, depth + 1 from pg_constraint join tables on confrelid = id
        where conrelid <> confrelid)
      select relname as name from tables join pg_class on oid = id
      group by relname order by max(depth), relname`
  );

  return tables
    .map(({ name }) => name)
    .filter(name => !LEFT_OUT.includes(name));
}

export function countMigrations(db: Database): Promise<number> {
  return db.$count(sql`drizzle.__drizzle_migrations`);
}
