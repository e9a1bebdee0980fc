import type { RangeAddress } from '@shooting/api/scoreboard';
import {
  and,
  eq,
  getTableColumns,
  isNotNull,
  notExists,
  sql
} from 'drizzle-orm';
import type { Database } from '../../database/database';
import {
  scoreboardLinks as links,
  scoreboardRanges as ranges,
  type Link,
  type RangeRow
} from '../scoreboard.table';

export const LEASE_MS = 12_000;

type RangeId = Pick<RangeRow, 'provider' | 'key'>;

const IS_FREE = sql<boolean>`coalesce(${ranges.leaseEndsAt} < now(), true)`;

export function toRangeKey({ club, range }: RangeAddress): string {
  return `${club}/${range}`;
}

export function parseRangeKey(key: string): RangeAddress {
  const [club = '', range = ''] = key.split('/');

  return { club, range };
}

function isRange({ provider, key }: RangeId) {
  return and(eq(ranges.provider, provider), eq(ranges.key, key));
}

function isFollower(provider: string, key: string) {
  return and(
    isNotNull(links.follow),
    eq(links.externalUserId, key),
    eq(links.provider, provider),
    eq(links.status, 'linked')
  );
}

export function selectFollowers(
  db: Database,
  { provider, key }: RangeId
): Promise<Link[]> {
  return db.select().from(links).where(isFollower(provider, key));
}

export async function selectRange(
  db: Database,
  id: RangeId
): Promise<RangeRow | undefined> {
  const [range] = await db.select().from(ranges).where(isRange(id));

  return range;
}

export function selectRanges(db: Database, provider: string) {
  return db
    .select({ ...getTableColumns(ranges), isFree: IS_FREE })
    .from(ranges)
    .where(eq(ranges.provider, provider));
}

/** Has the range's owner bring every follower up to date. Gives the number that it will answer with. */
export async function askRange(db: Database, id: RangeId): Promise<number> {
  const [range] = await db
    .insert(ranges)
    .values(id)
    .onConflictDoUpdate({
      target: [ranges.provider, ranges.key],
      set: { asked: sql`${ranges.asked} + 1` }
    })
    .returning();

  return range?.asked ?? 1;
}

/** Renews this process's leases, and takes those that nobody holds. */
export async function leaseRanges(
  db: Database,
  provider: string,
  owner: string
): Promise<void> {
  await db
    .update(ranges)
    .set({
      owner,
      leaseEndsAt: sql`now() + ${LEASE_MS} * interval '1 millisecond'`
    })
    .where(
      and(
        eq(ranges.provider, provider),
        sql`(${ranges.owner} = ${owner} or ${IS_FREE})`
      )
    );
}

/** With no owner given, anybody's. */
export async function releaseRanges(
  db: Database,
  provider: string,
  owner?: string
): Promise<void> {
  await db
    .update(ranges)
    .set({ owner: null, leaseEndsAt: null })
    .where(
      and(
        eq(ranges.provider, provider),
        owner ? eq(ranges.owner, owner) : undefined
      )
    );
}

export async function updateRange(
  db: Database,
  range: RangeRow,
  changes: Partial<RangeRow>
): Promise<void> {
  await db
    .update(ranges)
    .set(changes)
    .where(and(isRange(range), eq(ranges.owner, range.owner ?? '')));
}

export async function deleteUnfollowedRange(
  db: Database,
  range: RangeRow
): Promise<void> {
  await db
    .delete(ranges)
    .where(
      and(
        isRange(range),
        eq(ranges.asked, range.asked),
        notExists(
          db.select().from(links).where(isFollower(range.provider, range.key))
        )
      )
    );
}
