import { ApiError } from '@shooting/sync/service/api-error';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { MIGRATIONS_DIR } from '../paths';
import { SetupError, type ServerSettings } from '../settings';
import type { Database, OpenDatabase, ReportError } from './database';
import { isDatabaseOutage } from './outage';

const MIGRATION_LOCK = 0x53_48_4f_54;
const CONNECT_TIMEOUT_MS = 10_000;

/** Processes that start together take turns, and the later ones find nothing left to do. */
async function migrateUnderLock(pool: pg.Pool): Promise<void> {
  const client = await pool.connect();

  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIR });
  } finally {
    // Ending the connection frees the lock.
    client.release(true);
  }
}

function createPool(config: pg.PoolConfig, report: ReportError): pg.Pool {
  const pool = new pg.Pool({
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECT_TIMEOUT_MS,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    ...config
  });

  // Unheard, a connection that the database drops would end the process.
  pool.on('connect', client => client.on('error', report));
  pool.on('error', () => undefined);

  return pool;
}

/**
 * Drizzle's own transaction never returns a connection whose BEGIN failed, and returns one whose
 * ROLLBACK failed as if it were sound. Here a connection is reused only after a clean ending.
 */
function wrapPool(pool: pg.Pool): Database {
  const db = drizzle(pool);

  db.transaction = async (work, config) => {
    const client = await pool.connect();
    let isBroken = false;
    let outage: unknown;

    try {
      return await drizzle(client).transaction(async transaction => {
        try {
          return await work(transaction);
        } catch (error) {
          // Otherwise ROLLBACK would wait out a second timeout.
          if (isDatabaseOutage(error)) {
            outage = error;
            void client.end();
          }

          throw error;
        }
      }, config);
    } catch (error) {
      isBroken = !(error instanceof ApiError);
      throw outage ?? error;
    } finally {
      client.release(isBroken);
    }
  };

  return db;
}

function limitWaits(seconds: number): pg.PoolConfig {
  return {
    connectionTimeoutMillis: seconds * 1000,
    query_timeout: seconds * 1000,
    // The database may never hear that a connection was given up, and would keep its locks.
    onConnect: client =>
      client.query(
        `select set_config('lock_timeout', $1, false), set_config('idle_in_transaction_session_timeout', $2, false)`,
        [`${seconds}s`, `${seconds * 2}s`]
      )
  };
}

export async function openPostgres(
  { databaseUrl, databaseConnections, databaseTimeoutSeconds }: ServerSettings,
  report: ReportError
): Promise<OpenDatabase> {
  const config = { connectionString: databaseUrl, max: databaseConnections };
  const untimed = createPool(config, report);
  const timed = createPool(
    { ...config, ...limitWaits(databaseTimeoutSeconds) },
    report
  );

  await untimed.query('select 1').catch((error: NodeJS.ErrnoException) => {
    throw new SetupError(
      `DATABASE_URL: cannot connect (${error.message || error.code}).`
    );
  });

  return {
    db: wrapPool(timed),
    untimedDb: wrapPool(untimed),
    migrate: () => migrateUnderLock(untimed),
    async close() {
      await Promise.all([timed.end(), untimed.end()]);
    }
  };
}
