import type { Gap, SendingRange } from '@shooting/api/scoreboard';
import { isSameJson } from '@shooting/domain/json';
import type { RecordWriter } from '@shooting/sync/service/record-table';
import type { ServerContext } from '../../context';
import type { Database } from '../../database/database';
import { selectGearUses } from '../gear-history';
import { addToHistory } from '../history';
import { updateLink, withLinkLock } from '../links.repository';
import type { Link, StoredFollow } from '../scoreboard.table';
import { writeSessions } from '../write-sessions';
import {
  saveCard,
  selectRecentCards,
  selectWaitingCards
} from './cards.repository';
import {
  followLanes,
  MIN_GAP_MS,
  type Follower,
  type Look
} from './follow-lanes';
import { hasOwnShots, isFull, type HeldCard } from './held-card';
import { toCard } from './to-card';

const MAX_GAPS = 5;

/** One more sight, with a note of any outage that may have hidden a card. */
export function applyLook<F extends StoredFollow>(
  before: Follower<F>,
  look: Look
): Follower<F> {
  const after = followLanes(before, look);
  const from = Math.max(look.unseenSince ?? Infinity, before.follow.since);
  const to = Math.min(look.at, before.follow.until ?? Infinity);
  const hasMovedOn = after.cards.some(
    ({ id, isGone }) =>
      isGone && before.cards.some(card => card.id === id && !card.isGone)
  );

  if (before.follow.endedBy ?? to - from < (hasMovedOn ? 0 : MIN_GAP_MS)) {
    return after;
  }

  const gap: Gap = {
    from: new Date(from).toISOString(),
    to: new Date(to).toISOString()
  };
  const earlier = after.follow.gaps.filter(each => each.from !== gap.from);

  return {
    ...after,
    follow: { ...after.follow, gaps: [gap, ...earlier].slice(0, MAX_GAPS) }
  };
}

/** The cards, their sessions and the link commit together. */
async function saveCards(
  { db, writer, now }: { db: Database; writer: RecordWriter; now: number },
  link: Link,
  follow: StoredFollow,
  cards: readonly HeldCard[]
): Promise<Link> {
  const isFirstLink = !link.follow?.hasLooked && link.history.length === 0;
  const counts = await writeSessions(
    writer,
    link.userId,
    cards
      .filter(card => card.claim === 'own' && hasOwnShots(card))
      .map(card => ({
        ...toCard(link.provider, card),
        isBackfill: (isFirstLink && isFull(card)) || undefined
      })),
    () => selectGearUses(db, link.userId)
  );
  const changes = {
    follow: {
      ...follow,
      added: follow.added + counts.added,
      updated: follow.updated + counts.updated
    },
    status: follow.endedBy ? 'expired' : 'linked',
    ...(counts.added + counts.updated > 0 && {
      lastSyncAt: new Date(now),
      history: addToHistory(link, {
        at: new Date(now).toISOString(),
        ...counts
      })
    })
  } satisfies Partial<Link>;

  for (const card of cards) {
    await saveCard(db, link, card, now);
  }

  await updateLink(db, link, changes);

  return { ...link, ...changes };
}

/** Takes one follower through what the range has shown. Gives the link as it is afterwards. */
export function saveLooks(
  context: ServerContext,
  link: Link,
  looks: readonly Look[],
  listed: SendingRange | undefined
): Promise<Link> {
  return withLinkLock(context, link, async (db, current, writer) => {
    if (!current.follow) {
      return current;
    }

    const { clubName, rangeName } = listed ?? current.follow;
    const held = await selectRecentCards(db, current);
    const { follow, cards } = looks.reduce(applyLook<StoredFollow>, {
      follow: { ...current.follow, clubName, rangeName },
      cards: held
    });
    const changed = cards.filter(
      card =>
        !held.includes(card) &&
        !isSameJson(
          card,
          held.find(({ id }) => id === card.id)
        )
    );

    return changed.length > 0 || !isSameJson(follow, current.follow)
      ? saveCards({ db, writer, now: context.now() }, current, follow, changed)
      : current;
  });
}

/** "Is this yours?" A second answer, as from another device, changes nothing. */
export function answerCard(
  context: ServerContext,
  link: Link,
  id: string,
  isMine: boolean
): Promise<void> {
  return withLinkLock(context, link, async (db, current, writer) => {
    const card = (await selectWaitingCards(db, link)).find(
      each => each.id === id
    );

    if (card && current.follow) {
      await saveCards(
        { db, writer, now: context.now() },
        current,
        current.follow,
        [{ ...card, claim: isMine ? 'own' : 'declined' }]
      );
    }
  });
}

/** The link stays, with its history and its open questions. */
export function stopFollowing(
  context: ServerContext,
  link: Link,
  endedBy: StoredFollow['endedBy'] = 'user'
): Promise<void> {
  return withLinkLock(context, link, async (db, { follow }) => {
    if (follow && !follow.endedBy) {
      await updateLink(db, link, {
        status: 'expired',
        follow: { ...follow, endedBy }
      });
    }
  });
}
