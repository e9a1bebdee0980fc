import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import type { Session } from '../../src/schemas/session.schema';
import { reviewItems } from '../../src/scoreboard/review';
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
  scoreboardSession(5, 20, { disciplineCode: null }),
  undefined
];

const itemsOf = (sessions: readonly SessionSummary[]) =>
  reviewItems(sessions, () => undefined, START + 86_400_000);

test('after any saves and deletions, its days hold the questions of the whole history', () => {
  const save = fc.record({
    id: fc.constantFrom(...'abcdef'),
    day: fc.constantFrom('2026-11-02', '2026-11-03', '2026-11-04'),
    session: fc.constantFrom(...KINDS)
  });

  fc.assert(
    fc.property(fc.array(save, { size: 'medium' }), saves => {
      const live = new Map<string, SessionSummary | undefined>();
      const days = new ReviewDays([]);

      for (const { id, day, session } of saves) {
        const after = session && summariseSession(id, { ...session, day });

        days.follow([{ before: live.get(id), after }]);
        live.set(id, after);

        const all = [...live.values()]
          .flatMap(each => each ?? [])
          .sort(newestFirst);

        assert.deepEqual(itemsOf(days.sessions()), itemsOf(all));
        assert.deepEqual(new ReviewDays(all).sessions(), days.sessions());
      }
    }),
    { seed: 1, numRuns: 40 }
  );
});
