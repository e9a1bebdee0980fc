import {
  type BuiltInCode,
  BUILT_IN
} from '@shooting/domain/disciplines/built-in';
import {
  fullMatchShots,
  stageAtShot,
  type Discipline
} from '@shooting/domain/disciplines/disciplines';
import { getFace } from '@shooting/domain/disciplines/faces';
import type { Session } from '@shooting/domain/schemas/session.schema';
import { scorePosition } from '@shooting/domain/scoring/score-position';
import { packShots } from '@shooting/domain/sessions/packed-shots';
import type { Shot } from '@shooting/domain/sessions/shot';
import type { SeededRandom } from './seeded-random';

interface Axes {
  x: number;
  y: number;
}

/** Distances are in ring widths, so one shooter suits every face. */
export interface Shooter {
  /** Standard deviation on each axis. In Air Pistol 0.7 makes about 575, 1 about 555 and 1.5 about 515. */
  spread: number;
  /** Multiplies the spread on one axis. */
  stretch?: Axes;
  /** Where the group sits, +x right and +y up. */
  bias?: Axes;
  /** Multiplies the spread of each series, and of each stage, in order. */
  seriesSpread?: readonly number[];
  stageSpread?: readonly number[];
  /** The share of shots that are thrown, and where those land. */
  flyers?: Axes & { share: number };
  /** Seconds between shots. By default it suits the stage. */
  rhythm?: { meanSec: number; deviationSec: number };
}

export interface Course {
  disciplineCode: BuiltInCode;
  /** Milliseconds since 1970. */
  startAt: number;
  /** A full match by default. */
  shots?: number;
  warmupShots?: number;
  /** Rings only, with no positions or times, as from a keypad. */
  isTyped?: boolean;
}

const CENTRE: Axes = { x: 0, y: 0 };
const ROUND: Axes = { x: 1, y: 1 };
const REST_BETWEEN_SERIES_MS = 90_000;

function usualSeconds(
  discipline: Discipline,
  stage: number,
  seriesAt: number
): number {
  const timing = discipline.stages[stage]?.timing ?? 'match-clock';

  if (typeof timing === 'string') {
    return timing === 'duel' ? 10 : 45;
  }

  return (
    (0.8 * (timing[seriesAt % timing.length] ?? 0)) / discipline.shotsPerSeries
  );
}

function simulateHit(discipline: Discipline, stage: number, { x, y }: Axes) {
  const faceCode = discipline.stages[stage]?.face;

  if (!faceCode) {
    // With no ring sizes, a ring cannot be turned into millimetres.
    const rings = Math.hypot(x, y);

    return {
      value: Math.max(0, discipline.maxRing - Math.floor(rings)),
      isX: rings < 0.5
    };
  }

  const face = getFace(faceCode);
  const ringWidthMm =
    ((face.ringDiametersMm[1] ?? 0) - (face.ringDiametersMm[0] ?? 0)) / 2;
  const xMm = Math.round(x * ringWidthMm * 100) / 100;
  const yMm = Math.round(y * ringWidthMm * 100) / 100;
  const { value, isX } = scorePosition(face, discipline.gaugeMm, { xMm, yMm });

  return { value, isX, xMm, yMm };
}

export function simulateShots(
  random: SeededRandom,
  shooter: Shooter,
  course: Course
): Shot[] {
  const discipline = BUILT_IN[course.disciplineCode];
  const { warmupShots = 0, isTyped = false } = course;
  const { stretch = ROUND, bias = CENTRE, flyers, rhythm } = shooter;
  const scoredShots = course.shots ?? fullMatchShots(discipline);
  const keepsDecimal = !isTyped || discipline.scoring === 'decimal';
  const shots: Shot[] = [];
  let firedAt = course.startAt;

  for (let place = -warmupShots; place < scoredShots; place++) {
    const isWarmup = place < 0;
    const coursePlace = Math.max(0, place);
    const seriesAt = Math.floor(coursePlace / discipline.shotsPerSeries);
    const step = coursePlace % discipline.shotsPerSeries;
    const stage = stageAtShot(discipline, coursePlace);
    const spread =
      shooter.spread *
      (shooter.seriesSpread?.[seriesAt] ?? 1) *
      (shooter.stageSpread?.[stage] ?? 1);
    const thrown = flyers && random.chance(flyers.share) ? flyers : CENTRE;
    const hit = simulateHit(discipline, stage, {
      x: bias.x + thrown.x + spread * stretch.x * random.normal(),
      y: bias.y + thrown.y + spread * stretch.y * random.normal()
    });
    const meanSec =
      rhythm?.meanSec ?? usualSeconds(discipline, stage, seriesAt);
    const seconds =
      meanSec + (rhythm?.deviationSec ?? meanSec / 6) * random.normal();

    firedAt +=
      Math.round(1000 * Math.max(meanSec / 10, seconds)) +
      (step === 0 && !isWarmup ? REST_BETWEEN_SERIES_MS : 0);
    shots.push({
      seriesNo: seriesAt + 1,
      index: (isWarmup ? place + warmupShots : step) + 1,
      value: keepsDecimal ? hit.value : Math.floor(hit.value),
      hasDecimal: keepsDecimal && hit.xMm !== undefined,
      isX: hit.isX,
      isWarmup,
      xMm: isTyped ? undefined : hit.xMm,
      yMm: isTyped ? undefined : hit.yMm,
      firedAt: isTyped ? undefined : firedAt
    });
  }

  return shots;
}

/** A stored session, logged by hand. Its day is the day in UTC. */
export function simulateSession(
  random: SeededRandom,
  shooter: Shooter,
  course: Course
): Session {
  const date = new Date(course.startAt).toISOString();

  return {
    disciplineCode: course.disciplineCode,
    date,
    day: date.slice(0, 10),
    capture: {
      via: 'manual',
      shots: packShots(simulateShots(random, shooter, course))
    }
  };
}
