import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HEAT_REACH, HEAT_SIDE } from '../../src/progress/heat-cells';
import { facesOf, heatMapOf } from '../../src/progress/heat-map';
import { packShots } from '../../src/sessions/packed-shots';
import { summariseSession } from '../../src/sessions/session-summary';
import type { Shot } from '../../src/sessions/shot';
import { resultsOf, scored } from './sessions';

function heatOf(...shots: Partial<Shot>[]) {
  const session = summariseSession('id', {
    disciplineCode: '10m-air-pistol',
    date: '2026-06-01T10:00:00Z',
    day: '2026-06-01',
    source: 'manual',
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
  });

  return heatMapOf(resultsOf([session]), '10m-air-pistol');
}

test('a shot high and right is hottest high and right, and warm-up is left out', () => {
  const warmup = { xMm: -20, yMm: -20, isWarmup: true };
  const { density, cellMm, drawnShots } = heatOf(warmup, warmup, {
    xMm: 10,
    yMm: 5
  });
  const hottest = density.indexOf(1);

  assert.equal(drawnShots, 1);
  assert.equal((hottest % HEAT_SIDE) - HEAT_REACH, Math.round(10 / cellMm));
  assert.equal(
    HEAT_REACH - Math.floor(hottest / HEAT_SIDE),
    Math.round(5 / cellMm)
  );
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
    facesOf(disciplineCode).map(face => heatMapOf(results, face).drawnShots),
    [30, 10]
  );
});
