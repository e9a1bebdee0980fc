import { Text } from '@shopify/react-native-skia';
import { measureLabel } from '@/components/charts/label-places';
import { useTargetFont } from '@/features/analysis/hooks/use-target-font';

const DIGIT_HEIGHT = 0.72;

interface Props {
  text: string;
  x: number;
  y: number;
  size: number;
  color: string;
}

export function CentredLabel({ text, x, y, size, color }: Props) {
  const font = useTargetFont(size);

  if (!font) {
    return null;
  }

  return (
    <Text
      {...{ text, font, color }}
      x={x - measureLabel(text, font) / 2}
      y={y + (size * DIGIT_HEIGHT) / 2}
    />
  );
}
