import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  fitEllipse,
  measureExtremeSpread,
  measureGroup
} from '../../src/analysis/group';

const along = (...steps: number[]) =>
  steps.map(step => ({ xMm: 0.3 * step, yMm: 0.4 * step }));

test('three shots in a line give a flat ellipse along that line', () => {
  const ellipse = fitEllipse(measureGroup(along(0, 10, 20))!)!;

  assert.equal(ellipse.semiMajorMm.toFixed(6), '10.000000');
  assert.equal(ellipse.semiMinorMm.toFixed(6), '0.000000');
  assert.equal(ellipse.majorAxisDeg.toFixed(2), '53.13');
  assert.equal(measureExtremeSpread(along(0, 10, 20)), 10);
});

test('too few shots give no figure rather than zero', () => {
  assert.equal(measureGroup([]), null);
  assert.equal(measureExtremeSpread(along(1)), null);
  assert.equal(fitEllipse(measureGroup(along(1, 2))!), null);
});
