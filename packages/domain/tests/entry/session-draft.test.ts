import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BUILT_IN } from '../../src/disciplines/built-in';
import type { DisciplineCode } from '../../src/disciplines/disciplines';
import { seededRandom } from '@shooting/testing/sample/seeded-random';
import { simulateSession } from '@shooting/testing/sample/simulated-shooter';
import {
  createDraftSession,
  listEditVersions
} from '../../src/entry/draft-session';
import {
  createScores,
  getCourse,
  getUsualCourse,
  withCourse
} from '../../src/entry/entry-course';
import { openSession } from '../../src/entry/open-session';
import type { DraftScores } from '../../src/entry/session-draft';
import { keyedShot, placedShot, withShot } from '../../src/entry/shot-entry';
import { sessionSchema } from '../../src/schemas/session.schema';
import { countShots } from '../../src/sessions/counted-shots';
import {
  CLOCK,
  codesOf,
  draftOf,
  FIRST,
  NOW,
  rings,
  saved,
  tap,
  totals
} from './drafts';

const simulated = (disciplineCode: DisciplineCode, shots?: number) =>
  simulateSession(
    seededRandom(3),
    { spread: 1 },
    { disciplineCode, startAt: NOW, warmupShots: 5, shots }
  );

test('10 X, 20 tens, 29 nines and a miss are 561, without the warm-up', () => {
  const keys = [
    ...rings(10, 10, true),
    ...rings(20, 10),
    ...rings(29, 9),
    ...rings(1, 0)
  ];
  const summary = saved({
    ...tap(createScores(BUILT_IN['10m-air-pistol']), keys),
    warmupShots: '5'
  });

  assert.deepEqual(
    [summary.total, summary.innerTens, summary.shotCount, summary.warmupShots],
    [561, 10, 60, 5]
  );
  assert.deepEqual([summary.rhythm, summary.meanRadiusMm], [null, null]);
});

test('an earlier day keeps the time of day, across a clock change', () => {
  const scores = tap(createScores(BUILT_IN['10m-air-pistol']), rings(1, 9));
  const dateOn = (day: string) =>
    createDraftSession(draftOf(scores, day), CLOCK).date;

  assert.equal(dateOn('2026-11-01'), '2026-10-31T23:30:00.000Z');
  assert.equal(dateOn('2026-10-01'), '2026-09-30T22:30:00.000Z');
});

test('a tenth decides the inner ten, except on its edge, where the key does', () => {
  const isX = (code: DisciplineCode, tenth: number, keyIsX: boolean) =>
    keyedShot(createScores(BUILT_IN[code]), FIRST, {
      ring: 10,
      tenth,
      isX: keyIsX
    }).isX;

  assert.equal(isX('10m-air-rifle', 2, false), true);
  assert.equal(isX('10m-air-rifle', 1, true), false);
  assert.equal(isX('10m-air-pistol', 5, false), true);
  assert.equal(isX('10m-air-pistol', 4, false), false);
  assert.equal(isX('10m-air-pistol', 4, true), true);
  assert.equal(isX('10m-air-pistol', 3, true), false);
});

test('a single stage is scored on its own face', () => {
  const rapid = withCourse(
    createScores(BUILT_IN['25m-pistol']),
    getUsualCourse(BUILT_IN['25m-pistol'], 1)
  );
  const shot = placedShot(rapid, FIRST, { xMm: 60, yMm: 0 });
  const summary = saved(withShot(rapid, FIRST, shot));

  assert.equal(rapid.series.length, 6);
  assert.deepEqual([summary.total, summary.faces[0]?.face], [9, '25m-rapid']);
});

test('a position is left out on another face, and is back on its own', () => {
  const pistol = createScores(BUILT_IN['10m-air-pistol']);
  const placed = withShot(
    pistol,
    FIRST,
    placedShot(pistol, FIRST, { xMm: 3, yMm: 4 })
  );
  const rifle = withCourse(placed, getUsualCourse(BUILT_IN['10m-air-rifle']));

  assert.equal(saved(rifle).faces[0]!.heatCells.length / 2, 0);
  assert.equal(
    saved(withCourse(rifle, getUsualCourse(BUILT_IN['10m-air-pistol'])))
      .faces[0]!.heatCells.length / 2,
    1
  );
});

test('series totals take either decimal mark and skip empty series', () => {
  const summary = saved(totals('10m-air-rifle', ['103,4', '', ' 99.9 ']));

  assert.deepEqual([summary.total, summary.shotCount], [203.3, 20]);
});

test('unscored rounds count without a total', () => {
  const summary = saved({
    ...createScores(BUILT_IN['25m-pistol']),
    method: 'unscored',
    roundsFired: '1.000'
  });

  assert.deepEqual([summary.total, summary.shotCount], [null, 1000]);
});

test('each impossible entry has a problem that names it', () => {
  const nine = tap(createScores(BUILT_IN['10m-air-pistol']), rings(1, 9));

  assert.deepEqual(codesOf(createScores(BUILT_IN['10m-air-pistol'])), [
    'no-shots'
  ]);
  assert.deepEqual(
    codesOf(totals('10m-air-pistol', ['101', '95,5', 'x', '-1'])),
    ['bad-total', 'needs-whole-total', 'bad-total', 'bad-total']
  );
  assert.deepEqual(codesOf(totals('10m-air-rifle', ['99.95'])), [
    'needs-tenths'
  ]);
  assert.deepEqual(codesOf({ ...nine, warmupShots: '1,5' }), ['not-a-count']);
  assert.deepEqual(codesOf({ ...nine, scoring: 'decimal' }), ['needs-decimal']);
  assert.deepEqual(
    codesOf(withCourse(nine, getUsualCourse(BUILT_IN['f-class-50m']))),
    ['above-top-ring']
  );
});

test('an edit keeps the positions and times of every shot that it does not touch', () => {
  for (const code of Object.keys(BUILT_IN)) {
    const session = simulated(code);
    const opened = openSession('a', session);
    const miss = keyedShot(opened.scores, FIRST, { ring: 0, isX: false });
    // As it comes back from the device after a restart.
    const draft = JSON.parse(
      JSON.stringify({
        ...opened,
        scores: withShot(opened.scores, FIRST, miss)
      })
    ) as SessionDraft;
    const [before, after] = [
      session,
      sessionSchema.parse(listEditVersions(session, draft, opened, CLOCK).mine)
    ].map(each => {
      const { series, warmups } = countShots(each);

      return [...series.flat(), ...warmups].map(
        ({ value, isX, xMm, yMm, firedAt, stage }) => [
          firedAt,
          stage,
          value,
          isX,
          xMm,
          yMm
        ]
      );
    });

    assert.deepEqual(after?.slice(1), before?.slice(1), code);
    assert.deepEqual(after?.[0], [
      before?.[0]?.[0],
      0,
      0,
      false,
      undefined,
      undefined
    ]);
  }
});

test('an edit of the notes leaves alone what another device changed', () => {
  const opened = openSession('a', simulated('10m-air-pistol', 30));
  const latest = { ...simulated('10m-air-pistol'), isMatch: true };

  assert.deepEqual(
    listEditVersions(latest, { ...opened, notes: 'Tired' }, opened, CLOCK).mine,
    { ...latest, notes: 'Tired' }
  );
});

test('a saved stage or sheet of totals opens as it was entered', () => {
  const rapid = withCourse(
    createScores(BUILT_IN['25m-pistol']),
    getUsualCourse(BUILT_IN['25m-pistol'], 1)
  );
  const reopened = (scores: DraftScores) =>
    openSession('a', createDraftSession(draftOf(scores), CLOCK)).scores;
  const sheet = totals('10m-air-pistol', ['95', '96', '93', '94', '97', '90']);

  assert.deepEqual(
    getCourse(reopened(tap(rapid, rings(30, 9)))),
    getCourse(rapid)
  );
  assert.deepEqual(reopened(sheet), sheet);
});
