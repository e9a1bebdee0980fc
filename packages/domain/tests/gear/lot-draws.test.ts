import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sumBy } from 'es-toolkit/math';
import fc from 'fast-check';
import { buildCostLedger } from '../../src/costs/cost-report';
import { getSessionCost } from '../../src/costs/session-cost';
import { addDays } from '../../src/dates/calendar';
import { isInUse, type GearIndex } from '../../src/gear/gear-index';
import type { Purchase } from '../../src/gear/gear-records';
import type { Firing } from '../../src/gear/gear-usage';
import { withStockedLot } from '../../src/gear/lots';
import { createStockCount, getStock } from '../../src/gear/stock';
import {
  buildIndex,
  firing,
  getAllowance,
  LAST_DAY,
  licence,
  purchase,
  RIMFIRE,
  SEED
} from './fixtures';

const lotless = (day: string, rounds: number) =>
  firing(day, rounds, { ammoProfileId: RIMFIRE.id });

const naming = (lot: Purchase, day: string, rounds: number) =>
  firing(day, rounds, { ammoLotId: lot.id });

function stocks(purchases: Purchase[], sessions: Firing[]): number[] {
  const index = buildIndex({ purchases }, sessions);

  return purchases.map(lot => getStock(index, lot, LAST_DAY));
}

const ammoCosts = (index: GearIndex, sessions: Firing[]) =>
  sessions.map(each => {
    const { ammoCents } = getSessionCost(index, each);

    return ammoCents && Math.round(ammoCents);
  });

const JANUARY = purchase('2026-01-01', 100);
const MARCH = purchase('2026-03-01', 100);

test('a session with no lot draws on the oldest lot of its profile, then the next', () => {
  assert.deepEqual(
    stocks([JANUARY, MARCH], [lotless('2026-03-01', 130)]),
    [0, 70]
  );
});

test('it draws on no lot that was bought later, and overdraws none', () => {
  assert.deepEqual(
    stocks(
      [JANUARY, MARCH],
      [lotless('2025-12-31', 60), lotless('2026-02-01', 130)]
    ),
    [0, 100]
  );
});

test('sessions with and without a lot share the stock', () => {
  const named = naming(JANUARY, '2026-04-01', 80);

  assert.deepEqual(
    stocks([JANUARY, MARCH], [lotless('2026-03-02', 60), named]),
    [0, 60]
  );
});

test('it frees a cap on stock held', () => {
  const index = buildIndex({ purchases: [JANUARY] }, [
    lotless('2026-01-02', 60)
  ]);
  const held = licence({ extraLimits: [{ basis: 'stock', quantity: 150 }] });

  assert.equal(getAllowance(index, held, { date: '2026-01-03' })?.allowed, 110);
});

test('sessions that keep naming a spent lot draw on the next, at its price', () => {
  const spent = { ...JANUARY, totalPriceCents: 1000 };
  const sessions = [
    naming(spent, '2026-02-01', 80),
    naming(spent, '2026-03-01', 50),
    naming(spent, '2026-03-03', 40)
  ];
  const index = buildIndex(
    { purchases: [spent, { ...MARCH, totalPriceCents: 2000 }] },
    sessions
  );
  const held = licence({ extraLimits: [{ basis: 'stock', quantity: 150 }] });

  assert.deepEqual(
    [getStock(index, spent, LAST_DAY), getStock(index, MARCH, LAST_DAY)],
    [0, 30]
  );
  assert.equal(getAllowance(index, held, { date: '2026-03-04' })?.allowed, 120);
  assert.deepEqual(ammoCosts(index, sessions), [800, 200 + 600, 800]);
});

test('rounds from a lot with no price have an unknown cost', () => {
  const sessions = [
    naming(JANUARY, '2026-03-01', 150),
    naming(JANUARY, '2026-03-02', 10)
  ];
  const costs = (january?: number, march?: number) =>
    ammoCosts(
      buildIndex(
        {
          purchases: [
            { ...JANUARY, totalPriceCents: january },
            { ...MARCH, totalPriceCents: march }
          ]
        },
        sessions
      ),
      sessions
    );

  assert.deepEqual(costs(1000, undefined), [null, null]);
  assert.deepEqual(costs(undefined, 2000), [null, 200]);
});

test('a lot that prices a session is in use, though none names it', () => {
  const isMarchInUse = (rounds: number) =>
    isInUse(
      buildIndex({ purchases: [JANUARY, MARCH] }, [
        naming(JANUARY, '2026-03-01', rounds)
      ]),
      'purchases',
      MARCH.id
    );

  assert.deepEqual([isMarchInUse(100), isMarchInUse(101)], [false, true]);
});

test('firing all that was bought costs what was paid, whichever lot the sessions name', () => {
  const box = fc.record({
    rounds: fc.integer({ min: 1, max: 200 }),
    cents: fc.nat(9000),
    named: fc.nat()
  });

  fc.assert(
    fc.property(fc.array(box, { minLength: 1 }), boxes => {
      const lots = boxes.map(({ rounds, cents }) =>
        purchase('2026-01-01', rounds, { totalPriceCents: cents })
      );
      const sessions = boxes.map(({ rounds, named }) =>
        naming(lots[named % lots.length] as Purchase, '2026-02-01', rounds)
      );
      const { ammoCents } = buildCostLedger(
        buildIndex({ purchases: lots }, sessions)
      ).getTotal();

      assert.equal(
        Math.round(ammoCents),
        sumBy(boxes, ({ cents }) => cents)
      );
    }),
    SEED
  );
});

test('rounds that no lot of the profile held on the day stay as negative stock', () => {
  const other = purchase('2026-01-01', 100, { ammoProfileId: 'other' });

  assert.deepEqual(
    stocks(
      [JANUARY, MARCH, other],
      [naming(JANUARY, '2026-02-01', 130), naming(JANUARY, '2026-03-01', 60)]
    ),
    [-30, 40, 100]
  );
});

test('a session dated before the lot that it names still takes from that lot', () => {
  assert.deepEqual(
    stocks([JANUARY, MARCH], [naming(MARCH, '2026-02-01', 60)]),
    [100, 40]
  );
});

test('a session that arrives after its lot was counted as empty draws on the next', () => {
  const corrections = [
    { date: '2026-03-05', time: 'start', rounds: -100, counted: 0 }
  ];

  assert.deepEqual(
    stocks(
      [{ ...JANUARY, corrections }, MARCH],
      [naming(JANUARY, '2026-03-05', 60)]
    ),
    [0, 40]
  );
});

test('a count of 400 stays 400 when a forgotten session from before it is logged', () => {
  const lot = purchase('2026-01-01', 500, {
    corrections: [
      {
        date: '2026-01-10',
        time: '2026-01-10T12:00:00Z',
        rounds: -100,
        counted: 400
      }
    ]
  });
  const at = (time: string) => ({
    ...naming(lot, '2026-01-10', 40),
    shotAt: Date.parse(`2026-01-10T${time}Z`)
  });

  assert.deepEqual(
    stocks([lot], [naming(lot, '2026-01-03', 40), at('11:00')]),
    [400]
  );
  assert.deepEqual(stocks([lot], [at('13:00')]), [360]);
});

test('60 rounds from the oldest lot, bought at 500 for 100 €, cost 12 €', () => {
  const sessions = [lotless('2026-01-02', 60)];
  const purchases = [purchase('2026-01-01', 500, { totalPriceCents: 10_000 })];

  assert.deepEqual(
    ammoCosts(buildIndex({ purchases }, sessions), sessions),
    [1200]
  );
});

test('a future purchase is not in stock, and a future session has taken nothing', () => {
  const index = buildIndex({ purchases: [JANUARY, MARCH] }, [
    naming(JANUARY, '2026-02-02', 60)
  ]);

  assert.deepEqual(
    [JANUARY, MARCH].map(lot => getStock(index, lot, '2026-02-01')),
    [100, 0]
  );
});

test('a count sets the stock of its own lot and moves no other', () => {
  const step = fc.record({
    action: fc.constantFrom('buy', 'fire', 'name', 'count'),
    rounds: fc.nat(200),
    place: fc.nat()
  });

  fc.assert(
    fc.property(fc.array(step, { size: 'medium' }), steps => {
      const lots = [JANUARY];
      const sessions: Firing[] = [];

      steps.forEach(({ action, rounds, place }, days) => {
        const date = addDays(JANUARY.date, days + 1);
        const at = place % lots.length;

        if (action === 'buy') {
          lots.push(purchase(date, rounds + 1));
        } else if (action === 'fire') {
          sessions.push(lotless(date, rounds));
        } else if (action === 'name') {
          sessions.push(naming(lots[at] as Purchase, date, rounds));
        } else {
          const expected = stocks(lots, sessions).fill(rounds, at, at + 1);
          const index = buildIndex({ purchases: lots }, sessions);

          const lot = lots[at] as Purchase;
          const count = createStockCount(index, lot, rounds, {
            date,
            time: 'end'
          });

          lots[at] = {
            ...lot,
            corrections: [...(lot.corrections ?? []), count]
          };
          assert.deepEqual(stocks(lots, sessions), expected);
        }
      });
    }),
    { ...SEED, numRuns: 100 }
  );
});

test('a new session moves on from a spent lot once another was bought', () => {
  const lotOn = (day: string, fired: number) =>
    withStockedLot(
      buildIndex({ purchases: [JANUARY, MARCH] }, [
        naming(JANUARY, '2026-01-02', fired)
      ]),
      { ammoLotId: JANUARY.id },
      day
    ).ammoLotId;

  assert.equal(lotOn('2026-03-01', 99), JANUARY.id);
  assert.equal(lotOn('2026-02-28', 100), JANUARY.id);
  assert.equal(lotOn('2026-03-01', 100), MARCH.id);
});
