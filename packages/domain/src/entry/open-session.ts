import { pick } from 'es-toolkit/object';
import { DEFAULT_DISCIPLINE } from '../disciplines/built-in';
import { toJson } from '../json';
import { LIMITS } from '../limits';
import type { Capture, StatedTotal } from '../schemas/capture.schema';
import { sessionGearSchema, type Session } from '../schemas/session.schema';
import {
  countShots,
  type CountedShot,
  type CountedShots
} from '../sessions/counted-shots';
import { listSeriesNumbers, tallyScores } from '../sessions/session-totals';
import {
  createScores,
  createSeries,
  createSheet,
  getUsualCourse,
  withCourse
} from './entry-course';
import { openMatch } from './match-draft';
import {
  getStageFace,
  type DraftScores,
  type DraftSeries,
  type SessionDraft,
  type TypedTotal
} from './session-draft';

/** Puts each item at its number, counted from 1. Numbers that no sheet could hold are closed up. */
function placeByNumber<T>(
  items: readonly T[],
  stated: readonly (number | undefined)[]
): (T | null)[] {
  const numbers = listSeriesNumbers(stated.map(seriesNo => ({ seriesNo })));
  const length = numbers.at(-1) ?? 0;

  return length > LIMITS.shotsPerSession
    ? [...items]
    : Array.from({ length }, (_, at) => items[numbers.indexOf(at + 1)] ?? null);
}

/** An empty series belongs to the stage before it until that one is full. */
function withRows(
  scores: DraftScores,
  rows: readonly (DraftSeries | null)[]
): DraftScores {
  const { discipline, shotsPerSeries } = scores;
  const course = createSheet({
    discipline,
    shotsPerSeries,
    stage: null,
    seriesCount: rows.length
  });
  const getCourseStage = (at: number) => course[at]?.stage ?? 0;
  const followsCourse = rows.every(
    (row, at) => !row || row.stage === getCourseStage(at)
  );
  const [onlyStage = 0, otherStage] = new Set(
    rows.flatMap(row => row?.stage ?? [])
  );
  const series: DraftSeries[] = [];

  rows.forEach((row, at) => {
    const last = series.at(-1)?.stage ?? -1;
    const hasRoom =
      series.filter(({ stage }) => stage === last).length <
      (discipline.stages[last]?.seriesCount ?? 0);
    const stage = hasRoom ? last : (rows.slice(at).find(Boolean)?.stage ?? 0);

    series.push(
      row ?? createSeries(scores, followsCourse ? getCourseStage(at) : stage)
    );
  });

  return {
    ...scores,
    series,
    stage: followsCourse || otherStage !== undefined ? null : onlyStage
  };
}

function openShots(
  empty: DraftScores,
  { series, scoring }: CountedShots,
  { seriesLength }: Capture
): DraftScores {
  const longest = Math.max(...series.map(shots => shots.length));
  const scores = {
    ...empty,
    shotsPerSeries:
      seriesLength ?? (series.length > 1 ? longest : empty.shotsPerSeries)
  };
  const toEntered = ({
    seriesNo,
    index,
    stage,
    isWarmup,
    place,
    ...shot
  }: CountedShot) => ({
    ...shot,
    hasDecimal: shot.hasDecimal || scoring === 'decimal',
    placedOn: getStageFace(empty.discipline, stage)
  });
  // Only the form's own sheet is sure to count from 1: a program may count on from its warm-up.
  const skipped = seriesLength ? 0 : (series[0]?.[0]?.seriesNo ?? 1) - 1;
  const rows = series.map((shots): DraftSeries => {
    const stage = shots[0]?.stage ?? 0;
    const countsOn = (shots[0]?.index ?? 0) > scores.shotsPerSeries;
    const places = placeByNumber(
      shots.map(toEntered),
      shots.map(({ index }) => (countsOn ? undefined : index))
    );
    const row = createSeries(scores, stage, places);

    return places.length > row.shots.length ? { stage, shots: places } : row;
  });

  return withRows(
    scores,
    placeByNumber(
      rows,
      series.map(([first]) => first && first.seriesNo - skipped)
    )
  );
}

function toTyped({ total, innerTens, shots }: StatedTotal): TypedTotal {
  return {
    total: String(total),
    innerTens: String(innerTens ?? ''),
    shots: String(shots)
  };
}

function openTotals(
  empty: DraftScores,
  counted: CountedShots,
  capture: Capture
): DraftScores {
  const { totals: stated = [], totalsBy: method = 'series' } = capture;
  const parts = tallyScores(capture, counted).series;
  const numbers = stated.map(({ seriesNo, stage }) =>
    method === 'stage' && stage !== undefined ? stage + 1 : seriesNo
  );
  const scores: DraftScores = {
    ...empty,
    method,
    innerTens: capture.innerTens?.toString(),
    totals: {
      ...empty.totals,
      [method]: placeByNumber(stated.map(toTyped), numbers)
    }
  };

  if (method !== 'series') {
    const stage = method === 'session' ? stated[0]?.stage : undefined;

    return withCourse(
      scores,
      getUsualCourse(
        empty.discipline,
        stage !== undefined && empty.discipline.stages[stage] ? stage : null
      )
    );
  }

  const sheet = {
    ...scores,
    shotsPerSeries: Math.max(...stated.map(({ shots }) => shots))
  };

  return withRows(
    sheet,
    placeByNumber(
      parts.map(({ stage }) => createSeries(sheet, stage)),
      numbers
    )
  );
}

function openScores(session: Session): DraftScores {
  const { capture, dryFireMin } = session;
  const counted = countShots(session);
  const { warmups, unscoredRounds } = counted;
  const empty: DraftScores = {
    ...createScores(
      counted.discipline ?? {
        ...DEFAULT_DISCIPLINE,
        code: session.disciplineCode ?? DEFAULT_DISCIPLINE.code
      }
    ),
    scoring: counted.scoring,
    setAsideShots: counted.setAside.length || undefined,
    storedWarmups: warmups.map(({ place, ...shot }) => shot),
    warmupShots: String(counted.warmupRounds || ''),
    roundsFired: unscoredRounds
      ? String(tallyScores(capture, counted).scoredShots + unscoredRounds)
      : '',
    dryFireMin: String(dryFireMin ?? '')
  };

  if (counted.series.length > 0) {
    return openShots(empty, counted, capture);
  }

  return capture.totals?.length
    ? openTotals(empty, counted, capture)
    : { ...empty, method: dryFireMin ? 'dry-fire' : 'unscored' };
}

/** A stored session as the form shows it, with each shot and series where it was entered. */
export function openSession(id: string, session: Session): SessionDraft {
  return toJson({
    id,
    startedAt: Date.parse(session.date),
    day: session.day,
    scores: openScores(session),
    gear: pick(session, sessionGearSchema.keyof().options),
    isMatch: session.isMatch ?? false,
    match: openMatch(session),
    notes: session.notes ?? ''
  });
}
