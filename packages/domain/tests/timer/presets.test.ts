import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SAMPLE_DISCIPLINE } from '@shooting/testing/sample/sample-discipline';
import { BUILT_IN } from '../../src/disciplines/built-in';
import { resolveOwnDiscipline } from '../../src/disciplines/catalogue';
import type { Discipline } from '../../src/disciplines/disciplines';
import { getUsualCourse } from '../../src/entry/entry-course';
import { toJson } from '../../src/json';
import { upgradeLocalValue } from '../../src/migrations/upgrade-local-value';
import { createSetup } from '../../src/timer/presets';
import { buildProgramme } from '../../src/timer/programme';
import {
  countSeriesBegun,
  finishRun,
  readRun,
  startRun
} from '../../src/timer/run';
import { EVERY_SETUP, SETUPS } from './setups';

/** The seconds of each firing time; a sighting series is marked. */
const listFiringTimes = (discipline: Discipline) =>
  buildProgramme(toJson(createSetup(discipline, 'whole')))
    .filter(({ call }) => call === 'fire')
    .map(
      ({ durationMs, isSighting }) =>
        `${isSighting ? 's' : ''}${durationMs / 1000}`
    )
    .join(' ');

test('every preset covers the series of its course', () => {
  for (const setup of EVERY_SETUP) {
    assert.equal(
      buildProgramme(setup).at(-1)?.seriesNo,
      getUsualCourse(
        setup.discipline,
        typeof setup.part === 'number' ? setup.part : null
      ).seriesCount
    );
  }
});

test('each kind of discipline gets its own times, the user’s too', () => {
  assert.equal(
    listFiringTimes(BUILT_IN['25m-rapid-fire']),
    's8 8 8 6 6 4 4 s8 8 8 6 6 4 4'
  );
  assert.equal(
    listFiringTimes(BUILT_IN['25m-9mm-pistol']),
    `s150${' 150'.repeat(6)} s20${' 20'.repeat(6)}`
  );
  assert.equal(
    listFiringTimes(BUILT_IN['10m-air-rifle-final']),
    `250 250${' 50'.repeat(14)}`
  );
  assert.equal(listFiringTimes(BUILT_IN['50m-rifle-3p']), '5400');
  assert.equal(listFiringTimes(BUILT_IN['f-class-50m']), '1800 1800');
  assert.equal(listFiringTimes(BUILT_IN['bench-rest-50m']), '1200');
  assert.equal(
    listFiringTimes(resolveOwnDiscipline('own', SAMPLE_DISCIPLINE)),
    's90 90 90'
  );
});

test('a series can be entered once it is fired, and a sighting series never', () => {
  const run = startRun({ ...SETUPS['standard-10s'], hasSighters: true }, 0);

  assert.deepEqual(
    [0, 420, 470, 540].map(second =>
      countSeriesBegun(readRun(run, second * 1000))
    ),
    [0, 0, 0, 1]
  );
  assert.equal(countSeriesBegun(readRun(finishRun(run, 1), 1)), 4);
});

test('a run that release 0.2 stored goes on', () => {
  for (const [presetId, setup] of Object.entries(SETUPS)) {
    assert.deepEqual(
      upgradeLocalValue('timer-run', { presetId, stepIndex: 3 }),
      { ...setup, stepIndex: 3 }
    );
  }
});
