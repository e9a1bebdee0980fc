import { sumBy } from 'es-toolkit/math';
import { z } from 'zod';
import { bestShotTenths, DISCIPLINES } from '../disciplines/disciplines';
import { LIMITS } from '../limits';
import { unpackShots } from '../sessions/packed-shots';
import type { Shot } from '../sessions/shot';
import {
  disciplineCode,
  freeText,
  instant,
  plainDate,
  recordId
} from './fields';

export const SESSION_SOURCES = ['scoreboard', 'manual', 'scan'] as const;

/** The provider of sessions that the phone imports itself. */
export const RANGE_FILE_PROVIDER = 'range-file';

export const TOO_MANY_SHOTS = 'A session is limited to 1,000 shots.';

const LONGEST_PACKED_SHOT = 40;
const FARTHEST_SHOT_MM = 100_000;
const LATEST_SHOT_MS = Date.UTC(3000, 0);

const rounds = z.int().min(0).max(LIMITS.shotsPerSession, TOO_MANY_SHOTS);
const shotPlaces = z.array(rounds).max(LIMITS.shotsPerSession);

export const sessionGearSchema = z.object({
  firearmId: recordId.optional(),
  /** The purchase that the rounds came from. */
  ammoLotId: recordId.optional(),
  /** With no lot: the profile, and its price on that day. */
  ammoProfileId: recordId.optional(),
  pricePerRound: z.number().min(0).optional()
});

export const sessionFields = sessionGearSchema.extend({
  /** Null while a scoreboard's exercise name is unknown. */
  disciplineCode: disciplineCode.nullable(),
  date: instant,
  /** The local day, which reports use. */
  day: plainDate,
  source: z.enum(SESSION_SOURCES),
  /** Its id in the program that sent it through the API. An import has an origin instead. */
  externalId: z.string().min(1).max(200).optional(),
  origin: z
    .object({
      provider: z.string().min(1).max(40),
      externalId: z.string().min(1).max(200),
      exerciseName: freeText.optional(),
      /** Came with a first link, so it is history and never celebrated. */
      isBackfill: z.boolean().optional(),
      /** The stretches of range files that the shots came from, in the shots' order. */
      parts: z
        .array(
          z.object({
            key: z.string().max(40),
            startNumber: z.int().min(0),
            startedAt: z.int(),
            fileRows: z.int().min(0),
            shots: rounds
          })
        )
        .max(LIMITS.shotsPerSession)
        .optional()
    })
    .optional(),
  shots: z
    .string()
    .max(LIMITS.shotsPerSession * LONGEST_PACKED_SHOT, TOO_MANY_SHOTS),
  /** In place of scored shots. */
  seriesTotals: z
    .array(
      z.object({
        shots: rounds.min(1),
        total: z.number().min(0),
        stage: z.int().min(0).max(9).optional()
      })
    )
    .max(LIMITS.shotsPerSession)
    .optional(),
  /** Fired, but not among the shots: these count for cost and wear only. */
  unscoredRounds: rounds.optional(),
  extraWarmupRounds: rounds.optional(),
  /** Only when it differs from the discipline's. */
  scoring: z.enum(['whole', 'decimal']).optional(),
  isMatch: z.boolean().optional(),
  notes: freeText.optional(),
  /** The user's layer over a scoreboard's data. Places count from 0 in the stored shots. */
  edits: z
    .object({
      disciplineCode: disciplineCode.optional(),
      flippedWarmups: shotPlaces.optional(),
      setAside: shotPlaces.optional()
    })
    .optional(),
  /** Offers about a scoreboard session that the user has turned down. */
  declined: z
    .object({
      scoringSighters: z.boolean().optional(),
      mergeWith: z.array(recordId).max(100).optional()
    })
    .optional()
});

export type Session = z.infer<typeof sessionFields>;
export type SessionGear = z.infer<typeof sessionGearSchema>;

/** Apart from the check, where V8 would turn every good shot's value into text too. */
const worth = (shot: Shot) => `is worth ${shot.value}`;

function shotProblem(shot: Shot, maxRing: number): string | undefined {
  if (shot.value < 0 || shot.value >= maxRing + 1) {
    return `${worth(shot)}, outside 0 to ${maxRing}.9`;
  }

  if (shot.isX && shot.value < maxRing) {
    return `is marked as an inner ten but ${worth(shot)}`;
  }

  if (
    !(Math.abs(shot.xMm ?? 0) + Math.abs(shot.yMm ?? 0) <= FARTHEST_SHOT_MM)
  ) {
    return 'lies more than 100 m from the centre';
  }

  return Math.abs(shot.firedAt ?? 0) <= LATEST_SHOT_MS
    ? undefined
    : 'has an impossible time';
}

function scoresProblem(session: Session): string | undefined {
  // An unknown discipline is held to the ten-ring scale.
  const discipline = DISCIPLINES[session.disciplineCode ?? '10m-air-rifle'];
  const totals = session.seriesTotals ?? [];
  let shots: Shot[];

  try {
    shots = unpackShots(session.shots);
  } catch {
    return 'The packed shots are damaged.';
  }

  if (
    shots.length + sumBy(totals, series => series.shots) >
    LIMITS.shotsPerSession
  ) {
    return TOO_MANY_SHOTS;
  }

  if (totals.length > 0 && shots.some(shot => !shot.isWarmup)) {
    return 'A session has scored shots or series totals, not both.';
  }

  for (const shot of shots) {
    const problem = shotProblem(shot, discipline.maxRing);

    if (problem) {
      return `Shot ${shot.index} of series ${shot.seriesNo} ${problem}.`;
    }
  }

  const scoring = session.scoring ?? discipline.scoring;
  const impossible = totals.findIndex(
    series =>
      Math.round(series.total * 10) >
        series.shots * bestShotTenths(discipline, scoring) ||
      (scoring === 'whole' && !Number.isInteger(series.total))
  );

  return impossible < 0
    ? undefined
    : `Series ${impossible + 1} has a total that its shots cannot make.`;
}

export const sessionSchema = sessionFields.superRefine((session, context) => {
  const message = scoresProblem(session);

  if (message) {
    context.addIssue({ code: 'custom', path: ['shots'], message });
  }
});
