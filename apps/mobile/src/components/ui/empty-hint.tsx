import { View } from 'react-native';
import { Text } from '@/components/ui/text';

/** Stands in for a section's rows, and says how to get some. */
export function EmptyHint({ message }: { message: string | undefined }) {
  return (
    <View className="rounded-md border border-dashed border-line p-4">
      <Text variant="small" tone="muted">
        {message}
      </Text>
    </View>
  );
}
