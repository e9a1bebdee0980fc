import type { PartLoss } from '@shooting/domain/progress/lost-points';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useProgressWords } from '@/features/progress/hooks/use-progress-words';
import { useCrowded } from '@/theme/use-crowded';

interface Props {
  title: string;
  parts: readonly (PartLoss & { name: string })[];
}

/** Each series or stage with its average, and a bar for the points that it loses. */
export function PartAveragesCard({ title, parts }: Props) {
  const { t, format } = useProgressWords();
  const crowded = useCrowded();
  const figure = crowded ? 'min-w-[24%] text-right' : 'min-w-12 text-right';
  const mostLost = Math.max(...parts.map(({ lost }) => lost));
  const weak = parts.find(({ isWeak }) => isWeak);

  if (parts.length === 0) {
    return null;
  }

  return (
    <Card>
      <View className="flex-row items-baseline gap-3">
        <Text weight="medium" headingLevel={3} className="flex-1">
          {title}
        </Text>
        {(['lost', 'average'] as const).map(column => (
          <Text key={column} variant="caption" tone="muted" className={figure}>
            {t(`lost.${column}`)}
          </Text>
        ))}
      </View>
      {parts.map(({ key, name, average, lost, isWeak }) => (
        <View key={key} accessible className="flex-row items-center gap-3">
          <Text
            variant="small"
            tone="soft"
            className={crowded ? 'flex-1' : 'w-[28%]'}
          >
            {name}
          </Text>
          {!crowded && (
            <ProgressBar
              share={lost / mostLost}
              label={`${name}, ${t('lost.lost')}`}
              tone={isWeak ? 'primary' : 'muted'}
              className="flex-1"
            />
          )}
          <Text
            variant="small"
            tone={isWeak ? 'accent' : 'muted'}
            numeric
            className={figure}
          >
            {format.number(lost, 1)}
          </Text>
          <Text variant="small" weight="medium" numeric className={figure}>
            {format.number(average, 1)}
          </Text>
        </View>
      ))}
      <Text variant="small" tone="muted">
        {weak ? t('lost.weak', { part: weak.name }) : t('lost.noWeakPart')}
      </Text>
    </Card>
  );
}
