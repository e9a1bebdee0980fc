import { once } from 'es-toolkit';
import { createMMKV } from 'react-native-mmkv';

const open = once(() => createMMKV({ id: 'device' }));

/** Small facts about this installation. Not encrypted, so nothing of a user's goes here. */
export const deviceValues = {
  read: (key: string) => open().getString(key),
  write: (key: string, value: string) => open().set(key, value)
};
