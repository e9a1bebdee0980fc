import { once } from 'node:events';
import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import type { Database } from '../database/database';
import { openDatabase } from '../database/open-database';
import { SetupError, type ServerSettings } from '../settings';
import { backUp } from './back-up';
import { restoreBackup } from './restore';

async function withDatabase(
  settings: ServerSettings,
  work: (db: Database) => Promise<void>
) {
  const { db, close } = await openDatabase(settings, console.error);

  await work(db).finally(close);
}

async function writeBackup(db: Database, file: string): Promise<void> {
  const gzip = createGzip();
  const written = pipeline(
    gzip,
    createWriteStream(file, { mode: 0o600, flush: true })
  );

  await Promise.all([
    written,
    backUp(
      db,
      // Once the file has failed, as on a full disk, no drain will come.
      async line =>
        gzip.write(`${line}\n`) ||
        (gzip.destroyed ? written : once(gzip, 'drain'))
    ).finally(() => gzip.end())
  ]);
}

/** The file gets its name only once whole, so a failed run leaves the last good backup. */
export async function backUpToFile(
  settings: ServerSettings,
  file: string
): Promise<void> {
  const { databaseUrl, dataDir } = settings;
  const draft = `${file}.partial`;

  // Opening would make an empty database, and its backup would replace a good one.
  if (!databaseUrl && !existsSync(join(dataDir ?? '', 'database'))) {
    throw new SetupError(
      `There is no database in ${dataDir}. Set DATA_DIR or DATABASE_URL.`
    );
  }

  try {
    await withDatabase(settings, db => writeBackup(db, draft));
    await rename(draft, file);
  } finally {
    await rm(draft, { force: true });
  }
}

async function* linesOf(file: string): AsyncGenerator<string> {
  const input = createGunzip();

  createReadStream(file)
    .on('error', error => input.destroy(error))
    .pipe(input);

  try {
    yield* createInterface({ input });
  } catch (error) {
    throw new SetupError(
      `${file} cannot be read as a backup: ${(error as Error).message}.`
    );
  }
}

export function restoreFromFile(
  settings: ServerSettings,
  file: string
): Promise<void> {
  return withDatabase(settings, db =>
    restoreBackup({ db, now: Date.now }, linesOf(file))
  );
}
