import {
  and,
  desc,
  eq,
  gte,
  inArray,
  isNotNull,
  isNull,
  lte,
  sql
} from 'drizzle-orm';
import type { Database } from '../database/database';
import type { Exercise } from './provider';
import {
  scoreboardExercises as exercises,
  type QueuedExercise
} from './scoreboard.table';

const MOST_SKIPPED_SHOWN = 10;

/** The version that is on record for each of these exercises. */
export async function selectVersions(
  db: Database,
  userId: string,
  wanted: readonly Pick<Exercise, 'externalId'>[]
): Promise<Map<string, string>> {
  const rows = await db
    .select({
      externalId: exercises.externalId,
      version: sql<string>`${exercises.listing} ->> 'version'`
    })
    .from(exercises)
    .where(
      and(
        eq(exercises.userId, userId),
        inArray(
          exercises.externalId,
          wanted.map(({ externalId }) => externalId)
        )
      )
    );

  return new Map(rows.map(row => [row.externalId, row.version]));
}

export async function queueExercises(
  db: Database,
  userId: string,
  listed: readonly Exercise[],
  isBackfill: boolean
): Promise<void> {
  const queued = { isBackfill, isQueued: true, retryAt: null, attempts: 0 };

  await db
    .insert(exercises)
    .values(
      listed.map(listing => ({
        ...queued,
        userId,
        externalId: listing.externalId,
        listing,
        startedAt: listing.startedAt ?? 0
      }))
    )
    .onConflictDoUpdate({
      target: [exercises.userId, exercises.externalId],
      set: {
        ...queued,
        listing: sql`excluded.listing`,
        startedAt: sql`excluded.started_at`
      }
    });
}

export async function queueFailed(db: Database, userId: string): Promise<void> {
  await db
    .update(exercises)
    .set({ isQueued: true })
    .where(and(eq(exercises.userId, userId), isNotNull(exercises.problem)));
}

/**
 * The list does not show every correction, so these are fetched again when it next names them.
 * One that the provider has removed is never named, and so is not asked for.
 */
export async function forgetVersions(
  db: Database,
  userId: string,
  startedFrom = 0
): Promise<void> {
  await db
    .update(exercises)
    .set({ listing: sql`${exercises.listing} || '{"version": ""}'::jsonb` })
    .where(
      and(
        eq(exercises.userId, userId),
        gte(exercises.startedAt, startedFrom),
        eq(exercises.isQueued, false),
        isNull(exercises.problem)
      )
    );
}

/** Newest first, so that today's training never waits behind old history. */
export function selectQueued(
  db: Database,
  userId: string,
  limit: number
): Promise<QueuedExercise[]> {
  return db
    .select()
    .from(exercises)
    .where(and(eq(exercises.userId, userId), sql`${exercises.isQueued}`))
    .orderBy(desc(exercises.startedAt))
    .limit(limit);
}

/** With no time given, those that are not yet due come too. */
export function selectRetries(
  db: Database,
  userId: string,
  dueBy: number | undefined
): Promise<QueuedExercise[]> {
  return db
    .select()
    .from(exercises)
    .where(
      and(
        eq(exercises.userId, userId),
        eq(exercises.isQueued, false),
        dueBy === undefined
          ? isNotNull(exercises.retryAt)
          : lte(exercises.retryAt, new Date(dueBy))
      )
    )
    .orderBy(exercises.retryAt);
}

export type Attempt = Pick<QueuedExercise, 'retryAt' | 'attempts' | 'problem'>;

export async function recordAttempt(
  db: Database,
  userId: string,
  externalIds: string[],
  attempt: Attempt
): Promise<void> {
  await db
    .update(exercises)
    .set({ ...attempt, isQueued: false })
    .where(
      and(
        eq(exercises.userId, userId),
        inArray(exercises.externalId, externalIds)
      )
    );
}

export async function countExercises(db: Database, userId: string) {
  const [counts] = await db
    .select({
      total: sql`count(*)`.mapWith(Number),
      queued: sql`count(*) filter (where ${exercises.isQueued})`.mapWith(
        Number
      ),
      skipped: sql`count(${exercises.problem})`.mapWith(Number)
    })
    .from(exercises)
    .where(eq(exercises.userId, userId));

  return counts ?? { total: 0, queued: 0, skipped: 0 };
}

export function selectSkipped(
  db: Database,
  userId: string
): Promise<QueuedExercise[]> {
  return db
    .select()
    .from(exercises)
    .where(and(eq(exercises.userId, userId), isNotNull(exercises.problem)))
    .orderBy(desc(exercises.startedAt))
    .limit(MOST_SKIPPED_SHOWN);
}
