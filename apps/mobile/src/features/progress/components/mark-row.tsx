import type { RecordStep } from '@shooting/domain/progress/records';
import { View } from 'react-native';
import { ListRow, type ListRowProps } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { MarkBadges } from '@/features/progress/components/mark-badges';
import { useProgressWords } from '@/features/progress/hooks/use-progress-words';

/** A row that ends in a mark's value and margin. */
export function MarkRow({ mark, previous, ...row }: RecordStep & ListRowProps) {
  const { words } = useProgressWords();

  return (
    <ListRow
      {...row}
      trailing={
        <View className="max-w-[45%] items-end gap-1">
          <Text variant="subhead" numeric>
            {words.value(mark)}
          </Text>
          <MarkBadges mark={mark} previous={previous} />
        </View>
      }
    />
  );
}
