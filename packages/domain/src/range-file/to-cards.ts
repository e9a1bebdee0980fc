import { DAY_MS, dayNumber, type PlainDate } from '../dates/plain-date';
import { instantAtWallClock } from '../dates/time-zone';
import type { Discipline } from '../disciplines/disciplines';
import type { Card, CardAddress } from '../import/card';
import { LIMITS } from '../limits';
import { cardTotals } from './card-totals';
import { shotsOfPart } from './part-shots';
import type { CardPart, RangeCard } from './range-cards';
import { RangeFileError } from './range-file-error';

/** What the file does not say. */
export interface CardChoices {
  discipline: Discipline;
  day: PlainDate;
  timeZone: string;
}

export function toCardAddress({ key }: CardPart): CardAddress {
  return { source: 'range-file', id: key };
}

/** When a part began, given the day on which its card did. */
export function startOf(
  part: Pick<CardPart, 'msIntoYear'>,
  card: RangeCard,
  { day, timeZone }: Omit<CardChoices, 'discipline'>
): number {
  const cardMidnight = card.msIntoYear - (card.msIntoYear % DAY_MS);

  return instantAtWallClock(
    dayNumber(day) * DAY_MS + part.msIntoYear - cardMidnight,
    timeZone
  );
}

/** A card for each part of the exercise. Throws RangeFileError. */
export function toCards(
  card: RangeCard,
  choices: CardChoices
): [Card, ...Card[]] {
  const { discipline } = choices;
  const { scoring, shotCount, warmupShots } = cardTotals(card, discipline);

  if (shotCount + warmupShots > LIMITS.shotsPerSession) {
    throw new RangeFileError({ code: 'too-many-shots' });
  }

  return card.parts.map((part): Card => {
    const startedAt = startOf(part, card, choices);

    return {
      ...toCardAddress(part),
      via: 'file',
      startedAt,
      version: part.fileRows,
      startNumber: card.startNumber,
      scoring: scoring === discipline.scoring ? undefined : scoring,
      shots: shotsOfPart(part, discipline, startedAt)
    };
  }) as [Card, ...Card[]];
}
