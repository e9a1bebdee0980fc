import { z } from 'zod';
import { count, disciplineCode, plainDate } from './fields';

const DRILLS = [
  'dry-fire',
  'blank-card',
  'holding',
  'follow-through',
  'call-the-shot',
  'natural-aim',
  'put-it-down',
  'zero-check',
  'match-start',
  'match-rehearsal',
  'first-shot',
  'one-rhythm',
  'duel-lifts',
  'rebuild-position',
  'wind-card'
] as const;

export type Drill = (typeof DRILLS)[number];

const evidence = z.object({ disciplineCode, sessions: count });

const faultSchema = z.discriminatedUnion('rule', [
  evidence.extend({
    rule: z.literal('off-centre'),
    xMm: z.number(),
    yMm: z.number(),
    /** What centring the group would add to a session, where the face is known. */
    pointsLost: z.number().optional(),
    /** Only where the discipline's stages use different faces. */
    stage: count.optional()
  }),
  evidence.extend({
    rule: z.enum(['tall-group', 'wide-group']),
    /** The long axis over the short one. */
    ratio: z.number()
  }),
  evidence.extend({
    rule: z.enum(['weak-first-series', 'weak-last-series']),
    pointsBelow: z.number()
  }),
  evidence.extend({
    rule: z.literal('weak-stage'),
    stage: count,
    /** For each series. */
    pointsBelow: z.number()
  }),
  evidence.extend({
    rule: z.literal('uneven-rhythm'),
    meanSec: z.number(),
    deviationSec: z.number()
  })
]);

/** What a rule found, as figures, so that each device words it in its own language and units. */
export const findingSchema = z.discriminatedUnion('rule', [
  faultSchema,
  z.object({ rule: z.literal('long-break'), lastDay: plainDate }),
  evidence.extend({
    rule: z.literal('training'),
    drill: z.enum(DRILLS),
    /** The share of the possible points, where any were scored. */
    percent: z.number().optional(),
    /** The fault that the drill works on. */
    fault: faultSchema.optional()
  })
]);

export type Fault = z.infer<typeof faultSchema>;
export type Finding = z.infer<typeof findingSchema>;
export type Rule = Finding['rule'];

/** In the order of the list. */
export const CATEGORIES = [
  'training',
  'sights',
  'technique',
  'endurance',
  'rhythm',
  'routine'
] as const;

export type Category = (typeof CATEGORIES)[number];

export const CATEGORY_OF_RULE: Record<Rule, Category> = {
  training: 'training',
  'off-centre': 'sights',
  'tall-group': 'technique',
  'wide-group': 'technique',
  'weak-stage': 'technique',
  'weak-last-series': 'endurance',
  'uneven-rhythm': 'rhythm',
  'weak-first-series': 'routine',
  'long-break': 'routine'
};
