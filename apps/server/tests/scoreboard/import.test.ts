import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { DAY_MS } from '@shooting/domain/dates/plain-date';
import { NO_SHOTS } from '@shooting/domain/sessions/packed-shots';
import { makeSession } from '@shooting/testing/sample/session-fields';
import { deviceTotal } from '../support/stand-in/exercises';
import { ENGINES } from '../support/test-server';
import { NOTHING, useRig } from './scoreboard-rig';

for (const [engine, options] of ENGINES) {
  describe(`importing on the ${engine} engine`, options, () => {
    const rig = useRig(engine);

    test('acceptance check 10: syncing twice adds exactly two sessions', async () => {
      const shooter = await rig.shooter();
      const shot = shooter.account.shootDaily(2);

      assert.equal((await shooter.link()).status, 'linked');
      assert.deepEqual(await shooter.sync(), { ...NOTHING, added: 2 });

      const first = await shooter.sessions();

      rig.standIn.requests = [];
      assert.deepEqual(await shooter.sync(), NOTHING);
      assert.deepEqual(rig.standIn.requests, ['list']);
      assert.deepEqual(await shooter.sessions(), first);
      assert.deepEqual(
        first.map(({ summary, editRev }) => [
          summary.total,
          summary.shotCount,
          summary.warmupShots,
          editRev
        ]),
        shot.map(exercise => [deviceTotal(exercise), 60, 5, 0])
      );
    });

    test('only the first import is history', async () => {
      const shooter = await rig.shooter();

      shooter.account.shootDaily(1);
      await shooter.link();
      await shooter.sync();
      shooter.account.shoot();
      await shooter.sync();

      assert.deepEqual(
        (await shooter.sessions()).map(
          ({ data }) => data.cards?.[0]?.isBackfill
        ),
        [true, undefined]
      );
    });

    test('a late upload is imported once', async () => {
      const shooter = await rig.linkedShooter();

      await rig.advanceClock(DAY_MS);
      shooter.account.shoot({ startAt: rig.now - 2 * DAY_MS });

      assert.equal((await shooter.sync()).added, 1);
      assert.deepEqual(await shooter.sync(), NOTHING);
    });

    test('250 sessions come across pages, and old uploads with the weekly or a full re-check', async () => {
      const shooter = await rig.shooter();
      const uploadOld = () =>
        shooter.account.shoot({ startAt: rig.now - 400 * DAY_MS });

      shooter.account.shootDaily(250, { shots: 10 });
      await shooter.link();
      assert.deepEqual(await shooter.sync(), { ...NOTHING, added: 250 });
      assert.equal((await shooter.sessions()).length, 250);
      assert.deepEqual(
        (await shooter.state()).history.map(({ added }) => added),
        [250]
      );

      uploadOld();
      rig.standIn.requests = [];
      assert.deepEqual(await shooter.sync(), NOTHING);
      assert.deepEqual(rig.standIn.requests, ['list']);
      assert.deepEqual(await shooter.sync({ full: true }), {
        ...NOTHING,
        added: 1
      });

      uploadOld();
      await rig.advanceClock(7 * DAY_MS);
      assert.equal((await shooter.sync()).added, 1);
    });

    test('a broken session blocks no other, is reported, and comes in once it is mended', async () => {
      const shooter = await rig.linkedShooter();
      const { account } = shooter;

      account.shootDaily(3);
      account.shoot({
        name: 'Garbled',
        brokenReply: { status: 200, body: '{"type":' }
      });
      account.shoot({
        name: 'Failing',
        brokenReply: { status: 500, body: '' }
      });
      account.shoot({
        name: 'Forbidden',
        brokenReply: { status: 403, body: '' }
      });
      account.shoot({ name: 'Never begun', shots: 0, sighters: 0 });

      assert.deepEqual(await shooter.sync(), {
        ...NOTHING,
        added: 3,
        waiting: 3,
        problem: 'unreachable'
      });
      assert.deepEqual(
        (await shooter.state()).skipped
          .map(({ name, reason }) => `${name}: ${reason}`)
          .sort(),
        [
          'Failing: unreachable',
          'Forbidden: unreachable',
          'Garbled: unreadable',
          'Never begun: empty'
        ]
      );

      account.exercises.forEach(exercise => delete exercise.brokenReply);
      assert.deepEqual(await shooter.sync(), { ...NOTHING, added: 3 });
      assert.equal((await shooter.state()).skippedCount, 1);
    });

    test('odd sessions are kept, and count only for cost and wear', async () => {
      const shooter = await rig.linkedShooter();
      const { account } = shooter;

      account.shoot({ startAt: rig.now - 3 * DAY_MS, shots: 0, sighters: 40 });
      account.shoot({ startAt: rig.now - 2 * DAY_MS, shots: 2, sighters: 0 });
      account.shoot({
        startAt: rig.now - DAY_MS,
        name: 'Club night',
        comment: 'Lane 7'
      });
      await shooter.sync();

      assert.deepEqual(
        (await shooter.sessions()).map(({ summary, data }) => [
          summary.disciplineCode,
          summary.shotCount + summary.warmupShots,
          summary.countsForScore,
          data.notes
        ]),
        [
          ['10m-air-pistol', 40, false, undefined],
          ['10m-air-pistol', 2, false, undefined],
          [null, 65, false, 'Lane 7']
        ]
      );
      assert.equal((await shooter.state()).history[0]?.toReview, 2);

      await shooter.call('PATCH /account', {
        exerciseDisciplines: { 'Club night': '50m-pistol' }
      });
      account.shoot({ name: 'Club night' });
      await shooter.sync();
      assert.equal(
        (await shooter.sessions()).at(-1)?.data.disciplineCode,
        '50m-pistol'
      );
    });

    test('takes the gear last used on or before its day', async () => {
      const shooter = await rig.linkedShooter();
      const gear = { firearmId: randomUUID(), ammoLotId: randomUUID() };
      const date = new Date(rig.now - 5 * DAY_MS).toISOString();

      await shooter.upload(
        { id: randomUUID(), rev: 0 },
        {
          data: makeSession({
            ...gear,
            disciplineCode: '10m-air-pistol',
            date,
            day: date.slice(0, 10),
            via: 'manual',
            shots: NO_SHOTS
          })
        }
      );
      shooter.account.shoot({ startAt: rig.now - 9 * DAY_MS });
      shooter.account.shoot({ startAt: rig.now - 2 * DAY_MS });
      shooter.account.shoot({ disciplineCode: '25m-pistol' });
      await shooter.sync();

      assert.deepEqual(
        (await shooter.sessions()).map(
          ({ data }) => data.firearmId && data.ammoLotId
        ),
        [undefined, gear.ammoLotId, gear.ammoLotId, undefined]
      );
    });

    test("a session keeps its day in the account's time zone", async () => {
      const shooter = await rig.linkedShooter();
      const exercise = shooter.account.shoot({
        startAt: Date.UTC(2025, 9, 31, 23, 30),
        shots: 30
      });

      await shooter.sync();
      await shooter.call('PATCH /account', { timeZone: 'Europe/London' });
      exercise.shots = 60;
      await shooter.sync();

      assert.deepEqual(
        (await shooter.sessions()).map(({ data }) => data.day),
        ['2025-11-01']
      );
    });
  });
}
