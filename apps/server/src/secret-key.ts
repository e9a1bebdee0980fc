import { randomBytes, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { link, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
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

export async function loadSecretKey({
  secretKey,
  dataDir
}: ServerSettings): Promise<Buffer> {
  if (secretKey) {
    return Buffer.from(secretKey, 'hex');
  }

  if (dataDir === null) {
    return randomBytes(KEY_BYTES);
  }

  const file = join(dataDir, 'secret.key');

  if (!existsSync(file)) {
    await mkdir(dataDir, { recursive: true, mode: 0o700 });
    await createKeyFile(file);
  }

  const key = Buffer.from(await readFile(file, 'utf8'), 'hex');

  if (key.length !== KEY_BYTES) {
    throw new SetupError(`${file} does not hold 64 hexadecimal digits.`);
  }

  return key;
}
