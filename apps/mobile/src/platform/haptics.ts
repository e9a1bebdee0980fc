import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync
} from 'expo-haptics';
import type { Haptic } from '@/platform/haptics.types';

const FEEDBACK: Record<Haptic, () => Promise<void>> = {
  selection: () => selectionAsync(),
  light: () => impactAsync(ImpactFeedbackStyle.Light),
  heavy: () => impactAsync(ImpactFeedbackStyle.Heavy),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning)
};

export function haptic(kind: Haptic): void {
  FEEDBACK[kind]().catch(console.warn);
}
