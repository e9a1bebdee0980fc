import { randomFillSync } from 'node:crypto';
import { ignore, ignoreCalls, type AppProcess } from '../app-process';
import { createExpoModule, NativeEmitter } from './expo-core';
import { createFetchModule } from './fetch';
import { createNotificationModules } from './notifications';

const ACTIVITY_RESULT = { ok: -1, cancelled: 0 };

class MissingFile {
  readonly exists = false;
  readonly validatePath = ignore;

  constructor(readonly uri: string) {}
}

class AudioPlayer extends NativeEmitter {
  readonly play = ignore;
  readonly seekTo = async () => undefined;
}

/** `globalThis.expo`. A library whose native module is not listed fails when it is imported. */
export function createExpoGlobal(app: AppProcess) {
  const { device } = app;
  const modules = {
    ExpoApplication: { applicationId: 'app.shootingsport.training' },
    ExpoAsset: { downloadAsync: async (url: string) => url },
    ExpoAudio: {
      AudioPlayer: class extends AudioPlayer {},
      AudioRecorder: class {},
      AudioPlaylist: class {},
      ...ignoreCalls('setAudioModeAsync')
    },
    ExpoCamera: {
      getCameraPermissionsAsync: async () => ({
        granted: true,
        status: 'granted'
      })
    },
    ExpoCrypto: {
      getRandomValues: (bytes: Uint8Array) => randomFillSync(bytes)
    },
    ExpoCryptoAES: { EncryptionKey: class {}, SealedData: class {} },
    ExpoDocumentPicker: {},
    ExpoFontLoader: { getLoadedFonts: () => [], ...ignoreCalls('loadAsync') },
    ExpoHaptics: ignoreCalls(
      'impactAsync',
      'notificationAsync',
      'selectionAsync'
    ),
    ExpoIntentLauncher: {
      async startActivity(action: string, { data }: { data: string }) {
        device.openedSettings.push(`${action} ${data}`);

        return {
          resultCode:
            ACTIVITY_RESULT[device.allowsExactAlarms ? 'ok' : 'cancelled']
        };
      }
    },
    ExpoKeepAwake: ignoreCalls('activate', 'deactivate'),
    ExpoLocalization: {
      getLocales: () => [
        { languageTag: 'en-GB', languageCode: 'en', regionCode: 'GB' }
      ],
      getCalendars: () => [
        { firstWeekday: 2, timeZone: 'Europe/Madrid', uses24hourClock: true }
      ]
    },
    ExpoNetwork: {},
    ExpoSecureStore: {
      getValueWithKeyAsync: async (key: string) =>
        device.keychain.get(key) ?? null,
      setValueWithKeyAsync: async (value: string, key: string) =>
        void device.keychain.set(key, value),
      deleteValueWithKeyAsync: async (key: string) =>
        void device.keychain.delete(key)
    },
    ExpoSharing: {},
    ExpoSplashScreen: ignoreCalls('preventAutoHideAsync', 'hide'),
    ExpoSystemUI: ignoreCalls('setBackgroundColorAsync'),
    ExponentConstants: { executionEnvironment: 'bare', manifest: {} },
    ExponentImagePicker: {},
    FileSystem: {
      cacheDirectory: 'file:///cache/',
      FileSystemFile: MissingFile,
      FileSystemDirectory: MissingFile
    }
  };

  return {
    EventEmitter: NativeEmitter,
    NativeModule: NativeEmitter,
    SharedObject: NativeEmitter,
    SharedRef: NativeEmitter,
    getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
    modules: {
      ...Object.fromEntries(
        Object.entries(modules).map(([name, members]) => [
          name,
          createExpoModule(members)
        ])
      ),
      ...createNotificationModules(app),
      ExpoFetchModule: createFetchModule(app)
    }
  };
}
