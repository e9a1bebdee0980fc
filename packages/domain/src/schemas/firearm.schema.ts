import { z } from 'zod';
import { count, freeText, plainDate, recordId, requiredText } from './fields';

const clickSize = z.number().positive().max(1000);
const clickSizes = z.object({ horizontal: clickSize, vertical: clickSize });

/** How far one click moves the group, for each axis. */
const clickValueSchema = z.discriminatedUnion('unit', [
  clickSizes.extend({
    unit: z.literal('mm'),
    atDistanceM: z.number().positive().max(5000)
  }),
  clickSizes.extend({ unit: z.enum(['moa', 'mrad']) })
]);

export type ClickValue = z.infer<typeof clickValueSchema>;

export const firearmSchema = z.object({
  name: requiredText,
  calibre: freeText,
  type: freeText,
  licenceId: recordId.optional(),
  purchaseDate: plainDate.optional(),
  openingRoundCount: count.optional(),
  /** Sessions before this day are already in the opening count. */
  openingCountDate: plainDate.optional(),
  clickValue: clickValueSchema.optional(),
  isArchived: z.boolean().optional()
});
