import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sumBy } from 'es-toolkit/math';
import fc from 'fast-check';
import { buildCostLedger } from '../../src/costs/cost-report';
import { getSessionCost } from '../../src/costs/session-cost';
import type { GearIndex } from '../../src/gear/gear-index';
import type { Purchase } from '../../src/gear/gear-records';
import { listServiceStandings } from '../../src/gear/service-due';
import { getStock } from '../../src/gear/stock';
import { findExcesses } from '../../src/licences/quota-ledger';
import type { Limit } from '../../src/schemas/licence.schema';
import {
  buildIndex,
  getAllowance,
  LAST_DAY,
  licence,
  PISTOL,
  SEED
} from './fixtures';
import {
  CALIBRES,
  DAYS,
  FIREARM_IDS,
  HOURS,
  keepQuotaLedger,
  keepStockLedger,
  toInstant,
  type History
} from './plain-ledger';

const maybe = <T>(value: fc.Arbitrary<T>, freq = 2) =>
  fc.option(value, { nil: undefined, freq });
const several = <T>(item: fc.Arbitrary<T>, maxLength: number) =>
  fc.array(item, { maxLength, size: 'max' });
const toId = (at: number) => `id-${10 + at}`;
const withIds = <T>(items: T[]) =>
  items.map((item, at) => ({ ...item, id: toId(at) }));

const day = fc.constantFrom(...DAYS);
const hour = fc.constantFrom(...HOURS);
const firearmId = fc.constantFrom(...FIREARM_IDS);
const ammoProfileId = fc.constantFrom(...Object.keys(CALIBRES));
const quantity = fc.integer({ min: 1, max: 12 }).map(tens => tens * 10);
const seldom = fc.constantFrom(false, false, false, false, false, true);
const calibre = maybe(fc.constantFrom(...Object.values(CALIBRES)));

const moment = fc
  .tuple(day, fc.oneof(hour, fc.constantFrom('start', 'end')))
  .map(([date, time]) => ({
    date,
    time: typeof time === 'string' ? time : toInstant(date, time)
  }));
const atMoment = <T>(entry: fc.Arbitrary<T>) =>
  fc.tuple(entry, moment).map(([fields, when]) => ({ ...fields, ...when }));

const purchase = fc.record({
  ammoProfileId,
  firearmId,
  quantity,
  date: day,
  licenceId: fc.constant('licence'),
  totalPriceCents: maybe(fc.nat(9999), 6),
  chargedTo: fc.constantFrom(
    undefined,
    undefined,
    undefined,
    'quota',
    toId(0),
    toId(1)
  ),
  isReload: seldom,
  isUsedAtRange: seldom,
  corrections: several(
    atMoment(
      fc.record({
        counted: maybe(fc.nat(90), 5),
        rounds: fc.integer({ min: -30, max: 30 })
      })
    ),
    2
  )
});

const use = fc
  .tuple(
    fc.oneof(
      fc.record({ ammoLotId: fc.nat(7).map(toId) }),
      fc.record({ ammoProfileId })
    ),
    fc.record({
      rounds: fc.nat(45),
      pricePerRound: maybe(fc.constantFrom(0.019, 0.2), 4)
    })
  )
  .map(([ammo, rest]) => ({
    ...ammo,
    ...rest,
    positionedShots: 0,
    meanRadiusMm: null
  }));

const session = fc
  .record({
    day,
    hour,
    firearmId,
    uses: fc.array(use, { minLength: 1, maxLength: 3 })
  })
  .map(({ uses, ...fields }) => ({
    ...fields,
    ...uses[0],
    shotAt: Date.parse(toInstant(fields.day, fields.hour)),
    shotCount: sumBy(uses, each => each.rounds),
    warmupShots: 0,
    lotShares: uses.length > 1 ? uses : undefined
  }));

const limit: fc.Arbitrary<Limit> = fc.oneof(
  fc.record({
    basis: fc.constant('calendar-year'),
    quantity,
    calibre,
    isPerFirearm: fc.boolean()
  }),
  fc.record({
    basis: fc.constant('trailing'),
    quantity,
    calibre,
    isPerFirearm: fc.boolean(),
    days: fc.integer({ min: 1, max: 8 })
  }),
  fc.record({ basis: fc.constant('stock'), quantity: fc.nat(400), calibre }),
  fc.record({
    basis: fc.constant('permit'),
    quantity: quantity.map(each => each * 2),
    calibre,
    from: fc.constantFrom(...DAYS.slice(0, 5)),
    to: fc.constantFrom(...DAYS.slice(5))
  })
);

const shuffled = <T>(items: T[]) =>
  fc.shuffledSubarray(items, { minLength: items.length });

/** A history, and the index of the same records as they might reach a device. */
const histories = fc
  .record({
    purchases: several(purchase, 9).map(all =>
      withIds(all).map((each, at) => ({
        ...each,
        enteredAt: new Date(at).toISOString()
      }))
    ),
    maintenance: several(
      atMoment(
        fc.record({
          firearmId,
          kind: fc.constant('Cleaning'),
          costCents: maybe(fc.nat(9999), 4)
        })
      ),
      6
    ).map(withIds),
    sessions: several(session, 12).map(withIds),
    limits: several(limit, 5).map(withIds)
  })
  .chain((history: History) =>
    fc
      .record({
        purchases: shuffled(history.purchases),
        maintenance: shuffled(history.maintenance),
        sessions: shuffled(history.sessions)
      })
      .map(
        ({ sessions, ...records }): { history: History; index: GearIndex } => ({
          history,
          index: buildIndex(
            {
              ...records,
              ammo: Object.entries(CALIBRES).map(([id, name]) => ({
                id,
                name,
                calibre: name
              })),
              firearms: FIREARM_IDS.map(id => ({
                ...PISTOL,
                id,
                serviceIntervals: [
                  { kind: 'Cleaning', everyRounds: 60, since: '2026-01-01' }
                ]
              })),
              licences: [licence({ extraLimits: history.limits })]
            },
            sessions
          )
        })
      )
  );

test("each day's stock and the rounds since a service equal a plain ledger's", () => {
  fc.assert(
    fc.property(histories, ({ history, index }) => {
      const { stocksByDay, sinceService } = keepStockLedger(history);

      for (const date of DAYS) {
        assert.deepEqual(
          history.purchases.map(lot => getStock(index, lot, date)),
          stocksByDay.get(date)
        );
      }

      for (const firearm of index.firearms.values()) {
        assert.equal(
          listServiceStandings(index, firearm, LAST_DAY)[0]?.roundsSince,
          sinceService.get(firearm.id)
        );
      }
    }),
    SEED
  );
});

test("costs equal a plain ledger's, and add up to the cent", () => {
  fc.assert(
    fc.property(histories, ({ history, index }) => {
      const { ammoCents, payments } = keepStockLedger(history);
      const { getTotal, unspreadCents } = buildCostLedger(index);
      const byDay = DAYS.map(date => getTotal({ from: date, to: date }));

      for (const each of history.sessions) {
        const cost = getSessionCost(index, each);
        const ammo = ammoCents.get(each) ?? NaN;
        const upkeep = sumBy(
          payments,
          ({ cents, rounds }) =>
            (cents * rounds.filter(own => own === each).length) /
            (rounds.length || 1)
        );

        assert.equal(cost.ammoCents === null, Number.isNaN(ammo));
        assert.ok(Math.abs((cost.ammoCents ?? 0) - (ammo || 0)) < 1e-6);
        assert.ok(Math.abs(cost.upkeepCents - upkeep) < 1);
      }

      assert.ok(
        Math.abs(
          sumBy(byDay, each => each.ammoCents) -
            sumBy([...ammoCents.values()], cents => cents || 0)
        ) < 1e-6
      );
      assert.equal(
        sumBy(byDay, each => each.upkeepCents) + unspreadCents,
        sumBy(history.maintenance, each => each.costCents ?? 0)
      );
    }),
    SEED
  );
});

test("excesses and the allowance of any next purchase equal a plain ledger's", () => {
  fc.assert(
    fc.property(histories, purchase, ({ history, index }, fields) => {
      const { purchases, limits } = history;
      const next: Purchase = { ...fields, id: 'next' };
      const { over, getRoom, listCovering, chooseLimits } =
        keepQuotaLedger(history);
      const stocks = keepStockLedger(history).stocksByDay.get(next.date) ?? [];
      const excesses = findExcesses(index);
      const listCaps = (lot: Purchase) =>
        listCovering(lot).filter(
          ({ basis }) => basis === 'stock' && !lot.isUsedAtRange
        );
      const rooms = [
        ...chooseLimits(next).map(each => getRoom(each, next)),
        ...listCaps(next).map(cap =>
          purchases.reduce(
            (room, lot, at) =>
              room -
              (listCaps(lot).includes(cap) ? Math.max(0, stocks[at] ?? 0) : 0),
            cap.quantity
          )
        )
      ];

      assert.deepEqual(
        purchases.map(({ id }) => excesses.get(id)?.rounds ?? 0),
        purchases.map(({ id }) => over.get(id))
      );
      assert.equal(
        getAllowance(index, licence({ extraLimits: limits }), next)?.allowed,
        rooms.length > 0 ? Math.max(0, Math.min(...rooms)) : undefined
      );
    }),
    SEED
  );
});
