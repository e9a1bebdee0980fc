import { useState } from 'react';
import { ScrollView, View, type LayoutRectangle } from 'react-native';
import Animated, {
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

function Thumb({ x, width }: LayoutRectangle) {
  const colors = useColors();
  const timing = {
    duration: useCalmMotion() ? 0 : MOTION.enterMs,
    easing: MOTION.easing
  };
  const place = useAnimatedStyle(() => ({
    left: withTiming(x + INSET, timing),
    width: withTiming(width - 2 * INSET, timing)
  }));

  return (
    <Animated.View
      style={[
        {
          position: 'absolute',
          top: INSET,
          bottom: INSET,
          borderRadius: 8,
          backgroundColor: colors.fill
        },
        place
      ]}
    />
  );
}

/** Fills the width, and scrolls when the labels need more. */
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
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow"
      >
        {chosen && <Thumb {...chosen} />}
        <View role="tablist" aria-label={label} className="grow flex-row">
          {options.map(option => (
            <Tappable
              key={String(option.value)}
              role="tab"
              aria-selected={option.value === value}
              feedback="dim"
              className="min-h-12 min-w-12 grow items-center justify-center px-3"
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
      </ScrollView>
    </View>
  );
}
