import {
  and,
  between,
  desc,
  eq,
  gte,
  inArray,
  isNotNull,
  isNull,
  lte,
  sql
} from 'drizzle-orm';
import type { Database } from '../../database/database';
import type { Exercise } from '../provider';
import {
  scoreboardExercises as exercises,
  type LinkKey,
  type QueuedExercise
} from '../scoreboard.table';

const MAX_SKIPPED_SHOWN = 10;

/** A statement takes only so many parameters. */
export const ROWS_PER_STATEMENT = 500;

function belongsTo({ userId, provider }: LinkKey) {
  return and(eq(exercises.userId, userId), eq(exercises.provider, provider));
}

const NO_VERSION = sql`${exercises.listing} || '{"version": ""}'::jsonb`;

/** The version that is on record for each of these exercises. */
export async function selectVersions(
  db: Database,
  link: LinkKey,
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
        belongsTo(link),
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
  link: LinkKey,
  listed: readonly Exercise[],
  isBackfill: boolean
): Promise<void> {
  const queued = {
    isBackfill,
    isQueued: true,
    isRemoved: false,
    retryAt: null,
    attempts: 0
  };

  await db
    .insert(exercises)
    .values(
      listed.map(listing => ({
        ...queued,
        userId: link.userId,
        provider: link.provider,
        externalId: listing.externalId,
        listing,
        startedAt: listing.startedAt ?? 0
      }))
    )
    .onConflictDoUpdate({
      target: [exercises.userId, exercises.provider, exercises.externalId],
      set: {
        ...queued,
        listing: sql`excluded.listing`,
        startedAt: sql`excluded.started_at`
      }
    });
}

export async function queueFailed(db: Database, link: LinkKey): Promise<void> {
  await db
    .update(exercises)
    .set({ isQueued: true })
    .where(and(belongsTo(link), isNotNull(exercises.problem)));
}

/**
 * The list does not show every correction, so these are fetched again when it next names them.
 * One that the provider has removed is never named, and so is not asked for.
 */
export async function forgetVersions(
  db: Database,
  link: LinkKey,
  startedFrom = 0
): Promise<void> {
  await db
    .update(exercises)
    .set({ listing: NO_VERSION })
    .where(
      and(
        belongsTo(link),
        gte(exercises.startedAt, startedFrom),
        eq(exercises.isQueued, false),
        isNull(exercises.problem)
      )
    );
}

/** Newest first, so that today's training never waits behind old history. */
export function selectQueued(
  db: Database,
  link: LinkKey,
  limit: number
): Promise<QueuedExercise[]> {
  return db
    .select()
    .from(exercises)
    .where(and(belongsTo(link), sql`${exercises.isQueued}`))
    .orderBy(desc(exercises.startedAt))
    .limit(limit);
}

/** With no time given, those that are not yet due come too. */
export function selectRetries(
  db: Database,
  link: LinkKey,
  dueBy: number | undefined
): Promise<QueuedExercise[]> {
  return db
    .select()
    .from(exercises)
    .where(
      and(
        belongsTo(link),
        eq(exercises.isQueued, false),
        dueBy === undefined
          ? isNotNull(exercises.retryAt)
          : lte(exercises.retryAt, new Date(dueBy))
      )
    )
    .orderBy(exercises.retryAt);
}

export type Attempt = Pick<
  QueuedExercise,
  'retryAt' | 'attempts' | 'problem' | 'failedAt'
>;

export async function recordAttempt(
  db: Database,
  link: LinkKey,
  externalIds: string[],
  attempt: Attempt
): Promise<void> {
  await db
    .update(exercises)
    .set({ ...attempt, isQueued: false })
    .where(and(belongsTo(link), inArray(exercises.externalId, externalIds)));
}

/** Of the exercises that began in this period, those that the provider is thought to have. */
export async function selectListedIds(
  db: Database,
  link: LinkKey,
  from: number,
  to: number
): Promise<string[]> {
  const rows = await db
    .select({ id: exercises.externalId })
    .from(exercises)
    .where(
      and(
        belongsTo(link),
        between(exercises.startedAt, from, to),
        eq(exercises.isRemoved, false)
      )
    );

  return rows.map(({ id }) => id);
}

/** With no version, one that is listed again is fetched again. */
export async function markExercisesRemoved(
  db: Database,
  link: LinkKey,
  externalIds: string[]
): Promise<void> {
  await db
    .update(exercises)
    .set({
      isRemoved: true,
      isQueued: false,
      retryAt: null,
      problem: null,
      listing: NO_VERSION
    })
    .where(and(belongsTo(link), inArray(exercises.externalId, externalIds)));
}

export async function countExercises(db: Database, link: LinkKey) {
  const { isQueued, problem, retryAt } = exercises;
  const [counts] = await db
    .select({
      total: sql`count(*)`.mapWith(Number),
      queued: sql`count(*) filter (where ${isQueued})`.mapWith(Number),
      skipped: sql`count(${problem})`.mapWith(Number),
      imported:
        sql`count(*) filter (where not ${isQueued} and ${problem} is null)`.mapWith(
          Number
        ),
      failing:
        sql`count(${retryAt}) filter (where not ${isQueued} and ${problem} <> 'empty')`.mapWith(
          Number
        ),
      unreachable:
        sql`count(${retryAt}) filter (where ${problem} = 'unreachable')`.mapWith(
          Number
        )
    })
    .from(exercises)
    .where(and(belongsTo(link), eq(exercises.isRemoved, false)));

  return (
    counts ?? {
      total: 0,
      queued: 0,
      skipped: 0,
      imported: 0,
      failing: 0,
      unreachable: 0
    }
  );
}

export function selectSkipped(
  db: Database,
  link: LinkKey
): Promise<QueuedExercise[]> {
  return db
    .select()
    .from(exercises)
    .where(and(belongsTo(link), isNotNull(exercises.problem)))
    .orderBy(desc(exercises.startedAt))
    .limit(MAX_SKIPPED_SHOWN);
}
