import { View } from 'react-native';
import { Text } from '@/components/ui/text';

/** A figure with its caption, at the right of a row. */
export function RowFigure({
  value,
  caption
}: {
  value: string;
  caption: string;
}) {
  return (
    <View className="max-w-[40%] items-end">
      <Text variant="subhead" weight="semibold" numeric>
        {value}
      </Text>
      <Text variant="caption" tone="muted" className="text-right">
        {caption}
      </Text>
    </View>
  );
}
