import { DAY_MS } from '@shooting/domain/dates/plain-date';
import { and, desc, eq, lt, ne } from 'drizzle-orm';
import type { Database } from '../../database/database';
import {
  scoreboardCards as cards,
  type Link,
  type LinkKey
} from '../scoreboard.table';
import type { HeldCard } from './held-card';

/** Enough for every card of one shooter that a range could show again. */
const MAX_RECENT_CARDS = 12;
const MAX_QUESTIONS = 50;
const KEEP_CARDS_MS = 30 * DAY_MS;

function belongsTo({ userId, provider }: LinkKey) {
  return and(eq(cards.userId, userId), eq(cards.provider, provider));
}

async function selectCards(
  db: Database,
  where: ReturnType<typeof and>,
  limit: number
): Promise<HeldCard[]> {
  const rows = await db
    .select({ card: cards.card })
    .from(cards)
    .where(where)
    .orderBy(desc(cards.changedAt))
    .limit(limit);

  return rows.map(({ card }) => card);
}

export function selectRecentCards(db: Database, link: Link) {
  return selectCards(
    db,
    and(belongsTo(link), eq(cards.rangeKey, link.externalUserId)),
    MAX_RECENT_CARDS
  );
}

export function selectWaitingCards(db: Database, link: LinkKey) {
  return selectCards(
    db,
    and(belongsTo(link), eq(cards.claim, 'waiting')),
    MAX_QUESTIONS
  );
}

export async function saveCard(
  db: Database,
  { userId, provider, externalUserId }: Link,
  card: HeldCard,
  now: number
): Promise<void> {
  // A card that has left the display sorts behind the one that took its place.
  const state = {
    card,
    claim: card.claim,
    changedAt: new Date(now - Number(card.isGone ?? false))
  };

  await db
    .insert(cards)
    .values({
      ...state,
      userId,
      provider,
      id: card.id,
      rangeKey: externalUserId
    })
    .onConflictDoUpdate({ target: [cards.userId, cards.id], set: state });
}

export async function deleteWaitingCards(
  db: Database,
  link: LinkKey
): Promise<void> {
  await db
    .delete(cards)
    .where(and(belongsTo(link), eq(cards.claim, 'waiting')));
}

export async function pruneCards(db: Database, now: number): Promise<void> {
  await db
    .delete(cards)
    .where(
      and(
        ne(cards.claim, 'waiting'),
        lt(cards.changedAt, new Date(now - KEEP_CARDS_MS))
      )
    );
}
