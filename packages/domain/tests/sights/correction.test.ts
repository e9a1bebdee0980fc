import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { ClickValue } from '../../src/schemas/firearm.schema';
import { findSightCorrection } from '../../src/sights/correction';

const TWO_MM: ClickValue = {
  unit: 'mm',
  horizontal: 2,
  vertical: 2,
  atDistanceM: 10
};

function clicks(xMm: number, yMm: number, click = TWO_MM, distanceM = 10) {
  const { clicksH, clicksV } = findSightCorrection(
    { xMm, yMm },
    click,
    distanceM
  );

  return [clicksH, clicksV];
}

test('the correction opposes the offset in all four quadrants', () => {
  assert.deepEqual(clicks(6, 4), [-3, -2]);
  assert.deepEqual(clicks(-6, 4), [3, -2]);
  assert.deepEqual(clicks(-6, -4), [3, 2]);
  assert.deepEqual(clicks(6, -4), [-3, 2]);
});

test('a click given at another distance is scaled to the one shot at', () => {
  const click: ClickValue = {
    unit: 'mm',
    horizontal: 10,
    vertical: 5,
    atDistanceM: 25
  };

  assert.deepEqual(clicks(40, -40, click, 25), [-4, 8]);
  assert.deepEqual(clicks(40, -40, click, 50), [-2, 4]);
  assert.deepEqual(clicks(40, -40, click, 10), [-10, 20]);
});

test('at 50 m a quarter MOA is 3.64 mm and a tenth of a mrad is 5 mm', () => {
  assert.deepEqual(
    clicks(-36.4, 364, { unit: 'moa', horizontal: 0.25, vertical: 0.25 }, 50),
    [10, -100]
  );
  assert.deepEqual(
    clicks(-15, 25, { unit: 'mrad', horizontal: 0.1, vertical: 0.1 }, 50),
    [3, -5]
  );
});

test('less than half a click is none, and halves round alike on both sides', () => {
  assert.deepEqual(clicks(0.9, 0), [0, 0]);
  assert.deepEqual(clicks(3, -3), [-2, 2]);
});
