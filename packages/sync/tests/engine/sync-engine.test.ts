import assert from 'node:assert/strict';
import { test } from 'node:test';
import { UnreachableError } from '../../src/client/errors';
import type { SyncRequest } from '../../src/protocol/messages';
import { createAccount, makeLot } from '../support';

test('a record that the server refuses is parked, the rest go on, and a retry sends it', async () => {
  const { fake, createDevice } = createAccount();
  let isPicky = true;
  const { store, engine, ids } = await createDevice(7, async (url, init) =>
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
  const { fake, user, createDevice } = createAccount();
  const requests: number[][] = [];
  const { store, engine } = await createDevice(2500, (url, init) => {
    const { cursor, operations }: SyncRequest = JSON.parse(init.body ?? '');

    requests.push([cursor, operations.length]);
    fake.fail(requests.length === 4 ? 'lost-answer' : undefined);

    return fake.fetch(url, init);
  });

  await assert.rejects(engine.run(), UnreachableError);
  assert.equal(store.outbox.state().unsent.length, 500);
  await engine.run();
  assert.deepEqual(requests, [
    [0, 0],
    [0, 1000],
    [1000, 1000],
    [2000, 500],
    [2000, 250],
    [2500, 250]
  ]);
  assert.equal(user.records.counter.lastRev, 2500);
  assert.deepEqual(store.outbox.state(), { unsent: [], conflicts: [] });

  const newPhone = await createDevice();

  await newPhone.engine.run();
  assert.equal(newPhone.store.list('ammo').length, 2500);
  assert.ok(newPhone.engine.isRestored);
});

test('a long download asks for each page once, two at a time, and goes on after a lost one', async () => {
  const { fake, createDevice } = createAccount();
  const requests: number[][] = [];
  let underWay = 0;
  const { store, engine } = await createDevice(0, async (url, init) => {
    const { cursor }: SyncRequest = JSON.parse(init.body ?? '');
    const isLost = requests.push([cursor, ++underWay]) === 2;
    const response = await fake.fetch(url, init).finally(() => underWay--);

    return isLost ? Response.error() : response;
  });

  await (await createDevice(3500)).engine.run();
  await assert.rejects(engine.run(), UnreachableError);
  assert.deepEqual(requests, [
    [0, 1],
    [1000, 1],
    [2000, 2]
  ]);
  assert.deepEqual([store.list('ammo').length, underWay], [1000, 0]);
  await engine.run();
  assert.deepEqual(
    requests.slice(3).map(([cursor]) => cursor),
    [1000, 2000, 3000]
  );
  assert.equal(store.list('ammo').length, 3500);
});

test('a page that was read ahead does not undo an upload made after it', async () => {
  const { fake, createDevice } = createAccount();
  const tablet = await createDevice(3500);
  const phone = await createDevice(0, async (url, init) => {
    const { cursor, operations }: SyncRequest = JSON.parse(init.body ?? '');

    // The page that holds the setting is on its way.
    if (cursor === 3000 && operations.length === 0) {
      void phone.store.database.write('save', batch =>
        batch.put(
          { kind: 'settings', id: 'theme' },
          { data: { value: 'dark' }, rev: 3501, dirty: true }
        )
      );
    }

    return fake.fetch(url, init);
  });

  await tablet.store.save('settings', 'theme', { value: 'light' });

  for (const { engine } of [tablet, phone, tablet]) {
    await engine.run();
  }

  for (const { store } of [phone, tablet]) {
    assert.equal(store.get('settings', 'theme')?.value, 'dark');
    assert.equal(store.list('ammo').length, 3500);
  }
});

test('a record edited after its batch was prepared ends as that edit', async () => {
  const { fake, user, createDevice } = createAccount();
  const { store, engine, ids } = await createDevice(1001, async (url, init) => {
    if (!init.body?.includes('opId')) {
      return fake.fetch(url, init);
    }

    while (!store.database.read(last)?.sent) {
      await new Promise(setImmediate);
    }

    await store.save('ammo', last.id, makeLot('Edited'));

    return fake.fetch(url, init);
  });
  const last = { kind: 'ammo', id: ids.at(-1)! } as const;

  await engine.run();
  assert.deepEqual(
    (await user.records.rows([last]))[0]?.data,
    makeLot('Edited')
  );
  assert.deepEqual(store.outbox.state(), { unsent: [], conflicts: [] });
});

test('after a restore, an edit on top of an unanswered one does not conflict with it', async () => {
  const { fake, createDevice } = createAccount();
  const restore = fake.backUp();
  const [phone, tablet] = [await createDevice(1), await createDevice()];
  const id = phone.ids[0]!;

  await phone.engine.run();
  await phone.store.save('ammo', id, makeLot('Unanswered'));
  fake.fail('lost-answer', 1);
  await assert.rejects(phone.engine.run(), UnreachableError);
  await phone.store.save('ammo', id, makeLot('Latest'));
  await tablet.engine.run();
  restore();

  for (const { engine } of [tablet, phone, tablet]) {
    await engine.run();
  }

  assert.deepEqual(phone.store.outbox.state().conflicts, []);
  assert.equal(tablet.store.get('ammo', id)?.name, 'Latest');
});

test('an older server is sent no record, and none of its own is taken', async () => {
  const { createDevice } = createAccount();
  const sent: unknown[] = [];
  const { store, engine } = await createDevice(2, async (_, { body = '' }) => {
    sent.push(...(JSON.parse(body) as SyncRequest).operations);

    return Response.json({
      epoch: 0,
      results: [],
      changes: [{ kind: 'ammo', id: 'old', rev: 1, data: makeLot('Old') }],
      cursor: 1,
      remaining: 0
    });
  });

  await assert.rejects(engine.run(), { code: 'server_outdated' });
  assert.deepEqual(sent, []);
  assert.equal(store.list('ammo').length, 2);
  assert.deepEqual(
    store.outbox.state().unsent.map(({ problem }) => problem),
    [undefined, undefined]
  );
});
