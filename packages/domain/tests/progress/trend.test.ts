import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BUILT_IN } from '../../src/disciplines/built-in';
import { getCourse } from '../../src/progress/course';
import {
  findShownCourse,
  NO_FILTER,
  type ResultFilter
} from '../../src/progress/filters';
import { resolvePeriod } from '../../src/progress/periods';
import type { Results } from '../../src/progress/results';
import { listSeasonYears } from '../../src/progress/seasons';
import type { Metric } from '../../src/progress/tally';
import {
  buildTrend,
  listGearChanges,
  MAX_TREND_POINTS
} from '../../src/progress/trend';
import { buildResults, dayAt, FULL_MATCH, scored } from './sessions';

const mixed = buildResults([
  scored('a', 0, 540, { radiusMm: 9, firearmId: 'pistol' }),
  scored('b', 40, 558, { isMatch: true }),
  scored('c', 50, 190, { shots: 20, radiusMm: 6 }),
  scored('d', 60, 552, { radiusMm: 8 })
]);

const chart = (
  results: Results,
  metric: Metric,
  filter?: Partial<ResultFilter>
) =>
  buildTrend({
    results,
    metric,
    filter: { ...NO_FILTER, ...filter },
    course: filter?.course ?? FULL_MATCH.course
  });

const listValues = (...query: Parameters<typeof chart>) =>
  chart(...query).points.map(({ value }) => value);

test('totals keep to one length, and the average per ten shots takes all', () => {
  assert.deepEqual(listValues(mixed, 'total'), [540, 558, 552]);
  assert.deepEqual(listValues(mixed, 'perTen'), [90, 93, 95, 92]);
});

test('a session dated in the future is in no recent period or season', () => {
  const calendar = { today: dayAt(45), seasonStartMonth: 7 };
  const listIn = (choice: string) =>
    listValues(mixed, 'total', { period: resolvePeriod(choice, calendar) });

  assert.deepEqual(listIn('month'), [558]);
  assert.deepEqual(listIn('2026'), [558]);
  assert.deepEqual(listIn('2025'), [540]);
  assert.deepEqual(listIn('2026-02-31_x'), [540, 558, 552]);
  assert.deepEqual(listSeasonYears(mixed, calendar), [2026, 2025]);
});

test('the usual course is the one shot most, and a tie goes to the full match', () => {
  const sessions = [
    scored('a', 0, 560, { isMatch: true }),
    scored('b', 1, 370, { shots: 40 }),
    scored('c', 2, 372, { shots: 40 })
  ];
  const findShots = (count: number, filter = NO_FILTER) =>
    findShownCourse(buildResults(sessions.slice(0, count)), filter)?.shots;

  assert.deepEqual(
    [findShots(2), findShots(3), findShots(3, { ...NO_FILTER, kind: 'match' })],
    [60, 40, 60]
  );
});

test('a stage is charted out of full matches and stage totals, but not out of a lone total', () => {
  const disciplineCode = '25m-pistol';
  const results = buildResults(
    [
      scored('shots', 0, 560, { disciplineCode }),
      scored('stages', 1, 0, {
        disciplineCode,
        totalsBy: 'stage',
        totals: [281, 275].map((total, stage) => ({ shots: 30, total, stage }))
      }),
      scored('lone', 2, 0, {
        disciplineCode,
        totalsBy: 'session',
        totals: [{ shots: 60, total: 570 }]
      })
    ],
    disciplineCode
  );
  const listOver = (...stageShots: number[]) =>
    listValues(results, 'total', {
      course: getCourse(BUILT_IN[disciplineCode], 'whole', stageShots)
    });

  assert.deepEqual(listOver(0, 30), [270, 275]);
  assert.deepEqual(listOver(30, 30), [560, 556, 570]);
});

test('a missing value is a gap, and stays out of the average', () => {
  const { points, sessions } = chart(mixed, 'meanRadius');

  assert.equal(sessions, 2);
  assert.deepEqual(
    points.map(({ value, average, isRecord }) => [value, average, isRecord]),
    [
      [9, 9, false],
      [null, null, false],
      [8, 8.5, true]
    ]
  );
});

test('the average rolls over five sessions', () => {
  const results = buildResults(
    [500, 540, 550, 560, 570, 580].map((total, at) =>
      scored(`s${at}`, at, total)
    )
  );

  assert.equal(chart(results, 'total').points.at(-1)?.average, 560);
});

test('a long history is thinned, but keeps its best, its worst, its end and its figures', () => {
  const odd: Record<number, number> = { 1234: 590, 1500: 585, 2001: 470 };
  const trend = chart(
    buildResults(
      Array.from({ length: 3000 }, (_, at) =>
        scored(`s${at}`, at, odd[at] ?? 550 - (at % 7))
      )
    ),
    'total'
  );

  assert.ok(trend.points.length <= MAX_TREND_POINTS + 1);
  assert.ok(trend.points.length >= MAX_TREND_POINTS / 2);
  assert.deepEqual(
    trend.points
      .filter(({ value }) => Object.values(odd).includes(value ?? 0))
      .map(({ value, isRecord }) => [value, isRecord]),
    [
      [590, true],
      [585, false],
      [470, false]
    ]
  );
  assert.equal(trend.points.at(-1)?.result.id, 's2999');
  assert.deepEqual(
    [trend.sessions, trend.lowest, trend.highest],
    [3000, 470, 590]
  );
});

test('only changes to the firearms of a chart, within its dates, are marked', () => {
  const changes = [
    { day: dayAt(10), firearmId: 'pistol' },
    { day: dayAt(10), firearmId: 'rifle' },
    { day: dayAt(61), firearmId: 'pistol' }
  ];

  assert.deepEqual(
    listGearChanges(chart(mixed, 'total'), changes),
    changes.slice(0, 1)
  );
});
