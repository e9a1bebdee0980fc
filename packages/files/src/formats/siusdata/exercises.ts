import { BUILT_IN_CATALOGUE } from '@shooting/domain/disciplines/catalogue';
import { fullStageShots } from '@shooting/domain/disciplines/disciplines';
import { sum } from 'es-toolkit/math';
import { guessDiscipline } from './card-discipline';
import type { ScoredRow } from './scored-rows';
import { isScored } from './visits';

/** An exercise's rows on one face and one day. */
export interface Run {
  rows: ScoredRow[];
  /** The rows from its first to the last on that face and day, ignored ones included, so that it only ever grows. */
  version: number;
}

const FULL_COURSE = 60;
const TIMED_SERIES = 5;
const LONG_BREAK_MS = 2 * 3_600_000;

/** The end mark may sit on the first shot of a last timed series, and an official may add to a series afterwards. */
function completesSeries(
  scored: readonly ScoredRow[],
  row: ScoredRow
): boolean {
  const inSeries = scored.filter(
    each =>
      each.seriesNumber === row.seriesNumber &&
      each.programmeStage === row.programmeStage
  );
  const last = scored.at(-1);
  const isInBurst =
    last !== undefined &&
    inSeries.includes(last) &&
    row.seriesNumber > 0 &&
    inSeries.length < TIMED_SERIES &&
    row.msIntoYear - last.msIntoYear < 60_000;

  return (
    !row.isWarmup && (isInBurst || (row.isInserted && inSeries.length > 0))
  );
}

/** At 25 m each stage ends with the mark that elsewhere ends the exercise. */
function startsNextStage(scored: ScoredRow[], row: ScoredRow): boolean {
  const last = scored.at(-1);
  const discipline = BUILT_IN_CATALOGUE.find(
    guessDiscipline([...scored, { ...row, phase: 'match' }])
  );
  const stages = discipline ? fullStageShots(discipline) : [];
  const isAfterWholeStage = stages.some(
    (_, at) => at > 0 && scored.length === sum(stages.slice(0, at))
  );

  if (!last || scored.length > sum(stages.slice(0, -1))) {
    return false;
  }

  if (discipline?.stages.some(({ face }) => face !== last.face)) {
    return row.face !== last.face;
  }

  // Standard pistol has sighters only at its start; rapid fire has them before each half.
  return (
    row.programmeStage > last.programmeStage ||
    (isAfterWholeStage && (stages.length === 2 || !row.isWarmup))
  );
}

/** A stay's exercises. One ends at the grand-total mark or, without that, at sighters after a full course or at a long break. */
export function splitIntoExercises(visit: readonly ScoredRow[][]): Run[][] {
  const exercises: Run[][] = [[]];
  let scored: ScoredRow[] = [];
  let isMarked = false;
  let previous: ScoredRow | undefined;

  for (const rows of visit) {
    let run: Run | undefined;

    rows.forEach((row, at) => {
      const hasEnded =
        !row.isIgnored &&
        previous?.isWarmup === false &&
        (isMarked ||
          (row.isWarmup && scored.length === FULL_COURSE) ||
          row.msIntoYear - previous.msIntoYear > LONG_BREAK_MS) &&
        !completesSeries(scored, row);

      if (hasEnded && !startsNextStage(scored, row)) {
        exercises.push([]);
        scored = [];
        run = undefined;
      }

      if (!run) {
        exercises.at(-1)?.push((run = { rows: [], version: rows.length - at }));
      }

      run?.rows.push(row);
      previous = row.isIgnored ? previous : row;
      isMarked =
        (isMarked && !hasEnded) || (isScored(row) && row.endsProgramme);

      if (isScored(row)) {
        scored.push(row);
      }
    });
  }

  return exercises;
}
