import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BUILT_IN } from '@shooting/domain/disciplines/built-in';
import {
  listSampleRecords,
  sampleHistory
} from '../../src/sample/sample-history';
import { seededRandom } from '../../src/sample/seeded-random';
import {
  simulateSession,
  type Shooter
} from '../../src/sample/simulated-shooter';
import { parseRecord } from '@shooting/domain/schemas/kinds';
import { summariseSession } from '@shooting/domain/sessions/session-summary';

function airPistol(shooter: Shooter) {
  return summariseSession(
    'id',
    simulateSession(seededRandom(3), shooter, {
      disciplineCode: '10m-air-pistol',
      startAt: 0,
      shots: 600
    })
  );
}

test('a seed gives one history, and another seed a different one', () => {
  const history = sampleHistory({ sessions: 20, seed: 7 });

  assert.deepEqual(sampleHistory({ sessions: 20, seed: 7 }), history);
  assert.notDeepEqual(sampleHistory({ sessions: 20, seed: 8 }), history);
});

test('every sample record is valid, has its own id and lies in the past', () => {
  const history = sampleHistory({ sessions: 300, today: '2026-03-01' });
  const records = listSampleRecords(history);

  for (const { kind, id, data } of records) {
    assert.deepEqual(parseRecord(kind, id, data), data);
  }

  assert.equal(new Set(records.map(({ id }) => id)).size, records.length);
  assert.equal(history.sessions.length, 300);
  assert.equal(history.sessions.at(-1)?.day, '2026-02-28');
});

test('the shooter can fire a valid match of every discipline', () => {
  const random = seededRandom(1);

  for (const disciplineCode of Object.keys(BUILT_IN)) {
    const session = simulateSession(
      random,
      { spread: 1 },
      { disciplineCode, startAt: 0, warmupShots: 5 }
    );
    const summary = summariseSession(
      'id',
      parseRecord('sessions', random.id(), session)
    );

    assert.equal(summary.warmupShots, 5);
    assert.ok((summary.total ?? 0) > 0.7 * summary.maxTotal, disciplineCode);
  }
});

test('spread, bias and rhythm show in the analysis', () => {
  const { faces, rhythm } = airPistol({
    spread: 1,
    bias: { x: 1, y: 0 },
    rhythm: { meanSec: 30, deviationSec: 2 }
  });

  assert.ok(Math.abs((airPistol({ spread: 1 }).total ?? 0) - 5550) < 50);
  assert.ok(Math.abs((faces[0]?.group?.centre.xMm ?? 0) - 8) < 1);
  assert.ok(Math.abs((rhythm?.meanSec ?? 0) - 30) < 0.5);
});
