import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { createMemoryStore } from '../../src/store/key-value-store';
import { RecordStore } from '../../src/store/record-store';

// The fixture is a phone's store as release 0.1 wrote it. Never regenerate it.
test('a store in format 1 opens whole, with its unsent work', async () => {
  const saved = JSON.parse(
    readFileSync(
      new URL('../fixtures/store-format-1.json', import.meta.url),
      'utf8'
    )
  );
  const store = await RecordStore.open(
    createMemoryStore(new Map(Object.entries(saved))),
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
