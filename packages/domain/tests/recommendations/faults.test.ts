import assert from 'node:assert/strict';
import { test } from 'node:test';
import { makeSession } from '@shooting/testing/sample/session-fields';
import { BUILT_IN } from '../../src/disciplines/built-in';
import { listChecks, findDirections } from '../../src/recommendations/advice';
import type { Finding, Rule } from '../../src/schemas/finding.schema';
import { packShots } from '../../src/sessions/packed-shots';
import { summariseSession } from '../../src/sessions/session-summary';
import { buildHistory, openFor, rulesOf, type Plan } from './shooters';

const SEEDS = Array.from({ length: 50 }, (_, at) => at + 1);

function shareOfHistories(
  plan: Plan,
  claims: (rule: Rule | undefined) => boolean
) {
  return (
    SEEDS.filter(seed =>
      rulesOf(openFor(buildHistory({ ...plan, seed }))).some(claims)
    ).length / SEEDS.length
  );
}

const TIRING = { seriesSpread: [1, 1, 1, 1, 1, 1.5] };

const PLANTED: [Rule, string, Plan][] = [
  ['off-centre', 'most of a ring', { shooter: { bias: { x: -0.6, y: -0.5 } } }],
  [
    'off-centre',
    'a ring and a half, first session',
    { shooter: { bias: { x: 1.5, y: 0 } }, sessions: 1 }
  ],
  ['tall-group', 'pistol', { shooter: { stretch: { x: 1, y: 1.5 } } }],
  [
    'wide-group',
    'rifle',
    { shooter: { stretch: { x: 1.5, y: 1 } }, disciplineCode: '10m-air-rifle' }
  ],
  ['weak-first-series', 'with positions', { shooter: { seriesSpread: [1.5] } }],
  ['weak-last-series', 'with positions', { shooter: TIRING }],
  ['weak-last-series', 'scores only', { shooter: TIRING, isTyped: true }],
  [
    'weak-stage',
    'scores only',
    {
      shooter: { stageSpread: [1, 1.6, 1] },
      disciplineCode: '25m-standard-pistol',
      isTyped: true
    }
  ],
  [
    'weak-stage',
    'the 3/7 stage',
    { shooter: { stageSpread: [1, 2] }, disciplineCode: '25m-pistol' }
  ],
  [
    'uneven-rhythm',
    'air pistol',
    { shooter: { rhythm: { meanSec: 45, deviationSec: 32 } } }
  ]
];

for (const [rule, name, plan] of PLANTED) {
  test(`a planted fault is found in nine histories of ten: ${rule}, ${name}`, context => {
    const share = shareOfHistories(plan, each => each === rule);

    context.diagnostic(`found in ${share}`);
    assert.ok(share >= 0.9, `found in ${share}`);
  });
}

for (const disciplineCode of [
  '10m-air-pistol',
  '10m-air-rifle',
  '25m-standard-pistol',
  '25m-pistol',
  '50m-rifle-3p',
  'f-class-50m'
] as const) {
  test(`a sound shooter is told of a fault in under 10% of histories: ${disciplineCode}`, context => {
    for (const [sessions, spread] of [
      [1, 1],
      [3, 1.6],
      [6, 0.7],
      [12, 1]
    ] as const) {
      const share = shareOfHistories(
        { disciplineCode, sessions, shooter: { spread } },
        rule => rule !== 'training'
      );

      context.diagnostic(`${sessions} sessions: ${share}`);
      assert.ok(share < 0.1, `${share} with ${sessions} sessions`);
    }
  });
}

test('series totals alone show a weak last series, with its size', () => {
  const sessions = [
    [93, 94, 93, 94, 93, 90],
    [92, 93, 92, 93, 92, 90],
    [94, 95, 94, 95, 94, 92]
  ].map((totals, at) =>
    summariseSession(
      `session-${at}`,
      makeSession({
        disciplineCode: '10m-air-pistol',
        date: `2026-03-0${9 - at}T10:00:00Z`,
        day: `2026-03-0${9 - at}`,
        via: 'manual',
        shots: packShots([]),
        totals: totals.map(total => ({ shots: 10, total }))
      })
    )
  );

  assert.deepEqual(openFor(sessions)[0]?.finding, {
    rule: 'weak-last-series',
    disciplineCode: '10m-air-pistol',
    sessions: 3,
    pointsBelow: 2.7
  });
});

test('a hard last stage is a weak stage with its own drill, not a weak last series', () => {
  const [stage, drill] = openFor(
    buildHistory({
      disciplineCode: '25m-standard-pistol',
      shooter: { stageSpread: [1, 1, 2] }
    })
  ).map(({ finding }) => finding);

  assert.ok(stage?.rule === 'weak-stage' && stage.stage === 2);
  assert.ok(drill?.rule === 'training' && drill.drill === 'first-shot');
});

test('an offset goes once the sights are corrected, or with another firearm', () => {
  const before = buildHistory({ shooter: { bias: { x: 2, y: 0 } } });
  const corrected = buildHistory({ sessions: 1, firstDay: 12 });
  const otherGun = buildHistory({
    sessions: 1,
    firstDay: 12,
    shooter: { bias: { x: -2, y: 0 } }
  }).map(session => ({ ...session, firearmId: 'other' }));
  const finding = openFor([...otherGun, ...before])[0]?.finding;

  assert.deepEqual(rulesOf(openFor([...corrected, ...before])), ['training']);
  assert.ok(finding?.rule === 'off-centre');
  assert.ok(finding.sessions === 1 && finding.xMm < -10);
});

const offset = (xMm: number, yMm: number) =>
  ({
    rule: 'off-centre',
    disciplineCode: '10m-air-pistol',
    sessions: 5,
    xMm,
    yMm
  }) satisfies Finding;

test('technique advice is mirrored for a left-hander, and the sight correction is not', () => {
  assert.deepEqual(
    listChecks(offset(-5, -5), 'right', BUILT_IN['10m-air-pistol']),
    ['jerking']
  );
  assert.deepEqual(
    listChecks(offset(5, -5), 'left', BUILT_IN['10m-air-pistol']),
    ['jerking']
  );
  assert.deepEqual(
    listChecks(offset(-5, -5), 'left', BUILT_IN['10m-air-pistol']),
    ['tightening']
  );
  assert.deepEqual(
    listChecks(offset(-5, 0), 'left', BUILT_IN['10m-air-pistol']),
    ['thumb']
  );
  assert.deepEqual(
    listChecks(offset(0, -5), 'left', BUILT_IN['10m-air-pistol']),
    ['wrist-down']
  );
  assert.deepEqual(findDirections(offset(-5, -5)), {
    group: 'low-left',
    correction: 'high-right'
  });
});

test('the pistol error wheel is not applied to a rifle', () => {
  assert.deepEqual(
    listChecks(
      { ...offset(-5, -5), disciplineCode: '10m-air-rifle' },
      'right',
      BUILT_IN['10m-air-rifle']
    ),
    ['natural-aim']
  );
});
