import {
  bestShotTenths,
  DISCIPLINES,
  fullStageShots,
  type DisciplineCode,
  type ScoringMode
} from '../disciplines/disciplines';
import { compareText } from '../sorted';

/** What was shot. Only sessions of one course are compared with each other. */
export interface Course {
  key: string;
  disciplineCode: DisciplineCode;
  scoring: ScoringMode;
  /** Shots in each of the discipline's stages. */
  stageShots: readonly number[];
  shots: number;
  maxTotal: number;
  isFullMatch: boolean;
}

const courses = new Map<string, Course>();

/** Equal courses are the same object. */
export function courseOf(
  disciplineCode: DisciplineCode,
  scoring: ScoringMode,
  stageShots: readonly number[]
): Course {
  const key = `${scoring}-${stageShots.join('-')}`;
  const known = courses.get(disciplineCode + key);

  if (known) {
    return known;
  }

  const discipline = DISCIPLINES[disciplineCode];
  const shots = stageShots.reduce((sum, each) => sum + each, 0);
  const course = {
    key,
    disciplineCode,
    scoring,
    stageShots,
    shots,
    maxTotal: (shots * bestShotTenths(discipline, scoring)) / 10,
    isFullMatch: fullStageShots(discipline).every(
      (full, stage) => full === stageShots[stage]
    )
  };

  courses.set(disciplineCode + key, course);

  return course;
}

export function fullMatchOf(disciplineCode: DisciplineCode): Course {
  const discipline = DISCIPLINES[disciplineCode];

  return courseOf(
    disciplineCode,
    discipline.scoring,
    fullStageShots(discipline)
  );
}

export function hasUsualScoring({ disciplineCode, scoring }: Course): boolean {
  return scoring === DISCIPLINES[disciplineCode].scoring;
}

/** The full match, then the longer before the shorter. */
export function leadingCourseFirst(a: Course, b: Course): number {
  return (
    Number(b.isFullMatch) - Number(a.isFullMatch) ||
    Number(hasUsualScoring(b)) - Number(hasUsualScoring(a)) ||
    b.shots - a.shots ||
    compareText(b.key, a.key)
  );
}
