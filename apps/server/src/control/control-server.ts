import { refusal } from '@shooting/sync/service/api-error';
import Fastify from 'fastify';
import { rm, writeFile } from 'node:fs/promises';
import { issueResetCode } from '../auth/credentials';
import { digest, generateSecret } from '../auth/secrets';
import type { ServerContext } from '../context';
import type { DatabaseFolder } from '../database/database';
import {
  getControlFile,
  getSnapshotDir,
  type ControlAddress
} from './control-file';

/**
 * Only one process can open the embedded database, so it does the commands' work for them. It listens
 * apart from the API, on loopback, for whoever can read the token in the data folder.
 * The returned function stops it.
 */
export async function startControlServer(
  context: ServerContext,
  { dataDir, copyTo }: DatabaseFolder
): Promise<() => Promise<void>> {
  const app = Fastify();
  const token = generateSecret();
  const file = getControlFile(dataDir);
  const stop = async () => {
    await rm(file, { force: true });
    await app.close();
  };

  app.addHook('onRequest', async ({ headers }) => {
    if (digest(headers.authorization ?? '') !== digest(`Bearer ${token}`)) {
      throw refusal('invalid_token');
    }
  });
  app.post('/snapshot', async () => {
    await copyTo(getSnapshotDir(dataDir));

    return {};
  });
  app.post<{ Body: { email: string } }>('/reset-code', async ({ body }) => ({
    code: await issueResetCode(context, body.email)
  }));

  try {
    const url = await app.listen({ host: '127.0.0.1', port: 0 });

    await writeFile(
      file,
      JSON.stringify({ url, token } satisfies ControlAddress),
      {
        mode: 0o600
      }
    );
  } catch (error) {
    await stop();
    throw error;
  }

  return stop;
}
