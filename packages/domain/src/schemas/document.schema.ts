import { z } from 'zod';
import { freeText, plainDate, recordId, requiredText } from './fields';

/** Any paper that is not a licence: a federation card, an inspection, an endorsement. */
export const documentSchema = z.object({
  name: requiredText,
  number: freeText.optional(),
  expiryDate: plainDate.optional(),
  firearmId: recordId.optional(),
  isArchived: z.boolean().optional()
});
