import { mean } from 'es-toolkit/math';
import { stageTotalsOf } from '../sessions/session-summary';
import type { SeriesTotal } from '../sessions/session-totals';
import type { Result, Results } from './results';
import { latestItems } from './timeline';
import { passesFilter, type TrendFilter } from './trend';

export const FORM_SESSIONS = 10;
export const BREAKDOWN_MIN_SESSIONS = 3;

/** Student's t for two groups of ten: chance passes it once in twenty times. */
const FORM_ERRORS = 2.1;
/** One of several parts is always last, so the bar is higher than for a single comparison. */
const WEAK_PART_ERRORS = 3;

/** A series or a stage, averaged over recent sessions. */
export interface PartAverage {
  stage: number;
  average: number;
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
  /** The sessions in hand, up to twenty. The averages use the last ten. */
  sessions: number;
  bySeries: PartAverage[];
  byStage: PartAverage[];
  /** What centring the group would have added to each session. */
  potentialGap: number | null;
  form: Form | null;
}

/** The squared standard error of the mean. */
function errorSquared(values: readonly number[]): number {
  const middle = mean(values);

  return mean(values.map(value => (value - middle) ** 2)) / (values.length - 1);
}

/** True when one mean exceeds the other by more than so many standard errors. */
function isClearlyAbove(high: number[], low: number[], errors: number) {
  return (
    mean(high) - mean(low) >
    errors * Math.sqrt(errorSquared(high) + errorSquared(low)) + 1e-9
  );
}

function layoutOf(parts: readonly SeriesTotal[]): string {
  return parts.map(({ stage, shots }) => `${stage}:${shots}`).join();
}

/** Over the sessions that are split up like the newest. */
function partAverages(
  sessions: readonly (readonly SeriesTotal[])[],
  bestShot: number
): PartAverage[] {
  const [newest = []] = sessions;
  const alike = sessions.filter(parts => layoutOf(parts) === layoutOf(newest));

  if (newest.length < 2 || alike.length < BREAKDOWN_MIN_SESSIONS) {
    return [];
  }

  const perShot = newest.map(({ shots }, at) =>
    alike.map(parts => (parts[at]?.total ?? 0) / shots)
  );
  const lowest = Math.min(...perShot.map(mean));

  return newest.map(({ stage, shots }, at) => {
    const own = perShot[at] ?? [];
    const rest = perShot.filter(other => other !== own).flat();

    return {
      stage,
      average: mean(own) * shots,
      lost: (bestShot - mean(own)) * shots,
      isWeak:
        mean(own) === lowest &&
        own.length >= FORM_SESSIONS / 2 &&
        isClearlyAbove(rest, own, WEAK_PART_ERRORS)
    };
  });
}

function formOf(latest: readonly Result[]): Form | null {
  const recent = latest.slice(0, FORM_SESSIONS).map(({ total }) => total);
  const earlier = latest.slice(FORM_SESSIONS).map(({ total }) => total);

  if (earlier.length < FORM_SESSIONS) {
    return null;
  }

  const fall = isClearlyAbove(earlier, recent, FORM_ERRORS) ? 'down' : 'steady';

  return {
    recent: mean(recent),
    earlier: mean(earlier),
    direction: isClearlyAbove(recent, earlier, FORM_ERRORS) ? 'up' : fall
  };
}

/** Where the latest sessions of one course lost their points. */
export function lostPointsOf(
  results: Results,
  { course, kind }: Omit<TrendFilter, 'isAnyLength'>
): LostPoints {
  const filter = { course, kind, isAnyLength: false };
  const latest = latestItems(results, 2 * FORM_SESSIONS, result =>
    passesFilter(result, filter)
  );
  const recent = latest.slice(0, FORM_SESSIONS);
  const series = recent.map(({ session }) => session.series);
  const bestShot = course.maxTotal / course.shots;
  const gaps = recent.flatMap(({ session, total }) =>
    session.potential === null ? [] : session.potential - total
  );

  return {
    sessions: latest.length,
    bySeries: partAverages(series, bestShot),
    byStage: partAverages(series.map(stageTotalsOf), bestShot),
    potentialGap: gaps.length >= BREAKDOWN_MIN_SESSIONS ? mean(gaps) : null,
    form: formOf(latest)
  };
}
