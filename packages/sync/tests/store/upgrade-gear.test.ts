import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createMemoryStore } from '../../src/store/key-value-store';
import { PREFIX, type Conflict } from '../../src/store/store-format';
import { upgradeStore } from '../../src/store/upgrade-store';

async function upgradeCopy(kind: string, data: object) {
  const key = `${PREFIX.conflict}1`;
  const conflict = { conflictId: '1', kind, id: 'a', mine: { data } };
  const device = createMemoryStore(new Map([[key, JSON.stringify(conflict)]]));

  await upgradeStore(device);

  return (JSON.parse(device.read(key) ?? '') as Conflict).mine.data;
}

test('conflict copies of a service, a count and a permit are upgraded as their records are', async () => {
  const date = '2026-01-05';
  const service = { firearmId: 'b', date, kind: 'Cleaning', atRoundCount: 0 };
  const count = { date, rounds: -100, counted: 400 };
  const lot = { ammoProfileId: 'b', date, quantity: 500, corrections: [count] };
  const permit = { basis: 'permit', quantity: 1, from: date, to: date };

  assert.deepEqual(await upgradeCopy('maintenance', service), {
    ...service,
    time: 'start'
  });
  assert.deepEqual(await upgradeCopy('purchases', lot), {
    ...lot,
    corrections: [{ ...count, time: 'start' }]
  });
  assert.deepEqual(await upgradeCopy('licences', { extraLimits: [permit] }), {
    extraLimits: [{ ...permit, id: `${date}-1` }]
  });
});
