import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { Session } from '@shooting/domain/schemas/session.schema';
import { NO_SHOTS } from '@shooting/domain/sessions/packed-shots';
import type { RecordReader } from '@shooting/sync/service/record-table';
import { makeSession } from '@shooting/testing/sample/session-fields';
import { findDefaultGear } from '../../src/scoreboard/default-gear';

const RECORDS: Record<string, object> = {
  pistol: { isArchived: true },
  pellets: { pricePerRound: 0.22 }
};
const reader = {
  rows: async addresses =>
    addresses.map(address => ({ ...address, data: RECORDS[address.id] }))
} as RecordReader;
const lastTime = {
  firearmId: 'pistol',
  ammoProfileId: 'pellets',
  pricePerRound: 0.18
};

async function gearOf(isBackfill: boolean) {
  const disciplineCode = '10m-air-pistol';
  const session: Session = makeSession({
    disciplineCode,
    date: '2026-06-02T10:00:00Z',
    day: '2026-06-02',
    via: 'provider',
    shots: NO_SHOTS,
    card: { id: 'a', isBackfill }
  });
  const gear = await findDefaultGear(
    reader,
    [{ ...lastTime, disciplineCode, day: '2026-06-01', shotAt: 0 }],
    session
  );

  return [gear.firearmId, gear.ammoProfileId, gear.pricePerRound];
}

test('a new session takes today’s price and no archived firearm', async () => {
  assert.deepEqual(await gearOf(false), [undefined, 'pellets', 0.22]);
});

test('history from a first link keeps the gear and price of its time', async () => {
  assert.deepEqual(await gearOf(true), ['pistol', 'pellets', 0.18]);
});
