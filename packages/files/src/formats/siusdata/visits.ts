import { DAY_MS } from '@shooting/domain/dates/plain-date';
import { BUILT_IN_CATALOGUE } from '@shooting/domain/disciplines/catalogue';
import { fullStageShots } from '@shooting/domain/disciplines/disciplines';
import { groupBy, splitWhere } from '@shooting/domain/group-by';
import { MAX_HALF_INTERVAL_MS } from '../../cards/file-card';
import { guessDiscipline, listPossibleDisciplines } from './card-discipline';
import { OVERNIGHT_MS } from './read-rows';
import type { ScoredRow } from './scored-rows';

const MAX_PARTS = 20;

function isOvernight(before: ScoredRow | undefined, row: ScoredRow): boolean {
  return (
    before !== undefined &&
    row.msIntoYear - before.msIntoYear > OVERNIGHT_MS &&
    Math.floor(row.msIntoYear / DAY_MS) > Math.floor(before.msIntoYear / DAY_MS)
  );
}

export function isScored(row: ScoredRow): boolean {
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
    first.msIntoYear - last.msIntoYear > MAX_HALF_INTERVAL_MS ||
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
    parts.length >= MAX_PARTS ||
    (isFinal(next) && !isFinal(card) && card.some(isScored)) ||
    (isOvernight(card[card.length - 1], first) && !isSecondHalf(card, next))
  ) {
    return false;
  }

  return listPossibleDisciplines(card.concat(next)).length > 0;
}

/** One start number's stays on one lane, oldest first, each cut where the face or the day changes. */
export function splitIntoVisits(lane: ScoredRow[]): ScoredRow[][][] {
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
