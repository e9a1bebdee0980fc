import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toJson } from '@shooting/domain/json';
import type { Summary } from '@shooting/domain/kind-rules';
import { listReviewItems } from '@shooting/domain/scoreboard/review';
import {
  newestFirst,
  summariseSession
} from '@shooting/domain/sessions/session-summary';
import { sampleHistory } from '@shooting/testing/sample/sample-history';
import {
  createMemoryStore,
  type KeyValueStore
} from '../../src/store/key-value-store';
import { RecordStore } from '../../src/store/record-store';
import { PREFIX, STALE_SUMMARY } from '../../src/store/store-format';
import { createLateDevice } from './late-device';

const kind = 'sessions';
const NOTES = 'A private remark';
const NEW_ID = '00000000-0000-4000-8000-000000000001';

/** Oldest first. The first ten are on a second page. */
const { sessions } = sampleHistory({
  sessions: 260,
  seed: 7,
  today: '2026-06-01'
});
const old = Object.assign(
  sessions.slice(0, 10).find(({ cards }) => cards)!,
  {
    notes: NOTES
  }
);

const open = (device: KeyValueStore, defersBulk = false) =>
  RecordStore.open(device, Date.now, { defersBulk });

function assertSummarised(store: RecordStore): void {
  const summaries = store
    .list(kind)
    .map(each => summariseSession(each.id, each));

  assert.deepEqual(
    toJson(store.summaries.all()),
    toJson(summaries.sort(newestFirst))
  );
}

/** Writes run in order, so this one ends after the summaries are kept. */
const settle = (store: RecordStore) =>
  store.database.write('save', () => undefined);

const packed = new Map<string, string>();
const synced = await open(createMemoryStore(packed));

await synced.database.write('restore', batch =>
  sessions.forEach(({ id, ...data }) =>
    batch.put({ kind, id }, { data, rev: 1 })
  )
);
await synced.summaries.pack();

test('wherever a deletion and a packing are killed, the summaries stay right and keep nothing deleted', async () => {
  for (let allowed = 0, left = -1; left < 0; allowed++) {
    const values = new Map(packed);
    const device = createMemoryStore(values);
    const dying = await open({
      ...device,
      write: entries => device.write(entries.filter(() => --left >= 0))
    });

    left = allowed;
    dying.summaries.all();
    await dying.remove(kind, old.id);
    await dying.save(kind, NEW_ID, sessions[100]!);
    await dying.summaries.pack(0);

    const store = await open(device);

    assertSummarised(store);
    await settle(store);

    const kept = [...values].filter(([key]) =>
      key.startsWith(PREFIX.anySummary)
    );

    for (const text of [NOTES, JSON.stringify(old.cards)]) {
      assert.equal(kept.join().includes(text), !store.isDeleted(kind, old.id));
    }
  }
});

test('a session deleted for good leaves only its id, also before that is uploaded', async () => {
  const values = new Map(packed);
  const store = await open(createMemoryStore(values));

  store.summaries.all();
  await store.remove(kind, old.id);
  await store.deleteForGood(kind, [old.id]);

  for (const text of [NOTES, JSON.stringify(old.cards), old.capture.shots]) {
    assert.ok([...packed.values()].join().includes(text));
    assert.ok(![...values.values()].join().includes(text));
  }
});

test('a summary that is still in use keeps its details when its page is rewritten', async () => {
  const store = await open(createMemoryStore(new Map(packed)));
  const before = store.summaries.all();

  await store.saveMany(
    sessions.slice(0, 10).map(({ id }) => ({ kind, id, data: null }))
  );
  await store.summaries.pack(0);
  assert.deepEqual(toJson(before), toJson(synced.summaries.all()));
});

test('pages that lack a part are rebuilt', async () => {
  const values = new Map(packed);

  assert.ok(values.delete(`${PREFIX.pageDetails}1`));
  assertSummarised(await open(createMemoryStore(values)));
});

test("the summaries and Home's questions need no bulk, and the bulk never reads as missing", async () => {
  const store = await open(createLateDevice(packed), true);
  const { loaded } = store.database.bulk;
  const summaries = store.summaries.all();
  const countQuestions = (all: readonly Summary[]) =>
    listReviewItems(all, () => false, 0).length;

  assert.equal(summaries.length, sessions.length);
  assert.deepEqual(
    toJson(summaries.slice(0, 100)),
    toJson(synced.summaries.all().slice(0, 100))
  );
  assert.equal(
    countQuestions(summaries),
    countQuestions(synced.summaries.all())
  );

  for (const read of [
    () => store.get(kind, old.id),
    () => store.listDeleted(kind),
    () => store.summaries.get(old.id)?.series
  ]) {
    assert.throws(read, thrown => thrown === loaded);
  }

  await loaded;
  assertSummarised(store);
});

test('a write made at once after the start waits for the bulk', async () => {
  const store = await open(createLateDevice(packed), true);

  await store.update(kind, old.id, session => ({ ...session, venue: 'Vigo' }));
  assert.deepEqual(store.get(kind, old.id), toJson({ ...old, venue: 'Vigo' }));
  assert.equal(store.database.read({ kind, id: old.id })?.rev, 1);
});

test('a store with unsent work opens whole', async () => {
  const values = new Map(packed);

  await (await open(createMemoryStore(values))).remove(kind, old.id);

  const store = await open(createLateDevice(values), true);

  assert.ok(store.outbox.isUnsent({ kind, id: old.id }));
  assertSummarised(store);
});

test('a store whose summaries must be rebuilt opens whole', async () => {
  const unpaged = [...packed].filter(
    ([key]) => !key.startsWith(PREFIX.summaryPage)
  );
  const stale = new Map(packed).set(PREFIX.summary + old.id, STALE_SUMMARY);

  for (const values of [new Map(unpaged), stale]) {
    assertSummarised(await open(createLateDevice(values), true));
  }
});

test('on a full disk, a packing that fails loses no change', async () => {
  const values = new Map(packed);
  const device = createMemoryStore(values);
  let isFull = false;
  const store = await open({
    ...device,
    write: entries =>
      isFull ? Promise.reject(new Error('Full')) : device.write(entries)
  });

  store.summaries.all();
  await store.remove(kind, old.id);
  await settle(store);
  isFull = true;
  await store.summaries.pack(0);
  isFull = false;
  assertSummarised(await open(createMemoryStore(new Map(values))));

  await store.restore(kind, old.id);
  await store.summaries.pack(0);
  assertSummarised(store);
  assertSummarised(await open(device));
});
