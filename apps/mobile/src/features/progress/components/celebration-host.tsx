import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CloseButton } from '@/components/ui/button';
import { FloatingCard } from '@/components/ui/floating-card';
import { Text } from '@/components/ui/text';
import { Confetti } from '@/features/progress/components/confetti';
import { Medal } from '@/features/progress/components/medal';
import { useCelebration } from '@/features/progress/hooks/use-celebration';
import { useProgressWords } from '@/features/progress/hooks/use-progress-words';
import { useCalmMotion } from '@/theme/motion';

const MEDAL_SIZE = 96;
/** Leaves the header and its buttons free. */
const DROP = 88;
const SWING = { damping: 6, stiffness: 110, mass: 0.8 };

function SwingingMedal() {
  const arrival = useSharedValue(0);
  const swing = useAnimatedStyle(() => ({
    transform: [
      { scale: Math.min(1.1, arrival.get()) },
      { rotate: `${50 * (1 - arrival.get())}deg` }
    ]
  }));

  useEffect(() => {
    arrival.set(withSpring(1, SWING));
  }, [arrival]);

  return (
    <Animated.View style={[{ transformOrigin: 'top' }, swing]}>
      <Medal size={MEDAL_SIZE} />
    </Animated.View>
  );
}

/** Floats over the screen without blocking it, since a synced record can arrive in the middle of a series. */
export function CelebrationHost() {
  const { t } = useProgressWords();
  const { headline, otherRecords, dismiss } = useCelebration();
  const top = useSafeAreaInsets().top + DROP;
  const calm = useCalmMotion();

  if (!headline) {
    return null;
  }

  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-0 items-center px-6"
      style={{ paddingTop: top }}
    >
      <FloatingCard
        testID="celebration"
        role="alert"
        className="items-center gap-1 px-6 pb-6"
      >
        <View testID="medal" className="mb-3">
          {calm ? <Medal size={MEDAL_SIZE} /> : <SwingingMedal />}
        </View>
        <Text variant="label" tone="accent" className="text-center">
          {headline.title}
        </Text>
        <Text variant="display" numeric>
          {headline.value}
        </Text>
        <Text weight="medium" className="text-center">
          {headline.discipline} · {headline.name}
        </Text>
        <Text tone="success" className="text-center">
          {headline.lines.join('\n')}
        </Text>
        {otherRecords > 0 && (
          <Text variant="small" tone="soft" className="text-center">
            {t('celebration.more', { count: otherRecords })}
          </Text>
        )}
        <CloseButton className="absolute top-1 right-1" onPress={dismiss} />
      </FloatingCard>
      {!calm && <Confetti top={top + MEDAL_SIZE / 2} />}
    </View>
  );
}
