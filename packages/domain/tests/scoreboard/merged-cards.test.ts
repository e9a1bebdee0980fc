import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BUILT_IN } from '../../src/disciplines/built-in';
import type { Card } from '../../src/import/card';
import { createImportHistory } from '../../src/import/import-history';
import { planImport } from '../../src/import/plan-import';
import type { Session } from '../../src/schemas/session.schema';
import { mergeSessions, unmergeSessions } from '../../src/scoreboard/merge';
import { withDiscipline } from '../../src/scoreboard/shot-edits';
import { unpackShots } from '../../src/sessions/packed-shots';
import { summariseSession } from '../../src/sessions/session-summary';
import { scoreboardSession, START } from './scoreboard-session';

const SYNCED: Card = {
  via: 'provider',
  source: 'sius',
  id: 'one',
  startedAt: START,
  disciplineHint: '10m-air-pistol',
  shots: unpackShots(scoreboardSession(5, 20).capture.shots)
};
const FROM_FILE: Card = { ...SYNCED, via: 'file', source: 'range-file' };

function plan(card: Card, sessions: (Session & { id: string })[] = []) {
  const history = createImportHistory({
    userId: 'user',
    summaries: sessions
      .filter(({ removal }) => !removal)
      .map(each => summariseSession(each.id, each)),
    deleted: sessions.filter(({ removal }) => removal),
    read(id) {
      const session = sessions.find(each => each.id === id);

      return session && { id, session, isDeleted: Boolean(session.removal) };
    }
  });

  return planImport([card], history, { timeZone: 'UTC' });
}

function add(card: Card) {
  const [write] = plan(card).writes;

  assert.ok(write);

  return { ...write.session, id: write.id };
}

test("a file's card is already there after a merge, and after undoing it", () => {
  const [synced, filed] = [add(SYNCED), add(FROM_FILE)];
  const merged = mergeSessions(synced, filed);
  const parted = unmergeSessions(merged.kept, {
    ...merged.extra,
    id: filed.id
  });

  for (const [{ kept, extra }, id] of [
    [merged, synced.id],
    [parted, filed.id]
  ] as const) {
    assert.deepEqual(
      plan(FROM_FILE, [
        { ...kept, id: synced.id },
        { ...extra, id: filed.id }
      ]),
      { outcome: 'unchanged', id, writes: [] }
    );
  }
});

test("overruling the provider's discipline is an edit", () => {
  const synced = add(SYNCED);

  assert.deepEqual(
    [synced, withDiscipline(synced, BUILT_IN['50m-pistol'])].map(
      each => summariseSession('', each).isEdited
    ),
    [false, true]
  );
});
