import { cva } from 'class-variance-authority';
import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Tappable, type TappableProps } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { classes } from '@/lib/classes';
import type { Tone } from '@/theme/palette';
import { useColors } from '@/theme/use-theme';

const frame = cva('flex-row items-center justify-center gap-2 rounded-lg', {
  variants: {
    variant: {
      primary: 'bg-primary',
      secondary: 'border border-line bg-card',
      ghost: '',
      danger: 'bg-danger-tint'
    },
    size: {
      regular: 'min-h-12 max-w-full px-4 py-2',
      large: 'min-h-14 max-w-full px-5 py-3',
      square: 'h-12 w-12'
    }
  }
});

const LABEL_TONES = {
  primary: 'onPrimary',
  secondary: 'ink',
  ghost: 'accent',
  danger: 'danger'
} as const;

interface CommonProps extends Omit<TappableProps, 'children'> {
  label: string;
  variant?: keyof typeof LABEL_TONES;
  tone?: Tone;
}

interface ButtonProps extends CommonProps {
  icon?: LucideIcon;
  size?: 'regular' | 'large';
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'regular',
  tone = LABEL_TONES[variant],
  busy = false,
  disabled,
  className,
  ...rest
}: ButtonProps) {
  const colors = useColors();

  return (
    <Tappable
      {...rest}
      aria-busy={busy}
      disabled={disabled || busy}
      className={classes(frame({ variant, size }), className)}
    >
      {busy ? (
        <View aria-hidden>
          <ActivityIndicator size="small" color={colors[tone]} />
        </View>
      ) : (
        icon && <Icon icon={icon} tone={tone} />
      )}
      <Text weight="semibold" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Tappable>
  );
}

/** A square button whose label only screen readers get. */
export function IconButton({
  label,
  icon,
  variant = 'ghost',
  tone = variant === 'ghost' ? 'ink' : LABEL_TONES[variant],
  className,
  ...rest
}: CommonProps & { icon: LucideIcon }) {
  return (
    <Tappable
      {...rest}
      aria-label={label}
      className={classes(frame({ variant, size: 'square' }), className)}
    >
      <Icon icon={icon} size={20} tone={tone} />
    </Tappable>
  );
}

export function CloseButton(props: Partial<CommonProps>) {
  const { t } = useTranslation();

  return (
    <IconButton icon={X} label={t('action.close')} tone="soft" {...props} />
  );
}
