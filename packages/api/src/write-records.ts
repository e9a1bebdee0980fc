import { withUnknownFields } from '@shooting/domain/changes/unknown-fields';
import { toJson } from '@shooting/domain/json';
import { isSentAgain } from '@shooting/domain/public-api/entry-moments';
import {
  isPublicWhenDeleted,
  PUBLIC_SHAPES
} from '@shooting/domain/public-api/public-records';
import type { Fields } from '@shooting/domain/public-api/public-shape';
import { ShotsLockedError } from '@shooting/domain/public-api/public-shots';
import { derivedId } from '@shooting/domain/schemas/derived-ids';
import {
  parseRecord,
  InvalidRecordError
} from '@shooting/domain/schemas/kinds';
import type { Row } from '@shooting/sync/protocol/apply-operations';
import type { RecordState } from '@shooting/sync/protocol/messages';
import {
  ApiError,
  invalidInput,
  refusal
} from '@shooting/sync/service/api-error';
import {
  writeOperations,
  type RecordWriter,
  type UserRecords
} from '@shooting/sync/service/record-table';
import { readSettings } from './account-settings';
import { priceEarlierSessions } from './price-earlier-sessions';
import { loadFirings, readRecord, type Collection } from './read-records';
import { stampEntry } from './stamp-entry';

export interface Write extends Collection<UserRecords> {
  id: string;
  idempotencyKey?: string;
  nowMs: number;
}

interface Intent {
  action: 'create' | 'change' | 'delete';
  baseRev: number;
  sent?: Fields;
  wanted(row: Row | undefined, writer: RecordWriter): Promise<RecordState>;
}

/** Without a key the request names itself, so the same POST again is harmless even after an edit. */
function deriveOpId(
  { kind, id, idempotencyKey }: Write,
  intent: Intent
): string {
  return derivedId(
    intent.action,
    kind,
    id,
    idempotencyKey || JSON.stringify([intent.baseRev, intent.sent])
  );
}

async function apply(
  write: Write,
  intent: Intent,
  writer: RecordWriter
): Promise<'done' | 'conflict'> {
  const { kind, id } = write;
  const { action, baseRev } = intent;
  const opId = deriveOpId(write, intent);
  const [row] = await writer.rows([{ kind, id }]);

  if (!row && action !== 'create') {
    throw refusal('not_found');
  }

  const mayRepeat = write.idempotencyKey || action === 'create';

  if (
    row &&
    mayRepeat &&
    (row.firstReceipt?.opId === opId ||
      (await writer.receipts([opId])).length > 0)
  ) {
    return 'done';
  }

  const isStale = row && (baseRev < row.editRev || baseRev > row.rev);

  if (isStale && action !== 'create') {
    return 'conflict';
  }

  const [result] = await writeOperations(writer, [
    { opId, kind, id, baseRev, ...(await intent.wanted(row, writer)) }
  ]);

  if (result?.outcome === 'rejected') {
    throw invalidInput(result.message);
  }

  if (!row) {
    await priceEarlierSessions(write, writer, () =>
      loadFirings({ ...write, records: writer })
    );
  }

  return result?.outcome === 'conflict' ? 'conflict' : 'done';
}

function perform(write: Write, intent: Intent): Promise<Fields> {
  return write.records.write(async writer => {
    const outcome = await apply(write, intent, writer);
    const current = await readRecord({ ...write, records: writer }, write.id);

    if (outcome === 'conflict') {
      throw new ApiError(409, 'conflict', 'The server has another version.', {
        current
      });
    }

    return current;
  });
}

async function toStoredState(
  write: Write,
  sent: Fields,
  stored: Fields | undefined,
  writer: RecordWriter
): Promise<RecordState> {
  const { kind, nowMs } = write;
  const { timeZone } = await readSettings(writer);
  const shape = PUBLIC_SHAPES[kind];
  const reference = shape.findReference?.(sent);
  const [referenced] = reference ? await writer.rows([reference]) : [];

  try {
    const data = shape.toStored(
      sent,
      stored,
      timeZone,
      referenced?.data ?? undefined
    );
    const stamped = await stampEntry(data, stored, {
      kind,
      nowMs,
      timeZone,
      reader: writer,
      readFirings: () => loadFirings({ ...write, records: writer })
    });

    const known = parseRecord(kind, write.id, stamped, stored);

    return { data: toJson(withUnknownFields(kind, known, stored)) };
  } catch (error) {
    if (error instanceof ShotsLockedError) {
      throw new ApiError(400, 'shots_locked', error.message);
    }

    throw error instanceof InvalidRecordError
      ? invalidInput(error.message)
      : error;
  }
}

export function createRecord(write: Write, sent: Fields): Promise<Fields> {
  return perform(write, {
    action: 'create',
    baseRev: 0,
    sent,
    async wanted(row, writer) {
      const made = await toStoredState(write, sent, undefined, writer);

      return row?.data && made.data && isSentAgain(sent, made.data, row.data)
        ? { data: row.data }
        : made;
    }
  });
}

export function changeRecord(
  write: Write,
  baseRev: number,
  sent: Fields
): Promise<Fields> {
  const { deletedAt, ...changes } = sent;

  return perform(write, {
    action: 'change',
    baseRev,
    sent,
    async wanted(row, writer) {
      if (
        !row?.data ||
        (row.deletedAt &&
          (deletedAt !== null || !isPublicWhenDeleted(write.kind, row.data)))
      ) {
        throw refusal('not_found');
      }

      return toStoredState(write, changes, row.data, writer);
    }
  });
}

export function deleteRecord(
  write: Write,
  baseRev: number,
  nowMs: number
): Promise<Fields> {
  return perform(write, {
    action: 'delete',
    baseRev,
    wanted: async row => ({
      data: row?.data ?? null,
      deletedAt: new Date(nowMs).toISOString()
    })
  });
}
