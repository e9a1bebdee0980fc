import { DAY_MS, dayNumber } from '@shooting/domain/dates/plain-date';
import { mapInSteps } from '@shooting/domain/steps';
import { memoize } from 'es-toolkit/function';
import type { FileCard, FilePart } from '../../cards/file-card';
import { FileError } from '../../file-error';
import type { Format } from '../../format';
import { guessDay } from './card-day';
import { guessDiscipline, listFaces } from './card-discipline';
import { splitIntoExercises, type Run } from './exercises';
import { placeRows } from './part-shots';
import { isShotRow, readRows, SHARE_WHEN_ORDERED } from './read-rows';
import { scoreRows, type ScoredRow } from './scored-rows';
import { splitIntoVisits } from './visits';

const SHARE_WHEN_SCORED = 0.85;
const SHARE_WHEN_SPLIT = 0.9;
/** The files that SIUSDATA writes beside the shots. */
const SIDE_FILE = /_(mod|stl)(?:\s*\(\d+\))?\.csv$/i;

type FindNewYear = (dayOfYear: number) => number;

function toCard(runs: Run[], findNewYear: FindNewYear): FileCard | [] {
  const kept = runs
    .map(run => ({ ...run, counted: run.rows.filter(row => !row.isIgnored) }))
    .filter(({ counted }) => counted.length > 0);
  // `flatMap` is many times slower on a phone.
  const rows = kept.reduce<ScoredRow[]>(
    (all, run) => all.concat(run.counted),
    []
  );
  const first = kept[0]?.rows[0];

  if (!first) {
    return [];
  }

  const newYearMs = findNewYear(Math.floor(first.msIntoYear / DAY_MS));
  const parts = kept.map(
    ({ rows: [start = first], counted, version }): FilePart => ({
      id: `${start.lane}-${start.msIntoYear}`,
      clockMs: newYearMs + start.msIntoYear,
      version,
      shotCount: counted.length,
      placeShots: discipline => placeRows(counted, discipline, newYearMs)
    })
  );

  return {
    id: `${first.lane}-${first.msIntoYear}`,
    startNumber: first.startNumber,
    lane: first.lane,
    clockMs: newYearMs + first.msIntoYear,
    dateDoubt: 'year',
    disciplineCode: guessDiscipline(rows),
    faces: listFaces(rows),
    shots: rows,
    parts,
    isFinal: rows.some(row => row.phase === 'final'),
    hasHundredRingScores: rows.some(row => row.wasHundredRing)
  };
}

function readVisit(visit: ScoredRow[][], findNewYear: FindNewYear): FileCard[] {
  const cards = splitIntoExercises(visit).flatMap(runs =>
    toCard(runs, findNewYear)
  );

  return cards.length > 1
    ? cards.map(card => ({ ...card, visitId: cards[0]?.id }))
    : cards;
}

export const siusData: Format = {
  name: 'siusdata',
  source: 'range-file',
  recognises: ({ name, firstRows }) =>
    firstRows.some(isShotRow) || (/^\d{8}/.test(name) && SIDE_FILE.test(name)),
  *read(file) {
    const side = SIDE_FILE.exec(file.name)?.[1]?.toLowerCase();
    const findNewYear = memoize(
      (dayOfYear: number) =>
        (dayNumber(guessDay(dayOfYear * DAY_MS, file.name, file.today)) -
          dayOfYear) *
        DAY_MS
    );

    if (side) {
      throw new FileError({
        code: side === 'mod' ? 'corrections-file' : 'start-list'
      });
    }

    const lanes = yield* scoreRows(yield* readRows(file), [
      SHARE_WHEN_ORDERED,
      SHARE_WHEN_SCORED
    ]);
    const visits = yield* mapInSteps(
      lanes,
      [SHARE_WHEN_SCORED, SHARE_WHEN_SPLIT],
      splitIntoVisits
    );
    const cards = yield* mapInSteps(
      visits.flat(),
      [SHARE_WHEN_SPLIT, 1],
      visit => readVisit(visit, findNewYear)
    );

    return { kind: 'cards', cards: cards.flat(), refused: [] };
  }
};
