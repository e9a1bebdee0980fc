import { z } from 'zod';
import { freeText, instant, recordId, requiredText } from './fields';

export const recommendationSchema = z.object({
  category: requiredText,
  text: freeText,
  createdAt: instant.optional(),
  status: z.enum(['open', 'done', 'dismissed']),
  linkedSessionId: recordId.optional()
});
