import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { describe, test } from 'node:test';
import { sql } from 'drizzle-orm';
import {
  openTokens,
  sealTokens
} from '../../src/scoreboard/accounts/sealed-tokens';
import { makeLongLicence } from '../support/samples';
import { page } from '../support/stand-in/http';
import { ENGINES } from '../support/test-server';
import { MINUTE_MS, until, useRig } from './scoreboard-rig';

for (const [engine, options] of ENGINES) {
  describe(`the link on the ${engine} engine`, options, () => {
    const log: string[] = [];
    const rig = useRig(engine, {
      logLevel: 'debug',
      logStream: { write: line => void log.push(line) }
    });

    async function wholeDatabase(): Promise<string> {
      const { db } = rig.server.context;
      const tables = await db.execute<{ name: string }>(
        sql`select tablename as name from pg_tables where schemaname = 'public'`
      );
      let text = '';

      for (const { name } of tables.rows) {
        text += JSON.stringify(
          (await db.execute(sql`select * from ${sql.identifier(name)}`)).rows
        );
      }

      return text;
    }

    test('a failed sign-in says why and leaves a working link alone', async () => {
      const shooter = await rig.linkedShooter();
      const outcomeOf = async (password?: string) => {
        const { status, problem } = await shooter.link(password);

        return `${status} ${problem}`;
      };

      assert.equal(await outcomeOf('wrong'), 'expired refused');
      shooter.account.challenge = 'captcha';
      assert.equal(await outcomeOf(), 'error captcha');
      shooter.account.challenge = 'second-factor';
      assert.equal(await outcomeOf(), 'error second_factor');
      rig.standIn.fault = () => 'drop';
      assert.equal(await outcomeOf(), 'error unreachable');
      assert.equal((await shooter.state()).status, 'linked');
    });

    test('stops passing on wrong passwords after ten, whatever comes between', async () => {
      const shooter = await rig.shooter();

      for (let attempt = 0; attempt < 10; attempt++) {
        await shooter.link('wrong');

        if (attempt === 8) {
          rig.standIn.fault = () => ({ ...page('Down'), status: 503 });
          await shooter.link('wrong');
          rig.standIn.fault = undefined;
          await shooter.link();
        }
      }

      rig.standIn.requests = [];
      assert.equal(
        (
          await shooter.call('POST /scoreboard/link', {
            email: shooter.account.email,
            password: 'wrong'
          })
        ).status,
        429
      );
      assert.deepEqual(rig.standIn.requests, []);
    });

    test('renews an access token that has run out or is refused', async () => {
      const shooter = await rig.linkedShooter();

      await rig.advanceClock(31 * MINUTE_MS);
      await shooter.sync();
      shooter.account.expireAccessToken();
      assert.equal((await shooter.sync()).status, 'linked');
      await shooter.sync();

      assert.deepEqual(rig.standIn.requests, [
        'token',
        'list',
        'list',
        'token',
        'list',
        'list'
      ]);
    });

    test('refused credentials expire the link until the user signs in again', async () => {
      const shooter = await rig.linkedShooter();

      shooter.account.revokeTokens();
      assert.equal((await shooter.sync()).status, 'expired');

      const { sealedTokens, nextPollAt } = await rig.storedLink();

      rig.standIn.requests = [];
      assert.equal((await shooter.sync()).status, 'expired');
      assert.deepEqual(
        [sealedTokens, nextPollAt, rig.standIn.requests],
        [null, null, []]
      );

      shooter.account.shoot();
      await shooter.link();
      assert.equal((await shooter.sync()).added, 1);
      assert.equal(
        (await shooter.sessions())[0]?.data.cards?.[0]?.isBackfill,
        undefined
      );
    });

    test('an unexpected answer is an error that clears by itself', async () => {
      const shooter = await rig.linkedShooter();

      rig.standIn.fault = () => page('Down for maintenance');
      assert.equal((await shooter.sync()).status, 'error');
      rig.standIn.fault = undefined;
      assert.equal((await shooter.sync()).status, 'linked');
    });

    test('unlinking during a sync imports nothing more', async () => {
      const shooter = await rig.linkedShooter();

      shooter.account.shoot();
      rig.standIn.hold = new Promise(release => {
        void until(() => rig.standIn.requests.length > 0)
          .then(shooter.unlink)
          .then(release);
      });

      assert.equal((await shooter.sync()).status, 'unlinked');
      assert.deepEqual(await shooter.sessions(), []);
    });

    test('a large request that waits for the provider holds no upload up', async () => {
      const shooter = await rig.linkedShooter();
      let release = () => {};

      rig.standIn.hold = new Promise<void>(resolve => (release = resolve));

      const synced = shooter.call('POST /scoreboard/sync', {
        padding: 'x'.repeat(20_000)
      });

      await until(() => rig.standIn.requests.length > 0);

      const first = await Promise.race([
        synced,
        shooter.call('POST /licences', makeLongLicence(2))
      ]);

      release();
      await synced;
      assert.equal(first.status, 201);
    });

    test("one user's link is not another's", async () => {
      const owner = await rig.linkedShooter();
      const other = await rig.shooter();

      assert.deepEqual(
        [(await other.state()).accountName, (await other.sync()).status],
        [null, 'unlinked']
      );
      await other.unlink();
      assert.equal((await owner.state()).status, 'linked');
    });

    test('no password or token is readable in the database, the log or a reply', async () => {
      const shooter = await rig.shooter();
      const { account } = shooter;
      const secrets = [
        account.password,
        account.refreshToken,
        account.accessToken,
        'mistyped-password'
      ];

      account.shoot();
      account.shoot({ brokenReply: { status: 200, body: secrets.join() } });

      const replies = [
        await shooter.link('mistyped-password'),
        await shooter.call('POST /scoreboard/link', {
          password: account.password
        }),
        await shooter.link(),
        await shooter.sync()
      ];

      rig.standIn.fault = () => ({ status: 400, body: secrets.join() });
      replies.push(
        await shooter.sync(),
        await shooter.link(),
        await shooter.state()
      );

      const database = await wholeDatabase();
      const sealed = Buffer.from(
        (await rig.storedLink()).sealedTokens ?? '',
        'base64'
      );
      const everything = [
        database,
        sealed,
        ...log,
        JSON.stringify([replies, await shooter.sessions()])
      ].join();

      assert.ok(
        sealed.length > 0 && log.some(line => line.includes('scoreboard:'))
      );
      assert.deepEqual(
        secrets.filter(secret => everything.includes(secret)),
        []
      );

      await shooter.call('DELETE /account');
      assert.ok(
        database.includes(account.email) &&
          !(await wholeDatabase()).includes(shooter.user.id)
      );
    });
  });
}

describe('with no client id', () => {
  const rig = useRig('embedded', { siusClientId: undefined });

  test('linking is off and no request leaves', async () => {
    const shooter = await rig.shooter();
    const { email, password } = shooter.account;
    const { status, body } = await shooter.call('POST /scoreboard/link', {
      email,
      password
    });

    assert.deepEqual([status, body.code], [409, 'scoreboard_off']);
    assert.equal((await shooter.state()).providerName, null);
    assert.equal((await shooter.sync()).status, 'unlinked');
    assert.deepEqual(rig.standIn.requests, []);
  });
});

test('sealed tokens open only with their key and for their user', () => {
  const key = randomBytes(32);
  const tokens = {
    refreshToken: 'refresh',
    accessToken: 'access',
    accessEndsAt: 1
  };
  const sealed = sealTokens(key, 'owner', tokens);

  assert.deepEqual(openTokens(key, 'owner', sealed), tokens);
  assert.equal(openTokens(key, 'other', sealed), undefined);
  assert.equal(openTokens(randomBytes(32), 'owner', sealed), undefined);
  assert.equal(openTokens(key, 'owner', ''), undefined);
});
