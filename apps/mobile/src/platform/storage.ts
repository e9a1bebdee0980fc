import { getRandomValues } from 'expo-crypto';
import { createMMKV, deleteMMKV } from 'react-native-mmkv';
import { secrets } from '@/platform/secrets';
import type { OpenDeviceStore } from '@/platform/storage.types';

/** MMKV takes its key as text of at most 32 bytes. */
const KEY_BYTES = 32;

async function encryptionKeyOf(secretName: string): Promise<string> {
  const kept = await secrets.read(secretName);

  if (kept) {
    return kept;
  }

  const made = String.fromCharCode(
    ...getRandomValues(new Uint8Array(KEY_BYTES)).map(byte => 48 + (byte % 64))
  );

  await secrets.write(secretName, made);

  return made;
}

export const openDeviceStore: OpenDeviceStore = async name => {
  const secretName = `key.${name}`;
  const mmkv = createMMKV({
    id: name,
    encryptionKey: await encryptionKeyOf(secretName),
    encryptionType: 'AES-256',
    // The default throws the whole file away after one bad checksum.
    recoveryStrategy: 'recover-on-error'
  });
  // A deleted instance must not be touched, and screens may still read while they unmount.
  let isOpen = true;

  return {
    read: key => (isOpen ? mmkv.getString(key) : undefined),
    keys: () => mmkv.getAllKeys(),
    async write(entries) {
      if (!isOpen) {
        throw new Error('The store is closed.');
      }

      for (const [key, value] of entries) {
        if (value === null) {
          mmkv.remove(key);
        } else {
          mmkv.set(key, value);
        }
      }
    },
    close() {
      isOpen = false;
    },
    async destroy() {
      isOpen = false;
      mmkv.clearAll();
      deleteMMKV(name);
      await secrets.remove(secretName);
    }
  };
};
