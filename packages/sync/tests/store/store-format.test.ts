import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { createMemoryStore } from '../../src/store/key-value-store';
import { RecordStore } from '../../src/store/record-store';
import { KEY } from '../../src/store/store-format';
import { createLateDevice } from './late-device';

/** A phone's store as an earlier version wrote it. Never regenerate these. */
function readFixture(format: number): Map<string, string> {
  const file = new URL(
    `../fixtures/store-format-${format}.json`,
    import.meta.url
  );

  return new Map(Object.entries(JSON.parse(readFileSync(file, 'utf8'))));
}

test('a store in format 1 opens whole, with its unsent work', async () => {
  const store = await RecordStore.open(
    createMemoryStore(readFixture(1)),
    Date.now
  );
  const sessions = store.summaries
    .all()
    .map(({ total, shotCount, warmupShots }) => [
      total,
      shotCount,
      warmupShots
    ]);
  const gear = (['firearms', 'ammo', 'purchases', 'licences'] as const).map(
    kind => store.list(kind).length
  );

  assert.deepEqual(
    [sessions, gear],
    [
      [
        [568, 60, 10],
        [549, 60, 5],
        [534, 60, 10]
      ],
      [2, 2, 2, 1]
    ]
  );
  assert.deepEqual(
    store.outbox.state().unsent.map(({ isDeletion }) => isDeletion),
    [false, true]
  );
  assert.ok(
    store.list('sessions').some(({ notes }) => notes === 'Not uploaded yet')
  );
  assert.equal(store.local.get('note'), 'kept');
});

for (const [name, createDevice] of [
  ['phone', createMemoryStore],
  ['browser', createLateDevice]
] as const) {
  test(`a ${name}'s store with summaries of version 2 opens whole, and its old pages go`, async () => {
    const values = readFixture(2);
    const holdsDeleted = () => [...values].join().includes('Deleted for good');

    assert.ok(holdsDeleted());

    const store = await RecordStore.open(createDevice(values), Date.now, {
      defersBulk: true
    });
    const summaries = store.summaries.all();

    assert.deepEqual(
      summaries.map(({ notes }) => notes === 'Changed since'),
      [false, false, true]
    );
    assert.ok(summaries.every(({ cardSource }) => cardSource));
    assert.equal(store.local.get('note'), 'kept');
    assert.ok(!holdsDeleted());
  });
}

test("an upgrade's plan, which holds copies of records, goes if a kill left it", async () => {
  const values = readFixture(2).set(KEY.upgradePlan, '[]');

  await RecordStore.open(createMemoryStore(values), Date.now);
  assert.ok(!values.has(KEY.upgradePlan));
});
