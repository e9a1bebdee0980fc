import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync
} from 'expo-haptics';
import { Platform, Vibration } from 'react-native';
import { CUE_VIBRATION_MS, type Haptic } from '@/platform/haptics.types';

const FEEDBACK: Record<Haptic, () => Promise<void>> = {
  selection: () => selectionAsync(),
  light: () => impactAsync(ImpactFeedbackStyle.Light),
  // Android's heaviest impact is 60 ms at about a quarter of the motor's strength.
  heavy: async () =>
    Platform.OS === 'android'
      ? Vibration.vibrate(CUE_VIBRATION_MS)
      : impactAsync(ImpactFeedbackStyle.Heavy),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning)
};

export function haptic(kind: Haptic): void {
  FEEDBACK[kind]().catch(console.warn);
}
