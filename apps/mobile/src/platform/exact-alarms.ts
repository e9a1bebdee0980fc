import { applicationId } from 'expo-application';
import {
  ActivityAction,
  ResultCode,
  startActivityAsync
} from 'expo-intent-launcher';
import { Platform } from 'react-native';
import { deviceValues } from '@/platform/device-values';

const ANDROID_14 = 34;
const ALLOWED = 'exact-alarms.allowed';

/** Without this permission expo-notifications silently sets alarms that Android may delay. */
export const exactAlarms = {
  /** The library has no call that reads the permission, so this is the settings page's last answer. */
  needPermission: (): boolean =>
    Platform.OS === 'android' &&
    Platform.Version >= ANDROID_14 &&
    !deviceValues.read(ALLOWED),

  /** Opens the app's switch under "Alarms & reminders", and waits for the user to return. */
  async requestPermission(): Promise<void> {
    const { resultCode } = await startActivityAsync(
      ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM,
      { data: `package:${applicationId}` }
    );

    if (resultCode === ResultCode.Success) {
      deviceValues.write(ALLOWED, 'yes');
    }
  }
};
