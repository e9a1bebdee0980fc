import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY_MS } from '@shooting/domain/dates/plain-date';
import { importedSessionId } from '@shooting/domain/schemas/derived-ids';
import {
  toggleWarmup,
  withShotCount
} from '@shooting/domain/scoreboard/shot-edits';
import { ENGINES } from '../support/test-server';
import { MINUTE_MS, NOTHING, useRig } from './scoreboard-rig';

for (const [engine, options] of ENGINES) {
  describe(`updating on the ${engine} engine`, options, () => {
    const rig = useRig(engine);

    test('a session grows from 30 to 60 shots while the user edits it offline', async () => {
      const shooter = await rig.linkedShooter();
      const exercise = shooter.account.shoot({ shots: 30 });

      await shooter.sync();

      const [offline] = await shooter.sessions();

      assert.ok(offline);
      exercise.shots = 60;
      assert.deepEqual(await shooter.sync(), { ...NOTHING, updated: 1 });
      await shooter.upload(offline, {
        data: { ...toggleWarmup(offline.data, 5), notes: 'Cold hands' }
      });
      exercise.shots = 70;
      await shooter.sync();

      assert.deepEqual(
        (await shooter.sessions()).map(({ id, data, summary }) => [
          id,
          data.notes,
          summary.shotCount,
          summary.warmupShots
        ]),
        [[offline.id, 'Cold hands', 69, 6]]
      );
    });

    test('rounds added offline for shots that had already arrived are counted once', async () => {
      const shooter = await rig.linkedShooter();
      const exercise = shooter.account.shoot({ shots: 30 });
      const counts = async () =>
        (await shooter.sessions()).map(({ summary }) => [
          summary.scoredShots,
          summary.shotCount
        ]);

      await shooter.sync();

      const [offline] = await shooter.sessions();

      assert.ok(offline);
      exercise.shots = 50;
      await shooter.sync();
      await shooter.upload(offline, { data: withShotCount(offline.data, 60) });
      assert.deepEqual(await counts(), [[50, 60]]);

      exercise.shots = 60;
      await shooter.sync();
      assert.deepEqual(await counts(), [[60, 60]]);
    });

    test('a correction that the list hides is found weekly if it is recent, and on request at any age', async () => {
      const shooter = await rig.shooter();
      const shootDaysAgo = (days: number) =>
        shooter.account.shoot({ startAt: rig.now - days * DAY_MS });
      const corrected = [shootDaysAgo(100), shootDaysAgo(2)];
      const sighters = async () =>
        (await shooter.sessions()).map(({ summary }) => summary.warmupShots);

      shootDaysAgo(1);
      await shooter.link();
      await shooter.sync();
      shooter.account.exercises.pop();
      corrected.forEach(exercise => (exercise.lostSighters = 1));
      assert.deepEqual(await shooter.sync(), NOTHING);

      await rig.advanceClock(7 * DAY_MS);
      assert.deepEqual(await shooter.sync(), { ...NOTHING, updated: 1 });
      assert.deepEqual(await sighters(), [5, 4, 5]);
      assert.deepEqual(await shooter.sync({ full: true }), {
        ...NOTHING,
        updated: 1
      });
      assert.deepEqual(await sighters(), [4, 4, 5]);
      assert.equal((await shooter.state()).skippedCount, 0);
    });

    test('a deleted session stays deleted through growth and relinking, until it is restored', async () => {
      const shooter = await rig.linkedShooter();
      const exercise = shooter.account.shoot({ shots: 30 });

      await shooter.sync();

      const [live] = await shooter.sessions();

      assert.ok(live);
      await shooter.upload(live, {
        data: live.data,
        deletedAt: new Date(rig.now).toISOString()
      });
      exercise.shots = 60;
      assert.deepEqual(await shooter.sync(), NOTHING);
      assert.equal((await shooter.unlink()).status, 'unlinked');
      await shooter.link();
      assert.deepEqual(await shooter.sync(), NOTHING);

      const [deleted, ...others] = await shooter.sessions();

      assert.ok(deleted?.deletedAt && others.length === 0);
      await shooter.upload(deleted, { data: deleted.data });
      assert.deepEqual(
        (await shooter.sessions()).map(each => [
          each.deletedAt,
          each.summary.shotCount
        ]),
        [[undefined, 60]]
      );
    });

    test('a session that a lost account deleted for good stays deleted once that is carried over', async () => {
      const shooter = await rig.linkedShooter();
      const exercise = shooter.account.shoot({ shots: 30 });

      await shooter.call('PATCH /account', { formerUserIds: ['lost'] });
      await shooter.upload(
        { id: importedSessionId('lost', 'sius', exercise.id), rev: 0 },
        { data: null, deletedAt: new Date(rig.now).toISOString() }
      );
      shooter.account.shoot({ shots: 60 });

      assert.deepEqual(await shooter.sync(), { ...NOTHING, added: 1 });
    });

    test('sighters are followed while the training lasts, though the list shows no change', async () => {
      const shooter = await rig.linkedShooter();
      const exercise = shooter.account.shoot({
        startAt: rig.now - 10 * MINUTE_MS,
        shots: 0
      });

      await shooter.sync();
      exercise.sighters = 40;
      await rig.advanceClock(120 * MINUTE_MS);
      assert.equal((await shooter.sync()).updated, 1);

      rig.standIn.requests = [];
      await shooter.sync();
      assert.deepEqual(rig.standIn.requests, ['list']);
    });
  });
}
