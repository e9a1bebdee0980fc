import { z } from 'zod';
import { LIMITS } from '../limits';
import { recordId, pricePerRound } from './fields';

export const MAX_OTHER_LOTS = 20;

const upToSessionLimit = z.int().min(1).max(LIMITS.shotsPerSession);

export const ammoChoiceSchema = z.object({
  /** The purchase that the rounds came from. */
  ammoLotId: recordId.optional(),
  /** With no lot: the profile, and its price on that day. */
  ammoProfileId: recordId.optional(),
  pricePerRound: pricePerRound.optional()
});

/** A part of a session that was fired with other ammunition: some series, or a number of rounds. */
export const otherLotSchema = ammoChoiceSchema
  .extend({
    rounds: upToSessionLimit.optional(),
    series: z
      .array(upToSessionLimit)
      .min(1)
      .max(LIMITS.shotsPerSession)
      .optional()
  })
  .refine(part => Boolean(part.rounds) !== Boolean(part.series), {
    path: ['rounds'],
    message: 'Give either rounds or series.'
  });

export type AmmoChoice = z.infer<typeof ammoChoiceSchema>;
export type OtherLot = z.infer<typeof otherLotSchema>;
