import { sql } from 'drizzle-orm';
import { rowsOf, type Database } from '../database/database';
import {
  END_MARK,
  FORMAT,
  migrationsApplied,
  tablesToBackUp
} from './backup-format';

const BATCH_ROWS = 500;

type WriteLine = (line: string) => Promise<unknown>;

async function copyTable(
  transaction: Database,
  table: string,
  write: WriteLine
) {
  await transaction.execute(
    sql`declare backup_rows cursor for select row_to_json(t)::text as json from ${sql.identifier(table)} t`
  );

  for (;;) {
    const rows = await rowsOf<{ json: string }>(
      transaction,
      sql.raw(`fetch ${BATCH_ROWS} from backup_rows`)
    );

    if (rows.length === 0) {
      break;
    }

    await write(
      `{"table":${JSON.stringify(table)},"rows":[${rows.map(({ json }) => json).join()}]}`
    );
  }

  await transaction.execute(sql`close backup_rows`);
}

/** Reads one snapshot, so servers on PostgreSQL can go on writing meanwhile. */
export function backUp(db: Database, write: WriteLine): Promise<void> {
  return db.transaction(
    async transaction => {
      const migrations = await migrationsApplied(transaction);

      await write(JSON.stringify({ format: FORMAT, migrations }));

      for (const table of await tablesToBackUp(transaction)) {
        await copyTable(transaction, table, write);
      }

      await write(END_MARK);
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' }
  );
}
