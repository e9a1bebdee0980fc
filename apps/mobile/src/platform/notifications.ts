import {
  cancelScheduledNotificationAsync,
  dismissNotificationAsync,
  getAllScheduledNotificationsAsync,
  getPermissionsAsync,
  getPresentedNotificationsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationHandler,
  type NotificationRequest,
  type NotificationTriggerInput
} from 'expo-notifications';
import { Platform } from 'react-native';
import {
  ensureChannel,
  getChannelId,
  getSoundFile
} from '@/platform/notification-channels';
import {
  readPermission,
  requestPermission
} from '@/platform/notification-permission';
import type {
  LocalNotification,
  Notifications
} from '@/platform/notifications.types';

setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false
  })
});

const toIdentifier = (userId: string, id: string) => `${userId}/${id}`;

function listIds(userId: string, requests: NotificationRequest[]): string[] {
  const prefix = toIdentifier(userId, '');

  return requests
    .filter(({ identifier }) => identifier.startsWith(prefix))
    .map(({ identifier }) => identifier.slice(prefix.length));
}

function createTrigger(
  { cue }: LocalNotification,
  date?: Date
): NotificationTriggerInput {
  const channelId = getChannelId(cue);

  if (!date) {
    return Platform.OS === 'android' ? { channelId } : null;
  }

  // On iOS the library cuts a date down to whole seconds, but keeps an interval's fraction.
  return cue && Platform.OS === 'ios'
    ? {
        type: SchedulableTriggerInputTypes.TIME_INTERVAL,
        seconds: Math.max(date.getTime() - Date.now(), 1) / 1000
      }
    : { type: SchedulableTriggerInputTypes.DATE, date, channelId };
}

async function post(
  notification: LocalNotification,
  date?: Date
): Promise<void> {
  const { userId, id, title, body, path, cue } = notification;

  await ensureChannel(cue);
  await scheduleNotificationAsync({
    identifier: toIdentifier(userId, id),
    content: {
      title,
      body,
      data: { path },
      sound: cue ? getSoundFile(cue) : true
    },
    trigger: createTrigger(notification, date)
  });
}

export const notifications: Notifications = {
  canSchedule: true,
  permission: readPermission,
  requestPermission,

  async show(notification) {
    if ((await getPermissionsAsync()).granted) {
      await post(notification);
    }
  },

  schedule: post,

  cancel: (userId, id) =>
    cancelScheduledNotificationAsync(toIdentifier(userId, id)),

  scheduledIds: async userId =>
    listIds(userId, await getAllScheduledNotificationsAsync()),

  async cancelAll(userId) {
    const scheduled = await notifications.scheduledIds(userId);
    const presented = await getPresentedNotificationsAsync();
    const shown = listIds(
      userId,
      presented.map(({ request }) => request)
    );

    await Promise.all([
      ...scheduled.map(id => notifications.cancel(userId, id)),
      ...shown.map(id => dismissNotificationAsync(toIdentifier(userId, id)))
    ]);
  }
};
