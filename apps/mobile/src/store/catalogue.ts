import {
  BUILT_IN_CATALOGUE,
  createCatalogue,
  type Catalogue
} from '@shooting/domain/disciplines/catalogue';
import type { RecordStore } from '@shooting/sync/store/record-store';
import { useSyncExternalStore } from 'react';
import { useAccountStore } from '@/store/account.store';
import { useUserStore } from '@/store/use-account';

const catalogues = new WeakMap<object, Catalogue>();

export function readCatalogue(store: RecordStore): Catalogue {
  const own = store.list('disciplines');
  const catalogue = catalogues.get(own) ?? createCatalogue(own);

  catalogues.set(own, catalogue);

  return catalogue;
}

/** For code outside a component. */
export function currentCatalogue(): Catalogue {
  const { account } = useAccountStore.getState();

  return account ? readCatalogue(account.store) : BUILT_IN_CATALOGUE;
}

export function useCatalogue(): Catalogue {
  const store = useUserStore();

  return useSyncExternalStore(store.subscribe, () => readCatalogue(store));
}
