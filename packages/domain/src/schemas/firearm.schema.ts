import { z } from 'zod';
import {
  count,
  dayCount,
  freeText,
  plainDate,
  positiveCount,
  recordId,
  requiredText
} from './fields';

export const LICENSED_KINDS = ['handgun', 'rifle', 'shotgun'] as const;

export type FirearmKind = (typeof LICENSED_KINDS)[number] | 'air';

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

/** A service falls due at whichever of the two comes first. */
export const serviceIntervalSchema = z.object({
  kind: requiredText,
  everyRounds: positiveCount.optional(),
  everyDays: dayCount.optional(),
  /** Counted from this day until the log has a service of this kind. */
  since: plainDate
});

export type ServiceInterval = z.infer<typeof serviceIntervalSchema>;

export const firearmSchema = z.object({
  name: requiredText,
  calibre: freeText,
  type: freeText,
  /** For limits, where the type does not say. */
  kind: z.enum(LICENSED_KINDS).optional(),
  licenceId: recordId.optional(),
  serialNumber: freeText.optional(),
  /** Of its ownership certificate, the guía de pertenencia. */
  guiaNumber: freeText.optional(),
  purchaseDate: plainDate.optional(),
  openingRoundCount: count.optional(),
  /** Sessions before this day are already in the opening count. */
  openingCountDate: plainDate.optional(),
  clickValue: clickValueSchema.optional(),
  serviceIntervals: z.array(serviceIntervalSchema).max(20).optional(),
  isArchived: z.boolean().optional()
});
