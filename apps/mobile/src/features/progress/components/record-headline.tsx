import type { PersonalRecord } from '@shooting/domain/progress/records';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { MarkBadges } from '@/features/progress/components/mark-badges';
import { Medal } from '@/features/progress/components/medal';
import { useProgressWords } from '@/features/progress/hooks/use-progress-words';

export function RecordHeadline({
  mark,
  previous,
  testID
}: PersonalRecord & { testID?: string }) {
  const { t, words } = useProgressWords();
  const { metric, course } = mark;

  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1 gap-1">
        <Text variant="caption" tone="muted">
          {metric === 'seriesBest'
            ? words.record(mark)
            : `${t(`metric.${metric}`)} · ${words.course(course)}`}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-3">
          <Text variant="display" numeric testID={testID}>
            {words.value(mark)}
          </Text>
          <MarkBadges mark={mark} previous={previous} />
        </View>
        <Text variant="small" tone="muted">
          {words.facts(mark).join(' · ')}
        </Text>
      </View>
      <Medal size={56} />
    </View>
  );
}
