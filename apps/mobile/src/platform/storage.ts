import { getRandomValues } from 'expo-crypto';
import {
  createMMKV,
  deleteMMKV,
  existsMMKV,
  type MMKV
} from 'react-native-mmkv';
import { secrets } from '@/platform/secrets';
import type { OpenDeviceStore } from '@/platform/storage.types';

/** MMKV takes its key as text of at most 32 bytes. */
const KEY_BYTES = 32;
const ENCRYPTION = 'AES-256';

/**
 * One instance a store, kept until the app ends. The library's app-state
 * listeners go on calling it, so `deleteMMKV` on any of these would crash.
 */
const instances = new Map<string, MMKV>();

const getKeyName = (name: string) => `key.${name}`;

async function createKey(name: string): Promise<string> {
  const key = String.fromCharCode(
    ...getRandomValues(new Uint8Array(KEY_BYTES)).map(byte => 48 + (byte % 64))
  );
  const erased = instances.get(name);

  if (erased) {
    // It would go on writing with the key that was thrown away.
    erased.encrypt(key, ENCRYPTION);
  } else {
    // A file without its key, as from another phone's backup, would be read as noise.
    deleteMMKV(name);
  }

  await secrets.write(getKeyName(name), key);

  return key;
}

async function openInstance(name: string): Promise<MMKV> {
  const key = (await secrets.read(getKeyName(name))) ?? (await createKey(name));
  const mmkv =
    instances.get(name) ??
    createMMKV({
      id: name,
      encryptionKey: key,
      encryptionType: ENCRYPTION,
      // The default throws the whole file away after one bad checksum.
      recoveryStrategy: 'recover-on-error'
    });

  instances.set(name, mmkv);

  return mmkv;
}

let lastTask: Promise<unknown> = Promise.resolve();

/** Two tasks at once could leave a file and the keychain with different keys. */
function runInTurn<T>(task: () => Promise<T>): Promise<T> {
  const done = lastTask.then(task, task);

  lastTask = done;

  return done;
}

/** Removing the app from an iPhone deletes its files and leaves its keychain. */
export const wasRemovedWithApp = (name: string): boolean => !existsMMKV(name);

export const openDeviceStore: OpenDeviceStore = async name => {
  const mmkv = await runInTurn(() => openInstance(name));
  // Screens may still read while they unmount.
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
    compact: () => mmkv.trim(),
    close() {
      isOpen = false;
    },
    async destroy() {
      isOpen = false;
      await runInTurn(() => {
        mmkv.clearAll();

        return secrets.remove(getKeyName(name));
      });
    }
  };
};
