import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { packShots, unpackShots } from '../../src/sessions/packed-shots';
import { anyShot } from '../support/any-shot';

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
    'BBAB.d.F.f.e.gB!',
    'BBABB.d.F.f.e.gB',
    'BBAB.d.ñ.f.e.gB'
  ]) {
    assert.throws(() => unpackShots(text), /damaged/, text);
  }
});
