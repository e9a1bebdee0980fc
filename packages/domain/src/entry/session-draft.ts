import type { PlainDate } from '../dates/plain-date';
import type { Discipline, ScoringMode } from '../disciplines/disciplines';
import { isPrintedFace, type FaceCode } from '../disciplines/faces';
import type { SessionGear } from '../schemas/session.schema';
import type { Shot } from '../sessions/shot';
import type { MatchDraft } from './match-draft';

export type TotalsMethod = 'series' | 'stage' | 'session';
export type EntryMethod = 'shots' | TotalsMethod | 'unscored' | 'dry-fire';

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
}

/** As typed. It has its own count of shots, so that no change of course alters that. */
export interface TypedTotal {
  total: string;
  innerTens: string;
  shots: string;
}

/** Every method's input is kept, so that switching between them loses nothing. */
export interface DraftScores {
  discipline: Discipline;
  scoring: ScoringMode;
  method: EntryMethod;
  /** The one stage that was shot; null follows the whole course. */
  stage: number | null;
  shotsPerSeries: number;
  series: DraftSeries[];
  totals: Record<TotalsMethod, (TypedTotal | null)[]>;
  /** Of all the totals together. Only a session that came with such a count has it. */
  innerTens?: string;
  /** Warm-up shots that the session already held one by one. */
  storedWarmups: Shot[];
  /** Shots that a program set aside. The form has no place for them. */
  setAsideShots?: number;
  warmupShots: string;
  /** All rounds but the warm-up. Scores that are added later are among them. */
  roundsFired: string;
  /** Rounds beside the scored ones. */
  unscoredRounds: string;
  dryFireMin: string;
}

/** The session form's content. It is plain JSON, so it can outlive the app. */
export interface SessionDraft {
  id: string;
  /** Milliseconds since 1970. A session keeps this time of day on any other day. */
  startedAt: number;
  day: PlainDate;
  scores: DraftScores;
  gear: SessionGear;
  isMatch: boolean;
  /** Saved only with a match. */
  match?: MatchDraft;
  notes: string;
}

export function isTotalsMethod(method: EntryMethod): method is TotalsMethod {
  return method === 'series' || method === 'stage' || method === 'session';
}

export function listMethods({
  discipline,
  stage,
  method
}: DraftScores): EntryMethod[] {
  const hasStages =
    method === 'stage' || (discipline.stages.length > 1 && stage === null);

  return [
    'shots',
    'series',
    'session',
    ...(hasStages ? (['stage'] as const) : []),
    'unscored',
    'dry-fire'
  ];
}

export function listEntered({ shots }: DraftSeries): EnteredShot[] {
  return shots.filter(shot => shot !== null);
}

export function isTyped(
  total: TypedTotal | null | undefined
): total is TypedTotal {
  return Boolean(total && `${total.total}${total.innerTens}`.trim());
}

export function getStageFace(
  discipline: Discipline,
  stage: number
): FaceCode | null {
  return discipline.stages[stage]?.face ?? null;
}

/** A position on a face that was unknown also holds once its rings are measured. */
export function keepsPosition(
  { placedOn }: EnteredShot,
  face: FaceCode | null
): boolean {
  return (
    placedOn === face ||
    (placedOn === null && face !== null && !isPrintedFace(face))
  );
}

/** The length of a list without what is unused at its end. */
export function countInUse<T>(
  items: readonly T[],
  isUsed: (item: T) => boolean
): number {
  return items.reduce((used, item, at) => (isUsed(item) ? at + 1 : used), 0);
}

/** How many series it takes to hold what was entered. */
export function countSeriesInUse({
  series,
  totals
}: Pick<DraftScores, 'series' | 'totals'>): number {
  return Math.max(
    countInUse(series, ({ shots }) => shots.some(Boolean)),
    countInUse(totals.series, isTyped)
  );
}

/** False while a new draft holds only choices, which are not worth keeping or asking about. */
export function hasContent({ scores, match, notes }: SessionDraft): boolean {
  return (
    Object.values(match ?? {}).some(Boolean) ||
    countSeriesInUse(scores) > 0 ||
    Object.values(scores.totals).flat().some(isTyped) ||
    `${notes}${scores.roundsFired}${scores.unscoredRounds}${scores.dryFireMin}`.trim() !==
      ''
  );
}
