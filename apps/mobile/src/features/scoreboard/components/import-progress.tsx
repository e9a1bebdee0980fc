import type { ScoreboardLink } from '@shooting/api/scoreboard';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/lib/format/use-format';

export function ImportProgress({
  done,
  total
}: NonNullable<ScoreboardLink['progress']>) {
  const { t } = useTranslation('scoreboard');
  const format = useFormat();

  return (
    <View className="gap-2">
      <Text variant="small" tone="soft" numeric>
        {total === null
          ? t('progress.listing')
          : t('progress.count', {
              done: format.number(done),
              total: format.number(total)
            })}
      </Text>
      <ProgressBar
        share={total ? done / total : 0}
        label={t('progress.label')}
      />
      <Text variant="small" tone="muted">
        {t('progress.hint')}
      </Text>
    </View>
  );
}
