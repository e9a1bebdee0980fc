import { sumBy } from 'es-toolkit/math';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { getSessionCost } from '../../src/costs/session-cost';
import { addDays } from '../../src/dates/calendar';
import type { Firearm, Maintenance } from '../../src/gear/gear-records';
import {
  getFiringHistory,
  roundsFired,
  type Firing
} from '../../src/gear/gear-usage';
import { resolveTime } from '../../src/gear/moments';
import { createStockCount, getStock } from '../../src/gear/stock';
import { getRoundCount } from '../../src/gear/round-count';
import {
  listPendingServices,
  listServiceStandings
} from '../../src/gear/service-due';
import {
  buildIndex,
  firing,
  LAST_DAY,
  PISTOL,
  purchase,
  SEED,
  service
} from './fixtures';

function count(firearm: Partial<Firearm>, sessions: Firing[], day?: string) {
  return getRoundCount(
    firearm,
    getFiringHistory(buildIndex({}, sessions).usage, PISTOL.id),
    day ? { date: day, time: 'end' } : undefined
  );
}

test('acceptance check 2: save 65, edit to 45, delete: the count returns exactly', () => {
  const saved = firing('2026-01-01', 60, { warmupShots: 5 });

  assert.deepEqual(
    [[saved], [{ ...saved, shotCount: 40 }], []].map(sessions =>
      count({ openingRoundCount: 1200 }, sessions)
    ),
    [1265, 1245, 1200]
  );
});

test('a dated opening count leaves earlier sessions out', () => {
  const sessions = [
    firing('2026-01-01', 60),
    firing('2026-01-02', 40),
    firing('2026-01-03', 5)
  ];
  const dated = { openingRoundCount: 1000, openingCountDate: '2026-01-02' };

  assert.equal(count({ openingRoundCount: 1000 }, sessions), 1105);
  assert.equal(count(dated, sessions), 1045);
  assert.equal(count(dated, sessions, '2026-01-02'), 1040);
});

test('stock may go negative, and a count corrects it', () => {
  const lot = purchase('2026-01-01', 50);
  const index = buildIndex({ purchases: [lot] }, [
    firing('2026-01-02', 65, { ammoLotId: lot.id })
  ]);
  const counted = {
    ...lot,
    corrections: [
      createStockCount(index, lot, 10, { date: '2026-01-03', time: 'end' })
    ]
  };

  assert.equal(getStock(index, lot, LAST_DAY), -15);
  assert.deepEqual(counted.corrections, [
    { date: '2026-01-03', time: 'end', rounds: 25, counted: 10 }
  ]);
  assert.equal(
    getStock(
      buildIndex({ purchases: [counted] }, [...index.usage.sessions]),
      lot,
      LAST_DAY
    ),
    10
  );
});

test('round count and stock follow any edit, and return after its reverse', () => {
  const lot = purchase('2026-01-01', 500);
  const opening = { openingRoundCount: 77, openingCountDate: '2026-01-05' };
  const session = fc
    .record({
      day: fc.nat(10).map(at => addDays('2026-01-01', at)),
      shotAt: fc.nat(),
      shotCount: fc.nat(120),
      warmupShots: fc.nat(20),
      firearmId: fc.constantFrom(PISTOL.id, 'rifle', undefined),
      ammoLotId: fc.constantFrom(lot.id, 'other', undefined)
    })
    .map(fields => firing(fields.day, 0, fields));
  const figures = (sessions: Firing[]) => [
    count(opening, sessions),
    getStock(buildIndex({ purchases: [lot] }, sessions), lot, LAST_DAY)
  ];
  const byHand = (sessions: Firing[]) => [
    77 +
      sumBy(
        sessions.filter(
          each =>
            each.firearmId === PISTOL.id && each.day >= opening.openingCountDate
        ),
        roundsFired
      ),
    500 -
      sumBy(
        sessions.filter(each => each.ammoLotId === lot.id),
        roundsFired
      )
  ];

  fc.assert(
    fc.property(
      fc.array(session),
      fc.nat(10),
      fc.array(session, { maxLength: 1 }),
      (sessions, place, replacement) => {
        const before = figures(sessions);
        const at = Math.min(place, sessions.length);
        const edited = sessions.slice();
        const removed = edited.splice(at, 1, ...replacement);

        assert.deepEqual(figures(edited), byHand(edited));
        edited.splice(at, replacement.length, ...removed);
        assert.deepEqual(figures(edited), before);
      }
    ),
    SEED
  );
});

const SERVICED: Firearm = {
  ...PISTOL,
  serviceIntervals: [
    { kind: 'Revisión', everyRounds: 100, everyDays: 30, since: '2026-01-01' }
  ]
};

function standing(
  maintenance: Maintenance[],
  sessions: Firing[],
  today: string,
  firearm = SERVICED
) {
  const [found] = listServiceStandings(
    buildIndex({ maintenance }, sessions),
    firearm,
    today
  );

  return [found?.state, found?.roundsSince];
}

test('a service falls due by rounds or by days, whichever comes first', () => {
  assert.deepEqual(standing([], [firing('2026-01-02', 89)], '2026-01-03'), [
    'ok',
    89
  ]);
  assert.deepEqual(standing([], [firing('2026-01-02', 90)], '2026-01-03'), [
    'soon',
    90
  ]);
  assert.deepEqual(standing([], [firing('2026-01-02', 100)], '2026-01-03'), [
    'due',
    100
  ]);
  assert.deepEqual(standing([], [], '2026-01-30'), ['soon', 0]);
  assert.deepEqual(standing([], [], '2026-01-31'), ['due', 0]);
});

test('only a past service of the same kind restarts the interval', () => {
  const sessions = [firing('2026-01-02', 100)];
  const after = (date: string, kind: string) =>
    standing(
      [service(date, { kind, atRoundCount: 100 })],
      sessions,
      '2026-01-03'
    );

  assert.deepEqual(after('2026-01-02', ' revision'), ['ok', 0]);
  assert.deepEqual(after('2026-01-02', 'INSPECTION'), ['ok', 0]);
  assert.deepEqual(after('2026-01-02', 'Cleaning'), ['due', 100]);
  assert.deepEqual(after('2026-01-09', 'Revisión'), ['due', 100]);
});

test('old sessions that arrive later do not make a service due', () => {
  const done = service('2026-01-02', { kind: 'Revisión', atRoundCount: 0 });

  assert.deepEqual(
    standing([done], [firing('2025-06-01', 900)], '2026-01-03'),
    ['ok', 0]
  );
});

test('rounds in the opening count that followed a service count toward the next', () => {
  const done = service('2026-01-01', { kind: 'Revisión', atRoundCount: 4950 });

  assert.deepEqual(
    standing([done], [firing('2026-01-02', 60)], '2026-01-03', {
      ...SERVICED,
      openingRoundCount: 5000
    }),
    ['due', 110]
  );
});

test('an archived firearm is never due', () => {
  const due = (firearm: Firearm) =>
    listPendingServices(buildIndex({ firearms: [firearm] }), '2027-01-01')
      .length;

  assert.deepEqual(
    [due(SERVICED), due({ ...SERVICED, isArchived: true })],
    [1, 0]
  );
});

test('a service keeps its place and its cost when an earlier session is added', () => {
  const today = firing('2026-01-10', 60, {
    shotAt: Date.parse('2026-01-10T17:00Z')
  });
  const sessions = [today, firing('2026-01-07', 60)];
  const done = service(today.day, {
    kind: 'Revisión',
    time: '2026-01-10T19:00:00Z',
    atRoundCount: 60,
    costCents: 3000
  });

  assert.deepEqual(standing([done], sessions, today.day), ['ok', 0]);
  assert.equal(
    getSessionCost(buildIndex({ maintenance: [done] }, sessions), today)
      .upkeepCents,
    0
  );
  assert.deepEqual(
    standing([done], [], today.day, { ...SERVICED, openingRoundCount: 12_000 }),
    ['ok', 0]
  );
});

test("today's entry takes the clock's time, and another day's must be placed if it has a session", () => {
  const clock = { today: '2026-01-10', now: Date.parse('2026-01-10T19:00Z') };
  const resolve = (date: string, sessions: Firing[], time?: string) =>
    resolveTime({ date, time }, sessions, clock);
  const earlier = firing('2026-01-07', 60);

  assert.equal(resolve(clock.today, []), '2026-01-10T19:00:00.000Z');
  assert.equal(resolve(earlier.day, []), 'end');
  assert.equal(resolve(earlier.day, [earlier]), undefined);
  assert.equal(resolve(earlier.day, [earlier], 'start'), 'start');
});
