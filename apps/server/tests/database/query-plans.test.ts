import { NO_SHOTS } from '@shooting/domain/sessions/packed-shots';
import { sql } from 'drizzle-orm';
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { queryRows } from '../../src/database/database';
import { withUserLock } from '../../src/records/user-records';
import { newAmmo, SAMPLES } from '../support/samples';
import { signUp } from '../support/test-client';
import { NEEDS_POSTGRES, startTestServer } from '../support/test-server';

const ROWS_READ = sql`select sum(pg_stat_get_xact_tuples_returned(oid))::int as count
  from pg_class where relname like 'records%'`;

it(
  'reads only the rows asked for, of a user whom the statistics have not seen',
  NEEDS_POSTGRES,
  async t => {
    const server = await startTestServer('postgres', {
      databaseConnections: 1
    });
    const operations = Array.from({ length: 1000 }, () => ({
      ...newAmmo(),
      kind: 'sessions' as const,
      data: {
        ...SAMPLES.sessions[0],
        day: '2026-03-01',
        capture: { via: 'manual', shots: NO_SHOTS },
        notes: 'x'.repeat(900)
      }
    }));

    t.after(server.close);
    await (await signUp(server)).sync({ operations });
    await server.context.db.execute(sql`analyze`);

    const { user, sync } = await signUp(server);

    await sync({ operations });
    await withUserLock(server.context, user.id, async (writer, transaction) => {
      const rowsRead = async () =>
        (await queryRows<{ count: number }>(transaction, ROWS_READ))[0]
          ?.count ?? NaN;
      const licences = {
        kind: 'licences',
        after: 0,
        upTo: 1000,
        limit: 10
      } as const;
      const before = await rowsRead();

      assert.equal((await writer.rows(operations.slice(-10))).length, 10);
      assert.equal(
        (await writer.page({ after: 995, upTo: 1000, limit: 10 })).rows.length,
        5
      );

      assert.equal((await writer.page(licences)).rows.length, 0);

      const read = (await rowsRead()) - before;

      assert.ok(read >= 15 && read < 30, `${read} rows were read`);
    });
  }
);
