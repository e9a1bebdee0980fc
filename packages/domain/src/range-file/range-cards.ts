import { DAY_MS } from '../dates/plain-date';
import { BUILT_IN_CATALOGUE } from '../disciplines/catalogue';
import {
  fullStageShots,
  type DisciplineCode
} from '../disciplines/disciplines';
import { groupBy, splitWhere } from '../group-by';
import { finish, mapInSteps, type Steps } from '../steps';
import { guessDiscipline, possibleDisciplines } from './card-discipline';
import { readRows, SHARE_WHEN_ORDERED, type RangeFile } from './read-rows';
import { scoreRows, type ScoredRow } from './scored-rows';

/** A stretch of shooting on one face in one visit: what two files can have in common. */
export interface CardPart {
  /** The same in every export that holds the part, however much of it. */
  key: string;
  msIntoYear: number;
  /** Ignored rows included, so that it only ever grows. */
  fileRows: number;
  rows: ScoredRow[];
}

/** One start number on one lane in one programme, across its stages and faces. */
export interface RangeCard {
  key: string;
  startNumber: number;
  lane: number;
  msIntoYear: number;
  parts: CardPart[];
  disciplineCode: DisciplineCode | null;
  possibleDisciplines: DisciplineCode[];
  isFinal: boolean;
  hasHundredRingScores: boolean;
}

/** The two halves of a match may be this far apart. */
export const LONGEST_INTERVAL_MS = 3 * DAY_MS;
const SHARE_WHEN_SCORED = 0.85;
const SHARE_WHEN_SPLIT = 0.9;
const MOST_PARTS = 20;
const OVERNIGHT_MS = 5 * 3_600_000;

function isOvernight(before: ScoredRow | undefined, row: ScoredRow): boolean {
  return (
    before !== undefined &&
    row.msIntoYear - before.msIntoYear > OVERNIGHT_MS &&
    Math.floor(row.msIntoYear / DAY_MS) > Math.floor(before.msIntoYear / DAY_MS)
  );
}

function isScored(row: ScoredRow): boolean {
  return row.phase !== 'sighter' && !row.isIgnored;
}

/** A row on an unknown target, such as an inserted miss, stays with its neighbours. */
function changesFace(row: ScoredRow, part: ScoredRow[]): boolean {
  return (
    row.face !== null &&
    row.face !== (part.find(each => each.face)?.face ?? row.face)
  );
}

/** The final starts with the sighters that lead up to its first shot. */
function splitOffFinal(rows: ScoredRow[]): ScoredRow[][] {
  let start = rows.findIndex(row => row.phase === 'final');

  while (rows[start - 1]?.phase === 'sighter') {
    start -= 1;
  }

  return start > 0 ? [rows.slice(0, start), rows.slice(start)] : [rows];
}

function isSecondHalf(card: ScoredRow[], next: ScoredRow[]): boolean {
  const [first] = next;
  const scored = card.filter(isScored);
  const last = scored[scored.length - 1];

  if (
    !first?.startNumber ||
    !last ||
    first.msIntoYear - last.msIntoYear > LONGEST_INTERVAL_MS ||
    !next.some(isScored)
  ) {
    return false;
  }

  const code = guessDiscipline(card.concat(next));
  const discipline = BUILT_IN_CATALOGUE.find(code);
  const stages = discipline ? fullStageShots(discipline) : [];

  return (
    stages.length === 2 &&
    scored.length <= (stages[0] ?? 0) &&
    (code === '25m-rapid-fire' || first.face !== last.face)
  );
}

/** Another day, a final or a target of another discipline is another card. */
function continuesCard(parts: ScoredRow[][], next: ScoredRow[]): boolean {
  const card = parts.reduce((all, part) => all.concat(part));
  const [first] = next;
  const isFinal = (rows: ScoredRow[]) =>
    rows.some(row => row.phase === 'final');

  if (
    !first ||
    parts.length >= MOST_PARTS ||
    (isFinal(next) && !isFinal(card) && card.some(isScored)) ||
    (isOvernight(card[card.length - 1], first) && !isSecondHalf(card, next))
  ) {
    return false;
  }

  return possibleDisciplines(card.concat(next)).length > 0;
}

function partOf(rows: ScoredRow[]): CardPart {
  const { lane = 0, msIntoYear = 0 } = rows[0] ?? {};

  return {
    key: `${lane}-${msIntoYear}`,
    msIntoYear,
    fileRows: rows.length,
    rows: rows.filter(row => !row.isIgnored)
  };
}

/** `flatMap` is many times slower on a phone. */
export function rowsOf(parts: readonly CardPart[]): ScoredRow[] {
  return parts.reduce<ScoredRow[]>((all, part) => all.concat(part.rows), []);
}

function cardOf(stretches: ScoredRow[][]): RangeCard | [] {
  const parts = stretches.map(partOf).filter(part => part.rows.length > 0);
  const rows = rowsOf(parts);
  const possible = possibleDisciplines(rows);

  return parts[0] && rows[0]
    ? {
        key: parts[0].key,
        startNumber: rows[0].startNumber,
        lane: rows[0].lane,
        msIntoYear: parts[0].msIntoYear,
        parts,
        disciplineCode: guessDiscipline(rows, possible),
        possibleDisciplines: possible,
        isFinal: rows.some(row => row.phase === 'final'),
        hasHundredRingScores: rows.some(row => row.wasHundredRing)
      }
    : [];
}

/** The stretches of each card among one start number's rows on one lane, oldest card first. */
function splitIntoCards(lane: ScoredRow[]): ScoredRow[][][] {
  return groupBy(lane, row => row.programme)
    .flatMap(rows =>
      splitWhere(
        splitWhere(
          rows,
          (row, part) =>
            isOvernight(part[part.length - 1], row) || changesFace(row, part)
        ).flatMap(splitOffFinal),
        (next, parts) => !continuesCard(parts, next)
      )
    )
    .sort(
      (a, b) => (a[0]?.[0]?.msIntoYear ?? 0) - (b[0]?.[0]?.msIntoYear ?? 0)
    );
}

/** The cards in a SIUSDATA shot file, by start number, lane and time. Throws RangeFileError. */
export function* readCardsInSteps(file: RangeFile): Steps<RangeCard[]> {
  const lanes = yield* scoreRows(yield* readRows(file), [
    SHARE_WHEN_ORDERED,
    SHARE_WHEN_SCORED
  ]);
  const split = yield* mapInSteps(
    lanes,
    [SHARE_WHEN_SCORED, SHARE_WHEN_SPLIT],
    splitIntoCards
  );
  const cards = yield* mapInSteps(split.flat(), [SHARE_WHEN_SPLIT, 1], cardOf);

  return cards.flat();
}

export function readRangeFile(name: string, text: string): RangeCard[] {
  return finish(readCardsInSteps({ name, size: text.length, pieces: [text] }));
}
