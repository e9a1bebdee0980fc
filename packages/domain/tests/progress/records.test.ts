import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getMargin } from '../../src/progress/marks';
import {
  findRecordsHeld,
  listBestMarks,
  listRecentRecords,
  buildRecordBoard,
  listRecordHistory
} from '../../src/progress/records';
import { toResult } from '../../src/progress/results';
import type { SessionSummary } from '../../src/sessions/session-summary';
import { dayAt, buildResults, FULL_MATCH, scored } from './sessions';
import { NO_FILTER } from '../../src/progress/filters';
import { getSeason } from '../../src/progress/periods';
import { buildProgress } from '../../src/progress/progress';

const inSeason = (today: string) => ({
  ...NO_FILTER,
  period: getSeason({ today, seasonStartMonth: 1 })
});

const FULL_TOTAL = 'total-whole-60';

const buildBoard = (...sessions: SessionSummary[]) =>
  buildRecordBoard(buildResults(sessions));

test('730 over 80 shots does not replace 560 over 60', () => {
  const board = buildBoard(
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
  const board = buildBoard(
    scored('a', 0, 190, { shots: 20 }),
    scored('b', 1, 350, { shots: 40 })
  );

  assert.equal(board?.total.mark.value, 350);
});

test('whole-ring and decimal totals keep records of their own', () => {
  const board = buildBoard(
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
    listBestMarks(buildResults(sessions), FULL_TOTAL).map(
      ({ result }) => result.id
    ),
    ['more', 'same', 'old']
  );
  assert.equal(buildBoard(...sessions)?.total.mark.result.id, 'more');
});

test('best series needs a full series, and series totals count', () => {
  const totals = (id: string, shots: number, total: number) =>
    scored(id, 0, 0, { totals: [{ shots, total }] });

  assert.equal(buildBoard(totals('short', 9, 90))?.seriesBest, undefined);
  assert.equal(
    buildBoard(totals('full', 10, 88), totals('long', 20, 180))?.seriesBest
      ?.mark.value,
    88
  );
});

test('mean radius needs ten positioned shots, and lower wins', () => {
  const tight = buildBoard(
    scored('a', 0, 560, { radiusMm: 9 }),
    scored('b', 1, 550, { radiusMm: 7.5 }),
    scored('c', 2, 570)
  )?.meanRadius;

  assert.ok(tight?.previous);
  assert.equal(tight.mark.value, 7.5);
  assert.equal(getMargin(tight.mark, tight.previous), 1.5);
  assert.equal(
    buildBoard(scored('d', 0, 72, { shots: 8, radiusMm: 1 }))?.meanRadius,
    undefined
  );
});

test('a stage of a match competes with that stage shot alone', () => {
  const disciplineCode = '25m-pistol';
  const results = buildResults(
    [
      scored('alone', 0, 280, { disciplineCode, shots: 30 }),
      scored('match', 1, 560, { disciplineCode })
    ],
    disciplineCode
  );

  assert.deepEqual(
    listRecordHistory(results, 'total-whole-30-0').map(
      ({ mark }) => mark.value
    ),
    [290, 280]
  );
  assert.equal(
    listRecordHistory(results, 'total-whole-0-30')[0]?.mark.value,
    270
  );
});

test('a synced session of less than a series holds no record', () => {
  assert.equal(
    buildBoard(scored('a', 0, 20, { shots: 2, via: 'program' })),
    undefined
  );
});

test('a back-dated result takes its place in the history', () => {
  const results = buildResults([
    scored('a', 0, 550),
    scored('c', 10, 555),
    scored('d', 20, 565),
    scored('late', 5, 560)
  ]);

  assert.deepEqual(
    listRecordHistory(results, FULL_TOTAL).map(({ mark, previous }) => [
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
  const results = buildResults([
    scored('before', -200, 580),
    scored('new-year', 0, 570, {
      date: '2025-12-31T23:30:00Z',
      day: '2026-01-01'
    })
  ]);

  assert.equal(
    buildRecordBoard(results, inSeason('2026-06-01'))?.total.mark.value,
    570
  );
  assert.equal(buildRecordBoard(results, inSeason('2027-01-01')), undefined);
});

test('recent records leave out first results and those over 30 days old', () => {
  const progress = buildProgress([scored('b', 1, 565), scored('a', 0, 560)]);
  const valuesOn = (offset: number) =>
    listRecentRecords(progress, dayAt(offset)).map(({ mark }) => mark.value);

  assert.deepEqual(valuesOn(30), [565]);
  assert.deepEqual(valuesOn(31), []);
});

test('a recent full-match record goes before a newer one of another length', () => {
  const progress = buildProgress(
    [
      scored('a', 0, 560),
      scored('b', 1, 565),
      scored('c', 2, 180, { shots: 20 }),
      scored('d', 3, 185, { shots: 20 })
    ].reverse()
  );

  assert.deepEqual(
    listRecentRecords(progress, dayAt(3)).map(({ mark }) => mark.value),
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
  const results = buildResults(sessions);

  assert.deepEqual(
    sessions
      .flatMap(session => toResult(session, FULL_MATCH.course.discipline) ?? [])
      .map(
        result =>
          findRecordsHeld(results, result, inSeason(dayAt(0)).period).find(
            ({ mark }) => mark.key === FULL_TOTAL
          )?.status
      ),
    [undefined, 'former', 'record', 'season']
  );
});
