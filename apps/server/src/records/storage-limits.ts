import { LIMITS } from '@shooting/domain/limits';
import { recordKey, type Operation } from '@shooting/sync/protocol/messages';
import { ApiError, refusal } from '@shooting/sync/service/api-error';
import type { StoredRow } from '@shooting/sync/service/record-table';
import { and, eq, gt } from 'drizzle-orm';
import { users, type User } from '../account/users.table';
import type { Database } from '../database/database';
import { selectSizes } from './records.repository';

// Only growth is refused: what is over a limit already can still be edited down or deleted.

const MEGABYTE = 1024 * 1024;

const countBytes = ({ data }: StoredRow) => Buffer.byteLength(data ?? '');

/** Release 0.2 had no limit on a record, so what its devices left unsent may be of any size. */
export function listUnlimitedKeys(
  signedInAt: Date | null,
  operations: readonly Operation[]
): string[] {
  return signedInAt
    ? []
    : operations.filter(({ isLeftOver }) => isLeftOver).map(recordKey);
}

/** Leaves out versions from before a restore, which devices are bringing back. */
export function findLargeRows(
  rows: readonly StoredRow[],
  epoch: number,
  unlimitedKeys: readonly string[] = []
) {
  return rows.filter(
    row =>
      row.editRev >= epoch &&
      countBytes(row) > LIMITS.recordBytes &&
      !unlimitedKeys.includes(recordKey(row))
  );
}

export async function refuseGrownRows(
  db: Database,
  userId: string,
  rows: readonly StoredRow[]
): Promise<void> {
  const sizes = await selectSizes(db, userId, rows);

  if (rows.some(row => countBytes(row) > (sizes.get(recordKey(row)) ?? 0))) {
    throw refusal('record_too_large');
  }
}

/** Call it at the end of a transaction, with the user as they were at its start. */
export async function refuseGrownAccount(
  transaction: Database,
  { id, storedBytes }: User,
  maxMegabytes: number
): Promise<void> {
  const isOver = and(
    eq(users.id, id),
    gt(users.storedBytes, Math.max(storedBytes, maxMegabytes * MEGABYTE))
  );

  if (await transaction.$count(users, isOver)) {
    throw new ApiError(
      413,
      'account_full',
      `An account is limited to ${maxMegabytes} MB of records.`
    );
  }
}

export function isAccountFull(error: unknown): error is ApiError {
  return error instanceof ApiError && error.code === 'account_full';
}

/** Each operation loads its record and may be answered with it. The app halves a batch that is refused. */
export async function refuseHeavyBatch(
  db: Database,
  userId: string,
  operations: readonly Operation[]
): Promise<void> {
  if (operations.length <= 1) {
    return;
  }

  const stored = await selectSizes(db, userId, operations);
  const previous = new Map<string, Operation>();
  let total = 0;

  for (const operation of operations) {
    const key = recordKey(operation);
    const written = JSON.stringify(previous.get(key)?.data ?? null).length;
    const bytes = Math.max(stored.get(key) ?? 0, written);

    total += bytes;
    stored.set(key, bytes);
    previous.set(key, operation);
  }

  if (total > LIMITS.requestBytes) {
    throw new ApiError(
      413,
      'too_large',
      'One request can change 5 MB of stored records at most.'
    );
  }
}
