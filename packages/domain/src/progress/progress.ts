import {
  DISCIPLINE_CODES,
  type DisciplineCode
} from '../disciplines/disciplines';
import type { SessionSummary } from '../sessions/session-summary';
import { resultOf, type Result, type Results } from './results';
import { timelineOf, withItem, withoutItem } from './timeline';

/** Every discipline's results at one moment. A change gives a new value and leaves this one whole. */
export type Progress = Readonly<Record<DisciplineCode, Results>>;

export interface SessionChange {
  before: SessionSummary | undefined;
  after: SessionSummary | undefined;
}

/** The summaries must be newest first. */
export function progressOf(summaries: readonly SessionSummary[]): Progress {
  const lists = new Map(DISCIPLINE_CODES.map(code => [code, [] as Result[]]));

  for (const summary of summaries) {
    const result = resultOf(summary);

    if (result) {
      lists.get(result.course.disciplineCode)?.push(result);
    }
  }

  return Object.fromEntries(
    Array.from(lists, ([code, list]) => [code, timelineOf(list.reverse())])
  ) as Progress;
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

      next[code] = withoutItem(next[code], before);
    }

    if (result) {
      const code = result.course.disciplineCode;

      next[code] = withItem(next[code], result);
    }
  }

  return next;
}

/** The disciplines with a result: the main one, then the most shot. */
export function shotDisciplines(
  progress: Progress,
  main: DisciplineCode | null
): DisciplineCode[] {
  return DISCIPLINE_CODES.filter(code => progress[code].count > 0).sort(
    (a, b) =>
      Number(b === main) - Number(a === main) ||
      progress[b].count - progress[a].count
  );
}

/** The main discipline, unless it has no result and another has. */
export function leadingDiscipline(
  progress: Progress,
  main: DisciplineCode | null
): DisciplineCode {
  return shotDisciplines(progress, main)[0] ?? main ?? DISCIPLINE_CODES[0];
}
