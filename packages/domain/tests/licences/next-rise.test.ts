import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays } from '../../src/dates/calendar';
import type { Purchase } from '../../src/gear/gear-records';
import type { Limit } from '../../src/schemas/licence.schema';
import {
  buildIndex,
  getAllowance,
  licence,
  purchase,
  SEED
} from '../gear/fixtures';

function allowance(extraLimits: Limit[], purchases: Purchase[], date: string) {
  return getAllowance(buildIndex({ purchases }), licence({ extraLimits }), {
    date
  });
}

test('the allowance rises when, and as far as, all of its limits let it', () => {
  const rise = (other: Limit) =>
    allowance(
      [{ basis: 'trailing', quantity: 1000, days: 30 }, other],
      [purchase('2026-06-01', 900)],
      '2026-06-10'
    )?.nextRise;

  assert.deepEqual(rise({ basis: 'calendar-year', quantity: 1200 }), {
    date: '2026-07-01',
    remaining: 300
  });
  assert.deepEqual(rise({ basis: 'calendar-year', quantity: 1000 }), {
    date: '2027-01-01',
    remaining: 1000
  });
  assert.equal(rise({ basis: 'stock', quantity: 1000 }), undefined);
});

test('the next rise equals a search of every later day', () => {
  const day = fc.nat(40).map(at => addDays('2026-12-01', at));
  const quantity = fc.integer({ min: 0, max: 600 });
  const trailing = fc.record({
    basis: fc.constant('trailing' as const),
    quantity,
    days: fc.integer({ min: 1, max: 25 })
  });
  const bought = fc
    .tuple(day, fc.integer({ min: 1, max: 200 }))
    .map(([date, rounds]) => purchase(date, rounds));

  fc.assert(
    fc.property(
      fc.array(trailing, { minLength: 1, maxLength: 3 }),
      fc.array(bought, { maxLength: 8 }),
      day,
      (limits, purchases, today) => {
        const now = allowance(limits, purchases, today);
        const searched = Array.from({ length: 66 }, (_, at) =>
          addDays(today, at + 1)
        )
          .map(date => ({
            date,
            remaining: allowance(limits, purchases, date)?.allowed ?? 0
          }))
          .find(({ remaining }) => remaining > (now?.allowed ?? 0));

        assert.deepEqual(now?.nextRise, searched);
      }
    ),
    { ...SEED, numRuns: 100 }
  );
});
