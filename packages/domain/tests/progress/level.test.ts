import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BUILT_IN } from '../../src/disciplines/built-in';
import { fullMatchOf } from '../../src/progress/course';
import {
  averageAt,
  averageNeeded,
  levelOf,
  LEVELS
} from '../../src/progress/level';
import { resultsOf, scored } from './sessions';

const levelAfter = (totals: number[], shots = 60) =>
  levelOf(
    resultsOf(totals.map((total, at) => scored(`s${at}`, at, total, { shots })))
  );
const tenOf = (total: number) => new Array<number>(10).fill(total);

test('fewer than three sessions give no level', () => {
  assert.equal(levelAfter([600, 600]), undefined);
  assert.equal(levelAfter([600, 600, 600])?.band.name, 'elite');
});

test('80, 88 and 94 belong to the higher level', () => {
  assert.deepEqual(
    [479, 480, 527, 528, 563, 564].map(
      total => levelAfter(tenOf(total))?.band.name
    ),
    [
      'beginner',
      'development',
      'development',
      'competition',
      'competition',
      'elite'
    ]
  );
});

test('a point short of Elite never reads as 94%', () => {
  const level = levelAfter([...tenOf(564), 563]);

  assert.ok(level);
  assert.equal(level.percent, 93.9);
  assert.equal(level.next?.name, 'elite');
  assert.equal(
    averageAt(level, fullMatchOf(BUILT_IN['10m-air-pistol'])),
    563.9
  );
});

test('each session is held to its own maximum', () => {
  assert.equal(levelAfter([186, 186, 186], 20)?.percent, 93);
  assert.equal(
    levelOf(
      resultsOf([
        scored('a', 0, 100, { shots: 10 }),
        scored('b', 1, 480),
        scored('c', 2, 540)
      ])
    )?.percent,
    90
  );
});

test('only the last ten by shooting date count', () => {
  assert.equal(levelAfter([100, ...tenOf(564)])?.percent, 94);
});

test('the next level is given as a match average', () => {
  assert.equal(
    averageNeeded(LEVELS[3], fullMatchOf(BUILT_IN['10m-air-pistol'])),
    564
  );
  assert.equal(
    averageNeeded(LEVELS[3], fullMatchOf(BUILT_IN['10m-air-rifle'])),
    614.8
  );
});
