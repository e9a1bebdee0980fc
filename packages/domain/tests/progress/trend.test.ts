import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BUILT_IN } from '../../src/disciplines/built-in';
import { fullMatchOf } from '../../src/progress/course';
import { ALL_TIME } from '../../src/progress/timeline';
import {
  gearChangesIn,
  MAX_TREND_POINTS,
  openingPeriod,
  periodRange,
  trendOf,
  type TrendFilter
} from '../../src/progress/trend';
import { dayAt, resultsOf, scored } from './sessions';

const MATCHES: TrendFilter = {
  course: fullMatchOf(BUILT_IN['10m-air-pistol']),
  isAnyLength: false,
  kind: 'all'
};

const mixed = resultsOf([
  scored('a', 0, 540, { radiusMm: 9, firearmId: 'pistol' }),
  scored('b', 40, 558, { isMatch: true }),
  scored('c', 50, 190, { shots: 20, radiusMm: 6 }),
  scored('d', 60, 552, { radiusMm: 8 })
]);

const valuesOf = (...query: Parameters<typeof trendOf>) =>
  trendOf(...query).points.map(({ value }) => value);

test('totals keep to one length, and the average per ten shots takes all', () => {
  assert.deepEqual(
    valuesOf(mixed, 'total', MATCHES, ALL_TIME),
    [540, 558, 552]
  );
  assert.deepEqual(
    valuesOf(mixed, 'perTen', { ...MATCHES, isAnyLength: true }, ALL_TIME),
    [90, 93, 95, 92]
  );
});

test('the period and the kind of session filter the points', () => {
  const month = periodRange('month', dayAt(60));

  assert.deepEqual(valuesOf(mixed, 'total', MATCHES, month), [558, 552]);
  assert.deepEqual(
    valuesOf(mixed, 'total', { ...MATCHES, kind: 'training' }, ALL_TIME),
    [540, 552]
  );
  assert.equal(openingPeriod(mixed, dayAt(60)), 'year');
  assert.equal(openingPeriod(mixed, dayAt(600)), 'all');
});

test('a missing value is a gap, and stays out of the average', () => {
  const { points, sessions } = trendOf(mixed, 'meanRadius', MATCHES, ALL_TIME);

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
  const results = resultsOf(
    [500, 540, 550, 560, 570, 580].map((total, at) =>
      scored(`s${at}`, at, total)
    )
  );

  assert.equal(
    trendOf(results, 'total', MATCHES, ALL_TIME).points.at(-1)?.average,
    560
  );
});

test('a long history is thinned, but keeps its record, its end and its figures', () => {
  const results = resultsOf(
    Array.from({ length: 3000 }, (_, at) =>
      scored(`s${at}`, at, at === 1234 ? 590 : 550 - (at % 7))
    )
  );
  const trend = trendOf(results, 'total', MATCHES, ALL_TIME);

  assert.ok(trend.points.length <= MAX_TREND_POINTS + 1);
  assert.ok(trend.points.length >= MAX_TREND_POINTS / 2);
  assert.deepEqual(
    trend.points.filter(({ isRecord }) => isRecord).map(({ value }) => value),
    [590]
  );
  assert.equal(trend.points.at(-1)?.result.id, 's2999');
  assert.deepEqual(
    [trend.sessions, trend.lowest, trend.highest],
    [3000, 544, 590]
  );
});

test('only changes to the firearms of a chart, within its dates, are marked', () => {
  const changes = [
    { day: dayAt(10), firearmId: 'pistol' },
    { day: dayAt(10), firearmId: 'rifle' },
    { day: dayAt(61), firearmId: 'pistol' }
  ];

  assert.deepEqual(
    gearChangesIn(trendOf(mixed, 'total', MATCHES, ALL_TIME), changes),
    changes.slice(0, 1)
  );
});
