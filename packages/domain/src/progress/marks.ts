import { DISCIPLINES, fullStageShots } from '../disciplines/disciplines';
import { stageTotalsOf } from '../sessions/session-summary';
import { courseOf, leadingCourseFirst, type Course } from './course';
import type { Result } from './results';

export const RECORD_METRICS = ['total', 'seriesBest', 'meanRadius'] as const;

export type RecordMetric = (typeof RECORD_METRICS)[number];

/** One session's claim to one record. */
export interface Mark {
  /** Names the record within its discipline. */
  key: string;
  metric: RecordMetric;
  /** For a best series, which belongs to no length, the full match. */
  course: Course;
  value: number;
  /** Breaks a tie between totals. */
  innerTens: number | null;
  result: Result;
}

const RADIUS_MIN_SHOTS = 10;

export function recordKey(metric: RecordMetric, course: Course): string {
  return `${metric}-${metric === 'seriesBest' ? course.scoring : course.key}`;
}

function markOf(
  result: Result,
  metric: RecordMetric,
  course: Course,
  value: number,
  innerTens: number | null = null
): Mark {
  const key = recordKey(metric, course);

  return { key, metric, course, value, innerTens, result };
}

/** A complete stage of a longer session competes with that stage shot alone. */
function stageMarks(result: Result, fullShots: number[]): Mark[] {
  const { course, session } = result;

  return stageTotalsOf(session.series)
    .filter(({ stage, shots }) => shots === fullShots[stage])
    .filter(({ shots }) => shots < course.shots)
    .map(({ stage, total }) =>
      markOf(
        result,
        'total',
        courseOf(
          course.disciplineCode,
          course.scoring,
          fullShots.map((shots, at) => (at === stage ? shots : 0))
        ),
        total,
        session.stageInnerTens?.[stage] ?? null
      )
    );
}

/** To the 0.01 mm that positions are kept in, so that no record falls by an invisible margin. */
export function meanRadiusOf(
  { session }: Result,
  minShots: number
): number | null {
  return session.meanRadiusMm !== null && session.positionedShots >= minShots
    ? Math.round(session.meanRadiusMm * 100) / 100
    : null;
}

export function marksOf(result: Result): Mark[] {
  const { course, session, total } = result;
  const discipline = DISCIPLINES[course.disciplineCode];
  const fullShots = fullStageShots(discipline);
  const meanRadius = meanRadiusOf(result, RADIUS_MIN_SHOTS);
  const marks = [markOf(result, 'total', course, total, session.innerTens)];
  let bestSeries = -1;

  for (const series of session.series) {
    if (series.shots === discipline.shotsPerSeries) {
      bestSeries = Math.max(bestSeries, series.total);
    }
  }

  if (bestSeries >= 0) {
    const fullMatch = course.isFullMatch
      ? course
      : courseOf(discipline.code, course.scoring, fullShots);

    marks.push(markOf(result, 'seriesBest', fullMatch, bestSeries));
  }

  if (meanRadius !== null) {
    marks.push(markOf(result, 'meanRadius', course, meanRadius));
  }

  return fullShots.length > 1
    ? marks.concat(stageMarks(result, fullShots))
    : marks;
}

/** How much better a mark is than another, in points or millimetres. */
export function marginOver(mark: Mark, other: Mark): number {
  const hundredths = Math.round((mark.value - other.value) * 100);

  return (mark.metric === 'meanRadius' ? 0 - hundredths : hundredths) / 100;
}

/** Equalling a mark does not beat it, which leaves a tie to the older session. */
export function beats(mark: Mark, other: Mark): boolean {
  if (mark.value === other.value) {
    return (mark.innerTens ?? 0) > (other.innerTens ?? 0);
  }

  return mark.value > other.value !== (mark.metric === 'meanRadius');
}

/** Full-match records, then by metric, then the longer course. */
export function weightiestFirst(a: Mark, b: Mark): number {
  return (
    Number(b.course.isFullMatch) - Number(a.course.isFullMatch) ||
    RECORD_METRICS.indexOf(a.metric) - RECORD_METRICS.indexOf(b.metric) ||
    leadingCourseFirst(a.course, b.course)
  );
}
