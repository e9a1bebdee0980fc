import { instant } from '@shooting/domain/schemas/fields';
import { z } from 'zod';

const count = z.int().min(0);

export const credentialsSchema = z.object({
  email: z
    .string()
    .trim()
    .min(1)
    .max(254)
    .regex(/^[^\0]*$/),
  password: z.string().min(1).max(1024)
});

const statusSchema = z.enum(['unlinked', 'linked', 'expired', 'error']);

const problemSchema = z.enum([
  'refused',
  'captcha',
  'second_factor',
  'unreachable',
  'unreadable'
]);

const historyEntrySchema = z.object({
  at: instant,
  added: count,
  updated: count,
  /** Of those added, how many need a choice from the user. */
  toReview: count
});

const skippedExerciseSchema = z.object({
  externalId: z.string(),
  name: z.string(),
  date: instant.nullable(),
  reason: z.enum(['unreachable', 'unreadable', 'empty'])
});

export const linkSchema = z.object({
  status: statusSchema,
  lastSyncAt: instant.nullable(),
  /** Null when the operator has set up no scoreboard. */
  providerName: z.string().nullable(),
  accountName: z.string().nullable(),
  /** Why the last attempt failed. */
  problem: problemSchema.nullable(),
  /** While an import is unfinished. The total is null until the whole list is read. */
  progress: z.object({ done: count, total: count.nullable() }).nullable(),
  /** The latest syncs that changed something, newest first. */
  history: z.array(historyEntrySchema),
  /** The newest exercises that could not be imported, and how many there are in all. */
  skipped: z.array(skippedExerciseSchema),
  skippedCount: count
});

export const scoreboardSyncRequestSchema = z.object({
  /** Read the whole list again, not only the last 30 days. */
  full: z.boolean().optional()
});

export const scoreboardSyncSchema = z.object({
  status: statusSchema,
  added: count,
  updated: count,
  /** An import goes on in the background. */
  more: z.boolean(),
  problem: problemSchema.nullable()
});

export type Credentials = z.infer<typeof credentialsSchema>;
export type LinkStatus = z.infer<typeof statusSchema>;
export type LinkProblem = z.infer<typeof problemSchema>;
export type HistoryEntry = z.infer<typeof historyEntrySchema>;
export type SkippedExercise = z.infer<typeof skippedExerciseSchema>;
export type ScoreboardLink = z.infer<typeof linkSchema>;
export type ScoreboardSync = z.infer<typeof scoreboardSyncSchema>;
