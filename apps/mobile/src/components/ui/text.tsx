import { Text as PlainText, type TextProps } from 'react-native';
import { LiveText } from '@/components/ui/live-text';
import { classes } from '@/lib/classes';
import { FONT_FAMILY, type FontWeight } from '@/theme/fonts';
import type { Tone } from '@/theme/palette';

const VARIANTS = {
  display: { size: 'text-display', weight: 'bold' },
  title: { size: 'text-title', weight: 'bold' },
  heading: { size: 'text-heading', weight: 'semibold' },
  subhead: { size: 'text-subhead', weight: 'medium' },
  body: { size: 'text-body', weight: 'regular' },
  small: { size: 'text-small', weight: 'regular' },
  caption: { size: 'text-caption', weight: 'medium' },
  label: { size: 'text-caption tracking-[0.6px] uppercase', weight: 'medium' },
  micro: { size: 'text-micro', weight: 'semibold' }
} as const;

/** As in the systems' own type scales, large text grows less than body text. */
const MAX_GROWTH: Partial<Record<keyof typeof VARIANTS, number>> = {
  display: 1.3,
  title: 1.4,
  heading: 1.5,
  subhead: 1.7
};

/** Makes a browser lay text out in a row as a phone does. */
const AS_ON_A_PHONE =
  process.env.EXPO_OS === 'web' && 'max-w-full min-w-0 shrink-0';

const TONES: Record<Tone, string> = {
  ink: 'text-ink',
  soft: 'text-soft',
  muted: 'text-muted',
  accent: 'text-accent',
  onPrimary: 'text-on-primary',
  success: 'text-success',
  warning: 'text-warning',
  danger: 'text-danger',
  info: 'text-info',
  decline: 'text-decline'
};

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
  weight?: FontWeight;
  /** Digits of equal width, for figures that line up or tick. */
  numeric?: boolean;
  /** Marks a heading for screen readers. */
  headingLevel?: 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  tone = 'ink',
  weight = VARIANTS[variant].weight,
  numeric = false,
  headingLevel,
  className,
  style,
  ...rest
}: Props) {
  const Base = (rest['aria-live'] ?? 'off') === 'off' ? PlainText : LiveText;

  return (
    <Base
      maxFontSizeMultiplier={MAX_GROWTH[variant] ?? 2}
      {...(headingLevel && { role: 'heading', 'aria-level': headingLevel })}
      {...rest}
      className={classes(
        AS_ON_A_PHONE,
        VARIANTS[variant].size,
        TONES[tone],
        className
      )}
      style={[
        {
          fontFamily: FONT_FAMILY[weight],
          includeFontPadding: false,
          ...(numeric && { fontVariant: ['tabular-nums'] })
        },
        style
      ]}
    />
  );
}
