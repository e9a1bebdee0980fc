#!/usr/bin/env node
// Before any schema is made. Checking an upload then takes a fraction of the time.
import 'zod/compile';
import { RESET_CODE_HOURS } from './auth/credentials';
import { makeResetCode } from './auth/reset-code-command';
import { backUpToFile, restoreFromFile } from './backup/backup-file';
import { startServer } from './server';
import {
  settingsFromEnvironment,
  SetupError,
  type ServerSettings
} from './settings';

const SHUTDOWN_TIMEOUT_MS = 20_000;
const STOP_SIGNALS = ['SIGINT', 'SIGTERM'];

const USAGE = `Usage: shooting-sport-training [COMMAND]
  (none)             Start the server
  backup FILE        Write all accounts and records to FILE
  restore FILE       Replace all accounts and records with those in FILE
  reset-code EMAIL   Print a one-time code with which that user sets a new password
Settings are environment variables: HOST, PORT, DATA_DIR, DATABASE_URL and others.`;

async function serve(settings: ServerSettings): Promise<void> {
  const server = await startServer(settings);
  let closing: Promise<void> | undefined;

  for (const signal of STOP_SIGNALS) {
    // Under npm a Ctrl-C arrives twice, so a second signal must not cut the first one short.
    process.on(signal, () => {
      setTimeout(
        () => server.app.server.closeAllConnections(),
        SHUTDOWN_TIMEOUT_MS
      ).unref();
      // A connection to a silent database would keep the process alive.
      closing ??= server.close().then(() => process.exit());
    });
  }

  console.log(`Shooting Sport Training is at ${server.url}/app/`);
}

async function run([command, target, extra]: string[]): Promise<void> {
  const settings = settingsFromEnvironment(process.env);

  if (command === undefined) {
    await serve(settings);
  } else if (command === 'backup' && target && !extra) {
    const isEncrypted = settings.backupPassphrase ?? settings.backupRecipients;

    // Unlike death by the signal, an exit clears the half-made files away.
    STOP_SIGNALS.forEach(signal => process.on(signal, () => process.exit(1)));
    await backUpToFile(settings, target);
    console.log(`Wrote ${target}${isEncrypted ? ', encrypted' : ''}.`);
  } else if (command === 'restore' && target && !extra) {
    await restoreFromFile(settings, target);
    console.log(`Restored ${target}. Devices will upload what it lacks.`);
  } else if (command === 'reset-code' && target && !extra) {
    console.log(await makeResetCode(settings, target));
    console.log(
      `It works once, within ${RESET_CODE_HOURS} hours, under "Forgot your password?" in the app.`
    );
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
