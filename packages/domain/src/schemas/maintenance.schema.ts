import { z } from 'zod';
import {
  cents,
  count,
  freeText,
  plainDate,
  recordId,
  requiredText
} from './fields';
import { timeOfDay } from './moment.schema';

export const maintenanceSchema = z.object({
  firearmId: recordId,
  date: plainDate,
  time: timeOfDay.optional(),
  kind: requiredText,
  atRoundCount: count.optional(),
  /** Rounds fired after it that the log holds before its moment: in the opening count, or in the session under way. */
  carriedRounds: count.optional(),
  costCents: cents.optional(),
  note: freeText.optional()
});
