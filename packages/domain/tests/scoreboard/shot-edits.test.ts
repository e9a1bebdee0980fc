import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BUILT_IN } from '../../src/disciplines/built-in';
import { withCards } from '../../src/import/card-session';
import type { Session } from '../../src/schemas/session.schema';
import {
  toggleWarmup,
  withDiscipline,
  withoutEdits,
  withShotCount,
  withSightersScored
} from '../../src/scoreboard/shot-edits';
import { countShots } from '../../src/sessions/counted-shots';
import { packShots, unpackShots } from '../../src/sessions/packed-shots';
import { summariseSession } from '../../src/sessions/session-summary';
import { readShots } from '../../src/sessions/shot-roles';
import { scoreboardSession, shotsOf, START } from './scoreboard-session';

function figures(session: Session) {
  const { total, shotCount, warmupShots, isEdited } = summariseSession(
    'id',
    session
  );

  return [total, shotCount, warmupShots, isEdited];
}

function withLaterShots(session: Session, shots: string): Session {
  return withCards(
    session,
    [
      {
        via: 'provider',
        source: 'sius',
        id: 'one',
        startedAt: START,
        shots: unpackShots(shots)
      }
    ],
    'UTC'
  );
}

const match = scoreboardSession(5, 60);

test('a warm-up flag moves a shot in or out of the score, and back', () => {
  assert.deepEqual(figures(toggleWarmup(match, 5)), [531, 59, 6, true]);
  assert.deepEqual(figures(toggleWarmup(match, 4)), [548, 61, 4, true]);
  assert.equal(toggleWarmup(toggleWarmup(match, 5), 5).shotRoles, undefined);
});

test('a lower count sets the last shots aside and a higher one adds unscored rounds', () => {
  const lowered = withShotCount(match, 40);

  assert.deepEqual(figures(lowered), [360, 40, 5, true]);
  assert.equal(readShots(lowered).roles.indexOf('aside'), 45);
  assert.deepEqual(figures(withShotCount(lowered, 70)), [540, 70, 5, true]);
  assert.deepEqual(figures(withShotCount(lowered, 60)), [540, 60, 5, false]);
  assert.deepEqual(figures(withShotCount(toggleWarmup(match, 64), 58)), [
    522,
    58,
    6,
    true
  ]);
});

test('a training of sighters can be counted as scored', () => {
  assert.deepEqual(figures(withSightersScored(scoreboardSession(40, 0))), [
    320,
    40,
    0,
    true
  ]);
});

test("a reset keeps notes, and the user's discipline only where the scoreboard named none", () => {
  const edit = (session: Session) =>
    withoutEdits(
      withDiscipline(
        withShotCount(toggleWarmup(session, 0), 80),
        BUILT_IN['50m-pistol']
      )
    );
  const reset = edit({ ...match, notes: 'Calm' });

  assert.deepEqual(
    [reset.disciplineCode, reset.shotRoles, reset.unscoredRounds, reset.notes],
    ['10m-air-pistol', undefined, undefined, 'Calm']
  );
  assert.equal(
    edit(scoreboardSession(5, 60, { disciplineCode: null })).disciplineCode,
    '50m-pistol'
  );
});

test('edits follow their shots when the scoreboard changes the list', () => {
  const edited = toggleWarmup(toggleWarmup(scoreboardSession(0, 30), 3), 10);
  const shots = shotsOf(0, 60);
  const flippedIn = (next: typeof shots) =>
    countShots(withLaterShots(edited, packShots(next))).warmups.map(
      ({ place }) => place
    );

  assert.deepEqual(flippedIn(shots), [3, 10]);
  assert.deepEqual(flippedIn(shots.filter((_, place) => place !== 3)), [9]);
  assert.deepEqual(
    flippedIn(
      shots.map(shot => ({ ...shot, firedAt: (shot.firedAt ?? 0) + 1 }))
    ),
    [3, 10]
  );
});

test('shots that arrive late replace the rounds added for them', () => {
  const raised = withShotCount(scoreboardSession(5, 30), 60);
  const countAfter = ({ capture: { shots } }: Session) =>
    figures(withLaterShots(raised, shots))[1];

  assert.deepEqual(
    [45, 60, 70].map(shots => countAfter(scoreboardSession(5, shots))),
    [60, 60, 70]
  );
});

test('sighters that follow those counted as scored are scored too, and replace added rounds', () => {
  const counted = withSightersScored(scoreboardSession(20, 0));
  const after = (edited: Session, sighters: number, scored = 0) =>
    figures(withLaterShots(edited, packShots(shotsOf(sighters, scored))));

  assert.deepEqual(after(withShotCount(counted, 40), 30), [240, 40, 0, true]);
  assert.deepEqual(after(withShotCount(counted, 40), 40), [320, 40, 0, true]);
  assert.deepEqual(after(counted, 30, 10), [330, 40, 0, true]);
  assert.deepEqual(after(toggleWarmup(counted, 0), 30), [232, 29, 1, true]);
  assert.deepEqual(after(toggleWarmup(counted, 19), 30), [152, 19, 11, true]);
  assert.deepEqual(after(scoreboardSession(20, 0), 30), [null, 0, 30, false]);
});

test('a corrected discipline counts as an edit', () => {
  assert.deepEqual(figures(withDiscipline(match, BUILT_IN['50m-pistol'])), [
    540,
    60,
    5,
    true
  ]);
});
