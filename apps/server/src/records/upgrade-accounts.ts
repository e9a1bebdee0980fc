import { RECORD_FORMAT } from '@shooting/domain/migrations/record-format';
import {
  AccountUpgrader,
  upgradeContent
} from '@shooting/domain/migrations/upgrade-records';
import type { Row } from '@shooting/sync/protocol/apply-operations';
import { recordKey } from '@shooting/sync/protocol/messages';
import { parseRow, toStoredRow } from '@shooting/sync/service/record-table';
import { and, eq, lt } from 'drizzle-orm';
import { users, type User } from '../account/users.table';
import type { Database } from '../database/database';
import { saveChanges, selectPage, selectRows } from './records.repository';

const ROWS_AT_ONCE = 1000;

const isOld = lt(users.recordFormat, RECORD_FORMAT);

async function upgradeAccount(db: Database, user: User): Promise<void> {
  const upgrader = new AccountUpgrader();
  let { lastRev } = user;
  const save = (rows: Row[]) =>
    saveChanges(db, user.id, { rows: rows.map(toStoredRow), receipts: [] }, 0);

  // A device upgrades its own copy to the same content, so these keep their revs.
  for (let after = 0, hasMore = true; hasMore;) {
    const page = await selectPage(db, user.id, {
      after,
      upTo: lastRev,
      limit: ROWS_AT_ONCE
    });

    await save(
      page.rows.map(parseRow).flatMap(row => {
        const data = upgradeContent(row.kind, row.data);

        upgrader.add(row);

        return data === row.data ? [] : { ...row, data };
      })
    );
    after = page.rows.at(-1)?.rev ?? after;
    hasMore = page.remaining > 0;
  }

  // These depend on the whole account, so every device pulls the server's. They are no edit.
  const records = upgrader.finish();
  const stored = new Map(
    (await selectRows(db, user.id, records)).map(row => [recordKey(row), row])
  );

  await save(
    records.map(record => ({
      editRev: 0,
      forkRev: 0,
      ...stored.get(recordKey(record)),
      ...record,
      rev: ++lastRev
    }))
  );
  await db
    .update(users)
    .set({ recordFormat: RECORD_FORMAT, lastRev })
    .where(eq(users.id, user.id));
}

/** Each account in a transaction of its own, which any number of processes can share out. */
export async function upgradeAccounts(db: Database): Promise<void> {
  for (const { id } of await db
    .select({ id: users.id })
    .from(users)
    .where(isOld)) {
    await db.transaction(async transaction => {
      const [user] = await transaction
        .select()
        .from(users)
        .where(and(eq(users.id, id), isOld))
        .for('no key update');

      if (user) {
        await upgradeAccount(transaction, user);
      }
    });
  }
}
