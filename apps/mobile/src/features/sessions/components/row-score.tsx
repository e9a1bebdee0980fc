import { View } from 'react-native';
import { Text } from '@/components/ui/text';

interface Props {
  total: string | null;
  innerTens: string | null;
}

export function RowScore({ total, innerTens }: Props) {
  return (
    <View className="items-end">
      <Text variant="subhead" weight="semibold" numeric>
        {total ?? '–'}
      </Text>
      {innerTens !== null && (
        <Text variant="caption" tone="muted" numeric>
          {innerTens}
        </Text>
      )}
    </View>
  );
}
