import { z } from 'zod';
import {
  cents,
  count,
  freeText,
  plainDate,
  positiveCount,
  recordId
} from './fields';

/** Rounds added to a lot's stock, or taken from it, outside any session. */
const stockCorrectionSchema = z.object({
  date: plainDate,
  rounds: z.int().min(-1_000_000_000).max(1_000_000_000),
  /** The stock that the user counted. */
  counted: count.optional()
});

export const purchaseSchema = z.object({
  ammoProfileId: recordId,
  licenceId: recordId.optional(),
  quantity: positiveCount,
  date: plainDate,
  totalPriceCents: cents.optional(),
  /** The firearm that it was bought for, which a limit may name. */
  firearmId: recordId.optional(),
  /** Never left the range, so it counts toward no limit. */
  isUsedAtRange: z.boolean().optional(),
  lotNumber: freeText.optional(),
  corrections: z.array(stockCorrectionSchema).max(1000).optional(),
  isArchived: z.boolean().optional()
});
