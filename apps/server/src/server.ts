import { LIMITS } from '@shooting/domain/limits';
import { refusal } from '@shooting/sync/service/api-error';
import Fastify, { type FastifyInstance } from 'fastify';
import type { ServerContext } from './context';
import { openDatabase } from './database/open-database';
import { PRUNE_EVERY_MS, pruneExpired } from './housekeeping';
import { api } from './http/api';
import { sendError } from './http/errors';
import { loggerOptions, type LogStream } from './http/logging';
import { upgradeAccounts } from './records/upgrade-accounts';
import { repeat } from './repeat';
import { loadSecretKey } from './secret-key';
import { withDefaults, type ServerSettings } from './settings';
import { webRoutes } from './web/web.routes';

export interface ServerOptions extends Partial<ServerSettings> {
  now?: () => number;
  logStream?: LogStream;
}

interface BuiltApp {
  app: FastifyInstance;
  context: ServerContext;
  /** Finishes the requests under way, then closes the database. */
  close(): Promise<void>;
}

export interface RunningServer extends BuiltApp {
  url: string;
}

/** Long enough for a full batch on a weak signal. */
const REQUEST_TIMEOUT_MS = 120_000;

/** A connection that was busy at shutdown would otherwise be kept alive, and hold the process up. */
function endConnectionsOnClose(app: FastifyInstance): void {
  app.addHook('onResponse', async () => {
    if (!app.server.listening) {
      app.server.closeIdleConnections();
    }
  });
}

async function buildApp({
  now = Date.now,
  logStream,
  ...given
}: ServerOptions): Promise<BuiltApp> {
  const settings = withDefaults(given);
  const app = Fastify({
    logger: loggerOptions(settings.logLevel, logStream),
    bodyLimit: LIMITS.requestBytes,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: settings.trustProxy,
    frameworkErrors: sendError,
    // A request that meets the shutdown is served, since the database closes last.
    return503OnClosing: false
  });
  const report = (error: unknown) =>
    app.log.error({ err: error }, 'background work failed');
  const secretKey = await loadSecretKey(settings);
  const database = await openDatabase(settings, report);

  await upgradeAccounts(database.db);

  const context = { settings, db: database.db, now, secretKey };
  const stopPruning = repeat(
    PRUNE_EVERY_MS,
    () => pruneExpired(context),
    report
  );

  // Added first, so it runs after every feature's own hook.
  app.addHook('onClose', async () => {
    await stopPruning();
    await database.close();
  });
  endConnectionsOnClose(app);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw refusal('not_found');
  });
  app.register(webRoutes, settings);
  app.register(api, context);
  await app.ready();

  return { app, context, close: () => app.close() };
}

export async function startServer(
  options: ServerOptions
): Promise<RunningServer> {
  const built = await buildApp(options);
  const { host, port } = built.context.settings;

  try {
    return { ...built, url: await built.app.listen({ host, port }) };
  } catch (error) {
    await built.close();
    throw error;
  }
}
