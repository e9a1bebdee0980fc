import { sumBy } from 'es-toolkit/math';
import type { PlainDate } from '../dates/plain-date';
import {
  stageAtShot,
  type Discipline,
  type ScoringMode
} from '../disciplines/disciplines';
import { DEFAULT_DISCIPLINE } from '../disciplines/built-in';
import type { FaceCode } from '../disciplines/faces';
import { splitWhere } from '../group-by';
import type { Session, SessionGear } from '../schemas/session.schema';
import { countShots, type CountedShot } from '../sessions/counted-shots';
import { summariseSession } from '../sessions/session-summary';
import type { Shot } from '../sessions/shot';

export const ENTRY_METHODS = ['shots', 'totals', 'unscored'] as const;

export interface EnteredShot extends Omit<
  Shot,
  'seriesNo' | 'index' | 'stage' | 'isWarmup'
> {
  /** A position means something only on the face where it was placed. */
  placedOn?: FaceCode | null;
}

export interface DraftSeries {
  stage: number;
  /** Null is a place not filled yet. */
  shots: (EnteredShot | null)[];
  /** As typed. */
  total: string;
}

/** Every method's input is kept, so that switching between them loses nothing. */
export interface DraftScores {
  discipline: Discipline;
  scoring: ScoringMode;
  method: (typeof ENTRY_METHODS)[number];
  /** The one stage that was shot; null follows the whole course. */
  stage: number | null;
  series: DraftSeries[];
  /** Warm-up shots that the session already held one by one. */
  storedWarmups: Shot[];
  warmupShots: string;
  unscoredRounds: string;
}

/** The session form's content. It is plain JSON, so it can outlive the app. */
export interface SessionDraft {
  id: string;
  day: PlainDate;
  scores: DraftScores;
  gear: SessionGear;
  isMatch: boolean;
  notes: string;
}

export interface Course {
  discipline: Discipline;
  stage: number | null;
  seriesCount: number;
  shotsPerSeries: number;
}

export function usualCourse(
  discipline: Discipline,
  stage: number | null = null
): Course {
  const { stages, shotsPerSeries } = discipline;
  const seriesCount = sumBy(stages, (each, at) =>
    (stage ?? at) === at ? each.seriesCount : 0
  );

  return { discipline, stage, seriesCount, shotsPerSeries };
}

export function courseOf({ discipline, stage, series }: DraftScores): Course {
  return {
    discipline,
    stage,
    seriesCount: series.length,
    shotsPerSeries: Math.max(...series.map(({ shots }) => shots.length))
  };
}

export function enteredIn({ shots }: DraftSeries): EnteredShot[] {
  return shots.filter(shot => shot !== null);
}

export function faceOfStage(
  discipline: Discipline,
  stage: number
): FaceCode | null {
  return discipline.stages[stage]?.face ?? null;
}

/** How many series it takes to hold what was entered. */
export function seriesInUse(series: readonly DraftSeries[]): number {
  return series.reduce(
    (used, each, at) =>
      each.total.trim() || each.shots.some(Boolean) ? at + 1 : used,
    0
  );
}

function padded(
  shots: DraftSeries['shots'],
  length: number
): DraftSeries['shots'] {
  return Array.from(
    { length: Math.max(length, shots.length) },
    (_, at) => shots[at] ?? null
  );
}

/** Lays the entered shots out on another course, which grows as needed to hold them all. */
export function onCourse(scores: DraftScores, course: Course): DraftScores {
  const { discipline, stage, shotsPerSeries } = course;
  const before = courseOf(scores);
  const isSameDiscipline = discipline.code === before.discipline.code;
  const isSameLength = shotsPerSeries === before.shotsPerSeries;
  const keepsStages =
    isSameDiscipline && isSameLength && stage === before.stage;
  const rows = isSameLength
    ? scores.series.map(({ shots }) => shots)
    : splitWhere(
        scores.series.flatMap(enteredIn),
        (_, row) => row.length === shotsPerSeries
      );
  const series = Array.from(
    { length: Math.max(course.seriesCount, rows.length, before.seriesCount) },
    (_, at): DraftSeries =>
      (keepsStages ? scores.series[at] : undefined) ?? {
        stage: stage ?? stageAtShot(discipline, at * shotsPerSeries),
        shots: padded(rows[at] ?? [], shotsPerSeries),
        total: scores.series[at]?.total ?? ''
      }
  );
  const used = seriesInUse(series);

  return {
    ...scores,
    discipline,
    stage,
    // Scores that are already entered keep their meaning.
    scoring:
      discipline.maxRing === 10 && (isSameDiscipline || used > 0)
        ? scores.scoring
        : discipline.scoring,
    series: series.slice(0, Math.max(course.seriesCount, used))
  };
}

export function emptyScores(discipline: Discipline): DraftScores {
  return onCourse(
    {
      discipline,
      scoring: discipline.scoring,
      method: 'shots',
      stage: null,
      series: [],
      storedWarmups: [],
      warmupShots: '',
      unscoredRounds: ''
    },
    usualCourse(discipline)
  );
}

function scoresOfSession(session: Session): DraftScores {
  const { discipline, scoring, series, warmups } = countShots(session);
  const summary = summariseSession('', session);
  const empty = emptyScores(discipline ?? DEFAULT_DISCIPLINE);
  const length =
    series.length > 1
      ? Math.max(...series.map(shots => shots.length))
      : (discipline?.shotsPerSeries ?? 0);
  const entered = (shot: CountedShot): EnteredShot => {
    const { seriesNo, index, stage, isWarmup, place, ...rest } = shot;

    return {
      ...rest,
      hasDecimal: shot.hasDecimal || scoring === 'decimal',
      placedOn: faceOfStage(empty.discipline, stage)
    };
  };
  const rows = summary.series.map(({ stage, shots, total }, at) => ({
    stage,
    shots: series[at]
      ? padded(series[at].map(entered), length)
      : padded([], shots),
    total: series[at] ? '' : String(total)
  }));
  const [onlyStage = 0, otherStage] = new Set(rows.map(row => row.stage));
  const leavesCourse =
    discipline !== null &&
    otherStage === undefined &&
    rows.some((_, at) => stageAtShot(discipline, at * length) !== onlyStage);

  return {
    ...empty,
    ...(rows.length > 0 && { series: rows }),
    scoring,
    method: series.length ? 'shots' : rows.length ? 'totals' : 'unscored',
    stage: leavesCourse ? onlyStage : null,
    storedWarmups: warmups.map(({ place, ...shot }) => shot),
    warmupShots: String(summary.warmupShots || ''),
    unscoredRounds: String(session.unscoredRounds || '')
  };
}

export function draftOfSession(id: string, session: Session): SessionDraft {
  const { firearmId, ammoLotId, ammoProfileId, pricePerRound, otherLots } =
    session;

  return {
    id,
    day: session.day,
    scores: scoresOfSession(session),
    gear: { firearmId, ammoLotId, ammoProfileId, pricePerRound, otherLots },
    isMatch: session.isMatch ?? false,
    notes: session.notes ?? ''
  };
}

/** False while a new draft holds only choices, which are not worth keeping or asking about. */
export function hasContent({ scores, notes }: SessionDraft): boolean {
  return (
    seriesInUse(scores.series) > 0 ||
    `${notes}${scores.warmupShots}${scores.unscoredRounds}`.trim() !== ''
  );
}
