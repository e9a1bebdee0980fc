import { maxBy } from 'es-toolkit/array';
import { mean } from 'simple-statistics';
import { weigh } from '../analysis/evidence';
import {
  estimateDifference,
  getMoments,
  isBeyondChance
} from '../analysis/statistics';
import { findSeriesGap } from '../analysis/weak-series';
import type { Course } from './course';
import { listPartAverages, measureFigures, type PartAverage } from './figures';
import { findResults, type CourseFilter } from './filters';
import { listFaceFigures, type Result, type Results } from './results';

export const FORM_SESSIONS = 10;
export const MIN_BREAKDOWN_SESSIONS = 3;

const MIN_WEAK_STAGE_SESSIONS = 5;

export interface PartLoss extends PartAverage {
  /** Below the maximum. */
  lost: number;
  /** Set only when it trails the other parts by more than chance explains. */
  isWeak: boolean;
}

export interface Form {
  recent: number;
  earlier: number;
  direction: 'up' | 'down' | 'steady';
}

export interface LostPoints {
  /** The sessions in hand, up to twenty. Each average uses the last ten that show it. */
  sessions: number;
  bySeries: PartLoss[];
  byStage: PartLoss[];
  /** What centring the group would have added to each session. */
  potentialGap: number | null;
  form: Form | null;
}

function isWeakStage(
  results: readonly Result[],
  { stage, shots }: PartAverage
): boolean {
  const { value, isClear } = weigh(
    results.map(({ session, course, total }) => {
      const own = session.stageTotals?.[stage] ?? 0;

      return {
        value: (total - own) / (course.shots - shots) - own / shots,
        variance: 0
      };
    })
  );

  return results.length >= MIN_WEAK_STAGE_SESSIONS && value > 0 && isClear;
}

function isWeakSeries(
  results: readonly Result[],
  { seriesNo }: PartAverage,
  { discipline }: Course
): boolean {
  const sessions = results.map(({ session, stage }) =>
    stage === undefined
      ? session
      : {
          ...session,
          series: session.series.flatMap(({ seriesNo: _, ...series }) =>
            series.stage === stage ? series : []
          )
        }
  );

  return findSeriesGap(sessions, discipline, seriesNo) !== null;
}

function listLosses(
  results: readonly Result[],
  kind: 'series' | 'stage',
  course: Course
): PartLoss[] {
  const parts = listPartAverages(measureFigures(results), kind)
    .filter(({ sessions }) => sessions >= MIN_BREAKDOWN_SESSIONS)
    .map(part => ({
      ...part,
      lost: (course.maxTotal / course.shots) * part.shots - part.average
    }));
  const worst = maxBy(parts, ({ lost, shots }) => lost / shots);
  const isWeak = kind === 'series' ? isWeakSeries : isWeakStage;

  return parts.map(part => ({
    ...part,
    isWeak: part === worst && isWeak(results, part, course)
  }));
}

function findForm(latest: readonly Result[]): Form | null {
  if (latest.length < 2 * FORM_SESSIONS) {
    return null;
  }

  const totals = latest.map(({ total }) => total);
  const recent = getMoments(totals.slice(0, FORM_SESSIONS));
  const earlier = getMoments(totals.slice(FORM_SESSIONS));
  const rise = estimateDifference(earlier, recent);
  const way = recent.mean > earlier.mean ? 'up' : 'down';

  return {
    recent: recent.mean,
    earlier: earlier.mean,
    direction: rise && isBeyondChance(rise) ? way : 'steady'
  };
}

/** Where the period's latest sessions of one course lost their points. */
export function findLostPoints(
  results: Results,
  filter: CourseFilter
): LostPoints {
  const { course } = filter;
  const latest = findResults(results, filter, 2 * FORM_SESSIONS);
  const findRecent = (passes: (result: Result) => boolean) =>
    findResults(results, filter, FORM_SESSIONS, { passes });
  const gaps = latest.slice(0, FORM_SESSIONS).flatMap(result => {
    const { potential = null } =
      (result.stage === undefined
        ? result.session
        : listFaceFigures(result)[0]) ?? {};

    return potential === null ? [] : potential - result.total;
  });

  return {
    sessions: latest.length,
    bySeries: listLosses(
      findRecent(({ session }) => (session.totalsBy ?? 'series') === 'series'),
      'series',
      course
    ),
    byStage: course.stageShots.includes(course.shots)
      ? []
      : listLosses(
          findRecent(({ session }) => session.stageTotals !== undefined),
          'stage',
          course
        ),
    potentialGap: gaps.length >= MIN_BREAKDOWN_SESSIONS ? mean(gaps) : null,
    form: findForm(latest)
  };
}
