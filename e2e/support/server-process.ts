import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const ROOT = join(import.meta.dirname, '../..');

export interface ServerProcess {
  url: string;
  stop(): Promise<void>;
}

/** The real server, started as an operator would, on throwaway data. */
export async function spawnServer(
  env: Record<string, string> = {}
): Promise<ServerProcess> {
  const dataDir = await mkdtemp(join(tmpdir(), 'shooting-e2e-'));
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', 'apps/server/src/main.ts'],
    {
      cwd: ROOT,
      env: { PATH: process.env.PATH, PORT: '0', DATA_DIR: dataDir, ...env },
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
    async stop() {
      child.kill();
      await exited;
      await rm(dataDir, { recursive: true });
    }
  };
}
