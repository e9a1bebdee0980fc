import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { BUILT_IN } from '../../src/disciplines/built-in';
import { MAX_SCHEDULED_REMINDERS } from '../../src/licences/reminders';
import { listPhaseChanges, playCues, type Clock } from '../../src/timer/cues';
import { createSetup } from '../../src/timer/presets';
import {
  pauseRun,
  readRun,
  repeatSeries,
  resumeRun,
  getShownSeconds,
  skipStep,
  startRun,
  type TimerRun
} from '../../src/timer/run';
import { SETUPS } from './setups';

const START = Date.UTC(2026, 9, 1, 10);
const second = (count: number) => START + count * 1000;
const start = (presetId: string, fireSec?: number) =>
  startRun({ ...SETUPS[presetId], fireSec }, START);

/** Runs a timer's cues against a clock that only the test moves. */
function listen(run: TimerRun, from = START) {
  const heard: [number, string][] = [];
  let now = from;
  let pending: { at: number; call: () => void } | undefined;
  const clock: Clock = {
    now: () => now,
    after: (delayMs, call) => {
      pending = { at: now + delayMs, call };

      return () => (pending = undefined);
    }
  };
  const stop = playCues(run, clock, {
    onCue: cue => heard.push([(now - START) / 1000, cue])
  });

  return {
    heard,
    stop,
    sleepUntil: (instant: number) => (now = instant),
    runUntil(instant: number) {
      while (pending && pending.at <= instant) {
        const { at, call } = pending;

        pending = undefined;
        now = Math.max(now, at);
        call();
      }

      return heard;
    }
  };
}

function shown(run: TimerRun, at: number) {
  const reading = readRun(run, at);

  return [reading.step.seriesNo, reading.step.phase, getShownSeconds(reading)];
}

// Each series: 60 s to load, 7 s of attention, the firing time, 60 s of rest.
const STANDARD_MATCH = [
  [0, 150],
  [277, 150],
  [554, 150],
  [831, 150],
  [1108, 20],
  [1255, 20],
  [1402, 20],
  [1549, 20],
  [1696, 10],
  [1833, 10],
  [1970, 10],
  [2107, 10]
] as const;

test('a Standard Pistol match gives every cue at its exact time, across a kill in mid-series', () => {
  const run = start('standard-match');
  const beforeKill = listen(run);

  beforeKill.runUntil(second(1180));
  beforeKill.stop();

  const restored = JSON.parse(JSON.stringify(run)) as TimerRun;
  const afterKill = listen(restored, second(1188.25));

  assert.deepEqual(shown(restored, second(1188.25)), [5, 'fire', 7]);
  assert.deepEqual(
    [...beforeKill.runUntil(Infinity), ...afterKill.runUntil(Infinity)],
    STANDARD_MATCH.flatMap(([load, fire]) => [
      [load, 'load'],
      [load + 60, 'attention'],
      [load + 67, 'start'],
      [load + 67 + fire, 'stop']
    ])
  );
});

test('a Standard Pistol match changes phase on the exact millisecond', () => {
  const run = start('standard-match');

  STANDARD_MATCH.forEach(([load, fire], at) => {
    const series = at + 1;
    const end = second(load + 67 + fire);

    assert.deepEqual(shown(run, second(load)), [series, 'prepare', 60]);
    assert.deepEqual(shown(run, second(load + 67) - 1), [series, 'prepare', 1]);
    assert.deepEqual(shown(run, second(load + 67)), [series, 'fire', fire]);
    assert.deepEqual(shown(run, end - 1), [series, 'fire', 1]);

    if (series < 12) {
      assert.deepEqual(shown(run, end), [series, 'rest', 60]);
    } else {
      assert.equal(readRun(run, end).status, 'finished');
    }
  });
});

test('one stage has four series of its own time', () => {
  const run = start('standard-20s');

  assert.equal(readRun(run, START).seriesCount, 4);
  assert.deepEqual(shown(run, second(67)), [1, 'fire', 20]);
});

test('cues missed while the phone slept are not replayed', () => {
  const timer = listen(start('standard-10s'));

  timer.runUntil(second(30));
  timer.sleepUntil(second(70));

  assert.deepEqual(timer.runUntil(second(100)), [
    [0, 'load'],
    [77, 'stop']
  ]);
});

test('the 3/7 stage turns green 7, 17, 27, 37 and 47 s after attention', () => {
  const heard = listen(start('pistol-rapid')).runUntil(second(169));
  const times = (wanted: string) =>
    heard.filter(([, cue]) => cue === wanted).map(([at]) => at - 60);

  assert.deepEqual(times('attention'), [0]);
  assert.deepEqual(times('start'), [7, 17, 27, 37, 47]);
  assert.deepEqual(times('stop'), [10, 20, 30, 40, 50]);
});

test('a precision series takes 240 s unless 300 s is chosen, and the 3/7 stage keeps its 3 s', () => {
  const longer = start('pistol-match', 300);
  const rapidStage = 6 * (67 + 300 + 60);

  assert.deepEqual(shown(start('pistol-match'), second(67)), [1, 'fire', 240]);
  assert.deepEqual(shown(longer, second(67)), [1, 'fire', 300]);
  assert.deepEqual(shown(longer, second(rapidStage)), [7, 'prepare', 180]);
  assert.deepEqual(shown(longer, second(rapidStage + 247)), [7, 'fire', 3]);
});

test('the match clock warns before the end of sighting, and with 10 and 5 minutes left', () => {
  assert.deepEqual(listen(start('air-match')).runUntil(Infinity), [
    [0, 'start'],
    [870, 'warning'],
    [900, 'stop'],
    [930, 'start'],
    [4830, 'warning'],
    [5130, 'warning'],
    [5430, 'stop']
  ]);
});

test('free timing counts up until the shooter moves to the next series', () => {
  const run = start('air-free');
  const next = skipStep(run, second(600));

  assert.deepEqual(shown(run, second(599.9)), [1, 'fire', 599]);
  assert.deepEqual(shown(next, second(630)), [2, 'fire', 30]);
  assert.equal(readRun(next, second(630)).totalElapsedMs, 630_000);
  assert.deepEqual(listPhaseChanges(next, second(630)), []);
});

test('a pause holds the time and the cues, and resuming repeats none', () => {
  const paused = pauseRun(start('standard-10s'), second(67.1));
  const resumed = resumeRun(paused, second(500.1));

  assert.deepEqual(shown(paused, second(400)), [1, 'fire', 10]);
  assert.deepEqual(listen(paused, second(67.1)).runUntil(Infinity), []);
  assert.deepEqual(listPhaseChanges(paused, second(68)), []);
  assert.deepEqual(listen(resumed, second(500.1)).runUntil(second(520)), [
    [510, 'stop']
  ]);
});

test('repeating goes back to the load call of the series just shot', () => {
  const run = start('standard-10s');
  const inSecondRest = second(137 + 90);
  const repeated = repeatSeries(run, inSecondRest);

  assert.deepEqual(shown(repeated, inSecondRest), [2, 'prepare', 60]);
  assert.deepEqual(listen(repeated, inSecondRest).heard, [[227, 'load']]);
  assert.deepEqual(shown(repeatSeries(run, second(9000)), second(9000)), [
    4,
    'prepare',
    60
  ]);
});

test('notifications mark each change of phase, and leave room for licence reminders', () => {
  assert.deepEqual(
    listPhaseChanges(start('standard-10s'), second(400)).map(change => [
      (change.at - START) / 1000,
      change.next?.phase
    ]),
    [
      [411, 'prepare'],
      [478, 'fire'],
      [488, undefined]
    ]
  );

  for (const presetId of Object.keys(SETUPS)) {
    const run = startRun({ ...SETUPS[presetId], hasSighters: true }, START);

    assert.ok(
      listPhaseChanges(run, START).length + MAX_SCHEDULED_REMINDERS <= 64
    );
  }
});

test('the main discipline picks the first preset', () => {
  assert.equal(createSetup(BUILT_IN['25m-standard-pistol']).part, 'whole');
  assert.equal(createSetup(BUILT_IN['f-class-50m']).part, 'free');
});

test('any actions, even with a clock that jumps back, leave a sound reading', () => {
  const action = fc.constantFrom(pauseRun, resumeRun, repeatSeries, skipStep);
  const jumpMs = fc.integer({ min: -50_000, max: 400_000 });

  fc.assert(
    fc.property(
      fc.constantFrom(...Object.keys(SETUPS)),
      fc.array(fc.tuple(action, jumpMs), { maxLength: 30 }),
      (presetId, actions) => {
        let run = start(presetId);
        let now = START;

        for (const [act, jump] of actions) {
          run = JSON.parse(JSON.stringify(act(run, now))) as TimerRun;
          now += jump;

          const { step, stepElapsedMs, stepLeftMs } = readRun(run, now);

          assert.ok(stepElapsedMs >= 0 && stepLeftMs >= 0);
          assert.ok(stepLeftMs <= step.durationMs);
        }
      }
    ),
    { seed: 7 }
  );
});
