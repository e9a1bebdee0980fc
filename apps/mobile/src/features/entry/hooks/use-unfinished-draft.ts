import { useSyncExternalStore } from 'react';
import { readKeptEntry } from '@/features/entry/session-entry.repository';
import { useUserStore } from '@/store/use-account';

/** Follows only its day, so that Home is not drawn again at every shot. */
export function useUnfinishedDraft(): { day: string } | undefined {
  const store = useUserStore();
  const day = useSyncExternalStore(
    store.subscribe,
    () => readKeptEntry(store, undefined)?.draft.day
  );

  return day ? { day } : undefined;
}
