import { isFutureDated } from '@shooting/domain/progress/pending-sessions';
import { DEVICE_CLOCK } from '@/lib/use-today';
import { useSessionSummaries } from '@/store/use-records';
import { useSyncState } from '@/store/use-sync';

export function useLastSession() {
  const summary = useSessionSummaries().find(
    session => !isFutureDated(session, DEVICE_CLOCK)
  );
  // A new phone must not tell the owner of a long history that they have none.
  const isAwaited = useSyncState(
    state => !state.isRestored && state.failure === null
  );

  return { summary, isAwaited };
}
