import { groupByKey } from '../group-by';
import { isSameJson, toJson } from '../json';
import type { Session } from '../schemas/session.schema';
import { findPair } from '../scoreboard/duplicates';
import { summariseSession } from '../sessions/session-summary';
import { toCardKey, type Card, type CardAddress } from './card';
import { createSession, withCards, type ImportChoices } from './card-session';
import type { ImportHistory, StoredSession } from './import-history';

export interface ImportPlan {
  outcome: 'added' | 'joined' | 'updated' | 'unchanged' | 'deleted';
  /** The session that holds the cards afterwards. */
  id: string;
  /** For a deleted session: what would restore it, if the user asks. */
  writes: { id: string; session: Session }[];
  /** A session from another source that may be the same exercise as the added one. */
  duplicateId?: string;
}

/** An import that was undone leaves its cards free. */
export function findHolder(
  card: CardAddress,
  history: ImportHistory
): StoredSession | undefined {
  const stored = history.read(
    history.findHolderId(card) ?? history.getSessionId(card)
  );

  return stored?.isDeleted &&
    stored.session?.removal?.reason === 'import-undone'
    ? undefined
    : stored;
}

/** A merged card has given way to a better source, and a sheet's row belongs to the user. */
function mayUpdate(session: Session, card: Card): boolean {
  return (
    card.via !== 'manual' &&
    !session.cards?.some(
      entry => entry.mergedFrom && toCardKey(entry) === toCardKey(card)
    )
  );
}

function planAddition(
  cards: readonly [Card, ...Card[]],
  history: ImportHistory,
  choices: ImportChoices
): ImportPlan {
  const id = history.getSessionId(cards[0]);
  const session = toJson(createSession(cards, choices));
  const sameDay = history.listDay(session.day);
  const summary = sameDay.length > 0 && summariseSession(id, session);
  const duplicate = summary && sameDay.find(other => findPair(summary, other));

  return {
    outcome: 'added',
    id,
    writes: [{ id, session }],
    ...(duplicate && { duplicateId: duplicate.id })
  };
}

/** What the cards of one exercise do to the user's sessions, whatever their source. */
export function planImport(
  cards: readonly [Card, ...Card[]],
  history: ImportHistory,
  choices: ImportChoices & { joinToId?: string }
): ImportPlan {
  const holders = new Map(cards.map(card => [card, findHolder(card, history)]));
  const known = [...holders.values()].filter(holder => holder !== undefined);
  const live = known.find(({ isDeleted }) => !isDeleted);
  const update = (session: Session, own: readonly Card[]) =>
    toJson(
      withCards(
        session,
        own.filter(card => mayUpdate(session, card)),
        choices.timeZone
      )
    );

  if (!live && known[0]) {
    const { id, session } = known[0];
    const restored = session
      ? update(session, cards)
      : toJson(createSession(cards, choices));

    return { outcome: 'deleted', id, writes: [{ id, session: restored }] };
  }

  const main =
    live ?? (choices.joinToId ? history.read(choices.joinToId) : undefined);

  if (!main || main.isDeleted) {
    return planAddition(cards, history, choices);
  }

  // Each card stays with the session that has it; new ones go to the first of those.
  const byHolder = groupByKey(cards, card => (holders.get(card) ?? main).id);
  const writes = [...byHolder].flatMap(([id, own]) => {
    const stored = history.read(id);
    const session =
      stored?.session && !stored.isDeleted && update(stored.session, own);

    return session && !isSameJson(session, stored.session)
      ? { id, session }
      : [];
  });

  return {
    outcome: live ? (writes.length > 0 ? 'updated' : 'unchanged') : 'joined',
    id: main.id,
    writes
  };
}
