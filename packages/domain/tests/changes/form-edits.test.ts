import assert from 'node:assert/strict';
import { test } from 'node:test';
import { range } from 'es-toolkit/math';
import { mergeRecord } from '../../src/changes/merge-record';
import type { Versions } from '../../src/changes/merger';
import { withMethod } from '../../src/entry/draft-rounds';
import { listEditVersions } from '../../src/entry/draft-session';
import { openSession } from '../../src/entry/open-session';
import type { DraftScores } from '../../src/entry/session-draft';
import { keyedShot, withShot } from '../../src/entry/shot-entry';
import { withTotal } from '../../src/entry/typed-totals';
import type { Session } from '../../src/schemas/session.schema';
import { summariseSession } from '../../src/sessions/session-summary';
import { CLOCK } from '../entry/drafts';
import { times } from '../support/build-session';
import { sendSession, SENT_ID } from '../support/sent-records';

type Change = (scores: DraftScores) => DraftScores;

function edit(session: Session, change: Change, latest = session) {
  const opened = openSession(SENT_ID, session);
  const draft = { ...opened, scores: change(opened.scores) };

  return listEditVersions(latest, draft, opened, CLOCK);
}

function tapTens(series: number, count: number): Change {
  return opened =>
    range(count).reduce(
      (scores, shot) =>
        withShot(
          scores,
          { series, shot },
          keyedShot(scores, { series, shot }, { ring: 10, isX: false })
        ),
      withMethod(opened, 'shots')
    );
}

/** Rounds, total and clashes. */
function merge(versions: Versions<Session>) {
  const address = { kind: 'sessions', id: SENT_ID } as const;
  const { merged, clashes } = mergeRecord(address, versions);
  const { shotCount, total } = summariseSession(SENT_ID, merged);

  return [shotCount, total, clashes.length];
}

test('scores added in two places to 60 unscored rounds leave 60 rounds', () => {
  const base = sendSession([], { unscoredRounds: 60 });

  for (const count of [10, 5]) {
    const theirs = edit(base, tapTens(1, count)).mine;
    const mine = edit(base, tapTens(0, 10)).mine;
    const expected = [60, 100 + 10 * count, 0];

    assert.deepEqual(merge(edit(base, tapTens(0, 10), theirs)), expected);
    assert.deepEqual(merge({ base, mine, theirs }), expected);
  }
});

test('a corrected round count takes scores added elsewhere, and two corrections clash', () => {
  const fire = (unscoredRounds: number) => sendSession([], { unscoredRounds });

  assert.deepEqual(
    merge(edit(fire(60), tapTens(0, 10), fire(50))),
    [50, 100, 0]
  );
  assert.deepEqual(
    merge({ base: fire(60), mine: fire(40), theirs: fire(50) }),
    [40, null, 1]
  );
});

for (const disciplineCode of [
  '10m-air-pistol',
  '10m-air-rifle',
  '25m-pistol'
]) {
  test(`${disciplineCode}: a corrected shot and a series that a program adds both survive`, () => {
    const base = sendSession([times(5, 9)], { disciplineCode });
    const theirs = sendSession([times(5, 9), times(5, 8)], { disciplineCode });
    const { mine } = edit(base, tapTens(0, 1));

    assert.deepEqual(merge(edit(base, tapTens(0, 1), theirs)), [10, 86, 0]);
    assert.deepEqual(merge({ base, mine, theirs }), [10, 86, 0]);
  });
}

test('a total corrected in the form and another corrected by a program both survive', () => {
  const sendTotals = (...totals: number[]) =>
    sendSession([], {
      disciplineCode: '25m-pistol',
      seriesTotals: totals.map(total => ({ shots: 5, total }))
    });
  const base = sendTotals(40, 40);
  const { mine } = edit(base, scores => withTotal(scores, 0, { total: '45' }));

  assert.deepEqual(
    merge({ base, mine, theirs: sendTotals(40, 48) }),
    [10, 93, 0]
  );
});

test('changes that the other copy already holds leave it exactly as it is', () => {
  const base = sendSession([[9]], { unscoredRounds: 5 });
  const theirs = { ...base, unscoredRounds: 0 };

  assert.deepEqual(
    mergeRecord(
      { kind: 'sessions', id: SENT_ID },
      { base, mine: theirs, theirs }
    ).merged,
    theirs
  );
});
