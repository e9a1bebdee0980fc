import { counterAfterRestore } from '@shooting/sync/service/epochs';
import { eq, getTableName, gt, sql } from 'drizzle-orm';
import type { z } from 'zod';
import { deletedAccounts, users } from '../account/users.table';
import { grants } from '../auth/auth.table';
import { digest } from '../auth/secrets';
import type { ServerContext } from '../context';
import type { Database } from '../database/database';
import { upgradeAccounts } from '../records/upgrade-accounts';
import { SetupError } from '../settings';
import {
  batchSchema,
  END_MARK,
  headerSchema,
  countMigrations,
  splitByBytes,
  listBackupTables
} from './backup-format';

const USERS_AT_ONCE = 1000;

type Lines = AsyncIterable<string> | Iterable<string>;

function parseLine<T>(schema: z.ZodType<T>, line: string): T {
  try {
    return schema.parse(JSON.parse(line));
  } catch {
    throw new SetupError('This is not a backup, or it is damaged.');
  }
}

async function insertBatch(transaction: Database, line: string) {
  const { table, rows } = parseLine(batchSchema, line);
  const name = sql.identifier(table);
  // A column added since the backup takes its default.
  const columns = sql.join(
    Object.keys(rows[0] ?? {}).map(column => sql.identifier(column)),
    sql`, `
  );

  for (const batch of splitByBytes(rows, row => JSON.stringify(row).length)) {
    await transaction.execute(sql`
      insert into ${name} (${columns})
      select ${columns} from json_populate_recordset(null::${name}, ${JSON.stringify(batch)}::text::json)
      on conflict do nothing`);
  }
}

async function insertLines(transaction: Database, lines: Lines) {
  let header: z.infer<typeof headerSchema> | undefined;
  let isWhole = false;

  for await (const line of lines) {
    if (!header) {
      header = parseLine(headerSchema, line);

      if (header.migrations > (await countMigrations(transaction))) {
        throw new SetupError(
          'This backup is from a later version of the server.'
        );
      }
    } else if (line === END_MARK) {
      isWhole = true;
    } else {
      await insertBatch(transaction, line);
    }
  }

  if (!isWhole) {
    throw new SetupError('This backup is cut off.');
  }

  if ((await transaction.$count(users)) === 0) {
    throw new SetupError('This backup is empty: it has no accounts.');
  }
}

/** An account deleted since the backup goes again. Every other one starts an epoch. */
async function settleUsers(transaction: Database, nowMs: number) {
  let after: string | undefined;

  do {
    const batch = await transaction
      .select({
        user: users,
        lostLastRev:
          sql`coalesce((select last_rev from live_users where live_users.id = users.id), 0)`.mapWith(
            Number
          )
      })
      .from(users)
      .where(after ? gt(users.id, after) : undefined)
      .orderBy(users.id)
      .limit(USERS_AT_ONCE);

    for (const { user, lostLastRev } of batch) {
      const isUser = eq(users.id, user.id);
      const deletions = await transaction.$count(
        deletedAccounts,
        eq(deletedAccounts.tokenPrefixHash, digest(user.tokenPrefix))
      );

      await (deletions > 0
        ? transaction.delete(users).where(isUser)
        : transaction
            .update(users)
            .set(counterAfterRestore(user, nowMs, lostLastRev))
            .where(isUser));
    }

    after = batch.at(-1)?.user.id;
  } while (after);
}

/**
 * Replaces the data with a backup's, all or nothing. What the database still knows is kept where
 * it is newer and safe: deletions, credentials, and devices that are signed in.
 */
export function restoreBackup(
  { db, now }: Pick<ServerContext, 'db' | 'now'>,
  lines: Lines
): Promise<void> {
  return db.transaction(async transaction => {
    const replaced = (await listBackupTables(transaction))
      .filter(table => table !== getTableName(deletedAccounts))
      .map(table => sql.identifier(table));

    for (const statement of [
      sql`lock table ${users}`,
      sql`create temporary table live_users on commit drop as
        select id, last_rev, password_hash, recovery_code_hash, reset_code_hash, reset_code_ends_at
        from ${users}`,
      sql`create index on live_users (id)`,
      sql`create temporary table live_grants on commit drop as select * from ${grants}`,
      sql`truncate ${sql.join(replaced, sql`, `)} cascade`
    ]) {
      await transaction.execute(statement);
    }

    await insertLines(transaction, lines);
    // The triggers have added to the figure that came with the backup.
    await transaction.execute(sql`
      update ${users} set stored_bytes =
        (select coalesce(sum(record_bytes(data)), 0) from records where user_id = users.id)`);
    await settleUsers(transaction, now());
    await upgradeAccounts(transaction);
    await transaction.execute(sql`
      update ${users} set password_hash = live.password_hash, recovery_code_hash = live.recovery_code_hash,
        reset_code_hash = live.reset_code_hash, reset_code_ends_at = live.reset_code_ends_at
      from live_users live where live.id = users.id`);
    await transaction.execute(
      sql`insert into ${grants} select * from live_grants where user_id in (select id from ${users})`
    );
  });
}
