import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import type { Tone } from '@/theme/palette';
import { useColors } from '@/theme/use-theme';

interface Props {
  /** From `lucide-react-native/icons/<name>`. */
  icon: LucideIcon;
  size?: number;
  tone?: Tone | 'primary';
}

/** Decoration only: the control or text beside it carries the meaning. */
export function Icon({ icon: Glyph, size = 18, tone = 'ink' }: Props) {
  const colors = useColors();

  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[tone]} />
    </View>
  );
}
