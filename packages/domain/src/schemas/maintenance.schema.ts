import { z } from 'zod';
import {
  cents,
  count,
  freeText,
  plainDate,
  recordId,
  requiredText
} from './fields';

export const maintenanceSchema = z.object({
  firearmId: recordId,
  date: plainDate,
  kind: requiredText,
  atRoundCount: count.optional(),
  costCents: cents.optional(),
  note: freeText.optional()
});
