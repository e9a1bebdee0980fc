import { z } from 'zod';
import {
  cents,
  count,
  freeText,
  instant,
  plainDate,
  positiveCount,
  recordId
} from './fields';
import { permitId } from './licence.schema';
import { timeOfDay } from './moment.schema';

/** Rounds added to a lot's stock, or taken from it, outside any session. */
const stockCorrectionSchema = z.object({
  date: plainDate,
  /** The end of the day by default. */
  time: timeOfDay.optional(),
  rounds: z.int().min(-1_000_000_000).max(1_000_000_000),
  /** The stock that the user counted. It holds at its moment, whatever `rounds` was then. */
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
  /** "quota" or a permit's id. Without one it goes where there is room. */
  chargedTo: permitId.optional(),
  /** Made by the user: it is held, but was not bought. Its price is that of the components. */
  isReload: z.boolean().optional(),
  recipe: freeText.optional(),
  shop: freeText.optional(),
  /** Orders the purchases of one day. */
  enteredAt: instant.optional(),
  lotNumber: freeText.optional(),
  corrections: z.array(stockCorrectionSchema).max(1000).optional(),
  isArchived: z.boolean().optional()
});
