import { sum } from 'es-toolkit/math';
import {
  bestShotTenths,
  fullStageShots,
  type Discipline,
  type DisciplineCode,
  type ScoringMode
} from '../disciplines/disciplines';
import { compareText } from '../sorted';

/** What was shot. Only sessions of one course are compared with each other. */
export interface Course {
  key: string;
  disciplineCode: DisciplineCode;
  discipline: Discipline;
  scoring: ScoringMode;
  /** Shots in each of the discipline's stages. */
  stageShots: readonly number[];
  shots: number;
  maxTotal: number;
  isFullMatch: boolean;
}

const courses = new Map<string, Course>();

function newCourse(
  discipline: Discipline,
  scoring: ScoringMode,
  stageShots: readonly number[]
): Course {
  const shots = sum(stageShots);

  return {
    key: `${scoring}-${stageShots.join('-')}`,
    disciplineCode: discipline.code,
    discipline,
    scoring,
    stageShots,
    shots,
    maxTotal: (shots * bestShotTenths(discipline, scoring)) / 10,
    isFullMatch: fullStageShots(discipline).every(
      (full, stage) => full === stageShots[stage]
    )
  };
}

/** Equal courses are the same object. */
export function courseOf(
  discipline: Discipline,
  scoring: ScoringMode,
  parts: readonly { stage: number; shots: number }[]
): Course {
  const stageShots = discipline.stages.map(() => 0);

  for (const { stage, shots } of parts) {
    stageShots[stage] = (stageShots[stage] ?? 0) + shots;
  }

  // The user can change what their own discipline's full match is worth.
  const rules = discipline.name && [
    discipline.maxRing,
    discipline.scoring,
    discipline.shotsPerSeries,
    fullStageShots(discipline)
  ];
  const key = `${discipline.code} ${rules} ${scoring} ${stageShots}`;
  const course = courses.get(key) ?? newCourse(discipline, scoring, stageShots);

  courses.set(key, course);

  return course;
}

export function fullMatchOf(
  discipline: Discipline,
  scoring = discipline.scoring
): Course {
  return courseOf(
    discipline,
    scoring,
    fullStageShots(discipline).map((shots, stage) => ({
      stage,
      shots
    }))
  );
}

export function hasUsualScoring({ discipline, scoring }: Course): boolean {
  return scoring === discipline.scoring;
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
