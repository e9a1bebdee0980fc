import {
  createCipheriv,
  createDecipheriv,
  hkdfSync,
  randomBytes
} from 'node:crypto';
import type { ProviderTokens } from '../provider';

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** The access token is kept too, so that a poll by any process needs no refresh. */
export interface HeldTokens extends Omit<ProviderTokens, 'accessSeconds'> {
  accessEndsAt: number;
}

export function holdTokens(
  { accessSeconds, ...tokens }: ProviderTokens,
  now: number
): HeldTokens {
  return { ...tokens, accessEndsAt: now + accessSeconds * 1000 };
}

function deriveKey(secretKey: Buffer): Buffer {
  return Buffer.from(
    hkdfSync('sha256', secretKey, '', 'scoreboard tokens', 32)
  );
}

/** Bound to the user, so a value copied to another user's row does not open. */
export function sealTokens(
  secretKey: Buffer,
  userId: string,
  tokens: HeldTokens
): string {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(CIPHER, deriveKey(secretKey), nonce).setAAD(
    Buffer.from(userId)
  );
  const body = Buffer.concat([
    cipher.update(JSON.stringify(tokens)),
    cipher.final()
  ]);

  return Buffer.concat([nonce, cipher.getAuthTag(), body]).toString('base64');
}

/** Undefined when the value was sealed with another key or for another user. */
export function openTokens(
  secretKey: Buffer,
  userId: string,
  sealed: string
): HeldTokens | undefined {
  const bytes = Buffer.from(sealed, 'base64');
  const bodyStart = NONCE_BYTES + TAG_BYTES;

  try {
    const decipher = createDecipheriv(
      CIPHER,
      deriveKey(secretKey),
      bytes.subarray(0, NONCE_BYTES),
      { authTagLength: TAG_BYTES }
    )
      .setAAD(Buffer.from(userId))
      .setAuthTag(bytes.subarray(NONCE_BYTES, bodyStart));
    const text = Buffer.concat([
      decipher.update(bytes.subarray(bodyStart)),
      decipher.final()
    ]);

    return JSON.parse(text.toString()) as HeldTokens;
  } catch {
    return undefined;
  }
}
