import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countSessionsToAssign, isInUse } from '../../src/gear/gear-index';
import { getNextEntryTime } from '../../src/gear/gear-records';
import { lastUsedGear } from '../../src/gear/last-used-gear';
import { compareLots } from '../../src/gear/lot-comparison';
import { currentGear } from '../../src/gear/lots';
import { listSightSteps } from '../../src/gear/sight-log';
import { percentOfSoundSpeed, getVelocityBand } from '../../src/gear/velocity';
import { buildIndex, firing, PISTOL, purchase, RIMFIRE } from './fixtures';

const disciplineCode = '25m-pistol' as const;

test('acceptance check 9: 320 m/s is transonic', () => {
  assert.deepEqual([314, 314.7, 320, 360.2, 361].map(getVelocityBand), [
    'subsonic',
    'transonic',
    'transonic',
    'transonic',
    'supersonic'
  ]);
  assert.equal(Math.round(percentOfSoundSpeed(320)), 93);
});

test('sessions are asked only for the kinds of gear that the shooter logs', () => {
  const sessions = [
    firing('2026-01-01', 60),
    firing('2026-01-02', 60, { firearmId: undefined }),
    firing('2026-01-03', 0, { firearmId: undefined })
  ];

  assert.deepEqual(
    [{}, { ammo: [] }, { ammo: [], firearms: [] }].map(records =>
      countSessionsToAssign(buildIndex(records, sessions))
    ),
    [2, 1, 0]
  );
});

test("net clicks restart at a new zero, in the order of the day's entries", () => {
  const entry = { firearmId: PISTOL.id, date: '2026-01-01' };
  const sights = [
    { ...entry, id: 'a', sequence: 3, clicksH: -1, clicksV: 4 },
    { ...entry, id: 'b', sequence: 2, clicksH: 1, clicksV: 0, isZero: true },
    { ...entry, id: 'c', sequence: 1, clicksH: 3, clicksV: -2 }
  ];
  const steps = listSightSteps(
    buildIndex({ sights }).sightsByFirearm.get(PISTOL.id) ?? []
  );

  assert.deepEqual(
    steps.map(({ net }) => [net.clicksH, net.clicksV]),
    [
      [3, -2],
      [0, 0],
      [-1, 4]
    ]
  );
});

test("a correction follows that day's zero, even from a device whose clock is behind", () => {
  const entry = { firearmId: PISTOL.id, date: '2026-01-01', clicksV: 0 };
  const zero = {
    ...entry,
    id: 'b',
    clicksH: 1,
    isZero: true,
    enteredAt: '2026-01-01T10:00:00Z'
  };
  const enteredAt = getNextEntryTime([zero], Date.parse('2026-01-01T09:00Z'));
  const { sightsByFirearm } = buildIndex({
    sights: [zero, { ...entry, id: 'a', clicksH: 3, enteredAt }]
  });

  assert.equal(
    listSightSteps(sightsByFirearm.get(PISTOL.id) ?? []).at(-1)?.net.clicksH,
    3
  );
});

test('a session takes the gear last used for its discipline on or before its day', () => {
  const sessions = [
    { ...firing('2026-03-01', 60, { ammoLotId: 'new' }), disciplineCode },
    { ...firing('2026-01-01', 60, { ammoLotId: 'old' }), disciplineCode },
    { ...firing('2026-04-01', 60, { firearmId: 'revolver' }), disciplineCode },
    {
      ...firing('2026-02-01', 60, { firearmId: 'air' }),
      disciplineCode: '10m-air-pistol' as const
    }
  ];
  const on = (day: string) => lastUsedGear(sessions, { disciplineCode, day });

  assert.deepEqual(on('2025-12-31'), {});
  assert.deepEqual(on('2026-02-28'), {
    firearmId: PISTOL.id,
    ammoLotId: 'old'
  });
  assert.deepEqual(on('2026-03-01'), {
    firearmId: PISTOL.id,
    ammoLotId: 'new'
  });
  assert.deepEqual(on('2026-04-02'), { firearmId: 'revolver' });
});

test("a new session drops archived gear and takes today's price", () => {
  const lot = purchase('2026-01-01', 50, {
    isArchived: true,
    totalPriceCents: 500
  });
  const index = buildIndex({
    firearms: [{ ...PISTOL, isArchived: true }],
    ammo: [{ ...RIMFIRE, pricePerRound: 0.3 }],
    purchases: [lot]
  });

  assert.deepEqual(
    currentGear(index, { firearmId: PISTOL.id, ammoLotId: lot.id }),
    {
      firearmId: undefined,
      ammoLotId: undefined,
      ammoProfileId: RIMFIRE.id,
      pricePerRound: 0.3
    }
  );
});

test('gear that history names is in use', () => {
  const lot = purchase('2026-01-01', 50);
  const uses = (index: ReturnType<typeof buildIndex>) => [
    isInUse(index, 'firearms', PISTOL.id),
    isInUse(index, 'ammo', RIMFIRE.id),
    isInUse(index, 'purchases', lot.id),
    isInUse(index, 'licences', 'licence')
  ];

  assert.deepEqual(uses(buildIndex({})), [false, false, false, false]);
  assert.deepEqual(
    uses(
      buildIndex({ purchases: [lot] }, [
        firing('2026-01-02', 1, { ammoLotId: lot.id })
      ])
    ),
    [true, true, true, true]
  );
});

function group(
  ammoLotId: string,
  positionedShots: number,
  meanRadiusMm: number,
  firearmId = PISTOL.id
) {
  return {
    ...firing('2026-03-01', positionedShots, { firearmId, ammoLotId }),
    disciplineCode,
    positionedShots,
    meanRadiusMm
  };
}

test("a lot's mean radius weighs each session by its shots", () => {
  const [comparison] = compareLots(buildIndex({}), [
    group('a', 60, 10),
    group('a', 20, 14),
    group('a', 3, 1),
    group('b', 20, 2)
  ]);

  assert.deepEqual(comparison?.lots, [
    { lotId: 'a', shots: 80, meanRadiusMm: 11, hasEnoughShots: true },
    { lotId: 'b', shots: 20, meanRadiusMm: 2, hasEnoughShots: false }
  ]);
  assert.equal(comparison.bestLotId, null);
});

test('a session that names a spent lot is a group of the lot that gave most of its rounds', () => {
  const [old, next] = [
    purchase('2026-01-01', 100),
    purchase('2026-02-01', 500)
  ];
  const sessions = [10, 10, 20, 20].map((radius, at) => ({
    ...group(old.id, 60, radius),
    shotAt: at
  }));
  const index = buildIndex({ purchases: [old, next] }, sessions);

  assert.deepEqual(
    compareLots(index, sessions)[0]?.lots.map(lot => [
      lot.lotId,
      lot.meanRadiusMm
    ]),
    [
      [old.id, 10],
      [next.id, 20]
    ]
  );
});

test('a lot is called best only when its lead is beyond chance, from the same firearm', () => {
  const best = (...groups: ReturnType<typeof group>[]) =>
    compareLots(buildIndex({}), groups)[0]?.bestLotId;

  assert.equal(best(group('a', 60, 10), group('b', 60, 11)), null);
  assert.equal(best(group('a', 600, 10), group('b', 600, 11)), 'a');
  assert.equal(
    best(group('a', 600, 10), group('b', 600, 20, 'revolver')),
    null
  );
});
