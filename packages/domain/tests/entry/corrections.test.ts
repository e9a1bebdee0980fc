import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { BUILT_IN } from '../../src/disciplines/built-in';
import { withMethod } from '../../src/entry/draft-rounds';
import { createDraftSession } from '../../src/entry/draft-session';
import {
  createScores,
  getCourse,
  getUsualCourse,
  withCourse,
  withEntryDiscipline
} from '../../src/entry/entry-course';
import { openSession } from '../../src/entry/open-session';
import { listSaveQuestions } from '../../src/entry/save-questions';
import { listEntered, type DraftScores } from '../../src/entry/session-draft';
import {
  nextEmptyCell,
  placedShot,
  withShot
} from '../../src/entry/shot-entry';
import { isTotalComplete, withTotal } from '../../src/entry/typed-totals';
import { withShotCount } from '../../src/scoreboard/shot-edits';
import { countShots } from '../../src/sessions/counted-shots';
import { hasPosition } from '../../src/sessions/shot';
import {
  CLOCK,
  codesOf,
  draftOf,
  rings,
  saved,
  store,
  tap,
  totals
} from './drafts';

const PISTOL = createScores(BUILT_IN['25m-pistol']);
const AIR = createScores(BUILT_IN['10m-air-pistol']);

const reopen = (scores: DraftScores) => openSession('a', store(scores)).scores;

function place(empty: DraftScores, count: number): DraftScores {
  return rings(count, 0).reduce(scores => {
    const cell = nextEmptyCell(scores.series)!;

    return withShot(
      scores,
      cell,
      placedShot(scores, cell, { xMm: cell.shot, yMm: cell.series })
    );
  }, empty);
}

test('a match shot rapid stage first keeps its stages and positions, or the form asks', () => {
  const match = reopen(
    place({ ...PISTOL, series: [...PISTOL.series].reverse() }, 60)
  );

  for (const changed of [
    withEntryDiscipline(match, BUILT_IN['25m-centre-fire']),
    withCourse(match, { ...getCourse(match), shotsPerSeries: 4 })
  ]) {
    assert.deepEqual(
      saved(changed).faces.map(({ face, group }) => [face, group?.shots]),
      [
        ['25m-rapid', 30],
        ['25m-precision', 30]
      ]
    );
  }

  assert.deepEqual(
    listSaveQuestions(withCourse(match, getUsualCourse(match.discipline, 0))),
    [{ code: 'positions', count: 30 }]
  );
});

test('an erased series stays a gap, and is filled in its own stage', () => {
  const match = tap(PISTOL, [...rings(30, 9), ...rings(30, 10)]);
  const erased = [0, 1, 2, 3, 4].reduce(
    (scores, shot) => withShot(scores, { series: 1, shot }, null),
    match
  );
  const { series } = saved(tap(reopen(erased), rings(5, 8)));

  assert.deepEqual(
    [0, 1].map(stage =>
      series.reduce(
        (sum, each) => sum + (each.stage === stage ? each.total : 0),
        0
      )
    ),
    [265, 300]
  );
  assert.deepEqual(
    reopen(totals('25m-pistol', ['45', '', '47'])).totals.series.map(
      row => row?.total
    ),
    ['45', undefined, '47']
  );
});

test('scores added to counted rounds are among them, at once or bit by bit', () => {
  const counted = withMethod(
    reopen({ ...AIR, method: 'unscored', roundsFired: '60' }),
    'shots'
  );
  const half = withCourse(reopen(tap(counted, rings(30, 9))), getCourse(AIR));

  assert.equal(saved(tap(counted, rings(60, 9))).shotCount, 60);
  assert.equal(saved(tap(half, rings(30, 9))).shotCount, 60);
  assert.equal(
    saved(withMethod(tap(AIR, rings(40, 9)), 'unscored')).shotCount,
    40
  );
  assert.equal(
    saved(tap({ ...AIR, unscoredRounds: '5' }, rings(60, 9))).shotCount,
    65
  );
});

test('another discipline brings its own scoring, unless that would invent decimals', () => {
  const decimals = tap(
    createScores(BUILT_IN['10m-air-rifle']),
    [...rings(30, 9), ...rings(30, 10)].map(key => ({ ...key, tenth: 0 }))
  );
  const figures = (scores: DraftScores) => [
    saved(scores).total,
    saved(scores).maxTotal
  ];

  assert.deepEqual(
    figures(withEntryDiscipline(decimals, AIR.discipline)),
    [570, 600]
  );
  assert.deepEqual(
    figures(withEntryDiscipline(tap(AIR, rings(60, 9)), decimals.discipline)),
    [540, 600]
  );
});

test('a skipped shot is pointed out, and a short session is not', () => {
  const card = createScores(BUILT_IN['bench-rest-50m']);
  const cell = { series: 0, shot: 7 };

  assert.deepEqual(
    listSaveQuestions(withShot(tap(card, rings(25, 10)), cell, null)),
    [{ code: 'gap', count: 1, cell }]
  );
  assert.equal(listSaveQuestions(tap(card, rings(24, 10)))[0]?.code, 'gap');
  assert.deepEqual(listSaveQuestions(tap(AIR, rings(40, 9))), []);
  assert.deepEqual(
    listSaveQuestions({ ...tap(AIR, rings(1, 9)), method: 'series' }),
    [{ code: 'other-scores' }]
  );
});

test('a session keeps the time when it began, and is never in the future', () => {
  const dateOf = (began: string, day: string) =>
    createDraftSession(
      { ...draftOf(tap(AIR, rings(1, 9)), day), startedAt: Date.parse(began) },
      CLOCK
    ).date;

  assert.equal(
    dateOf('2026-10-31T23:55:00+01:00', '2026-10-31'),
    '2026-10-31T22:55:00.000Z'
  );
  assert.equal(
    dateOf('2026-10-30T19:00:00+01:00', '2026-11-01'),
    '2026-10-31T23:30:00.000Z'
  );
});

test('one total and stage totals are saved with their inner tens, and open as they were typed', () => {
  const lone = withTotal(totals('25m-standard-pistol', ['528'], 'session'), 0, {
    innerTens: '4'
  });
  const stages = totals('25m-standard-pistol', ['185', '', '170'], 'stage');

  assert.deepEqual(
    [lone, stages]
      .map(saved)
      .map(each => [each.total, each.shotCount, each.innerTens]),
    [
      [528, 60, 4],
      [355, 40, null]
    ]
  );
  assert.deepEqual([reopen(lone), reopen(stages)], [lone, stages]);
  assert.deepEqual(codesOf(withTotal(lone, 0, { innerTens: '53' })), [
    'bad-inner-tens'
  ]);
});

test('the form moves on once no further digit could follow', () => {
  assert.deepEqual(
    ['9', '10', '95', '100'].map(total =>
      isTotalComplete({ total, innerTens: '', shots: '10' }, AIR)
    ),
    [false, false, true, true]
  );
});

test('no change of layout alters the rounds fired, or loses a value unasked', () => {
  const disciplines = Object.values(BUILT_IN).filter(
    ({ maxRing }) => maxRing === 10
  );
  const course = fc.record({
    discipline: fc.constantFrom(...disciplines),
    stage: fc.constantFrom(null, 0),
    seriesCount: fc.integer({ min: 1, max: 14 }),
    shotsPerSeries: fc.integer({ min: 1, max: 12 })
  });
  const sheet = fc.oneof(
    fc.array(fc.nat(10), { minLength: 1, maxLength: 60 }).map(values =>
      tap(
        PISTOL,
        values.map(ring => ({ ring, isX: false }))
      )
    ),
    fc
      .integer({ min: 8, max: 60 })
      .map(count =>
        withShot(place(PISTOL, count), { series: 1, shot: 1 }, null)
      ),
    fc
      .constantFrom('series', 'stage', 'session')
      .map(method => totals('25m-pistol', ['45', '48'], method))
  );
  const listValues = ({ series }: DraftScores) =>
    series.flatMap(listEntered).map(({ value }) => value);
  const countPlaced = (scores: DraftScores) =>
    countShots(store(scores)).series.flat().filter(hasPosition).length;

  fc.assert(
    fc.property(sheet, fc.array(course, { maxLength: 4 }), (typed, courses) => {
      const before = { ...typed, unscoredRounds: '3' };
      const after = courses.reduce(withCourse, reopen(before));
      const [asked = 0] = listSaveQuestions(after).flatMap(each =>
        each.code === 'positions' ? each.count : []
      );

      assert.deepEqual(listValues(reopen(after)), listValues(before));
      assert.deepEqual(
        store(after).capture.totals?.map(({ total }) => total),
        store(before).capture.totals?.map(({ total }) => total)
      );
      assert.equal(saved(after).shotCount, saved(before).shotCount);
      assert.equal(countPlaced(after) + asked, countPlaced(before));
    }),
    { seed: 60, numRuns: 300 }
  );
});

test('new scores drop shots that were set aside only after a question', () => {
  const { scores } = openSession(
    'a',
    withShotCount(store(tap(AIR, rings(5, 9))), 3)
  );

  assert.deepEqual(listSaveQuestions(tap(scores, rings(1, 8)), scores), [
    { code: 'set-aside', count: 2 }
  ]);
});
