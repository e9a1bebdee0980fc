import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { getSessionCost } from '../../src/costs/session-cost';
import type { GearRecords } from '../../src/gear/gear-records';
import { getFiringHistory } from '../../src/gear/gear-usage';
import { countRoundsSinceService } from '../../src/gear/round-count';
import { getStock } from '../../src/gear/stock';
import { listDeadlines } from '../../src/licences/deadlines';
import { findExcesses } from '../../src/licences/quota-ledger';
import {
  AccountUpgrader,
  upgradeContent
} from '../../src/migrations/upgrade-records';
import type { Session } from '../../src/schemas/session.schema';
import { summariseSession } from '../../src/sessions/session-summary';
import {
  buildIndex,
  firing,
  LAST_DAY,
  licence,
  listStandings,
  purchase
} from '../gear/fixtures';

type Records = Record<string, { id: string }[]>;

/** Random accounts that release 0.2's code made, each with the figures that it gave. */
const ACCOUNTS = JSON.parse(
  readFileSync(new URL('fixtures/gear-0.2.json', import.meta.url), 'utf8')
) as {
  entered: string;
  records: Records;
  shown: object;
  ammoCents: object;
}[];

function upgrade(records: Records) {
  const upgrader = new AccountUpgrader();
  const { sessions = [], ...gear } = records;

  for (const [kind, list] of Object.entries(records)) {
    list.forEach(({ id, ...data }) => upgrader.add({ kind, id, data }));
  }

  for (const { kind, id, data } of upgrader.finish()) {
    gear[kind] = (gear[kind] ?? []).map(old =>
      old.id === id ? { ...data, id } : old
    );
  }

  return {
    gear: gear as Partial<GearRecords>,
    sessions: sessions.map(({ id, ...data }) =>
      summariseSession(id, upgradeContent('sessions', data) as Session)
    )
  };
}

const byId = <T extends { id: string }>(
  list: readonly T[] = [],
  read: (item: T) => unknown
) => Object.fromEntries(list.map(item => [item.id, read(item)]));

test('stock, rounds since each service and upkeep are what 0.2 showed', () => {
  for (const { records, shown } of ACCOUNTS) {
    const { gear, sessions } = upgrade(records);
    const index = buildIndex(gear, sessions);
    const history = getFiringHistory(index.usage, 'pistol');

    assert.deepEqual(
      {
        stock: byId(gear.purchases, lot => getStock(index, lot, LAST_DAY)),
        roundsSince: byId(gear.maintenance, service =>
          countRoundsSinceService(service, gear.firearms?.[0] ?? {}, history)
        ),
        upkeepCents: byId(
          sessions,
          each => getSessionCost(index, each).upkeepCents
        )
      },
      shown
    );
    assert.deepEqual(upgrade({ ...records, ...gear } as Records).gear, gear);
  }
});

test('the accounts that were kept in order keep their ammunition costs', () => {
  for (const { records, ammoCents } of ACCOUNTS.filter(
    ({ entered }) => entered === 'in order'
  )) {
    const { gear, sessions } = upgrade(records);
    const index = buildIndex(gear, sessions);

    assert.deepEqual(
      byId(
        sessions.filter(each => each.ammoLotId),
        each => Number(getSessionCost(index, each).ammoCents?.toFixed(4))
      ),
      ammoCents
    );
  }
});

test('a correction from 0.1 becomes a count, which an earlier session no longer changes', () => {
  const lot = purchase('2026-01-01', 100, {
    corrections: [{ date: '2026-01-05', rounds: -60 }]
  });
  const index = buildIndex(upgrade({ purchases: [lot] }).gear, [
    firing('2026-01-03', 30, { ammoLotId: lot.id }),
    firing('2026-01-06', 10, { ammoLotId: lot.id })
  ]);

  assert.equal(getStock(index, lot, LAST_DAY), 30);
});

test('a stored permit becomes extra allowance, and a long-ended one raises no alarm', () => {
  const permit = { basis: 'permit', quantity: 10_000 } as const;
  const held = licence({
    purchaseLimit: 100,
    limitPeriodDays: 365,
    extraLimits: [
      { ...permit, from: '2020-01-01', to: '2020-12-31', calibre: '9 mm' },
      { ...permit, from: '2026-01-01', to: '2026-12-31', calibre: '.22' }
    ]
  });
  const { gear } = upgrade({
    licences: [held],
    purchases: [purchase('2026-06-01', 1000)]
  });
  const index = buildIndex(gear);
  const [upgraded = held] = gear.licences ?? [];

  assert.equal(findExcesses(index).size, 0);
  assert.deepEqual(
    listStandings(index, upgraded, '2026-06-01').map(each => each.remaining),
    [100, 10_000, 9000]
  );
  assert.deepEqual(
    listDeadlines([upgraded], [], undefined).map(each => each.expiryDate),
    ['2026-12-31', held.expiryDate]
  );
});

test("a count goes between its day's sessions, and an adjustment keeps what 0.2 took after it", () => {
  const lot = purchase('2026-01-01', 500, {
    corrections: [{ date: '2026-01-05', rounds: -60, counted: 400 }]
  });
  const listCorrections = (...times: string[]) =>
    upgrade({
      purchases: [lot],
      sessions: times.map(time => ({
        ...ACCOUNTS[0]?.records.sessions?.[0],
        id: time,
        date: `${time}:00:00Z`,
        day: time.slice(0, 10),
        unscoredRounds: 40,
        ammoLotId: lot.id
      }))
    }).gear.purchases?.[0]?.corrections?.map(({ time, rounds, counted }) => [
      time,
      counted ?? rounds
    ]);

  assert.deepEqual(listCorrections('2026-01-05T10', '2026-01-05T18'), [
    ['2026-01-05T17:59:59.999Z', 400]
  ]);
  assert.deepEqual(listCorrections('2026-01-02T10', '2026-01-03T10'), [
    ['start', 400],
    ['start', -40]
  ]);
});

test('a session with a mistyped year does not end the reminders of a permit in force', () => {
  const { gear } = upgrade({
    licences: [
      licence({
        extraLimits: [
          { basis: 'permit', quantity: 1, from: '2026-01-01', to: '2026-12-31' }
        ]
      })
    ],
    purchases: [purchase('2026-06-01', 1000)],
    sessions: ['2062-06-01'].map(day => ({
      ...ACCOUNTS[0]?.records.sessions?.[0],
      id: day,
      date: `${day}T10:00:00Z`,
      day
    }))
  });

  assert.equal(
    listDeadlines(gear.licences ?? [], [], undefined)[0]?.kind,
    'permit'
  );
});

test("every lot is rewritten, so that a device's own adjustment gives way to the server's copy", () => {
  const { id, ...data } = purchase('2026-06-01', 1000);
  const upgrader = new AccountUpgrader();

  upgrader.add({ kind: 'purchases', id, data });
  assert.deepEqual(upgrader.finish(), [{ kind: 'purchases', id, data }]);
});
