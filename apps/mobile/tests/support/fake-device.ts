import type { NotificationRequestInput } from 'expo-notifications';

function newDevice() {
  return {
    locale: 'en-GB',
    notificationsAllowed: true,
    scheduled: new Map<string | undefined, NotificationRequestInput>(),
    shown: [] as NotificationRequestInput[],
    keychain: new Map<string, string>()
  };
}

/** The phone behind the mocked modules: set it up, or see what reached it. */
export const device = newDevice();

export function resetDevice(): void {
  Object.assign(device, newDevice());
  globalThis.fetch = () =>
    Promise.reject(new TypeError('Network request failed'));
}

const newPlayer = () => ({
  play: jest.fn(),
  pause: jest.fn(),
  seekTo: jest.fn(async () => undefined),
  remove: jest.fn(),
  release: jest.fn()
});

export const audio = {
  createAudioPlayer: jest.fn(newPlayer),
  useAudioPlayer: jest.fn(newPlayer),
  setAudioModeAsync: jest.fn(async () => undefined)
};

export const crypto = {
  getRandomValues: (bytes: Uint8Array<ArrayBuffer>) =>
    globalThis.crypto.getRandomValues(bytes)
};

export const localization = {
  getLocales() {
    const [languageCode, regionCode] = device.locale.split('-');

    return [{ languageTag: device.locale, languageCode, regionCode }];
  },
  getCalendars: () => [
    {
      firstWeekday: device.locale === 'en-US' ? 1 : 2,
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone
    }
  ]
};

export const network = {
  addNetworkStateListener: () => ({ remove: () => undefined })
};

const permission = async () => ({
  granted: device.notificationsAllowed,
  canAskAgain: false
});

export const notifications = {
  AndroidImportance: { HIGH: 6 },
  AndroidAudioUsage: { ALARM: 4 },
  SchedulableTriggerInputTypes: { DATE: 'date', TIME_INTERVAL: 'timeInterval' },
  getLastNotificationResponse: () => null,
  clearLastNotificationResponse: () => undefined,
  addNotificationResponseReceivedListener: () => ({ remove: () => undefined }),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(async () => null),
  getPermissionsAsync: permission,
  requestPermissionsAsync: permission,
  async scheduleNotificationAsync(request: NotificationRequestInput) {
    if (request.trigger && 'type' in request.trigger) {
      device.scheduled.set(request.identifier, request);
    } else {
      device.shown.push(request);
    }
  },
  cancelScheduledNotificationAsync: async (id: string) =>
    void device.scheduled.delete(id),
  getAllScheduledNotificationsAsync: async () => [...device.scheduled.values()],
  getPresentedNotificationsAsync: async () =>
    device.shown.map(request => ({ request })),
  async dismissNotificationAsync(id: string) {
    device.shown = device.shown.filter(({ identifier }) => identifier !== id);
  }
};

export const secureStore = {
  getItemAsync: async (name: string) => device.keychain.get(name) ?? null,
  setItemAsync: async (name: string, value: string) =>
    void device.keychain.set(name, value),
  deleteItemAsync: async (name: string) => void device.keychain.delete(name)
};
