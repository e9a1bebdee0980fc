import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import type { Session } from '../../src/schemas/session.schema';
import { listReviewItems } from '../../src/scoreboard/review';
import { ReviewDays } from '../../src/scoreboard/review-days';
import {
  newestFirst,
  summariseSession,
  type SessionSummary
} from '../../src/sessions/session-summary';
import { scoreboardSession, START } from './scoreboard-session';

const KINDS: (Session | undefined)[] = [
  scoreboardSession(5, 20),
  scoreboardSession(5, 10),
  scoreboardSession(5, 20, { source: 'manual', origin: undefined }),
  scoreboardSession(10, 0),
  scoreboardSession(5, 20, {
    card: { id: 'gone', status: { isRemoved: true } }
  }),
  scoreboardSession(5, 20, { disciplineCode: null }),
  undefined
];

const itemsOf = (sessions: readonly SessionSummary[]) =>
  listReviewItems(sessions, () => undefined, START + 86_400_000);

test('after any saves and deletions, its days hold the questions of the whole history', () => {
  const save = fc.record({
    id: fc.constantFrom(...'abcdef'),
    day: fc.constantFrom('2026-11-02', '2026-11-03', '2026-11-04'),
    session: fc.constantFrom(...KINDS)
  });

  fc.assert(
    fc.property(fc.array(save, { size: 'medium' }), saves => {
      const live = new Map<string, SessionSummary | undefined>();
      const listAll = () =>
        [...live.values()].flatMap(each => each ?? []).sort(newestFirst);
      const days = new ReviewDays(listAll);

      for (const { id, day, session } of saves) {
        const after = session && summariseSession(id, { ...session, day });

        const before = live.get(id);

        live.set(id, after);
        days.follow([{ before, after }]);

        assert.deepEqual(itemsOf(days.sessions()), itemsOf(listAll()));
        assert.deepEqual(new ReviewDays(listAll).sessions(), days.sessions());
      }
    }),
    { seed: 1, numRuns: 40 }
  );
});
