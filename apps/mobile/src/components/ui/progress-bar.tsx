import { clamp } from 'es-toolkit/math';
import { View } from 'react-native';
import { classes } from '@/lib/classes';
import type { Tone } from '@/theme/palette';
import { useColors } from '@/theme/use-theme';

interface Props {
  /** From 0 to 1. */
  share: number;
  /** What the bar measures, for screen readers. */
  label: string;
  tone?: Tone | 'primary';
  className?: string;
}

export function ProgressBar({
  share,
  label,
  tone = 'primary',
  className
}: Props) {
  const colors = useColors();
  const percent = clamp(share || 0, 0, 1) * 100;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      className={classes('h-2 overflow-hidden rounded-full bg-fill', className)}
    >
      <View
        className="h-full rounded-full"
        style={{ width: `${percent}%`, backgroundColor: colors[tone] }}
      />
    </View>
  );
}
