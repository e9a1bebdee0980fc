import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listRecentlyDeleted } from '@shooting/domain/sessions/deleted-sessions';
import {
  listSampleRecords,
  sampleHistory
} from '@shooting/testing/sample/sample-history';
import {
  newestFirst,
  summariseSession
} from '@shooting/domain/sessions/session-summary';
import { pickState } from '../../src/protocol/record-state';
import {
  createMemoryStore,
  StorageError
} from '../../src/store/key-value-store';
import { RecordStore } from '../../src/store/record-store';
import { NewerStoreError, PREFIX } from '../../src/store/store-format';

const history = sampleHistory({ sessions: 50, seed: 7, today: '2026-06-01' });
const session = history.sessions.find(
  ({ capture }) => capture.via === 'manual'
)!;
const now = () => Date.parse('2026-06-01T12:00:00Z');

async function filledStore(values = new Map<string, string>()) {
  const store = await RecordStore.open(createMemoryStore(values), now);

  await store.saveMany(listSampleRecords(history));

  return store;
}

test('a typed session can be restored for 30 days, and an imported one until it is deleted for good', async () => {
  const values = new Map<string, string>();
  const store = await filledStore(values);
  const imported = history.sessions.find(({ cards }) => cards)!;

  await store.remove('sessions', session.id);
  await store.remove('sessions', imported.id);
  await store.database.write('pull', batch => {
    const address = { kind: 'sessions', id: session.id } as const;

    batch.mark(address, { ...pickState(batch.read(address)!), rev: 1 });
  });

  async function listDaysLeft(days: number) {
    const then = () => now() + days * 86_400_000;
    const later = await RecordStore.open(createMemoryStore(values), then);

    await later.dropExpired('sessions');

    const deleted = later.listDeleted('sessions');
    const listed = listRecentlyDeleted(deleted, then());

    assert.equal(listed.length, deleted.length);

    return listed.map(({ daysLeft }) => daysLeft).sort();
  }

  assert.deepEqual(await listDaysLeft(0), [30, Infinity]);
  assert.deepEqual(await listDaysLeft(29.5), [1, Infinity]);
  assert.deepEqual(await listDaysLeft(30), [Infinity]);
  await store.deleteForGood('sessions', [imported.id]);
  assert.ok(store.isDeleted('sessions', imported.id));

  for (const { capture } of [session, imported]) {
    assert.ok(![...values.values()].join().includes(capture.shots));
  }
});

test('one invalid record stops its whole batch', async () => {
  const store = await RecordStore.open(createMemoryStore(), now);

  await assert.rejects(
    store.saveMany([
      ...listSampleRecords(history),
      { kind: 'sessions', id: session.id, data: { ...session, day: 'today' } }
    ]),
    /day:/
  );
  assert.deepEqual(
    [store.summaries.all(), store.outbox.state().unsent],
    [[], []]
  );
});

test('a full device gives a storage error and keeps what it had', async () => {
  const disk = createMemoryStore();
  let isFull = false;
  const store = await RecordStore.open(
    {
      ...disk,
      write: entries =>
        isFull ? Promise.reject(new Error('full')) : disk.write(entries)
    },
    now
  );

  await store.save('sessions', session.id, { ...session, notes: 'first' });
  isFull = true;
  await assert.rejects(
    store.save('sessions', session.id, { ...session, notes: 'second' }),
    StorageError
  );
  assert.equal(store.get('sessions', session.id)?.notes, 'first');
  isFull = false;
  await store.save('sessions', session.id, { ...session, notes: 'third' });
  assert.equal(store.get('sessions', session.id)?.notes, 'third');
});

test('summaries follow edits, and a restart reads them without the sessions', async () => {
  const values = new Map<string, string>();
  const store = await filledStore(values);

  store.summaries.all();
  await store.update('sessions', session.id, data => ({
    ...data,
    date: '2001-01-01T00:00:00Z'
  }));
  await store.remove(
    'sessions',
    history.sessions.find(({ id }) => id !== session.id)!.id
  );
  await store.local.set('later', 1);

  const expected = store
    .list('sessions')
    .map(each => summariseSession(each.id, each))
    .sort(newestFirst);
  const disk = createMemoryStore(values);
  const read: string[] = [];
  const reopened = await RecordStore.open(
    { ...disk, read: key => (read.push(key), disk.read(key)) },
    now
  );

  read.length = 0;
  assert.deepEqual(store.summaries.all(), expected);
  assert.equal(
    JSON.stringify(reopened.summaries.all()),
    JSON.stringify(expected)
  );
  assert.deepEqual(
    read.filter(key => key.startsWith(PREFIX.record)),
    []
  );
});

test('summaries of another version are dropped and rebuilt', async () => {
  const values = new Map([[`s/0/${session.id}`, '{"total":1}']]);
  const store = await filledStore(values);

  assert.equal(
    store.summaries.get(session.id)?.total,
    summariseSession(session.id, session).total
  );
  assert.ok(!values.has(`s/0/${session.id}`));
});

test('a store from a later release is left untouched', async () => {
  const values = new Map([
    ['format', '999'],
    ['s/999/a', '{}']
  ]);

  await assert.rejects(
    RecordStore.open(createMemoryStore(values), now),
    NewerStoreError
  );
  assert.equal(values.size, 2);
});
