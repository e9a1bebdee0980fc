import { ALL_TIME, isInPeriod } from '../dates/period';
import type { PlainDate } from '../dates/plain-date';
import { newestFirst } from '../sessions/session-summary';
import { compareText } from '../sorted';
import type { Course } from './course';
import {
  applyFilter,
  measureResults,
  withFilter,
  type ResultFilter
} from './filters';
import { RECORD_HISTORIES } from './records';
import type { Result, Results } from './results';
import {
  createTallyMeasure,
  getAverage,
  getValue,
  joinTallies,
  type Metric,
  type Tally
} from './tally';
import { measurePeriod, measureRuns } from './timeline';

export interface TrendQuery {
  results: Results;
  metric: Metric;
  filter: ResultFilter;
  /** The course to show where the filter names none. Per ten shots, every length scored like it is shown. */
  course: Course;
}

export interface TrendPoint {
  result: Result;
  /** Null is a gap. */
  value: number | null;
  average: number | null;
  isRecord: boolean;
}

export interface Trend {
  points: TrendPoint[];
  /** The sessions that have a value, however many are drawn. */
  sessions: number;
  isThinned: boolean;
  mean: number | null;
  lowest: number | null;
  highest: number | null;
}

export const MAX_TREND_POINTS = 100;

const ROLLING_SESSIONS = 5;
const MAX_EXTRA_RECORDS = 20;
const MAX_GEAR_CHANGES = 40;

function oldestFirst(a: Result, b: Result): number {
  return compareText(a.day, b.day) || newestFirst(b, a);
}

function narrowFilter({ metric, filter, course }: TrendQuery): ResultFilter {
  return metric === 'perTen' ? filter : { ...filter, course };
}

export function createTrendMeasure(query: TrendQuery) {
  return withFilter(
    createTallyMeasure(query.metric, query.course),
    narrowFilter(query)
  );
}

/** Joins neighbours until each holds at least `size` sessions; the last may hold fewer. */
function fillBuckets(runs: readonly Tally[], size: number): Tally[] {
  const buckets: Tally[] = [];
  let start = 0;
  let sessions = 0;

  runs.forEach((run, at) => {
    sessions += run.sessions;

    if (sessions >= size || (sessions > 0 && at === runs.length - 1)) {
      buckets.push(start === at ? run : joinTallies(runs.slice(start, at + 1)));
      start = at + 1;
      sessions = 0;
    }
  });

  return buckets;
}

/** The chart's sessions that beat all earlier ones of their course, in any period. */
function listRecordSetters(query: TrendQuery): Result[] {
  const { results, metric, filter, course } = query;
  const shown = narrowFilter(query);
  const wanted = metric === 'meanRadius' ? metric : 'total';
  const histories = measureResults(results, RECORD_HISTORIES, {
    ...filter,
    period: ALL_TIME
  });

  return [...histories.values()]
    .filter(
      ([first]) =>
        first?.metric === wanted && first.course.scale === course.scale
    )
    .flatMap(history => history.slice(1))
    .filter(({ result }) => isInPeriod(result.day, filter.period))
    .flatMap(mark => {
      const result = applyFilter(mark.result, shown);

      return result?.course.key === mark.course.key ? result : [];
    })
    .sort(oldestFirst);
}

function getRollingAverage(buckets: readonly Tally[], end: number) {
  let sum = 0;
  let count = 0;

  for (let at = end; at >= 0 && count < ROLLING_SESSIONS; at--) {
    sum += buckets[at]?.sum ?? 0;
    count += buckets[at]?.count ?? 0;
  }

  return buckets[end]?.count ? sum / count : null;
}

/**
 * A point for each session. Past 100, consecutive sessions are drawn as their best and their
 * worst; the average still counts them all, and records and the latest keep points of their own.
 */
export function buildTrend(query: TrendQuery): Trend {
  const { results, metric, filter } = query;
  const measure = createTrendMeasure(query);
  const whole = measurePeriod(results, measure, filter.period);
  const isThinned = whole.sessions > MAX_TREND_POINTS;
  const size = isThinned
    ? Math.ceil((2 * whole.sessions) / MAX_TREND_POINTS)
    : 1;
  const buckets = fillBuckets(
    measureRuns(
      results,
      measure,
      filter.period,
      run => run.sessions < 2 * size
    ),
    size
  );
  const setters = listRecordSetters(query);
  const recordIds = new Set(setters.map(({ id }) => id));
  const points = new Map<string, TrendPoint>();

  const draw = (result: Result, average: number | null = null) =>
    points.set(result.id, {
      result,
      value: getValue(result, metric),
      average,
      isRecord: recordIds.has(result.id)
    });

  setters.slice(-MAX_EXTRA_RECORDS).forEach(result => draw(result));
  buckets.forEach(({ lowest, highest, last }, at) => {
    const drawn = (
      isThinned && lowest
        ? [
            lowest.result,
            highest?.result,
            at === buckets.length - 1 ? last : undefined
          ]
        : [last]
    )
      .filter(result => result !== undefined)
      .sort(oldestFirst);

    drawn.forEach((result, place) =>
      draw(
        result,
        place === drawn.length - 1 ? getRollingAverage(buckets, at) : null
      )
    );
  });

  return {
    points: [...points.values()].sort((a, b) =>
      oldestFirst(a.result, b.result)
    ),
    sessions: whole.count,
    isThinned,
    mean: getAverage(whole),
    lowest: whole.lowest?.value ?? null,
    highest: whole.highest?.value ?? null
  };
}

/** Changes to the firearms that shot a trend's sessions, within its dates; none if too many to tell apart. */
export function listGearChanges<
  Change extends { day: PlainDate; firearmId: string }
>({ points }: Trend, changes: readonly Change[]): Change[] {
  const firearms = new Set(
    points.map(({ result }) => result.session.firearmId)
  );
  const period = {
    from: points[0]?.result.day ?? '',
    to: points.at(-1)?.result.day ?? ''
  };
  const own = changes.filter(
    each => firearms.has(each.firearmId) && isInPeriod(each.day, period)
  );

  return own.length > MAX_GEAR_CHANGES ? [] : own;
}
