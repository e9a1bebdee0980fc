import assert from 'node:assert/strict';
import { test } from 'node:test';
import { makeSession } from '@shooting/testing/sample/session-fields';
import { DAY_MS } from '../../src/dates/plain-date';
import { toJson } from '../../src/json';
import {
  createDismissal,
  indexDismissals,
  type Dismissal
} from '../../src/schemas/dismissal.schema';
import type { Session } from '../../src/schemas/session.schema';
import { mergeSessions, unmergeSessions } from '../../src/scoreboard/merge';
import { findRememberedDiscipline } from '../../src/scoreboard/exercise-names';
import { listReviewItems } from '../../src/scoreboard/review';
import { NO_SHOTS } from '../../src/sessions/packed-shots';
import { summariseSession } from '../../src/sessions/session-summary';
import { scoreboardSession, START } from './scoreboard-session';

const synced = scoreboardSession(5, 60);
const fromFile = makeSession({
  ...synced,
  via: 'file'
});
const typed: Session = makeSession({
  ...synced,
  via: 'manual',
  cards: undefined,
  shots: NO_SHOTS,
  totals: Array.from({ length: 6 }, () => ({ shots: 10, total: 90 }))
});

function questions(
  sessions: Record<string, Session>,
  now = START + DAY_MS,
  dismissals: Dismissal[] = []
): string[] {
  const summaries = Object.entries(sessions).map(([id, session]) =>
    summariseSession(id, session)
  );

  return listReviewItems(summaries, indexDismissals(dismissals), now).map(
    item => {
      if (item.kind === 'duplicate') {
        return `${item.extra.id} into ${item.kept.id}`;
      }

      return item.kind === 'sighters'
        ? `score ${item.session.id}`
        : `name ${item.sessions.map(({ id }) => id).join()}`;
    }
  );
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
      typed: makeSession({ ...typed, disciplineCode, scoring: 'whole' })
    }).length,
    1
  );
});

test('makes no offer for another day, discipline, length or total, nor twice', () => {
  const others: Session[] = [
    synced,
    { ...typed, day: '2026-11-04' },
    { ...typed, disciplineCode: '50m-pistol' },
    makeSession({ ...typed, totals: [{ shots: 59, total: 540 }] }),
    makeSession({ ...typed, totals: [{ shots: 60, total: 541 }] })
  ];

  for (const other of others) {
    assert.deepEqual(questions({ synced, other }), []);
  }

  assert.deepEqual(
    questions({ typed, synced }, START, [
      createDismissal('merge', 'typed', 'synced')
    ]),
    []
  );
});

test('a merge keeps the shots and all that the user entered, and can be undone', () => {
  const kept = {
    id: 'kept',
    ...synced,
    firearmId: 'default',
    ammoLotId: 'default lot',
    notes: 'Lane 7'
  };
  const extra = {
    id: 'extra',
    ...typed,
    firearmId: 'picked',
    ammoProfileId: 'pellets',
    pricePerRound: 0.019,
    notes: 'Cold',
    isMatch: true,
    extraWarmupRounds: 12
  };
  const { kept: merged, extra: removed } = mergeSessions(kept, extra);

  assert.equal(merged.capture, synced.capture);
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

  const undone = unmergeSessions(
    { ...merged, firearmId: 'later' },
    { ...removed, id: 'extra' }
  );

  assert.deepEqual(
    toJson(undone),
    toJson({ kept: { ...kept, firearmId: 'later' }, extra })
  );
});

test('asks once for each unknown name', () => {
  const named = (exerciseName: string) =>
    scoreboardSession(0, 10, {
      disciplineCode: null,
      card: { id: 'one', exerciseName }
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
    findRememberedDiscipline({ Club: '50m-pistol' }, 'Club'),
    '50m-pistol'
  );
  assert.equal(findRememberedDiscipline({}, 'constructor'), undefined);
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
    questions({ training }, START + DAY_MS, [
      createDismissal('score-sighters', 'training')
    ]),
    []
  );
});
