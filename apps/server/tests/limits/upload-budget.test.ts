import { LIMITS } from '@shooting/domain/limits';
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import { it } from 'node:test';
import { until } from '../scoreboard/scoreboard-rig';
import { signUp } from '../support/test-client';
import { startTestServer } from '../support/test-server';

it('refuses a user’s thirteenth full body at once, until the others end', async context => {
  const server = await startTestServer();
  const [shooter, other] = [await signUp(server), await signUp(server)];
  const large = { padding: 'x'.repeat(50_000) };
  const uploads = Array.from({ length: 13 }, () =>
    request(`${server.url}/sync`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${shooter.accessToken}`,
        'content-type': 'application/json',
        'content-length': LIMITS.requestBytes
      }
    }).on('error', () => undefined)
  );
  const hangUp = () => uploads.forEach(upload => upload.destroy());

  context.after(() => {
    hangUp();

    return server.close();
  });
  uploads.forEach(upload => upload.flushHeaders());

  const [refused] = (await Promise.any(
    uploads.map(upload => once(upload, 'response'))
  )) as [IncomingMessage];

  assert.equal(refused.statusCode, 429);
  assert.equal((await other.call('PATCH /account', large)).status, 200);
  hangUp();
  await until(
    async () => (await shooter.call('PATCH /account', large)).status === 200
  );
});
