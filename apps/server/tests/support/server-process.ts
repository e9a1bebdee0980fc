import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { PassThrough } from 'node:stream';
import { text } from 'node:stream/consumers';

const ROOT = join(import.meta.dirname, '../../../..');
const FROM_SOURCE = ['--import', 'tsx', 'apps/server/src/main.ts'];

/** An entry whose disk fails on demand. */
export const WITH_FAULTY_DISK = [
  ...['--import', 'tsx'],
  ...['--import', './apps/server/tests/support/faulty-disk.ts'],
  'apps/server/src/main.ts'
];

type Variables = Record<string, string | undefined>;

export interface ServerProcess {
  url: string;
  pid: number | undefined;
  stop(signal?: NodeJS.Signals): Promise<unknown>;
}

const scratchFolders: string[] = [];

process.once('exit', () =>
  scratchFolders.forEach(folder =>
    rmSync(folder, { recursive: true, force: true })
  )
);

/** An empty folder that goes when this process ends. */
export function scratchFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'shooting-'));

  scratchFolders.push(folder);

  return folder;
}

/** The server's command on a free port, run as an operator would, with no variables but these. */
export function runCommand(
  env: Variables,
  parameters: string[] = [],
  entry = FROM_SOURCE
) {
  const child = spawn(process.execPath, [...entry, ...parameters], {
    cwd: ROOT,
    env: { PATH: process.env.PATH, PORT: '0', ...env }
  });
  const errors: Buffer[] = [];
  const ended = once(child, 'close').then(([code]) => ({
    code: code as number | null,
    errors: Buffer.concat(errors).toString()
  }));
  const firstLine = once(createInterface(child.stdout), 'line');

  child.stderr.on('data', (chunk: Buffer) => errors.push(chunk));

  return {
    child,
    ended,
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);

      return ended;
    },
    /** All that it prints from now until it ends. */
    output: () => text(child.stdout.pipe(new PassThrough())),
    /** Its origin, once it listens. */
    async address(): Promise<string> {
      const first = await Promise.race([firstLine, ended]);
      const [url] = /http:\/\/[^/]+/.exec(String(first)) ?? [];

      if (!url) {
        throw new Error(`The server did not start: ${JSON.stringify(first)}`);
      }

      return url;
    }
  };
}

export async function spawnServer(
  env: Variables,
  entry?: string[]
): Promise<ServerProcess> {
  const { child, address, stop } = runCommand(env, [], entry);
  const url = await address();

  createInterface(child.stderr).on('line', console.error);

  return { url, pid: child.pid, stop };
}
