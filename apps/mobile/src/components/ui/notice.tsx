import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View, type ViewProps } from 'react-native';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { classes } from '@/lib/classes';
import { STATUS_COLORS, type StatusTone } from '@/theme/palette';
import { useColors } from '@/theme/use-theme';

export const STATUS_ICONS: Record<StatusTone, LucideIcon> = {
  neutral: Info,
  accent: Info,
  info: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert
};

interface Props extends ViewProps {
  message: string;
  title?: string;
  tone?: StatusTone;
  icon?: LucideIcon;
  actions?: readonly { label: string; onPress: () => void }[];
}

/** A banner in the page, for a state that lasts. */
export function Notice({
  message,
  title,
  tone = 'info',
  icon = STATUS_ICONS[tone],
  role = tone === 'danger' ? 'alert' : undefined,
  actions = [],
  className,
  children,
  ...rest
}: Props) {
  const colors = useColors();
  const status = STATUS_COLORS[tone];

  useAnnouncement([title, message], {
    isAlert: role === 'alert' || tone === 'warning'
  });

  return (
    <View
      role={role}
      aria-live="polite"
      {...rest}
      className={classes('flex-row gap-3 rounded-md p-3', className)}
      style={{ backgroundColor: colors[status.ground] }}
    >
      <Icon icon={icon} tone={status.tone} />
      <View className="flex-1 justify-center gap-1">
        {title !== undefined && <Text weight="semibold">{title}</Text>}
        <Text variant="small" tone="soft">
          {message}
        </Text>
        {children}
        {actions.length > 0 && (
          <View className="-mb-2 -ml-2 flex-row flex-wrap gap-x-2">
            {actions.map(action => (
              <Button
                key={action.label}
                {...action}
                variant="ghost"
                tone={status.tone}
                className="px-2"
              />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

/** One quiet line that leads to the details, for a state that needs no action. */
export function NoticeLink({
  message,
  icon,
  onPress
}: {
  message: string;
  icon: LucideIcon;
  onPress: () => void;
}) {
  useAnnouncement([message]);

  return (
    <Tappable
      aria-live="polite"
      feedback="dim"
      className="min-h-12 flex-row items-center gap-3 rounded-md bg-info-tint p-3"
      onPress={onPress}
    >
      <Icon icon={icon} tone="info" />
      <Text variant="small" tone="soft" className="flex-1">
        {message}
      </Text>
      <Icon icon={ChevronRight} tone="soft" />
    </Tappable>
  );
}
