import { z } from 'zod';
import { cents, count, plainDate, recordId } from './fields';

export const purchaseSchema = z.object({
  ammoProfileId: recordId,
  licenceId: recordId.optional(),
  quantity: count.min(1),
  date: plainDate,
  totalPriceCents: cents.optional()
});
