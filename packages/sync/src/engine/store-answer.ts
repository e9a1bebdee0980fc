import { isSameJson } from '@shooting/domain/json';
import type { Operation, SyncResponse } from '../protocol/messages';
import type { LocalDatabase } from '../store/local-database';
import { KEY, type SyncPosition } from '../store/store-format';
import { readPosition } from '../store/sync-position';
import { queueLostVersions, takeChanges } from './pull';
import { settleOperation } from './settle-operation';

/** One request and its answer. */
export interface Exchange {
  asked: SyncPosition;
  operations: Operation[];
  response: SyncResponse;
}

export function advancePosition(
  { isRestored }: SyncPosition,
  { format, epoch, floor, cursor, remaining }: SyncResponse
): SyncPosition {
  return floor === undefined
    ? { format, epoch, cursor, isRestored: isRestored || remaining === 0 }
    : { format, epoch, cursor: 0, isRestored: false };
}

export function storeAnswer(
  database: LocalDatabase,
  { asked, operations, response }: Exchange
): Promise<void> {
  const { epoch, floor, results, changes } = response;

  return database.write(asked.isRestored ? 'pull' : 'restore', batch => {
    const position = readPosition(database);
    const reached = advancePosition(position, response);

    if (floor !== undefined) {
      queueLostVersions(batch, database, floor);
      batch.setValue(KEY.position, reached);

      return;
    }

    // No rev may be on the device without the epoch that gives it meaning.
    if (position.epoch === null) {
      batch.setValue(KEY.position, { ...position, epoch });
    }

    results.forEach((result, at) => {
      const operation = operations[at];

      if (operation) {
        settleOperation(batch, operation, result);
      }
    });
    takeChanges(batch, changes);

    // The cursor goes last, and not at all if the user rewound it during the request.
    if (position.cursor === asked.cursor && !isSameJson(position, reached)) {
      batch.setValue(KEY.position, reached);
    }
  });
}
