import { ignore, type AppProcess } from '../app-process';
import type { StoreFile } from '../device';

/** Follows react-native-mmkv's HybridMMKV.cpp and MMKV's own MMKV_IO.cpp. */
export function createNitroModules({ device: { storeFiles } }: AppProcess) {
  // The core keeps one instance an id, with the key that first opened it.
  const loaded = new WeakSet<StoreFile>();

  function createMMKV({
    id,
    encryptionKey
  }: {
    id: string;
    encryptionKey?: string;
  }) {
    const file: StoreFile = storeFiles.get(id) ?? {
      key: encryptionKey,
      values: new Map()
    };

    if (!loaded.has(file) && file.key !== encryptionKey) {
      throw new Error(
        `MMKV read ${id} with a key that it was not written with.`
      );
    }

    loaded.add(file);
    storeFiles.set(id, file);

    function reach(): StoreFile {
      if (storeFiles.get(id) !== file) {
        throw new Error(`Crash: the freed MMKV instance ${id} was called.`);
      }

      return file;
    }

    return {
      getString: (key: string) => reach().values.get(key),
      getAllKeys: () => [...reach().values.keys()],
      set: (key: string, value: string) => void reach().values.set(key, value),
      remove: (key: string) => reach().values.delete(key),
      clearAll: () => reach().values.clear(),
      encrypt(key: string) {
        reach().key = key;
      },
      trim: () => void reach(),
      checkContentChanged: () => void reach()
    };
  }

  const hybridObjects: Record<string, object> = {
    MMKVPlatformContext: {
      getBaseDirectory: () => '/mmkv',
      getAppGroupDirectory: ignore
    },
    MMKVFactory: {
      initializeMMKV: ignore,
      createMMKV,
      deleteMMKV: (id: string) => storeFiles.delete(id),
      existsMMKV: (id: string) => storeFiles.has(id)
    }
  };

  return { createHybridObject: (name: string) => hybridObjects[name] };
}
