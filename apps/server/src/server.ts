import { LIMITS } from '@shooting/domain/limits';
import { refusal } from '@shooting/sync/service/api-error';
import Fastify, { type FastifyInstance } from 'fastify';
import type { ServerContext } from './context';
import { startControlServer } from './control/control-server';
import { openDatabase } from './database/open-database';
import { PRUNE_EVERY_MS, pruneExpired } from './housekeeping';
import { api } from './http/api';
import { sendError } from './http/errors';
import { getLoggerOptions, type LogStream } from './http/logging';
import { upgradeAccounts } from './records/upgrade-accounts';
import { repeat } from './repeat';
import { loadSecretKey } from './secret-key';
import { withDefaults, type ServerSettings } from './settings';
import { webRoutes } from './web/web.routes';

export interface ServerOptions extends Partial<ServerSettings> {
  now?: () => number;
  logStream?: LogStream;
}

export interface RunningServer {
  url: string;
  app: FastifyInstance;
  context: ServerContext;
  /** Finishes the requests under way, then closes the database. */
  close(): Promise<void>;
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

export async function startServer({
  now = Date.now,
  logStream,
  ...given
}: ServerOptions): Promise<RunningServer> {
  const settings = withDefaults(given);
  const app = Fastify({
    logger: getLoggerOptions(settings.logLevel, logStream),
    bodyLimit: LIMITS.publicRequestBytes,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: settings.trustProxy,
    frameworkErrors: sendError,
    // A request that meets the shutdown is served, since the database closes last.
    return503OnClosing: false
  });
  const report = (error: unknown) =>
    app.log.error({ err: error }, 'background work failed');
  const database = await openDatabase(settings, report);

  // Closing runs these hooks last to first, so the database outlasts all that use it.
  app.addHook('onClose', database.close);
  endConnectionsOnClose(app);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw refusal('not_found');
  });

  try {
    await upgradeAccounts(database.untimedDb);

    const secretKey = await loadSecretKey(settings, database.untimedDb);
    const context = { settings, db: database.db, now, secretKey };

    app.addHook(
      'onClose',
      repeat(PRUNE_EVERY_MS, () => pruneExpired(context), report)
    );

    if (database.folder) {
      app.addHook(
        'onClose',
        await startControlServer(context, database.folder)
      );
    }

    app.register(webRoutes, settings);
    app.register(api, context);

    const url = await app.listen({ host: settings.host, port: settings.port });

    return { app, context, url, close: () => app.close() };
  } catch (error) {
    await app.close();
    throw error;
  }
}
