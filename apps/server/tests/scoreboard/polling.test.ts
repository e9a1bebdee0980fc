import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY_MS } from '@shooting/domain/dates/plain-date';
import { ENGINES } from '../support/test-server';
import { MINUTE_MS, until, useRig } from './scoreboard-rig';

for (const [engine, options] of ENGINES) {
  describe(`polling on the ${engine} engine`, options, () => {
    const rig = useRig(engine, { scoreboardTimeoutMs: 3000 });

    async function assertNextPollIn(
      minutes: number,
      fixedMinutes = 0
    ): Promise<void> {
      const waitMs =
        ((await rig.storedLink()).nextPollAt?.getTime() ?? 0) - rig.now;
      const jittered = waitMs / MINUTE_MS - fixedMinutes;

      assert.ok(
        Math.abs(jittered - minutes) <= minutes / 5 + 0.001,
        `${jittered} is not near ${minutes}`
      );
    }

    test('a new training arrives with nobody asking, and is then followed closely', async () => {
      const shooter = await rig.linkedShooter();

      await assertNextPollIn(10);
      shooter.account.shoot();
      rig.now += 13 * MINUTE_MS;
      await until(
        async () =>
          (await shooter.state()).lastSyncAt === new Date(rig.now).toISOString()
      );

      assert.equal((await shooter.sessions()).length, 1);
      await assertNextPollIn(2);
    });

    test('a slow or absent provider leaves the link as it was, and is retried with backoff', async () => {
      const shooter = await rig.linkedShooter();
      const before = await shooter.state();

      shooter.account.shoot();

      for (const [failure, minutes] of [
        ['hang', 1],
        ['drop', 2],
        [{ status: 503 }, 4]
      ] as const) {
        rig.standIn.fault = () => failure;
        assert.equal((await shooter.sync()).problem, 'unreachable');
        assert.deepEqual(await shooter.state(), {
          ...before,
          problem: 'unreachable'
        });
        await assertNextPollIn(minutes);
      }

      rig.standIn.fault = undefined;
      rig.now += 5 * MINUTE_MS;
      await until(async () => (await shooter.state()).problem === null);
      assert.equal((await shooter.sessions()).length, 1);
    });

    test('outages in mid-import lose nothing', async () => {
      const shooter = await rig.linkedShooter();

      shooter.account.shootDaily(30, { shots: 10 });
      rig.standIn.fault = kind =>
        kind === 'shots' && rig.standIn.requests.length > 9
          ? { status: 502 }
          : undefined;

      assert.deepEqual(await shooter.sync(), {
        status: 'linked',
        added: 8,
        updated: 0,
        waiting: 22,
        more: false,
        problem: 'unreachable'
      });
      assert.equal((await shooter.sync()).problem, 'unreachable');
      rig.standIn.fault = undefined;
      assert.equal((await shooter.sync()).added, 22);
      assert.equal((await shooter.state()).skippedCount, 0);
    });

    test('missing shots stay waiting however often they are asked for, until later ones come in', async () => {
      const shooter = await rig.linkedShooter();

      shooter.account.shoot({ brokenReply: { status: 503, body: '' } });

      for (let attempt = 0; attempt < 14; attempt++) {
        assert.equal((await shooter.sync()).waiting, 1);
      }

      await rig.advanceClock(DAY_MS);
      shooter.account.shoot();
      await shooter.sync();

      assert.equal((await shooter.sync()).problem, null);
      assert.equal((await shooter.state()).skippedCount, 1);
    });

    // Last, because the pause outlives the test.
    test("Retry-After holds back the poller but not the user's own request", async () => {
      const shooter = await rig.linkedShooter();

      shooter.account.shoot();
      rig.standIn.fault = kind =>
        kind === 'shots'
          ? { status: 429, headers: { 'retry-after': '1800' } }
          : undefined;
      await shooter.sync();
      await assertNextPollIn(1, 30);
      assert.equal((await shooter.state()).skippedCount, 0);

      rig.standIn.fault = undefined;
      assert.equal((await shooter.sync()).added, 1);
    });
  });

  describe(`a long import on the ${engine} engine`, options, () => {
    const rig = useRig(engine, { scoreboardTurnMs: 1 });

    test('answers early, shows its progress and ends in the background', async () => {
      const shooter = await rig.shooter();

      shooter.account.shootDaily(210, { shots: 10 });
      assert.deepEqual((await shooter.link()).progress, {
        done: 0,
        total: null
      });
      assert.deepEqual(await shooter.sync(), {
        status: 'linked',
        added: 8,
        updated: 0,
        waiting: 0,
        more: true,
        problem: null
      });

      await shooter.sync();
      await shooter.sync();

      const { progress } = await shooter.state();

      assert.ok(progress?.total === 210 && progress.done >= 24);
      await until(async () => (await shooter.state()).progress === null);
      assert.equal(
        (await shooter.sessions()).filter(
          ({ data }) => data.cards?.[0]?.isBackfill
        ).length,
        210
      );
      assert.equal(
        rig.standIn.requests.filter(kind => kind === 'shots').length,
        210
      );
    });

    test('a full re-check during it fetches again what was already imported', async () => {
      const shooter = await rig.shooter();
      const shootDaysAgo = (days: number) =>
        shooter.account.shoot({ shots: 10, startAt: rig.now - days * DAY_MS });
      const newest = shootDaysAgo(100);

      Array.from({ length: 30 }, (_, at) => shootDaysAgo(101 + at));
      await shooter.link();
      assert.equal((await shooter.sync()).more, true);
      newest.lostSighters = 1;
      await shooter.sync({ full: true });
      await until(async () => (await shooter.state()).progress === null);

      const sessions = await shooter.sessions();

      assert.equal(sessions.length, 31);
      assert.equal(sessions.at(-1)?.summary.warmupShots, 4);
    });
  });
}
