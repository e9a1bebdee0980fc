import { useSessionSummaries } from '@/store/use-records';
import { useSyncState } from '@/store/use-sync';

export function useLastSession() {
  const [summary] = useSessionSummaries();
  // A new phone must not tell the owner of a long history that they have none.
  const isAwaited = useSyncState(
    state => !state.isRestored && state.failure === null
  );

  return { summary, isAwaited };
}
