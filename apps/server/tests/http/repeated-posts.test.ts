// As in the server's own process, since the order of parsed fields matters.
import 'zod/compile';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { receipts, records } from '../../src/records/records.table';
import { RELEASE_0_2 } from '../support/release-0.2';
import { SAMPLES } from '../support/samples';
import { signUp } from '../support/test-client';
import { startTestServer } from '../support/test-server';

test('a POST that release 0.2 answered gives the edited record when it is sent again', async t => {
  const server = await startTestServer();

  t.after(() => server.close());

  const { db } = server.context;
  const { call, user } = await signUp(server);

  for (const { kind, body, opId } of RELEASE_0_2.posts) {
    const { rev } = (await call<{ rev: number }>(`POST /${kind}`, body)).body;

    // As 0.2 left them.
    await db.update(records).set({ editIds: null, firstReceipt: null });
    await db.insert(receipts).values({
      userId: user.id,
      opId: JSON.stringify(opId),
      rev,
      editRev: rev,
      createdAt: new Date()
    });

    const edited = await call(
      `PATCH /${kind}/${body.id}?baseRev=${rev}`,
      SAMPLES[kind][1]
    );
    const again = await call(`POST /${kind}`, body);

    assert.deepEqual([again.status, again.body], [201, edited.body], kind);
  }
});
