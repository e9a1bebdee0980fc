import type { Kind } from '@shooting/domain/schemas/kinds';
import { useEffect, useState } from 'react';
import { useUserStore } from '@/store/use-account';

/** The deleted records that still have their content. */
export function useDeletedRecords<K extends Kind>(kind: K) {
  const store = useUserStore();
  const [deleted, setDeleted] = useState(() => store.listDeleted(kind));

  useEffect(
    () =>
      store.subscribe(({ changed }) => {
        if (changed.some(each => each.kind === kind)) {
          setDeleted(store.listDeleted(kind));
        }
      }),
    [store, kind]
  );

  return deleted;
}
