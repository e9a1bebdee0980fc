import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { dateOfDayNumber } from '../../src/dates/plain-date';
import type { Licence, Purchase } from '../../src/gear/gear-records';
import { findExcesses } from '../../src/licences/quota-ledger';
import { listLimits } from '../../src/licences/limits';
import {
  buildIndex,
  firing,
  getAllowance,
  listStandings,
  licence,
  PISTOL,
  purchase,
  RIMFIRE,
  SEED
} from '../gear/fixtures';

const YEARLY = licence({ purchaseLimit: 1000, limitPeriodDays: 365 });
const NINE = { id: 'nine', name: 'FMJ', calibre: '9 mm' };

function allowed(
  held: Licence,
  purchases: Purchase[],
  date: string,
  rest: Partial<Purchase> = {}
) {
  const index = buildIndex({ purchases, ammo: [RIMFIRE, NINE] });

  return getAllowance(index, held, { ammoProfileId: RIMFIRE.id, date, ...rest })
    ?.allowed;
}

test('acceptance check 7: with 900 of 1000 bought, 100 remain', () => {
  assert.equal(
    allowed(YEARLY, [purchase('2026-06-01', 900)], '2026-07-01'),
    100
  );
});

test('a back-dated purchase is held to the later window that contains it', () => {
  assert.equal(
    allowed(YEARLY, [purchase('2026-06-01', 900)], '2026-03-01'),
    100
  );
});

test('900 bought on 1 June 2026 count on 31 May 2027 and are free on 1 June', () => {
  const purchases = [purchase('2026-06-01', 900)];

  assert.equal(allowed(YEARLY, purchases, '2027-05-31'), 100);
  assert.equal(allowed(YEARLY, purchases, '2027-06-01'), 1000);
  assert.deepEqual(
    listStandings(buildIndex({ purchases }), YEARLY, '2026-07-01')[0]?.returns,
    [{ date: '2027-06-01', remaining: 1000 }]
  );
});

test('a leap day is one of the 365', () => {
  const purchases = [purchase('2027-06-01', 900)];

  assert.equal(allowed(YEARLY, purchases, '2028-05-30'), 100);
  assert.equal(allowed(YEARLY, purchases, '2028-05-31'), 1000);
});

test('the purchase being edited does not count against itself', () => {
  const edited = purchase('2026-06-01', 900);

  assert.equal(
    allowed(YEARLY, [edited, purchase('2026-06-02', 50)], edited.date, edited),
    950
  );
});

test('range purchases and those under no licence count for nothing', () => {
  const purchases = [
    purchase('2026-06-01', 900, { isUsedAtRange: true }),
    purchase('2026-06-01', 500, { licenceId: undefined })
  ];

  assert.equal(allowed(YEARLY, purchases, '2026-06-01'), 1000);
  assert.equal(
    allowed(YEARLY, purchases, '2026-06-01', { isUsedAtRange: true }),
    undefined
  );
});

test('a licence has no limit until one is entered', () => {
  assert.equal(allowed(licence(), [], '2026-06-01'), undefined);
  assert.equal(
    allowed(
      licence({ purchaseLimit: 0, limitPeriodDays: 1 }),
      [],
      '2026-06-01'
    ),
    0
  );
});

test('a limit with no period spans the licence', () => {
  assert.equal(
    allowed(
      licence({ purchaseLimit: 500 }),
      [purchase('2025-02-01', 200)],
      '2029-06-01'
    ),
    300
  );
});

test('a calendar-year limit returns on 1 January', () => {
  const held = licence({
    extraLimits: [{ basis: 'calendar-year', quantity: 100 }]
  });
  const purchases = [purchase('2026-12-31', 80)];

  assert.equal(allowed(held, purchases, '2026-01-01'), 20);
  assert.equal(allowed(held, purchases, '2027-01-01'), 100);
  assert.deepEqual(
    listStandings(buildIndex({ purchases }), held, '2026-12-31')[0]?.returns,
    [{ date: '2027-01-01', remaining: 100 }]
  );
});

test('a permit covers its own dates, and can split one calibre from the rest', () => {
  const permit = {
    basis: 'permit',
    from: '2026-03-01',
    to: '2027-02-28',
    calibre: '.22'
  } as const;
  const held = licence({
    extraLimits: [
      { ...permit, quantity: 700 },
      { ...permit, quantity: 300, exceptsCalibre: true }
    ]
  });
  const purchases = [
    purchase('2026-02-28', 1),
    purchase('2026-03-01', 200),
    purchase('2027-02-28', 50, { ammoProfileId: NINE.id })
  ];

  assert.equal(allowed(held, purchases, '2026-06-01'), 500);
  assert.equal(
    allowed(held, purchases, '2026-06-01', { ammoProfileId: NINE.id }),
    250
  );
  assert.equal(allowed(held, purchases, '2027-03-01'), undefined);
});

test("a firearm's limit counts its own purchases, and unnamed ones that fit it", () => {
  const held = licence({
    extraLimits: [
      { basis: 'calendar-year', quantity: 100, firearmId: PISTOL.id }
    ]
  });
  const purchases = [
    purchase('2026-01-01', 10, { firearmId: PISTOL.id }),
    purchase('2026-01-01', 20),
    purchase('2026-01-01', 4, { ammoProfileId: 'missing' }),
    purchase('2026-01-01', 500, { firearmId: 'rifle' }),
    purchase('2026-01-01', 500, { ammoProfileId: NINE.id })
  ];

  assert.equal(allowed(held, purchases, '2026-06-01'), 66);
  assert.equal(
    allowed(held, purchases, '2026-06-01', { firearmId: 'rifle' }),
    undefined
  );
});

test('the tightest limit decides, and firing frees a stock cap', () => {
  const held = {
    ...YEARLY,
    extraLimits: [{ basis: 'stock', quantity: 150 } as const]
  };
  const lot = purchase('2026-06-01', 140);
  const index = buildIndex({ purchases: [lot] }, [
    firing('2026-06-02', 60, { ammoLotId: lot.id })
  ]);
  const allowance = getAllowance(index, held, { date: '2026-06-03' });

  assert.equal(allowance?.allowed, 70);
  assert.equal(allowance?.tightest.basis, 'stock');
  assert.equal(getAllowance(index, held, lot)?.allowed, 150);
});

test('an excess that two devices made between them is found', () => {
  const late = purchase('2026-06-03', 80);
  const purchases = [
    purchase('2026-06-01', 900),
    purchase('2026-06-02', 80),
    late
  ];
  const calendar = licence({
    extraLimits: [{ basis: 'calendar-year', quantity: 1000 }]
  });

  for (const held of [YEARLY, calendar]) {
    const index = buildIndex({
      purchases: [...purchases, purchase('2027-07-01', 80)],
      licences: [held]
    });

    assert.deepEqual(
      [...findExcesses(index)],
      [[late.id, { rounds: 60, limit: listLimits(held)[0] }]]
    );
    assert.equal(listStandings(index, held, '2026-06-04')[0]?.remaining, -60);
  }
});

test('the allowance and its returns equal a brute-force search of all windows', () => {
  const FIRST_DAY = 21_200;
  const day = fc.integer({ min: FIRST_DAY, max: FIRST_DAY + 60 });
  const bought = fc.array(fc.tuple(day, fc.integer({ min: 1, max: 300 })), {
    maxLength: 20
  });

  fc.assert(
    fc.property(
      bought,
      fc.integer({ min: 1, max: 40 }),
      day,
      (list, days, today) => {
        const remainingOn = (on: number) =>
          1000 -
          Math.max(
            ...Array.from({ length: days }, (_, ahead) =>
              list
                .filter(([at]) => at <= on + ahead && at > on + ahead - days)
                .reduce((sum, [, quantity]) => sum + quantity, 0)
            )
          );
        const purchases = list.map(([at, quantity]) =>
          purchase(dateOfDayNumber(at), quantity)
        );
        const held = licence({ purchaseLimit: 1000, limitPeriodDays: days });
        const [standing] = listStandings(
          buildIndex({ purchases }),
          held,
          dateOfDayNumber(today)
        );
        const returns = [];
        let best = Math.max(0, remainingOn(today));

        for (let on = today + 1; on <= FIRST_DAY + 101; on++) {
          if (remainingOn(on) > best) {
            best = remainingOn(on);
            returns.push({ date: dateOfDayNumber(on), remaining: best });
          }
        }

        assert.equal(standing?.remaining, remainingOn(today));
        assert.equal(
          standing.counted.reduce((sum, each) => sum + each.quantity, 0),
          standing.used
        );
        assert.deepEqual(standing.returns, returns);
        assert.equal(
          allowed(held, purchases, dateOfDayNumber(today)),
          Math.max(0, remainingOn(today))
        );
      }
    ),
    SEED
  );
});
