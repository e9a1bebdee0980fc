import { instant } from '@shooting/domain/schemas/fields';
import { z } from 'zod';

export const DEFAULT_PROVIDER = 'sius';

const count = z.int().min(0);
const line = z
  .string()
  .trim()
  .min(1)
  .max(254)
  .regex(/^[^\0]*$/);

export const providerChoiceSchema = z.object({
  provider: z.string().trim().toLowerCase().max(40).optional()
});

export const credentialsSchema = z.object({
  email: line,
  password: z.string().min(1).max(1024)
});

/** It becomes one segment of a path, so it holds nothing that means something in an address. */
export const rangeKeySchema = z
  .string()
  .max(100)
  .regex(
    /^[\w\u00c0-\u024f(][\w\u00c0-\u024f ()+,-]*$/,
    'Expected a key from the list of ranges.'
  );

export const rangeAddressSchema = z.object({
  club: rangeKeySchema,
  range: rangeKeySchema
});

const followFields = rangeAddressSchema.extend({
  name: line.optional(),
  lane: z
    .union([z.number(), z.string().trim().transform(Number)])
    .pipe(z.int().min(1).max(9999))
    .optional(),
  /** The card that the lane shows now is somebody else's. */
  skipCurrent: z.boolean().optional()
});

export const followRequestSchema = followFields.refine(
  ({ name, lane }) => (name === undefined) !== (lane === undefined),
  'Give either a name or a lane.'
);

/** The provider decides which of these it needs. */
export const linkRequestSchema = z
  .object({
    ...providerChoiceSchema.shape,
    ...credentialsSchema.shape,
    ...followFields.shape
  })
  .partial();

const statusSchema = z.enum(['unlinked', 'linked', 'expired', 'error']);

const problemSchema = z.enum([
  'refused',
  'captcha',
  'second_factor',
  'consent',
  'locked',
  'password_expired',
  'client_refused',
  'account_full',
  'unreachable',
  'unreadable'
]);

const historyEntrySchema = z.object({
  at: instant,
  added: count,
  updated: count,
  /** Of those added, how many need a choice from the user. */
  toReview: count,
  /** Sessions that the provider no longer lists. */
  removed: count.optional()
});

const skippedExerciseSchema = z.object({
  externalId: z.string(),
  name: z.string(),
  date: instant.nullable(),
  reason: z.enum(['unreachable', 'unreadable', 'empty'])
});

const laneSummarySchema = z.object({
  lane: z.int(),
  name: z.string(),
  title: z.string(),
  /** Sighters included. */
  shotCount: count,
  total: z.number().nullable()
});

const rangeSchema = rangeAddressSchema.extend({
  clubName: z.string(),
  rangeName: z.string(),
  eventName: z.string()
});

const gapSchema = z.object({ from: instant, to: instant });

const followSchema = rangeSchema.omit({ eventName: true }).extend({
  name: z.string().nullable(),
  lane: z.int().nullable(),
  /** When following a lane ends at the latest. */
  until: instant.nullable(),
  endedBy: z.enum(['time', 'name', 'user', 'account_full']).nullable(),
  isSending: z.boolean(),
  /** When the range could not be seen, so that a card may have been missed. Newest first. */
  gaps: z.array(gapSchema),
  /** Cards that count for nothing until the user says that they are theirs. */
  questions: z.array(
    laneSummarySchema.extend({ id: z.string(), startedAt: instant })
  )
});

export const linkSchema = z.object({
  provider: z.string(),
  /** An account is linked with a password. A range is followed by name or lane. */
  kind: z.enum(['account', 'range']),
  status: statusSchema,
  /** When a sync last left nothing waiting. */
  lastSyncAt: instant.nullable(),
  /** Null while the operator has not turned this provider on. */
  providerName: z.string().nullable(),
  /** The settings that turn it on. */
  setup: z.string(),
  accountName: z.string().nullable(),
  /** Why the last attempt failed. */
  problem: problemSchema.nullable(),
  /** While an import is unfinished. The total is null until the whole list is read. */
  progress: z.object({ done: count, total: count.nullable() }).nullable(),
  /** The latest syncs that changed something, newest first. */
  history: z.array(historyEntrySchema),
  /** The newest exercises that could not be imported, and how many there are in all. */
  skipped: z.array(skippedExerciseSchema),
  skippedCount: count,
  /** Listed by the provider, whose shots have not come yet. */
  waiting: count,
  /** Of those listed, how many the app has, also from an earlier link. */
  importedCount: count,
  follow: followSchema.nullable()
});

export const linkListSchema = z.object({ links: z.array(linkSchema) });
export const rangeListSchema = z.object({ ranges: z.array(rangeSchema) });
export const laneListSchema = z.object({ lanes: z.array(laneSummarySchema) });
export const cardAnswerSchema = z.object({ isMine: z.boolean() });
export const revisionSchema = z.object({ rev: count });

export const scoreboardSyncRequestSchema = providerChoiceSchema.extend({
  /** Read the whole list again, not only the last 30 days. */
  full: z.boolean().optional()
});

export const scoreboardSyncSchema = z.object({
  status: statusSchema,
  added: count,
  updated: count,
  waiting: count,
  /** An import goes on in the background. */
  more: z.boolean(),
  problem: problemSchema.nullable()
});

export type Credentials = z.infer<typeof credentialsSchema>;
export type RangeAddress = z.infer<typeof rangeAddressSchema>;
export type FollowRequest = z.infer<typeof followRequestSchema>;
export type LinkRequest = z.infer<typeof linkRequestSchema>;
export type LinkStatus = z.infer<typeof statusSchema>;
export type LinkProblem = z.infer<typeof problemSchema>;
export type HistoryEntry = z.infer<typeof historyEntrySchema>;
export type SkippedExercise = z.infer<typeof skippedExerciseSchema>;
export type LaneSummary = z.infer<typeof laneSummarySchema>;
export type SendingRange = z.infer<typeof rangeSchema>;
export type Gap = z.infer<typeof gapSchema>;
export type FollowedRange = z.infer<typeof followSchema>;
export type ScoreboardLink = z.infer<typeof linkSchema>;
export type ScoreboardSync = z.infer<typeof scoreboardSyncSchema>;
