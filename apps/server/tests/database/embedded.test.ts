import { RECORD_FORMAT } from '@shooting/domain/migrations/record-format';
import { sql } from 'drizzle-orm';
import assert from 'node:assert/strict';
import fs from 'node:fs';
import { join } from 'node:path';
import { describe, it } from 'node:test';
import { queryRows } from '../../src/database/database';
import { openEmbedded, VACUUM_EVERY_MS } from '../../src/database/embedded';
import { until } from '../scoreboard/scoreboard-rig';
import { newAmmo } from '../support/samples';
import { runCommand, scratchFolder } from '../support/server-process';
import { clientOf, signUp } from '../support/test-client';

describe('the embedded database', () => {
  // Making a database takes seconds, so these tests take turns with one.
  const dataDir = scratchFolder();
  const start = () => runCommand({ DATA_DIR: dataDir });
  const open = () => openEmbedded(dataDir, assert.ifError);

  it('starts after a kill during its creation', async t => {
    const first = start();

    t.after(() => first.stop('SIGKILL'));
    await until(() => fs.existsSync(join(dataDir, 'database.new/base')));
    await first.stop('SIGKILL');
    assert.ok(!fs.existsSync(join(dataDir, 'database')));
    await (await open()).close();
    assert.deepEqual(fs.readdirSync(dataDir).sort(), [
      'database',
      'database.lock'
    ]);
  });

  it('refuses a second process, and loses no acknowledged write to kill -9', async t => {
    const acknowledged: string[] = [];
    let server = start();

    t.after(() => server.stop('SIGKILL'));

    const { accessToken } = await signUp({ url: await server.address() });
    const client = async () =>
      clientOf({ url: await server.address() }, accessToken);
    const second = await start().ended;

    assert.equal(fs.statSync(join(dataDir, 'secret.key')).mode & 0o777, 0o600);
    assert.equal(second.code, 1);
    assert.match(
      second.errors,
      /^The database in .* is in use by another process/
    );

    for (const killAt of [15, 40]) {
      const call = await client();

      async function writeUntilKilled(): Promise<never> {
        for (;;) {
          const operation = newAmmo();
          const { status } = await call('POST /sync', {
            format: RECORD_FORMAT,
            epoch: 0,
            cursor: 0,
            operations: [operation]
          });

          assert.equal(status, 200);

          if (acknowledged.push(operation.id) === killAt) {
            void server.stop('SIGKILL');
          }
        }
      }

      await Promise.all(
        [1, 2, 3, 4].map(() => assert.rejects(writeUntilKilled, TypeError))
      );
      await server.ended;
      server = start();
    }

    const { body } = await (
      await client()
    )<{ items: { id: string }[] }>('GET /ammo');
    const kept = new Set(body.items.map(({ id }) => id));

    assert.deepEqual(
      acknowledged.filter(id => !kept.has(id)),
      []
    );
    assert.equal((await server.stop()).code, 0);
  });

  it('flushes each commit to the disk', async t => {
    const { db, close } = await open();

    t.after(close);
    await db.execute(sql`create table flushed (n int)`);

    const fsync = t.mock.method(fs, 'fsyncSync');

    for (const commits of [1, 2, 3]) {
      await db.execute(sql`insert into flushed values (1)`);
      assert.ok(fsync.mock.callCount() >= commits);
    }
  });

  it('reclaims the space of dead rows on a timer', async t => {
    t.mock.timers.enable({ apis: ['setInterval'] });

    const { db, close } = await open();
    const bytes = async () =>
      (
        await queryRows<{ size: number }>(
          db,
          sql`select pg_relation_size('churned')::int as size`
        )
      )[0]?.size;

    t.after(close);
    await db.execute(
      sql`create table churned as select generate_series(1, 5000)`
    );
    await db.execute(sql`delete from churned`);
    assert.notEqual(await bytes(), 0);
    t.mock.timers.tick(VACUUM_EVERY_MS);
    await until(async () => (await bytes()) === 0);
  });
});
