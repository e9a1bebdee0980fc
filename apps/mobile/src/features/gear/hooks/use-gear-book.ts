import type { GearBook } from '@shooting/domain/gear/gear-book';
import { useSyncExternalStore } from 'react';
import { readGearBook } from '@/features/gear/gear.repository';
import { useUserStore } from '@/store/use-account';

export function useGearBook(): GearBook {
  const store = useUserStore();

  return useSyncExternalStore(store.subscribe, () => readGearBook(store));
}
