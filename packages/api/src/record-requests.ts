import {
  PUBLIC_SHAPES,
  type PublicKind
} from '@shooting/domain/public-api/public-records';
import { recordId } from '@shooting/domain/schemas/fields';
import { z } from 'zod';

function revParameter(message: string) {
  return z
    .string(message)
    .regex(/^\d{1,16}$/, message)
    .transform(Number);
}

const since = revParameter('Expected the cursor of an earlier answer.');

export const listQuerySchema = z.object({
  since: z.preprocess(text => text || undefined, since.optional())
});

export const recordParamsSchema = z.object({ id: recordId });

export const changeQuerySchema = z.object({
  baseRev: revParameter('Expected the rev that this change builds on.')
});

export const writeHeadersSchema = z.looseObject({
  'idempotency-key': z.string().max(1000).optional()
});

export function createBodySchemas(kind: PublicKind) {
  const { sent } = PUBLIC_SHAPES[kind];

  return {
    create: z.object({ id: recordId, ...sent.shape }),
    change: sent.partial().extend({
      deletedAt: z
        .null()
        .describe("Null restores a scoreboard's session that was deleted.")
        .optional()
    })
  };
}
