import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  type NotificationResponse
} from 'expo-notifications';
import { Linking } from 'react-native';
import { toAppLink } from '@/lib/app-link';

function readLink(tap: NotificationResponse | null): string | undefined {
  const path = tap?.notification.request.content.data?.path;

  return typeof path === 'string' ? toAppLink(path) : undefined;
}

// The system repeats the launch link for as long as the app runs, and each sign-in asks anew.
let isLaunchLinkUsed = false;

/** Deep links and tapped notifications, as React Navigation's linking options. */
export const incomingLinks = {
  getInitialURL: async () =>
    readLink(getLastNotificationResponse()) ??
    (isLaunchLinkUsed ? null : Linking.getInitialURL()),

  subscribe(open: (link: string) => void) {
    isLaunchLinkUsed = true;
    clearLastNotificationResponse();

    const subscriptions = [
      Linking.addEventListener('url', ({ url }) => open(url)),
      addNotificationResponseReceivedListener(tap => {
        const link = readLink(tap);

        clearLastNotificationResponse();

        if (link) {
          open(link);
        }
      })
    ];

    return () => subscriptions.forEach(subscription => subscription.remove());
  }
};
