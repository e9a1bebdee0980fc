import { addDays } from '../dates/calendar';
import { isInPeriod, type Period } from '../dates/period';
import type { PlainDate } from '../dates/plain-date';
import { leadingCourseFirst } from './course';
import { findShownCourse, measureResults, NO_FILTER } from './filters';
import {
  beats,
  getRecordKey,
  listMarks,
  weightiestFirst,
  type Mark,
  type RecordMetric
} from './marks';
import type { Progress } from './progress';
import type { Result, Results } from './results';
import type { Measure } from './timeline';

/** A mark and the record that it replaced, if it was not the first. */
export interface PersonalRecord {
  mark: Mark;
  previous: Mark | undefined;
}

/** For each record, the marks that held it in turn. The last holds it now. */
type RecordHistories = ReadonlyMap<string, readonly Mark[]>;

const PODIUM_SIZE = 5;
const RECENT_DAYS = 30;

export const RECORD_HISTORIES: Measure<Result, RecordHistories> = {
  key: 'histories',
  grain: 64,
  fromItems: results => {
    const histories = new Map<string, Mark[]>();

    for (const result of results) {
      for (const mark of listMarks(result)) {
        const history = histories.get(mark.key);

        if (!history) {
          histories.set(mark.key, [mark]);
        } else if (beats(mark, history[history.length - 1] ?? mark)) {
          history.push(mark);
        }
      }
    }

    return histories;
  },
  join: parts => {
    const histories = new Map<string, readonly Mark[]>();

    for (const part of parts) {
      part.forEach((later, key) => {
        const history = histories.get(key);
        const best = history?.[history.length - 1];

        if (!best) {
          histories.set(key, later);
        } else if (beats(later[later.length - 1] ?? best, best)) {
          histories.set(
            key,
            history.concat(later.filter(mark => beats(mark, best)))
          );
        }
      });
    }

    return histories;
  }
};

function toNewestFirst(history: readonly Mark[]): PersonalRecord[] {
  return history
    .map((mark, at) => ({ mark, previous: history[at - 1] }))
    .reverse();
}

/** How a record rose, newest step first. */
export function listRecordHistory(
  results: Results,
  key: string,
  filter = NO_FILTER
): PersonalRecord[] {
  return toNewestFirst(
    measureResults(results, RECORD_HISTORIES, filter).get(key) ?? []
  );
}

export function findBestMark(results: Results, key: string): Mark | undefined {
  return measureResults(results, RECORD_HISTORIES).get(key)?.at(-1);
}

/** Every standing record, the weightiest first. */
function listPersonalRecords(
  results: Results,
  filter = NO_FILTER
): PersonalRecord[] {
  return [...measureResults(results, RECORD_HISTORIES, filter).values()]
    .flatMap(history => toNewestFirst(history.slice(-2)).slice(0, 1))
    .sort((a, b) => weightiestFirst(a.mark, b.mark));
}

/** Led by the full match, or by the longest course until one is shot. */
export interface RecordBoard {
  total: PersonalRecord;
  /** Only where another course is shot more often. */
  usualTotal: PersonalRecord | undefined;
  matchTotal: PersonalRecord | undefined;
  seriesBest: PersonalRecord | undefined;
  meanRadius: PersonalRecord | undefined;
  others: PersonalRecord[];
}

export function buildRecordBoard(
  results: Results,
  filter = NO_FILTER
): RecordBoard | undefined {
  const records = listPersonalRecords(results, filter).sort((a, b) =>
    leadingCourseFirst(a.mark.course, b.mark.course)
  );
  const total = records.find(({ mark }) => mark.metric === 'total');

  if (!total) {
    return undefined;
  }

  const usual = findShownCourse(results, filter);
  const find = (metric: RecordMetric, course = total.mark.course) =>
    records.find(
      record =>
        record !== total && record.mark.key === getRecordKey(metric, course)
    );
  const leading = {
    total,
    usualTotal: find('total', usual),
    matchTotal: records.find(({ mark }) => mark.metric === 'matchTotal'),
    seriesBest: find('seriesBest'),
    meanRadius: find('meanRadius') ?? find('meanRadius', usual)
  };

  return {
    ...leading,
    others: records.filter(record => !Object.values(leading).includes(record))
  };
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
export function listBestMarks(
  results: Results,
  key: string,
  filter = NO_FILTER
): readonly Mark[] {
  return measureResults(results, createPodiumMeasure(key), filter);
}

function createPodiumMeasure(key: string): Measure<Result, Mark[]> {
  return {
    key: `podium/${key}`,
    grain: 64,
    fromItems: some =>
      bestFew(some.flatMap(listMarks).filter(mark => mark.key === key)),
    join: parts => bestFew(parts.flat())
  };
}

/** Standing records that beat an earlier one in the last 30 days: full matches first, then the newest. */
export function listRecentRecords(
  progress: Progress,
  today: PlainDate
): PersonalRecord[] {
  const from = addDays(today, 1 - RECENT_DAYS);

  return [...progress.byCode.values()]
    .filter(({ results }) => results.lastDay >= from)
    .flatMap(({ results }) => listPersonalRecords(results))
    .filter(
      ({ mark, previous }) =>
        previous && isInPeriod(mark.result.day, { from, to: today })
    )
    .sort(
      (a, b) =>
        Number(b.mark.course.isFullMatch) - Number(a.mark.course.isFullMatch) ||
        b.mark.result.shotAt - a.mark.result.shotAt ||
        weightiestFirst(a.mark, b.mark)
    );
}

export interface HeldRecord {
  mark: Mark;
  status: 'record' | 'season' | 'former';
}

/** The records that a session holds, leads this season, or once took from another. */
export function findRecordsHeld(
  results: Results,
  result: Result,
  season: Period
): HeldRecord[] {
  const allTime = measureResults(results, RECORD_HISTORIES);
  const thisSeason = isInPeriod(result.day, season)
    ? measureResults(results, RECORD_HISTORIES, {
        ...NO_FILTER,
        period: season
      })
    : undefined;
  const isOwn = (mark: Mark | undefined) => mark?.result.id === result.id;

  return listMarks(result)
    .sort(weightiestFirst)
    .flatMap((mark): HeldRecord[] => {
      const history = allTime.get(mark.key) ?? [];

      if (isOwn(history.at(-1))) {
        return [{ mark, status: 'record' }];
      }

      if (isOwn(thisSeason?.get(mark.key)?.at(-1))) {
        return [{ mark, status: 'season' }];
      }

      return history.slice(1).some(isOwn) ? [{ mark, status: 'former' }] : [];
    });
}
