import { sum } from 'es-toolkit/math';
import type { FaceCode } from './faces';

/** A built-in discipline's code, or the id of the user's own. */
export type DisciplineCode = string;

export const SCORING_MODES = ['whole', 'decimal'] as const;

export type ScoringMode = (typeof SCORING_MODES)[number];

export const STAGE_CODES = [
  'match',
  'precision',
  'rapid',
  '150s',
  '20s',
  '10s',
  'first-half',
  'second-half',
  'kneeling',
  'prone',
  'standing',
  'first-card',
  'second-card',
  'opening-series',
  'single-shots'
] as const;

export type StageCode = (typeof STAGE_CODES)[number];

export const MAX_STAGES = 10;

export interface Stage {
  code: StageCode;
  /** The user's name for it, in place of the code's. */
  name?: string;
  /** Null where the ring sizes are unknown (F-Class). */
  face: FaceCode | null;
  seriesCount: number;
  /** Only where it differs from the discipline's. */
  shotsPerSeries?: number;
  /** Seconds for each series, the 3/7 duel, or the discipline's match clock. */
  timing: readonly number[] | 'duel' | 'match-clock';
  /** Each shot has its own command, and the series' seconds to itself. */
  isTimedByShot?: boolean;
}

export interface Discipline {
  code: DisciplineCode;
  /** Only the user's own have one; built-in ones are named by their code. */
  name?: string;
  weapon: 'pistol' | 'rifle';
  distanceM: number;
  gaugeMm: number;
  maxRing: number;
  scoring: ScoringMode;
  shotsPerSeries: number;
  /** For each card, in a discipline that is shot from a rest. */
  matchTimeMin: number | null;
  /** The time on paper targets or, from a rest, at some clubs. */
  otherTimeMin?: number;
  stages: readonly [Stage, ...Stage[]];
  /** A series is a card with one bull for each shot. */
  isByCard?: boolean;
  /** Shot from a rest or a bipod. */
  isRested?: boolean;
  isFinal?: boolean;
  /** No rule book confirms which faces it is shot on. */
  hasUnverifiedFaces?: boolean;
  isArchived?: boolean;
}

export function getSeriesLength(discipline: Discipline, stage: number): number {
  return discipline.stages[stage]?.shotsPerSeries ?? discipline.shotsPerSeries;
}

/** Shots in each stage of a full match. */
export function fullStageShots(discipline: Discipline): number[] {
  return discipline.stages.map(
    ({ seriesCount }, stage) => seriesCount * getSeriesLength(discipline, stage)
  );
}

export function fullMatchShots(discipline: Discipline): number {
  return sum(fullStageShots(discipline));
}

const stagesByPlace = new WeakMap<Discipline, number[]>();

/** The stage of the shot at a zero-based place in the course, which repeats. */
export function stageAtShot(discipline: Discipline, place: number): number {
  if (discipline.stages.length === 1) {
    return 0;
  }

  let stages = stagesByPlace.get(discipline);

  if (!stages) {
    stages = fullStageShots(discipline).flatMap((shots, stage) =>
      new Array<number>(shots).fill(stage)
    );
    stagesByPlace.set(discipline, stages);
  }

  return stages[place % stages.length] ?? 0;
}

/** The best value of one shot, in tenths. */
export function bestShotTenths(
  discipline: Pick<Discipline, 'maxRing'>,
  scoring: ScoringMode
): number {
  return discipline.maxRing * 10 + (scoring === 'decimal' ? 9 : 0);
}
