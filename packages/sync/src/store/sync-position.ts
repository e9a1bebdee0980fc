import type { LocalDatabase } from './local-database';
import { KEY, type SyncPosition } from './store-format';

export function readPosition(database: LocalDatabase): SyncPosition {
  return (
    database.value<SyncPosition>(KEY.position) ?? {
      epoch: null,
      cursor: 0,
      isRestored: false
    }
  );
}
