import type { Entity } from '@shooting/domain/schemas/kinds';
import { useState } from 'react';
import type { GearKind } from '@/features/gear/gear.constants';
import { useRecord } from '@/store/use-records';
import { useSyncState } from '@/store/use-sync';

/** True while a new device is still fetching the account's history. */
export function useIsDownloading(): boolean {
  return useSyncState(state => !state.isRestored && state.failure === null);
}

/** A record as it is now, and as it was last seen, which outlives its deletion. */
export function useGearRecord<K extends GearKind>(
  kind: K,
  id: string | undefined
) {
  const record = useRecord(kind, id);
  const [lastSeen, setLastSeen] = useState<Entity<K>>();

  if (record && record !== lastSeen) {
    setLastSeen(record);
  }

  return {
    record,
    lastSeen: record ?? (lastSeen?.id === id ? lastSeen : undefined)
  };
}
