import { DAY_MS } from '../dates/plain-date';
import {
  DISCIPLINES,
  fullStageShots,
  type DisciplineCode
} from '../disciplines/disciplines';
import { groupBy, splitWhere } from '../group-by';
import { guessDiscipline, possibleDisciplines } from './card-discipline';
import { assertReadable, readRows } from './read-rows';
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
  const code = guessDiscipline(card.concat(next));
  const stages = code ? fullStageShots(DISCIPLINES[code]) : [];

  return (
    first !== undefined &&
    last !== undefined &&
    first.startNumber > 0 &&
    first.msIntoYear - last.msIntoYear <= LONGEST_INTERVAL_MS &&
    stages.length === 2 &&
    scored.length <= (stages[0] ?? 0) &&
    next.some(isScored) &&
    (code === '25m-rapid-fire' || first.face !== last.face)
  );
}

/** Another day, a final or a target of another discipline is another card. */
function continuesCard(parts: ScoredRow[][], next: ScoredRow[]): boolean {
  const card = parts.flat();
  const [first] = next;
  const isFinal = (rows: ScoredRow[]) =>
    rows.some(row => row.phase === 'final');

  if (
    !first ||
    parts.length >= MOST_PARTS ||
    (isFinal(next) && !isFinal(card) && card.some(isScored)) ||
    possibleDisciplines(card.concat(next)).length === 0
  ) {
    return false;
  }

  return !isOvernight(card[card.length - 1], first) || isSecondHalf(card, next);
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

function cardOf(stretches: ScoredRow[][]): RangeCard | [] {
  const parts = stretches.map(partOf).filter(part => part.rows.length > 0);
  const rows = parts.flatMap(part => part.rows);

  return parts[0] && rows[0]
    ? {
        key: parts[0].key,
        startNumber: rows[0].startNumber,
        lane: rows[0].lane,
        msIntoYear: parts[0].msIntoYear,
        parts,
        disciplineCode: guessDiscipline(rows),
        possibleDisciplines: possibleDisciplines(rows),
        isFinal: rows.some(row => row.phase === 'final'),
        hasHundredRingScores: rows.some(row => row.wasHundredRing)
      }
    : [];
}

/** The cards in a SIUSDATA shot file, by start number. Throws RangeFileError. */
export function readRangeFile(fileName: string, text: string): RangeCard[] {
  assertReadable(fileName, text.length);

  return groupBy(
    scoreRows(readRows(text)),
    row => `${row.startNumber} ${row.lane} ${row.programme}`
  )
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
    .flatMap(cardOf)
    .sort(
      (a, b) =>
        a.startNumber - b.startNumber ||
        a.lane - b.lane ||
        a.msIntoYear - b.msIntoYear
    );
}
