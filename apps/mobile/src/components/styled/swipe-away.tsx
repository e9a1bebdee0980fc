import type { PropsWithChildren } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MOTION, useCalmMotion } from '@/theme/motion';

/** Less than this is a tap on something inside. */
const SLOP = 8;
const FAR_ENOUGH = 32;
const FAST_ENOUGH = 600;
const FADED_AT = 120;

/** Follows a finger downwards, and springs back unless it went far or fast. */
export function SwipeAway({
  onSwiped,
  children
}: PropsWithChildren<{ onSwiped: () => void }>) {
  const drop = useSharedValue(0);
  const duration = useCalmMotion() ? 0 : MOTION.enterMs;
  const swipe = Gesture.Pan()
    .activeOffsetY(SLOP)
    .onUpdate(({ translationY }) => drop.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > FAR_ENOUGH || velocityY > FAST_ENOUGH) {
        scheduleOnRN(onSwiped);
      } else {
        drop.set(withTiming(0, { duration }));
      }
    });
  const follow = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - drop.get() / FADED_AT),
    transform: [{ translateY: drop.get() }]
  }));

  return (
    <GestureDetector gesture={swipe}>
      <Animated.View style={follow}>{children}</Animated.View>
    </GestureDetector>
  );
}
