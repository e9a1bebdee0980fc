import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findNearestHit, listShotSteps } from '../../src/analysis/shot-steps';
import { isLive } from '../../src/scoreboard/live';
import { QUIET_MS } from '../../src/scoreboard/review';
import { countShots } from '../../src/sessions/counted-shots';
import { summariseSession } from '../../src/sessions/session-summary';
import { scoreboardSession } from './scoreboard-session';

function isLiveAfter(
  quietMs: number,
  ...session: Parameters<typeof scoreboardSession>
) {
  const summary = summariseSession('', scoreboardSession(...session));

  return isLive(summary, (summary.lastShotAt ?? 0) + quietMs);
}

test("a provider's session is live until it is full, ended or quiet", () => {
  assert.equal(isLiveAfter(0, 5, 0), true);
  assert.equal(isLiveAfter(QUIET_MS - 1, 5, 59), true);
  assert.equal(isLiveAfter(QUIET_MS, 5, 59), false);
  assert.equal(isLiveAfter(0, 5, 60), false);
  assert.equal(
    isLiveAfter(0, 5, 40, { card: { id: 'one', status: { isEnded: true } } }),
    false
  );
  assert.equal(isLiveAfter(0, 5, 40, { via: 'file' }), false);
});

test('steps number the scored shots, with no invented pause between series', () => {
  const { series } = countShots(scoreboardSession(5, 12));
  const listSeconds = (isTimedBySeries: boolean) =>
    listShotSteps(series, isTimedBySeries).map(step => step.secondsSinceLast);

  series.flat().forEach((shot, at) => (shot.firedAt = 1000 * at * at));

  assert.deepEqual(
    listShotSteps(series)
      .slice(-3)
      .map(({ number, seriesAt }) => [number, seriesAt]),
    [
      [10, 0],
      [11, 1],
      [12, 1]
    ]
  );
  assert.deepEqual(listSeconds(false), [
    null,
    1,
    3,
    5,
    7,
    9,
    11,
    13,
    15,
    17,
    19,
    21
  ]);
  assert.deepEqual(listSeconds(true).slice(-3), [17, null, 21]);
});

test('a tap means the nearest hit within reach', () => {
  const hits = [
    { xMm: 0, yMm: 0 },
    { xMm: 3, yMm: 4 }
  ];

  assert.equal(findNearestHit(hits, { xMm: 3, yMm: 3 }, 5), hits[1]);
  assert.equal(findNearestHit(hits, { xMm: 20, yMm: 0 }, 5), undefined);
});
