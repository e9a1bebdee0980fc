import assert from 'node:assert/strict';
import { test } from 'node:test';
import { chunk } from 'es-toolkit/array';
import { listGoalStandings } from '../../src/progress/goals';
import { summariseSession } from '../../src/sessions/session-summary';
import { times } from '../support/build-session';
import { send, sendSession } from '../support/sent-records';
import { Phone, scored } from './sessions';

const GOAL = { disciplineCode: '10m-air-pistol', total: 565 };

test('a match scored in decimals as 597.0 counts for a whole-ring goal as 570', () => {
  const phone = new Phone(scored('earlier', -1, 550, { isMatch: true }));
  const series = chunk([...times(30, 10.4), ...times(30, 9.5)], 10);
  const match = sendSession(series, { scoring: 'decimal', isMatch: true });

  phone.goals = [
    { id: 'goal', ...send('goals', { ...GOAL, isMatchOnly: true }) }
  ];
  phone.apply('save', summariseSession('decimal', match));

  const [standing] = listGoalStandings(
    phone.tracker.current(),
    phone.goals,
    '2026-06-02'
  );

  assert.deepEqual(
    [
      standing?.sessions,
      standing?.reached,
      standing?.best,
      standing?.recentAverage
    ],
    [2, 1, 570, 560]
  );
  assert.deepEqual(phone.goalSessions, ['decimal']);
});

test('a goal over one stage takes it from a match in the other scoring mode', () => {
  const disciplineCode = '25m-pistol';
  const series = chunk([...times(30, 10.4), ...times(30, 9.5)], 5);
  const listBest = (shotAs: string, goal: object) =>
    listGoalStandings(
      new Phone(
        summariseSession(
          'match',
          sendSession(series, { disciplineCode, scoring: shotAs })
        )
      ).tracker.current(),
      [{ id: 'goal', disciplineCode, total: 280, ...goal }],
      '2026-06-02'
    ).map(({ best }) => best);

  assert.deepEqual(listBest('decimal', { stageShots: [30, 0] }), [300]);
  assert.deepEqual(listBest('decimal', { stageShots: [0, 30] }), [270]);
  assert.deepEqual(
    listBest('whole', { stageShots: [0, 30], scoring: 'decimal' }),
    [285]
  );
});

test('the API refuses a goal of an unknown discipline, or beyond its course', () => {
  assert.throws(
    () => send('goals', { ...GOAL, disciplineCode: 'air-pistol' }),
    /Unknown discipline/
  );
  assert.throws(() => send('goals', { ...GOAL, total: 601 }), /600 at most/);
  assert.equal(
    send('goals', { disciplineCode: '10m-air-rifle', total: 620.5 }).total,
    620.5
  );
});
