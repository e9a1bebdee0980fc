import { DAY_MS } from '@shooting/domain/dates/plain-date';
import { RECORD_FORMAT } from '@shooting/domain/migrations/record-format';
import { sql } from 'drizzle-orm';
import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { gzipSync } from 'node:zlib';
import { pruneExpired } from '../../src/housekeeping';
import type { RunningServer } from '../../src/server';
import { newAmmo, sampleOf } from '../support/samples';
import { tableContents } from '../support/table-contents';
import {
  assertRefused,
  clientOf,
  PASSWORD,
  signUp,
  type Json
} from '../support/test-client';
import { startTestServer } from '../support/test-server';

const log: string[] = [];
let clock = Date.UTC(2026, 5, 1);
let server: RunningServer;

before(async () => {
  server = await startTestServer('embedded', {
    now: () => clock,
    logLevel: 'debug',
    logStream: { write: line => log.push(line) }
  });
});
after(() => server.close());

describe('a request body', () => {
  async function post(body: string | Buffer, headers?: Record<string, string>) {
    const { accessToken } = await signUp(server);
    const response = await fetch(`${server.url}/ammo`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${accessToken}`,
        'content-type': 'application/json',
        ...headers
      },
      body
    });

    return {
      status: response.status,
      headers: response.headers,
      body: (await response.json()) as Json
    };
  }

  const gzip = { 'content-encoding': 'gzip' };
  const paddedTo = (bytes: number) =>
    gzipSync(JSON.stringify(sampleOf('ammo')).padEnd(bytes));

  it('may be compressed, up to 5 MB after decompression', async () => {
    assert.equal((await post(paddedTo(5 * 2 ** 20), gzip)).status, 201);
    assertRefused(
      await post(paddedTo(5 * 2 ** 20 + 1), gzip),
      413,
      'too_large',
      /5 MB/
    );
  });

  it('counts the values outside its texts, however those end', async () => {
    const postWith = (unknown: unknown) =>
      post(JSON.stringify(sampleOf('ammo', { unknown })));

    assert.equal((await postWith(`"${','.repeat(100_000)}`)).status, 201);
    assertRefused(
      await postWith(['\\', ...Array<number>(100_000).fill(0)]),
      413,
      'too_large',
      /100,000/
    );
  });

  it('is answered in the best encoding that its sender takes', async () => {
    const name = 'Club '.repeat(1000);

    for (const [taken, used] of [
      ['gzip, deflate, br', 'br'],
      ['gzip', 'gzip']
    ] as const) {
      const { headers, body } = await post(
        JSON.stringify(sampleOf('ammo', { name })),
        { 'accept-encoding': taken }
      );

      assert.deepEqual(
        [headers.get('content-encoding'), body.name],
        [used, name]
      );
    }
  });

  it('is refused with the cause when it cannot be read', async () => {
    assertRefused(await post('{"name":'), 400, 'invalid_input', /JSON/);
    assertRefused(
      await post(
        Buffer.from(
          JSON.stringify(sampleOf('ammo', { name: 'Munición' })),
          'latin1'
        )
      ),
      400,
      'invalid_input',
      /UTF-8/
    );
    assertRefused(await post(''), 400, 'invalid_input', /expected object/);
    assertRefused(await post('plain', gzip), 400, 'invalid_input', /gzip/);
    assertRefused(
      await post('a=1', { 'content-type': 'text/plain' }),
      415,
      'unsupported_type'
    );
    assertRefused(
      await post('{}', { 'content-encoding': 'compress' }),
      415,
      'unsupported_type'
    );
  });

  it('cannot nest a setting without end', async () => {
    const { accessToken } = await signUp(server);
    const operation = {
      ...newAmmo(),
      kind: 'settings',
      id: 'hand',
      data: { value: 'DEEP' }
    };
    const response = await fetch(`${server.url}/sync`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${accessToken}`,
        'content-type': 'application/json'
      },
      body: JSON.stringify({
        format: RECORD_FORMAT,
        epoch: 0,
        cursor: 0,
        operations: [operation]
      }).replace('"DEEP"', '['.repeat(50_000) + ']'.repeat(50_000))
    });

    assert.match(await response.text(), /"rejected"/);
  });
});

describe('an answer', () => {
  it('holds about 2 MB of large records, and the rest follow', async () => {
    const { sync } = await signUp(server);

    await sync({
      operations: Array.from({ length: 250 }, () => newAmmo('x'.repeat(10_000)))
    });

    const first = await sync();
    const second = await sync({ epoch: 0, cursor: first.cursor });

    assert.deepEqual(
      [first.changes.length, first.remaining, second.changes.length],
      [200, 50, 50]
    );
  });

  it('is described by the OpenAPI document', async () => {
    const { body } = await clientOf(server)<{ paths: Record<string, Json> }>(
      'GET /openapi.json'
    );
    const described = (path: string, method: string) =>
      JSON.stringify(body.paths[path]?.[method]);

    assert.match(
      described('/sessions', 'post'),
      /"requestBody".*"seriesNo".*"responses".*"meanRadiusMm"/
    );
    assert.match(described('/purchases/{id}', 'patch'), /"totalPrice"/);
    assert.match(described('/purchases/{id}', 'delete'), /"baseRev"/);
    assert.match(described('/auth/login', 'post'), /"security":\[\]/);
  });
});

describe('the log', () => {
  it('names a failed query without anything that a user sent', async t => {
    const { db } = server.context;
    const shooter = await signUp(server);

    await db.execute(
      sql`alter table records add constraint broken check (false) not valid`
    );
    t.after(() => db.execute(sql`alter table records drop constraint broken`));
    assertRefused(
      await shooter.call(
        'POST /ammo?note=private',
        sampleOf('ammo', { name: 'private' })
      ),
      500,
      'server_error'
    );
    assert.equal((await shooter.sync()).cursor, 0);
    assert.match(log.join(), /violates check constraint/);

    for (const secret of [
      'private',
      PASSWORD,
      shooter.email,
      shooter.accessToken,
      shooter.refreshToken
    ]) {
      assert.ok(!log.join().includes(secret), secret);
    }
  });
});

describe('housekeeping', () => {
  it('removes old tokens, receipts and tallies, and no record', async () => {
    const [away, active] = [await signUp(server), await signUp(server)];
    const refresh = (tokens: Json) =>
      clientOf(server)('POST /auth/refresh', tokens);
    const added = newAmmo();

    await away.sync({ operations: [added, { ...added, opId: 'again' }] });
    clock += 399 * DAY_MS;

    const { body: renewed } = await refresh(active);
    const { records } = await tableContents(server.context.db);

    clock += DAY_MS;
    assert.equal((await refresh(away)).status, 401);
    await pruneExpired(server.context);

    const left = await tableContents(server.context.db);

    assert.deepEqual(
      [left.grants?.length, left.receipts, left.attempts, left.records],
      [1, [], [], records]
    );
    assert.equal((await refresh(renewed)).status, 200);
  });
});
