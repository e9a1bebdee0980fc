import { z } from 'zod';
import { MAX_STAGES, SCORING_MODES } from '../disciplines/disciplines';
import { LIMITS } from '../limits';
import { disciplineCode, instant, plainDate } from './fields';

const MAX_SHOT_VALUE = 10.9;

/** A total to reach, over the full match in the discipline's own scoring unless it says otherwise. */
export const goalSchema = z.object({
  disciplineCode,
  total: z
    .number()
    .positive()
    .max(MAX_SHOT_VALUE * LIMITS.shotsPerSession),
  /** Later sessions do not count. */
  byDate: plainDate.optional(),
  /** Earlier sessions do not count. */
  fromDate: plainDate.optional(),
  isMatchOnly: z.boolean().optional(),
  /** Shots in each of the discipline's stages. */
  stageShots: z
    .array(z.int().min(0).max(LIMITS.shotsPerSession))
    .max(MAX_STAGES)
    .refine(shots => shots.some(Boolean), 'Expected at least one shot.')
    .optional(),
  scoring: z.enum(SCORING_MODES).optional(),
  /** The first session to reach the goal after this moment is celebrated. */
  createdAt: instant.optional()
});
