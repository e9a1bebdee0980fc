import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync
} from 'expo-secure-store';

/** Never copied to another phone, and readable when the app wakes behind the lock screen. */
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets = {
  read: (name: string) => getItemAsync(name, OPTIONS),
  write: (name: string, value: string) => setItemAsync(name, value, OPTIONS),
  remove: (name: string) => deleteItemAsync(name, OPTIONS)
};
