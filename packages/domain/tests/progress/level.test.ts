import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BUILT_IN } from '../../src/disciplines/built-in';
import { getFullMatch } from '../../src/progress/course';
import { getAverageNeeded, getLevel, LEVELS } from '../../src/progress/level';
import { buildResults, scored } from './sessions';
import type { Results } from '../../src/progress/results';
import type { Session } from '../../src/schemas/session.schema';
import { summariseSession } from '../../src/sessions/session-summary';
import { buildSession, buildShots, times } from '../support/build-session';

const readLevel = (results: Results) =>
  getLevel(results, BUILT_IN['10m-air-pistol']);

const levelAfter = (totals: number[], shots = 60) =>
  readLevel(
    buildResults(
      totals.map((total, at) => scored(`s${at}`, at, total, { shots }))
    )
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
  assert.equal(level.average?.total, 563.9);
});

test('each session is held to its own maximum', () => {
  assert.equal(levelAfter([186, 186, 186], 20)?.percent, 93);
  assert.equal(
    readLevel(
      buildResults([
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
    getAverageNeeded(LEVELS[3], getFullMatch(BUILT_IN['10m-air-pistol'])),
    564
  );
  assert.equal(
    getAverageNeeded(LEVELS[3], getFullMatch(BUILT_IN['10m-air-rifle'])),
    614.8
  );
});

function repeatThrice(session: Session) {
  return readLevel(
    buildResults(['a', 'b', 'c'].map(id => summariseSession(id, session)))
  );
}

test('an Air Pistol 597.0 whose whole rings make 570 is Elite', () => {
  const shots = buildShots(
    [...times(30, 10.4), ...times(30, 9.5)].map(value => ({
      value,
      hasDecimal: true
    }))
  );
  const level = repeatThrice(buildSession(shots, { scoring: 'decimal' }));

  assert.deepEqual(
    [level?.band.name, level?.percent, level?.average?.total],
    ['elite', 95, 570]
  );
});

test('decimal totals without shots give a level, but no average out of 600', () => {
  const level = repeatThrice(
    buildSession([], {
      scoring: 'decimal',
      totalsBy: 'session',
      totals: [{ shots: 60, total: 597 }]
    })
  );

  assert.deepEqual([level?.percent, level?.average], [91.2, undefined]);
});
