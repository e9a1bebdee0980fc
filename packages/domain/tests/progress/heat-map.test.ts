import assert from 'node:assert/strict';
import { test } from 'node:test';
import { makeSession } from '@shooting/testing/sample/session-fields';
import { BUILT_IN } from '../../src/disciplines/built-in';
import { facesOf, heatMapOf } from '../../src/progress/heat-map';
import { packShots } from '../../src/sessions/packed-shots';
import { summariseSession } from '../../src/sessions/session-summary';
import type { Shot } from '../../src/sessions/shot';
import { resultsOf, scored } from './sessions';

function heatOf(...shots: Partial<Shot>[]) {
  const session = summariseSession(
    'id',
    makeSession({
      disciplineCode: '10m-air-pistol',
      date: '2026-06-01T10:00:00Z',
      day: '2026-06-01',
      via: 'manual',
      shots: packShots(
        shots.map((shot, at) => ({
          seriesNo: 1,
          index: at + 1,
          value: 9,
          hasDecimal: false,
          isX: false,
          isWarmup: false,
          ...shot
        }))
      )
    })
  );

  return heatMapOf(resultsOf([session]), '10m-air-pistol');
}

test('a shot high and right is hottest high and right, and warm-up is left out', () => {
  const warmup = { xMm: -20, yMm: -20, isWarmup: true };
  const { density, side, cellMm, drawnShots } = heatOf(warmup, warmup, {
    xMm: 10,
    yMm: 5
  });
  const hottest = density.indexOf(1);
  const centre = (side - 1) / 2;

  assert.equal(drawnShots, 1);
  assert.equal((hottest % side) - centre, Math.round(10 / cellMm));
  assert.equal(centre - Math.floor(hottest / side), Math.round(5 / cellMm));
});

test('zones count every shot from X outward, with or without a position', () => {
  const heat = heatOf(
    { value: 10, isX: true, xMm: 0, yMm: 0 },
    { value: 10 },
    { value: 9 },
    { value: 0, xMm: 900, yMm: 0 }
  );

  assert.deepEqual([heat.shots, heat.drawnShots], [4, 1]);
  assert.deepEqual(
    heat.zones.map(zone => [zone.ring, zone.percent, zone.cumulativePercent]),
    [
      ['X', 25, 25],
      [10, 25, 50],
      [9, 25, 75],
      ...[8, 7, 6, 5, 4, 3, 2, 1].map(ring => [ring, 0, 75]),
      [0, 25, 100]
    ]
  );
});

test('the two faces of 25m Pistol are never mixed', () => {
  const disciplineCode = '25m-pistol';
  const results = resultsOf(
    [scored('a', 0, 380, { disciplineCode, shots: 40, radiusMm: 20 })],
    disciplineCode
  );

  assert.deepEqual(
    facesOf(BUILT_IN[disciplineCode]).map(
      face => heatMapOf(results, face).drawnShots
    ),
    [30, 10]
  );
});

test('a shot on the edge of the face is in view, and warms nothing on the far side', () => {
  const { density, side, cellMm, reachMm } = heatOf({ xMm: 77, yMm: 0 });
  const warmColumns = density.flatMap((value, cell) =>
    value > 0 ? (cell % side) - (side - 1) / 2 : []
  );

  assert.ok(reachMm > 77);
  assert.ok(warmColumns.every(column => Math.abs(column * cellMm - 77) < 5));
});
