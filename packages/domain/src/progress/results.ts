import { getSessionDiscipline } from '../disciplines/catalogue';
import type { SessionSummary } from '../sessions/session-summary';
import { courseOf, leadingCourseFirst, type Course } from './course';
import {
  measureRange,
  type Dated,
  type Measure,
  type Timeline
} from './timeline';

/** A session that counts for records, level and charts. */
export interface Result extends Dated {
  session: SessionSummary;
  course: Course;
  total: number;
}

/** One discipline's results. */
export type Results = Timeline<Result>;

export function resultOf(session: SessionSummary): Result | undefined {
  const { id, shotAt, day, total, stageShots } = session;
  const discipline = getSessionDiscipline(session);

  if (!session.countsForScore || !discipline || total === null) {
    return undefined;
  }

  const course = courseOf(
    discipline,
    session.scoring,
    stageShots?.map((shots, stage) => ({ stage, shots })) ?? session.series
  );

  return { id, shotAt, day, session, course, total };
}

export const COURSES: Measure<Result, Course[]> = {
  key: 'courses',
  grain: 64,
  of: results => [...new Set(results.map(({ course }) => course))],
  join: parts => [...new Set(parts.flat())]
};

/** Every course that has been shot, the leading one first. */
export function coursesOf(results: Results): Course[] {
  return [...measureRange(results, COURSES)].sort(leadingCourseFirst);
}
