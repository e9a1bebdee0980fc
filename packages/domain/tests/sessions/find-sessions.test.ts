import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listDraftProblems } from '../../src/entry/draft-problems';
import { listEditVersions } from '../../src/entry/draft-session';
import { openMatch, type MatchDraft } from '../../src/entry/match-draft';
import { openSession } from '../../src/entry/open-session';
import {
  EMPTY_QUERY,
  findSessions,
  suggestMatchValues,
  type SessionQuery
} from '../../src/sessions/find-sessions';
import { summariseSession } from '../../src/sessions/session-summary';
import { buildSession, buildShots } from '../support/build-session';

const CLOCK = { nowMs: Date.UTC(2027, 0), timeZone: 'Europe/Madrid' };

const sessions = Object.entries({
  cup: { isMatch: true, matchName: 'Copa Otoño', venue: 'Logroño', rank: 3 },
  final: { isMatch: true, venue: 'logrono ', matchLevel: 'national', rank: 9 },
  grip: { notes: 'New grip, before the copa' }
} as const).map(([id, fields]) =>
  summariseSession(id, buildSession(buildShots([9]), fields))
);

const find = (query: Partial<SessionQuery>) =>
  findSessions(sessions, { ...EMPTY_QUERY, ...query }).map(({ id }) => id);

test('a search reads names, venues and notes, in any case and without accents', () => {
  assert.deepEqual(find({ text: 'COPA' }), ['cup', 'grip']);
  assert.deepEqual(find({ text: ' logrono  oto' }), ['cup']);
  assert.deepEqual(find({ text: 'copa', type: 'training' }), ['grip']);
  assert.deepEqual(find({ text: '.*' }), []);
});

test('matches are filtered by level and rank', () => {
  assert.deepEqual(find({ type: 'match' }), ['cup', 'final']);
  assert.deepEqual(find({ type: 'national' }), ['final']);
  assert.deepEqual(find({ type: 'podium' }), ['cup']);
});

test('an earlier venue is suggested once, in its latest spelling', () => {
  assert.deepEqual(suggestMatchValues(sessions, 'venue', ''), ['Logroño']);
  assert.deepEqual(suggestMatchValues(sessions, 'venue', 'mad'), []);
});

test("a scoreboard session's match details are edited, checked and cleared, and its shots stay", () => {
  const stored = buildSession(buildShots([9, 10]), {
    via: 'provider',
    isMatch: true,
    venue: 'Granada'
  });
  const opened = openSession('id', stored);
  const withMatch = (fields: Partial<MatchDraft>) => ({
    ...opened,
    match: { ...openMatch(stored), ...fields }
  });
  const listCodes = (fields: Partial<MatchDraft>) =>
    listDraftProblems(withMatch(fields), opened).map(({ code }) => code);
  const save = (draft: typeof opened) =>
    listEditVersions(stored, draft, opened, CLOCK).mine;

  assert.deepEqual(save(withMatch({ rank: '3', fieldSize: '1.200' })), {
    ...stored,
    rank: 3,
    fieldSize: 1200
  });
  assert.equal(save({ ...opened, isMatch: false }).venue, undefined);
  assert.deepEqual(listCodes({ rank: '0' }), ['not-a-rank']);
  assert.deepEqual(listCodes({ rank: '9', fieldSize: '8' }), [
    'rank-beyond-field'
  ]);
});
