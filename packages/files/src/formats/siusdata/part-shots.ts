import type { Discipline } from '@shooting/domain/disciplines/disciplines';
import type { PlacedShot } from '../../cards/file-card';
import type { ScoredRow } from './scored-rows';

/** Undefined leaves the stage to the shot's place in the course. */
function findStage(
  row: ScoredRow,
  part: readonly ScoredRow[],
  { code, stages }: Discipline
): number | undefined {
  if (code === '25m-rapid-fire') {
    return row.programmeStage === 1 ? 1 : undefined;
  }

  const face = row.face ?? part.find(each => each.face)?.face;
  const stage = stages.findIndex(each => each.face === face);

  return stage >= 0 && stages.some(each => each.face !== face)
    ? stage
    : undefined;
}

/** Timed series follow the file's numbers; a match on one clock is simply counted off. */
function splitIntoSeries(
  rows: readonly ScoredRow[],
  { shotsPerSeries, stages }: Discipline
): ScoredRow[][] {
  const isTimed = stages[0].timing !== 'match-clock';
  const groups: ScoredRow[][] = [];

  rows.forEach((row, at) => {
    const before = rows[at - 1];
    const isSighter = row.phase === 'sighter';
    const isNumbered = isTimed && row.seriesNumber > 0;
    const takesRow = (group: ScoredRow[]) =>
      (group[0]?.phase === 'sighter') === isSighter &&
      (isSighter ||
        (group.length < shotsPerSeries &&
          (isNumbered
            ? group[0]?.seriesNumber === row.seriesNumber &&
              group[0].programmeStage === row.programmeStage
            : !before?.endsProgramme)));
    // An official may fill a gap in a series after later ones were fired.
    const group = (
      isNumbered && row.isInserted ? groups : groups.slice(-1)
    ).find(takesRow);

    if (group) {
      group.push(row);
    } else {
      groups.push([row]);
    }
  });

  return groups;
}

/** Series count from 1; sighters take the number of the series that follows them. */
export function placeRows(
  part: readonly ScoredRow[],
  discipline: Discipline,
  newYearMs: number
): PlacedShot[] {
  let seriesNo = 1;

  return splitIntoSeries(part, discipline).flatMap(rows => {
    const isWarmup = rows[0]?.phase === 'sighter';
    const shots = rows.map((row, at) => ({
      seriesNo,
      index: at + 1,
      value: row.value,
      hasDecimal: row.hasDecimal,
      isX: row.isX,
      isWarmup,
      stage: findStage(row, part, discipline),
      xMm: row.xMm,
      yMm: row.yMm,
      clockMs: row.isInserted ? undefined : newYearMs + row.msIntoYear
    }));

    seriesNo += Number(!isWarmup);

    return shots;
  });
}
