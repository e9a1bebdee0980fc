import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { SessionFields } from '@shooting/testing/sample/session-fields';
import { toggleWarmup, withShotCount } from '../../src/scoreboard/shot-edits';
import {
  sumStages,
  summariseSession
} from '../../src/sessions/session-summary';
import type { Shot } from '../../src/sessions/shot';
import { buildSession, buildShots, times } from '../support/build-session';

function summarise(
  shots: (number | Partial<Shot>)[],
  fields: SessionFields = {},
  perSeries = 10
) {
  return summariseSession(
    'id',
    buildSession(buildShots(shots, perSeries), fields)
  );
}

const SQUARE = [
  { xMm: 3, yMm: 4, value: 10 },
  { xMm: 11, yMm: 4, value: 9 },
  { xMm: 3, yMm: 20, value: 8 },
  { xMm: 11, yMm: 20, value: 8 }
];

test('an X is a ten, counted once, and warm-up shots do not score', () => {
  const summary = summarise(
    [
      ...times(3, { value: 10, isWarmup: true }),
      ...times(10, { value: 10, isX: true }),
      ...times(20, 10),
      ...times(29, 9),
      0
    ],
    { extraWarmupRounds: 2 }
  );

  assert.deepEqual(
    [
      summary.shotCount,
      summary.warmupShots,
      summary.total,
      summary.innerTens,
      summary.maxTotal
    ],
    [60, 5, 561, 10, 600]
  );
  assert.deepEqual(
    summary.faces[0]?.ringCounts,
    [10, 20, 29, 0, 0, 0, 0, 0, 0, 0, 0, 1]
  );
});

test('what was not recorded is unknown, not zero', () => {
  const { meanRadiusMm, potential, rhythm, otherTotal } = summarise([9, 10, 8]);

  assert.deepEqual(
    [meanRadiusMm, potential, rhythm, otherTotal],
    [null, null, null, null]
  );
});

test('mean radius and potential match the hand calculation', () => {
  const summary = summarise(SQUARE);

  assert.deepEqual(summary.faces[0]?.group?.centre, { xMm: 7, yMm: 12 });
  assert.deepEqual(
    [summary.meanRadiusMm?.toFixed(1), summary.total, summary.potential],
    ['8.9', 35, 36]
  );
});

test('a shot with no position keeps its value and stays out of the group', () => {
  const summary = summarise([...SQUARE, 0, 7]);

  assert.deepEqual(
    [summary.meanRadiusMm?.toFixed(1), summary.total, summary.potential],
    ['8.9', 42, 43]
  );
});

test('an annulled shot stays a zero in the potential', () => {
  assert.equal(
    summarise([...SQUARE, { xMm: 7, yMm: 12, value: 0 }]).potential,
    36
  );
});

test('each face of 25m Pistol is centred by itself', () => {
  const summary = summarise(
    [
      ...times(30, { xMm: 40, yMm: 0, value: 9 }),
      ...times(30, { xMm: -60, yMm: 0, value: 9 })
    ],
    { disciplineCode: '25m-pistol' },
    5
  );

  assert.deepEqual(
    summary.faces.map(({ face }) => face),
    ['25m-precision', '25m-rapid']
  );
  assert.deepEqual(
    [summary.total, summary.potential, summary.meanRadiusMm],
    [540, 600, 0]
  );
});

test('Standard Pistol has three subtotals, however its series were cut', () => {
  for (const perSeries of [5, 10, 60]) {
    const { series } = summarise(
      [...times(20, 10), ...times(20, 9), ...times(20, 8)],
      { disciplineCode: '25m-standard-pistol' },
      perSeries
    );

    assert.deepEqual(
      sumStages(series).map(({ total }) => total),
      [200, 180, 160]
    );
  }
});

test('a series cut short does not pull the next stage forward', () => {
  const shots = buildShots(times(60, 9), 5).filter((_, place) => place !== 7);
  const { series } = summariseSession(
    'id',
    buildSession(shots, { disciplineCode: '25m-pistol' })
  );

  assert.deepEqual(
    sumStages(series).map(stage => stage.shots),
    [29, 30]
  );
});

test('the total follows the discipline, with the other one beside it', () => {
  const shots = [10.4, 9.9, 9].map(value => ({ value, hasDecimal: true }));
  const pistol = summarise(shots);
  const rifle = summarise(shots, { disciplineCode: '10m-air-rifle' });

  assert.deepEqual(
    [pistol.total, pistol.otherTotal, pistol.maxTotal],
    [28, 29.3, 30]
  );
  assert.deepEqual(
    [rifle.total, rifle.otherTotal, rifle.maxTotal],
    [29.3, 28, 32.7]
  );
});

test('a rest between series is left out of the rhythm', () => {
  const seconds = [0, 30, 60, 360, 400, 440];

  assert.equal(
    summarise(
      seconds.map(second => ({ firedAt: 1e12 + second * 1000 })),
      {},
      3
    ).rhythm?.meanSec,
    35
  );
});

test('F-Class has group figures but no potential', () => {
  const summary = summarise(
    SQUARE.map(shot => ({ ...shot, value: 5 })),
    { disciplineCode: 'f-class-100m' },
    5
  );

  assert.deepEqual(
    [summary.meanRadiusMm?.toFixed(1), summary.potential, summary.maxTotal],
    ['8.9', null, 20]
  );
});

test('series totals score, and unscored rounds only wear', () => {
  const totals = summarise([], {
    totals: [
      { shots: 10, total: 92 },
      { shots: 10, total: 94 }
    ]
  });
  const unscored = summarise([], { unscoredRounds: 40 });

  assert.deepEqual(
    [totals.total, totals.maxTotal, totals.innerTens, totals.countsForScore],
    [186, 200, null, true]
  );
  assert.deepEqual(
    [unscored.total, unscored.shotCount, unscored.countsForScore],
    [null, 40, false]
  );
});

test('a synced session needs a whole series and a discipline to count for score', () => {
  assert.equal(summarise([9, 9], { via: 'program' }).countsForScore, false);
  assert.equal(
    summarise(times(10, 9), { via: 'program', disciplineCode: null })
      .countsForScore,
    false
  );
  assert.equal(
    summarise(times(10, 9), { via: 'program' }).countsForScore,
    true
  );
});

test('edits regroup the series and set shots aside without touching them', () => {
  const session = buildSession(buildShots([5, 5, ...times(21, 9)]), {
    via: 'program'
  });
  const summary = summariseSession(
    'id',
    withShotCount(toggleWarmup(toggleWarmup(session, 0), 1), 20)
  );

  assert.deepEqual(
    summary.series.map(({ total }) => total),
    [90, 90]
  );
  assert.deepEqual(
    [summary.shotCount, summary.warmupShots, summary.isEdited],
    [20, 2, true]
  );
});

test('one placed shot has no group figures', () => {
  const { meanRadiusMm, potential, faces } = summarise([
    { value: 9, xMm: 11, yMm: 4 },
    10
  ]);

  assert.deepEqual(
    [meanRadiusMm, potential, faces[0]?.group],
    [null, null, null]
  );
});

test('a lone total knows its stages’ lengths and inner tens, but no stage’s score', () => {
  const { total, innerTens, series, stageShots } = summarise([], {
    disciplineCode: '25m-standard-pistol',
    totalsBy: 'session',
    totals: [{ shots: 60, total: 528, innerTens: 4 }]
  });

  assert.deepEqual(
    [total, innerTens, series, stageShots],
    [528, 4, [], [20, 20, 20]]
  );
});

test('bench rest shots that were given in rows of five go by card', () => {
  assert.deepEqual(
    summarise(
      [...times(25, 10), ...times(25, 4)],
      { disciplineCode: 'bench-rest-50m' },
      5
    ).series.map(({ total }) => total),
    [250, 100]
  );
});
