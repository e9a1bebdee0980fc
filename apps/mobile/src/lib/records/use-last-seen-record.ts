import type { Entity, Kind } from '@shooting/domain/schemas/kinds';
import { useState } from 'react';
import { useRecord } from '@/store/use-records';

/** A record as it is now, and as it was last seen, which outlives its deletion. */
export function useLastSeenRecord<K extends Kind>(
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
