import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { STATUS_COLORS, type StatusTone } from '@/theme/palette';
import { useColors } from '@/theme/use-theme';

interface Props {
  icon: LucideIcon;
  tone?: StatusTone;
  size?: number;
}

export function IconTile({ icon, tone = 'neutral', size = 36 }: Props) {
  const colors = useColors();
  const status = STATUS_COLORS[tone];

  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors[status.ground]
      }}
    >
      <Icon icon={icon} size={size / 2} tone={status.tone} />
    </View>
  );
}
