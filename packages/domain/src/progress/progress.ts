import { DEFAULT_DISCIPLINE } from '../disciplines/built-in';
import type { DisciplineCode } from '../disciplines/disciplines';
import { groupByKey } from '../group-by';
import type { SessionSummary } from '../sessions/session-summary';
import { resultOf, type Result, type Results } from './results';
import { timelineOf, withItem, withoutItem } from './timeline';

/** Every discipline's results at one moment. A change gives a new value and leaves this one whole. */
export type Progress = Readonly<Record<DisciplineCode, Results>>;

const NO_RESULTS = timelineOf<Result>([]);

export function getResults(progress: Progress, code: DisciplineCode): Results {
  return progress[code] ?? NO_RESULTS;
}

export interface SessionChange {
  before: SessionSummary | undefined;
  after: SessionSummary | undefined;
}

/** The summaries must be newest first. */
export function progressOf(summaries: readonly SessionSummary[]): Progress {
  const lists = groupByKey(
    summaries.map(resultOf).filter(result => result !== undefined),
    ({ course }) => course.disciplineCode
  );

  return Object.fromEntries(
    Array.from(lists, ([code, list]) => [code, timelineOf(list.reverse())])
  );
}

export function progressAfter(
  progress: Progress,
  changes: readonly SessionChange[]
): Progress {
  const next = { ...progress };

  for (const { before, after } of changes) {
    const result = after && resultOf(after);

    if (before?.disciplineCode && before.countsForScore) {
      const code = before.disciplineCode;

      next[code] = withoutItem(getResults(next, code), before);
    }

    if (result) {
      const code = result.course.disciplineCode;

      next[code] = withItem(getResults(next, code), result);
    }
  }

  return next;
}

/** The disciplines with a result: the main one, then the most shot. */
export function shotDisciplines(
  progress: Progress,
  main: DisciplineCode | null
): DisciplineCode[] {
  return Object.keys(progress)
    .filter(code => getResults(progress, code).count > 0)
    .sort(
      (a, b) =>
        Number(b === main) - Number(a === main) ||
        getResults(progress, b).count - getResults(progress, a).count
    );
}

/** The main discipline, unless it has no result and another has. */
export function leadingDiscipline(
  progress: Progress,
  main: DisciplineCode | null
): DisciplineCode {
  return shotDisciplines(progress, main)[0] ?? main ?? DEFAULT_DISCIPLINE.code;
}
