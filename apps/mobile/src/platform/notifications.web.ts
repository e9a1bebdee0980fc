import type {
  NotificationPermission,
  Notifications
} from '@/platform/notifications.types';

let shown: { userId: string; notification: Notification }[] = [];

function currentPermission(): NotificationPermission {
  if (!('Notification' in window)) {
    return 'denied';
  }

  return Notification.permission === 'default'
    ? 'undetermined'
    : Notification.permission;
}

export const notifications: Notifications = {
  canSchedule: false,

  permission: async () => currentPermission(),

  async requestPermission() {
    if (currentPermission() === 'undetermined') {
      await Notification.requestPermission();
    }

    return currentPermission();
  },

  async show({ userId, id, title, body }) {
    if (currentPermission() !== 'granted') {
      return;
    }

    try {
      const tag = `${userId}/${id}`;
      shown.push({
        userId,
        notification: new Notification(title, { body, tag })
      });
    } catch (error) {
      // Chrome on Android shows notifications only from a service worker.
      console.warn(error);
    }
  },

  schedule: async () => undefined,
  cancel: async () => undefined,
  scheduledIds: async () => [],

  async cancelAll(userId) {
    shown
      .filter(entry => entry.userId === userId)
      .forEach(entry => entry.notification.close());
    shown = shown.filter(entry => entry.userId !== userId);
  }
};
