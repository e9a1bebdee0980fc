import { DEFAULT_DISCIPLINE } from '../disciplines/built-in';
import {
  BUILT_IN_CATALOGUE,
  getSessionDiscipline,
  type Catalogue
} from '../disciplines/catalogue';
import type { Discipline, DisciplineCode } from '../disciplines/disciplines';
import { groupBy } from '../group-by';
import type { SessionSummary } from '../sessions/session-summary';
import { toResult, type Result, type Results } from './results';
import { buildTimeline, withItem, withoutItem } from './timeline';

interface DisciplineResults {
  discipline: Discipline;
  results: Results;
}

/** Every discipline's results at one moment. A change gives a new value and leaves this one whole. */
export interface Progress {
  catalogue: Catalogue;
  byCode: ReadonlyMap<DisciplineCode | null, DisciplineResults>;
}

export interface SessionChange {
  before: SessionSummary | undefined;
  after: SessionSummary | undefined;
}

const NO_RESULTS = buildTimeline<Result>([]);

export function getResults(progress: Progress, code: DisciplineCode): Results {
  return progress.byCode.get(code)?.results ?? NO_RESULTS;
}

/** One that the catalogue has lost lives on in its sessions' copy. */
export function findDiscipline(
  { catalogue, byCode }: Progress,
  code: DisciplineCode | null
): Discipline | undefined {
  return catalogue.find(code) ?? byCode.get(code)?.discipline;
}

export function findResult(
  progress: Progress,
  session: SessionSummary | undefined
): Result | undefined {
  const discipline =
    session && findDiscipline(progress, session.disciplineCode);

  return discipline && toResult(session, discipline);
}

/** The summaries must be newest first. */
export function buildProgress(
  summaries: readonly SessionSummary[],
  catalogue = BUILT_IN_CATALOGUE
): Progress {
  const byCode = new Map<DisciplineCode, DisciplineResults>();

  for (const sessions of groupBy(summaries, each => each.disciplineCode)) {
    const newest = sessions[0];
    const discipline =
      newest &&
      (catalogue.find(newest.disciplineCode) ?? getSessionDiscipline(newest));

    if (discipline) {
      const results = sessions
        .map(session => toResult(session, discipline))
        .filter(result => result !== undefined);

      byCode.set(discipline.code, {
        discipline,
        results: buildTimeline(results.reverse())
      });
    }
  }

  return { catalogue, byCode };
}

export function applyChanges(
  progress: Progress,
  changes: readonly SessionChange[]
): Progress {
  const byCode = new Map(progress.byCode);
  const next = { ...progress, byCode };

  for (const { before, after } of changes) {
    const left = before && byCode.get(before.disciplineCode);

    if (left) {
      byCode.set(before.disciplineCode, {
        ...left,
        results: withoutItem(left.results, before)
      });
    }

    const discipline =
      after &&
      (findDiscipline(next, after.disciplineCode) ??
        getSessionDiscipline(after));
    const result = discipline && toResult(after, discipline);

    if (result) {
      byCode.set(discipline.code, {
        discipline,
        results: withItem(getResults(next, discipline.code), result)
      });
    }
  }

  return next;
}

/** The disciplines with a result: the main one, then the most shot. */
export function listShotDisciplines(
  progress: Progress,
  main: DisciplineCode | null
): DisciplineCode[] {
  return [...progress.byCode.values()]
    .map(({ discipline, results }) => ({
      code: discipline.code,
      count: results.count
    }))
    .filter(({ count }) => count > 0)
    .sort(
      (a, b) =>
        Number(b.code === main) - Number(a.code === main) || b.count - a.count
    )
    .map(({ code }) => code);
}

/** The main discipline, unless it has no result and another has. */
export function getLeadingDiscipline(
  progress: Progress,
  main: DisciplineCode | null
): DisciplineCode {
  return (
    listShotDisciplines(progress, main)[0] ?? main ?? DEFAULT_DISCIPLINE.code
  );
}
