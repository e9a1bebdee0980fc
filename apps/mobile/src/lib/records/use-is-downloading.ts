import { useSyncState } from '@/store/use-sync';

/** True while a new device is still fetching the account's history. */
export function useIsDownloading(): boolean {
  return useSyncState(state => !state.isRestored && state.failure === null);
}
