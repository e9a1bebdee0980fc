import { refusal } from '@shooting/sync/service/api-error';
import type { Counter } from '@shooting/sync/service/epochs';
import type {
  RecordReader,
  RecordWriter,
  UserRecords
} from '@shooting/sync/service/record-table';
import { eq } from 'drizzle-orm';
import { users, type User } from '../account/users.table';
import type { ServerContext } from '../context';
import type { Database } from '../database/database';
import {
  saveChanges,
  selectPage,
  selectReceipts,
  selectRows
} from './records.repository';

type Context = Pick<ServerContext, 'db' | 'now'>;

function readerOf(
  db: Database,
  userId: string,
  { epoch, lastRev, restores }: Counter
): RecordReader {
  return {
    counter: { epoch, lastRev, restores },
    rows: addresses => selectRows(db, userId, addresses),
    page: query => selectPage(db, userId, query)
  };
}

/**
 * Runs `work` in a transaction that holds the lock on the user's counter, which makes rev order
 * equal commit order. Refuses with a 401 when the user is gone.
 */
export function withUserLock<T>(
  { db, now }: Context,
  userId: string,
  work: (writer: RecordWriter, transaction: Database) => Promise<T>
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
      ...readerOf(transaction, userId, user),
      receipts: opIds => selectReceipts(transaction, userId, opIds),
      async save(counter, rows, receipts) {
        if (
          counter.lastRev !== writer.counter.lastRev ||
          rows.length + receipts.length > 0
        ) {
          await saveChanges(
            transaction,
            userId,
            { counter, rows, receipts },
            now()
          );
          writer.counter = counter;
        }
      }
    };

    return work(writer, transaction);
  });
}

/** Reads take no lock: they stop at the counter that came with the user. */
export function recordsOf(context: Context, user: User): UserRecords {
  return {
    ...readerOf(context.db, user.id, user),
    write: work => withUserLock(context, user.id, work)
  };
}
