import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { it } from 'node:test';
import { DAY_MS } from '@shooting/domain/dates/plain-date';
import { pruneExpired } from '../../src/housekeeping';
import { SAMPLES } from '../support/samples';
import { signUp } from '../support/test-client';
import { ENGINES, startTestServer } from '../support/test-server';

for (const [engine, options] of ENGINES) {
  it(
    `keeps a typed session 30 days for the app alone, on ${engine}`,
    options,
    async context => {
      const server = await startTestServer(engine);

      context.after(() => server.close());

      const { call, sync } = await signUp(server);
      const [typed, synced] = [randomUUID(), randomUUID()];
      const [session] = SAMPLES.sessions;

      async function listKeptAfter(days: number) {
        const nowMs = Date.now() + days * DAY_MS;

        await pruneExpired({ ...server.context, now: () => nowMs });

        return (await sync()).changes.flatMap(({ id, data }) =>
          data ? id : []
        );
      }

      await call('POST /sessions', { ...session, id: typed });
      await call('POST /sessions', {
        ...session,
        id: synced,
        source: 'scoreboard'
      });

      const { body } = await call(`DELETE /sessions/${typed}?baseRev=1`);
      const restored = await call(`PATCH /sessions/${typed}?baseRev=3`, {
        deletedAt: null
      });

      await call(`DELETE /sessions/${synced}?baseRev=2`);
      assert.deepEqual(Object.keys(body), ['id', 'rev', 'userId', 'deletedAt']);
      assert.equal(restored.status, 404);
      assert.deepEqual(await listKeptAfter(29.9), [typed, synced]);
      assert.deepEqual(await listKeptAfter(30), [synced]);
    }
  );
}
