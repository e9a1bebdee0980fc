import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  linkListSchema,
  linkSchema,
  type ScoreboardLink,
  type ScoreboardSync
} from '@shooting/api/scoreboard';
import { DAY_MS } from '@shooting/domain/dates/plain-date';
import { eq } from 'drizzle-orm';
import { users } from '../../src/account/users.table';
import { json, page, redirect, type Answer } from '../support/stand-in/http';
import { ENGINES } from '../support/test-server';
import { DRIVERS } from './provider-drivers';
import { MINUTE_MS, NOTHING, until, useRig } from './scoreboard-rig';

type Provider = keyof typeof DRIVERS;

const PROVIDERS = Object.keys(DRIVERS) as Provider[];

for (const [engine, options] of ENGINES) {
  describe(`every provider on the ${engine} engine`, options, () => {
    const log: string[] = [];
    const rig = useRig(engine, {
      scoreboardTimeoutMs: 3000,
      logLevel: 'warn',
      logStream: { write: line => void log.push(line) }
    });

    async function setUp(
      provider: Provider,
      user?: Awaited<ReturnType<typeof rig.shooter>>
    ) {
      const shooter = user ?? (await rig.shooter());
      const driver = DRIVERS[provider](rig);
      const route = `/scoreboard/link?provider=${provider}`;

      return {
        shooter,
        driver,
        link: () =>
          shooter.ask<ScoreboardLink>('POST /scoreboard/link', {
            provider,
            ...driver.request
          }),
        unlink: () => shooter.ask<ScoreboardLink>(`DELETE ${route}`),
        state: async () => linkSchema.parse(await shooter.ask(`GET ${route}`)),
        totals: async () =>
          (await shooter.sessions()).map(({ summary }) => summary.total).sort()
      };
    }

    for (const provider of PROVIDERS) {
      describe(provider, () => {
        test('acceptance check 10: syncing twice adds exactly two sessions', async () => {
          const { shooter, driver, link, totals } = await setUp(provider);
          const shot = [driver.shoot(40), driver.shoot(40)];

          assert.equal((await link()).status, 'linked');
          assert.deepEqual(await shooter.sync(), { ...NOTHING, added: 2 });
          assert.deepEqual(await shooter.sync(), NOTHING);
          assert.deepEqual(
            await totals(),
            shot.map(each => each.getTotal()).sort()
          );
        });

        test('a full account takes nothing and says so, until there is room', async () => {
          const { shooter, driver, link, state, totals } =
            await setUp(provider);
          const { db, settings } = rig.server.context;
          const training = driver.shoot(40);
          const fill = (storedBytes: number) =>
            db
              .update(users)
              .set({ storedBytes })
              .where(eq(users.id, shooter.user.id));

          await fill(settings.maxAccountMb * 1024 * 1024);
          await link();

          assert.equal((await shooter.sync()).added, 0);
          assert.equal((await state()).problem, 'account_full');
          assert.deepEqual(await totals(), []);

          await fill(0);

          if ((await state()).kind === 'range') {
            await link();
          }

          assert.deepEqual(await shooter.sync(), { ...NOTHING, added: 1 });
          assert.deepEqual(await totals(), [training.getTotal()]);
        });

        test('a late session comes once, then grows and is corrected in place under a note', async () => {
          const { shooter, driver, link } = await setUp(provider);

          await link();
          await shooter.sync();
          await rig.advanceClock(DAY_MS);

          const training = driver.shoot(20, rig.now - 3 * DAY_MS);

          await shooter.sync();

          const [first] = await shooter.sessions();

          assert.equal(first?.summary.shotCount, 20);
          training.growTo(40);
          await shooter.sync();
          await shooter.upload(first, {
            data: { ...first.data, notes: 'Cold hands' }
          });
          training.correctFirstShot(3.1);
          await shooter.sync();

          assert.deepEqual(
            (await shooter.sessions()).map(({ id, data, summary }) => [
              id,
              data.notes,
              data.disciplineCode,
              summary.shotCount,
              summary.total
            ]),
            [
              [
                first.id,
                'Cold hands',
                '10m-air-pistol',
                40,
                training.getTotal()
              ]
            ]
          );
        });

        test('a deleted session stays deleted through growth and relinking', async () => {
          const { shooter, driver, link, unlink } = await setUp(provider);
          const training = driver.shoot(20);

          await link();
          await shooter.sync();

          const [live] = await shooter.sessions();

          assert.ok(live);
          await shooter.upload(live, {
            data: live.data,
            deletedAt: new Date(rig.now).toISOString()
          });
          assert.equal((await unlink()).status, 'unlinked');
          training.growTo(40);
          await link();

          assert.deepEqual(await shooter.sync(), NOTHING);
          assert.deepEqual(
            (await shooter.sessions()).map(({ deletedAt }) =>
              Boolean(deletedAt)
            ),
            [true]
          );
        });

        test('a session removed at the provider is pointed out and kept', async () => {
          const { shooter, driver, link } = await setUp(provider);
          const removed = driver.shoot(20);

          driver.shoot(40);
          await link();
          await shooter.sync();
          removed.remove();
          await shooter.sync();

          assert.deepEqual(
            (await shooter.sessions())
              .map(({ summary, deletedAt }) => [
                summary.shotCount,
                summary.cards?.[0]?.status?.isRemoved,
                deletedAt
              ])
              .sort(),
            [
              [20, true, undefined],
              [40, undefined, undefined]
            ]
          );
        });

        test('a refused request links nothing', async () => {
          const { shooter, driver, state } = await setUp(provider);
          const { status, body } = await shooter.call('POST /scoreboard/link', {
            provider,
            ...driver.wrongRequest
          });

          assert.deepEqual(
            [status, body.problem ?? body.code],
            provider === 'megalink' ? [400, 'invalid_input'] : [200, 'refused']
          );
          assert.equal((await state()).status, 'unlinked');
        });

        test('outages and hostile replies keep the link and its last good time, and lose nothing', async () => {
          const { shooter, driver, link, state, totals } =
            await setUp(provider);
          const elsewhere = provider === 'disag' ? rig.megalink : rig.disag;
          const answers: Answer[] = [
            'drop',
            { status: 503 },
            { ...page('Forbidden'), status: 403 },
            { ...page('Sign in to the proxy'), status: 401 },
            { status: 400 },
            page('Down for maintenance'),
            json(200, 'text'),
            { status: 200, body: '{"data":' },
            { status: 200, body: '['.repeat(3_000_000) },
            redirect(`${elsewhere.url}/elsewhere`),
            { ...redirect(`${elsewhere.url}/elsewhere`), status: 307 },
            'hang'
          ];

          await link();
          await shooter.sync();

          const { lastSyncAt } = await state();

          driver.fail('drop');
          await rig.advanceClock(31 * MINUTE_MS);

          const training = driver.shoot(40);

          for (const answer of answers) {
            driver.fail(answer);

            const { status, problem } = await shooter.sync();

            assert.match(
              `${status} ${problem}`,
              /^(linked|error) un(reachable|readable)$/,
              JSON.stringify(answer).slice(0, 99)
            );
            assert.equal((await state()).lastSyncAt, lastSyncAt);
          }

          assert.ok(
            log.some(
              line =>
                line.includes(`"${provider}"`) && line.includes('answered 403')
            )
          );
          assert.ok(
            !elsewhere.requests.some(path => path.includes('elsewhere'))
          );
          driver.fail();
          assert.equal((await shooter.sync()).problem, null);
          assert.equal((await state()).status, 'linked');
          assert.deepEqual(await totals(), [training.getTotal()]);
        });

        test('half an outage is not taken for "nothing new"', async () => {
          const { shooter, driver, link, state, totals } =
            await setUp(provider);

          await link();
          await shooter.sync();

          const { lastSyncAt } = await state();

          driver.failShots(true);
          await rig.advanceClock(5 * MINUTE_MS);
          driver.shoot(40);
          driver.shoot(40);
          driver.failShots(true);

          for (let attempt = 0; attempt < 3; attempt++) {
            const { problem, waiting } = await shooter.sync();

            assert.ok(problem);
            // A range has no list of cards to count.
            assert.equal(waiting, provider === 'megalink' ? 0 : 2);
            assert.equal((await state()).lastSyncAt, lastSyncAt);
          }

          driver.failShots(false);
          assert.equal((await shooter.sync()).problem, null);
          assert.equal((await totals()).length, 2);
          assert.notEqual((await state()).lastSyncAt, lastSyncAt);
        });
      });
    }

    test("one user's three links work, fail and end apart", async () => {
      const shooter = await rig.shooter();
      const links = await Promise.all(
        PROVIDERS.map(each => setUp(each, shooter))
      );
      let release = () => {};

      for (const { driver, link } of links) {
        driver.shoot(40);
        await link();
      }

      rig.standIn.hold = new Promise<void>(resolve => (release = resolve));

      const all = shooter.sync();

      await until(async () => (await shooter.sessions()).length === 2);
      assert.deepEqual(
        await shooter.ask<ScoreboardSync>('POST /scoreboard/sync', {
          provider: 'disag'
        }),
        NOTHING
      );
      release();
      await all;
      await shooter.sync();
      await links[1]?.unlink();

      assert.equal((await shooter.sessions()).length, 3);
      assert.deepEqual(
        linkListSchema
          .parse(await shooter.ask('GET /scoreboard/links'))
          .links.map(
            ({ provider, status, history }) =>
              `${provider} ${status} ${history.length}`
          ),
        ['sius linked 1', 'disag unlinked 0', 'megalink linked 1']
      );
    });
  });
}
