import Circle from 'lucide-react-native/icons/circle';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

const MARKS = [
  { name: 'centre', icon: Plus, fewestShots: 2 },
  { name: 'ellipse', icon: Circle, fewestShots: 3 }
] as const;

/** Names the marks that a group of this many shots has. */
export function TargetLegend({ shots }: { shots: number }) {
  const { t } = useTranslation('analysis');

  return (
    <View className="flex-1 flex-row flex-wrap gap-x-4 gap-y-1">
      {MARKS.filter(mark => shots >= mark.fewestShots).map(({ name, icon }) => (
        <View key={name} className="flex-row items-center gap-1.5">
          <Icon icon={icon} size={14} tone="info" />
          <Text variant="small" tone="muted">
            {t(`figure.${name}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}
