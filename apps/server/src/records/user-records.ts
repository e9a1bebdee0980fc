import { refusal } from '@shooting/sync/service/api-error';
import type { Counter } from '@shooting/sync/service/epochs';
import {
  toStoredRow,
  type RecordReader,
  type RecordWriter,
  type UserRecords
} from '@shooting/sync/service/record-table';
import { eq } from 'drizzle-orm';
import { users, type User } from '../account/users.table';
import type { ServerContext } from '../context';
import type { Database } from '../database/database';
import { pauseIfBusy } from '../pause';
import { createKeyedQueue } from '../queues';
import {
  saveChanges,
  selectPage,
  selectReceipts,
  selectRows
} from './records.repository';
import {
  findLargeRows,
  refuseGrownAccount,
  refuseGrownRows
} from './storage-limits';

type Context = Pick<ServerContext, 'db' | 'now'>;

function createReader(
  db: Database,
  userId: string,
  { epoch, lastRev, restores }: Counter
): RecordReader {
  return {
    counter: { epoch, lastRev, restores },
    rows: addresses => selectRows(db, userId, addresses),
    page: query => selectPage(db, userId, query),
    pause: pauseIfBusy
  };
}

/**
 * Runs `work` in a transaction that holds the lock on the user's counter, which makes rev order
 * equal commit order. Refuses with a 401 when the user is gone. The limits on size apply
 * only with `maxAccountMb`.
 */
export function withUserLock<T>(
  { db, now }: Context,
  userId: string,
  work: (writer: RecordWriter, transaction: Database) => Promise<T>,
  maxAccountMb?: number,
  unlimitedKeys?: readonly string[]
): Promise<T> {
  return db.transaction(async transaction => {
    const [user] = await transaction
      .select()
      .from(users)
      .where(eq(users.id, userId))
      .for('no key update');

    if (!user) {
      throw refusal('invalid_token');
    }

    const writer: RecordWriter & { counter: Counter } = {
      ...createReader(transaction, userId, user),
      receipts: opIds => selectReceipts(transaction, userId, opIds),
      async save(counter, rows, receipts) {
        if (
          counter.lastRev !== writer.counter.lastRev ||
          rows.length + receipts.length > 0
        ) {
          const stored = rows.map(toStoredRow);
          const large = findLargeRows(stored, counter.epoch, unlimitedKeys);

          if (maxAccountMb && large.length > 0) {
            await refuseGrownRows(transaction, userId, large);
          }

          await saveChanges(
            transaction,
            userId,
            { counter, rows: stored, receipts },
            now()
          );
          writer.counter = counter;
        }
      }
    };

    const result = await work(writer, transaction);

    if (maxAccountMb) {
      await refuseGrownAccount(transaction, user, maxAccountMb);
    }

    return result;
  });
}

/** One user's writes wait here, not at the lock, where each would hold a connection. */
const enqueueWrite = createKeyedQueue();

/** Reads take no lock: they stop at the counter that came with the user. */
export function getUserRecords(
  context: ServerContext,
  user: User,
  unlimitedKeys?: readonly string[]
): UserRecords {
  return {
    ...createReader(context.db, user.id, user),
    write: work =>
      enqueueWrite(user.id, () =>
        withUserLock(
          context,
          user.id,
          work,
          context.settings.maxAccountMb,
          unlimitedKeys
        )
      )
  };
}
