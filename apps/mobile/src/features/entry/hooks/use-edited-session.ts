import { useState } from 'react';
import { useRecord } from '@/store/use-records';

/** The session as it was first seen, so that a sync does not pull the form from under the user. */
export function useEditedSession(id: string) {
  const latest = useRecord('sessions', id);
  const [first, setFirst] = useState(latest);

  if (latest && first?.id !== id) {
    setFirst(latest);
  }

  return first?.id === id ? first : undefined;
}
