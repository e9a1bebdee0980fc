import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { packShots, unpackShots } from '../../src/sessions/packed-shots';

const millimetres = fc
  .integer({ min: -300_000, max: 300_000 })
  .map(hundredths => hundredths / 100);

const anyShot = fc
  .record({
    seriesNo: fc.nat(3),
    index: fc.nat(3),
    value: fc.nat(109).map(tenths => tenths / 10),
    hasDecimal: fc.boolean(),
    isX: fc.boolean(),
    isWarmup: fc.boolean(),
    stage: fc.constantFrom(undefined, 0, 2),
    position: fc.option(fc.tuple(millimetres, millimetres), { freq: 3 }),
    firedAt: fc.option(fc.integer({ min: 0, max: 4e12 }), {
      nil: undefined,
      freq: 3
    })
  })
  .map(({ position, ...shot }) => ({
    ...shot,
    xMm: position?.[0],
    yMm: position?.[1]
  }));

test('any shots come back as they were packed', () => {
  fc.assert(
    fc.property(fc.array(anyShot, { maxLength: 70 }), shots =>
      assert.deepEqual(unpackShots(packShots(shots)), shots)
    ),
    { seed: 2, numRuns: 500 }
  );
});

test('the format is fixed, because phones and servers store it', () => {
  const shot = {
    seriesNo: 1,
    index: 1,
    value: 10.4,
    hasDecimal: true,
    isX: true,
    isWarmup: false,
    stage: undefined,
    xMm: -0.16,
    yMm: 0.15,
    firedAt: 16
  };

  assert.equal(packShots([shot]), 'BBAB.d.F.f.e.gB');
});

test('damaged text is refused, and never makes a huge list', () => {
  for (const text of [
    '',
    'BBAB.d.F.f.e',
    'BBAB.d.F..e.gB',
    'BBAB.d.F.f.e.g',
    'BBA______B.d.F.f.e.gB',
    'BBAB.dd.F.f.e.gB',
    'BBAB.d.ñ.f.e.gB'
  ]) {
    assert.throws(() => unpackShots(text), /damaged/, text);
  }
});
