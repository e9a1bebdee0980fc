import { z } from 'zod';
import { MAX_STAGES, SCORING_MODES } from '../disciplines/disciplines';
import { LIMITS } from '../limits';
import { disciplineCode, freeText, recordId } from './fields';

export const TOO_MANY_SHOTS = 'A session is limited to 1,000 shots.';

const MAX_PACKED_SHOT_LENGTH = 40;

export const rounds = z
  .int()
  .min(0)
  .max(LIMITS.shotsPerSession, TOO_MANY_SHOTS);

export const shotKey = z.string().max(220);

/** The total of a series, a card, a stage or a whole session. */
const totalSchema = z.object({
  shots: rounds.min(1),
  total: z.number().min(0),
  innerTens: rounds.optional(),
  stage: z
    .int()
    .min(0)
    .max(MAX_STAGES - 1)
    .optional(),
  /** Only after a gap; otherwise one more than the last. */
  seriesNo: rounds.min(1).optional()
});

/** What was measured or typed. */
export const captureSchema = z.object({
  /** `program` is a scoreboard's session that came through the API. */
  via: z.enum(['manual', 'scan', 'file', 'provider', 'program']),
  shots: z
    .string()
    .max(LIMITS.shotsPerSession * MAX_PACKED_SHOT_LENGTH, TOO_MANY_SHOTS),
  /** The places in each series of the score sheet, where the shots alone do not show it. */
  seriesLength: rounds.min(1).optional(),
  /** In place of scored shots. */
  totals: z.array(totalSchema).max(LIMITS.shotsPerSession).optional(),
  /** What each total covers, where that is more than a series. */
  totalsBy: z.enum(['stage', 'session']).optional(),
  /** Of all the totals together, where they do not state their own. */
  innerTens: rounds.optional(),
  /** Only when it differs from the discipline's. */
  scoring: z.enum(SCORING_MODES).optional(),
  /** The first key of each shot whose time or position the source has corrected. */
  keptKeys: z.record(shotKey, shotKey).optional()
});

/** What a provider says of a card, besides its shots. */
const cardStatusSchema = z.object({
  /** No more shots will come. */
  isEnded: z.boolean().optional(),
  /** The provider no longer lists it as this shooter's. */
  isRemoved: z.boolean().optional(),
  /** It left the display during an outage, so its last shots may be missing. */
  mayBeCutOff: z.boolean().optional(),
  /** The pauses between its series are not known. */
  isTimedBySeries: z.boolean().optional(),
  /** Only when the shots do not add up to it. */
  publishedTotal: z.number().optional()
});

/** One of the cards that a session came from. */
export const cardEntrySchema = z.object({
  /** A file format or a provider. */
  source: z.string().min(1).max(40),
  id: z.string().min(1).max(200),
  /** How many of the capture's shots are its own. They stand in the cards' order. */
  shots: rounds,
  /** Milliseconds since 1970, by the source's clock. */
  startedAt: z.int().optional(),
  /** Grows with the card, so that an older copy never replaces a newer one. */
  version: z.int().min(0).optional(),
  /** What the source took the discipline to be. */
  disciplineHint: disciplineCode.optional(),
  exerciseName: freeText.optional(),
  startNumber: z.int().min(0).optional(),
  /** History, which is never celebrated. */
  isBackfill: z.boolean().optional(),
  /** When a file brought it, in milliseconds since 1970. The cards of one import share it. */
  importedAt: z.int().optional(),
  /** Its shots are not in firing order within a series, so their order shows no trend. */
  isUnordered: z.boolean().optional(),
  status: cardStatusSchema.optional(),
  /** The session that had the card until it was merged into this one. */
  mergedFrom: recordId.optional()
});

export type Capture = z.infer<typeof captureSchema>;
export type CardEntry = z.infer<typeof cardEntrySchema>;
export type StatedTotal = z.infer<typeof totalSchema>;
