import { range, sumBy } from 'es-toolkit/math';
import { getSessionCost } from '../costs/session-cost';
import { isInPeriod } from '../dates/period';
import type { GearIndex } from '../gear/gear-index';
import { roundsFired } from '../gear/gear-usage';
import type { SessionSummary } from '../sessions/session-summary';
import type { Course } from './course';
import {
  findResults,
  findShownCourse,
  measureResults,
  NO_FILTER
} from './filters';
import { buildHeatMap } from './heat-map';
import { getSeason, getSeasonYear, type SeasonCalendar } from './periods';
import type { Results } from './results';
import { createTallyMeasure } from './tally';
import { buildTrend } from './trend';

interface SeasonQuery {
  results: Results;
  course: Course;
  calendar: SeasonCalendar;
  year: number;
}

export type SeasonReport = ReturnType<typeof buildSeasonReport>;

/** The seasons that have a result, newest first. */
export function listSeasonYears(
  results: Results,
  calendar: SeasonCalendar
): number[] {
  return range(
    getSeasonYear(results.firstDay, calendar),
    getSeasonYear(calendar.today, calendar) + 1
  )
    .filter(
      year =>
        findResults(
          results,
          { ...NO_FILTER, period: getSeason(calendar, year) },
          1
        ).length > 0
    )
    .reverse();
}

export function getSeasonFigures({
  results,
  course,
  calendar,
  year
}: SeasonQuery) {
  const filter = { ...NO_FILTER, course, period: getSeason(calendar, year) };
  const totals = createTallyMeasure('total', course);

  return {
    year,
    totals: measureResults(results, totals, filter),
    matchTotals: measureResults(results, totals, { ...filter, kind: 'match' }),
    radii: measureResults(
      results,
      createTallyMeasure('meanRadius', course),
      filter
    )
  };
}

/**
 * Figures and chart are of one course: the given one or, if it was not shot that season, the
 * season's usual. Matches, heat map, rounds and cost are the whole discipline's.
 */
export function buildSeasonReport(
  query: SeasonQuery,
  sessions: readonly SessionSummary[],
  index: GearIndex
) {
  const { results, calendar, year } = query;
  const period = getSeason(calendar, year);
  const filter = { ...NO_FILTER, period };
  const course =
    findResults(results, { ...filter, course: query.course }, 1).length > 0
      ? query.course
      : (findShownCourse(results, filter) ?? query.course);
  const costs = sessions
    .filter(
      session =>
        session.disciplineCode === course.disciplineCode &&
        isInPeriod(session.day, period) &&
        roundsFired(session) > 0
    )
    .map(session => getSessionCost(index, session));

  return {
    ...getSeasonFigures({ ...query, course }),
    course,
    period,
    trend: buildTrend({ results, metric: 'total', filter, course }),
    matches: findResults(results, { ...filter, kind: 'match' }, Infinity),
    heat: buildHeatMap(results, filter),
    firedSessions: costs.length,
    rounds: sumBy(costs, ({ rounds }) => rounds),
    cost: {
      totalCents: sumBy(
        costs,
        cost => (cost.ammoCents ?? 0) + cost.upkeepCents
      ),
      unpricedSessions: costs.filter(cost => cost.ammoCents === null).length
    }
  };
}
