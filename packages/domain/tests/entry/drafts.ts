import assert from 'node:assert/strict';
import { BUILT_IN, type BuiltInCode } from '../../src/disciplines/built-in';
import { listDraftProblems } from '../../src/entry/draft-problems';
import { createDraftSession } from '../../src/entry/draft-session';
import { createScores } from '../../src/entry/entry-course';
import type {
  DraftScores,
  SessionDraft,
  TotalsMethod
} from '../../src/entry/session-draft';
import {
  keyedShot,
  nextEmptyCell,
  withShot,
  type Key
} from '../../src/entry/shot-entry';
import { withTotal } from '../../src/entry/typed-totals';
import { sessionSchema } from '../../src/schemas/session.schema';
import { summariseSession } from '../../src/sessions/session-summary';

export const NOW = Date.parse('2026-11-01T00:30:00+01:00');
export const CLOCK = { nowMs: NOW, timeZone: 'Europe/Madrid' };
export const FIRST = { series: 0, shot: 0 };

export const rings = (count: number, ring: number, isX = false): Key[] =>
  Array.from({ length: count }, () => ({ ring, isX }));

export function tap(scores: DraftScores, keys: Key[]): DraftScores {
  return keys.reduce((soFar, key) => {
    const cell = nextEmptyCell(soFar.series);

    assert.ok(cell);

    return withShot(soFar, cell, keyedShot(soFar, cell, key));
  }, scores);
}

export function draftOf(scores: DraftScores, day = '2026-11-01'): SessionDraft {
  return {
    id: 'a',
    startedAt: NOW,
    day,
    scores,
    gear: {},
    isMatch: false,
    notes: ''
  };
}

export const codesOf = (scores: DraftScores) =>
  listDraftProblems(draftOf(scores)).map(({ code }) => code);

export function store(scores: DraftScores) {
  assert.deepEqual(codesOf(scores), []);

  return sessionSchema.parse(createDraftSession(draftOf(scores), CLOCK));
}

export const saved = (scores: DraftScores) =>
  summariseSession('a', store(scores));

export function totals(
  code: BuiltInCode,
  texts: string[],
  method: TotalsMethod = 'series'
): DraftScores {
  return texts.reduce<DraftScores>(
    (scores, total, at) => withTotal(scores, at, { total }),
    { ...createScores(BUILT_IN[code]), method }
  );
}
