import type { FollowedRange } from '@shooting/api/scoreboard';
import { LIMITS } from '@shooting/domain/limits';
import { derivedId } from '@shooting/domain/schemas/derived-ids';
import { takeWhile } from 'es-toolkit/array';
import { countHeldShots, isFull, type HeldCard } from './held-card';
import { isSameName, listShots, type LaneCard } from './lane-card';
import {
  compareCard,
  mergeSeries,
  sharesShots,
  showsNewShots,
  showsShot,
  updateCard
} from './track-card';

/** No card is shot and cleared in less. */
export const MIN_GAP_MS = 60_000;

/** The next shooter's name can stand over the last one's card for a while before it is cleared. */
const MAX_CHANGEOVER_MS = 15 * 60_000;

/** Whom one user follows on a range: a name, or a lane until a time. Plain JSON. */
export interface Follow {
  name?: string;
  lane?: number;
  since: number;
  until?: number;
  skipCurrent?: boolean;
  /** The name on the lane when following it began. */
  laneName?: string;
  hasLooked?: boolean;
  hasCard?: boolean;
  /** The lane was first seen after an outage, so even its name may be somebody else's. */
  isUnsure?: boolean;
  endedBy?: NonNullable<FollowedRange['endedBy']>;
}

export interface Follower<F extends Follow = Follow> {
  follow: F;
  /** The latest first. */
  cards: HeldCard[];
}

/** One sight of a range. */
export interface Look {
  rangeKey: string;
  at: number;
  lanes: readonly LaneCard[];
  /** The lanes as this process last saw them. */
  before?: readonly LaneCard[];
  /** Set when the range has been out of sight. */
  unseenSince?: number;
}

export function isFollowed({ name, lane }: Follow, card: LaneCard): boolean {
  return name === undefined ? card.lane === lane : isSameName(card.name, name);
}

function compare(card: HeldCard, lane: LaneCard, look: Look) {
  return compareCard(
    card,
    lane,
    look.at -
      Math.max(card.grewAt, look.unseenSince ?? (look.before ? look.at : 0))
  );
}

/** A match can be begun again under the sighters of the last one, which were fired only once. */
function countEarlierSighters(
  cards: readonly HeldCard[],
  lane: LaneCard
): number {
  const earlier = cards.filter(
    card =>
      card.claim === 'own' &&
      card.lane === lane.lane &&
      card.relay === lane.relay
  );

  return takeWhile(
    listShots(takeWhile(lane.series, ({ isScored }) => !isScored)),
    shot =>
      shot.xMm !== undefined && earlier.some(card => showsShot(card, shot))
  ).length;
}

/** From its first shot, so that the same card gets the same id when it is followed afresh. */
function startCard(
  { cards }: Follower,
  lane: LaneCard,
  look: Look,
  claim: HeldCard['claim']
): HeldCard {
  const [first] = listShots(lane.series);
  const identity = [
    look.rangeKey,
    lane.lane,
    lane.relay,
    first?.xMm ?? look.at,
    first?.yMm,
    first?.time
  ].map(String);
  let id = derivedId(...identity);

  while (cards.some(card => card.id === id)) {
    id = derivedId(id, String(look.at));
  }

  const mayBeKnown = cards.some(card => compare(card, lane, look) === 'unsure');

  return {
    ...lane,
    id,
    claim: mayBeKnown && claim === 'own' ? 'waiting' : claim,
    grewAt: look.at,
    earlierSighters: countEarlierSighters(cards, lane) || undefined,
    series: mergeSeries([], lane, look.at)
  };
}

/** A new card under the followed name is the user's, unless the name may be wrong or a namesake's. */
function startNamedCard(
  follower: Follower,
  lane: LaneCard,
  look: Look
): HeldCard {
  const earlier = look.before?.find(each => each.lane === lane.lane);

  const last = earlier && listShots(earlier.series).at(-1);

  if (last && !isSameName(earlier.name, lane.name)) {
    const card = startCard(follower, lane, look, 'waiting');
    const isInherited = showsShot(lane, last);
    const wasNamed = isInherited && earlier.name !== '';

    if (isInherited && showsNewShots(earlier, lane)) {
      return { ...card, claim: wasNamed ? 'waiting' : 'own' };
    }

    // A total that counts unseen shots may be counting the last shooter's.
    if (isInherited || !countHeldShots(card).addsUp) {
      return { ...card, renamed: { at: look.at, wasNamed } };
    }
  }

  const hasNamesake = look.lanes.some(other => {
    if (
      other === lane ||
      other.relay !== lane.relay ||
      !isFollowed(follower.follow, other) ||
      listShots(other.series).length === 0
    ) {
      return false;
    }

    const held = follower.cards.find(
      card => compare(card, other, look) === 'same'
    );

    return !held || !isFull(held);
  });

  return startCard(follower, lane, look, hasNamesake ? 'waiting' : 'own');
}

function followName(
  follower: Follower,
  lane: LaneCard,
  held: HeldCard | undefined,
  look: Look
): HeldCard | undefined {
  if (!held) {
    return listShots(lane.series).length > 0
      ? startNamedCard(follower, lane, look)
      : undefined;
  }

  const card = updateCard(held, lane, look.at);

  if (held.renamed && showsNewShots(held, lane)) {
    // A name that was typed in late.
    const isOwn = !held.renamed.wasNamed && held.claim === 'waiting';

    return { ...card, renamed: undefined, claim: isOwn ? 'own' : held.claim };
  }

  return card;
}

/** Changes `follower.follow` as the lane's first card and its name are seen. */
function followLane(
  follower: Follower,
  lane: LaneCard,
  held: HeldCard | undefined,
  look: Look
): HeldCard | undefined {
  const { follow } = follower;
  const hasShots = listShots(lane.series).length > 0;
  const take = (claim: HeldCard['claim']) =>
    held
      ? { ...updateCard(held, lane, look.at), claim }
      : startCard(follower, lane, look, claim);

  if (
    follow.skipCurrent &&
    !follow.hasCard &&
    (held || !hasShots || !follow.hasLooked)
  ) {
    return (held ?? hasShots) ? take(held?.claim ?? 'declined') : undefined;
  }

  const isFirstSight = follow.laneName === undefined;
  // After an outage, the first card that is seen need not be the first that was shot.
  const wasAway =
    look.at - Math.max(look.unseenSince ?? Infinity, follow.since) >=
    MIN_GAP_MS;
  const laneName = (follow.laneName ??= lane.name);
  const isRenamed = !isSameName(laneName, lane.name);
  // A name may be typed in, or cleared, while the user's own card goes on.
  const mayBeUser = held
    ? !lane.name || (!laneName && isSameName(held.name || lane.name, lane.name))
    : !laneName && !follow.hasCard;

  if (wasAway && !follow.hasCard && (isFirstSight || !laneName)) {
    follow.isUnsure = true;
  }

  if (isRenamed && !mayBeUser) {
    follow.endedBy = 'name';

    return undefined;
  }

  if (held && !isFirstSight) {
    return take(held.claim);
  }

  if (!held && !hasShots) {
    return undefined;
  }

  const isOwn =
    !isRenamed && !follow.isUnsure && (!follow.hasCard || laneName !== '');

  follow.hasCard = true;

  return take(isOwn ? 'own' : 'waiting');
}

/** What becomes of a card that no followed lane shows. */
function leaveCard(card: HeldCard, follow: Follow, look: Look): HeldCard {
  const lane = look.lanes.find(each => each.lane === card.lane);

  if (
    lane &&
    sharesShots(card.series, lane) &&
    compare(card, lane, look) === 'same'
  ) {
    if (!lane.name && follow.name !== undefined) {
      return updateCard(card, lane, look.at);
    }

    if (isSameName(lane.name, card.name)) {
      return card;
    }

    return {
      ...card,
      isGone: true,
      isReassigned: showsNewShots(card, lane) || undefined
    };
  }

  if (card.isGone) {
    return card;
  }

  const isChangeover =
    card.claim === 'waiting' &&
    card.renamed?.wasNamed &&
    look.at - card.renamed.at < MAX_CHANGEOVER_MS;

  return {
    ...card,
    // A lane that is missing may come back with the card.
    isGone: lane && true,
    claim: isChangeover ? 'declined' : card.claim,
    mayBeCutOff:
      card.mayBeCutOff ??
      ((look.unseenSince !== undefined && !isFull(card)) || undefined)
  };
}

/** One user's follow and cards after one more sight of the range. */
export function followLanes<F extends Follow>(
  before: Follower<F>,
  look: Look
): Follower<F> {
  const follower = { follow: { ...before.follow }, cards: [...before.cards] };
  const { follow } = follower;
  const shown = new Set<string>();

  if (follow.endedBy ?? look.at >= (follow.until ?? Infinity)) {
    return {
      ...before,
      follow: { ...follow, endedBy: follow.endedBy ?? 'time' }
    };
  }

  for (const lane of look.lanes.filter(each => isFollowed(follow, each))) {
    const held = follower.cards.find(
      card => compare(card, lane, look) === 'same'
    );
    const card = (follow.name === undefined ? followLane : followName)(
      follower,
      lane,
      held,
      look
    );

    if (card) {
      // Past the limit a card keeps its shots, and its total then says that some are missing.
      const kept =
        listShots(card.series).length <= LIMITS.shotsPerSession
          ? card
          : held && { ...held, total: lane.total };

      shown.add(card.id);
      follower.cards = [
        ...(kept ? [kept] : []),
        ...follower.cards.filter(each => each !== held)
      ];
    }
  }

  follow.hasLooked ||= look.lanes.length > 0;

  return {
    follow,
    cards: follower.cards.map(card =>
      shown.has(card.id) ? card : leaveCard(card, follow, look)
    )
  };
}
