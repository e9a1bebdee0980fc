import { z } from 'zod';
import { LIMITS } from '../limits';
import { findCaptureProblem } from './capture-problems';
import {
  captureSchema,
  cardEntrySchema,
  rounds,
  shotKey
} from './capture.schema';
import { disciplineSchema } from './discipline.schema';
import {
  disciplineCode,
  freeText,
  hasUsualYear,
  instant,
  plainDate,
  recordId,
  timeZone
} from './fields';
import {
  ammoChoiceSchema,
  MAX_OTHER_LOTS,
  otherLotSchema
} from './session-ammo.schema';

export const SESSION_SOURCES = ['scoreboard', 'manual', 'scan'] as const;

export const MATCH_LEVELS = [
  'club',
  'regional',
  'national',
  'international'
] as const;

export const MAX_DRY_FIRE_MIN = 1440;

export const MAX_FIELD_SIZE = 100_000;

const place = z.int().min(1).max(MAX_FIELD_SIZE);

export const sessionGearSchema = z.object({
  firearmId: recordId.optional(),
  ...ammoChoiceSchema.shape,
  /** The ammunition above gave the rounds that these leave. */
  otherLots: z.array(otherLotSchema).max(MAX_OTHER_LOTS).optional()
});

/** The user's part of a session, which no source writes. */
export const annotationsSchema = sessionGearSchema.extend({
  notes: freeText.optional(),
  isMatch: z.boolean().optional(),
  matchName: freeText.optional(),
  venue: freeText.optional(),
  matchLevel: z.enum(MATCH_LEVELS).optional(),
  rank: place.optional(),
  fieldSize: place.optional(),
  /** Fired, but not among the shots: these count for cost and wear only. */
  unscoredRounds: rounds.optional(),
  extraWarmupRounds: rounds.optional(),
  dryFireMin: z.int().min(1).max(MAX_DRY_FIRE_MIN).optional()
});

export const sessionFields = annotationsSchema.extend({
  /** Null while a scoreboard's exercise name is unknown. */
  disciplineCode: disciplineCode.nullable(),
  ownDiscipline: disciplineSchema.optional(),
  /** When it began. */
  date: instant.check(hasUsualYear),
  /** The local day, which reports use. */
  day: plainDate,
  /** Where it was shot. Without one, the account's serves. */
  timeZone: timeZone.optional(),
  /** Its id in the program that sent it through the API. An import has cards instead. */
  externalId: z.string().min(1).max(200).optional(),
  capture: captureSchema,
  cards: z.array(cardEntrySchema).max(LIMITS.shotsPerSession).optional(),
  /** Where the user overrules the capture. `scored-onward` also takes the sighters that arrive next. */
  shotRoles: z
    .record(shotKey, z.enum(['scored', 'scored-onward', 'warmup', 'aside']))
    .optional(),
  /** The source's scored shots when the unscored rounds were added. Later ones take their place. */
  unscoredAfter: rounds.optional(),
  /** On a deleted session that the user did not simply delete. */
  removal: z
    .discriminatedUnion('reason', [
      z.object({
        reason: z.literal('merged'),
        intoId: recordId,
        /** The other session's annotations before the merge, for undoing it. */
        replaced: annotationsSchema
      }),
      z.object({ reason: z.literal('import-undone') })
    ])
    .optional()
});

export type Session = z.infer<typeof sessionFields>;
export type SessionGear = z.infer<typeof sessionGearSchema>;
export type SessionSource = (typeof SESSION_SOURCES)[number];
export type MatchDetails = Pick<
  Session,
  'matchName' | 'venue' | 'matchLevel' | 'rank' | 'fieldSize'
>;
export type Annotations = z.infer<typeof annotationsSchema>;

export const sessionSchema = sessionFields.superRefine((session, context) => {
  const message = findCaptureProblem(session.capture, session);

  if (message) {
    context.addIssue({ code: 'custom', path: ['shots'], message });
  }
});
