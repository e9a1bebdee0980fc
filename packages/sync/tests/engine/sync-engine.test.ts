import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { ApiClient } from '../../src/client/api-client';
import { UnreachableError } from '../../src/client/errors';
import type { Server } from '../../src/client/http';
import { SyncEngine } from '../../src/engine/sync-engine';
import { createFakeServer } from '@shooting/testing/fake/fake-server';
import type { SyncRequest } from '../../src/protocol/messages';
import { createMemoryStore } from '../../src/store/key-value-store';
import { RecordStore } from '../../src/store/record-store';

const lotOf = (name: string) => ({ name, calibre: '.22 LR' });

function newAccount() {
  const fake = createFakeServer(Date.now);
  const user = fake.accounts.create('shooter@example.com', 'ten point nine');

  async function newDevice(lots = 0, fetch: Server['fetch'] = fake.fetch) {
    const store = await RecordStore.open(createMemoryStore(), Date.now);
    const api = new ApiClient({
      tokens: await fake.accounts.grant(user),
      keepTokens: async () => undefined,
      server: { url: fake.url, fetch }
    });
    const engine = new SyncEngine({ store, api, newId: randomUUID });
    const ids = Array.from({ length: lots }, () => randomUUID());

    await store.saveMany(
      ids.map((id, at) => ({ kind: 'ammo', id, data: lotOf(`Lot ${at}`) }))
    );

    return { store, engine, ids };
  }

  return { fake, user, newDevice };
}

test('a record that the server refuses is parked, the rest go on, and a retry sends it', async () => {
  const { fake, newDevice } = newAccount();
  let isPicky = true;
  const { store, engine, ids } = await newDevice(7, async (url, init) =>
    isPicky && init.body?.includes('Lot 3')
      ? Response.json(
          { code: 'too_large', message: 'Too large.' },
          { status: 413 }
        )
      : fake.fetch(url, init)
  );

  await engine.run();

  const { unsent } = store.outbox.state();

  assert.deepEqual(
    unsent.map(({ id, problem }) => [id, problem]),
    [[ids[3], 'too_large']]
  );
  isPicky = false;
  await store.outbox.retryRefused(unsent[0]!);
  await engine.run();
  assert.deepEqual(store.outbox.state().unsent, []);
});

test('a long upload sends each record once, gets none back, and keeps the answers from before a failure', async () => {
  const { fake, user, newDevice } = newAccount();
  const requests: number[][] = [];
  const { store, engine } = await newDevice(2500, (url, init) => {
    const { cursor, operations }: SyncRequest = JSON.parse(init.body ?? '');

    requests.push([cursor, operations.length]);
    fake.fail(requests.length === 3 ? 'lost-answer' : undefined);

    return fake.fetch(url, init);
  });

  await assert.rejects(engine.run(), UnreachableError);
  assert.equal(store.outbox.state().unsent.length, 500);
  await engine.run();
  assert.deepEqual(requests, [
    [0, 1000],
    [1000, 1000],
    [2000, 500],
    [2000, 250],
    [2500, 250]
  ]);
  assert.equal(user.records.counter.lastRev, 2500);
  assert.deepEqual(store.outbox.state(), { unsent: [], conflicts: [] });

  const newPhone = await newDevice();

  await newPhone.engine.run();
  assert.equal(newPhone.store.list('ammo').length, 2500);
  assert.ok(newPhone.engine.isRestored);
});

test('a record edited after its batch was prepared ends as that edit', async () => {
  const { fake, user, newDevice } = newAccount();
  const { store, engine, ids } = await newDevice(1001, async (url, init) => {
    while (!store.database.read(last)?.sent) {
      await new Promise(setImmediate);
    }

    await store.save('ammo', last.id, lotOf('Edited'));

    return fake.fetch(url, init);
  });
  const last = { kind: 'ammo', id: ids.at(-1)! } as const;

  await engine.run();
  assert.deepEqual((await user.records.rows([last]))[0]?.data, lotOf('Edited'));
  assert.deepEqual(store.outbox.state(), { unsent: [], conflicts: [] });
});

test('after a restore, an edit on top of an unanswered one does not conflict with it', async () => {
  const { fake, newDevice } = newAccount();
  const restore = fake.backUp();
  const [phone, tablet] = [await newDevice(1), await newDevice()];
  const id = phone.ids[0]!;

  await phone.engine.run();
  await phone.store.save('ammo', id, lotOf('Unanswered'));
  fake.fail('lost-answer', 1);
  await assert.rejects(phone.engine.run(), UnreachableError);
  await phone.store.save('ammo', id, lotOf('Latest'));
  await tablet.engine.run();
  restore();

  for (const { engine } of [tablet, phone, tablet]) {
    await engine.run();
  }

  assert.deepEqual(phone.store.outbox.state().conflicts, []);
  assert.equal(tablet.store.get('ammo', id)?.name, 'Latest');
});
