import type { Discipline, DisciplineCode } from '../disciplines/disciplines';
import type { Settings } from '../schemas/settings.schema';

/** A scoreboard counts to ten, so it cannot have scored F-Class. */
export function suitsScoreboard({ maxRing }: Discipline): boolean {
  return maxRing === 10;
}

/** The discipline that the user once chose for this exercise name. */
export function findRememberedDiscipline(
  answers: Settings['exerciseDisciplines'],
  exerciseName: string | undefined
): DisciplineCode | undefined {
  return Object.entries(answers).find(([name]) => name === exerciseName)?.[1];
}
