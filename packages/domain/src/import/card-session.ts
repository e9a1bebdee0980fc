import { localDayAt } from '../dates/time-zone';
import { referToDiscipline } from '../disciplines/catalogue';
import type { Discipline } from '../disciplines/disciplines';
import type { CardEntry } from '../schemas/capture.schema';
import type { Session } from '../schemas/session.schema';
import { NO_SHOTS, packShots, unpackShots } from '../sessions/packed-shots';
import { followsSource, listOwnCards } from '../sessions/session-source';
import type { Shot } from '../sessions/shot';
import { findKeptKeys } from '../sessions/shot-keys';
import { toCardKey, type Card, type CardAddress } from './card';

/** What the source does not say. */
export interface ImportChoices {
  timeZone: string;
  /** For a new session, in place of the card's hint. */
  discipline?: Discipline;
}

type HeldCard = Omit<CardEntry, 'shots'> & { shots: readonly Shot[] };

function listHeldCards(session: Session): HeldCard[] {
  const left = unpackShots(session.capture.shots);

  return listOwnCards(session).map(card => ({
    ...card,
    shots: left.splice(0, card.shots)
  }));
}

function toHeldCard(card: Card, shiftMs: number): HeldCard {
  const { via, totals, totalsBy, innerTens, scoring, annotations, ...held } =
    card;

  return shiftMs === 0
    ? held
    : {
        ...held,
        startedAt: card.startedAt + shiftMs,
        shots: card.shots.map(shot => ({
          ...shot,
          firedAt: shot.firedAt && shot.firedAt + shiftMs
        }))
      };
}

/** Numbers the series on from one card to the next. */
function joinShots(cards: readonly HeldCard[]): Shot[] {
  let seriesSoFar = 0;

  return cards.flatMap(({ shots }, at) => {
    const shift = at === 0 ? 0 : seriesSoFar + 1 - (shots[0]?.seriesNo ?? 1);

    return shots.map(shot => {
      const seriesNo = shot.seriesNo + shift;

      seriesSoFar = shot.isWarmup ? seriesSoFar : seriesNo;

      return shift === 0 ? shot : { ...shot, seriesNo };
    });
  });
}

/** A file may have been read with another year or zone before. Its cards keep to that first reading. */
function findClockShift(
  held: ReadonlyMap<string, HeldCard>,
  cards: readonly Card[]
): number {
  const [shiftMs = 0] = cards.flatMap(card => {
    const startedAt = held.get(toCardKey(card))?.startedAt;

    return card.via === 'file' && startedAt !== undefined
      ? startedAt - card.startedAt
      : [];
  });

  return shiftMs;
}

/** The session with these cards added or brought up to date. The user's part stays as it is. */
export function withCards(
  session: Session,
  cards: readonly Card[],
  accountZone: string
): Session {
  const before = listHeldCards(session);
  const held = new Map(before.map(card => [toCardKey(card), card]));
  const shiftMs = findClockShift(held, cards);
  const fresh = cards.filter(
    card => (card.version ?? 0) >= (held.get(toCardKey(card))?.version ?? 0)
  );

  for (const card of fresh) {
    const known = held.get(toCardKey(card));
    const {
      shots,
      startedAt,
      version,
      disciplineHint,
      exerciseName,
      status,
      ...lasting
    } = toHeldCard(card, shiftMs);

    held.set(toCardKey(card), {
      ...(known ?? lasting),
      ...{ shots, startedAt, version, exerciseName, status },
      disciplineHint: disciplineHint ?? known?.disciplineHint
    });
  }

  const after = [...held.values()].sort(
    (a, b) => (a.startedAt ?? 0) - (b.startedAt ?? 0)
  );
  const [first] = after;
  const movedMs =
    (first?.startedAt ?? 0) - (before[0]?.startedAt ?? first?.startedAt ?? 0);
  const start = Date.parse(session.date) + movedMs;
  const { totals, totalsBy } = fresh[0] ?? session.capture;
  const captured = {
    capture: {
      ...session.capture,
      totals,
      totalsBy,
      shots: packShots(joinShots(after))
    },
    cards: [
      ...after.map(card => ({ ...card, shots: card.shots.length })),
      ...(session.cards ?? []).filter(card => card.mergedFrom)
    ]
  };

  return {
    ...session,
    ...(first?.disciplineHint &&
      followsSource(session) && { disciplineCode: first.disciplineHint }),
    ...(movedMs !== 0 && {
      date: new Date(start).toISOString(),
      day: localDayAt(start, session.timeZone ?? accountZone)
    }),
    cards: captured.cards,
    capture: {
      ...captured.capture,
      keptKeys: before.length > 0 ? findKeptKeys(session, captured) : undefined
    }
  };
}

/** The session without its other cards and their shots. */
export function withOnlyCards(
  session: Session,
  isKept: (card: CardAddress) => boolean
): Session {
  const kept = listHeldCards(session).filter(isKept);

  return {
    ...session,
    cards: session.cards?.filter(card => card.mergedFrom || isKept(card)),
    capture: { ...session.capture, shots: packShots(joinShots(kept)) }
  };
}

export function createSession(
  cards: readonly [Card, ...Card[]],
  { timeZone, discipline }: ImportChoices
): Session {
  const [{ via, scoring, innerTens, annotations }] = cards;
  const start = Math.min(...cards.map(({ startedAt }) => startedAt));

  return withCards(
    {
      ...annotations,
      ...(discipline
        ? referToDiscipline(discipline)
        : { disciplineCode: null }),
      date: new Date(start).toISOString(),
      day: localDayAt(start, timeZone),
      timeZone,
      capture: { via, shots: NO_SHOTS, scoring, innerTens }
    },
    cards,
    timeZone
  );
}
