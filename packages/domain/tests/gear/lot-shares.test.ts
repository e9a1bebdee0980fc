import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sumBy } from 'es-toolkit/math';
import fc from 'fast-check';
import { getSessionCost } from '../../src/costs/session-cost';
import { listLotGroups } from '../../src/gear/lot-groups';
import {
  correctPrice,
  listSessionsAtPrice
} from '../../src/gear/price-correction';
import { getStock } from '../../src/gear/stock';
import { summariseSession } from '../../src/sessions/session-summary';
import { buildSession, buildShots, times } from '../support/build-session';
import {
  buildIndex,
  firing,
  LAST_DAY,
  purchase,
  RIMFIRE,
  SEED
} from './fixtures';

const CHEAP = purchase('2026-01-01', 100, { totalPriceCents: 1200 });
const DEAR = purchase('2026-01-02', 100, { totalPriceCents: 2000 });
const purchases = [CHEAP, DEAR];

const summarise = (...session: Parameters<typeof buildSession>) =>
  summariseSession('split', buildSession(...session));

test('25 rounds at 0.12 and 40 at 0.20 cost 11.00, and leave each lot', () => {
  const session = summarise(buildShots(times(60, 9)), {
    extraWarmupRounds: 5,
    ammoLotId: CHEAP.id,
    otherLots: [{ ammoLotId: DEAR.id, rounds: 40 }]
  });
  const index = buildIndex({ purchases }, [session]);

  assert.equal(getSessionCost(index, session).ammoCents, 1100);
  assert.deepEqual(
    purchases.map(lot => getStock(index, lot, LAST_DAY)),
    [75, 60]
  );
});

test('a lot test gives each lot the group of its own shots, around their own centre', () => {
  const spread = (centre: number, radius: number) =>
    times(10, 0).map((_, at) => ({
      xMm: centre + (at % 2 ? radius : -radius),
      yMm: 0
    }));

  for (const part of [{ series: [2] }, { rounds: 10 }]) {
    const session = summarise(buildShots([...spread(0, 4), ...spread(20, 2)]), {
      extraWarmupRounds: 5,
      ammoLotId: CHEAP.id,
      otherLots: [{ ammoLotId: DEAR.id, ...part }]
    });

    assert.deepEqual(
      listLotGroups(buildIndex({ purchases }, [session]), [session]).map(
        group => [group.lotId, group.positionedShots, group.meanRadiusMm]
      ),
      [
        [CHEAP.id, 10, 4],
        [DEAR.id, 10, 2]
      ]
    );
  }
});

test('series totals are split by their numbers, across a gap', () => {
  const { lotShares } = summarise([], {
    totals: [
      { shots: 10, total: 90 },
      { shots: 5, total: 40, seriesNo: 3 }
    ],
    otherLots: [{ series: [2] }, { series: [3] }]
  });

  assert.deepEqual(
    lotShares?.map(share => share.rounds),
    [10, 0, 5]
  );
});

test('the shares add up to the rounds fired, whatever the lots claim', () => {
  const part = fc.oneof(
    fc.record({ rounds: fc.integer({ min: 1, max: 60 }) }),
    fc.record({
      series: fc.array(fc.integer({ min: 1, max: 8 }), { minLength: 1 })
    })
  );

  fc.assert(
    fc.property(
      fc.nat(60),
      fc.nat(9),
      fc.array(part, { minLength: 1 }),
      (shots, extra, otherLots) => {
        const { lotShares = [] } = summarise(buildShots(times(shots, 9)), {
          extraWarmupRounds: extra,
          unscoredRounds: extra,
          otherLots
        });

        assert.equal(
          sumBy(lotShares, share => share.rounds),
          shots + 2 * extra
        );
      }
    ),
    SEED
  );
});

test('a corrected price reaches only what kept the wrong one', () => {
  const wrong = { ammoProfileId: RIMFIRE.id, pricePerRound: 18 };
  const sessions = [
    firing('2026-02-01', 10, wrong),
    firing('2026-02-02', 10, { ...wrong, pricePerRound: 0.15 }),
    firing('2026-02-03', 10, { ...wrong, ammoProfileId: 'other' })
  ];
  const index = buildIndex({ purchases }, sessions);
  const profile = { id: RIMFIRE.id, pricePerRound: 18 };
  const split = (pricePerRound: number) => ({
    ammoLotId: CHEAP.id,
    otherLots: [{ ...wrong, pricePerRound, rounds: 5 }]
  });

  assert.deepEqual(listSessionsAtPrice(index, profile), [sessions[0]?.id]);
  assert.deepEqual(correctPrice(index, split(18), profile, 0.18), split(0.18));
});
