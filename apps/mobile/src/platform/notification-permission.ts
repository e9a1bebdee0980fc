import {
  getPermissionsAsync,
  requestPermissionsAsync
} from 'expo-notifications';
import { Platform } from 'react-native';
import { deviceValues } from '@/platform/device-values';
import { ensureChannel } from '@/platform/notification-channels';
import type { NotificationPermission } from '@/platform/notifications.types';

const ANSWERED = 'notifications.answered';

export async function readPermission(): Promise<NotificationPermission> {
  const { granted, canAskAgain } = await getPermissionsAsync();

  if (granted) {
    return 'granted';
  }

  // Android reports one refusal just like no answer, and a second refusal is permanent.
  const hasRefused = Platform.OS === 'android' && deviceValues.read(ANSWERED);

  return canAskAgain && !hasRefused ? 'undetermined' : 'denied';
}

async function askUnlessAnswered(): Promise<NotificationPermission> {
  const known = await readPermission();

  if (known !== 'undetermined') {
    return known;
  }

  await ensureChannel();

  const { granted } = await requestPermissionsAsync();

  deviceValues.write(ANSWERED, 'yes');

  return granted ? 'granted' : 'denied';
}

let openRequest: Promise<NotificationPermission> | undefined;

/** Callers share one question, since Android would queue a second behind it. */
export function requestPermission(): Promise<NotificationPermission> {
  return (openRequest ??= askUnlessAnswered().finally(() => {
    openRequest = undefined;
  }));
}
