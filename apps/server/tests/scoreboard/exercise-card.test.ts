import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createSession } from '@shooting/domain/import/card-session';
import { DEFAULT_SETTINGS } from '@shooting/domain/schemas/settings.schema';
import { summariseSession } from '@shooting/domain/sessions/session-summary';
import { toCard } from '../../src/scoreboard/accounts/exercise-card';
import { parseExerciseList } from '../../src/scoreboard/providers/sius/sius-list';
import { parseShotReply } from '../../src/scoreboard/providers/sius/sius-shots';

function imported(line: object, shot: object) {
  const { timeZone } = DEFAULT_SETTINGS;
  const [listing] = parseExerciseList(
    { data: [{ exerciseId: 'one', exerciseName: '10m Air Rifle', ...line }] },
    timeZone
  );
  const shots = parseShotReply(
    { competitionGroups: [{ shots: [shot] }] },
    '',
    timeZone
  );

  assert.ok(listing);

  return summariseSession(
    'id',
    createSession(
      [toCard('sius', { listing, isBackfill: false }, shots)],
      DEFAULT_SETTINGS
    )
  );
}

const exerciseDate = '2026-11-03T00:00:00';

test('whole rings never pass for a decimal total', () => {
  assert.equal(
    imported({ exerciseDate }, { scores: ['10x'] }).scoring,
    'whole'
  );
  assert.equal(
    imported({ exerciseDate }, { scores: ['10x', '10.6'] }).scoring,
    'decimal'
  );
});

test('the first shot dates a session, unless the list is days away from it', () => {
  const firedAt = (timeStamp: string) => ({ score: '9', timeStamp });

  assert.equal(
    imported({ exerciseDate }, firedAt('2026-11-03T23:30:00+00:00')).day,
    '2026-11-04'
  );
  assert.equal(
    imported({ exerciseDate }, firedAt('2020-01-01T10:00:00+00:00')).day,
    '2026-11-03'
  );
  assert.equal(
    imported({}, firedAt('2020-01-01T10:00:00+00:00')).day,
    '2020-01-01'
  );
  assert.throws(() => imported({}, firedAt('')), /no date/);
});
