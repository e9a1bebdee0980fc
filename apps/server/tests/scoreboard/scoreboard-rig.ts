import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, beforeEach } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import type { ScoreboardLink, ScoreboardSync } from '@shooting/api/scoreboard';
import { RECORD_FORMAT } from '@shooting/domain/migrations/record-format';
import type { Session } from '@shooting/domain/schemas/session.schema';
import { summariseSession } from '@shooting/domain/sessions/session-summary';
import type {
  Change,
  Operation,
  SyncResponse
} from '@shooting/sync/protocol/messages';
import {
  scoreboardLinks,
  scoreboardRanges
} from '../../src/scoreboard/scoreboard.table';
import type { RunningServer, ServerOptions } from '../../src/server';
import { settingsFromEnvironment } from '../../src/settings';
import type { StandInAccount } from '../support/stand-in/accounts';
import {
  startStandInScoreboard,
  type StandInScoreboard
} from '../support/stand-in/stand-in-scoreboard';
import {
  startStandInDisag,
  type StandInDisag
} from '../support/stand-in/stand-in-disag';
import {
  startStandInMegalink,
  type StandInMegalink
} from '../support/stand-in/stand-in-megalink';
import { signUp, type Target } from '../support/test-client';
import { startTestServer, type Engine } from '../support/test-server';

export const MINUTE_MS = 60_000;

/** The answer to a sync that found nothing. */
export const NOTHING = {
  status: 'linked',
  added: 0,
  updated: 0,
  waiting: 0,
  more: false,
  problem: null
};

export function optionsFor({ env }: StandInScoreboard): ServerOptions {
  const { siusClientId, siusRedirectUri, siusAuthUrl, siusApiUrl } =
    settingsFromEnvironment(env);

  return {
    siusClientId,
    siusRedirectUri,
    siusAuthUrl,
    siusApiUrl,
    scoreboardRequestsPerSecond: 10_000,
    scoreboardTurnMs: 10 * MINUTE_MS,
    accessTokenSeconds: 1_000_000_000
  };
}

export async function until(
  isTrue: () => boolean | Promise<boolean>
): Promise<void> {
  for (const signal = AbortSignal.timeout(120_000); !(await isTrue());) {
    await sleep(25, undefined, { signal });
  }
}

/** A new user of the app who owns this scoreboard account. */
export async function shooterWith(server: Target, account: StandInAccount) {
  const shooter = await signUp(server);
  const ask = async <T>(route: string, body?: unknown) => {
    const answer = await shooter.call<T>(route, body);

    assert.equal(answer.status, 200, JSON.stringify(answer.body));

    return answer.body;
  };
  const exchange = (cursor: number, operations: Operation[]) =>
    ask<SyncResponse>('POST /sync', {
      format: RECORD_FORMAT,
      epoch: null,
      cursor,
      operations
    });

  /** Oldest first, with the deleted ones. */
  async function sessions() {
    const changes: Change[] = [];

    for (
      let page = await exchange(0, []);
      ;
      page = await exchange(page.cursor, [])
    ) {
      changes.push(...page.changes);

      if (page.remaining === 0) {
        return changes
          .filter(({ kind, data }) => kind === 'sessions' && data)
          .map(change => {
            const data = change.data as Session;

            return {
              ...change,
              data,
              summary: summariseSession(change.id, data)
            };
          })
          .sort((a, b) => a.summary.shotAt - b.summary.shotAt);
      }
    }
  }

  return {
    ...shooter,
    account,
    ask,
    sessions,
    link: (password = account.password) =>
      ask<ScoreboardLink>('POST /scoreboard/link', {
        email: account.email,
        password
      }),
    unlink: () => ask<ScoreboardLink>('DELETE /scoreboard/link'),
    state: () => ask<ScoreboardLink>('GET /scoreboard/link'),
    sync: (body?: { full: boolean }) =>
      ask<ScoreboardSync>('POST /scoreboard/sync', body),
    /** Uploads a session as a phone would that last saw `base`. */
    async upload(
      base: Pick<Change, 'id' | 'rev' | 'editRev'>,
      state: Pick<Operation, 'data' | 'deletedAt'>
    ) {
      const { results } = await exchange(0, [
        {
          opId: randomUUID(),
          kind: 'sessions',
          id: base.id,
          baseRev: base.editRev ?? base.rev,
          ...state
        }
      ]);

      assert.equal(results[0]?.outcome, 'applied');
    }
  };
}

/** A server and a stand-in for the tests around it. The clock stands still, so nothing is polled until it is moved. */
export function useRig(engine: Engine, options: ServerOptions = {}) {
  const rig = {
    now: 0,
    server: undefined as unknown as RunningServer,
    standIn: undefined as unknown as StandInScoreboard,
    disag: undefined as unknown as StandInDisag,
    megalink: undefined as unknown as StandInMegalink,
    shooter: () => shooterWith(rig.server, rig.standIn.addAccount()),
    /** A shooter whose link has had its first, empty sync. */
    async linkedShooter() {
      const shooter = await rig.shooter();

      await shooter.link();
      await shooter.sync();
      rig.standIn.requests = [];

      return shooter;
    },
    /** Moves the clock with no poll falling due on the way. */
    async advanceClock(ms: number) {
      await rig.server.context.db
        .update(scoreboardLinks)
        .set({ nextPollAt: null });
      rig.now += ms;
    },
    async storedLink() {
      const [link] = await rig.server.context.db.select().from(scoreboardLinks);

      assert.ok(link);

      return link;
    }
  };

  before(async () => {
    rig.standIn = await startStandInScoreboard();
    rig.disag = await startStandInDisag();
    rig.megalink = await startStandInMegalink();
    rig.server = await startTestServer(engine, {
      ...optionsFor(rig.standIn),
      scoreboardProviders: 'disag,megalink',
      disagUrl: rig.disag.url,
      megalinkUrl: rig.megalink.url,
      now: () => rig.now,
      logLevel: 'error',
      ...options
    });
  });
  beforeEach(async () => {
    await rig.server.context.db.delete(scoreboardLinks);
    await rig.server.context.db.delete(scoreboardRanges);
    rig.now = Date.now();

    for (const standIn of [rig.standIn, rig.disag, rig.megalink]) {
      Object.assign(standIn, {
        fault: undefined,
        hold: undefined,
        requests: []
      });
    }
  });
  after(async () => {
    await rig.server.close();
    await Promise.all(
      [rig.standIn, rig.disag, rig.megalink].map(each => each.close())
    );
  });

  return rig;
}
