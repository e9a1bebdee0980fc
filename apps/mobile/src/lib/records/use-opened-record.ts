import type { Entity, Kind } from '@shooting/domain/schemas/kinds';
import { useState } from 'react';
import { useRecord } from '@/store/use-records';

/** A record as it is now, and as the screen first saw it, which is the base of a form's changes. */
export function useOpenedRecord<K extends Kind>(
  kind: K,
  id: string | undefined
) {
  const record = useRecord(kind, id);
  const [first, setFirst] = useState<Entity<K> | undefined>(record);

  if (record && first?.id !== id) {
    setFirst(record);
  }

  return { record, opened: first?.id === id ? first : record };
}
