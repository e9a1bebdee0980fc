import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { request, type IncomingMessage } from 'node:http';
import { json } from 'node:stream/consumers';
import type { FolderInUseError } from '../database/folder-lock';
import { SetupError } from '../settings';
import { getControlFile, type ControlAddress } from './control-file';

/** Asks the server that holds the folder. Not with `fetch`, which gives up on a slow copy. */
export async function askServer<Answer>(
  inUse: FolderInUseError,
  path: '/snapshot' | '/reset-code',
  body: object = {}
): Promise<Answer> {
  // Without the file, another command or a server that is still starting holds the folder.
  const text = await readFile(getControlFile(inUse.dataDir), 'utf8').catch(() =>
    Promise.reject(inUse)
  );
  const { url, token } = JSON.parse(text) as ControlAddress;
  const call = request(url + path, {
    method: 'POST',
    agent: false,
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json'
    }
  }).end(JSON.stringify(body));
  const [response] = (await once(call, 'response')) as [IncomingMessage];
  const answer = await json(response);

  if (response.statusCode !== 200) {
    throw new SetupError(
      `The running server failed: ${(answer as Error).message}`
    );
  }

  return answer as Answer;
}
