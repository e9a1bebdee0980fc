import { z } from 'zod';
import { freeText, requiredText, pricePerRound } from './fields';

export const ammoSchema = z.object({
  name: requiredText,
  calibre: freeText,
  velocityMs: z.number().positive().max(3000).optional(),
  /** Never rounded: 9.50 for 500 is 0.019. */
  pricePerRound: pricePerRound.optional(),
  isArchived: z.boolean().optional()
});
