import { pgTable, text } from 'drizzle-orm/pg-core';

/** A hash of the secret key that the server last started with, by which it notices another. */
export const secretKeys = pgTable('secret_keys', {
  fingerprint: text('fingerprint').primaryKey()
});
