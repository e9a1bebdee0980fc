import { open, readFile } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { SetupError, type ServerSettings } from '../settings';

type Bytes = AsyncIterable<Uint8Array>;

/** A stage of a stream pipeline. */
export type Cipher = (bytes: Bytes) => Bytes;

const AGE_HEADER = Buffer.from('age-encryption.org/');

const passThrough: Cipher = bytes => bytes;

function toCipher(
  transform: (
    bytes: ReadableStream<Uint8Array>
  ) => Promise<ReadableStream<Uint8Array>>
): Cipher {
  return async function* (bytes) {
    const source = Readable.toWeb(Readable.from(bytes));

    yield* await transform(source as ReadableStream<Uint8Array>);
  };
}

/** Encrypts in the age format when the operator has given a passphrase or public keys. */
export async function createEncryption({
  backupPassphrase,
  backupRecipients
}: ServerSettings): Promise<Cipher> {
  if (!backupPassphrase && !backupRecipients) {
    return passThrough;
  }

  if (backupPassphrase && backupRecipients) {
    throw new SetupError(
      'Set BACKUP_PASSPHRASE or BACKUP_RECIPIENTS, not both.'
    );
  }

  const encrypter = new (await import('age-encryption')).Encrypter();

  if (backupPassphrase) {
    encrypter.setPassphrase(backupPassphrase);
  }

  try {
    backupRecipients
      ?.split(',')
      .forEach(key => encrypter.addRecipient(key.trim()));
  } catch {
    throw new SetupError(
      'BACKUP_RECIPIENTS: Expected public keys that start with age1, separated by commas.'
    );
  }

  return toCipher(bytes => encrypter.encrypt(bytes));
}

async function isEncrypted(file: string): Promise<boolean> {
  const handle = await open(file);
  const { buffer } = await handle
    .read(Buffer.alloc(AGE_HEADER.length))
    .finally(() => handle.close());

  return buffer.equals(AGE_HEADER);
}

export async function createDecryption(
  { backupPassphrase, backupIdentityFile }: ServerSettings,
  file: string
): Promise<Cipher> {
  if (!(await isEncrypted(file))) {
    return passThrough;
  }

  if (!backupPassphrase && !backupIdentityFile) {
    throw new SetupError(
      `${file} is encrypted. Set BACKUP_PASSPHRASE or BACKUP_IDENTITY_FILE.`
    );
  }

  const decrypter = new (await import('age-encryption')).Decrypter();

  if (backupPassphrase) {
    decrypter.addPassphrase(backupPassphrase);
  }

  if (backupIdentityFile) {
    const keys = await readFile(backupIdentityFile, 'utf8');

    try {
      keys.match(/^[^#\s]+/gm)?.forEach(key => decrypter.addIdentity(key));
    } catch {
      throw new SetupError(
        'BACKUP_IDENTITY_FILE: Expected a file that age-keygen wrote.'
      );
    }
  }

  return toCipher(bytes =>
    decrypter.decrypt(bytes).catch(() => {
      throw new Error('the passphrase or key does not open it');
    })
  );
}
