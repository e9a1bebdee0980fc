import {
  revisionOf,
  type OperationResult,
  type SyncRequest,
  type SyncResponse
} from '../protocol/messages';
import { counterAfterRestore, floorFor, type Counter } from './epochs';
import {
  writeOperations,
  type RecordReader,
  type StoredRow,
  type UserRecords
} from './record-table';

const PAGE_ROWS = 1000;

type Head = Omit<SyncResponse, 'changes'>;

function changeText(row: StoredRow): string {
  const fields = JSON.stringify({
    kind: row.kind,
    id: row.id,
    ...revisionOf(row.rev, row.editRev),
    deletedAt: row.deletedAt ?? undefined
  });

  return `${fields.slice(0, -1)},"data":${row.data}}`;
}

function responseText(head: Head, rows: readonly StoredRow[]): string {
  const changes = rows.map(changeText).join(',');

  return `${JSON.stringify(head).slice(0, -1)},"changes":[${changes}]}`;
}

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
): string | undefined {
  if (epoch === null || epoch === counter.epoch) {
    return undefined;
  }

  return responseText(
    {
      epoch: counter.epoch,
      floor: floorFor(counter, epoch),
      results: [],
      cursor: 0,
      remaining: 0
    },
    []
  );
}

/** Rows above `upTo` were written by this request, so its results cover them. */
async function pageAnswer(
  reader: RecordReader,
  after: number,
  upTo: number,
  results: OperationResult[]
): Promise<string> {
  const { epoch, lastRev } = reader.counter;
  const { rows, remaining } =
    after < upTo
      ? await reader.page({ after, upTo, limit: PAGE_ROWS })
      : { rows: [], remaining: 0 };
  const covered = new Set(
    results.map(result => 'current' in result && result.current?.rev)
  );

  return responseText(
    {
      epoch,
      results,
      cursor: remaining > 0 ? (rows.at(-1)?.rev ?? after) : lastRev,
      remaining: remaining && remaining + lastRev - upTo
    },
    rows.filter(row => !covered.has(row.rev))
  );
}

/** The answer to `POST /sync`, as JSON text. */
export async function answerSync(
  records: UserRecords,
  request: SyncRequest,
  now: () => number
): Promise<string> {
  const { cursor, operations } = request;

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
