import assert from 'node:assert/strict';
import { readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { after, before, describe, it } from 'node:test';
import { gunzipSync, gzipSync } from 'node:zlib';
import { backUp } from '../../src/backup/back-up';
import { backUpToFile, restoreFromFile } from '../../src/backup/backup-file';
import { restoreBackup } from '../../src/backup/restore';
import type { Database } from '../../src/database/database';
import { startServer, type RunningServer } from '../../src/server';
import { withDefaults } from '../../src/settings';
import { optionsFor } from '../scoreboard/scoreboard-rig';
import { shooterWithEverything } from '../support/linked-shooter';
import { runCommand, scratchFolder } from '../support/server-process';
import { startStandInScoreboard } from '../support/stand-in/stand-in-scoreboard';
import { tableContents } from '../support/table-contents';
import { clientOf, PASSWORD, signUp } from '../support/test-client';
import {
  createTestDatabase,
  ENGINES,
  startTestServer
} from '../support/test-server';

const dataDir = scratchFolder();
const file = join(scratchFolder(), 'backup.gz');
let email: string;
let original: object;

async function userData(db: Database) {
  const { grants, attempts, secret_keys, users, ...others } =
    await tableContents(db);

  return { ...others, users: users?.length };
}

before(async () => {
  const scoreboard = await startStandInScoreboard();
  const server = await startServer({
    ...optionsFor(scoreboard),
    port: 0,
    dataDir
  });

  try {
    ({ email } = await shooterWithEverything(server, scoreboard));
    original = await userData(server.context.db);
  } finally {
    await server.close();
    await scoreboard.close();
  }

  assert.deepEqual(
    await runCommand({ DATA_DIR: dataDir }, ['backup', file]).ended,
    { code: 0, errors: '' }
  );
});

it('keeps a backup private, and never replaces it with that of a mistyped folder', async () => {
  await assert.rejects(
    backUpToFile(withDefaults({ dataDir: scratchFolder() }), file),
    /no database/
  );
  assert.equal(statSync(file).mode & 0o777, 0o600);
});

for (const [engine, options] of ENGINES) {
  describe(`restoring onto ${engine}`, options, () => {
    it('brings back every table, and a bad file changes nothing', async t => {
      const database =
        engine === 'postgres' ? await createTestDatabase() : undefined;
      const settings = withDefaults({
        port: 0,
        dataDir,
        databaseUrl: database?.url
      });
      const whole = readFileSync(file);
      const text = gunzipSync(whole).toString();
      const bad = `${file}.bad`;

      await restoreFromFile(settings, file);
      await assert.rejects(
        backUpToFile(settings, join(file, '../missing/backup.gz')),
        /no such file or directory/
      );
      await assert.rejects(
        restoreFromFile(settings, `${file}.missing`),
        /no such file/
      );

      for (const [content, cause] of [
        [whole.subarray(0, -20), /unexpected end of file/],
        [gzipSync('a list\n'), /not a backup/],
        [gzipSync(text.replace('{"end":true}\n', '')), /cut off/],
        [
          gzipSync(text.replace(/"migrations":\d+/, '"migrations":999')),
          /later version/
        ]
      ] as const) {
        writeFileSync(bad, content);
        await assert.rejects(restoreFromFile(settings, bad), cause);
      }

      const server = await startServer(settings);

      t.after(() => server.close().then(database?.drop));
      assert.deepEqual(await userData(server.context.db), original);
      assert.equal(
        (
          await clientOf(server)('POST /auth/login', {
            email,
            password: PASSWORD
          })
        ).status,
        200
      );
    });

    describe('a database that has moved on', () => {
      let server: RunningServer;

      before(async () => (server = await startTestServer(engine)));
      after(() => server.close());

      it('undoes no deletion, new password or sign-out, and wipes no newer account', async () => {
        const [deleted, changed, signedOut, stayed] = [
          await signUp(server),
          await signUp(server),
          await signUp(server),
          await signUp(server)
        ];
        const lines: string[] = [];

        await backUp(server.context.db, async line => lines.push(line));

        const newer = await signUp(server);

        await deleted.call('DELETE /account');
        await changed.call('POST /account/password', {
          currentPassword: PASSWORD,
          newPassword: 'a new password'
        });
        await signedOut.call('POST /auth/logout', signedOut);
        await restoreBackup(server.context, lines);

        for (const [shooter, withToken, withPassword] of [
          [deleted, 410, 401],
          [changed, 401, 401],
          [signedOut, 401, 200],
          [stayed, 200, 200],
          [newer, 401, 401]
        ] as const) {
          const logIn = await shooter.call('POST /auth/login', {
            email: shooter.email,
            password: PASSWORD
          });

          assert.deepEqual(
            [(await shooter.call('GET /account')).status, logIn.status],
            [withToken, withPassword]
          );
        }
      });
    });
  });
}
