import type { SQL } from 'drizzle-orm';
import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

interface RowsResult extends PgQueryResultHKT {
  type: Record<'rows', this['row'][]>;
}

/**
 * Either engine, or a transaction on it. Inside a transaction use only the transaction: the
 * embedded engine has one connection, so a query on the outer one would wait for ever.
 */
export type Database = PgDatabase<RowsResult>;

export interface OpenDatabase {
  db: Database;
  close(): Promise<void>;
}

export type ReportError = (error: unknown) => void;

/** For what the query builder cannot say. The engines differ on bigint, so select none. */
export async function rowsOf<Row>(db: Database, query: SQL): Promise<Row[]> {
  return (await db.execute(query)).rows as Row[];
}
