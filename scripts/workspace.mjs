import { AsyncLocalStorage } from 'node:async_hooks';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export const ROOT = join(import.meta.dirname, '..');

const { packageManager } = JSON.parse(
  readFileSync(join(ROOT, 'package.json'), 'utf8')
);

/** The pinned pnpm, through npx, so that Node and npm are all a machine needs. */
export const PNPM = `npx --yes --prefer-offline ${packageManager}`;

const heldOutput = new AsyncLocalStorage();

/** Holds back what the commands of `work` print until it ends, so that jobs side by side stay readable. */
export async function holdOutput(work) {
  const chunks = [];

  try {
    await heldOutput.run(chunks, work);
  } finally {
    chunks.forEach(chunk => process.stdout.write(chunk));
  }
}

/** Runs a shell command from the root and rejects if it fails. */
export async function run(command, { stdio = 'inherit', env, cwd = '.' } = {}) {
  const binaries = [join(ROOT, cwd), ROOT].map(folder =>
    join(folder, 'node_modules/.bin')
  );
  const chunks = heldOutput.getStore();
  const child = spawn(command, {
    cwd: join(ROOT, cwd),
    shell: true,
    stdio: chunks ? ['ignore', 'pipe', 'pipe'] : stdio,
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      PATH: [...binaries, process.env.PATH].join(
        process.platform === 'win32' ? ';' : ':'
      ),
      ...env
    }
  });

  child.stdout?.on('data', chunk => chunks.push(chunk));
  child.stderr?.on('data', chunk => chunks.push(chunk));

  const [code] = await once(child, 'close');

  if (code !== 0) {
    throw new Error(`Failed: ${command}`);
  }
}

/** pnpm keeps a copy of the lockfile that it installed from. */
function isInstalled() {
  const installed = join(ROOT, 'node_modules/.pnpm/lock.yaml');

  return (
    existsSync(installed) &&
    readFileSync(installed).equals(readFileSync(join(ROOT, 'pnpm-lock.yaml')))
  );
}

/** Prints to standard error, which keeps the output of `inspect` clean. */
export async function install() {
  if (!isInstalled()) {
    await run(
      `${PNPM} install --frozen-lockfile --config.confirm-modules-purge=false`,
      { stdio: ['ignore', 2, 2] }
    );
  }
}
