import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { ApiClient } from '../../src/client/api-client';
import { SyncEngine } from '../../src/engine/sync-engine';
import { createFakeServer } from '../../src/fake/fake-server';
import { createMemoryStore } from '../../src/store/key-value-store';
import { RecordStore } from '../../src/store/record-store';

test('a record that the server refuses is parked, the rest go on, and a retry sends it', async () => {
  const fake = createFakeServer(Date.now);
  const tokens = await fake.accounts.grant(
    fake.accounts.create('shooter@example.com', 'ten point nine')
  );
  const store = await RecordStore.open(createMemoryStore(), Date.now);
  let isPicky = true;
  const api = new ApiClient({
    tokens,
    keepTokens: async () => undefined,
    server: {
      url: 'http://localhost',
      fetch: async (url, init) =>
        isPicky && init.body?.includes('Lot 3')
          ? Response.json(
              { code: 'too_large', message: 'Too large.' },
              { status: 413 }
            )
          : fake.fetch(url, init)
    }
  });
  const engine = new SyncEngine({ store, api, newId: randomUUID });
  const ids = Array.from({ length: 7 }, () => randomUUID());

  await store.saveMany(
    ids.map((id, at) => ({
      kind: 'ammo',
      id,
      data: { name: `Lot ${at}`, calibre: '.22 LR' }
    }))
  );
  await engine.run();

  const { unsent } = store.outbox.state();

  assert.deepEqual(
    unsent.map(({ id, problem }) => [id, problem]),
    [[ids[3], 'Too large.']]
  );
  isPicky = false;
  await store.outbox.retryRefused(unsent[0]!);
  await engine.run();
  assert.deepEqual(store.outbox.state().unsent, []);
});
