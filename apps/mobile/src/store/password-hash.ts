import { scryptAsync } from '@noble/hashes/scrypt.js';
import { bytesToHex } from '@noble/hashes/utils.js';

/** scrypt, with the cost that it was made with. */
export interface PasswordHash {
  cost: { N: number; r: number; p: number };
  salt: string;
  hash: string;
}

/** 16 MB. A phone interprets the code, so one pass takes it longer than five take a browser. */
const COST = { N: 2 ** 14, r: 8, p: process.env.EXPO_OS === 'web' ? 5 : 1 };

/** Works in slices, between which the screen draws. */
export async function hashPassword(
  password: string,
  salt: string,
  cost = COST
): Promise<PasswordHash> {
  const hash = await scryptAsync(password.normalize('NFKC'), salt, cost);

  return { cost, salt, hash: bytesToHex(hash) };
}

export async function isPassword(
  password: string,
  { cost, salt, hash }: PasswordHash
): Promise<boolean> {
  return (await hashPassword(password, salt, cost)).hash === hash;
}
