import compress from '@fastify/compress';
import { parseInput } from '@shooting/api/parse-input';
import type { z } from 'zod';
import { accountRoutes } from '../account/account.routes';
import { authRoutes } from '../auth/auth.routes';
import { queuePasswordRoutes } from '../auth/password-queue';
import { requireUser } from '../auth/require-user';
import type { Routes } from '../context';
import { recordRoutes } from '../records/records.routes';
import { scoreboardRoutes } from '../scoreboard/scoreboard.routes';
import { syncRoutes } from '../sync/sync.routes';
import { healthRoutes } from './health.routes';
import { describeApi } from './openapi';
import { acceptJson } from './request-body';

const FEATURES: Routes[] = [
  healthRoutes,
  authRoutes,
  accountRoutes,
  scoreboardRoutes,
  recordRoutes,
  syncRoutes
];

export const api: Routes = async (app, context) => {
  await app.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
    // Half the time of the default, for 3% more bytes in a restore.
    zlibOptions: { level: 1 }
  });
  acceptJson(app);
  requireUser(app, context);
  queuePasswordRoutes(app);
  app.setValidatorCompiler<z.ZodType>(({ schema }) => input => {
    try {
      return { value: parseInput(schema, input) };
    } catch (error) {
      return { error: error as Error };
    }
  });
  // Answers are typed by their schemas when compiled, so they are not checked again here.
  app.setSerializerCompiler(() => answer => JSON.stringify(answer));
  // The page's other headers mean nothing for JSON, and would double the size of an idle sync.
  app.addHook('onSend', async (_request, reply) => {
    reply.headers({
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff'
    });
  });

  await describeApi(app);

  for (const routes of FEATURES) {
    await app.register(routes, context);
  }
};
