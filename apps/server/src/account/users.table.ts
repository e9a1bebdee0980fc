import type { Restore } from '@shooting/sync/service/epochs';
import {
  bigint,
  integer,
  jsonb,
  pgTable,
  text,
  timestamp,
  uuid
} from 'drizzle-orm/pg-core';
import { instantColumn, revColumn } from '../database/columns';

export const users = pgTable('users', {
  id: uuid('id').primaryKey(),
  email: text('email').notNull().unique(),
  passwordHash: text('password_hash').notNull(),
  recoveryCodeHash: text('recovery_code_hash'),
  /** A one-time code from the operator. */
  resetCodeHash: text('reset_code_hash'),
  resetCodeEndsAt: timestamp('reset_code_ends_at', { withTimezone: true }),
  /** The size of the user's records. Triggers on that table keep it, whoever writes. */
  storedBytes: bigint('stored_bytes', { mode: 'number' }).notNull().default(0),
  /** Random, and the start of each of the user's tokens, so that one hash recognises them all. */
  tokenPrefix: text('token_prefix').notNull(),
  createdAt: instantColumn('created_at'),
  /** A row from an older database or backup takes the default, and its records are then upgraded. */
  recordFormat: integer('record_format').notNull().default(1),
  lastRev: revColumn('last_rev').default(0),
  epoch: revColumn('epoch').default(0),
  restores: jsonb('restores').$type<Restore[]>().notNull().default([])
});

/** All that is left of a deleted account. */
export const deletedAccounts = pgTable('deleted_accounts', {
  tokenPrefixHash: text('token_prefix_hash').primaryKey()
});

export type User = typeof users.$inferSelect;

/** The owner of a row, which goes when the account does. */
export const ownerColumn = () =>
  uuid('user_id')
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
