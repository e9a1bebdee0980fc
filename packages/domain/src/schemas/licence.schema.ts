import { z } from 'zod';
import { count, dayCount, freeText, plainDate, recordId } from './fields';

export const LICENCE_CLASSES = ['F', 'E', 'D'] as const;

export const MAX_EXTRA_LIMITS = 50;

const scopedLimit = z.object({
  quantity: count,
  firearmId: recordId.optional(),
  calibre: freeText.optional(),
  /** Covers every calibre but the one named. */
  exceptsCalibre: z.boolean().optional()
});

export const limitSchema = z.discriminatedUnion('basis', [
  scopedLimit.extend({ basis: z.literal('trailing'), days: dayCount }),
  scopedLimit.extend({ basis: z.literal('calendar-year') }),
  scopedLimit
    .extend({ basis: z.literal('permit'), from: plainDate, to: plainDate })
    .refine(permit => permit.to >= permit.from, {
      path: ['to'],
      message: 'The permit ends before it starts.'
    }),
  /** A cap on rounds held, not on rounds bought. */
  scopedLimit.extend({ basis: z.literal('stock') })
]);

export type Limit = z.infer<typeof limitSchema>;

export const licenceSchema = z
  .object({
    class: z.enum(LICENCE_CLASSES),
    number: freeText,
    issueDate: plainDate,
    expiryDate: plainDate,
    purchaseLimit: count.optional(),
    limitPeriodDays: dayCount.optional(),
    extraLimits: z.array(limitSchema).max(MAX_EXTRA_LIMITS).optional(),
    isArchived: z.boolean().optional()
  })
  .refine(licence => licence.expiryDate >= licence.issueDate, {
    path: ['expiryDate'],
    message: 'The expiry date is before the issue date.'
  });
