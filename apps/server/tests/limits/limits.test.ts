import { LIMITS } from '@shooting/domain/limits';
import type { Operation } from '@shooting/sync/protocol/messages';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, describe, it } from 'node:test';
import { gzipSync } from 'node:zlib';
import {
  makeLongLicence,
  newAmmo,
  sampleOf,
  shotsOf
} from '../support/samples';
import {
  scratchFolder,
  spawnServer,
  type ServerProcess
} from '../support/server-process';
import { assertRefused, signUp, type Json } from '../support/test-client';
import { createTestDatabase, ENGINES } from '../support/test-server';

const GZIP = { 'content-encoding': 'gzip' };

/** 5 KB that unpack to 5 MB of empty objects. */
const BOMB = gzipSync(`{"shots":[${'{},'.repeat(1_700_000)}{}]}`);

const atOnce = <T>(length: number, task: () => Promise<T>) =>
  Promise.all(Array.from({ length }, task));

for (const [engine, options] of ENGINES) {
  describe(`limits on ${engine}, with a heap of 256 MB`, options, () => {
    let database: Awaited<ReturnType<typeof createTestDatabase>> | undefined;
    let server: ServerProcess;

    async function post(
      path: string,
      body: string | Buffer,
      headers: Record<string, string>
    ) {
      const response = await fetch(server.url + path, {
        method: 'POST',
        headers: { 'content-type': 'application/json', ...headers },
        body,
        signal: AbortSignal.timeout(60_000)
      });

      return {
        status: response.status,
        headers: response.headers,
        body: (await response.json()) as Json
      };
    }

    const asNewUser = async () => ({
      authorization: `Bearer ${(await signUp(server)).accessToken}`
    });

    before(async () => {
      database = engine === 'postgres' ? await createTestDatabase() : undefined;
      server = await spawnServer({
        DATA_DIR: scratchFolder(),
        DATABASE_URL: database?.url,
        DATABASE_TIMEOUT_SECONDS: '60',
        MAX_ACCOUNT_MB: '1',
        NODE_OPTIONS: '--max-old-space-size=256'
      });
    });
    after(async () => {
      await server.stop('SIGKILL');
      await database?.drop();
    });

    it('takes 16 KB without a signed-in user', async () => {
      const signIn = JSON.stringify({
        email: 'nobody@example.com',
        password: ''
      });
      const send = (bytes: number) =>
        post('/auth/login', signIn.padEnd(bytes), {});

      assert.equal((await send(LIMITS.publicRequestBytes)).status, 401);

      for (const answer of [
        await send(LIMITS.publicRequestBytes + 1),
        await post('/nowhere', signIn.padEnd(20_000), {}),
        ...(await atOnce(10, () => post('/auth/login', BOMB, GZIP)))
      ]) {
        assertRefused(answer, 413, 'too_large', /16 KB/);
      }
    });

    it("refuses a user's body of countless values before parsing it", async () => {
      const headers = { ...GZIP, ...(await asNewUser()) };

      for (const answer of await atOnce(10, () =>
        post('/sessions', BOMB, headers)
      )) {
        assertRefused(answer, 413, 'too_large', /100,000 JSON values/);
      }
    });

    it('counts no punctuation inside text as a value', async () => {
      const { sync } = await signUp(server);
      const operations = Array.from({ length: 30 }, () =>
        newAmmo('"{[,\\'.repeat(2000))
      );

      assert.equal((await sync({ operations })).cursor, 30);
    });

    it('reads Content-Encoding: identity, and either name in any case', async () => {
      const user = await asNewUser();
      const text = JSON.stringify(sampleOf('ammo'));

      for (const [name, body] of [
        ['identity', text],
        ['GZIP', gzipSync(text)]
      ] as const) {
        const { status } = await post('/ammo', body, {
          ...user,
          'content-encoding': name
        });

        assert.equal(status, 201);
      }
    });

    it('refuses a record over 256 KB, and writes nothing of its batch', async () => {
      const { call, sync } = await signUp(server);
      const { id, ...data } = makeLongLicence(27);
      const operations = [
        newAmmo(),
        { ...newAmmo(), kind: 'licences', id, data } as Operation
      ];

      assertRefused(
        await call('POST /licences', { id, ...data }),
        413,
        'record_too_large',
        /256 KB/
      );
      await assert.rejects(sync({ operations }));
      assert.equal((await sync()).cursor, 0);
    });

    it('refuses to grow a full account, and takes more once something is deleted', async () => {
      const { call } = await signUp(server);
      const answers = await atOnce(6, () =>
        call('POST /licences', makeLongLicence(25))
      );
      const [stored] = answers.filter(({ status }) => status === 201);

      assert.deepEqual(
        answers.map(({ status }) => status).sort(),
        [201, 201, 201, 201, 413, 413]
      );
      assertRefused(
        await call('POST /licences', makeLongLicence(25)),
        413,
        'account_full',
        /1 MB/
      );
      await call(
        `DELETE /licences/${stored?.body.id}?baseRev=${stored?.body.rev}`
      );
      assert.equal(
        (await call('POST /licences', makeLongLicence(25))).status,
        201
      );
    });

    it('refuses a small batch whose answer would be huge', async () => {
      const { call, sync } = await signUp(server);
      const { id, ...data } = sampleOf('licences');
      const makeStaleEdits = (length: number) =>
        Array.from({ length }, (): Operation => ({
          opId: randomUUID(),
          kind: 'licences',
          id,
          baseRev: 0,
          data
        }));

      await call('POST /licences', { ...makeLongLicence(25), id });
      await assert.rejects(sync({ operations: makeStaleEdits(100) }));
      assert.equal(
        (await sync({ operations: makeStaleEdits(2) })).results[1]?.outcome,
        'conflict'
      );
    });

    it('refuses a price or a year that no screen could show', async () => {
      const { call } = await signUp(server);

      for (const [kind, field, value] of [
        ['sessions', 'pricePerRound', 1e308],
        ['sessions', 'day', '0000-01-01'],
        ['sessions', 'date', '9999-01-01T10:00:00Z'],
        ['ammo', 'pricePerRound', 1001],
        ['sessions', 'day', '9999-12-31'],
        ['purchases', 'date', '0000-01-01'],
        ['maintenance', 'date', '9999-12-31']
      ] as const) {
        assertRefused(
          await call(`POST /${kind}`, sampleOf(kind, { [field]: value })),
          400,
          'invalid_input',
          new RegExp(`^${field}`)
        );
      }
    });

    it('lists long sessions in pages of about 2 MB, to eight readers at once', async () => {
      const { call } = await signUp(server);
      const shots = shotsOf(1000, { xMm: 10.25, yMm: -3.75 });
      const ids: string[] = [];

      while (ids.length < 40) {
        const { body } = await call(
          'POST /sessions',
          sampleOf('sessions', { shots })
        );

        ids.push(String(body.id));
      }

      await atOnce(8, async () => {
        const read: string[] = [];
        let page = { items: [] as { id: string }[], cursor: 0, more: true };

        while (page.more) {
          page = (await call<typeof page>(`GET /sessions?since=${page.cursor}`))
            .body;
          read.push(...page.items.map(({ id }) => id));
          assert.ok(JSON.stringify(page).length < 2_200_000);
        }

        assert.deepEqual(read, ids);
      });
    });
  });
}
