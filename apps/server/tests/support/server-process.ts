import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

const ROOT = join(import.meta.dirname, '../../../..');

export interface ServerProcess {
  url: string;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

/** The real server on a free port, started as an operator would, with no variables but these. */
export async function spawnServer(
  env: Record<string, string | undefined>
): Promise<ServerProcess> {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', 'apps/server/src/main.ts'],
    {
      cwd: ROOT,
      env: { PATH: process.env.PATH, PORT: '0', ...env },
      stdio: ['ignore', 'pipe', 'inherit']
    }
  );
  const exited = once(child, 'exit');
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', (chunk: Buffer) => {
      const address = /http:\/\/127\.0\.0\.1:\d+/.exec(String(chunk));

      if (address) {
        resolve(address[0]);
      }
    });
    void exited.then(() =>
      reject(new Error('The server stopped before it listened.'))
    );
  });

  return {
    url,
    async stop(signal) {
      child.kill(signal);
      await exited;
    }
  };
}
