import type { DisciplineReference } from './catalogue';
import type { Discipline, DisciplineCode } from './disciplines';

const RECENT_SESSIONS = 200;

/** The main discipline, those shot lately, the user's own, then the rest. Sessions are newest first. */
export function orderByUse(
  disciplines: readonly Discipline[],
  sessions: readonly DisciplineReference[],
  main: DisciplineCode | null
): DisciplineCode[] {
  const codes = disciplines.map(({ code }) => code);
  const ordered = new Set([
    main,
    ...sessions
      .slice(0, RECENT_SESSIONS)
      .map(({ disciplineCode }) => disciplineCode),
    ...disciplines.filter(({ name }) => name).map(({ code }) => code),
    ...codes
  ]);

  return [...ordered].flatMap(code =>
    code && codes.includes(code) ? code : []
  );
}
