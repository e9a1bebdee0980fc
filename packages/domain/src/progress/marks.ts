import { findBestSeries } from '../sessions/session-totals';
import { getFullMatch, leadingCourseFirst, type Course } from './course';
import {
  getInnerTens,
  getMeanRadius,
  listStageResults,
  type Result
} from './results';

const RECORD_METRICS = [
  'total',
  'matchTotal',
  'seriesBest',
  'meanRadius'
] as const;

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

const MIN_RADIUS_SHOTS = 10;

export function getRecordKey(metric: RecordMetric, course: Course): string {
  return `${metric}-${metric === 'seriesBest' ? course.scale : course.key}`;
}

function createSlot(metric: RecordMetric, course: Course): RecordSlot {
  return { key: getRecordKey(metric, course), metric, course };
}

const slotsByCourse = new WeakMap<Course, Record<RecordMetric, RecordSlot>>();

/** The records that a result of one course competes for. */
function getSlots(course: Course) {
  let slots = slotsByCourse.get(course);

  if (!slots) {
    const { discipline, scoring, isFormer } = course;

    slots = {
      total: createSlot('total', course),
      matchTotal: createSlot('matchTotal', course),
      seriesBest: createSlot(
        'seriesBest',
        getFullMatch(discipline, scoring, isFormer)
      ),
      meanRadius: createSlot('meanRadius', course)
    };
    slotsByCourse.set(course, slots);
  }

  return slots;
}

function createMark(
  result: Result,
  { key, metric, course }: RecordSlot,
  value: number,
  innerTens: number | null = null
): Mark {
  return { key, metric, course, value, innerTens, result };
}

/** The summary's figure serves when it can, since a session's series are read from the device on first use. */
function getBestSeries({ session, course, stage }: Result): number | null {
  const length = course.discipline.shotsPerSeries;

  return stage === undefined &&
    (session.ownDiscipline?.shotsPerSeries ?? length) === length
    ? session.bestSeries
    : findBestSeries(
        session.series.filter(each => each.stage === (stage ?? each.stage)),
        length
      );
}

export function listMarks(result: Result): Mark[] {
  const { course, session, total } = result;
  const slots = getSlots(course);
  const innerTens = getInnerTens(result);
  const bestSeries = getBestSeries(result);
  const meanRadius = getMeanRadius(result, MIN_RADIUS_SHOTS);
  const marks = [createMark(result, slots.total, total, innerTens)];

  if (session.isMatch) {
    marks.push(createMark(result, slots.matchTotal, total, innerTens));
  }

  if (bestSeries !== null) {
    marks.push(createMark(result, slots.seriesBest, bestSeries));
  }

  if (meanRadius !== null) {
    marks.push(createMark(result, slots.meanRadius, meanRadius));
  }

  // A complete stage of a longer session competes with that stage shot alone.
  for (const stage of listStageResults(result)) {
    marks.push(
      createMark(
        result,
        getSlots(stage.course).total,
        stage.total,
        getInnerTens(stage)
      )
    );
  }

  return marks;
}

/** How much better a mark is than another, in points or millimetres. */
export function getMargin(mark: Mark, other: Mark): number {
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
