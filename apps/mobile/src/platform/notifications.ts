import {
  AndroidImportance,
  cancelScheduledNotificationAsync,
  dismissNotificationAsync,
  getAllScheduledNotificationsAsync,
  getPermissionsAsync,
  getPresentedNotificationsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationPermissionsStatus,
  type NotificationRequest,
  type NotificationTriggerInput
} from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '@/locales/i18n';
import type {
  LocalNotification,
  NotificationPermission,
  Notifications
} from '@/platform/notifications.types';

const channelId = 'general';

setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false
  })
});

const identifierOf = (userId: string, id: string) => `${userId}/${id}`;

function idsOf(userId: string, requests: NotificationRequest[]): string[] {
  const prefix = identifierOf(userId, '');

  return requests
    .filter(({ identifier }) => identifier.startsWith(prefix))
    .map(({ identifier }) => identifier.slice(prefix.length));
}

function toPermission(
  status: NotificationPermissionsStatus
): NotificationPermission {
  if (status.granted) {
    return 'granted';
  }

  return status.canAskAgain ? 'undetermined' : 'denied';
}

/** Android needs a channel before it asks for permission or shows anything. */
async function ensureChannel(): Promise<void> {
  if (Platform.OS === 'android') {
    await setNotificationChannelAsync(channelId, {
      name: i18n.t('appName'),
      importance: AndroidImportance.HIGH
    });
  }
}

async function post(
  { userId, id, title, body }: LocalNotification,
  trigger: NotificationTriggerInput
): Promise<void> {
  await ensureChannel();
  await scheduleNotificationAsync({
    identifier: identifierOf(userId, id),
    content: { title, body, sound: true },
    trigger
  });
}

export const notifications: Notifications = {
  canSchedule: true,

  permission: async () => toPermission(await getPermissionsAsync()),

  async requestPermission() {
    await ensureChannel();

    return (await requestPermissionsAsync()).granted ? 'granted' : 'denied';
  },

  async show(notification) {
    if ((await getPermissionsAsync()).granted) {
      await post(
        notification,
        Platform.OS === 'android' ? { channelId } : null
      );
    }
  },

  schedule: (notification, date) =>
    post(notification, {
      type: SchedulableTriggerInputTypes.DATE,
      date,
      channelId
    }),

  cancel: (userId, id) =>
    cancelScheduledNotificationAsync(identifierOf(userId, id)),

  scheduledIds: async userId =>
    idsOf(userId, await getAllScheduledNotificationsAsync()),

  async cancelAll(userId) {
    const scheduled = await notifications.scheduledIds(userId);
    const presented = await getPresentedNotificationsAsync();
    const shown = idsOf(
      userId,
      presented.map(({ request }) => request)
    );

    await Promise.all([
      ...scheduled.map(id => notifications.cancel(userId, id)),
      ...shown.map(id => dismissNotificationAsync(identifierOf(userId, id)))
    ]);
  }
};
