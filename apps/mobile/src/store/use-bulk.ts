import { noop } from 'es-toolkit/function';
import { use, useEffect, useSyncExternalStore } from 'react';
import { AccountContext } from '@/store/use-account';

/** False while a browser has read only the part of the store that Home needs. `isNeeded` starts reading the rest. */
export function useIsBulkLoaded(isNeeded = false): boolean {
  const bulk = use(AccountContext)?.store.database.bulk;

  useEffect(() => {
    if (isNeeded) {
      void bulk?.load();
    }
  }, [bulk, isNeeded]);

  return useSyncExternalStore(
    notify => {
      void bulk?.loaded.then(notify, noop);

      return noop;
    },
    () => bulk?.isLoaded ?? true
  );
}
