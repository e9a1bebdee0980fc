import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sumBy } from 'es-toolkit/math';
import fc from 'fast-check';
import { buildCostLedger } from '../../src/costs/cost-report';
import { getCalendarPeriod } from '../../src/costs/periods';
import { getSessionCost } from '../../src/costs/session-cost';
import { addDays } from '../../src/dates/calendar';
import { localDayAt } from '../../src/dates/time-zone';
import { getFiringHistory } from '../../src/gear/gear-usage';
import { getAmmoChoice, getLotPrice } from '../../src/gear/lots';
import {
  buildIndex,
  firing,
  PISTOL,
  purchase,
  RIMFIRE,
  SEED,
  service
} from '../gear/fixtures';

const shares = (index: ReturnType<typeof buildIndex>) =>
  getFiringHistory(index.usage, PISTOL.id).sessions.map(
    session => getSessionCost(index, session).upkeepCents
  );

test('9.50 for 500 is 0.019 a round, and warm-up shots are paid for', () => {
  const lot = purchase('2026-01-01', 500, { totalPriceCents: 950 });
  const session = firing('2026-01-02', 60, {
    warmupShots: 5,
    ammoLotId: lot.id,
    firearmId: undefined
  });
  const cost = getSessionCost(
    buildIndex({ purchases: [lot] }, [session]),
    session
  );

  assert.equal(getLotPrice(lot), 0.019);
  assert.equal(cost.ammoCents?.toFixed(6), '123.500000');
  assert.equal(cost.upkeepCents, 0);
});

test("a profile's new price leaves an old session alone", () => {
  const priced = (pricePerRound: number) => ({
    ammo: [{ ...RIMFIRE, pricePerRound }]
  });
  const session = firing(
    '2026-01-02',
    50,
    getAmmoChoice(buildIndex(priced(0.2)), RIMFIRE.id)
  );

  assert.equal(
    getSessionCost(buildIndex(priced(0.5), [session]), session).ammoCents,
    1000
  );
});

test('an unknown price stays unknown and out of the averages', () => {
  const unpriced = firing('2026-01-02', 50, { ammoLotId: 'missing' });
  const index = buildIndex({}, [
    unpriced,
    firing('2026-01-03', 50, { pricePerRound: 0.2, firearmId: undefined })
  ]);
  const total = buildCostLedger(index).getTotal();

  assert.equal(getSessionCost(index, unpriced).ammoCents, null);
  assert.deepEqual(
    [
      total.unpricedSessions,
      total.totalCents,
      total.perShotCents,
      total.perSessionCents
    ],
    [1, 1000, 20, 1000]
  );
  assert.equal(buildCostLedger(buildIndex({})).getTotal().perShotCents, null);
});

test('a 60 € service over 30 sessions costs 60 €', () => {
  const sessions = Array.from({ length: 30 }, (_, at) =>
    firing(addDays('2026-01-02', at), 65)
  );
  const index = buildIndex(
    { maintenance: [service('2026-01-01', { costCents: 6000 })] },
    sessions
  );

  assert.deepEqual(shares(index), Array(30).fill(200));
});

test('a service reaches to the next paid one, and the last waits for rounds', () => {
  const maintenance = [
    service('2026-01-02', { costCents: 900 }),
    service('2026-01-04'),
    service('2026-01-06', { costCents: 100 }),
    service('2026-01-06', { costCents: 50 }),
    service('2026-01-08', { costCents: 700 })
  ];
  const index = buildIndex({ maintenance }, [
    firing('2026-01-01', 10),
    firing('2026-01-03', 10),
    firing('2026-01-05', 20),
    firing('2026-01-07', 10)
  ]);

  assert.deepEqual(shares(index), [0, 300, 600, 150]);
  assert.equal(buildCostLedger(index).unspreadCents, 700);
});

test("a service's round count says which of that day's sessions came first", () => {
  const sessions = [
    firing('2026-01-01', 60),
    firing('2026-01-01', 40, { shotAt: Date.parse('2026-01-01T18:00Z') })
  ];
  const sharesAt = (atRoundCount?: number) =>
    shares(
      buildIndex(
        {
          maintenance: [
            service('2026-01-01', { costCents: 1000, atRoundCount })
          ]
        },
        sessions
      )
    );

  assert.deepEqual(
    [sharesAt(), sharesAt(60), sharesAt(100)],
    [
      [600, 400],
      [0, 1000],
      [0, 0]
    ]
  );
});

test('shares plus the part not yet spread equal what was paid', () => {
  const day = fc
    .integer({ min: 0, max: 20 })
    .map(at => addDays('2028-02-20', at));
  const sessions = fc.array(
    fc
      .tuple(day, fc.nat(130), fc.nat(1e9))
      .map(([date, shots, shotAt]) => firing(date, shots, { shotAt })),
    { maxLength: 25 }
  );
  const services = fc.array(
    fc
      .tuple(day, fc.nat(20_000), fc.option(fc.nat(2000), { nil: undefined }))
      .map(([date, costCents, atRoundCount]) =>
        service(date, { costCents, atRoundCount })
      )
  );

  fc.assert(
    fc.property(sessions, services, (fired, maintenance) => {
      const index = buildIndex({ maintenance }, fired);
      const oneByOne = fired.map(
        each => getSessionCost(index, each).upkeepCents
      );
      const { getTotal, unspreadCents } = buildCostLedger(index);
      const spread = getTotal().upkeepCents;
      const byMonth = [0, 1].map(at =>
        getTotal(
          getCalendarPeriod(
            { today: '2028-02-20', firstWeekday: 1 },
            'month',
            at
          )
        )
      );

      assert.equal(
        spread + unspreadCents,
        sumBy(maintenance, entry => entry.costCents ?? 0)
      );
      assert.equal(
        sumBy(oneByOne, cents => cents),
        spread
      );
      assert.equal(
        sumBy(byMonth, month => month.upkeepCents),
        spread
      );
      assert.ok(oneByOne.every(cents => Number.isInteger(cents) && cents >= 0));
    }),
    SEED
  );
});

function periods(
  days: string[],
  unit: 'week' | 'month',
  today: string,
  firstWeekday = 1
) {
  const { getTotal } = buildCostLedger(
    buildIndex(
      {},
      days.map(day => firing(day, 1, { pricePerRound: 1 }))
    )
  );

  return [-1, 0]
    .map(offset => getCalendarPeriod({ today, firstWeekday }, unit, offset))
    .map(period => [period.from, period.to, getTotal(period).totalCents]);
}

test('a Sunday ends a week that starts on Monday, and opens one that starts on Sunday', () => {
  const days = ['2026-10-01', '2026-10-25', '2026-11-05'];

  assert.deepEqual(periods(days, 'week', '2026-10-26', 1), [
    ['2026-10-19', '2026-10-25', 100],
    ['2026-10-26', '2026-11-01', 0]
  ]);
  assert.deepEqual(periods(days, 'week', '2026-10-26', 0), [
    ['2026-10-18', '2026-10-24', 0],
    ['2026-10-25', '2026-10-31', 100]
  ]);
});

test('00:30 on 1 November in Madrid is November, and a leap day is February', () => {
  const day = localDayAt(Date.parse('2026-10-31T23:30Z'), 'Europe/Madrid');

  assert.deepEqual(periods([day], 'month', '2026-11-30'), [
    ['2026-10-01', '2026-10-31', 0],
    ['2026-11-01', '2026-11-30', 100]
  ]);
  assert.deepEqual(periods(['2028-02-29'], 'month', '2028-03-31')[0], [
    '2028-02-01',
    '2028-02-29',
    100
  ]);
});
