import { CUE_VIBRATION_MS, type Haptic } from '@/platform/haptics.types';

/** A browser's motor is too coarse for small ticks, so only cues vibrate. */
export function haptic(kind: Haptic): void {
  if (kind === 'heavy' && 'vibrate' in navigator) {
    navigator.vibrate(CUE_VIBRATION_MS);
  }
}
