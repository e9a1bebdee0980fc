import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listPhaseChanges } from '../../src/timer/cues';
import { createSetup } from '../../src/timer/presets';
import { buildProgramme } from '../../src/timer/programme';
import { readRun, repeatSeries, startRun } from '../../src/timer/run';
import { SETUPS } from './setups';

const withSighters = (presetId: string) => ({
  ...SETUPS[presetId],
  hasSighters: true
});

/** The series that each unscored step comes before, its call and its seconds. */
function sightingSteps(presetId: string, calls: readonly string[]) {
  return buildProgramme(withSighters(presetId))
    .filter(({ isSighting, call }) => isSighting && calls.includes(call))
    .map(({ seriesNo, call, durationMs }) => [
      seriesNo,
      call,
      durationMs / 1000
    ]);
}

test('Standard Pistol has one sighting series of 150 s, whichever stages follow', () => {
  for (const presetId of ['standard-match', 'standard-10s'] as const) {
    assert.deepEqual(sightingSteps(presetId, ['preparation', 'fire']), [
      [1, 'preparation', 180],
      [1, 'fire', 150]
    ]);
  }
});

test('25m Pistol has a preparation and a sighting series before each stage', () => {
  assert.deepEqual(sightingSteps('pistol-match', ['preparation', 'fire']), [
    [1, 'preparation', 180],
    [1, 'fire', 240],
    [7, 'preparation', 180],
    ...Array.from({ length: 5 }, () => [7, 'fire', 3])
  ]);
});

test('sighters change no scored series', () => {
  for (const presetId of Object.keys(SETUPS)) {
    assert.deepEqual(
      buildProgramme(withSighters(presetId)).filter(each => !each.isSighting),
      buildProgramme({ ...SETUPS[presetId] }).filter(
        ({ call }) => call !== 'preparation'
      )
    );
  }
});

test('only a whole 25 m match has sighters at first', () => {
  assert.deepEqual(
    Object.keys(SETUPS).filter(
      id => createSetup(SETUPS[id].discipline, SETUPS[id].part).hasSighters
    ),
    ['standard-match', 'pistol-match']
  );
});

test('repeating keeps to the sighting series or the scored one, without the preparation', () => {
  const run = startRun(withSighters('standard-10s'), 0);
  const repeatedAt = (seconds: number) => {
    const now = seconds * 1000;
    const { call, isSighting } = readRun(repeatSeries(run, now), now).step;

    return [call, isSighting];
  };

  assert.deepEqual(repeatedAt(10), ['preparation', true]);
  assert.deepEqual(repeatedAt(180 + 67 + 150 + 5), ['load', true]);
  assert.deepEqual(repeatedAt(180 + 277 + 70), ['load', undefined]);
});

test('the longest match notifies every load, start and stop', () => {
  const phases = listPhaseChanges(
    startRun(withSighters('pistol-match'), 0),
    0
  ).map(({ next }) => next?.phase ?? 'rest');

  assert.deepEqual(
    ['fire', 'rest', 'prepare'].map(
      phase => phases.filter(each => each === phase).length
    ),
    [14, 14, 13]
  );
});
