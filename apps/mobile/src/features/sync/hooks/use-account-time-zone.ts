import { useEffect } from 'react';
import { deviceLocale } from '@/platform/device-locale';
import { readSettings, saveSetting } from '@/store/settings';
import { useAccount } from '@/store/use-account';
import { useSyncState } from '@/store/use-sync';

/** The server dates imports in the zone of the device that was opened last. */
export function useAccountTimeZone(): void {
  const account = useAccount();
  const hasSynced = useSyncState(({ lastSyncAt }) => lastSyncAt !== null);

  useEffect(() => {
    const { timeZone } = deviceLocale();

    if (hasSynced && readSettings(account).timeZone !== timeZone) {
      // Tried again at the next start.
      saveSetting(account.store, 'timeZone', timeZone).catch(() => undefined);
    }
  }, [account, hasSynced]);
}
