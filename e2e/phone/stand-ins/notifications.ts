import { ignoreCalls, type AppProcess } from '../app-process';
import type { Device, SystemNotification } from '../device';
import { createExpoModule } from './expo-core';

interface Trigger {
  timestamp?: number;
  seconds?: number;
  channelId?: string;
}

/** The refusals after which the system no longer shows its question. */
const MAX_REFUSALS = { ios: 1, android: 2 };

/** As TriggerRecords.swift does, iOS drops a date's fraction of a second. */
function getFiringTime({ os }: Device, { timestamp, seconds = 0 }: Trigger) {
  if (timestamp === undefined) {
    return Date.now() + seconds * 1000;
  }

  return os === 'ios' ? Math.floor(timestamp / 1000) * 1000 : timestamp;
}

const toResponse = (request: SystemNotification) => ({
  actionIdentifier: 'expo.modules.notifications.actions.DEFAULT',
  notification: { request }
});

/** expo-notifications' native modules, on iOS and on Android 13 or later. */
export function createNotificationModules(app: AppProcess) {
  const { device, system } = app;
  let { tapped } = app.launch;

  async function getPermissionsAsync() {
    const granted =
      device.allowsNotifications && device.notificationQuestions > 0;

    return {
      granted,
      canAskAgain:
        granted || device.notificationQuestions < MAX_REFUSALS[device.os]
    };
  }

  async function requestPermissionsAsync() {
    const { granted, canAskAgain } = await getPermissionsAsync();

    if (!granted && canAskAgain) {
      // The question covers the app, which comes back to the front after the answer.
      system.emit('app-state', device.os === 'ios' ? 'inactive' : 'background');
      device.notificationQuestions++;
      app.setTimeout(() => system.emit('app-state', 'active'), 20);
    }

    return getPermissionsAsync();
  }

  const emitter = createExpoModule({
    getLastNotificationResponse: () => (tapped ? toResponse(tapped) : null),
    clearLastNotificationResponse() {
      tapped = undefined;
    }
  });

  system.on('tap', (notification: SystemNotification) => {
    tapped = notification;
    emitter.emit('onDidReceiveNotificationResponse', toResponse(notification));
  });

  return {
    ExpoNotificationsEmitter: emitter,
    ExpoNotificationPermissionsModule: createExpoModule({
      getPermissionsAsync,
      requestPermissionsAsync
    }),
    ExpoNotificationChannelManager: createExpoModule({
      // Android never changes the sound of a channel that exists.
      setNotificationChannelAsync: async (id: string, channel: object) =>
        void device.channels.set(id, device.channels.get(id) ?? channel)
    }),
    ExpoNotificationScheduler: createExpoModule({
      async scheduleNotificationAsync(
        identifier: string,
        content: SystemNotification['content'],
        trigger: Trigger | null
      ) {
        device.scheduled.set(identifier, {
          identifier,
          content,
          channelId: trigger?.channelId,
          firesAt: getFiringTime(device, trigger ?? {})
        });

        return identifier;
      },
      getAllScheduledNotificationsAsync: async () => [
        ...device.scheduled.values()
      ],
      cancelScheduledNotificationAsync: async (id: string) =>
        void device.scheduled.delete(id)
    }),
    ExpoNotificationPresenter: createExpoModule({
      getPresentedNotificationsAsync: async () => [],
      ...ignoreCalls('dismissNotificationAsync')
    }),
    NotificationsServerRegistrationModule: createExpoModule(
      ignoreCalls('getRegistrationInfoAsync')
    ),
    ExpoBackgroundNotificationTasksModule: createExpoModule(),
    ExpoBadgeModule: createExpoModule(),
    ExpoNotificationCategoriesModule: createExpoModule(),
    ExpoNotificationChannelGroupManager: createExpoModule(),
    ExpoNotificationsHandlerModule: createExpoModule(),
    ExpoPushTokenManager: createExpoModule()
  };
}
