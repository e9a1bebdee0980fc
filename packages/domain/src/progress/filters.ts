import { uniqBy } from 'es-toolkit/array';
import { ALL_TIME, type Period } from '../dates/period';
import { groupBy } from '../group-by';
import { leadingCourseFirst, type Course } from './course';
import {
  listStageResults,
  toOtherScoring,
  type Result,
  type Results
} from './results';
import { findItems, measurePeriod, type Measure } from './timeline';

export const SESSION_KINDS = ['match', 'training'] as const;

/** Null takes everything. */
export interface ResultFilter {
  period: Period;
  /** A stage's course also takes that stage out of longer sessions. */
  course: Course | null;
  kind: (typeof SESSION_KINDS)[number] | null;
  firearmId: string | null;
  /** The course also takes a session of the other scoring mode whose shots give its total. */
  takesOtherScoring?: boolean;
}

export type CourseFilter = ResultFilter & { course: Course };

export const NO_FILTER: ResultFilter = {
  period: ALL_TIME,
  course: null,
  kind: null,
  firearmId: null
};

const HABIT_SESSIONS = 20;

/** The part of a result that a filter takes. The timeline applies the period. */
export function applyFilter(
  result: Result,
  { course, kind, firearmId, takesOtherScoring }: ResultFilter
): Result | undefined {
  const { session } = result;

  if (
    (kind && session.isMatch !== (kind === 'match')) ||
    (firearmId && session.firearmId !== firearmId)
  ) {
    return undefined;
  }

  const whole =
    takesOtherScoring && course && course.scoring !== result.course.scoring
      ? toOtherScoring(result)
      : result;

  return !whole || !course || whole.course.key === course.key
    ? whole
    : listStageResults(whole).find(each => each.course.key === course.key);
}

export function withFilter<Value>(
  measure: Measure<Result, Value>,
  filter: ResultFilter
): Measure<Result, Value> {
  const { course, kind, firearmId, takesOtherScoring } = filter;

  return (course ?? kind ?? firearmId)
    ? {
        ...measure,
        key: [
          measure.key,
          course?.key,
          kind,
          firearmId,
          takesOtherScoring
        ].join('/'),
        fromItems: results =>
          measure.fromItems(
            results
              .map(result => applyFilter(result, filter))
              .filter(result => result !== undefined)
          )
      }
    : measure;
}

export function measureResults<Value>(
  results: Results,
  measure: Measure<Result, Value>,
  filter = NO_FILTER
): Value {
  return measurePeriod(results, withFilter(measure, filter), filter.period);
}

/** The newest that pass, newest first, or the oldest, oldest first. */
export function findResults(
  results: Results,
  filter: ResultFilter,
  limit: number,
  {
    passes,
    from = 'newest'
  }: { passes?: (result: Result) => boolean; from?: 'newest' | 'oldest' } = {}
): Result[] {
  return findItems(results, { period: filter.period, limit, from }, whole => {
    const result = applyFilter(whole, filter);

    return result && (!passes || passes(result)) ? result : undefined;
  });
}

/** The filter's course, or else the one that was shot most often of late. */
export function findShownCourse(
  results: Results,
  filter: ResultFilter
): Course | undefined {
  if (filter.course) {
    return filter.course;
  }

  const [usual] = groupBy(
    findResults(results, filter, HABIT_SESSIONS),
    ({ course }) => course.key
  )
    .flatMap(own =>
      own[0] ? { course: own[0].course, count: own.length } : []
    )
    .sort(
      (a, b) => b.count - a.count || leadingCourseFirst(a.course, b.course)
    );

  return (
    usual?.course ??
    (filter === NO_FILTER ? undefined : findShownCourse(results, NO_FILTER))
  );
}

interface FilterOptions {
  courses: Course[];
  firearmIds: string[];
  hasMatches: boolean;
}

function joinOptions(parts: readonly FilterOptions[]): FilterOptions {
  return {
    courses: uniqBy(
      parts.flatMap(({ courses }) => courses),
      ({ key }) => key
    ).sort(leadingCourseFirst),
    firearmIds: [...new Set(parts.flatMap(({ firearmIds }) => firearmIds))],
    hasMatches: parts.some(({ hasMatches }) => hasMatches)
  };
}

/** What there is to filter by. The leading course is first. */
export const FILTER_OPTIONS: Measure<Result, FilterOptions> = {
  key: 'options',
  grain: 64,
  fromItems: results =>
    joinOptions([
      {
        courses: results
          .concat(results.flatMap(listStageResults))
          .map(({ course }) => course),
        firearmIds: results.flatMap(({ session }) => session.firearmId ?? []),
        hasMatches: results.some(({ session }) => session.isMatch)
      }
    ]),
  join: joinOptions
};
