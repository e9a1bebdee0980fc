import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import { after, before, describe, it } from 'node:test';
import { RECORD_FORMAT } from '@shooting/domain/migrations/record-format';
import pg from 'pg';
import { until } from '../scoreboard/scoreboard-rig';
import { newAmmo, sampleOf } from '../support/samples';
import { runCommand, scratchFolder } from '../support/server-process';
import { clientOf, signUp } from '../support/test-client';
import { createTestDatabase, NEEDS_POSTGRES } from '../support/test-server';

describe('several processes on one PostgreSQL database', NEEDS_POSTGRES, () => {
  let database: Awaited<ReturnType<typeof createTestDatabase>>;
  let processes: ReturnType<typeof runCommand>[];
  let urls: string[];

  const target = (turn: number) => ({ url: urls[turn % urls.length] ?? '' });

  before(async () => {
    database = await createTestDatabase();

    const env = { DATABASE_URL: database.url, DATA_DIR: scratchFolder() };

    // Started together on an empty database, so both want to migrate it.
    processes = [runCommand(env), runCommand(env)];
    urls = await Promise.all(processes.map(each => each.address()));
  });
  after(async () => {
    await Promise.all(processes.map(each => each.stop('SIGKILL')));
    await database.drop();
  });

  it('lets a reader that follows the cursor miss none of many concurrent writes', async () => {
    const { accessToken, sync } = await signUp(target(0));
    const seen: number[] = [];
    let cursor = 0;
    let isWriting = true;

    async function write(turn: number) {
      for (let count = 0; count < 25; count++) {
        await clientOf(target(turn), accessToken)(
          'POST /ammo',
          sampleOf('ammo')
        );
      }
    }

    async function read() {
      const page = await sync({ epoch: 0, cursor });

      seen.push(...page.changes.map(({ rev }) => rev));
      cursor = page.cursor;
    }

    const writers = Promise.all([0, 1, 2, 3, 4, 5].map(write)).finally(
      () => (isWriting = false)
    );

    while (isWriting) {
      await read();
    }

    await writers.then(read);
    assert.deepEqual(
      seen,
      Array.from({ length: 150 }, (_, at) => at + 1)
    );
  });

  it('applies an operation once when it reaches both', async () => {
    const { accessToken, sync } = await signUp(target(0));
    const body = {
      format: RECORD_FORMAT,
      epoch: 0,
      cursor: 0,
      operations: [newAmmo()]
    };
    const answers = await Promise.all(
      [0, 1, 2, 3].map(turn =>
        clientOf(target(turn), accessToken)('POST /sync', body)
      )
    );

    assert.deepEqual(
      answers.map(({ status }) => status),
      [200, 200, 200, 200]
    );
    assert.equal((await sync()).cursor, 1);
  });

  it('shares one count of guesses, whatever address a caller claims', async () => {
    const { email } = await signUp(target(0));
    const answers = await Promise.all(
      Array.from({ length: 14 }, (_, turn) =>
        clientOf(target(turn))(
          'POST /auth/login',
          { email, password: 'a guess' },
          { 'x-forwarded-for': `192.0.2.${turn}` }
        )
      )
    );

    assert.equal(answers.filter(({ status }) => status === 401).length, 10);
  });

  it('outlives the loss of its connections', async () => {
    const admin = new pg.Client(database.url);

    await admin.connect();
    await admin.query(
      'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()'
    );
    await admin.end();

    for (const turn of [0, 1]) {
      await until(
        async () => (await clientOf(target(turn))('GET /health')).status === 200
      );
    }
  });

  it('finishes a request that is under way before it stops', async () => {
    const { accessToken } = await signUp(target(0));
    const upload = request(`${target(0).url}/ammo`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${accessToken}`,
        'content-type': 'application/json',
        expect: '100-continue'
      }
    });

    await once(upload, 'continue');

    const stopped = processes[0]?.stop();

    await until(() =>
      clientOf(target(0))('GET /health').then(
        () => false,
        () => true
      )
    );
    upload.end(JSON.stringify(sampleOf('ammo')));

    const [response] = (await once(upload, 'response')) as [IncomingMessage];

    assert.equal(response.resume().statusCode, 201);
    assert.equal((await stopped)?.code, 0);
  });
});
