import { z } from 'zod';
import { count, dayCount, freeText, plainDate, recordId } from './fields';
import { LICENSED_KINDS } from './firearm.schema';

export const LICENCE_CLASSES = ['F', 'E', 'D'] as const;

export const MAX_EXTRA_LIMITS = 50;

export const F_GRADES = [3, 2, 1] as const;

export const permitId = z.string().min(1).max(100);

const scopedLimit = z.object({
  quantity: count,
  firearmId: recordId.optional(),
  firearmKind: z.enum(LICENSED_KINDS).optional(),
  /** Each firearm has the quantity to itself. */
  isPerFirearm: z.boolean().optional(),
  calibre: freeText.optional(),
  /** Covers every calibre but the one named. */
  exceptsCalibre: z.boolean().optional()
});

export const limitSchema = z.discriminatedUnion('basis', [
  scopedLimit.extend({ basis: z.literal('trailing'), days: dayCount }),
  scopedLimit.extend({ basis: z.literal('calendar-year') }),
  scopedLimit
    .extend({
      /** Extra allowance, beside the ordinary limits. */
      basis: z.literal('permit'),
      from: plainDate,
      to: plainDate,
      /** What a purchase's `chargedTo` names. */
      id: permitId.optional(),
      number: freeText.optional(),
      /** Replaces the ordinary cap on rounds held, for the permit's calibres and dates. */
      holdingCap: count.optional(),
      /** Ends its reminders. */
      isArchived: z.boolean().optional()
    })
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
    /** An F licence's first, second or third class. */
    grade: z.literal(F_GRADES).optional(),
    maxFirearms: z.int().min(1).max(1000).optional(),
    /** The longest time between two matches that keeps an F licence. */
    activityMonths: z.int().min(1).max(120).optional(),
    number: freeText,
    issueDate: plainDate,
    /** The issue date before its first renewal. */
    firstIssueDate: plainDate.optional(),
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
