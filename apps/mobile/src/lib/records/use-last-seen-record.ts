import type { Entity, Kind } from '@shooting/domain/schemas/kinds';
import { useState } from 'react';
import { useRecord } from '@/store/use-records';

/** A record as it is now or, once it is deleted elsewhere, as it last was, so that its form stays open. */
export function useLastSeenRecord<K extends Kind>(kind: K, id: string) {
  const record = useRecord(kind, id);
  const [last, setLast] = useState<Entity<K> | undefined>(record);

  if (record && record !== last) {
    setLast(record);
  }

  return record ?? (last?.id === id ? last : undefined);
}
