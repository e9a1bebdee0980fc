import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, describe, test } from 'node:test';
import type { ScoreboardSync } from '@shooting/api/scoreboard';
import { startServer, type RunningServer } from '../../src/server';
import { spawnServer } from '../support/server-process';
import { startStandInScoreboard } from '../support/stand-in/stand-in-scoreboard';
import { clientOf } from '../support/test-client';
import {
  createTestDatabase,
  ENGINES,
  NEEDS_POSTGRES
} from '../support/test-server';
import {
  MINUTE_MS,
  optionsFor,
  shooterWith,
  until,
  useRig
} from './scoreboard-rig';

for (const [engine, options] of ENGINES) {
  test(
    `an import on the ${engine} engine resumes by itself after a kill`,
    options,
    async t => {
      const standIn = await startStandInScoreboard();
      const dataDir = await mkdtemp(join(tmpdir(), 'shooting-kill-'));
      const database =
        engine === 'postgres' ? await createTestDatabase() : undefined;
      const first = await spawnServer({
        ...standIn.env,
        DATA_DIR: dataDir,
        DATABASE_URL: database?.url
      });
      const restarted: RunningServer[] = [];
      const fetches = () =>
        standIn.requests.filter(kind => kind === 'shots').length;

      t.after(async () => {
        await Promise.all([first.stop('SIGKILL'), restarted[0]?.close()]);
        await Promise.all([
          standIn.close(),
          database?.drop(),
          rm(dataDir, { recursive: true })
        ]);
      });

      const target = { url: first.url };
      const shooter = await shooterWith(target, standIn.addAccount());

      shooter.account.shootDaily(60, { shots: 10 });
      standIn.fault = () => (fetches() > 28 ? 'hang' : undefined);
      await shooter.link();
      shooter.sync().catch(() => undefined);
      await until(() => fetches() >= 32);
      await first.stop('SIGKILL');

      standIn.fault = undefined;
      restarted.push(
        await startServer({
          ...optionsFor(standIn),
          port: 0,
          dataDir,
          databaseUrl: database?.url,
          now: () => Date.now() + 2 * MINUTE_MS
        })
      );
      target.url = restarted[0]?.url ?? '';
      await until(async () => (await shooter.state()).lastSyncAt !== null);

      assert.equal((await shooter.sessions()).length, 60);
      assert.deepEqual(
        (await shooter.state()).history.map(({ added }) => added),
        [60]
      );
      assert.equal(
        fetches(),
        68,
        'only the batch that was cut off is fetched twice'
      );
    }
  );
}

describe('two servers on one PostgreSQL', NEEDS_POSTGRES, () => {
  const secretKey = randomBytes(32).toString('hex');
  let other: RunningServer;

  // Registered before the rig's own hook, which drops the database.
  after(() => other.close());

  const rig = useRig('postgres', { secretKey });

  before(async () => {
    other = await startServer({
      ...rig.server.context.settings,
      now: () => rig.now
    });
  });

  test('acceptance check 10: two devices and the poller sync at once', async () => {
    const shooter = await rig.linkedShooter();
    const devices = [shooter.call, clientOf(other, shooter.accessToken)];

    for (let round = 1; round <= 3; round++) {
      let release = () => {};

      shooter.account.shootDaily(2);
      rig.standIn.requests = [];
      rig.standIn.hold = new Promise<void>(resolve => (release = resolve));
      rig.now += 13 * MINUTE_MS;
      await until(() => rig.standIn.requests.length === 1);

      // The device on the server that is not polling overlaps with the poller.
      const answers = Promise.all(
        devices.map(call => call<ScoreboardSync>('POST /scoreboard/sync'))
      );

      await until(() => rig.standIn.requests.length >= 2);
      release();

      assert.deepEqual(
        (await answers).map(({ body }) => body.status),
        ['linked', 'linked']
      );
      assert.deepEqual(
        (await shooter.sessions()).map(({ rev }) => rev).sort(),
        Array.from({ length: 2 * round }, (_, at) => at + 1)
      );
    }
  });

  test('each due link is polled by exactly one of them', async () => {
    const shooters = await Promise.all(
      Array.from({ length: 24 }, rig.linkedShooter)
    );

    rig.standIn.requests = [];
    rig.now += 13 * MINUTE_MS;

    for (const shooter of shooters) {
      await until(
        async () =>
          (await shooter.state()).lastSyncAt === new Date(rig.now).toISOString()
      );
    }

    assert.equal(rig.standIn.requests.length, shooters.length);
  });
});
