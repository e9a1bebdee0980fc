import type { LucideIcon } from 'lucide-react-native';
import { View, type ViewProps } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { classes } from '@/lib/classes';
import { STATUS_COLORS, type StatusTone } from '@/theme/palette';
import { useColors } from '@/theme/use-theme';

interface Props extends Pick<ViewProps, 'className' | 'testID'> {
  label: string;
  tone?: StatusTone;
  icon?: LucideIcon;
}

export function Badge({
  label,
  tone = 'neutral',
  icon,
  className,
  testID
}: Props) {
  const colors = useColors();
  const status = STATUS_COLORS[tone];

  // The outer row keeps the tint as wide as its text, in a column too.
  return (
    <View testID={testID} className={classes('max-w-full flex-row', className)}>
      <View
        className="shrink flex-row items-center gap-1 rounded-sm px-2 py-1"
        style={{ backgroundColor: colors[status.ground] }}
      >
        {icon && <Icon icon={icon} size={12} tone={status.tone} />}
        <Text variant="caption" tone={status.tone} className="shrink">
          {label}
        </Text>
      </View>
    </View>
  );
}
