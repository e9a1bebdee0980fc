import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View, type ViewProps } from 'react-native';
import { Button } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { classes } from '@/lib/classes';
import type { StatusTone } from '@/theme/palette';
import { useColors } from '@/theme/use-theme';

interface EmptyProps extends ViewProps {
  icon: LucideIcon;
  title: string;
  /** What to do next. */
  message?: string;
  action?: { label: string; onPress: () => void; icon?: LucideIcon };
  tone?: StatusTone;
  /** A dashed frame, for use inside a list or in place of a chart. */
  framed?: boolean;
}

export function EmptyView({
  icon,
  title,
  message,
  action,
  tone = 'accent',
  framed = false,
  className,
  children,
  ...rest
}: EmptyProps) {
  return (
    <View
      {...rest}
      className={classes(
        'items-center justify-center gap-4 px-6',
        framed
          ? 'rounded-md border border-dashed border-line py-8'
          : 'grow py-12',
        className
      )}
    >
      <IconTile icon={icon} tone={tone} size={framed ? 44 : 56} />
      <View className="max-w-form gap-1.5">
        <Text variant="subhead" className="text-center">
          {title}
        </Text>
        {message !== undefined && (
          <Text tone="muted" className="text-center">
            {message}
          </Text>
        )}
      </View>
      {action && <Button {...action} />}
      {children}
    </View>
  );
}

export function LoadingView({ message }: { message?: string }) {
  const { t } = useTranslation();
  const colors = useColors();
  const label = message ?? t('word.loading');

  return (
    <View className="grow items-center justify-center gap-4 px-6 py-12">
      <ActivityIndicator
        aria-label={label}
        size="large"
        color={colors.primary}
      />
      <Text tone="muted" className="text-center">
        {label}
      </Text>
    </View>
  );
}

interface ErrorProps {
  title: string;
  message?: string;
  onRetry?: () => void;
}

export function ErrorView({ onRetry, ...texts }: ErrorProps) {
  const { t } = useTranslation();

  useAnnouncement([texts.title, texts.message], { isAlert: true });

  return (
    <EmptyView
      {...texts}
      role="alert"
      icon={CircleAlert}
      tone="danger"
      action={onRetry && { label: t('action.retry'), onPress: onRetry }}
    />
  );
}
