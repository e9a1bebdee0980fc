import {
  syncRequestSchema,
  syncResponseSchema
} from '@shooting/sync/protocol/messages';
import { answerSync } from '@shooting/sync/service/answer-sync';
import type { Routes } from '../context';
import { enqueuePage } from '../records/page-queue';
import { listUnlimitedKeys } from '../records/storage-limits';
import { getUserRecords } from '../records/user-records';

export const syncRoutes: Routes = async (app, context) => {
  app.post(
    '/sync',
    {
      schema: {
        tags: ['sync'],
        summary: 'Send many writes and read the changes of every kind',
        body: syncRequestSchema,
        response: { 200: syncResponseSchema }
      }
    },
    async ({ user, device, body }) => {
      const records = getUserRecords(
        context,
        user,
        listUnlimitedKeys(device.signedInAt, body.operations)
      );
      const answer = () => answerSync(records, body, context.now);
      const hasPage = body.cursor < user.lastRev;

      return hasPage ? enqueuePage(user.id, answer) : answer();
    }
  );
};
