import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createReadStream, createWriteStream, rmSync } from 'node:fs';
import { rename } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { PassThrough, pipeline as chain } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import { askServer } from '../control/ask-server';
import { getSnapshotDir } from '../control/control-file';
import type { Database } from '../database/database';
import { FolderInUseError, lockFile } from '../database/folder-lock';
import { openDatabase, withExistingDatabase } from '../database/open-database';
import { syncPath } from '../database/sync-path';
import { SetupError, type ServerSettings } from '../settings';
import { backUp } from './back-up';
import { createDecryption, createEncryption, type Cipher } from './encryption';
import { restoreBackup } from './restore';

/** Removes the path afterwards, also when the process exits half-way. */
async function withScratchPath(path: string, work: () => Promise<void>) {
  const remove = () => rmSync(path, { recursive: true, force: true });

  process.once('exit', remove);
  await work().finally(() => {
    process.off('exit', remove);
    remove();
  });
}

async function writeBackup(db: Database, encrypt: Cipher, file: string) {
  const gzip = createGzip();
  const written = pipeline(
    gzip,
    encrypt,
    createWriteStream(file, { mode: 0o600, flush: true })
  );
  const read = backUp(
    db,
    // Once the file has failed, as on a full disk, no drain will come.
    async line =>
      gzip.write(`${line}\n`) ||
      (gzip.destroyed ? written : once(gzip, 'drain'))
  ).finally(() => gzip.end());

  await Promise.allSettled([written, read]);
  await written.then(() => read);
}

/** A running server pauses only to copy its files, and this process does the rest. */
async function withSnapshot(
  inUse: FolderInUseError,
  work: (dataDir: string) => Promise<void>
): Promise<void> {
  const snapshot = getSnapshotDir(inUse.dataDir);
  const unlock = lockFile(join(inUse.dataDir, 'snapshot.lock'));

  if (!unlock) {
    throw new SetupError('Another backup is running.');
  }

  await withScratchPath(snapshot, async () => {
    await askServer(inUse, '/snapshot');
    await work(snapshot);
  }).finally(unlock);
}

/** The file gets its name only once whole, so a failed run leaves the last good backup. */
export async function backUpToFile(
  settings: ServerSettings,
  file: string
): Promise<void> {
  const encrypt = await createEncryption(settings);
  const draft = `${file}.${randomUUID()}.partial`;
  const writeDraft = (dataDir: string | null) =>
    withExistingDatabase({ ...settings, dataDir }, ({ untimedDb }) =>
      writeBackup(untimedDb, encrypt, draft)
    );

  await withScratchPath(draft, async () => {
    await writeDraft(settings.dataDir).catch((error: unknown) => {
      if (!(error instanceof FolderInUseError)) {
        throw error;
      }

      return withSnapshot(error, writeDraft);
    });
    await rename(draft, file);
    syncPath(dirname(file));
  });
}

/** Not with `readline`, which reads a thousand lines ahead however long they are. */
async function* readLines(file: string, decrypt: Cipher) {
  const text: AsyncIterable<string> = chain(
    createReadStream(file),
    decrypt,
    createGunzip(),
    new PassThrough({ encoding: 'utf8' }),
    () => undefined
  );
  let line = '';

  try {
    for await (const chunk of text) {
      const [rest, ...starts] = chunk.split('\n');

      line += rest;

      for (const start of starts) {
        yield line;
        line = start;
      }
    }
  } catch (error) {
    throw new SetupError(
      `${file} cannot be read as a backup: ${(error as Error).message}.`
    );
  }

  if (line) {
    yield line;
  }
}

export async function restoreFromFile(
  settings: ServerSettings,
  file: string
): Promise<void> {
  const decrypt = await createDecryption(settings, file);
  const { untimedDb: db, close } = await openDatabase(settings, console.error);

  await restoreBackup({ db, now: Date.now }, readLines(file, decrypt)).finally(
    close
  );
}
