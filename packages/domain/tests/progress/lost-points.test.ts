import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BUILT_IN } from '../../src/disciplines/built-in';
import type { DisciplineCode } from '../../src/disciplines/disciplines';
import { getCourse, getFullMatch } from '../../src/progress/course';
import { findLostPoints } from '../../src/progress/lost-points';
import { seededRandom } from '@shooting/testing/sample/seeded-random';
import {
  simulateSession,
  type Shooter
} from '@shooting/testing/sample/simulated-shooter';
import {
  summariseSession,
  type SessionSummary
} from '../../src/sessions/session-summary';
import { buildResults, FULL_MATCH, scored } from './sessions';
import { createWeakSeriesRule } from '../../src/recommendations/score-faults';

function lostIn(
  sessions: SessionSummary[],
  code: DisciplineCode = '10m-air-pistol'
) {
  return findLostPoints(buildResults(sessions, code), {
    ...FULL_MATCH,
    course: getFullMatch(BUILT_IN[code])
  });
}

function simulated(
  seed: number,
  shooterAt: (session: number) => Shooter,
  disciplineCode: DisciplineCode = '10m-air-pistol'
) {
  const random = seededRandom(seed);

  return lostIn(
    Array.from({ length: 20 }, (_, at) =>
      summariseSession(
        `s${at}`,
        simulateSession(random, shooterAt(at), { disciplineCode, startAt: at })
      )
    ),
    disciplineCode
  );
}

const matches = (count: number) =>
  Array.from({ length: count }, (_, at) => scored(`s${at}`, at, 555));

test('too few sessions claim nothing', () => {
  assert.deepEqual(lostIn(matches(2)).bySeries, []);
  assert.equal(lostIn(matches(19)).form, null);
  assert.equal(lostIn(matches(20)).form?.direction, 'steady');
  assert.equal(lostIn(matches(20)).potentialGap, null);
});

test('each series shows its average and what it loses', () => {
  assert.deepEqual(
    lostIn(matches(3)).bySeries.map(({ average, lost }) => [average, lost]),
    [[100, 0], [95, 5], ...new Array(4).fill([90, 10])]
  );
});

test('a weak series, a weak stage, an off-centre group and a change of form are found', () => {
  const tiring = { spread: 1, seriesSpread: [1, 1, 1, 1, 1, 1.6] };
  const hurried = { spread: 1, stageSpread: [1, 1, 1.5] };
  const weakAt = (parts: { isWeak: boolean }[]) =>
    parts.findIndex(({ isWeak }) => isWeak);

  assert.equal(weakAt(simulated(1, () => tiring).bySeries), 5);
  assert.equal(
    weakAt(simulated(1, () => hurried, '25m-standard-pistol').byStage),
    2
  );
  assert.ok(
    (simulated(1, () => ({ spread: 1, bias: { x: 1, y: 0 } })).potentialGap ??
      0) > 10
  );
  assert.equal(
    simulated(1, at => ({ spread: at < 10 ? 1.2 : 1 })).form?.direction,
    'up'
  );
  assert.equal(
    simulated(1, at => ({ spread: at < 10 ? 1 : 1.2 })).form?.direction,
    'down'
  );
});

test('an even shooter is seldom told of a trend or a weak series', () => {
  const runs = Array.from({ length: 500 }, (_, seed) =>
    simulated(seed, () => ({ spread: 1 }))
  );
  const trends = runs.filter(({ form }) => form?.direction !== 'steady');
  const weak = runs.filter(run => run.bySeries.some(({ isWeak }) => isWeak));

  // One in twenty, with three standard deviations of room.
  assert.ok(trends.length <= 40, `${trends.length} trends`);
  assert.ok(weak.length <= 40, `${weak.length} weak series`);
});

test('a lone total is no series, and hides none', () => {
  const lone = scored('lone', 9, 0, {
    totalsBy: 'session',
    totals: [{ shots: 60, total: 500 }]
  });

  assert.deepEqual(
    lostIn([...matches(3), lone]).bySeries,
    lostIn(matches(3)).bySeries
  );
});

test('a series after a gap keeps its number, here and in the advice', () => {
  const totals = [80, 95, 95, 94, 95].map((total, at) => ({
    shots: 10,
    total,
    seriesNo: at + 2
  }));
  const sessions = [1, 2, 3].map(day => scored(`s${day}`, day, 0, { totals }));
  const { discipline } = FULL_MATCH.course;
  const [first] = findLostPoints(buildResults(sessions), {
    ...FULL_MATCH,
    course: getCourse(discipline, 'whole', [50])
  }).bySeries;

  assert.deepEqual([first?.seriesNo, first?.isWeak], [2, true]);
  assert.equal(createWeakSeriesRule('first')(sessions, discipline), null);
});
