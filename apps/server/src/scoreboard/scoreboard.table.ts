import type {
  FollowedRange,
  Gap,
  HistoryEntry,
  LinkProblem,
  LinkStatus,
  SkippedExercise
} from '@shooting/api/scoreboard';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  foreignKey,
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
import type { Follow } from './ranges/follow-lanes';
import type { HeldCard } from './ranges/held-card';

const optionalInstant = (name: string) =>
  timestamp(name, { withTimezone: true });

export interface StoredFollow
  extends Follow, Pick<FollowedRange, 'clubName' | 'rangeName'> {
  gaps: Gap[];
  /** Running counts, from which a sync tells what came while it waited. */
  added: number;
  updated: number;
}

export const scoreboardLinks = pgTable(
  'scoreboard_links',
  {
    userId: ownerColumn(),
    /** New with each sign-in, so that a sync begun under an earlier one can write nothing. */
    signInId: uuid('sign_in_id').notNull(),
    provider: text('provider').notNull(),
    externalUserId: text('external_user_id').notNull(),
    accountName: text('account_name').notNull(),
    status: text('status').$type<Exclude<LinkStatus, 'unlinked'>>().notNull(),
    problem: text('problem').$type<LinkProblem>(),
    /** Null once the link has expired, and for a range. */
    sealedTokens: text('sealed_tokens'),
    /** When a sync last left nothing waiting. */
    lastSyncAt: optionalInstant('last_sync_at'),
    /** When a sync last ran to its end, even with exercises waiting. */
    checkedAt: optionalInstant('checked_at'),
    /** When the whole list was last read to its end. */
    fullListAt: optionalInstant('full_list_at'),
    /** Where an unfinished reading of the whole list goes on. */
    listOffset: integer('list_offset'),
    /** Also the lease: a sync moves it ahead, so the link falls due again if its process dies. */
    nextPollAt: optionalInstant('next_poll_at'),
    failures: integer('failures').notNull().default(0),
    history: jsonb('history').$type<HistoryEntry[]>().notNull().default([]),
    /** For a range, whose key is then the `externalUserId`. */
    follow: jsonb('follow').$type<StoredFollow>()
  },
  table => [
    primaryKey({ columns: [table.userId, table.provider] }),
    index('scoreboard_links_due').on(table.nextPollAt),
    index('scoreboard_links_followers')
      .on(table.externalUserId)
      .where(sql`${table.follow} is not null`)
  ]
);

/** Every exercise that the provider has listed. It is the queue of an import, so a kill loses nothing. */
export const scoreboardExercises = pgTable(
  'scoreboard_exercises',
  {
    userId: uuid('user_id').notNull(),
    /** The default is for backups made when there was no other. */
    provider: text('provider').notNull().default('sius'),
    externalId: text('external_id').notNull(),
    listing: jsonb('listing').$type<Exercise>().notNull(),
    startedAt: bigint('started_at', { mode: 'number' }).notNull(),
    isBackfill: boolean('is_backfill').notNull(),
    /** New or changed, and not tried since. */
    isQueued: boolean('is_queued').notNull(),
    /** When to fetch it again although the list shows no change. */
    retryAt: optionalInstant('retry_at'),
    attempts: integer('attempts').notNull(),
    problem: text('problem').$type<SkippedExercise['reason']>(),
    /** When its present run of failures began. */
    failedAt: optionalInstant('failed_at'),
    /** The provider no longer lists it. */
    isRemoved: boolean('is_removed').notNull().default(false)
  },
  table => [
    primaryKey({ columns: [table.userId, table.provider, table.externalId] }),
    foreignKey({
      name: 'scoreboard_exercises_link_fk',
      columns: [table.userId, table.provider],
      foreignColumns: [scoreboardLinks.userId, scoreboardLinks.provider]
    }).onDelete('cascade'),
    index('scoreboard_exercises_open')
      .on(table.userId, table.startedAt)
      .where(sql`${table.isQueued} or ${table.retryAt} is not null`)
  ]
);

/** Each range that somebody follows. The process that holds its lease is the only one to read it. */
export const scoreboardRanges = pgTable(
  'scoreboard_ranges',
  {
    provider: text('provider').notNull(),
    key: text('key').notNull(),
    owner: uuid('owner'),
    /** By the database's clock, which all processes share. */
    leaseEndsAt: optionalInstant('lease_ends_at'),
    /** Any process raises `asked`. The owner copies it once every follower is up to date. */
    asked: integer('asked').notNull().default(1),
    answered: integer('answered').notNull().default(0),
    isSending: boolean('is_sending').notNull().default(false),
    problem: text('problem').$type<LinkProblem>(),
    /** When its lanes were last seen. */
    seenAt: optionalInstant('seen_at'),
    /** When it was last seen, or known not to be sending. */
    checkedAt: optionalInstant('checked_at')
  },
  table => [primaryKey({ columns: [table.provider, table.key] })]
);

/** The followed cards of the last weeks. They outlive the link, so that linking again doubles none. */
export const scoreboardCards = pgTable(
  'scoreboard_cards',
  {
    userId: ownerColumn(),
    provider: text('provider').notNull(),
    id: uuid('id').notNull(),
    rangeKey: text('range_key').notNull(),
    claim: text('claim').$type<HeldCard['claim']>().notNull(),
    changedAt: timestamp('changed_at', { withTimezone: true }).notNull(),
    card: jsonb('card').$type<HeldCard>().notNull()
  },
  table => [primaryKey({ columns: [table.userId, table.id] })]
);

export type RangeRow = typeof scoreboardRanges.$inferSelect;
export type LinkKey = Pick<Link, 'userId' | 'provider'>;
export type Link = typeof scoreboardLinks.$inferSelect;
export type QueuedExercise = typeof scoreboardExercises.$inferSelect;
