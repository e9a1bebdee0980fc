import assert from 'node:assert/strict';
import { test } from 'node:test';
import { makeSession } from '@shooting/testing/sample/session-fields';
import { BUILT_IN } from '../../src/disciplines/built-in';
import { buildHeatMap } from '../../src/progress/heat-map';
import { packShots } from '../../src/sessions/packed-shots';
import { summariseSession } from '../../src/sessions/session-summary';
import type { Shot } from '../../src/sessions/shot';
import { buildResults, scored } from './sessions';
import { getCourse } from '../../src/progress/course';
import { NO_FILTER } from '../../src/progress/filters';
import { buildSession, buildShots, times } from '../support/build-session';

function buildHeat(...shots: Partial<Shot>[]) {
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

  return buildHeatMap(buildResults([session])) ?? assert.fail('No heat map.');
}

test('a shot high and right is hottest high and right, and warm-up is left out', () => {
  const warmup = { xMm: -20, yMm: -20, isWarmup: true };
  const { density, side, cellMm, drawnShots } = buildHeat(warmup, warmup, {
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
  const heat = buildHeat(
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
  const results = buildResults(
    [scored('a', 0, 380, { disciplineCode, shots: 40, radiusMm: 20 })],
    disciplineCode
  );

  assert.deepEqual(
    buildHeatMap(results)?.faces.map(
      face => buildHeatMap(results, NO_FILTER, face)?.drawnShots
    ),
    [30, 10]
  );
});

test('a shot on the edge of the face is in view, and warms nothing on the far side', () => {
  const { density, side, cellMm, reachMm } = buildHeat({ xMm: 77, yMm: 0 });
  const warmColumns = density.flatMap((value, cell) =>
    value > 0 ? (cell % side) - (side - 1) / 2 : []
  );

  assert.ok(reachMm > 77);
  assert.ok(warmColumns.every(column => Math.abs(column * cellMm - 77) < 5));
});

test('the map opens on the face that has positions', () => {
  const disciplineCode = '25m-pistol';
  const shots = buildShots(
    [...times(30, 9), ...times(30, { xMm: 5, yMm: 5 })],
    5
  );
  const results = buildResults(
    [summariseSession('a', buildSession(shots, { disciplineCode }))],
    disciplineCode
  );

  assert.equal(buildHeatMap(results)?.face, '25m-rapid');
});

test('a stage has its own map, even on a face that it shares', () => {
  const disciplineCode = '25m-standard-pistol';
  const heat = buildHeatMap(
    buildResults(
      [scored('a', 0, 565, { disciplineCode, radiusMm: 20 })],
      disciplineCode
    ),
    {
      ...NO_FILTER,
      course: getCourse(BUILT_IN[disciplineCode], 'whole', [0, 20, 0])
    }
  );

  assert.deepEqual([heat?.drawnShots, heat?.zones[1]?.shots], [20, 5]);
});
