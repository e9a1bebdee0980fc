import { sql } from 'drizzle-orm';
import { queryRows, type Database } from '../database/database';
import {
  END_MARK,
  FORMAT,
  countMigrations,
  splitByBytes,
  listBackupTables
} from './backup-format';

const SIZES_AT_ONCE = 10_000;

type WriteLine = (line: string) => Promise<unknown>;

interface RowSize {
  ctid: string;
  bytes: number;
}

/** Reads the rows' sizes first, so that no batch is larger for holding large rows. */
async function copyTable(
  transaction: Database,
  table: string,
  write: WriteLine
) {
  const name = sql.identifier(table);
  let sizes: RowSize[];

  await transaction.execute(
    sql`declare row_sizes no scroll cursor for
      select ctid::text, octet_length(row_to_json(t)::text) as bytes from ${name} t`
  );

  do {
    sizes = await queryRows(
      transaction,
      sql.raw(`fetch ${SIZES_AT_ONCE} from row_sizes`)
    );

    for (const batch of splitByBytes(sizes, ({ bytes }) => bytes)) {
      const ctids = batch.map(({ ctid }) => ctid).join(' ');
      const lines = await queryRows<{ line: string }>(
        transaction,
        sql`select row_to_json(batch)::text as line from (
          select ${table}::text as "table", array_agg(t) as "rows" from ${name} t
          where ctid = any(string_to_array(${ctids}::text, ' ')::tid[])) batch`
      );

      for (const { line } of lines) {
        await write(line);
      }
    }
  } while (sizes.length > 0);

  await transaction.execute(sql`close row_sizes`);
}

/** Reads one snapshot, so servers on PostgreSQL can go on writing meanwhile. */
export function backUp(db: Database, write: WriteLine): Promise<void> {
  return db.transaction(
    async transaction => {
      const migrations = await countMigrations(transaction);

      await write(JSON.stringify({ format: FORMAT, migrations }));

      for (const table of await listBackupTables(transaction)) {
        await copyTable(transaction, table, write);
      }

      await write(END_MARK);
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' }
  );
}
