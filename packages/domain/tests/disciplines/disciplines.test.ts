import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BUILT_IN } from '../../src/disciplines/built-in';
import {
  bestShotTenths,
  fullMatchShots
} from '../../src/disciplines/disciplines';

test('each discipline has its full match and maximum', () => {
  const maxima = Object.keys(BUILT_IN).map(code => {
    const discipline = BUILT_IN[code];

    return [
      code,
      (fullMatchShots(discipline) *
        bestShotTenths(discipline, discipline.scoring)) /
        10
    ];
  });

  assert.deepEqual(Object.fromEntries(maxima), {
    '10m-air-pistol': 600,
    '10m-air-rifle': 654,
    '25m-pistol': 600,
    '25m-standard-pistol': 600,
    '25m-centre-fire': 600,
    '25m-rapid-fire': 600,
    '50m-pistol': 600,
    '50m-rifle-prone': 654,
    '50m-rifle-3p': 600,
    'bench-rest-50m': 250,
    'bench-rest-25m': 250,
    'f-class-50m': 300,
    'f-class-100m': 300,
    '25m-9mm-pistol': 600,
    '10m-air-pistol-final': 261.6,
    '10m-air-rifle-final': 261.6,
    '300m-rifle-prone': 600,
    '300m-rifle-3p': 600
  });
});
