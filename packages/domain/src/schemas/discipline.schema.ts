import { sumBy } from 'es-toolkit/math';
import { z } from 'zod';
import {
  MAX_STAGES,
  SCORING_MODES,
  STAGE_CODES
} from '../disciplines/disciplines';
import { FACE_CODES } from '../disciplines/faces';
import { LIMITS } from '../limits';

const MAX_NAME_LENGTH = 60;

const name = z
  .string()
  .max(MAX_NAME_LENGTH)
  .regex(/\S/, 'This must not be empty.');
const shots = z.int().min(1).max(100);
const diameterMm = z.number().min(0.1).max(5000);

const measuredRingsSchema = z
  .object({
    ringDiametersMm: z
      .array(diameterMm)
      .min(1)
      .max(10)
      .refine(
        rings => rings.every((ring, at) => ring > (rings[at - 1] ?? 0)),
        'Each ring is wider than the one inside it.'
      ),
    innerDiameterMm: diameterMm.optional(),
    blackDiameterMm: diameterMm.optional()
  })
  .refine(
    ({ ringDiametersMm: [top = 0], innerDiameterMm = 0 }) =>
      innerDiameterMm < top,
    {
      path: ['innerDiameterMm'],
      error: 'The inner ring lies inside the top ring.'
    }
  );

const stageSchema = z
  .object({
    code: z.enum(STAGE_CODES).optional(),
    name: name.optional(),
    /** Missing where the ring sizes are unknown. */
    face: z.union([z.enum(FACE_CODES), measuredRingsSchema]).optional(),
    seriesCount: shots,
    shotsPerSeries: shots.optional(),
    timing: z.union([
      z.array(z.int().min(1).max(36_000)).max(100),
      z.enum(['duel', 'match-clock'])
    ]),
    isTimedByShot: z.boolean().optional()
  })
  .refine(
    ({ timing, seriesCount }) =>
      !Array.isArray(timing) || timing.length === seriesCount,
    { path: ['timing'], error: 'Give one time for each series.' }
  );

/** A discipline that the user made. */
export const disciplineSchema = z
  .object({
    name,
    weapon: z.enum(['pistol', 'rifle']),
    distanceM: z.number().min(1).max(3000),
    gaugeMm: z.number().min(1).max(25),
    maxRing: z.int().min(1).max(10),
    scoring: z.enum(SCORING_MODES),
    shotsPerSeries: shots,
    matchTimeMin: z.int().min(1).max(600).optional(),
    stages: z.array(stageSchema).min(1).max(MAX_STAGES),
    isByCard: z.boolean().optional(),
    isRested: z.boolean().optional(),
    isFinal: z.boolean().optional(),
    isArchived: z.boolean().optional()
  })
  .refine(
    ({ stages, shotsPerSeries }) =>
      sumBy(
        stages,
        stage => stage.seriesCount * (stage.shotsPerSeries ?? shotsPerSeries)
      ) <= LIMITS.shotsPerSession,
    { path: ['stages'], error: 'A match is limited to 1,000 shots.' }
  )
  .refine(
    ({ stages, maxRing }) =>
      stages.every(({ face }) =>
        typeof face === 'object'
          ? face.ringDiametersMm.length <= maxRing
          : !face || maxRing === 10
      ),
    {
      path: ['stages'],
      error: 'A face does not fit what the top ring is worth.'
    }
  );

export type OwnDiscipline = z.infer<typeof disciplineSchema>;
