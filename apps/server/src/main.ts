import { startServer } from './server';
import { settingsFromEnvironment, SetupError } from './settings';

const SHUTDOWN_TIMEOUT_MS = 20_000;

async function serve(): Promise<void> {
  const server = await startServer(settingsFromEnvironment(process.env));
  let closing: Promise<void> | undefined;

  for (const signal of ['SIGINT', 'SIGTERM']) {
    // Under npm a Ctrl-C arrives twice, so a second signal must not cut the first one short.
    process.on(signal, () => {
      setTimeout(
        () => server.app.server.closeAllConnections(),
        SHUTDOWN_TIMEOUT_MS
      ).unref();
      closing ??= server.close();
    });
  }

  console.log(`Shooting Sport Training is at ${server.url}/app/`);
}

try {
  await serve();
} catch (error) {
  const isPlain =
    error instanceof SetupError ||
    (error instanceof Error && 'syscall' in error);

  console.error(isPlain ? error.message : error);
  process.exitCode = 1;
}
