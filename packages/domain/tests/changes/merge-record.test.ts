import assert from 'node:assert/strict';
import { test } from 'node:test';
import { makeSession } from '@shooting/testing/sample/session-fields';
import { listDifferences, mergeRecord } from '../../src/changes/merge-record';
import type { Side } from '../../src/changes/merger';
import { withUnknownFields } from '../../src/changes/unknown-fields';
import { toJson } from '../../src/json';
import type { Kind } from '../../src/schemas/kinds';
import type { Session } from '../../src/schemas/session.schema';
import { packShots } from '../../src/sessions/packed-shots';

const id = '00000000-0000-4000-8000-000000000001';
const PISTOL = { name: 'Steyr', calibre: '4.5 mm', type: 'Air pistol' };
const since = '2026-01-01';
const cleaning = { kind: 'Cleaning', everyRounds: 500, since };
const spring = { kind: 'Spring', everyRounds: 5000, since };

function merge<T extends object>(
  kind: Kind,
  base: T,
  mine: object,
  theirs: object,
  winner?: Side
) {
  return toJson(
    mergeRecord(
      { kind, id },
      { base, mine: { ...base, ...mine }, theirs: { ...base, ...theirs } },
      winner
    )
  );
}

function typeShots(values: (number | null)[], seriesLength = 10): Session {
  const shots = values.flatMap((value, at) =>
    value === null
      ? []
      : {
          seriesNo: Math.floor(at / seriesLength) + 1,
          index: (at % seriesLength) + 1,
          value,
          hasDecimal: false,
          isX: false,
          isWarmup: false
        }
  );

  return toJson({
    ...makeSession({}),
    capture: { via: 'manual', shots: packShots(shots), seriesLength }
  });
}

test('a new name and an opening count from elsewhere both survive', () => {
  assert.deepEqual(
    merge('firearms', PISTOL, { name: 'Evo' }, { openingRoundCount: 12_000 }),
    {
      merged: { ...PISTOL, name: 'Evo', openingRoundCount: 12_000 },
      clashes: []
    }
  );
});

test('one field changed twice clashes, and the rest merges for either winner', () => {
  assert.deepEqual(
    merge('firearms', PISTOL, { name: 'A', type: '' }, { name: 'B' }, 'theirs'),
    {
      merged: { ...PISTOL, name: 'B', type: '' },
      clashes: [{ path: ['name'], mine: 'A', theirs: 'B' }]
    }
  );
});

test('a list item is found after the other side has removed the one before it', () => {
  const edited = { ...spring, everyRounds: 6000 };
  const added = { kind: 'Seal', everyDays: 365, since };

  assert.deepEqual(
    merge(
      'firearms',
      { ...PISTOL, serviceIntervals: [cleaning, spring] },
      { serviceIntervals: [cleaning, edited, added] },
      { serviceIntervals: [{ ...spring, everyDays: 30 }] }
    ),
    {
      merged: {
        ...PISTOL,
        serviceIntervals: [{ ...edited, everyDays: 30 }, added]
      },
      clashes: []
    }
  );
});

test('a click size is not carried into another unit', () => {
  const clickValue = { unit: 'moa', horizontal: 0.25, vertical: 0.25 };
  const { clashes } = merge(
    'firearms',
    { ...PISTOL, clickValue },
    { clickValue: { ...clickValue, vertical: 0.5 } },
    { clickValue: { ...clickValue, unit: 'mrad' } }
  );

  assert.deepEqual(
    clashes.map(({ path }) => path),
    [['clickValue']]
  );
});

test('changes that are valid only apart clash, and either answer is valid', () => {
  const base = {
    class: 'F',
    number: '1',
    issueDate: '2025-01-01',
    expiryDate: '2028-01-01'
  };
  const mine = { expiryDate: '2026-01-01', number: '2' };
  const theirs = { issueDate: '2027-01-01' };
  const won = merge('licences', base, mine, theirs);

  assert.equal(won.clashes.length, 2);
  assert.deepEqual(won.merged, { ...base, ...mine });
  assert.deepEqual(merge('licences', base, mine, theirs, 'theirs').merged, {
    ...base,
    ...theirs,
    number: '2'
  });
});

test('a corrected shot and five added elsewhere make ten', () => {
  assert.deepEqual(
    merge(
      'sessions',
      typeShots([9, 9, 9, 9, 9]),
      typeShots([9, 7, null, 9, 9]),
      typeShots([9, 9, 9, 9, 9, 8, 8, 8, 8, 8])
    ),
    { merged: typeShots([9, 7, null, 9, 9, 8, 8, 8, 8, 8]), clashes: [] }
  );
});

test('a correction is never laid onto a sheet of another layout', () => {
  const nines = new Array<number>(12).fill(9);
  const { clashes } = merge(
    'sessions',
    typeShots(nines),
    typeShots([...nines.slice(1), 7]),
    typeShots(nines, 5)
  );

  assert.deepEqual(
    clashes.map(({ path }) => path),
    [['capture']]
  );
});

test('totals merge by their number, and a gap stays a gap', () => {
  const totals = (...list: object[]) =>
    toJson(
      makeSession({
        totals: list.map(each => ({ shots: 10, total: 90, ...each }))
      })
    );

  assert.deepEqual(
    merge(
      'sessions',
      totals({}, {}, {}),
      totals({}, { seriesNo: 3 }),
      totals({}, {}, { total: 95 }, { total: 80 })
    ),
    {
      merged: totals({}, { seriesNo: 3, total: 95 }, { total: 80 }),
      clashes: []
    }
  );
});

test('shot roles merge by shot, also when one side clears its last', () => {
  const { merged } = merge(
    'sessions',
    { ...makeSession({ via: 'file' }), shotRoles: { 'a#0': 'warmup' } },
    { shotRoles: undefined },
    { shotRoles: { 'a#0': 'warmup', 'b#0': 'aside' } }
  );

  assert.deepEqual(merged.shotRoles, { 'b#0': 'aside' });
});

test('a lot and a profile chosen in two places are one choice', () => {
  const { merged, clashes } = merge(
    'sessions',
    typeShots([9]),
    { ammoLotId: id },
    { ammoProfileId: id, pricePerRound: 0.02 }
  );

  assert.equal(clashes.length, 3);
  assert.deepEqual(merged, { ...typeShots([9]), ammoLotId: id });
});

test('differences name the single shot and the single list item', () => {
  const listPaths = (kind: Kind, mine: object, theirs: object) =>
    listDifferences(kind, mine, theirs).map(({ path }) => path.join());

  assert.deepEqual(
    listPaths('sessions', typeShots([9, 7]), typeShots([9, 9, 8])),
    ['capture,shots,1.2', 'capture,shots,1.3']
  );
  assert.deepEqual(
    listPaths(
      'firearms',
      { ...PISTOL, serviceIntervals: [cleaning, spring] },
      { ...PISTOL, serviceIntervals: [cleaning] }
    ),
    ['serviceIntervals,1']
  );
});

test('unknown fields follow their object or list item, and go with it', () => {
  const stored = {
    ...PISTOL,
    grip: { size: 'M' },
    clickValue: { unit: 'moa', horizontal: 1, vertical: 1, turns: 4 },
    serviceIntervals: [
      { ...cleaning, oil: 'light' },
      { ...spring, part: 'A7' }
    ]
  };
  const edited = { ...spring, everyRounds: 1 };

  assert.deepEqual(
    withUnknownFields(
      'firearms',
      { ...PISTOL, serviceIntervals: [edited] },
      stored
    ),
    {
      ...PISTOL,
      grip: { size: 'M' },
      serviceIntervals: [{ ...edited, part: 'A7' }]
    }
  );
});
