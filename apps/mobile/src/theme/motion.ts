import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

export const MOTION = {
  enterMs: 180,
  /** For `Easing.bezier`. Sign-in imports this file, and must not load Reanimated. */
  curve: [0.23, 1, 0.32, 1] as const,
  spring: { damping: 22, stiffness: 260, mass: 0.8 }
};

/** True while the user asks for reduced motion; it follows later changes. */
export const useCalmMotion = create<boolean>(set => {
  AccessibilityInfo.isReduceMotionEnabled().then(set, console.warn);
  AccessibilityInfo.addEventListener('reduceMotionChanged', set);

  return false;
});
