import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays } from '../../src/dates/calendar';
import type { Purchase } from '../../src/gear/gear-book';
import type { Firing } from '../../src/gear/gear-usage';
import { stockOf, withCountedStock, withStockedLot } from '../../src/gear/lots';
import { allowanceFor } from '../../src/licences/allowance';
import { bookOf, firing, licence, purchase, RIMFIRE, SEED } from './fixtures';

const lotless = (day: string, rounds: number) =>
  firing(day, rounds, { ammoProfileId: RIMFIRE.id });

function stocks(purchases: Purchase[], sessions: Firing[]): number[] {
  const book = bookOf({ purchases }, sessions);

  return purchases.map(lot => stockOf(book, lot));
}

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

test('it leaves a lot the rounds of the sessions that name it', () => {
  const named = firing('2026-04-01', 80, { ammoLotId: JANUARY.id });

  assert.deepEqual(
    stocks([JANUARY, MARCH], [lotless('2026-03-02', 60), named]),
    [0, 60]
  );
});

test('it frees a cap on stock held', () => {
  const book = bookOf({ purchases: [JANUARY] }, [lotless('2026-01-02', 60)]);
  const held = licence({ extraLimits: [{ basis: 'stock', quantity: 150 }] });

  assert.equal(allowanceFor(book, held, { date: '2026-01-03' })?.allowed, 110);
});

test('a correction from release 0.1 already holds the sessions before it', () => {
  const lot = {
    ...JANUARY,
    corrections: [{ date: '2026-01-05', rounds: -60 }]
  };

  assert.deepEqual(
    stocks([lot], [lotless('2026-01-05', 60), lotless('2026-01-06', 10)]),
    [30]
  );
});

test('a count sets the stock of its own lot and moves no other', () => {
  const step = fc.record({
    action: fc.constantFrom('buy', 'fire', 'count'),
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
        } else {
          const expected = stocks(lots, sessions).fill(rounds, at, at + 1);
          const book = bookOf({ purchases: lots }, sessions);

          lots[at] = withCountedStock(book, lots[at] as Purchase, rounds, date);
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
      bookOf({ purchases: [JANUARY, MARCH] }, [
        firing('2026-01-02', fired, { ammoLotId: JANUARY.id })
      ]),
      { ammoLotId: JANUARY.id },
      day
    ).ammoLotId;

  assert.equal(lotOn('2026-03-01', 99), JANUARY.id);
  assert.equal(lotOn('2026-02-28', 100), JANUARY.id);
  assert.equal(lotOn('2026-03-01', 100), MARCH.id);
});
