import assert from 'node:assert/strict';
import { test } from 'node:test';
import { marginOver } from '../../src/progress/marks';
import {
  honoursOf,
  podiumOf,
  recentRecordsOf,
  recordBoardOf,
  riseOf,
  seasonOf
} from '../../src/progress/records';
import { resultOf } from '../../src/progress/results';
import type { SessionSummary } from '../../src/sessions/session-summary';
import { dayAt, resultsOf, scored } from './sessions';

const FULL_TOTAL = 'total-whole-60';

const boardOf = (...sessions: SessionSummary[]) =>
  recordBoardOf(resultsOf(sessions));

test('730 over 80 shots does not replace 560 over 60', () => {
  const board = boardOf(
    scored('a', 0, 560),
    scored('b', 1, 730, { shots: 80 })
  );

  assert.equal(board?.total.mark.value, 560);
  assert.deepEqual(
    board?.others.map(({ mark }) => [mark.course.shots, mark.value]),
    [[80, 730]]
  );
});

test('the longest course leads until a full match is shot', () => {
  const board = boardOf(
    scored('a', 0, 190, { shots: 20 }),
    scored('b', 1, 350, { shots: 40 })
  );

  assert.equal(board?.total.mark.value, 350);
});

test('whole-ring and decimal totals keep records of their own', () => {
  const board = boardOf(
    scored('a', 0, 560),
    scored('b', 1, 590, { scoring: 'decimal' })
  );

  assert.equal(board?.total.mark.value, 560);
  assert.equal(board?.seriesBest?.mark.result.id, 'a');
});

test('equal totals go to more inner tens, then to the older session', () => {
  const sessions = [
    scored('old', 0, 560, { innerTens: 8 }),
    scored('more', 1, 560, { innerTens: 9 }),
    scored('same', 2, 560, { innerTens: 9 })
  ];

  assert.deepEqual(
    podiumOf(resultsOf(sessions), FULL_TOTAL).map(({ result }) => result.id),
    ['more', 'same', 'old']
  );
  assert.equal(boardOf(...sessions)?.total.mark.result.id, 'more');
});

test('best series needs a full series, and series totals count', () => {
  const totals = (id: string, shots: number, total: number) =>
    scored(id, 0, 0, { totals: [{ shots, total }] });

  assert.equal(boardOf(totals('short', 9, 90))?.seriesBest, undefined);
  assert.equal(
    boardOf(totals('full', 10, 88), totals('long', 20, 180))?.seriesBest?.mark
      .value,
    88
  );
});

test('mean radius needs ten positioned shots, and lower wins', () => {
  const tight = boardOf(
    scored('a', 0, 560, { radiusMm: 9 }),
    scored('b', 1, 550, { radiusMm: 7.5 }),
    scored('c', 2, 570)
  )?.meanRadius;

  assert.ok(tight?.previous);
  assert.equal(tight.mark.value, 7.5);
  assert.equal(marginOver(tight.mark, tight.previous), 1.5);
  assert.equal(
    boardOf(scored('d', 0, 72, { shots: 8, radiusMm: 1 }))?.meanRadius,
    undefined
  );
});

test('a stage of a match competes with that stage shot alone', () => {
  const disciplineCode = '25m-pistol';
  const results = resultsOf(
    [
      scored('alone', 0, 280, { disciplineCode, shots: 30 }),
      scored('match', 1, 560, { disciplineCode })
    ],
    disciplineCode
  );

  assert.deepEqual(
    riseOf(results, 'total-whole-30-0').map(({ mark }) => mark.value),
    [290, 280]
  );
  assert.equal(riseOf(results, 'total-whole-0-30')[0]?.mark.value, 270);
});

test('a synced session of less than a series holds no record', () => {
  assert.equal(
    boardOf(scored('a', 0, 20, { shots: 2, via: 'program' })),
    undefined
  );
});

test('a back-dated result takes its place in the history', () => {
  const results = resultsOf([
    scored('a', 0, 550),
    scored('c', 10, 555),
    scored('d', 20, 565),
    scored('late', 5, 560)
  ]);

  assert.deepEqual(
    riseOf(results, FULL_TOTAL).map(({ mark, previous }) => [
      mark.value,
      previous?.value
    ]),
    [
      [565, 560],
      [560, 550],
      [550, undefined]
    ]
  );
});

test('a season goes by the local day', () => {
  const results = resultsOf([
    scored('before', -200, 580),
    scored('new-year', 0, 570, {
      date: '2025-12-31T23:30:00Z',
      day: '2026-01-01'
    })
  ]);

  assert.equal(
    recordBoardOf(results, seasonOf('2026-06-01'))?.total.mark.value,
    570
  );
  assert.equal(recordBoardOf(results, seasonOf('2027-01-01')), undefined);
});

test('recent records leave out first results and those over 30 days old', () => {
  const results = resultsOf([scored('a', 0, 560), scored('b', 1, 565)]);
  const valuesOn = (offset: number) =>
    recentRecordsOf([results], dayAt(offset)).map(({ mark }) => mark.value);

  assert.deepEqual(valuesOn(30), [565]);
  assert.deepEqual(valuesOn(31), []);
});

test('a recent full-match record goes before a newer one of another length', () => {
  const results = resultsOf([
    scored('a', 0, 560),
    scored('b', 1, 565),
    scored('c', 2, 180, { shots: 20 }),
    scored('d', 3, 185, { shots: 20 })
  ]);

  assert.deepEqual(
    recentRecordsOf([results], dayAt(3)).map(({ mark }) => mark.value),
    [565, 185]
  );
});

test('a session is honoured as record, season best or former record', () => {
  const sessions = [
    scored('first', -400, 550),
    scored('former', -300, 555),
    scored('record', -200, 570),
    scored('season', 0, 560)
  ];
  const results = resultsOf(sessions);

  assert.deepEqual(
    sessions
      .flatMap(session => resultOf(session) ?? [])
      .map(
        result =>
          honoursOf(results, result, dayAt(0)).find(
            ({ mark }) => mark.key === FULL_TOTAL
          )?.status
      ),
    [undefined, 'former', 'record', 'season']
  );
});
