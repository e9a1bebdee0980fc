import { z } from 'zod';
import { count, freeText, instant, plainDate, recordId } from './fields';

const clicks = z.int().min(-10_000).max(10_000);

/** Positive clicks move the group right and up. */
export const sightSchema = z.object({
  firearmId: recordId,
  date: plainDate,
  clicksH: clicks,
  clicksV: clicks,
  /** The sights' position after this entry is the new zero. */
  isZero: z.boolean().optional(),
  /** Orders the entries of one day. Those without it come first, by their sequence. */
  enteredAt: instant.optional(),
  sequence: count.optional(),
  note: freeText.optional()
});
