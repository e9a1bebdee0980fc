import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { Session } from '../../src/schemas/session.schema';
import {
  toggleWarmup,
  withDiscipline,
  withLaterShots,
  withoutEdits,
  withShotCount,
  withSightersScored
} from '../../src/scoreboard/shot-edits';
import { packShots } from '../../src/sessions/packed-shots';
import { summariseSession } from '../../src/sessions/session-summary';
import { scoreboardSession, shotsOf } from './scoreboard-session';

function figures(session: Session) {
  const { total, shotCount, warmupShots, isEdited } = summariseSession(
    'id',
    session
  );

  return [total, shotCount, warmupShots, isEdited];
}

const match = scoreboardSession(5, 60);

test('a warm-up flag moves a shot in or out of the score, and back', () => {
  assert.deepEqual(figures(toggleWarmup(match, 5)), [531, 59, 6, true]);
  assert.deepEqual(figures(toggleWarmup(match, 4)), [548, 61, 4, true]);
  assert.equal(toggleWarmup(toggleWarmup(match, 5), 5).edits, undefined);
});

test('a lower count sets the last shots aside and a higher one adds unscored rounds', () => {
  const lowered = withShotCount(match, 40);

  assert.deepEqual(figures(lowered), [360, 40, 5, true]);
  assert.equal(lowered.edits?.setAside?.[0], 45);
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
      withDiscipline(withShotCount(toggleWarmup(session, 0), 80), '50m-pistol')
    );
  const reset = edit({ ...match, notes: 'Calm' });

  assert.deepEqual(
    [reset.edits, reset.unscoredRounds, reset.notes],
    [undefined, undefined, 'Calm']
  );
  assert.deepEqual(edit({ ...match, disciplineCode: null }).edits, {
    disciplineCode: '50m-pistol'
  });
});

test('edits follow their shots when the scoreboard changes the list', () => {
  const edited = toggleWarmup(toggleWarmup(scoreboardSession(0, 30), 3), 10);
  const shots = shotsOf(0, 60);
  const flippedIn = (next: typeof shots) =>
    withLaterShots(edited, packShots(next)).edits?.flippedWarmups;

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
  const countAfter = ({ shots }: Session) =>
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
