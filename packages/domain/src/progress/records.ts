import { addDays } from '../dates/calendar';
import type { PlainDate } from '../dates/plain-date';
import { leadingCourseFirst } from './course';
import {
  beats,
  marksOf,
  RECORD_METRICS,
  recordKey,
  weightiestFirst,
  type Mark
} from './marks';
import type { Result, Results } from './results';
import {
  ALL_TIME,
  isInRange,
  measureRange,
  type DayRange,
  type Measure
} from './timeline';

/** A mark and the record that it replaced, if it was not the first. */
export interface RecordStep {
  mark: Mark;
  previous: Mark | undefined;
}

/** For each record, the marks that held it in turn. The last holds it now. */
type Rises = ReadonlyMap<string, readonly Mark[]>;

const PODIUM_SIZE = 5;
const RECENT_DAYS = 30;

export const RISES: Measure<Result, Rises> = {
  key: 'rises',
  grain: 64,
  of: results => {
    const rises = new Map<string, Mark[]>();

    for (const result of results) {
      for (const mark of marksOf(result)) {
        const rise = rises.get(mark.key);

        if (!rise) {
          rises.set(mark.key, [mark]);
        } else if (beats(mark, rise[rise.length - 1] ?? mark)) {
          rise.push(mark);
        }
      }
    }

    return rises;
  },
  join: parts => {
    const rises = new Map<string, readonly Mark[]>();

    for (const part of parts) {
      part.forEach((later, key) => {
        const rise = rises.get(key);
        const best = rise?.[rise.length - 1];

        if (!best) {
          rises.set(key, later);
        } else if (beats(later[later.length - 1] ?? best, best)) {
          rises.set(key, rise.concat(later.filter(mark => beats(mark, best))));
        }
      });
    }

    return rises;
  }
};

/** A season is a calendar year, as in the federations' rankings. */
export function seasonOf(day: PlainDate): DayRange {
  const year = day.slice(0, 4);

  return { from: `${year}-01-01`, to: `${year}-12-31` };
}

function newestStepFirst(rise: readonly Mark[]): RecordStep[] {
  return rise.map((mark, at) => ({ mark, previous: rise[at - 1] })).reverse();
}

/** How a record rose, newest step first. */
export function riseOf(
  results: Results,
  key: string,
  range = ALL_TIME
): RecordStep[] {
  return newestStepFirst(measureRange(results, RISES, range).get(key) ?? []);
}

export function standingMark(results: Results, key: string): Mark | undefined {
  return measureRange(results, RISES).get(key)?.at(-1);
}

/** Every standing record, the weightiest first. */
function standingRecords(results: Results, range = ALL_TIME): RecordStep[] {
  return [...measureRange(results, RISES, range).values()]
    .flatMap(rise => newestStepFirst(rise.slice(-2)).slice(0, 1))
    .sort((a, b) => weightiestFirst(a.mark, b.mark));
}

/** Led by the full match, or by the longest course until one is shot. */
export interface RecordBoard {
  total: RecordStep;
  seriesBest: RecordStep | undefined;
  meanRadius: RecordStep | undefined;
  others: RecordStep[];
}

export function recordBoardOf(
  results: Results,
  range = ALL_TIME
): RecordBoard | undefined {
  const records = standingRecords(results, range).sort((a, b) =>
    leadingCourseFirst(a.mark.course, b.mark.course)
  );
  const total = records.find(({ mark }) => mark.metric === 'total');

  if (!total) {
    return undefined;
  }

  const leading = RECORD_METRICS.map(metric =>
    records.find(
      ({ mark }) => mark.key === recordKey(metric, total.mark.course)
    )
  );
  const [, seriesBest, meanRadius] = leading;
  const others = records.filter(record => !leading.includes(record));

  return { total, seriesBest, meanRadius, others };
}

/** The marks must be oldest first, so that the older of two equals stays ahead. */
function bestFew(marks: readonly Mark[]): Mark[] {
  const best: Mark[] = [];

  for (const mark of marks) {
    const last = best[PODIUM_SIZE - 1];

    if (!last || beats(mark, last)) {
      best.splice(best.filter(other => !beats(mark, other)).length, 0, mark);
      best.splice(PODIUM_SIZE);
    }
  }

  return best;
}

/** The record and its runners-up, best first. */
export function podiumOf(
  results: Results,
  key: string,
  range = ALL_TIME
): readonly Mark[] {
  return measureRange(results, podiumMeasure(key), range);
}

function podiumMeasure(key: string): Measure<Result, Mark[]> {
  return {
    key: `podium/${key}`,
    grain: 64,
    of: some => bestFew(some.flatMap(marksOf).filter(mark => mark.key === key)),
    join: parts => bestFew(parts.flat())
  };
}

/** Standing records that beat an earlier one in the last 30 days: full matches first, then the newest. */
export function recentRecordsOf(
  disciplines: readonly Results[],
  today: PlainDate
): RecordStep[] {
  const from = addDays(today, 1 - RECENT_DAYS);

  return disciplines
    .filter(({ lastDay }) => lastDay >= from)
    .flatMap(results => standingRecords(results))
    .filter(({ mark, previous }) => previous && mark.result.day >= from)
    .sort(
      (a, b) =>
        Number(b.mark.course.isFullMatch) - Number(a.mark.course.isFullMatch) ||
        b.mark.result.shotAt - a.mark.result.shotAt ||
        weightiestFirst(a.mark, b.mark)
    );
}

export interface Honour {
  mark: Mark;
  status: 'record' | 'season' | 'former';
}

/** The records that a session holds, leads this season, or once took from another. */
export function honoursOf(
  results: Results,
  result: Result,
  today: PlainDate
): Honour[] {
  const season = seasonOf(today);
  const allTime = measureRange(results, RISES);
  const thisSeason = isInRange(result.day, season)
    ? measureRange(results, RISES, season)
    : undefined;
  const isOwn = (mark: Mark | undefined) => mark?.result.id === result.id;

  return marksOf(result)
    .sort(weightiestFirst)
    .flatMap((mark): Honour[] => {
      const rise = allTime.get(mark.key) ?? [];

      if (isOwn(rise.at(-1))) {
        return [{ mark, status: 'record' }];
      }

      if (isOwn(thisSeason?.get(mark.key)?.at(-1))) {
        return [{ mark, status: 'season' }];
      }

      return rise.slice(1).some(isOwn) ? [{ mark, status: 'former' }] : [];
    });
}
