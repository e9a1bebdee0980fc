import { sumOfTotals } from '../scoring/totals';
import {
  courseOf,
  fullMatchOf,
  leadingCourseFirst,
  type Course
} from './course';
import type { Result } from './results';

export const RECORD_METRICS = ['total', 'seriesBest', 'meanRadius'] as const;

export type RecordMetric = (typeof RECORD_METRICS)[number];

interface RecordSlot {
  /** Names the record within its discipline. */
  key: string;
  metric: RecordMetric;
  /** For a best series, which belongs to no length, the full match. */
  course: Course;
}

/** One session's claim to one record. */
export interface Mark extends RecordSlot {
  value: number;
  /** Breaks a tie between totals. */
  innerTens: number | null;
  result: Result;
}

/** The records that a session of one course competes for. */
interface Contest extends Record<RecordMetric, RecordSlot> {
  /** A complete stage of a longer session competes with that stage shot alone. */
  stages: { stage: number; slot: RecordSlot }[];
}

const RADIUS_MIN_SHOTS = 10;

export function recordKey(metric: RecordMetric, course: Course): string {
  return `${metric}-${metric === 'seriesBest' ? course.scoring : course.key}`;
}

function slotOf(metric: RecordMetric, course: Course): RecordSlot {
  return { key: recordKey(metric, course), metric, course };
}

const contests = new Map<Course, Contest>();

function newContest(course: Course): Contest {
  const { discipline, scoring } = course;
  const fullMatch = fullMatchOf(discipline, scoring);
  const contest = {
    total: slotOf('total', course),
    seriesBest: slotOf('seriesBest', fullMatch),
    meanRadius: slotOf('meanRadius', course),
    stages: course.stageShots.flatMap((shots, stage) =>
      shots === fullMatch.stageShots[stage] && shots < course.shots
        ? {
            stage,
            slot: slotOf(
              'total',
              courseOf(discipline, scoring, [{ stage, shots }])
            )
          }
        : []
    )
  };

  contests.set(course, contest);

  return contest;
}

function markOf(
  result: Result,
  { key, metric, course }: RecordSlot,
  value: number,
  innerTens: number | null = null
): Mark {
  return { key, metric, course, value, innerTens, result };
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
  const { shotsPerSeries } = course.discipline;
  const contest = contests.get(course) ?? newContest(course);
  const meanRadius = meanRadiusOf(result, RADIUS_MIN_SHOTS);
  const marks = [markOf(result, contest.total, total, session.innerTens)];
  let bestSeries = -1;

  for (const series of session.series) {
    if (series.shots === shotsPerSeries && series.total > bestSeries) {
      bestSeries = series.total;
    }
  }

  if (bestSeries >= 0) {
    marks.push(markOf(result, contest.seriesBest, bestSeries));
  }

  if (meanRadius !== null) {
    marks.push(markOf(result, contest.meanRadius, meanRadius));
  }

  return contest.stages.length === 0
    ? marks
    : marks.concat(
        contest.stages.map(({ stage, slot }) =>
          markOf(
            result,
            slot,
            sumOfTotals(session.series.filter(each => each.stage === stage)),
            session.stageInnerTens?.[stage]
          )
        )
      );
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
