import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BUILT_IN } from '../../src/disciplines/built-in';
import {
  copyDiscipline,
  resolveOwnDiscipline
} from '../../src/disciplines/catalogue';
import { withMethod } from '../../src/entry/draft-rounds';
import { listEditVersions } from '../../src/entry/draft-session';
import {
  createScores,
  withEntryDiscipline
} from '../../src/entry/entry-course';
import { openSession } from '../../src/entry/open-session';
import { listSaveQuestions } from '../../src/entry/save-questions';
import type { DraftScores } from '../../src/entry/session-draft';
import { withShot } from '../../src/entry/shot-entry';
import { withTotal } from '../../src/entry/typed-totals';
import { sessionSchema, type Session } from '../../src/schemas/session.schema';
import { summariseSession } from '../../src/sessions/session-summary';
import {
  CLOCK,
  codesOf,
  FIRST,
  rings,
  saved,
  store,
  tap,
  totals
} from './drafts';

const AIR = createScores(BUILT_IN['10m-air-pistol']);

function edit(session: Session, change: (scores: DraftScores) => DraftScores) {
  const opened = openSession('a', session);
  const draft = { ...opened, scores: change(opened.scores) };

  assert.deepEqual(codesOf(draft.scores), []);

  return sessionSchema.parse(
    listEditVersions(session, draft, opened, CLOCK).mine
  );
}

test('an X count beside series totals stays, can be corrected, and goes with its totals', () => {
  const typed = store(totals('10m-air-pistol', ['95', '96']));
  const row = { ...typed, capture: { ...typed.capture, innerTens: 12 } };
  const changes: ((scores: DraftScores) => DraftScores)[] = [
    scores => withTotal(scores, 0, { total: '97' }),
    scores => ({ ...scores, innerTens: '7' }),
    scores => ({ ...scores, innerTens: '' }),
    scores =>
      withTotal(withTotal(scores, 0, { innerTens: '1' }), 1, {
        innerTens: '2'
      }),
    scores => tap(withMethod(scores, 'shots'), rings(1, 9))
  ];

  assert.deepEqual(
    changes.map(change => summariseSession('a', edit(row, change)).innerTens),
    [12, 7, null, 3, 0]
  );
  assert.deepEqual(
    codesOf(withTotal(openSession('a', row).scores, 1, { total: '' })),
    ['bad-inner-tens']
  );
});

test('one total for counted rounds adds none', () => {
  const countRounds = (roundsFired: string) => {
    const { scoredShots, shotCount } = saved(
      withTotal({ ...AIR, method: 'session', roundsFired }, 0, { total: '370' })
    );

    return [scoredShots, shotCount];
  };

  assert.deepEqual(countRounds('40'), [40, 40]);
  assert.deepEqual(countRounds('100'), [60, 100]);
});

test('an F-Class session keeps its positions in a discipline with measured rings', () => {
  const fClass = BUILT_IN['f-class-50m'];
  const measured = resolveOwnDiscipline('own', {
    ...copyDiscipline(fClass, 'Measured'),
    stages: [
      {
        face: { ringDiametersMm: [10, 20] },
        seriesCount: 12,
        timing: 'match-clock'
      }
    ]
  });
  const shot = {
    value: 5,
    isX: false,
    hasDecimal: false,
    yMm: 1,
    placedOn: null
  };
  const placed = [0, 1].reduce(
    (scores, at) =>
      withShot(scores, { series: 0, shot: at }, { ...shot, xMm: at }),
    createScores(fClass)
  );
  const moved = withEntryDiscipline(
    openSession('a', store(placed)).scores,
    measured
  );

  assert.deepEqual(listSaveQuestions(moved), []);
  assert.equal(saved(moved).positionedShots, 2);
});

test('a final with only its single shots reopens with its opening series empty', () => {
  const empty = createScores(BUILT_IN['10m-air-pistol-final']);
  const full = tap(
    empty,
    rings(24, 9).map(key => ({ ...key, tenth: 5 }))
  );
  const series = [...empty.series.slice(0, 2), ...full.series.slice(2)];

  assert.deepEqual(
    openSession('a', store({ ...full, series })).scores.series.slice(0, 2),
    empty.series.slice(0, 2)
  );
});

test('correcting a shot keeps the dry fire that came with the scores', () => {
  const mixed = { ...store(tap(AIR, rings(10, 9))), dryFireMin: 15 };
  const dry = store({ ...AIR, method: 'dry-fire', dryFireMin: '15' });

  assert.equal(
    edit(mixed, scores => withShot(scores, FIRST, null)).dryFireMin,
    15
  );
  assert.equal(
    edit(dry, scores => tap(withMethod(scores, 'shots'), rings(1, 9)))
      .dryFireMin,
    undefined
  );
});

test('a kept edit that moves the day keeps the stored time of day', () => {
  const session = store(tap(AIR, rings(1, 9)));
  const opened = {
    ...openSession('a', session),
    startedAt: Date.parse('2026-11-01T11:00:00Z')
  };
  const { base, mine, theirs } = listEditVersions(
    session,
    { ...opened, day: '2026-10-30' },
    opened,
    CLOCK
  );

  assert.deepEqual(base, theirs);
  assert.equal(mine.date, '2026-10-29T23:30:00.000Z');
});
