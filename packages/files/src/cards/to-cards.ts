import {
  dateOfDayNumber,
  DAY_MS,
  dayNumber,
  type PlainDate
} from '@shooting/domain/dates/plain-date';
import { instantAtWallClock } from '@shooting/domain/dates/time-zone';
import {
  getSeriesLength,
  stageAtShot,
  type Discipline
} from '@shooting/domain/disciplines/disciplines';
import type { Card } from '@shooting/domain/import/card';
import { LIMITS } from '@shooting/domain/limits';
import type { Shot } from '@shooting/domain/sessions/shot';
import { FileError } from '../file-error';
import { countCard } from './card-totals';
import type { FileCard, FilePart, PlacedShot } from './file-card';

/** For a day with no time. */
export const NOON_MS = DAY_MS / 2;

/** A card, with what its file does not say or the user has corrected. */
export interface ChosenCard {
  card: FileCard;
  source: string;
  discipline: Discipline;
  day: PlainDate;
}

export function getCardDay({ clockMs }: FileCard): PlainDate | undefined {
  return clockMs === undefined
    ? undefined
    : dateOfDayNumber(Math.floor(clockMs / DAY_MS));
}

/** Sighters take the number of the series that follows them. Shots of unknown order are never parted, or the best would make a series. */
function countOffSeries(
  { shots, unorderedRuns }: FileCard,
  discipline: Discipline
): PlacedShot[] {
  let end = 0;
  const runEnds =
    unorderedRuns && new Set(unorderedRuns.map(length => (end += length)));
  const count = { seriesNo: 1, inSeries: 0, sighters: 0, scored: 0 };

  return shots.map(shot => {
    const { seriesNo } = count;

    if (shot.isWarmup) {
      return { ...shot, seriesNo, index: ++count.sighters };
    }

    const index = ++count.inSeries;
    const length = getSeriesLength(
      discipline,
      stageAtShot(discipline, count.scored++)
    );

    if (index >= length && (runEnds?.has(count.scored) ?? true)) {
      Object.assign(count, {
        seriesNo: seriesNo + 1,
        inSeries: 0,
        sighters: 0
      });
    }

    return { ...shot, seriesNo, index };
  });
}

export function listParts(card: FileCard): FilePart[] {
  const { id, clockMs, shots } = card;

  return (
    card.parts ?? [
      {
        id,
        clockMs,
        version: shots.length,
        shotCount: shots.length,
        placeShots: discipline => countOffSeries(card, discipline)
      }
    ]
  );
}

/** `offsetMs` turns the range's clock into an instant. */
export function toShots(
  shots: readonly PlacedShot[],
  offsetMs: number
): Shot[] {
  return shots.map(({ clockMs, ...shot }) => ({
    ...shot,
    firedAt: clockMs === undefined ? undefined : clockMs + offsetMs
  }));
}

/** What the import plan takes: a card for each part of the exercise. Throws FileError. */
export function toCards(
  { card, source, discipline, day }: ChosenCard,
  timeZone: string
): [Card, ...Card[]] {
  const { scoring } = countCard(card, discipline);
  const movedMs =
    (dayNumber(day) - Math.floor((card.clockMs ?? 0) / DAY_MS)) * DAY_MS;

  if (card.shots.length > LIMITS.shotsPerSession) {
    throw new FileError({ code: 'too-many-shots' });
  }

  return listParts(card).map(
    ({ id, version, clockMs = NOON_MS, placeShots }): Card => {
      const startedAt = instantAtWallClock(clockMs + movedMs, timeZone);

      return {
        via: 'file',
        source,
        id,
        startedAt,
        version,
        startNumber: card.startNumber,
        exerciseName: card.exerciseName?.slice(0, 100),
        // Ours is a guess, so correcting it before the import is no edit.
        disciplineHint:
          card.disciplineCode === discipline.code ? discipline.code : undefined,
        isUnordered:
          card.unorderedRuns?.some(length => length > 1) || undefined,
        scoring: scoring === discipline.scoring ? undefined : scoring,
        shots: toShots(placeShots(discipline), startedAt - clockMs)
      };
    }
  ) as [Card, ...Card[]];
}
