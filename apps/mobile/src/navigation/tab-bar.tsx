import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import House from 'lucide-react-native/icons/house';
import Target from 'lucide-react-native/icons/target';
import Wrench from 'lucide-react-native/icons/wrench';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withSpring
} from 'react-native-reanimated';
import { Icon } from '@/components/ui/icon';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import type { tabRoutes } from '@/navigation/routes/tabs.routes';
import { haptic } from '@/platform/haptics';
import { MOTION, useCalmMotion } from '@/theme/motion';
import { useColors } from '@/theme/use-theme';
import { useWide } from '@/theme/use-wide';

type TabName = keyof typeof tabRoutes;

const ICONS: Record<TabName, LucideIcon> = {
  Home: House,
  Sessions: Target,
  Progress: ChartLine,
  Gear: Wrench,
  More: Ellipsis
};

interface TabProps {
  label: string | undefined;
  icon: LucideIcon;
  active: boolean;
  onPress: () => void;
}

function Tab({ label, icon, active, onPress }: TabProps) {
  const colors = useColors();
  const calm = useCalmMotion();
  const wide = useWide();
  const { spring } = MOTION;
  const tone = active ? 'accent' : 'muted';
  const pill = useAnimatedStyle(() => {
    const scale = active ? 1 : 0.6;

    return {
      opacity: active ? 1 : 0,
      transform: [{ scale: calm ? scale : withSpring(scale, spring) }]
    };
  });

  return (
    <Tappable
      role="tab"
      aria-selected={active}
      className="min-h-[66px] flex-1 items-center justify-center gap-0.5"
      onPress={onPress}
    >
      <View className="h-[34px] w-12 items-center justify-center">
        <Animated.View
          style={[
            StyleSheet.absoluteFill,
            { borderRadius: 17, backgroundColor: colors.primaryTint },
            pill
          ]}
        />
        <Icon icon={icon} size={20} tone={tone} />
      </View>
      <Text
        variant={wide ? 'small' : 'micro'}
        weight="semibold"
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
      >
        {label}
      </Text>
    </Tappable>
  );
}

export function TabBar({
  state,
  descriptors,
  navigation,
  insets
}: BottomTabBarProps) {
  return (
    <View
      className="rounded-t-2xl bg-card"
      style={{ paddingBottom: insets.bottom }}
    >
      <View role="tablist" className="w-full max-w-page flex-row self-center">
        {state.routes.map(({ key, name, params }, index) => (
          <Tab
            key={key}
            label={descriptors[key]?.options.title}
            icon={ICONS[name as TabName]}
            active={index === state.index}
            onPress={() => {
              haptic('selection');
              navigation.emit({
                type: 'tabPress',
                target: key,
                canPreventDefault: true
              });
              navigation.navigate(name, params);
            }}
          />
        ))}
      </View>
    </View>
  );
}
