import { useOutbox, useSync, useSyncState } from '@/store/use-sync';

export function useSyncStatus() {
  const { unsent, conflicts } = useOutbox();
  const { syncNow } = useSync();
  const state = useSyncState(all => all);

  return {
    ...state,
    unsent,
    conflicts,
    refusedCount: unsent.filter(({ problem }) => problem).length,
    syncNow
  };
}
