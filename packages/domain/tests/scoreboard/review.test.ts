import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '../../src/dates/plain-date';
import type { Session } from '../../src/schemas/session.schema';
import { mergeSessions } from '../../src/scoreboard/duplicates';
import { rememberedDiscipline } from '../../src/scoreboard/exercise-names';
import { reviewItems } from '../../src/scoreboard/review';
import { NO_SHOTS } from '../../src/sessions/packed-shots';
import { summariseSession } from '../../src/sessions/session-summary';
import { scoreboardSession, START } from './scoreboard-session';

const synced = scoreboardSession(5, 60);
const fromFile = {
  ...synced,
  origin: { provider: 'range-file', externalId: 'card' }
};
const typed: Session = {
  ...synced,
  source: 'manual',
  origin: undefined,
  shots: NO_SHOTS,
  seriesTotals: Array.from({ length: 6 }, () => ({ shots: 10, total: 90 }))
};

function questions(
  sessions: Record<string, Session>,
  now = START + DAY_MS
): string[] {
  const summaries = Object.entries(sessions).map(([id, session]) =>
    summariseSession(id, session)
  );

  return reviewItems(summaries, id => sessions[id]?.declined, now).map(item => {
    if (item.kind === 'duplicate') {
      return `${item.extra.id} into ${item.kept.id}`;
    }

    return item.kind === 'sighters'
      ? `score ${item.session.id}`
      : `name ${item.sessions.map(({ id }) => id).join()}`;
  });
}

test('offers to merge into the better source', () => {
  assert.deepEqual(questions({ typed, synced }), ['typed into synced']);
  assert.deepEqual(questions({ synced, fromFile }), ['fromFile into synced']);
  assert.deepEqual(questions({ fromFile, typed }), ['typed into fromFile']);
  assert.deepEqual(questions({ typed, synced, again: synced }), [
    'typed into synced'
  ]);
});

test('whole rings match a decimal card', () => {
  const disciplineCode = '10m-air-rifle';

  assert.equal(
    questions({
      synced: { ...synced, disciplineCode },
      typed: { ...typed, disciplineCode, scoring: 'whole' }
    }).length,
    1
  );
});

test('makes no offer for another day, discipline, length or total, nor twice', () => {
  const others: Session[] = [
    synced,
    { ...typed, day: '2026-11-04' },
    { ...typed, disciplineCode: '50m-pistol' },
    { ...typed, seriesTotals: [{ shots: 59, total: 540 }] },
    { ...typed, seriesTotals: [{ shots: 60, total: 541 }] }
  ];

  for (const other of others) {
    assert.deepEqual(questions({ synced, other }), []);
  }

  assert.deepEqual(
    questions({
      typed,
      synced: { ...synced, declined: { mergeWith: ['typed'] } }
    }),
    []
  );
});

test('a merge keeps the shots and all that the user entered', () => {
  const merged = mergeSessions(
    {
      ...synced,
      firearmId: 'default',
      ammoLotId: 'default lot',
      notes: 'Lane 7'
    },
    {
      ...typed,
      firearmId: 'picked',
      ammoProfileId: 'pellets',
      pricePerRound: 0.019,
      notes: 'Cold',
      isMatch: true,
      extraWarmupRounds: 12
    }
  );

  assert.equal(merged.shots, synced.shots);
  assert.deepEqual(
    [
      merged.firearmId,
      merged.ammoLotId,
      merged.ammoProfileId,
      merged.pricePerRound,
      merged.notes,
      merged.isMatch
    ],
    ['picked', undefined, 'pellets', 0.019, 'Lane 7\n\nCold', true]
  );
  assert.equal(summariseSession('id', merged).warmupShots, 12);
});

test('asks once for each unknown name', () => {
  const named = (exerciseName: string) =>
    scoreboardSession(0, 10, {
      disciplineCode: null,
      origin: { provider: 'sius', externalId: 'one', exerciseName }
    });

  assert.deepEqual(
    questions({
      a: named('Club'),
      b: named('Final'),
      c: named('Club'),
      d: named(''),
      e: named('')
    }),
    ['name a,c', 'name b', 'name d', 'name e']
  );
  assert.equal(
    rememberedDiscipline({ Club: '50m-pistol' }, 'Club'),
    '50m-pistol'
  );
  assert.equal(rememberedDiscipline({}, 'constructor'), null);
});

test('asks about a recent training of sighters once it is over', () => {
  const training = scoreboardSession(40, 0);

  assert.deepEqual(
    questions({ training, abandoned: scoreboardSession(2, 0) }),
    ['score training']
  );
  assert.deepEqual(questions({ training }, START + 45 * 60_000), []);
  assert.deepEqual(questions({ training }, START + 31 * DAY_MS), []);
  assert.deepEqual(
    questions({
      training: { ...training, declined: { scoringSighters: true } }
    }),
    []
  );
});
