import { useAttempt } from '@/lib/actions';
import { useSync } from '@/store/use-sync';

/** The spinner shows for a pull only, not for each background sync. */
export function usePullToSync() {
  const { syncNow } = useSync();
  const { run, busy } = useAttempt();

  return { refreshing: busy, onRefresh: () => void run(() => syncNow()) };
}
