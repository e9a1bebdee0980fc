import { refusal } from '@shooting/sync/service/api-error';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Routes } from '../context';

export const healthRoutes: Routes = async (app, { db }) => {
  app.get(
    '/health',
    {
      config: { isPublic: true },
      schema: {
        tags: ['server'],
        summary: 'Whether the database answers',
        response: { 200: z.object({ status: z.literal('ok') }) }
      }
    },
    async () => {
      await db.execute(sql`select 1`).catch(() => {
        throw refusal('unavailable');
      });

      return { status: 'ok' as const };
    }
  );
};
