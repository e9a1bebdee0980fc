import { RECORD_FORMAT } from '@shooting/domain/migrations/record-format';
import { toChange } from '../protocol/apply-operations';
import type {
  OperationResult,
  SyncRequest,
  SyncResponse
} from '../protocol/messages';
import { refusal } from './api-error';
import { counterAfterRestore, findFloor, type Counter } from './epochs';
import {
  parseRow,
  writeOperations,
  type Page,
  type RecordReader,
  type UserRecords
} from './record-table';

const PAGE_ROWS = 1000;

/** The database was put back by other means than the restore command. */
function isDeviceAhead({ epoch, cursor }: SyncRequest, counter: Counter) {
  return (
    epoch !== null &&
    (epoch > counter.epoch ||
      (epoch === counter.epoch && cursor > counter.lastRev))
  );
}

function floorAnswer(
  { epoch }: SyncRequest,
  counter: Counter
): SyncResponse | undefined {
  if (epoch === null || epoch === counter.epoch) {
    return undefined;
  }

  return {
    format: RECORD_FORMAT,
    epoch: counter.epoch,
    floor: findFloor(counter, epoch),
    results: [],
    changes: [],
    cursor: 0,
    remaining: 0
  };
}

/** Rows above `upTo` were written by this request, so its results cover them. */
async function pageAnswer(
  reader: RecordReader,
  after: number,
  upTo: number,
  results: OperationResult[]
): Promise<SyncResponse> {
  const { epoch, lastRev } = reader.counter;
  const { rows, remaining, nextEnd }: Page =
    after < upTo
      ? await reader.page({ after, upTo, limit: PAGE_ROWS })
      : { rows: [], remaining: 0 };
  const covered = new Set(
    results.map(result => 'current' in result && result.current?.rev)
  );

  return {
    format: RECORD_FORMAT,
    epoch,
    results,
    changes: rows
      .filter(row => !covered.has(row.rev))
      .map(row => toChange(parseRow(row))),
    cursor: remaining > 0 ? (rows.at(-1)?.rev ?? after) : lastRev,
    remaining: remaining && remaining + lastRev - upTo,
    // Pages that end by size hold no steady number of rows.
    ...(nextEnd && rows.length === PAGE_ROWS && { nextCursor: nextEnd })
  };
}

/** The answer to `POST /sync`. */
export async function answerSync(
  records: UserRecords,
  request: SyncRequest,
  now: () => number
): Promise<SyncResponse> {
  const { format = 1, cursor, operations } = request;

  if (format !== RECORD_FORMAT) {
    throw refusal(format < RECORD_FORMAT ? 'app_outdated' : 'server_outdated');
  }

  if (operations.length === 0 && !isDeviceAhead(request, records.counter)) {
    return (
      floorAnswer(request, records.counter) ??
      pageAnswer(records, cursor, records.counter.lastRev, [])
    );
  }

  return records.write(async writer => {
    if (isDeviceAhead(request, writer.counter)) {
      await writer.save(counterAfterRestore(writer.counter, now()), [], []);
    }

    const { lastRev } = writer.counter;

    return (
      floorAnswer(request, writer.counter) ??
      pageAnswer(
        writer,
        cursor,
        lastRev,
        await writeOperations(writer, operations)
      )
    );
  });
}
