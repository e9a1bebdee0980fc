import { isFields, type Fields } from '@shooting/domain/changes/field-tree';
import { instant } from '@shooting/domain/schemas/fields';
import { PLAIN_NAME, type Kind } from '@shooting/domain/schemas/kinds';
import { z } from 'zod';

export const MAX_OPERATIONS = 1000;

export const MAX_EDIT_IDS = 20;

const rev = z.int().min(0);
const opId = z.string().min(1).max(300);

/** The last operations that made a version, oldest first. Unlike revs, they outlive a restore. */
const editIds = z.array(opId).max(MAX_EDIT_IDS).optional();

/** A record's content is checked with its operation, so that one bad record never stops a batch. */
const stateSchema = z.object({
  /** Null on a tombstone, unless it can still be restored. */
  data: z
    .custom<Fields>(isFields, 'Expected an object.')
    .meta({ type: 'object' })
    .nullable(),
  deletedAt: instant.optional()
});

const operationSchema = stateSchema.extend({
  opId,
  /** A later release's kind is stored as it comes. */
  kind: z.string().regex(PLAIN_NAME) as z.ZodType<Kind>,
  id: z.string().max(64),
  /** The edit that this one builds on; 0 for a new record. */
  baseRev: rev,
  editIds,
  /** Not an edit: the version `baseRev` itself, which a server restored from backup has lost. */
  isRecovery: z.boolean().optional(),
  /** It has waited since before the device's upgrade, or the server's restore. */
  isLeftOver: z.boolean().optional()
});

const revisionSchema = z.object({
  /** Orders the user's changes. */
  rev,
  /** The user's last edit, when that is not `rev`: a source's update or a recovery is no edit. */
  editRev: rev.optional()
});

const changeSchema = stateSchema.extend({
  ...revisionSchema.shape,
  kind: z.string(),
  id: z.string(),
  editIds
});

const resultSchema = z.discriminatedUnion('outcome', [
  /** `current` comes when the server's row is not what was sent. */
  revisionSchema.extend({
    outcome: z.literal('applied'),
    current: changeSchema.optional()
  }),
  /** `superseded`: the server's row already holds or follows what was sent. */
  z.object({
    outcome: z.enum(['conflict', 'superseded']),
    current: changeSchema
  }),
  z.object({
    outcome: z.literal('rejected'),
    code: z.string(),
    message: z.string()
  })
]);

export const syncRequestSchema = z.object({
  /** The record format that the app writes. Any but the server's is refused. */
  format: z.int().optional(),
  /** Null on a device's first request. */
  epoch: rev.nullable(),
  cursor: rev,
  operations: z.array(operationSchema).max(MAX_OPERATIONS)
});

export const syncResponseSchema = z.object({
  format: z.int().optional(),
  /** 0 until a backup is restored; then a number above every rev before it and below every rev after. */
  epoch: rev,
  /** Only for a device of another epoch: nothing was applied, and what lies above this rev is lost. */
  floor: rev.optional(),
  /** One for each operation, in order. */
  results: z.array(resultSchema),
  /** Rows above the cursor in rev order, without those that the results already cover. */
  changes: z.array(changeSchema),
  cursor: rev,
  /** How many rows still lie above the new cursor. */
  remaining: rev,
  /** Where the next page will probably end, if another follows it. */
  nextCursor: rev.optional()
});

export type RecordState = z.infer<typeof stateSchema>;
export type Operation = z.infer<typeof operationSchema>;
export type Revision = z.infer<typeof revisionSchema>;
export type Change = z.infer<typeof changeSchema>;
export type OperationResult = z.infer<typeof resultSchema>;
export type SyncRequest = z.infer<typeof syncRequestSchema>;
export type SyncResponse = z.infer<typeof syncResponseSchema>;

export function toRevision(rev: number, editRev: number): Revision {
  return editRev === rev ? { rev } : { rev, editRev };
}

/** The edits behind the version that an operation carries. */
export function listEditIds({
  editIds: earlier = [],
  isRecovery,
  opId: own
}: Pick<Operation, 'editIds' | 'isRecovery' | 'opId'>): string[] {
  return isRecovery ? earlier : [...earlier, own].slice(-MAX_EDIT_IDS);
}

export interface RecordAddress {
  kind: Kind;
  id: string;
}

export function recordKey({ kind, id }: RecordAddress): string {
  return `${kind}/${id}`;
}
