import {
  BUILT_IN,
  type BuiltInCode
} from '@shooting/domain/disciplines/built-in';
import { seededRandom } from '@shooting/testing/sample/seeded-random';
import { simulateShots } from '@shooting/testing/sample/simulated-shooter';
import { sumShots } from '@shooting/domain/scoring/totals';
import type { Shot } from '@shooting/domain/sessions/shot';

/** An exercise at the stand-in. Change its fields to change what the stand-in answers. */
export interface StandInExercise {
  id: string;
  name: string;
  disciplineCode: BuiltInCode;
  /** Milliseconds since 1970. */
  startAt: number;
  sighters: number;
  /** This many of the first sighters are withdrawn, which the list does not show. */
  lostSighters?: number;
  /** Raising this keeps the shots that were already fired. */
  shots: number;
  /** In ring widths. In Air Pistol 0.7 makes about 575 and 1 about 555. */
  spread: number;
  seed: number;
  /** A jury's correction of the first scored shot. */
  firstValue?: number;
  comment?: string;
  /** Answered in place of the shots. */
  brokenReply?: { status: number; body: string };
}

export const EXERCISE_NAMES: Partial<Record<BuiltInCode, string>> = {
  '10m-air-pistol': '10m Air Pistol',
  '10m-air-rifle': '10m Air Rifle',
  '25m-pistol': '25m Pistol',
  '25m-standard-pistol': '25m Standard Pistol',
  '50m-rifle-prone': '50m Rifle Prone',
  '50m-rifle-3p': '50m Rifle 3x20'
};

export function listExerciseShots(exercise: StandInExercise): Shot[] {
  const { disciplineCode, startAt, shots, sighters, spread, seed, firstValue } =
    exercise;

  return simulateShots(
    seededRandom(seed),
    { spread },
    { disciplineCode, startAt, shots, warmupShots: sighters }
  ).map((shot, at) =>
    at === sighters && firstValue !== undefined
      ? { ...shot, value: firstValue, isX: false }
      : shot
  );
}

export function deviceTotal(exercise: StandInExercise): number {
  return sumShots(
    listExerciseShots(exercise).filter(shot => !shot.isWarmup),
    BUILT_IN[exercise.disciplineCode].scoring
  );
}

const totals = new WeakMap<StandInExercise, { key: string; total: number }>();

/** Kept until the exercise changes, so that a long list costs the stand-in little. */
function totalString(exercise: StandInExercise): string {
  const key = [
    exercise.shots,
    exercise.sighters,
    exercise.spread,
    exercise.firstValue
  ].join();
  const known = totals.get(exercise);
  const total = known?.key === key ? known.total : deviceTotal(exercise);

  totals.set(exercise, { key, total });

  return String(total);
}

export function listLine(exercise: StandInExercise) {
  const start = new Date(exercise.startAt).toISOString();

  return {
    exerciseId: exercise.id,
    exerciseName: exercise.name,
    exerciseDate: `${start.slice(0, 10)}T00:00:00`,
    startTime: start.slice(11, 19),
    lane: 7,
    totalString: totalString(exercise),
    numberOfCompetitionShots: exercise.shots,
    isTargetViewSupported: true,
    comment: exercise.comment ?? null,
    userSpecificData: { weapons: [], ammunitions: [] }
  };
}

function shotLine(shot: Shot, shotNumber: number, isDecimalEvent: boolean) {
  const decimal = shot.value.toFixed(1);
  const whole = `${Math.floor(shot.value)}${shot.isX ? 'x' : ''}`;
  const scores = isDecimalEvent ? [decimal] : [whole, decimal];

  return {
    shotId: `00000000-0000-4000-8000-${String(shot.firedAt).slice(-12)}`,
    shotNumber,
    coordinates: `${shot.xMm?.toFixed(2)}/${shot.yMm?.toFixed(2)}`,
    timeStamp: `${new Date(shot.firedAt ?? 0).toISOString().slice(0, 22)}+00:00`,
    score: scores[0],
    scores,
    demo: false,
    inTime: true,
    frameHit: false,
    innerTen: shot.isX,
    miss: shot.value === 0,
    ricochet: false,
    fireKind: 0,
    elapsedTime: '00:00:00',
    overTime: false
  };
}

export function shotReply(exercise: StandInExercise) {
  const { stages, shotsPerSeries, scoring } = BUILT_IN[exercise.disciplineCode];
  const lines = listExerciseShots(exercise).map((shot, at) =>
    shotLine(
      shot,
      1 + (shot.isWarmup ? at : at - exercise.sighters),
      scoring === 'decimal'
    )
  );
  const sighters = lines
    .splice(0, exercise.sighters)
    .slice(exercise.lostSighters);
  const stageResults = stages.map((stage, at) => {
    const competitionGroups = [];
    const isLast = at === stages.length - 1;

    while (
      lines.length > 0 &&
      (isLast || competitionGroups.length < stage.seriesCount)
    ) {
      competitionGroups.push({ shots: lines.splice(0, shotsPerSeries) });
    }

    return {
      stageName: stage.code,
      sightingShots:
        at === 0 && sighters.length > 0 ? [{ shots: sighters }] : null,
      competitionGroups
    };
  });

  return stages.length > 1
    ? { type: 'MultiStage', stageResults }
    : { type: 'SingleStage', ...stageResults[0], stageName: undefined };
}
