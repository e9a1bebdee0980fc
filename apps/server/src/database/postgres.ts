import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { MIGRATIONS_DIR } from '../paths';
import { SetupError } from '../settings';
import type { OpenDatabase, ReportError } from './database';

const MIGRATION_LOCK = 0x53_48_4f_54;
const CONNECT_TIMEOUT_MS = 10_000;

/** Processes that start together take turns, and the later ones find nothing left to do. */
async function migrateUnderLock(pool: pg.Pool): Promise<void> {
  const client = await pool.connect().catch((error: NodeJS.ErrnoException) => {
    throw new SetupError(
      `DATABASE_URL: cannot connect (${error.message || error.code}).`
    );
  });

  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIR });
  } finally {
    // Ending the connection frees the lock.
    client.release(true);
  }
}

export async function openPostgres(
  connectionString: string,
  connections: number,
  report: ReportError
): Promise<OpenDatabase> {
  const pool = new pg.Pool({
    connectionString,
    max: connections,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS
  });

  // Unheard, a connection that the database drops would end the process.
  pool.on('connect', client => client.on('error', report));
  pool.on('error', () => undefined);

  try {
    await migrateUnderLock(pool);
  } catch (error) {
    await pool.end();
    throw error;
  }

  return { db: drizzle(pool), close: () => pool.end() };
}
