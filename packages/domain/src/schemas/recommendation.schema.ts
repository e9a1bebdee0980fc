import { z } from 'zod';
import { findingSchema } from './finding.schema';
import { freeText, instant, recordId, requiredText } from './fields';

export const recommendationSchema = z.object({
  category: requiredText,
  text: freeText,
  /** For one with a finding: when the newest session behind it was shot. */
  createdAt: instant.optional(),
  status: z.enum(['open', 'done', 'dismissed']),
  linkedSessionId: recordId.optional(),
  /** Missing from one that another program wrote, which is shown by its text. */
  finding: findingSchema.optional()
});
