import { isNotNull } from 'drizzle-orm';
import { randomBytes, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { link, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { users } from './account/users.table';
import { digest } from './auth/secrets';
import type { Database } from './database/database';
import { scoreboardLinks } from './scoreboard/scoreboard.table';
import { secretKeys } from './secret-key.table';
import { SetupError, type ServerSettings } from './settings';

const KEY_BYTES = 32;

/** Linked into place whole, so that processes which start together agree on one key. */
async function createKeyFile(file: string): Promise<void> {
  const draft = `${file}.${randomUUID()}`;

  await writeFile(draft, randomBytes(KEY_BYTES).toString('hex'), {
    mode: 0o600,
    flush: true
  });

  try {
    await link(draft, file);
  } catch (error) {
    if (!existsSync(file)) {
      throw error;
    }
  } finally {
    await rm(draft);
  }
}

async function readKeyFile(file: string): Promise<Buffer> {
  const key = Buffer.from(await readFile(file, 'utf8'), 'hex');

  if (key.length !== KEY_BYTES) {
    throw new SetupError(`${file} does not hold 64 hexadecimal digits.`);
  }

  return key;
}

async function readOrCreateKey(
  { secretKey, dataDir }: ServerSettings,
  isKeyNeeded: boolean
): Promise<{ key: Buffer; isNew?: boolean }> {
  if (secretKey) {
    return { key: Buffer.from(secretKey, 'hex') };
  }

  if (dataDir === null) {
    return { key: randomBytes(KEY_BYTES), isNew: true };
  }

  const file = join(dataDir, 'secret.key');
  const isNew = !existsSync(file);

  if (isNew && isKeyNeeded) {
    throw new SetupError(
      `${file} is missing, and scoreboard links are encrypted with it. Put it back, or set SECRET_KEY. If it is lost, write 64 new hexadecimal digits there (openssl rand -hex 32); users then link their scoreboards again.`
    );
  }

  if (isNew) {
    await mkdir(dataDir, { recursive: true, mode: 0o700 });
    await createKeyFile(file);
  }

  return { key: await readKeyFile(file), isNew };
}

/** Makes a key on the first start. It never replaces one that stored links need, and says when the key has changed. */
export async function loadSecretKey(
  settings: ServerSettings,
  db: Database
): Promise<Buffer> {
  const [last] = await db.select().from(secretKeys);
  const links = await db.$count(
    scoreboardLinks,
    isNotNull(scoreboardLinks.sealedTokens)
  );
  const { key, isNew } = await readOrCreateKey(
    settings,
    last !== undefined && links > 0
  );
  const fingerprint = digest(key.toString('hex'));

  if (last?.fingerprint === fingerprint) {
    return key;
  }

  if ((last || isNew) && (await db.$count(users)) > 0) {
    console.warn(
      'The secret key (secret.key or SECRET_KEY) is not the one that this database was used with. Users must link their scoreboards again.'
    );
  }

  await db.delete(secretKeys);
  await db.insert(secretKeys).values({ fingerprint }).onConflictDoNothing();

  return key;
}
