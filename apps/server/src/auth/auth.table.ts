import {
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid
} from 'drizzle-orm/pg-core';
import { ownerColumn } from '../account/users.table';
import { instantColumn } from '../database/columns';

/** A pair of tokens. Refreshing adds the next generation of the same sign-in. */
export const grants = pgTable(
  'grants',
  {
    refreshHash: text('refresh_hash').primaryKey(),
    accessHash: text('access_hash').notNull().unique(),
    userId: ownerColumn(),
    signInId: uuid('sign_in_id').notNull(),
    /** Part of each refresh token, and good only for signing out. A token without one is known by its hash. */
    family: text('family').notNull(),
    deviceName: text('device_name'),
    signedInAt: timestamp('signed_in_at', { withTimezone: true }),
    generation: integer('generation').notNull(),
    issuedAt: instantColumn('issued_at')
  },
  table => [
    index('grants_by_user').on(table.userId, table.signInId),
    index('grants_by_family').on(table.family)
  ]
);

export type StoredGrant = typeof grants.$inferSelect;

/** Counts for rate limits, in the database so that every server process sees the same ones. */
export const attempts = pgTable(
  'attempts',
  {
    subject: text('subject').notNull(),
    address: text('address').notNull(),
    count: integer('count').notNull(),
    endsAt: instantColumn('ends_at')
  },
  table => [primaryKey({ columns: [table.subject, table.address] })]
);
