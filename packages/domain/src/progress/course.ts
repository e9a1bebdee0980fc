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
  /** The same for courses whose shots are worth the same, so that they compare shot for shot. */
  scale: string;
  disciplineCode: DisciplineCode;
  discipline: Discipline;
  scoring: ScoringMode;
  /** Shots in each of the discipline's stages. */
  stageShots: readonly number[];
  shots: number;
  maxTotal: number;
  isFullMatch: boolean;
  /** Shot before the user changed their discipline's top ring or removed one of its stages. */
  isFormer: boolean;
}

/** A level for each stage's shots, since joining them into a key takes most of the time of a long history's results. */
interface CourseTree {
  course?: Course;
  branches: Map<unknown, CourseTree>;
}

const courses = new WeakMap<Discipline, CourseTree>();
const stageCourses = new WeakMap<Course, { stage: number; course: Course }[]>();

function createCourse(
  discipline: Discipline,
  scoring: ScoringMode,
  given: readonly number[],
  isFormer: boolean
): Course {
  const stageShots = discipline.stages.map((_, stage) => given[stage] ?? 0);
  const shots = sum(stageShots);
  const scale = isFormer ? `${scoring}-former${discipline.maxRing}` : scoring;

  return {
    key: `${scale}-${stageShots.join('-')}`,
    scale,
    disciplineCode: discipline.code,
    discipline,
    scoring,
    stageShots,
    shots,
    maxTotal: (shots * bestShotTenths(discipline, scoring)) / 10,
    isFullMatch:
      !isFormer &&
      fullStageShots(discipline).every(
        (full, stage) => full === stageShots[stage]
      ),
    isFormer
  };
}

function getBranch<Key>(
  branches: {
    get(key: Key): CourseTree | undefined;
    set(key: Key, tree: CourseTree): unknown;
  },
  key: Key
): CourseTree {
  let tree = branches.get(key);

  if (!tree) {
    tree = { branches: new Map() };
    branches.set(key, tree);
  }

  return tree;
}

export function getCourse(
  discipline: Discipline,
  scoring: ScoringMode,
  stageShots: readonly number[],
  isFormer = false
): Course {
  let tree = getBranch(
    getBranch(courses, discipline).branches,
    isFormer ? `former-${scoring}` : scoring
  );

  for (const shots of stageShots) {
    tree = getBranch(tree.branches, shots);
  }

  return (tree.course ??= createCourse(
    discipline,
    scoring,
    stageShots,
    isFormer
  ));
}

/** Stages match by place. Once one was added or removed, the name at that place must agree too. */
function keepsStage(
  shotAs: Discipline,
  current: Discipline,
  at: number
): boolean {
  const [old, now] = [shotAs.stages[at], current.stages[at]];

  return (
    shotAs.stages.length === current.stages.length ||
    shotAs.stages.length === 1 ||
    (old?.name ?? old?.code) === (now?.name ?? now?.code)
  );
}

/** A session's course in today's discipline, or in its own copy where today's could not have given its score. */
export function getShotCourse(
  shotAs: Discipline,
  current: Discipline,
  scoring: ScoringMode,
  stageShots: readonly number[]
): Course {
  const fits =
    shotAs === current ||
    (shotAs.maxRing === current.maxRing &&
      stageShots.every(
        (shots, at) => shots === 0 || keepsStage(shotAs, current, at)
      ));

  return getCourse(fits ? current : shotAs, scoring, stageShots, !fits);
}

export function getFullMatch(
  discipline: Discipline,
  scoring = discipline.scoring,
  isFormer = false
): Course {
  return getCourse(discipline, scoring, fullStageShots(discipline), isFormer);
}

/** The complete stages of a longer course, each as if it were shot alone. */
export function listStageCourses(whole: Course) {
  let stages = stageCourses.get(whole);

  if (!stages) {
    const { discipline, scoring, stageShots, isFormer } = whole;

    stages = fullStageShots(discipline).flatMap((shots, stage) => {
      const alone = stageShots.map((_, at) => (at === stage ? shots : 0));

      return shots === stageShots[stage] && shots < whole.shots
        ? { stage, course: getCourse(discipline, scoring, alone, isFormer) }
        : [];
    });
    stageCourses.set(whole, stages);
  }

  return stages;
}

export function hasUsualScoring({ discipline, scoring }: Course): boolean {
  return scoring === discipline.scoring;
}

/** The full match, then the longer before the shorter. */
export function leadingCourseFirst(a: Course, b: Course): number {
  return (
    Number(b.isFullMatch) - Number(a.isFullMatch) ||
    Number(a.isFormer) - Number(b.isFormer) ||
    Number(hasUsualScoring(b)) - Number(hasUsualScoring(a)) ||
    b.shots - a.shots ||
    compareText(b.key, a.key)
  );
}
