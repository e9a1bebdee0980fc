import {
  DEFAULT_SETTINGS,
  settingsFrom,
  type SettingKey,
  type Settings
} from '@shooting/domain/schemas/settings.schema';
import type { RecordStore } from '@shooting/sync/store/record-store';
import { useSyncExternalStore } from 'react';
import { useAccountStore, type OpenAccount } from '@/store/account.store';

const settingsOfRecords = new WeakMap<object, Settings>();

/** Until a new phone has downloaded the records, the values that came with the sign-in stand in. */
export function readSettings({ store, user }: OpenAccount): Settings {
  const records = store.list('settings');
  const settings =
    settingsOfRecords.get(records) ??
    settingsFrom([
      ...Object.entries(user).map(([id, value]) => ({ id, value })),
      ...records
    ]);

  settingsOfRecords.set(records, settings);

  return settings;
}

export function saveSetting<K extends SettingKey>(
  store: RecordStore,
  key: K,
  value: Settings[K]
): Promise<void> {
  return store.save('settings', key, { value });
}

const neverChanges = () => () => undefined;

/** Works anywhere; gives the defaults while nobody is signed in. */
export function useUserSettings(): Settings {
  const account = useAccountStore(state => state.account);

  return useSyncExternalStore(account?.store.subscribe ?? neverChanges, () =>
    account ? readSettings(account) : DEFAULT_SETTINGS
  );
}
