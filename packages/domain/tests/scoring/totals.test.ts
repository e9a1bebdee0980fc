import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countRings, sumShots, listZones } from '../../src/scoring/totals';
import { buildShots, times } from '../support/build-session';

test('whole rings drop each decimal before adding', () => {
  const shots = buildShots([9.9, 9.9, 10.1]);

  assert.equal(sumShots(shots, 'whole'), 28);
  assert.equal(sumShots(shots, 'decimal'), 29.9);
});

test('zones run from the inner ten outward and skip rings that the face lacks', () => {
  const zones = listZones(
    countRings(
      buildShots([{ value: 10.6, isX: true }, 10, ...times(5, 9.9), 0]),
      10
    ),
    5
  );

  assert.deepEqual(
    zones.map(zone => zone.ring),
    ['X', 10, 9, 8, 7, 6, 5, 0]
  );
  assert.deepEqual(
    zones.map(zone => zone.percent),
    [12.5, 12.5, 62.5, 0, 0, 0, 0, 12.5]
  );
  assert.deepEqual(
    zones.map(zone => zone.cumulativePercent),
    [12.5, 25, 87.5, 87.5, 87.5, 87.5, 87.5, 100]
  );
});
