import {
  index,
  integer,
  pgTable,
  primaryKey,
  text,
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
    generation: integer('generation').notNull(),
    issuedAt: instantColumn('issued_at')
  },
  table => [index('grants_by_user').on(table.userId, table.signInId)]
);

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
