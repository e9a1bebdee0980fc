import { sum } from 'es-toolkit/math';
import {
  bestShotTenths,
  DISCIPLINE_CODES,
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

/** More than a stage can hold, so that a course's stages read as the digits of one number. */
const STAGE_BASE = 2 ** 16;

const courses = new Map<DisciplineCode, Map<number, Course>>(
  DISCIPLINE_CODES.map(code => [code, new Map()])
);

function newCourse(
  disciplineCode: DisciplineCode,
  scoring: ScoringMode,
  stageShots: readonly number[]
): Course {
  const discipline = DISCIPLINES[disciplineCode];
  const shots = sum(stageShots);

  return {
    key: `${scoring}-${stageShots.join('-')}`,
    disciplineCode,
    scoring,
    stageShots,
    shots,
    maxTotal: (shots * bestShotTenths(discipline, scoring)) / 10,
    isFullMatch: fullStageShots(discipline).every(
      (full, stage) => full === stageShots[stage]
    )
  };
}

/** Equal courses are the same object. Runs for every session at start-up, so it builds no string. */
export function courseOf(
  disciplineCode: DisciplineCode,
  scoring: ScoringMode,
  parts: readonly { stage: number; shots: number }[]
): Course {
  const known = courses.get(disciplineCode);
  let layout = scoring === 'decimal' ? 1 : 0;

  for (const { stage, shots } of parts) {
    layout += 2 * shots * STAGE_BASE ** stage;
  }

  let course = known?.get(layout);

  if (!course) {
    const stageShots = DISCIPLINES[disciplineCode].stages.map(() => 0);

    for (const { stage, shots } of parts) {
      stageShots[stage] = (stageShots[stage] ?? 0) + shots;
    }

    course = newCourse(disciplineCode, scoring, stageShots);
    known?.set(layout, course);
  }

  return course;
}

export function fullMatchOf(
  disciplineCode: DisciplineCode,
  scoring = DISCIPLINES[disciplineCode].scoring
): Course {
  return courseOf(
    disciplineCode,
    scoring,
    fullStageShots(DISCIPLINES[disciplineCode]).map((shots, stage) => ({
      stage,
      shots
    }))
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
