import compress from '@fastify/compress';
import { parseInput } from '@shooting/api/parse-input';
import { constants } from 'node:zlib';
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

/** Compression waits for the main thread after each. */
const CHUNK_BYTES = 128 * 1024;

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
    encodings: ['br', 'gzip'],
    globalDecompression: false,
    // Packed shots gain little from more effort. Brotli takes a quarter of gzip's time.
    brotliOptions: {
      chunkSize: CHUNK_BYTES,
      params: { [constants.BROTLI_PARAM_QUALITY]: 1 }
    },
    zlibOptions: {
      chunkSize: CHUNK_BYTES,
      level: 1,
      memLevel: 9,
      windowBits: 13
    }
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
