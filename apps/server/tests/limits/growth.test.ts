import type { Grant } from '@shooting/sync/protocol/accounts';
import {
  counterAfterRestore,
  findFloor,
  MAX_RESTORES,
  type Counter
} from '@shooting/sync/service/epochs';
import { eq, sql } from 'drizzle-orm';
import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { users } from '../../src/account/users.table';
import { grants } from '../../src/auth/auth.table';
import { MAX_UNUSED_SUCCESSORS } from '../../src/auth/grants';
import { backUp } from '../../src/backup/back-up';
import { restoreBackup } from '../../src/backup/restore';
import { MAX_RECEIPTS, pruneExpired } from '../../src/housekeeping';
import { receipts, records } from '../../src/records/records.table';
import type { RunningServer } from '../../src/server';
import { makeLongLicence } from '../support/samples';
import { assertRefused, signUp, type Shooter } from '../support/test-client';
import { ENGINES, startTestServer } from '../support/test-server';

it('never raises the floor of a device that missed more restores than are kept', () => {
  let counter: Counter = { epoch: 0, lastRev: 0, restores: [] };
  const floors = new Map<number, number>();

  while (floors.size < MAX_RESTORES * 2) {
    counter = { ...counter, lastRev: counter.lastRev + 5 };
    floors.set(counter.epoch, counter.lastRev);
    counter = counterAfterRestore(counter, 0);
  }

  floors.forEach((floor, epoch) =>
    assert.ok(findFloor(counter, epoch) <= floor)
  );
  assert.equal(findFloor(counter, 0), 5);
});

for (const [engine, options] of ENGINES) {
  describe(`what one account can store on ${engine}`, options, () => {
    let server: RunningServer;

    async function readUser({ user }: Shooter) {
      const [row] = await server.context.db
        .select()
        .from(users)
        .where(eq(users.id, user.id));

      return row ?? assert.fail('The user is gone.');
    }

    before(
      async () => (server = await startTestServer(engine, { maxAccountMb: 1 }))
    );
    after(() => server.close());

    it('keeps a few grants however often one token is refreshed', async () => {
      const { call, refreshToken, user } = await signUp(server);
      let last: Grant | undefined;

      for (let count = 0; count < 30; count++) {
        last = (await call<Grant>('POST /auth/refresh', { refreshToken })).body;
      }

      assert.equal(
        await server.context.db.$count(grants, eq(grants.userId, user.id)),
        MAX_UNUSED_SUCCESSORS + 1
      );
      assert.equal((await call('POST /auth/refresh', last)).status, 200);
    });

    it('keeps a few restores however often a device claims a later epoch', async () => {
      const shooter = await signUp(server);

      for (let count = 0; count < 30; count++) {
        await shooter.sync({ epoch: Number.MAX_SAFE_INTEGER });
      }

      assert.equal((await readUser(shooter)).restores.length, MAX_RESTORES);
    });

    it('still syncs, backs up, restores, shrinks and deletes what is over the limits', async () => {
      const { db } = server.context;
      const shooter = await signUp(server);
      const { call } = shooter;
      const licences = Array.from({ length: 6 }, () => makeLongLicence(0));
      const { id: _id, ...long } = makeLongLicence(50);
      const lines: string[] = [];

      for (const licence of licences) {
        await call('POST /licences', licence);
      }

      await db
        .update(records)
        .set({ data: JSON.stringify(long) })
        .where(eq(records.userId, shooter.user.id));

      const { storedBytes } = await readUser(shooter);

      await backUp(db, async line => lines.push(line));
      await restoreBackup(server.context, lines);
      assert.ok(lines.every(line => line.length < 1_100_000));
      assert.equal(storedBytes, 6 * (JSON.stringify(long).length + 100));
      assert.equal((await readUser(shooter)).storedBytes, storedBytes);
      assert.equal((await shooter.sync()).remaining, 2);

      const edit = (number: string) =>
        call(`PATCH /licences/${licences[0]?.id}?baseRev=1`, { number });

      assertRefused(await edit('a longer number'), 413, 'record_too_large');
      assertRefused(
        await call('POST /licences', makeLongLicence(0)),
        413,
        'account_full'
      );
      assert.equal((await edit('1')).status, 200);
      assert.equal(
        (await call(`DELETE /licences/${licences[1]?.id}?baseRev=2`)).status,
        200
      );
    });

    it('keeps only the newest receipts', async () => {
      const { db } = server.context;
      const { user } = await signUp(server);

      await db.execute(sql`
        insert into ${receipts} (user_id, op_id, rev, edit_rev, created_at)
        select ${user.id}::uuid, age::text, 1, 1, now() - age * interval '1 second'
        from generate_series(0, ${MAX_RECEIPTS}::int) age`);
      await pruneExpired(server.context);

      assert.equal(
        await db.$count(receipts, eq(receipts.userId, user.id)),
        MAX_RECEIPTS
      );
      assert.equal(
        await db.$count(receipts, eq(receipts.opId, String(MAX_RECEIPTS))),
        0
      );
    });
  });
}
