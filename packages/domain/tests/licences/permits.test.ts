import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getFirearmKind } from '../../src/gear/firearm-kinds';
import type { Purchase } from '../../src/gear/gear-records';
import type { Firing } from '../../src/gear/gear-usage';
import { affectsLimits, planCharge } from '../../src/licences/allowance';
import { listCounterLines } from '../../src/licences/counter';
import { buildQuotaLedger } from '../../src/licences/quota-ledger';
import { listLimitStandings } from '../../src/licences/standings';
import type { Limit } from '../../src/schemas/licence.schema';
import {
  buildIndex,
  firing,
  licence,
  PISTOL,
  purchase,
  RIMFIRE
} from '../gear/fixtures';

const TODAY = '2026-06-01';
const NINE = { id: 'nine', name: 'FMJ', calibre: '9 mm' };
const PELLETS = { id: 'pellets', name: 'Flat', calibre: '4,5' };
const FIREARMS = [
  PISTOL,
  { ...PISTOL, id: 'spare', type: 'Revólver' },
  { ...PISTOL, id: 'glock', calibre: '9x19' },
  { ...PISTOL, id: 'rifle', type: 'Carabina' }
];
const YEARLY = { basis: 'calendar-year', quantity: 100 } as const;
const EACH_HANDGUN = {
  ...YEARLY,
  firearmKind: 'handgun',
  isPerFirearm: true
} as const;
const HANDGUN_CAP = {
  basis: 'stock',
  quantity: 150,
  firearmKind: 'handgun'
} as const;
const PERMIT = {
  basis: 'permit',
  id: 'p',
  quantity: 10_000,
  calibre: '.22',
  from: '2026-03-01',
  to: '2027-02-28'
} as const;

function setUp(
  extraLimits: Limit[],
  purchases: Purchase[] = [],
  sessions: Firing[] = []
) {
  const held = licence({ extraLimits });
  const index = buildIndex(
    {
      purchases,
      licences: [held],
      firearms: FIREARMS,
      ammo: [RIMFIRE, NINE, PELLETS]
    },
    sessions
  );
  const ledger = buildQuotaLedger(index, held);

  return {
    over: purchases.map(({ id }) => ledger.excesses.get(id)?.rounds ?? 0),
    left: (date = TODAY) =>
      listLimitStandings(ledger, date).map(each => each.remaining),
    counter: (date = TODAY) =>
      listCounterLines(index, date).map(line => [
        line.allowed,
        line.stock,
        line.daysLeft
      ]),
    plan(rest: Partial<Purchase>) {
      const { charge, allowance } = planCharge(ledger, {
        ammoProfileId: RIMFIRE.id,
        date: TODAY,
        ...rest
      });

      return [charge, allowance?.allowed];
    }
  };
}

test('with 100 a year and a permit for 10,000, buying 1,000 leaves 100 and 9,000', () => {
  const { left, over } = setUp([YEARLY, PERMIT], [purchase(TODAY, 1000)]);

  assert.deepEqual([left(), over], [[100, 9000], [0]]);
});

test("a firearm's calibre has its allowance before any ammunition is logged", () => {
  const index = buildIndex({
    licences: [licence({ extraLimits: [EACH_HANDGUN, PERMIT] })],
    firearms: [
      ...FIREARMS,
      { ...PISTOL, id: 'sold', calibre: '.32', isArchived: true }
    ],
    ammo: []
  });

  assert.deepEqual(
    listCounterLines(index, TODAY).map(line => [line.calibre, line.allowed]),
    [
      [PISTOL.calibre, 10_200],
      ['9x19', 100]
    ]
  );
});

test('a purchase goes to a permit with room, else to a quota with room, else to the permit', () => {
  const { plan } = setUp([YEARLY, PERMIT], [purchase(TODAY, 9950)]);

  assert.deepEqual(plan({ quantity: 50 }), ['p', 50]);
  assert.deepEqual(plan({ quantity: 100 }), ['quota', 100]);
  assert.deepEqual(plan({ quantity: 101 }), ['p', 50]);
  assert.deepEqual(plan({ quantity: 50, chargedTo: 'quota' }), ['quota', 100]);
  assert.deepEqual(plan({ ammoProfileId: NINE.id, chargedTo: 'p' }), [
    'quota',
    100
  ]);
  assert.deepEqual(plan({ date: '2026-02-28', chargedTo: 'p' }), [
    'quota',
    100
  ]);
});

test('of two purchases on one day, only the one that crosses the limit is over', () => {
  const findOver = (...purchases: Purchase[]) =>
    setUp([{ ...YEARLY, quantity: 1000 }], purchases).over;
  const at = (hour: number) => ({ enteredAt: `${TODAY}T${hour}:00:00.000Z` });

  assert.deepEqual(
    findOver(purchase(TODAY, 900, at(10)), purchase(TODAY, 200, at(11))),
    [0, 100]
  );
  assert.deepEqual(
    findOver(purchase(TODAY, 900, at(11)), purchase(TODAY, 200, at(10))),
    [100, 0]
  );
  assert.deepEqual(
    findOver(purchase(TODAY, 200), purchase(TODAY, 900)),
    [100, 0]
  );
});

test('one limit gives each handgun its own quota, and one cap holds them all', () => {
  const { left, plan } = setUp(
    [EACH_HANDGUN, HANDGUN_CAP],
    [
      purchase(TODAY, 70, { firearmId: PISTOL.id }),
      purchase(TODAY, 20, { ammoProfileId: NINE.id }),
      purchase(TODAY, 900, { firearmId: 'rifle' })
    ]
  );

  assert.deepEqual(left(), [30, 100, 80, 60]);
  assert.deepEqual(plan({ firearmId: 'spare' }), ['quota', 60]);
});

test("a permit's cap replaces the ordinary one for its calibres and dates", () => {
  const { left, plan } = setUp(
    [HANDGUN_CAP, { ...PERMIT, holdingCap: 5000 }],
    [purchase(TODAY, 1000)]
  );

  assert.deepEqual(left(), [9000, 150, 4000]);
  assert.deepEqual(plan({}), ['p', 4000]);
  assert.deepEqual(plan({ ammoProfileId: NINE.id }), ['quota', 150]);
  assert.equal(left('2027-03-01')[1], -850);
});

test('reloads count toward a holding cap and no quota', () => {
  const { left, plan, over } = setUp(
    [YEARLY, HANDGUN_CAP],
    [purchase(TODAY, 120, { isReload: true })]
  );

  assert.deepEqual([left(), over], [[100, 30], [0]]);
  assert.deepEqual(plan({ isReload: true }), [undefined, 30]);
});

test('an old purchase is judged by the stock of its own day, and its lot number by nothing', () => {
  const old = purchase('2025-01-01', 100);
  const { plan } = setUp([HANDGUN_CAP], [old, purchase(TODAY, 150)]);

  assert.deepEqual(plan(old), ['quota', 150]);
  assert.equal(affectsLimits(old, { ...old, lotNumber: 'A1' }), false);
  assert.equal(affectsLimits(old, { ...old, quantity: 101 }), true);
});

test('the counter adds up quotas and permits within the cap, and tells how long stock lasts', () => {
  const lot = purchase('2026-01-01', 100, { firearmId: PISTOL.id });
  const sessions = ['2026-01-02', '2026-05-01'].map(day =>
    firing(day, 30, { ammoLotId: lot.id })
  );
  const { counter } = setUp([EACH_HANDGUN, PERMIT], [lot], sessions);

  assert.deepEqual(counter(), [
    [10_100, 40, 120],
    [100, null, null],
    [null, null, null]
  ]);
  assert.equal(counter('2030-01-02')[0]?.[0], 'expired');
  assert.equal(setUp([EACH_HANDGUN, HANDGUN_CAP]).counter()[0]?.[0], 150);
  assert.equal(setUp([YEARLY]).counter()[0]?.[0], 100);
  assert.equal(setUp([]).counter()[0]?.[0], 'no-limit');
});

test("a firearm's kind is read from its type in either language", () => {
  const types = [
    'Pistola libre',
    'REVÓLVER',
    'Carabina de aire',
    'Fusil',
    'Escopeta',
    'Match'
  ];

  assert.deepEqual(
    types.map(type => getFirearmKind({ type, calibre: '' })),
    ['handgun', 'handgun', 'air', 'rifle', 'shotgun', undefined]
  );
});

test('a limit for each firearm of a kind that is not held yet still shows', () => {
  assert.deepEqual(
    setUp(
      [{ ...EACH_HANDGUN, firearmKind: 'shotgun' }],
      [purchase(TODAY, 50)]
    ).left(),
    [100]
  );
});

test("a new calibre's rate counts from its first purchase", () => {
  const lot = purchase('2026-05-23', 300);
  const sessions = [
    firing('2020-01-01', 60),
    firing('2026-05-30', 100, { ammoLotId: lot.id })
  ];

  assert.deepEqual(setUp([], [lot], sessions).counter()[0], [
    'no-limit',
    200,
    20
  ]);
});
