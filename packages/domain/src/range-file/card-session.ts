import { DAY_MS, dayNumber, type PlainDate } from '../dates/plain-date';
import { instantAtWallClock, localDayAt } from '../dates/time-zone';
import { DISCIPLINES, type DisciplineCode } from '../disciplines/disciplines';
import { LIMITS } from '../limits';
import { RANGE_FILE_PROVIDER, type Session } from '../schemas/session.schema';
import { withArrivalsCounted } from '../scoreboard/shot-edits';
import { disciplineOf } from '../sessions/counted-shots';
import { NO_SHOTS, packShots, unpackShots } from '../sessions/packed-shots';
import type { Shot } from '../sessions/shot';
import { cardTotals } from './card-totals';
import { shotsOfPart } from './part-shots';
import type { CardPart, RangeCard } from './range-cards';
import { RangeFileError } from './range-file-error';

/** What the file does not say. */
export interface CardChoices {
  disciplineCode: DisciplineCode;
  day: PlainDate;
  timeZone: string;
}

type PartRecord = NonNullable<NonNullable<Session['origin']>['parts']>[number];

interface StoredPart extends Omit<PartRecord, 'shots'> {
  shots: Shot[];
}

/** When a part began, given the day on which its card did. */
export function startOf(
  part: Pick<CardPart, 'msIntoYear'>,
  card: RangeCard,
  { day, timeZone }: Omit<CardChoices, 'disciplineCode'>
): number {
  const cardMidnight = card.msIntoYear - (card.msIntoYear % DAY_MS);

  return instantAtWallClock(
    dayNumber(day) * DAY_MS + part.msIntoYear - cardMidnight,
    timeZone
  );
}

function storedParts({ shots, origin }: Session): StoredPart[] {
  const left = unpackShots(shots);

  return (origin?.parts ?? []).map(part => ({
    ...part,
    shots: left.splice(0, part.shots)
  }));
}

/** A name for each shot that outlives rows being added or annulled around it. */
function shotNames(parts: readonly StoredPart[]): string[] {
  return parts.flatMap(({ key, shots }) => {
    let untimed = 0;

    return shots.map(({ firedAt }) => `${key} ${firedAt ?? `#${untimed++}`}`);
  });
}

function movedEdits(
  edits: Session['edits'],
  before: readonly StoredPart[],
  after: readonly StoredPart[]
): Session['edits'] {
  const names = shotNames(before);
  const places = new Map(shotNames(after).map((name, at) => [name, at]));
  const move = (old: number[] | undefined) =>
    old?.flatMap(place => places.get(names[place] ?? '') ?? []);

  return (
    edits && {
      ...edits,
      flippedWarmups: move(edits.flippedWarmups),
      setAside: move(edits.setAside)
    }
  );
}

/** Numbers the series on from one part to the next. */
function joinedShots(parts: readonly StoredPart[]): Shot[] {
  let seriesSoFar = 0;

  return parts.flatMap(({ shots }) => {
    const shift = seriesSoFar + 1 - (shots[0]?.seriesNo ?? 1);

    return shots.map(shot => {
      const seriesNo = shot.seriesNo + shift;

      seriesSoFar = shot.isWarmup ? seriesSoFar : seriesNo;

      return { ...shot, seriesNo };
    });
  });
}

/**
 * The session with these parts of a card added or brought up to date, under the user's edits.
 * A part that is already there keeps its date, and an older, shorter export leaves it alone.
 */
export function withCardParts(
  session: Session,
  card: RangeCard,
  parts: readonly CardPart[],
  choices: CardChoices
): Session {
  const discipline =
    disciplineOf(session) ?? DISCIPLINES[choices.disciplineCode];
  const before = storedParts(session);
  const byKey = new Map(before.map(part => [part.key, part]));

  // The user may have corrected the date at the first import; a new part follows that.
  const [correctionMs = 0] = card.parts.flatMap(part => {
    const stored = byKey.get(part.key);

    return stored ? stored.startedAt - startOf(part, card, choices) : [];
  });

  for (const part of parts) {
    const stored = byKey.get(part.key);
    const startedAt =
      stored?.startedAt ?? startOf(part, card, choices) + correctionMs;

    if (!stored || part.fileRows >= stored.fileRows) {
      byKey.set(part.key, {
        key: part.key,
        startNumber: card.startNumber,
        startedAt,
        fileRows: part.fileRows,
        shots: shotsOfPart(part, discipline, startedAt)
      });
    }
  }

  const after = [...byKey.values()].sort((a, b) => a.startedAt - b.startedAt);
  const shots = joinedShots(after);
  const startedAt = after[0]?.startedAt ?? 0;

  if (shots.length > LIMITS.shotsPerSession) {
    throw new RangeFileError({ code: 'too-many-shots' });
  }

  return withArrivalsCounted(session, {
    ...session,
    ...(startedAt < Date.parse(session.date) && {
      date: new Date(startedAt).toISOString(),
      day: localDayAt(startedAt, choices.timeZone)
    }),
    origin: session.origin && {
      ...session.origin,
      parts: after.map(part => ({ ...part, shots: part.shots.length }))
    },
    shots: packShots(shots),
    edits: movedEdits(session.edits, before, after)
  });
}

export function sessionOfCard(card: RangeCard, choices: CardChoices): Session {
  const { scoring } = cardTotals(card, choices.disciplineCode);

  return withCardParts(
    {
      disciplineCode: choices.disciplineCode,
      date: new Date(startOf(card, card, choices)).toISOString(),
      day: choices.day,
      source: 'scoreboard',
      origin: { provider: RANGE_FILE_PROVIDER, externalId: card.key },
      shots: NO_SHOTS,
      scoring:
        scoring === DISCIPLINES[choices.disciplineCode].scoring
          ? undefined
          : scoring
    },
    card,
    card.parts,
    choices
  );
}
