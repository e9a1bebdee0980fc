import assert from 'node:assert/strict';
import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { after, before, describe, it } from 'node:test';
import { until } from '../scoreboard/scoreboard-rig';
import { startDatabaseProxy } from '../support/database-proxy';
import { sampleOf } from '../support/samples';
import {
  runCommand,
  scratchFolder,
  WITH_FAULTY_DISK
} from '../support/server-process';
import {
  assertRefused,
  clientOf,
  PASSWORD,
  signUp,
  type Shooter
} from '../support/test-client';
import { createTestDatabase, NEEDS_POSTGRES } from '../support/test-server';

describe('a disk that fails under the embedded database', () => {
  const dataDir = scratchFolder();
  const start = () => runCommand({ DATA_DIR: dataDir }, [], WITH_FAULTY_DISK);
  let server: ReturnType<typeof start>;

  before(() => (server = start()));
  after(() => server.stop('SIGKILL'));

  for (const [fault, cause] of [
    ['fail-one-fsync', /has stopped: could not fsync .*I\/O error/],
    ['disk-is-full', /has stopped: could not write .*No space left/]
  ] as const) {
    it(`ends the server with the cause, and loses nothing: ${fault}`, async () => {
      const { call, accessToken } = await signUp({
        url: await server.address()
      });
      const kept = sampleOf('ammo');

      await call('POST /ammo', kept);
      writeFileSync(join(dataDir, fault), '');
      await assert.rejects(call('POST /ammo', sampleOf('ammo')), TypeError);

      const { code, errors } = await server.ended;

      rmSync(join(dataDir, fault), { force: true });
      server = start();
      assert.equal(code, 1);
      assert.match(errors, cause);

      const callAgain = clientOf({ url: await server.address() }, accessToken);

      assert.equal((await callAgain(`GET /ammo/${kept.id}`)).status, 200);
    });
  }
});

describe('a PostgreSQL that fails', NEEDS_POSTGRES, () => {
  let database: Awaited<ReturnType<typeof createTestDatabase>>;
  let proxy: Awaited<ReturnType<typeof startDatabaseProxy>>;
  let server: ReturnType<typeof runCommand>;
  let shooter: Shooter;

  const write = () => shooter.call('POST /ammo', sampleOf('ammo'));

  async function assertRecovers() {
    proxy.setFault(undefined);
    await until(async () => (await write()).status === 201);
  }

  before(async () => {
    database = await createTestDatabase();
    proxy = await startDatabaseProxy(database.url);
    server = runCommand({
      DATABASE_URL: proxy.url,
      DATABASE_CONNECTIONS: '3',
      DATA_DIR: scratchFolder()
    });
    shooter = await signUp({ url: await server.address() });
  });
  after(async () => {
    await server.stop('SIGKILL');
    proxy.close();
    await database.drop();
  });

  it('gives 503 to every request while it is silent, and then recovers', async () => {
    proxy.setFault('silence');

    const answers = await Promise.all([
      write(),
      shooter.call('GET /health'),
      ...Array.from({ length: 50 }, () =>
        shooter.call('POST /auth/login', {
          email: shooter.email,
          password: PASSWORD
        })
      )
    ]);

    answers.forEach(answer => assertRefused(answer, 503, 'unavailable'));
    await assertRecovers();
  });

  it('leaks no connection that is lost as a transaction begins', async () => {
    proxy.setFault('drop-at-begin');

    for (let count = 0; count < 4; count++) {
      assertRefused(await write(), 503, 'unavailable');
    }

    await assertRecovers();
  });

  it('stops on SIGTERM while it is silent', async () => {
    proxy.setFault('silence');
    void server.stop();
    await until(() => server.child.exitCode === 0);
  });
});
