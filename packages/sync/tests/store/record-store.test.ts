import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  recordsOf,
  sampleHistory
} from '@shooting/testing/sample/sample-history';
import {
  newestFirst,
  summariseSession
} from '@shooting/domain/sessions/session-summary';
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

  await store.saveMany(recordsOf(history));

  return store;
}

test('a deleted record keeps no content, and undo brings it back', async () => {
  const values = new Map<string, string>();
  const store = await filledStore(values);

  await store.update('sessions', session.id, data => ({
    ...data,
    notes: 'private'
  }));

  const undo = await store.remove('sessions', session.id);

  assert.equal(store.get('sessions', session.id), undefined);
  assert.ok(![...values.values()].some(text => text.includes('private')));
  await undo();
  assert.equal(store.get('sessions', session.id)?.notes, 'private');
});

test('a deleted scoreboard session can be restored', async () => {
  const store = await filledStore();

  await store.save('sessions', session.id, {
    ...session,
    capture: { ...session.capture, via: 'file' }
  });
  await store.remove('sessions', session.id);
  assert.deepEqual(
    store.restorableSessions().map(({ id, capture }) => [id, capture.shots]),
    [[session.id, session.capture.shots]]
  );
});

test('one invalid record stops its whole batch', async () => {
  const store = await RecordStore.open(createMemoryStore(), now);

  await assert.rejects(
    store.saveMany([
      ...recordsOf(history),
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
