import { recordKey } from '@shooting/sync/protocol/messages';
import { refusal } from '@shooting/sync/service/api-error';
import type { Counter } from '@shooting/sync/service/epochs';
import {
  toStoredRow,
  type RecordReader,
  type RecordWriter,
  type StoredRow,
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
  saveCounter,
  selectPage,
  selectReceipts,
  selectRows
} from './records.repository';
import {
  findLargeRows,
  refuseGrownAccount,
  refuseGrownRows,
  selectTargets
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

function createWriter(
  { db, now }: Context,
  user: User,
  isLimited: (row: StoredRow) => boolean
): RecordWriter {
  let lastSave = Promise.resolve();

  const writer: RecordWriter & { counter: Counter } = {
    ...createReader(db, user.id, user),
    targets: operations => selectTargets(db, user.id, operations),
    receipts: opIds => selectReceipts(db, user.id, opIds),
    save(counter, changed, receipts) {
      if (
        counter.lastRev === writer.counter.lastRev &&
        changed.length + receipts.length === 0
      ) {
        return lastSave;
      }

      const rows = changed.map(toStoredRow);
      const large = findLargeRows(rows, counter.epoch).filter(isLimited);

      writer.counter = counter;
      lastSave = lastSave.then(async () => {
        if (large.length > 0) {
          await refuseGrownRows(db, user.id, large);
        }

        await saveChanges(db, user.id, { rows, receipts }, now());
      });

      return lastSave;
    }
  };

  return writer;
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

    const writer = createWriter(
      { db: transaction, now },
      user,
      row =>
        maxAccountMb !== undefined && !unlimitedKeys?.includes(recordKey(row))
    );
    const { counter } = writer;
    const result = await work(writer, transaction);

    if (writer.counter !== counter) {
      const storedBytes = await saveCounter(
        transaction,
        userId,
        writer.counter
      );

      refuseGrownAccount(
        user.storedBytes,
        storedBytes,
        maxAccountMb ?? Infinity
      );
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
