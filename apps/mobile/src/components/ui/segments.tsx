import { useState } from 'react';
import { View, type LayoutRectangle } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  withTiming
} from 'react-native-reanimated';
import type { ChoiceProps } from '@/components/ui/choice.types';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { haptic } from '@/platform/haptics';
import { MOTION, useCalmMotion } from '@/theme/motion';
import { useColors } from '@/theme/use-theme';

const INSET = 4;
const EASING = Easing.bezier(...MOTION.curve);

function Thumb({ x, y, width, height }: LayoutRectangle) {
  const colors = useColors();
  const timing = {
    duration: useCalmMotion() ? 0 : MOTION.enterMs,
    easing: EASING
  };
  const place = useAnimatedStyle(() => ({
    left: withTiming(x + INSET, timing),
    top: withTiming(y + INSET, timing),
    width: withTiming(width - 2 * INSET, timing),
    height: height - 2 * INSET
  }));

  return (
    <Animated.View
      style={[
        {
          position: 'absolute',
          borderRadius: 8,
          backgroundColor: colors.fill
        },
        place
      ]}
    />
  );
}

/** Fills the width, and takes a second line when the labels need more. */
export function Segments<Value>({
  label,
  options,
  value,
  onChange
}: ChoiceProps<Value>) {
  const [layouts, setLayouts] = useState<Record<string, LayoutRectangle>>({});
  const chosen = layouts[String(value)];

  return (
    <View className="overflow-hidden rounded-md border border-line bg-card">
      {chosen && <Thumb {...chosen} />}
      <View role="tablist" aria-label={label} className="flex-row flex-wrap">
        {options.map(option => (
          <Tappable
            key={String(option.value)}
            role="tab"
            aria-selected={option.value === value}
            feedback="dim"
            className="min-h-12 max-w-full min-w-12 grow items-center justify-center px-2 py-2"
            onLayout={({ nativeEvent: { layout } }) =>
              setLayouts(known => ({
                ...known,
                [String(option.value)]: layout
              }))
            }
            onPress={() => {
              haptic('selection');
              onChange(option.value);
            }}
          >
            <Text
              variant="small"
              weight="semibold"
              tone={option.value === value ? 'ink' : 'muted'}
            >
              {option.label}
            </Text>
          </Tappable>
        ))}
      </View>
    </View>
  );
}
