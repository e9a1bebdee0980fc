import { generateIdentity, identityToRecipient } from 'age-encryption';
import assert from 'node:assert/strict';
import {
  existsSync,
  readdirSync,
  readFileSync,
  renameSync,
  statSync,
  writeFileSync
} from 'node:fs';
import { join } from 'node:path';
import { after, before, describe, it } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { backUpToFile, restoreFromFile } from '../../src/backup/backup-file';
import {
  getControlFile,
  type ControlAddress
} from '../../src/control/control-file';
import { startServer } from '../../src/server';
import { withDefaults } from '../../src/settings';
import { shooterWithEverything } from '../support/linked-shooter';
import { sampleOf } from '../support/samples';
import { runCommand, scratchFolder } from '../support/server-process';
import {
  startStandInScoreboard,
  type StandInScoreboard
} from '../support/stand-in/stand-in-scoreboard';
import {
  assertRefused,
  clientOf,
  PASSWORD,
  signUp,
  type Json,
  type Shooter
} from '../support/test-client';
import { createTestDatabase, ENGINES } from '../support/test-server';

function readRows(file: string, table: string): Json[] {
  return gunzipSync(readFileSync(file))
    .toString()
    .trim()
    .split('\n')
    .map(line => JSON.parse(line) as { table?: string; rows: Json[] })
    .flatMap(batch => (batch.table === table ? batch.rows : []));
}

for (const [engine, options] of ENGINES) {
  // One installation, from its first start on.
  describe(`the operator's commands on ${engine}`, options, () => {
    const dataDir = scratchFolder();
    const backups = scratchFolder();
    const file = join(backups, 'backup');
    let database: Awaited<ReturnType<typeof createTestDatabase>> | undefined;
    let scoreboard: StandInScoreboard;
    let server: ReturnType<typeof runCommand>;
    let shooter: Shooter;

    const run = (...parameters: string[]) =>
      runCommand(
        {
          ...scoreboard.env,
          DATA_DIR: dataDir,
          DATABASE_URL: database?.url,
          DATABASE_TIMEOUT_SECONDS: '60'
        },
        parameters
      );
    const settingsWith = (given: object) =>
      withDefaults({ port: 0, dataDir, databaseUrl: database?.url, ...given });

    before(async () => {
      database = engine === 'postgres' ? await createTestDatabase() : undefined;
      scoreboard = await startStandInScoreboard();
    });
    after(async () => {
      await server.stop('SIGKILL');
      await scoreboard.close();
      await database?.drop();
    });

    it('never replaces a backup with that of an empty database', async () => {
      writeFileSync(file, 'the good one');

      const untouched = await run('backup', file).ended;

      server = run();
      await server.address();

      for (const { code, errors } of [
        untouched,
        await run('backup', file).ended
      ]) {
        assert.equal(code, 1);
        assert.match(errors, /no database|no accounts/);
      }

      assert.equal(readFileSync(file, 'utf8'), 'the good one');
    });

    it('backs up one moment of a server that goes on writing', async () => {
      shooter = await shooterWithEverything(
        { url: await server.address() },
        scoreboard
      );

      const backup = run('backup', file);

      while (backup.child.exitCode === null) {
        assert.equal(
          (await shooter.call('POST /ammo', sampleOf('ammo'))).status,
          201
        );
      }

      assert.deepEqual(await backup.ended, { code: 0, errors: '' });
      assert.equal(
        readRows(file, 'records').length,
        readRows(file, 'users')[0]?.last_rev
      );
      assert.deepEqual(readdirSync(backups), ['backup']);
      assert.ok(!existsSync(join(dataDir, 'snapshot')));
    });

    it('issues a reset code that works once, while the server runs', async () => {
      const { email, call } = await signUp({ url: await server.address() });
      const [recoveryCode] = (
        await run('reset-code', email.toUpperCase()).output()
      ).split('\n');
      const reset = () =>
        call('POST /auth/reset', {
          email,
          recoveryCode,
          newPassword: 'a new password'
        });

      assert.equal((await call('GET /account')).status, 200);
      assert.equal((await reset()).status, 200);
      assertRefused(await reset(), 401, 'invalid_recovery_code');
      assert.deepEqual(await run('reset-code', 'nobody@example.com').ended, {
        code: 1,
        errors: 'There is no account for nobody@example.com.\n'
      });
    });

    if (engine === 'embedded') {
      it('takes commands only from someone who can read its data folder', async () => {
        const control = getControlFile(dataDir);
        const address = JSON.parse(
          readFileSync(control, 'utf8')
        ) as ControlAddress;

        assert.equal(statSync(control).mode & 0o777, 0o600);

        for (const token of [undefined, shooter.accessToken]) {
          const { status } = await clientOf(address, token)(
            'POST /reset-code',
            { email: shooter.email }
          );

          assert.equal(status, 401);
        }
      });
    }

    it('does not start without the key that its scoreboard links need', async () => {
      const key = join(dataDir, 'secret.key');

      await server.stop();
      renameSync(key, `${key}.away`);
      server = run();
      await assert.rejects(server.address(), /secret\.key is missing/);
      assert.ok(!existsSync(key));
      renameSync(`${key}.away`, key);
    });

    it('encrypts to a public key, and restores only a whole file with the right one', async () => {
      const [right, wrong] = [
        await generateIdentity(),
        await generateIdentity()
      ];
      const backupIdentityFile = join(scratchFolder(), 'key.txt');
      const restoreWith = (key: string, from = file) => {
        writeFileSync(backupIdentityFile, `# created: today\n${key}\n`);

        return restoreFromFile(settingsWith({ backupIdentityFile }), from);
      };

      await backUpToFile(
        settingsWith({ backupRecipients: await identityToRecipient(right) }),
        file
      );
      assert.match(readFileSync(file, 'latin1'), /^age-encryption\.org\/v1\n/);
      writeFileSync(`${file}.cut`, readFileSync(file).subarray(0, -20));
      await assert.rejects(
        restoreFromFile(settingsWith({}), file),
        /is encrypted/
      );
      await assert.rejects(restoreWith(wrong), /does not open it/);
      await assert.rejects(restoreWith(right, `${file}.cut`), /cannot be read/);
      await restoreWith(right);
    });

    it('moves by a passphrase to a server with a new key, which says so', async t => {
      const backupPassphrase = 'seven rings and a miss';
      const moved = settingsWith({
        backupPassphrase,
        secretKey: 'ab'.repeat(32)
      });
      const warn = t.mock.method(console, 'warn', () => undefined);

      await backUpToFile(settingsWith({ backupPassphrase }), file);
      assert.match(
        readFileSync(file, 'latin1'),
        /^age-encryption.*\n-> scrypt/
      );
      await restoreFromFile(moved, file);

      const restored = await startServer(moved);

      t.after(restored.close);

      const { status } = await clientOf(restored)('POST /auth/login', {
        email: shooter.email,
        password: PASSWORD
      });

      assert.equal(status, 200);
      assert.match(String(warn.mock.calls[0]?.arguments), /secret key/);
    });
  });
}
