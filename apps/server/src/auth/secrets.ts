import { hash, verify } from '@node-rs/argon2';
import { normaliseRecoveryCode } from '@shooting/api/account-requests';
import { createHash, randomBytes, randomInt } from 'node:crypto';

/** Without the letters and digits that look alike. */
const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTVWXYZ23456789';
const CODE_GROUPS = 5;
const CODE_GROUP_LENGTH = 4;

/** Enough for a random secret, which cannot be guessed from its hash. */
export function digest(text: string): string {
  return createHash('sha256').update(text).digest('base64url');
}

export function generateSecret(): string {
  return randomBytes(24).toString('base64url');
}

/** Argon2id. Keyboards differ in how they compose a letter such as ñ, hence the normal form. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

/** Takes as long without an account as with one. */
export async function isPassword(
  password: string,
  passwordHash: string | undefined
): Promise<boolean> {
  if (passwordHash === undefined) {
    await hashPassword(password);

    return false;
  }

  return verify(passwordHash, password.normalize('NFKC'));
}

export function createRecoveryCode(): string {
  const letter = () => CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length));
  const group = () =>
    Array.from({ length: CODE_GROUP_LENGTH }, letter).join('');

  return Array.from({ length: CODE_GROUPS }, group).join('-');
}

export function hashRecoveryCode(code: string): string {
  return digest(normaliseRecoveryCode(code));
}
