import { refusal } from '@shooting/sync/service/api-error';
import { healthSchema, HEALTHY } from '@shooting/sync/protocol/health';
import { sql } from 'drizzle-orm';
import type { Routes } from '../context';

export const healthRoutes: Routes = async (app, { db }) => {
  app.get(
    '/health',
    {
      config: { isPublic: true },
      schema: {
        tags: ['server'],
        summary: 'Whether the database answers',
        response: { 200: healthSchema }
      }
    },
    async () => {
      await db.execute(sql`select 1`).catch(() => {
        throw refusal('unavailable');
      });

      return HEALTHY;
    }
  );
};
