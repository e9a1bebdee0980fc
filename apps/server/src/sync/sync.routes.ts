import {
  syncRequestSchema,
  syncResponseSchema
} from '@shooting/sync/protocol/messages';
import { answerSync } from '@shooting/sync/service/answer-sync';
import type { z } from 'zod';
import type { Routes } from '../context';
import { enqueuePage } from '../records/page-queue';
import { refuseHeavyBatch } from '../records/storage-limits';
import { recordsOf } from '../records/user-records';

export const syncRoutes: Routes = async (app, context) => {
  app.post(
    '/sync',
    {
      schema: {
        tags: ['sync'],
        summary: 'Send many writes and read the changes of every kind',
        body: syncRequestSchema,
        // The schema documents the answer, which is sent as ready-made text.
        response: { 200: syncResponseSchema as z.ZodType }
      }
    },
    async ({ user, body }, reply) => {
      await refuseHeavyBatch(context.db, user.id, body.operations);

      const answer = () =>
        answerSync(recordsOf(context, user), body, context.now);
      const hasPage = body.cursor < user.lastRev;

      return reply
        .type('application/json')
        .send(await (hasPage ? enqueuePage(user.id, answer) : answer()));
    }
  );
};
