import type { Cue } from '@shooting/domain/timer/programme';
import {
  AndroidAudioUsage,
  AndroidImportance,
  setNotificationChannelAsync
} from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '@/locales/i18n';
import { CUE_VIBRATION_MS } from '@/platform/haptics.types';

/** On Android a sound belongs to a channel, so each cue has its own. */
export const getChannelId = (cue?: Cue) => (cue ? `timer-${cue}` : 'general');

/** app.config.ts copies these files into the native projects. */
export const getSoundFile = (cue: Cue) => `${cue}.wav`;

/** Android needs a channel before it asks for permission or shows anything. */
export async function ensureChannel(cue?: Cue): Promise<void> {
  if (Platform.OS !== 'android') {
    return;
  }

  await setNotificationChannelAsync(getChannelId(cue), {
    name: cue ? i18n.t(`channel.${cue}`, { ns: 'timer' }) : i18n.t('appName'),
    importance: AndroidImportance.HIGH,
    ...(cue && {
      sound: getSoundFile(cue),
      // Silent mode leaves the alarm volume on.
      audioAttributes: { usage: AndroidAudioUsage.ALARM },
      enableVibrate: true,
      vibrationPattern: [0, CUE_VIBRATION_MS]
    })
  });
}
