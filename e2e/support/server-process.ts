import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  spawnServer as spawnWith,
  type ServerProcess
} from '@shooting/server/server-process';

export type { ServerProcess };

/** The real server on throwaway data. */
export async function spawnServer(
  env: Record<string, string> = {}
): Promise<ServerProcess> {
  const dataDir = await mkdtemp(join(tmpdir(), 'shooting-e2e-'));
  const server = await spawnWith({ DATA_DIR: dataDir, ...env });

  return {
    ...server,
    async stop() {
      await server.stop();
      await rm(dataDir, { recursive: true });
    }
  };
}
