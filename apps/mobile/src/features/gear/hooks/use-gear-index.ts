import type { GearIndex } from '@shooting/domain/gear/gear-index';
import { useSyncExternalStore } from 'react';
import { readGearIndex } from '@/features/gear/gear.repository';
import { useUserStore } from '@/store/use-account';

export function useGearIndex(): GearIndex {
  const store = useUserStore();

  return useSyncExternalStore(store.subscribe, () => readGearIndex(store));
}
