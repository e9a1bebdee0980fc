import { sum } from 'es-toolkit/math';
import { ALL_TIME, isInPeriod } from '../dates/period';
import type { PlainDate } from '../dates/plain-date';
import type { Discipline } from '../disciplines/disciplines';
import type { Entity } from '../schemas/kinds';
import { sumOfTotals } from '../scoring/totals';
import { compareText } from '../sorted';
import { getCourse, getFullMatch, type Course } from './course';
import {
  applyFilter,
  findResults,
  measureResults,
  type CourseFilter
} from './filters';
import { findDiscipline, getResults, type Progress } from './progress';
import type { Result } from './results';
import type { Measure } from './timeline';

export type Goal = Entity<'goals'>;

interface Attempts {
  sessions: number;
  reached: number;
  best: number;
}

export interface GoalStanding extends Attempts {
  goal: Goal;
  course: Course;
  /** Of the last ten sessions that count. */
  recentAverage: number | null;
  hasEnded: boolean;
}

const RECENT_SESSIONS = 10;

export function getGoalCourse(
  { stageShots, scoring }: Pick<Goal, 'stageShots' | 'scoring'>,
  discipline: Discipline
): Course {
  return stageShots
    ? getCourse(discipline, scoring ?? discipline.scoring, stageShots)
    : getFullMatch(discipline, scoring);
}

/** The sessions that count for a goal. Undefined for a discipline that this device does not know. */
export function findGoalFilter(
  progress: Progress,
  goal: Goal,
  today = ALL_TIME.to
): CourseFilter | undefined {
  const discipline = findDiscipline(progress, goal.disciplineCode);
  const { fromDate = ALL_TIME.from, byDate = today } = goal;

  return (
    discipline && {
      period: { from: fromDate, to: byDate < today ? byDate : today },
      course: getGoalCourse(goal, discipline),
      kind: goal.isMatchOnly ? 'match' : null,
      firearmId: null,
      takesOtherScoring: true
    }
  );
}

/** The result, or its stage, if that reaches the goal. */
export function findReach(
  progress: Progress,
  goal: Goal,
  whole: Result
): Result | undefined {
  const filter = findGoalFilter(progress, goal);
  const result =
    filter &&
    goal.disciplineCode === whole.course.disciplineCode &&
    isInPeriod(whole.day, filter.period)
      ? applyFilter(whole, filter)
      : undefined;

  return result && result.total >= goal.total ? result : undefined;
}

function createAttemptsMeasure(total: number): Measure<Result, Attempts> {
  return {
    key: `attempts/${total}`,
    grain: 64,
    fromItems: results => ({
      sessions: results.length,
      reached: results.filter(result => result.total >= total).length,
      best: Math.max(0, ...results.map(result => result.total))
    }),
    join: parts => ({
      sessions: sum(parts.map(({ sessions }) => sessions)),
      reached: sum(parts.map(({ reached }) => reached)),
      best: Math.max(0, ...parts.map(({ best }) => best))
    })
  };
}

/** Open goals first, the nearest date leading; then those that have ended, the latest leading. */
export function listGoalStandings(
  progress: Progress,
  goals: readonly Goal[],
  today: PlainDate
): GoalStanding[] {
  return goals
    .flatMap((goal): GoalStanding | [] => {
      const filter = findGoalFilter(progress, goal, today);

      if (!filter) {
        return [];
      }

      const results = getResults(progress, goal.disciplineCode);
      const recent = findResults(results, filter, RECENT_SESSIONS);

      return {
        ...measureResults(results, createAttemptsMeasure(goal.total), filter),
        goal,
        course: filter.course,
        recentAverage:
          recent.length > 0 ? sumOfTotals(recent) / recent.length : null,
        hasEnded: filter.period.to < today
      };
    })
    .sort(
      (a, b) =>
        Number(a.hasEnded) - Number(b.hasEnded) ||
        (a.hasEnded ? -1 : 1) *
          compareText(
            a.goal.byDate ?? ALL_TIME.to,
            b.goal.byDate ?? ALL_TIME.to
          ) ||
        Number(a.reached > 0) - Number(b.reached > 0) ||
        compareText(a.goal.id, b.goal.id)
    );
}
