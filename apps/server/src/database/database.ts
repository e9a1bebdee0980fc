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

/** Where the embedded engine keeps its files. */
export interface DatabaseFolder {
  dataDir: string;
  /** Replaces another data folder with a consistent copy. Queries wait meanwhile. */
  copyTo(dataDir: string): Promise<void>;
}

export interface OpenDatabase {
  /** For requests: on PostgreSQL a query fails when its answer takes too long. */
  db: Database;
  /** For start-up and the operator's commands, which take as long as they need. */
  untimedDb: Database;
  folder?: DatabaseFolder;
  migrate(): Promise<void>;
  close(): Promise<void>;
}

export type ReportError = (error: unknown) => void;

/** For what the query builder cannot say. The engines differ on bigint, so select none. */
export async function queryRows<Row>(db: Database, query: SQL): Promise<Row[]> {
  return (await db.execute(query)).rows as Row[];
}
