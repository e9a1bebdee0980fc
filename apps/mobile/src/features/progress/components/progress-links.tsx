import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Flag from 'lucide-react-native/icons/flag';
import Scale from 'lucide-react-native/icons/scale';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TappableCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useAppNavigation } from '@/lib/use-app-navigation';

const LINKS = [
  { route: 'Matches', name: 'matches', icon: Trophy },
  { route: 'Goals', name: 'goals', icon: Flag },
  { route: 'Seasons', name: 'seasons', icon: CalendarRange },
  { route: 'Compare', name: 'compare', icon: Scale }
] as const;

export function ProgressLinks({ discipline }: { discipline: string }) {
  const { t } = useTranslation('progress');
  const navigation = useAppNavigation();

  return (
    <View className="flex-row flex-wrap gap-2">
      {LINKS.map(({ route, name, icon }) => (
        <TappableCard
          key={route}
          className="grow items-center gap-1 px-1 py-3"
          onPress={() =>
            route === 'Goals'
              ? navigation.navigate(route)
              : navigation.navigate(route, { discipline })
          }
        >
          <Icon icon={icon} tone="accent" />
          <Text variant="caption" tone="soft">
            {t(`${name}.title`)}
          </Text>
        </TappableCard>
      ))}
    </View>
  );
}
