import { addDays } from '../dates/calendar';
import type { PlainDate } from '../dates/plain-date';
import { compareText } from '../sorted';
import type { Course } from './course';
import { meanRadiusOf } from './marks';
import { RISES } from './records';
import type { Result, Results } from './results';
import {
  addSession,
  emptyStretch,
  evenOut,
  joinStretches,
  meanOf,
  type Stretch
} from './stretch';
import {
  ALL_TIME,
  isInRange,
  latestItems,
  measureRange,
  measureStretches,
  type DayRange,
  type Measure
} from './timeline';

export const TREND_PERIODS = ['month', 'quarter', 'year', 'all'] as const;
export const SESSION_KINDS = ['all', 'match', 'training'] as const;

export type TrendPeriod = (typeof TREND_PERIODS)[number];
export type SessionKind = (typeof SESSION_KINDS)[number];
export type TrendMetric = 'total' | 'perTen' | 'meanRadius';

export interface TrendFilter {
  course: Course;
  /** Takes every length that is scored like the course. */
  isAnyLength: boolean;
  kind: SessionKind;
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
const GROUP_MIN_SHOTS = 2;
const MAX_EXTRA_RECORDS = 20;
const MAX_GEAR_CHANGES = 40;
const PERIOD_DAYS = { month: 31, quarter: 92, year: 366 };

export function periodRange(period: TrendPeriod, today: PlainDate): DayRange {
  return period === 'all'
    ? ALL_TIME
    : {
        from: addDays(today, 1 - PERIOD_DAYS[period]),
        to: ALL_TIME.to
      };
}

/** The last year, unless that would leave nothing to draw. */
export function openingPeriod(results: Results, today: PlainDate): TrendPeriod {
  const [, second] = latestItems(results, 2);

  return second && second.day < periodRange('year', today).from
    ? 'all'
    : 'year';
}

export function passesFilter(result: Result, filter: TrendFilter): boolean {
  return (
    (filter.isAnyLength
      ? result.course.scoring === filter.course.scoring
      : result.course === filter.course) &&
    (filter.kind === 'all' ||
      result.session.isMatch === (filter.kind === 'match'))
  );
}

function valueOf(result: Result, metric: TrendMetric): number | null {
  if (metric === 'meanRadius') {
    return meanRadiusOf(result, GROUP_MIN_SHOTS);
  }

  return metric === 'total'
    ? result.total
    : (10 * result.total) / result.course.shots;
}

export function trendMeasure(
  metric: TrendMetric,
  filter: TrendFilter
): Measure<Result, Stretch> {
  return {
    key: `trend/${metric}/${filter.course.key}/${filter.isAnyLength}/${filter.kind}`,
    of: results => {
      const stretch = emptyStretch();

      for (const result of results) {
        if (passesFilter(result, filter)) {
          addSession(stretch, result, valueOf(result, metric));
        }
      }

      return stretch;
    },
    join: joinStretches
  };
}

/** The sessions that beat the record of their own course. */
function recordSetters(results: Results, metric: TrendMetric): Result[] {
  const wanted = metric === 'meanRadius' ? metric : 'total';

  return [...measureRange(results, RISES).values()]
    .filter(([first]) => first?.metric === wanted)
    .flatMap(rise => rise.slice(1))
    .filter(mark => mark.course === mark.result.course)
    .map(mark => mark.result)
    .sort((a, b) => a.shotAt - b.shotAt);
}

/**
 * A point for each session. Past 100, consecutive sessions share a point that shows the last of
 * them; the average still counts them all, and records keep points of their own.
 */
export function trendOf(
  results: Results,
  metric: TrendMetric,
  filter: TrendFilter,
  range: DayRange
): Trend {
  const measure = trendMeasure(metric, filter);
  const whole = measureRange(results, measure, range);
  const size = Math.max(1, Math.ceil(whole.sessions / MAX_TREND_POINTS));
  const stretches = evenOut(
    measureStretches(results, measure, range, part => part.sessions < 2 * size),
    size
  );
  const unplaced = new Set(
    recordSetters(results, metric).filter(
      result => isInRange(result.day, range) && passesFilter(result, filter)
    )
  );
  const window: Stretch[] = [];
  const points: TrendPoint[] = [];

  for (const stretch of stretches) {
    if (stretch.values > 0 && window.push(stretch) > ROLLING_SESSIONS) {
      window.shift();
    }

    if (stretch.last) {
      points.push({
        result: stretch.last,
        value: valueOf(stretch.last, metric),
        average: stretch.values > 0 ? meanOf(window) : null,
        isRecord: unplaced.delete(stretch.last)
      });
    }
  }

  for (const result of [...unplaced].slice(-MAX_EXTRA_RECORDS)) {
    const value = valueOf(result, metric);

    points.push({ result, value, average: null, isRecord: true });
  }

  const hasValues = whole.values > 0;

  return {
    points: points.sort(
      ({ result: a }, { result: b }) =>
        compareText(a.day, b.day) || a.shotAt - b.shotAt
    ),
    sessions: whole.values,
    isThinned: size > 1,
    mean: hasValues ? whole.sum / whole.values : null,
    lowest: hasValues ? whole.lowest : null,
    highest: hasValues ? whole.highest : null
  };
}

/** Changes to the firearms that shot a trend's sessions, within its dates; none if too many to tell apart. */
export function gearChangesIn<
  Change extends { day: PlainDate; firearmId: string }
>({ points }: Trend, changes: readonly Change[]): Change[] {
  const firearms = new Set(
    points.map(({ result }) => result.session.firearmId)
  );
  const range = {
    from: points[0]?.result.day ?? '',
    to: points.at(-1)?.result.day ?? ''
  };

  const own = changes.filter(
    each => firearms.has(each.firearmId) && isInRange(each.day, range)
  );

  return own.length > MAX_GEAR_CHANGES ? [] : own;
}
