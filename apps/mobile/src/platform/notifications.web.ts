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

  async show({ userId, id, title, body, path }) {
    if (currentPermission() !== 'granted') {
      return;
    }

    const tag = `${userId}/${id}`;

    try {
      shown.push({
        userId,
        notification: new Notification(title, { body, tag })
      });
    } catch {
      // A phone's browser shows notifications only through a service worker.
      const worker = await navigator.serviceWorker?.getRegistration();

      await worker
        ?.showNotification(title, { body, tag, data: path })
        .catch(console.warn);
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

    const worker = await navigator.serviceWorker?.getRegistration();

    // Safari lacks this method outside an installed app.
    (await worker?.getNotifications?.())
      ?.filter(({ tag }) => tag.startsWith(`${userId}/`))
      .forEach(notification => notification.close());
  }
};
