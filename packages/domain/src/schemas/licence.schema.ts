import { z } from 'zod';
import { count, freeText, plainDate } from './fields';

export const LICENCE_CLASSES = ['F', 'E', 'D'] as const;

export const licenceSchema = z
  .object({
    class: z.enum(LICENCE_CLASSES),
    number: freeText,
    issueDate: plainDate,
    expiryDate: plainDate,
    purchaseLimit: count.optional(),
    limitPeriodDays: z.int().min(1).max(36_500).optional()
  })
  .refine(licence => licence.expiryDate >= licence.issueDate, {
    path: ['expiryDate'],
    message: 'The expiry date is before the issue date.'
  });
