import type {
  HistoryEntry,
  LinkProblem,
  LinkStatus,
  SkippedExercise
} from '@shooting/sync/protocol/scoreboard';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid
} from 'drizzle-orm/pg-core';
import { ownerColumn } from '../account/users.table';
import type { Exercise } from './provider';

const optionalInstant = (name: string) =>
  timestamp(name, { withTimezone: true });

export const scoreboardLinks = pgTable(
  'scoreboard_links',
  {
    userId: ownerColumn().primaryKey(),
    /** New with each sign-in, so that a sync begun under an earlier one can write nothing. */
    signInId: uuid('sign_in_id').notNull(),
    provider: text('provider').notNull(),
    externalUserId: text('external_user_id').notNull(),
    accountName: text('account_name').notNull(),
    status: text('status').$type<Exclude<LinkStatus, 'unlinked'>>().notNull(),
    problem: text('problem').$type<LinkProblem>(),
    /** Null once the link has expired. */
    sealedTokens: text('sealed_tokens'),
    lastSyncAt: optionalInstant('last_sync_at'),
    /** When the whole list was last read to its end. */
    fullListAt: optionalInstant('full_list_at'),
    /** Where an unfinished reading of the whole list goes on. */
    listOffset: integer('list_offset'),
    /** Also the lease: a sync moves it ahead, so the link falls due again if its process dies. */
    nextPollAt: optionalInstant('next_poll_at'),
    failures: integer('failures').notNull().default(0),
    history: jsonb('history').$type<HistoryEntry[]>().notNull().default([])
  },
  table => [index('scoreboard_links_due').on(table.nextPollAt)]
);

/** Every exercise that the provider has listed. It is the queue of an import, so a kill loses nothing. */
export const scoreboardExercises = pgTable(
  'scoreboard_exercises',
  {
    userId: uuid('user_id')
      .notNull()
      .references(() => scoreboardLinks.userId, { onDelete: 'cascade' }),
    externalId: text('external_id').notNull(),
    listing: jsonb('listing').$type<Exercise>().notNull(),
    startedAt: bigint('started_at', { mode: 'number' }).notNull(),
    isBackfill: boolean('is_backfill').notNull(),
    /** New or changed, and not tried since. */
    isQueued: boolean('is_queued').notNull(),
    /** When to fetch it again although the list shows no change. */
    retryAt: optionalInstant('retry_at'),
    attempts: integer('attempts').notNull(),
    problem: text('problem').$type<SkippedExercise['reason']>()
  },
  table => [
    primaryKey({ columns: [table.userId, table.externalId] }),
    index('scoreboard_exercises_open')
      .on(table.userId, table.startedAt)
      .where(sql`${table.isQueued} or ${table.retryAt} is not null`)
  ]
);

export type Link = typeof scoreboardLinks.$inferSelect;
export type QueuedExercise = typeof scoreboardExercises.$inferSelect;
