import {
  DISCIPLINE_CODES,
  DISCIPLINES,
  type DisciplineCode
} from '../disciplines/disciplines';
import type { Settings } from '../schemas/settings.schema';

/** A scoreboard counts to ten, so it cannot have scored F-Class. */
export const SCOREBOARD_DISCIPLINES = DISCIPLINE_CODES.filter(
  code => DISCIPLINES[code].maxRing === 10
);

/** The discipline that the user once chose for this exercise name. */
export function rememberedDiscipline(
  answers: Settings['exerciseDisciplines'],
  exerciseName: string | undefined
): DisciplineCode | null {
  const answer = exerciseName ? answers[exerciseName] : undefined;

  return SCOREBOARD_DISCIPLINES.find(code => code === answer) ?? null;
}
