import { sql } from 'drizzle-orm';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { users } from '../account/users.table';
import { SetupError, type ServerSettings } from '../settings';
import type { Database, OpenDatabase, ReportError } from './database';

/** Only the engine in use is loaded. */
async function connect(
  settings: ServerSettings,
  report: ReportError
): Promise<OpenDatabase> {
  if (settings.databaseUrl) {
    const { openPostgres } = await import('./postgres');

    return openPostgres(settings, report);
  }

  const { openEmbedded } = await import('./embedded');

  return openEmbedded(settings.dataDir, report);
}

/** Opens and migrates the database, and makes it if it is new. */
export async function openDatabase(
  settings: ServerSettings,
  report: ReportError
): Promise<OpenDatabase> {
  const database = await connect(settings, report);

  try {
    await database.migrate();
  } catch (error) {
    await database.close();
    throw error;
  }

  return database;
}

async function hasAccounts(db: Database): Promise<boolean> {
  const tables = await db.$count(
    sql`pg_class`,
    sql`oid = to_regclass('users')`
  );

  return tables > 0 && (await db.$count(users)) > 0;
}

/** For the operator's commands, to which a database without accounts means a mistyped setting. Makes and migrates nothing. */
export async function withExistingDatabase<T>(
  settings: ServerSettings,
  work: (database: OpenDatabase) => Promise<T>
): Promise<T> {
  const { databaseUrl, dataDir } = settings;

  if (!databaseUrl && !existsSync(join(dataDir ?? '', 'database'))) {
    throw new SetupError(
      `There is no database in ${dataDir}. Set DATA_DIR or DATABASE_URL.`
    );
  }

  const database = await connect(settings, console.error);

  try {
    if (!(await hasAccounts(database.untimedDb))) {
      throw new SetupError(
        `The database is empty: it has no accounts. Check ${databaseUrl ? 'DATABASE_URL' : 'DATA_DIR'}.`
      );
    }

    return await work(database);
  } finally {
    await database.close();
  }
}
