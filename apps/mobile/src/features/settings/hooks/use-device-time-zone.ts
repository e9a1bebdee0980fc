import { useEffect } from 'react';
import { deviceLocale } from '@/platform/device-locale';
import { readSettings, saveSetting } from '@/store/settings';
import { useAccount } from '@/store/use-account';
import { useSyncState } from '@/store/use-sync';

/**
 * Keeps the account's time zone, which dates scoreboard imports, as this
 * device's. It writes once a start and only after a sync, so that two devices
 * neither conflict nor keep answering each other.
 */
export function useDeviceTimeZone(): void {
  const account = useAccount();
  const hasSynced = useSyncState(state => state.lastSyncAt !== null);

  useEffect(() => {
    const { timeZone } = deviceLocale();

    if (hasSynced && readSettings(account).timeZone !== timeZone) {
      saveSetting(account.store, 'timeZone', timeZone).catch(console.warn);
    }
  }, [account, hasSynced]);
}
