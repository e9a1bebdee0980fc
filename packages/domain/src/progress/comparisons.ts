import {
  estimateDifference,
  estimateShift,
  getMoments,
  isBeyondChance,
  keepSharedDays,
  MIN_SAMPLE,
  type Estimate,
  type Observation
} from '../analysis/statistics';
import { ALL_TIME, type Period } from '../dates/period';
import { dayNumber, type PlainDate } from '../dates/plain-date';
import type { GearIndex } from '../gear/gear-index';
import { estimateLotGap, listRadii } from '../gear/lot-comparison';
import { listLotGroups, type LotGroup } from '../gear/lot-groups';
import { isShotBefore } from '../gear/moments';
import { groupByKey } from '../group-by';
import { sumShots } from '../scoring/totals';
import type { SessionSummary } from '../sessions/session-summary';
import { listNumberedSeries } from '../sessions/session-totals';
import { FIGURES, measureFigures, type Figures } from './figures';
import {
  findResults,
  measureResults,
  type CourseFilter,
  type ResultFilter
} from './filters';
import { listFaceFigures, type Result, type Results } from './results';
import type { Metric } from './tally';

export type Pair<T> = readonly [T, T];

export type Verdict =
  | { outcome: 'too-few' | 'no-shared-dates' | 'overlap' | 'no-detail' }
  | {
      outcome: 'clear' | 'chance';
      metric: Metric;
      /** The second side less the first. */
      difference: number;
      /** The shooter's own trend has been taken out of the difference. */
      isBeyondTrend: boolean;
    };

export interface Comparison {
  sides: Pair<Figures>;
  verdict: Verdict;
}

/** A service or a sight change. Without a time, the sessions of its own day are on neither side. */
export interface GearChange {
  firearmId: string;
  day: PlainDate;
  time?: string;
}

type LotUse = LotGroup<SessionSummary> & { result: Result };

/** Over more sessions a shooter's progress is no longer a straight line. */
const MAX_NEIGHBOURS = 20;
const MAX_CONCURRENT = 100;

export function mapPair<T, U>(
  [a, b]: Pair<T>,
  map: (item: T, side: 0 | 1) => U
): Pair<U> {
  return [map(a, 0), map(b, 1)];
}

function judge(
  estimate: Estimate | undefined,
  metric: Metric,
  isBeyondTrend: boolean
): Verdict {
  return estimate
    ? {
        outcome: isBeyondChance(estimate) ? 'clear' : 'chance',
        metric,
        difference: estimate.value,
        isBeyondTrend
      }
    : { outcome: 'too-few' };
}

function listTotals(results: readonly Result[]): Observation[] {
  return results.map(({ day, total }) => ({
    day: dayNumber(day),
    value: total
  }));
}

function judgeShift(sides: Pair<Observation[]>): Verdict {
  return judge(estimateShift(...sides), 'total', true);
}

/** Chance is the scatter of the shots or, without them, of the series. */
export function compareSessions(
  results: Pair<Result>,
  shots: Pair<readonly { value: number }[]>
): Comparison {
  const [a, b] = mapPair(results, ({ course }) => course.shots);
  const per = a === b ? a : 10;
  const moments = mapPair(results, ({ session, course, stage }, side) => {
    const scaled =
      shots[side].length > 0
        ? shots[side].map(shot => per * sumShots([shot], course.scoring))
        : listNumberedSeries(session)
            .filter(series => series.stage === (stage ?? series.stage))
            .map(series => (per * series.total) / series.shots);

    return scaled.length > 0 ? getMoments(scaled) : undefined;
  });
  const estimate = estimateDifference(...moments);

  return {
    sides: mapPair(results, result => measureFigures([result])),
    verdict: estimate
      ? judge(estimate, a === b ? 'total' : 'perTen', false)
      : { outcome: 'no-detail' }
  };
}

/** Here the trend is the question, so it stays in. */
export function comparePeriods(
  results: Results,
  filter: CourseFilter,
  periods: Pair<Period>
): Comparison {
  const [a, b] = periods;
  const sides = mapPair(periods, period =>
    measureResults(results, FIGURES, { ...filter, period })
  );

  return {
    sides,
    verdict:
      a.from <= b.to && b.from <= a.to
        ? { outcome: 'overlap' }
        : judge(
            estimateDifference(...mapPair(sides, side => side.get('total'))),
            'total',
            false
          )
  };
}

/** The latest sessions of the dates that both sides share, or else those around the switch. */
function pickComparable(
  results: Results,
  filters: Pair<ResultFilter>
): Pair<Observation[]> {
  const [end = ''] = filters
    .map(filter => findResults(results, filter, 1)[0]?.day ?? '')
    .sort();
  const untilEnd = mapPair(filters, filter =>
    listTotals(
      findResults(
        results,
        { ...filter, period: { ...filter.period, to: end } },
        MAX_CONCURRENT
      )
    )
  );
  const shared = keepSharedDays(...untilEnd);

  if (shared.every(side => side.length >= MIN_SAMPLE)) {
    return shared;
  }

  return mapPair(filters, (filter, side) => [
    ...untilEnd[side].slice(0, MAX_NEIGHBOURS),
    ...listTotals(
      findResults(
        results,
        { ...filter, period: { ...filter.period, from: end } },
        MAX_NEIGHBOURS,
        {
          from: 'oldest',
          passes: ({ day }) => day > end
        }
      )
    )
  ]);
}

/** Two firearms, or training and matches. */
export function compareFilters(
  results: Results,
  filters: Pair<CourseFilter>
): Comparison {
  return {
    sides: mapPair(filters, filter => measureResults(results, FIGURES, filter)),
    verdict: judgeShift(pickComparable(results, filters))
  };
}

export function compareAroundChange(
  results: Results,
  filter: CourseFilter,
  { firearmId, day, time }: GearChange
): Comparison {
  const within = (period: Partial<Period>) => ({
    ...filter,
    firearmId,
    period: { ...ALL_TIME, ...period }
  });
  const around: Pair<Result[]> = [
    findResults(results, within({ to: day }), MAX_NEIGHBOURS, {
      passes: result =>
        isShotBefore(result, { date: day, time: time ?? 'start' })
    }),
    findResults(results, within({ from: day }), MAX_NEIGHBOURS, {
      from: 'oldest',
      passes: result =>
        !isShotBefore(result, { date: day, time: time ?? 'end' })
    })
  ];

  return {
    sides: mapPair(around, measureFigures),
    verdict: judgeShift(mapPair(around, listTotals))
  };
}

/** Each lot's part of the results, newest first. The lot that was used last leads. */
export function groupByLot(
  results: Results,
  filter: ResultFilter,
  index: GearIndex
): Map<string, LotUse[]> {
  const uses = findResults(results, filter, Infinity).flatMap(result => {
    const groups = listLotGroups(index, [result.session]);

    if (result.stage === undefined) {
      return groups.map(group => ({ ...group, result }));
    }

    const { shots = 0, meanRadiusMm = null } =
      listFaceFigures(result)[0]?.group ?? {};

    // A split session does not say which lot shot a stage.
    return groups.length > 1
      ? []
      : groups.map(group => ({
          ...group,
          result,
          positionedShots: shots,
          meanRadiusMm
        }));
  });

  return groupByKey(uses, ({ lotId }) => lotId);
}

/** In one firearm, on the dates when both were in use: by group size, or by total without positions. */
export function compareLotUses(uses: Pair<readonly LotUse[]>): Comparison {
  const firearmIds = new Set(uses[0].map(({ session }) => session.firearmId));
  const common = uses[1].find(({ session }) =>
    firearmIds.has(session.firearmId)
  );
  const own = mapPair(uses, side =>
    side.filter(
      ({ session }) => !common || session.firearmId === common.session.firearmId
    )
  );
  const whole = mapPair(own, side =>
    side.flatMap(({ session, result }) => (session.lotShares ? [] : result))
  );
  const gap = estimateLotGap(...mapPair(own, listRadii));
  const sharesDates = keepSharedDays(
    ...mapPair(own, side => listTotals(side.map(({ result }) => result)))
  ).some(side => side.length > 0);
  const sides = mapPair(whole, measureFigures);

  if (!common || !sharesDates) {
    return { sides, verdict: { outcome: 'no-shared-dates' } };
  }

  return {
    sides,
    verdict: gap
      ? judge(gap, 'meanRadius', true)
      : judgeShift(keepSharedDays(...mapPair(whole, listTotals)))
  };
}
