import { z } from 'zod';
import { count, freeText, plainDate, recordId } from './fields';

const clicks = z.int().min(-10_000).max(10_000);

/** Positive clicks move the group right and up. */
export const sightSchema = z.object({
  firearmId: recordId,
  date: plainDate,
  clicksH: clicks,
  clicksV: clicks,
  /** The sights' position after this entry is the new zero. */
  isZero: z.boolean().optional(),
  /** Orders the entries of one day. */
  sequence: count.optional(),
  note: freeText.optional()
});
