import { randomUUID } from 'node:crypto';
import type { RecordWriter } from '@shooting/sync/service/record-table';
import { and, eq, isNotNull, lte, sql } from 'drizzle-orm';
import type { ServerContext } from '../context';
import type { Database } from '../database/database';
import { withUserLock } from '../records/user-records';
import { SCHEDULE } from './schedule';
import {
  scoreboardLinks as links,
  type Link,
  type LinkKey
} from './scoreboard.table';

/** The user unlinked or signed in again while a sync was under way. */
export class LinkReplacedError extends Error {
  override name = 'LinkReplacedError';
}

type SignIn = LinkKey &
  Pick<Link, 'externalUserId' | 'accountName'> &
  Partial<Pick<Link, 'sealedTokens' | 'follow'>>;

function isLink({ userId, provider }: LinkKey) {
  return and(eq(links.userId, userId), eq(links.provider, provider));
}

export async function selectLink(
  db: Database,
  key: LinkKey
): Promise<Link | undefined> {
  const [link] = await db.select().from(links).where(isLink(key));

  return link;
}

export function selectLinks(db: Database, userId: string): Promise<Link[]> {
  return db.select().from(links).where(eq(links.userId, userId));
}

/** The same account again keeps its history and what is known of its exercises. */
export function saveSignIn(
  context: ServerContext,
  signIn: SignIn
): Promise<void> {
  const fresh = {
    ...signIn,
    signInId: randomUUID(),
    status: 'linked' as const,
    problem: null,
    failures: 0,
    nextPollAt: new Date(context.now() + SCHEDULE.firstPollMs)
  };

  return withUserLock(context, signIn.userId, async (_, db) => {
    const earlier = await selectLink(db, signIn);

    if (earlier?.externalUserId !== signIn.externalUserId) {
      await db.delete(links).where(isLink(signIn));
    }

    await db
      .insert(links)
      .values(fresh)
      .onConflictDoUpdate({
        target: [links.userId, links.provider],
        set: fresh
      });
  });
}

export async function deleteLink(
  context: ServerContext,
  key: LinkKey
): Promise<void> {
  await withUserLock(context, key.userId, (_, db) =>
    db.delete(links).where(isLink(key))
  );
}

export async function updateLink(
  db: Database,
  link: Link,
  changes: Partial<Link>
): Promise<void> {
  const updated = await db
    .update(links)
    .set(changes)
    .where(and(isLink(link), eq(links.signInId, link.signInId)))
    .returning({ userId: links.userId });

  if (updated.length === 0) {
    throw new LinkReplacedError();
  }
}

/** Runs `work` under the user's lock and limits, with the link as it is now, unless it has been replaced. */
export function withLinkLock<T>(
  context: ServerContext,
  link: Link,
  work: (db: Database, current: Link, writer: RecordWriter) => Promise<T>
): Promise<T> {
  return withUserLock(
    context,
    link.userId,
    async (writer, db) => {
      const current = await selectLink(db, link);

      if (current?.signInId !== link.signInId) {
        throw new LinkReplacedError();
      }

      return work(db, current, writer);
    },
    context.settings.maxAccountMb
  );
}

/** Takes the lease whoever holds it. Two syncs at once repeat work but never a session. */
export async function leaseLink(
  { db, now }: ServerContext,
  key: LinkKey
): Promise<Link | undefined> {
  const [link] = await db
    .update(links)
    .set({ nextPollAt: new Date(now() + SCHEDULE.leaseMs) })
    .where(and(isLink(key), isNotNull(links.sealedTokens)))
    .returning();

  return link;
}

/** Takes the lease on the link that has been due the longest and that no other process is taking. */
export async function leaseDueLink(
  { db, now }: ServerContext,
  provider: string
): Promise<Link | undefined> {
  const due = db
    .select({ userId: links.userId })
    .from(links)
    .where(
      and(lte(links.nextPollAt, new Date(now())), eq(links.provider, provider))
    )
    .orderBy(links.nextPollAt)
    .limit(1)
    .for('update', { skipLocked: true });
  const [link] = await db
    .update(links)
    .set({ nextPollAt: new Date(now() + SCHEDULE.leaseMs) })
    .where(and(sql`${links.userId} = ${due}`, eq(links.provider, provider)))
    .returning();

  return link;
}

export async function requestFullList(
  db: Database,
  key: LinkKey
): Promise<void> {
  await db.update(links).set({ listOffset: 0 }).where(isLink(key));
}
