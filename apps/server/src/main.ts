#!/usr/bin/env node
import { backUpToFile, restoreFromFile } from './backup/backup-file';
import { startServer } from './server';
import {
  settingsFromEnvironment,
  SetupError,
  type ServerSettings
} from './settings';

const SHUTDOWN_TIMEOUT_MS = 20_000;

const USAGE = `Usage: shooting-sport-training [COMMAND]
  (none)         Start the server
  backup FILE    Write all accounts and records to FILE
  restore FILE   Replace all accounts and records with those in FILE
Settings are environment variables: HOST, PORT, DATA_DIR, DATABASE_URL and others.`;

async function serve(settings: ServerSettings): Promise<void> {
  const server = await startServer(settings);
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

async function run([command, file, extra]: string[]): Promise<void> {
  const settings = settingsFromEnvironment(process.env);

  if (command === undefined) {
    await serve(settings);
  } else if (command === 'backup' && file && !extra) {
    await backUpToFile(settings, file);
    console.log(`Wrote ${file}.`);
  } else if (command === 'restore' && file && !extra) {
    await restoreFromFile(settings, file);
    console.log(`Restored ${file}. Devices will upload what it lacks.`);
  } else if (command === '--help') {
    console.log(USAGE);
  } else {
    throw new SetupError(USAGE);
  }
}

try {
  await run(process.argv.slice(2));
} catch (error) {
  const isPlain =
    error instanceof SetupError ||
    (error instanceof Error && 'syscall' in error);

  console.error(isPlain ? error.message : error);
  process.exitCode = 1;
}
