import type { PersonalRecord } from '@shooting/domain/progress/records';
import { View } from 'react-native';
import { ListRow, type ListRowProps } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { MarkBadges } from '@/features/progress/components/mark-badges';
import { useProgressWords } from '@/features/progress/hooks/use-progress-words';
import { useCrowded } from '@/theme/use-crowded';

/** A row that ends in a mark's value and margin; large text moves them below. */
export function MarkRow({
  mark,
  previous,
  valueTestID,
  ...row
}: PersonalRecord & ListRowProps & { valueTestID?: string }) {
  const { words } = useProgressWords();
  const crowded = useCrowded();
  const figures = (
    <View
      className={
        crowded
          ? 'flex-row flex-wrap items-center gap-x-2'
          : 'max-w-[45%] items-end gap-1'
      }
    >
      <Text variant="subhead" numeric testID={valueTestID}>
        {words.value(mark)}
      </Text>
      <MarkBadges mark={mark} previous={previous} />
    </View>
  );

  return (
    <ListRow {...row} trailing={!crowded && figures}>
      {crowded && figures}
    </ListRow>
  );
}
