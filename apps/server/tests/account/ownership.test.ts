import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, describe, it } from 'node:test';
import { RECORD_FORMAT } from '@shooting/domain/migrations/record-format';
import { grants } from '../../src/auth/auth.table';
import { digest } from '../../src/auth/secrets';
import type { RunningServer } from '../../src/server';
import { optionsFor } from '../scoreboard/scoreboard-rig';
import { shooterWithEverything } from '../support/linked-shooter';
import { sampleOf, SAMPLES } from '../support/samples';
import {
  startStandInScoreboard,
  type StandInScoreboard
} from '../support/stand-in/stand-in-scoreboard';
import { tableContents } from '../support/table-contents';
import { clientOf, PASSWORD, signUp } from '../support/test-client';
import { ENGINES, startTestServer } from '../support/test-server';

/** These need a followed range, so the Megalink tests cover them. */
const RANGE_ROUTES = /scoreboard\/(ranges|lanes|cards|stop)/;

const PUBLIC_ROUTES = [
  'GET /health',
  'GET /openapi.json',
  'POST /auth/login',
  'POST /auth/logout',
  'POST /auth/refresh',
  'POST /auth/reset',
  'POST /auth/signup'
];

type Owner = Awaited<ReturnType<typeof shooterWithEverything>>;

/** A well-formed request to this route that names the owner's records wherever it can. */
function requestNaming(owner: Owner, route: string): [string, unknown] {
  const record = owner.records.find(({ kind }) => route.split('/')[1] === kind);
  const named = { id: record?.id ?? owner.user.id, userId: owner.user.id };
  const body = {
    ...(record && sampleOf(record.kind, SAMPLES[record.kind][1])),
    ...named,
    email: owner.email,
    password: PASSWORD,
    currentPassword: 'not the password',
    newPassword: 'a new password',
    hand: 'right',
    format: RECORD_FORMAT,
    epoch: null,
    cursor: 0,
    operations: owner.records.map(({ kind, id }) => ({
      opId: randomUUID(),
      kind,
      id,
      baseRev: 1000,
      data: null,
      deletedAt: '2026-01-01T00:00:00Z'
    }))
  };
  const rev = owner.records.findIndex(each => each === record) + 1;

  return [
    `${route.replace('{id}', named.id)}?baseRev=${rev}&userId=${named.userId}`,
    route.startsWith('GET') ? undefined : body
  ];
}

for (const [engine, options] of ENGINES) {
  describe(`each user's data on ${engine}`, options, () => {
    let scoreboard: StandInScoreboard;
    let server: RunningServer;
    let routes: string[];

    async function rowsNaming(userId: string) {
      const contents = await tableContents(server.context.db);

      return Object.values(contents)
        .flat()
        .filter(row => row.includes(userId));
    }

    before(async () => {
      const startedAt = Date.now();

      scoreboard = await startStandInScoreboard();
      server = await startTestServer(engine, {
        ...optionsFor(scoreboard),
        now: () => startedAt
      });

      const { body } = await clientOf(server)<{
        paths: Record<string, object>;
      }>('GET /openapi.json');

      routes = Object.entries(body.paths).flatMap(([path, methods]) =>
        Object.keys(methods).map(method => `${method.toUpperCase()} ${path}`)
      );
    });
    after(async () => {
      await server.close();
      await scoreboard.close();
    });

    it('leaves one hash in all the tables when the account is deleted', async () => {
      const { db } = server.context;
      const owner = await shooterWithEverything(server, scoreboard);

      // Only a record's later writes have a row among the receipts.
      for (const hand of ['right', 'left']) {
        await owner.call('PATCH /account', { hand });
      }

      // The tables of followed ranges are covered in the Megalink tests.
      const {
        deleted_accounts: _none,
        scoreboard_cards: _cards,
        scoreboard_ranges: _ranges,
        secret_keys: _key,
        ...filled
      } = await tableContents(db);

      for (const [table, rows] of Object.entries(filled)) {
        assert.ok(rows.length > 0, `${table} is not covered by this test`);
      }

      await owner.call('DELETE /account');

      const { deleted_accounts, attempts, secret_keys, ...others } =
        await tableContents(db);
      const [prefix = ''] = owner.refreshToken.split('.');

      assert.deepEqual(Object.values(others).flat(), []);
      assert.deepEqual(deleted_accounts, [
        JSON.stringify({ token_prefix_hash: digest(prefix) })
      ]);
      // What remains counts for the caller's address, whoever used it.
      assert.deepEqual(
        attempts?.filter(row => !/"subject":"(\*|sign-up)"/.test(row)),
        []
      );
    });

    it('stores no password, token or recovery code as it was sent', async () => {
      const { call, accessToken, refreshToken } = await signUp(server);
      const { body } = await call('POST /account/recovery-code', {
        password: PASSWORD
      });
      const stored = JSON.stringify(await tableContents(server.context.db));

      for (const secret of [
        PASSWORD,
        accessToken,
        refreshToken,
        String(body.recoveryCode)
      ]) {
        assert.ok(!stored.includes(secret));
      }

      assert.match(stored, /\$argon2id\$/);
    });

    it('ends a copy of a token from before tokens named their sign-in', async () => {
      const { user, call } = await signUp(server);
      const original = { refreshToken: 'prefix.secret' };
      const refresh = (tokens: object) => call('POST /auth/refresh', tokens);

      await server.context.db.insert(grants).values({
        userId: user.id,
        signInId: randomUUID(),
        accessHash: '',
        refreshHash: digest(original.refreshToken),
        family: digest(original.refreshToken),
        generation: 1,
        issuedAt: new Date()
      });

      const copy = await refresh((await refresh(original)).body);

      await call('POST /auth/logout', original);
      assert.deepEqual(
        [copy.status, (await refresh(copy.body)).status],
        [200, 401]
      );
    });

    it('needs a token on every route but the public ones', async () => {
      const open: string[] = [];

      for (const route of routes) {
        const { status } = await clientOf(server)(
          route.replace('{id}', randomUUID())
        );

        if (status !== 401) {
          open.push(route);
        }
      }

      assert.deepEqual(open.sort(), PUBLIC_ROUTES);
      assert.ok(routes.length >= 57);
    });

    it("can be neither read nor changed through any of another user's routes", async () => {
      const owner = await shooterWithEverything(server, scoreboard);
      const untouched = await rowsNaming(owner.user.id);

      for (const route of routes.filter(
        each => !PUBLIC_ROUTES.includes(each) && !RANGE_ROUTES.test(each)
      )) {
        const other = await signUp(server);
        const { status, body } = await other.call(
          ...requestNaming(owner, route)
        );
        const answer = JSON.stringify(body ?? null);

        assert.ok(
          route.includes('{id}')
            ? status === 404
            : status < 300 || status === 403,
          `${route}: ${status}`
        );
        assert.doesNotMatch(
          answer,
          new RegExp(
            `${owner.user.id}|${owner.email}|"linked"|"left"|"items":\\[\\{|"changes":\\[\\{|"current"`
          ),
          route
        );
      }

      assert.deepEqual(await rowsNaming(owner.user.id), untouched);
    });
  });
}
