import { LIMITS } from '@shooting/domain/limits';
import type { Row } from '@shooting/sync/protocol/apply-operations';
import { recordKey, type Operation } from '@shooting/sync/protocol/messages';
import { ApiError, refusal } from '@shooting/sync/service/api-error';
import type { StoredRow } from '@shooting/sync/service/record-table';
import type { Database } from '../database/database';
import { selectRows, selectSizes } from './records.repository';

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
export function findLargeRows(rows: readonly StoredRow[], epoch: number) {
  return rows.filter(
    row => row.editRev >= epoch && countBytes(row) > LIMITS.recordBytes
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

export function refuseGrownAccount(
  bytesBefore: number,
  bytesAfter: number,
  maxMegabytes: number
): void {
  if (bytesAfter > Math.max(bytesBefore, maxMegabytes * MEGABYTE)) {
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
function refuseHeavyBatch(
  operations: readonly Operation[],
  sizes: ReadonlyMap<string, number>
): void {
  const stored = new Map(sizes);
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

/** Sizes come first, so that a heavy batch is never loaded and a new record is looked up once. */
export async function selectTargets(
  db: Database,
  userId: string,
  operations: readonly Operation[]
): Promise<Row[]> {
  if (operations.length <= 1) {
    return selectRows(db, userId, operations);
  }

  const sizes = await selectSizes(db, userId, operations);
  const stored = operations.filter(each => sizes.has(recordKey(each)));

  refuseHeavyBatch(operations, sizes);

  return stored.length > 0 ? selectRows(db, userId, stored) : [];
}
